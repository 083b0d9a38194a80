import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import Button from '../Button';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';
import OnlinePriceForm from './OnlinePriceForm';

/** The form for online prices or, until the source has an address, the offer to add one. */
const OnlinePricePanel = ({ onImport }) => {
  const navigation = useNavigation();
  const query = useQuery(useServices().prices.loadOnlineStatus, ['prices']);
  return (
    <QueryView query={query}>
      {({ isReady, recentRequests }) =>
        isReady ? (
          <OnlinePriceForm recentRequests={recentRequests} />
        ) : (
          <EmptyState
            icon="link-outline"
            title="No price address yet"
            message="Plotsheet downloads prices from a provider that you choose. Add its address, or import a file."
          >
            <Button label="Add an address" onPress={() => navigation.navigate('PriceAddress')} />
            <Button label="Import a CSV" variant="secondary" onPress={onImport} />
          </EmptyState>
        )
      }
    </QueryView>
  );
};

export default OnlinePricePanel;
