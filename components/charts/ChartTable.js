import { FlashList } from '@shopify/flash-list';
import { range } from 'd3-array';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { formatValue, getValueFormat } from '../../analysis/charts/valueFormat';
import { isNumericType } from '../../analysis/values';
import { createThemedStyles, selectStyles } from '../../theme';
import { formatDate } from '../../utils/formatDate';
import AppText from '../AppText';
import { measureColumnWidth } from '../PreviewTable';

const MEASURED_ROW_COUNT = 30;

function formatTableValue(value, { type, valueFormat = getValueFormat(), precision }) {
  if (value === null || value === undefined) return '–';
  if (typeof value === 'string') return value;
  return type === 'date' ? formatDate(value) : formatValue(value, valueFormat, precision);
}

/** Lists `table`, the result of a definition's `buildTable`. */
const ChartTable = ({ table }) => {
  const styles = useStyles();
  const { columns, rowCount, getRow } = table;
  const rowIndexes = useMemo(() => range(rowCount), [rowCount]);
  const getTexts = (rowIndex) =>
    getRow(rowIndex).map((value, index) => formatTableValue(value, columns[index]));
  const measuredRows = [
    ...rowIndexes.slice(0, MEASURED_ROW_COUNT),
    ...rowIndexes.slice(-MEASURED_ROW_COUNT),
  ].map(getTexts);
  const cellStyles = columns.map(({ name, type }, index) => [
    selectStyles(styles, 'cell', { numeric: isNumericType(type) }),
    { width: measureColumnWidth(name, index, measuredRows) },
  ]);

  function renderRow({ item: rowIndex }) {
    const texts = getTexts(rowIndex);
    return (
      <View
        accessible
        aria-label={texts.map((text, index) => `${columns[index].name} ${text}`).join(', ')}
        style={selectStyles(styles, 'row', { striped: rowIndex % 2 === 1 })}
      >
        {texts.map((text, index) => (
          <AppText
            key={index}
            variant="detail"
            isTabular={columns[index].type !== 'text'}
            style={cellStyles[index]}
          >
            {text}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <ScrollView horizontal style={styles.table} contentContainerStyle={styles.content}>
      <View style={styles.content}>
        <View style={[styles.row, styles.header]}>
          {columns.map(({ name }, index) => (
            <AppText key={index} variant="captionStrong" numberOfLines={2} style={cellStyles[index]}>
              {name}
            </AppText>
          ))}
        </View>
        <FlashList data={rowIndexes} renderItem={renderRow} />
      </View>
    </ScrollView>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  table: { backgroundColor: colors.card },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  header: { backgroundColor: colors.tint },
  striped: { backgroundColor: colors.stripe },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
  numeric: { textAlign: 'right' },
}));

export default ChartTable;
