import PriceAddressForm from '../components/prices/PriceAddressForm';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { useServices } from '../hooks/contexts';
import { useQuery } from '../hooks/useQuery';

const PriceAddressScreen = () => {
  const query = useQuery(useServices().prices.getPriceAddress, ['prices']);
  if (query.data !== undefined) return <PriceAddressForm savedAddress={query.data ?? ''} />;
  return (
    <Screen title="Price address">
      <QueryView query={query} errorTitle="The address could not be read" />
    </Screen>
  );
};

export default PriceAddressScreen;
