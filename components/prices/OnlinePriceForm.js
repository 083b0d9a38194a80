import { useNavigation } from '@react-navigation/native';
import { utcYear } from 'd3-time';
import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import { describeRequestDates } from '../../analysis/prices/pricePoints';
import { useTask } from '../../hooks/useTask';
import { createPriceRequest } from '../../services/prices/priceRequest';
import { spacing } from '../../theme/tokens';
import { formatLocalDay, getLocalToday } from '../../utils/formatDate';
import { getUserMessage } from '../../utils/messages';
import Button from '../Button';
import Card from '../Card';
import CardGrid from '../CardGrid';
import DateField from '../DateField';
import Icon from '../Icon';
import ListRow from '../ListRow';
import ScrollContent from '../ScrollContent';
import Section from '../Section';
import AssetIdField from './AssetIdField';

const MIN_TWO_COLUMN_WIDTH = 375;

/** Asks for an asset and a date range, and lists the `recentRequests` that the cache holds. */
const OnlinePriceForm = ({ recentRequests }) => {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [assetId, setAssetId] = useState('');
  const [endDate, setEndDate] = useState(getLocalToday);
  const [startDate, setStartDate] = useState(() => utcYear.offset(endDate, -1).getTime());
  const { run, error, clearError } = useTask();

  const openPrices = (request) => navigation.navigate('OnlinePrices', { request });

  const handleSubmit = () =>
    run(async () => {
      const request = createPriceRequest(assetId, startDate, endDate);
      Keyboard.dismiss();
      openPrices(request);
    });

  const createChangeHandler = (setValue) => (value) => {
    setValue(value);
    clearError();
  };

  return (
    <ScrollContent>
      <AssetIdField
        value={assetId}
        error={error}
        onChangeText={createChangeHandler(setAssetId)}
        onSubmitEditing={handleSubmit}
      />
      <CardGrid columnCount={width >= MIN_TWO_COLUMN_WIDTH ? 2 : 1}>
        <DateField label="From" value={startDate} onChange={createChangeHandler(setStartDate)} />
        <DateField
          label="To"
          value={endDate}
          error={error?.code === 'PRICE_DATES_REVERSED' ? getUserMessage(error) : undefined}
          onChange={createChangeHandler(setEndDate)}
        />
      </CardGrid>
      <Button label="Get prices" icon="cloud-download-outline" onPress={handleSubmit} />
      {recentRequests.length > 0 && (
        <Section title="Recent" description="These also open offline.">
          <Card style={styles.recentCard}>
            {recentRequests.map(({ fetchedAt, ...request }) => (
              <ListRow
                key={JSON.stringify(request)}
                label={request.assetId}
                description={`${describeRequestDates(request)}\nFetched ${formatLocalDay(fetchedAt)}`}
                trailing={<Icon name="chevron-forward" />}
                onPress={() => openPrices(request)}
              />
            ))}
          </Card>
        </Section>
      )}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  recentCard: { gap: 0, paddingVertical: spacing.xs },
});

export default OnlinePriceForm;
