import { StyleSheet, View } from 'react-native';

import { formatKey } from '../../../analysis/charts/standard/dimension';
import { useSelection } from '../../../hooks/useSelection';
import { useTheme } from '../../../theme';
import { spacing } from '../../../theme/tokens';
import AppText from '../../AppText';
import ChartLegend from '../ChartLegend';
import { formatBarValue, getBarRows, listLegendItems, listSeriesItems } from './barGeometry';
import HorizontalBars, { BarThumbnail, getBarsHeight } from './HorizontalBars';
import MarkRow from './MarkRow';
import PagedList from './PagedList';

const ROW_TEXT_HEIGHT = 32;
const CARD_LIST_HEIGHT = 900;
const EXPORT_LIST_HEIGHT = 760;

const countFittingRows = (model, height) => Math.floor(height / (ROW_TEXT_HEIGHT + getBarsHeight(model)));

/**
 * Draws a model from `buildBarModel` as rows, each with its name and value above its bar.
 * `listItems(index)` replaces the figures of the selected row, and `pageSize` the rows of a page.
 */
const BarList = ({
  model,
  mode,
  width,
  height,
  pageIndex,
  onShowRows,
  pageSize,
  listItems,
  header,
  renderFooter,
}) => {
  const theme = useTheme();
  const [selection, toggleSelection] = useSelection(model);
  if (mode === 'thumbnail') return <BarThumbnail model={model} width={width} height={height} />;

  function renderRow(index) {
    const name = formatKey(model.dimension, model.keys[index]);
    const value = formatBarValue(model, index);
    const seriesItems = listSeriesItems(model, index, theme);
    const readout = selection === index && {
      title: name,
      value: listItems ? undefined : value,
      items: listItems?.(index) ?? seriesItems,
      columnCount: Math.max(1, Math.floor(width / 170)),
      actionLabel: model.rowIndexes && 'Show row',
      onShowRows: onShowRows && (() => onShowRows(getBarRows(model, index))),
    };
    const label = [name, value, ...seriesItems.map((item) => `${item.label} ${item.value}`)]
      .filter(Boolean)
      .join(', ');
    return (
      <MarkRow
        mode={mode}
        label={label}
        readout={readout}
        onPress={() => toggleSelection(index)}
        style={styles.row}
      >
        <View style={styles.texts}>
          {model.isRanked && (
            <AppText variant="caption" color="secondaryText" isTabular style={styles.rank}>
              {index + 1}
            </AppText>
          )}
          <AppText variant="detail" numberOfLines={mode === 'export' ? 1 : 2} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="labelStrong" isTabular numberOfLines={1} style={styles.value}>
            {value}
          </AppText>
        </View>
        <HorizontalBars model={model} index={index} width={width} />
      </MarkRow>
    );
  }

  return (
    <View style={mode === 'fullScreen' && { height }}>
      {header}
      {model.series.length > 1 && <ChartLegend items={listLegendItems(model, theme)} />}
      <PagedList
        mode={mode}
        itemCount={model.keys.length}
        pageSize={
          pageSize ?? countFittingRows(model, mode === 'export' ? EXPORT_LIST_HEIGHT : CARD_LIST_HEIGHT)
        }
        pageIndex={pageIndex}
        renderItem={renderRow}
        renderFooter={renderFooter}
      />
    </View>
  );
};

export function countBarListPages(model) {
  return Math.ceil(model.keys.length / countFittingRows(model, EXPORT_LIST_HEIGHT));
}

const styles = StyleSheet.create({
  row: { paddingVertical: 5, gap: 2 },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  rank: { minWidth: 16, marginRight: -2 },
  name: { flex: 1 },
  value: { maxWidth: '70%' },
});

export default BarList;
