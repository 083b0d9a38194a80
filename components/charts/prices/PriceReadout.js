import { StyleSheet, View } from 'react-native';

import { formatValue } from '../../../analysis/charts/valueFormat';
import { formatChange, formatRoundedPrice } from '../../../analysis/prices/priceFormat';
import { computeChange } from '../../../analysis/prices/priceStatistics';
import { useTheme } from '../../../theme';
import { formatDate } from '../../../utils/formatDate';
import AppText from '../../AppText';
import IconButton from '../../IconButton';
import ChartReadout from '../ChartReadout';
import { getAverageColor, getChangeColor } from './priceColors';

const MIN_ITEM_WIDTH = 130;
const CANDLE_LABELS = { open: 'Open', high: 'High', low: 'Low' };

/** The price at `index`, its change since the start of the range, its date, candle and averages. */
const PriceReadout = ({ model, scene, index, width, onClearSelection }) => {
  const theme = useTheme();
  const { series, averages, valueFormat } = model;
  const price = series.prices[index];
  const change = computeChange(series.prices[0], price);
  const dateText = formatDate(series.dates[index]);
  const candle = scene.candles?.find(({ lastIndex }) => lastIndex === index);
  const candleItems = Object.entries(candle ? CANDLE_LABELS : {}).map(([key, label]) => ({
    label,
    value: formatValue(candle[key], valueFormat),
  }));
  const averageItems = averages.flatMap(({ label, values }, averageIndex) =>
    values
      ? {
          label,
          value: formatRoundedPrice(values[index], valueFormat),
          color: getAverageColor(theme, averageIndex),
        }
      : [],
  );

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.figures}>
          <AppText testID="price" variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {formatValue(price, valueFormat)}
          </AppText>
          <AppText
            variant="labelStrong"
            color={getChangeColor(change.amount)}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatChange(change, valueFormat)}
          </AppText>
        </View>
        {onClearSelection && (
          <IconButton
            icon="close-circle"
            label="Show the latest price"
            color="icon"
            onPress={onClearSelection}
          />
        )}
      </View>
      <ChartReadout
        title={scene.periodName ? `${dateText} · One candle per ${scene.periodName}` : dateText}
        items={[...candleItems, ...averageItems]}
        columnCount={Math.max(1, Math.floor(width / MIN_ITEM_WIDTH))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', zIndex: 2 },
  figures: { flex: 1 },
});

export default PriceReadout;
