import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatValue } from '../../analysis/charts/valueFormat';
import { formatSignedRatio } from '../../analysis/prices/priceFormat';
import { useServices } from '../../hooks/contexts';
import { useQuery } from '../../hooks/useQuery';
import { spacing } from '../../theme/tokens';
import { formatDay } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import AppText from '../AppText';
import Card from '../Card';
import ChartThumbnail from '../charts/ChartThumbnail';
import { getChangeColor } from '../charts/prices/priceColors';
import Touchable from '../Touchable';

function describeQuote({
  series: { prices },
  statistics: { change, endDate },
  valueFormat,
  range,
  asset,
  priceName,
}) {
  return {
    priceText: formatValue(prices[prices.length - 1], valueFormat),
    changeText:
      change.ratio === null
        ? ''
        : `${formatSignedRatio(change.ratio)} ${range === 'All' ? 'overall' : 'in a year'}`,
    changeColor: getChangeColor(change.amount),
    caption: [asset, priceName, formatDay(endDate)].filter(Boolean).join(' · '),
  };
}

/** A dataset with its latest price, and its change and line over the last year. */
const PriceDatasetCard = ({ dataset, onPress }) => {
  const { prices } = useServices();
  const { data: model } = useQuery(
    useCallback((options) => prices.loadQuoteModel(dataset.id, options), [prices, dataset.id]),
    ['datasets'],
  );
  const { priceText, changeText, changeColor, caption } = model?.series
    ? describeQuote(model)
    : { priceText: '–', caption: model?.emptyMessage ?? formatCount(dataset.rowCount, 'row') };

  return (
    <Touchable
      aria-label={[dataset.name, priceText, changeText, caption].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View>
          <AppText variant="subtitle" numberOfLines={2}>
            {dataset.name}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {caption}
          </AppText>
        </View>
        <View style={styles.quote}>
          <View style={styles.figures}>
            <AppText variant="statistic" isTabular numberOfLines={1} adjustsFontSizeToFit>
              {priceText}
            </AppText>
            <AppText variant="captionStrong" color={changeColor} isTabular numberOfLines={1}>
              {changeText}
            </AppText>
          </View>
          <ChartThumbnail type="live" model={model} width={112} height={48} />
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  quote: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  figures: { flex: 1 },
});

export default PriceDatasetCard;
