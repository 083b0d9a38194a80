import { range } from 'd3-array';
import { View } from 'react-native';

import { findDayRows, getDayValue } from '../../../analysis/charts/standard/calendar';
import { buildKeyCondition, formatKey } from '../../../analysis/charts/standard/dimension';
import { formatValue } from '../../../analysis/charts/valueFormat';
import { createThemedStyles } from '../../../theme';
import { DAY_MS, formatDate, formatDay } from '../../../utils/formatDate';
import { formatCount } from '../../../utils/formatNumber';
import AppText from '../../AppText';
import ChartReadout from '../ChartReadout';
import DetailsBox from './DetailsBox';

const MAX_LISTED_ROW_COUNT = 6;

function describeRow({ dates, labels, labelColumn }, index) {
  const time = dates[index] % DAY_MS !== 0 && formatDate(dates[index]).split(', ')[1];
  return [time, labels && formatKey({ column: labelColumn }, labels[index])].filter(Boolean).join('  ');
}

/** The value of the selected `day` of a calendar, and its first rows. */
const DayDetails = ({ model, day, onShowRows }) => {
  const styles = useStyles();
  const { rows } = model;
  const [startIndex, endIndex] = findDayRows(model, day);
  const rowCount = endIndex - startIndex;
  const isListed = rowCount > 0 && (describeRow(rows, startIndex) !== '' || (rows.values && rowCount > 1));
  const listedIndexes = isListed
    ? range(startIndex, Math.min(endIndex, startIndex + MAX_LISTED_ROW_COUNT))
    : [];
  const showRows = () => onShowRows({ conditions: [buildKeyCondition(model.dimension, day)] });
  return (
    <DetailsBox>
      <ChartReadout
        title={rowCount > 1 ? `${formatDay(day)} · ${formatCount(rowCount, 'row')}` : formatDay(day)}
        value={rowCount > 0 ? formatValue(getDayValue(model, day), model.valueFormat) : 'No rows'}
        onShowRows={onShowRows && rowCount > 0 ? showRows : undefined}
      />
      {listedIndexes.map((index) => (
        <View key={index} style={styles.row}>
          <AppText variant="detail" numberOfLines={2} style={styles.label}>
            {describeRow(rows, index) || `Row ${index - startIndex + 1}`}
          </AppText>
          {rows.values && (
            <AppText variant="label" isTabular>
              {formatValue(rows.values[index], rows.valueFormat)}
            </AppText>
          )}
        </View>
      ))}
      {listedIndexes.length === MAX_LISTED_ROW_COUNT && rowCount > MAX_LISTED_ROW_COUNT && (
        <AppText variant="caption" color="secondaryText" style={styles.row}>
          {`and ${formatCount(rowCount - MAX_LISTED_ROW_COUNT, 'more row')}`}
        </AppText>
      )}
    </DetailsBox>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  label: { flex: 1 },
}));

export default DayDetails;
