import { useCallback } from 'react';

import { describeRequestDates } from '../analysis/prices/pricePoints';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ErrorBanner from '../components/ErrorBanner';
import LoadingState from '../components/LoadingState';
import OnlinePriceChart from '../components/prices/OnlinePriceChart';
import Screen from '../components/Screen';
import { useServices } from '../hooks/contexts';
import { useImportPicker } from '../hooks/useImportPicker';
import { useQuery } from '../hooks/useQuery';
import { getUserMessage } from '../utils/messages';
import { isOfflineFailure } from '../utils/messages/priceMessages';

/** Fetches `request` and shows its Live chart. Leaving the screen cancels the request. */
const OnlinePricesScreen = ({ navigation, route }) => {
  const { prices } = useServices();
  const { request } = route.params;
  const picker = useImportPicker({ nextRoute: 'DatasetPrices' });
  const { data, error, isLoading, reload } = useQuery(
    useCallback((options) => prices.fetchPrices(request, options), [prices, request]),
  );

  if (data)
    return (
      <OnlinePriceChart assetId={request.assetId} result={data} isRetrying={isLoading} onRetry={reload} />
    );
  const isOffline = error && isOfflineFailure(error);
  return (
    <Screen title={request.assetId} subtitle={describeRequestDates(request)}>
      {error ? (
        <EmptyState
          icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
          tone={isOffline ? 'warning' : 'error'}
          title={isOffline ? 'Offline – import a CSV instead' : 'No prices came back'}
          message={getUserMessage(error)}
        >
          <ErrorBanner error={picker.error} />
          <Button label="Import a CSV" onPress={picker.pickFiles} />
          <Button label="Try again" variant="secondary" onPress={reload} />
        </EmptyState>
      ) : (
        <LoadingState message="Getting prices…">
          <Button label="Cancel" variant="neutral" isCompact onPress={() => navigation.goBack()} />
        </LoadingState>
      )}
    </Screen>
  );
};

export default OnlinePricesScreen;
