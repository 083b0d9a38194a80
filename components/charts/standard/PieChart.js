import { StyleSheet, View } from 'react-native';

import { formatKey } from '../../../analysis/charts/standard/dimension';
import { formatShare, listSliceConditions } from '../../../analysis/charts/standard/pie';
import { formatValue } from '../../../analysis/charts/valueFormat';
import { useSelection } from '../../../hooks/useSelection';
import { useTheme } from '../../../theme';
import { spacing } from '../../../theme/tokens';
import AppText from '../../AppText';
import Swatch from '../Swatch';
import { getSeriesColor } from './markColors';
import MarkRow from './MarkRow';
import PagedList from './PagedList';
import PieRing from './PieRing';

const CARD_PAGE_SIZE = 10;
const EXPORT_PAGE_SIZE = 18;
const MAX_SIDE_NAME_LENGTH = 22;
const MIN_SIDE_BY_SIDE_WIDTH = 500;
const MAX_RING_SIZE = 260;

function getRingSize(mode, width, height, isSideBySide) {
  if (isSideBySide) return Math.min(MAX_RING_SIZE, width * 0.38, height);
  return Math.min(MAX_RING_SIZE, width, height * (mode === 'fullScreen' ? 0.45 : 0.88));
}

const PieChart = ({ model, mode, width, height, pageIndex, onShowRows }) => {
  const theme = useTheme();
  const [selection, toggleSelection, setSelection] = useSelection(model);
  const { dimension, keys, values, total, valueFormat } = model;
  if (mode === 'thumbnail') {
    return (
      <View style={[styles.centred, { width, height }]}>
        <PieRing model={model} size={Math.min(width, height)} />
      </View>
    );
  }

  function renderRow(index) {
    const name = formatKey(dimension, keys[index]);
    const value = formatValue(values[index], valueFormat);
    const share = formatShare(values[index], total);
    const readout = selection === index && {
      title: name,
      value,
      onShowRows: onShowRows && (() => onShowRows({ conditions: listSliceConditions(model, index) })),
    };
    return (
      <MarkRow
        mode={mode}
        label={`${name}, ${value}, ${share}`}
        readout={readout}
        onPress={() => toggleSelection(index)}
        style={styles.row}
      >
        <Swatch color={getSeriesColor(theme, index)} />
        <AppText variant="detail" numberOfLines={mode === 'export' ? 1 : 2} style={styles.fill}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText" isTabular numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
        <AppText variant="labelStrong" isTabular style={styles.share}>
          {share}
        </AppText>
      </MarkRow>
    );
  }

  // An export cannot open a row to show a long name, so it gives such names its whole width.
  const needsFullWidth =
    mode === 'export' &&
    (keys.length > EXPORT_PAGE_SIZE / 2 ||
      keys.some((key) => formatKey(dimension, key).length > MAX_SIDE_NAME_LENGTH));
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH && !needsFullWidth;
  const isFullScreen = mode === 'fullScreen';
  const handlers = mode === 'export' ? {} : { onScrub: setSelection, onTap: toggleSelection };
  return (
    <View style={[isSideBySide ? styles.sideBySide : styles.stacked, isFullScreen && { height }]}>
      <View style={isSideBySide ? styles.sideRing : styles.centred}>
        <PieRing
          model={model}
          size={Math.floor(getRingSize(mode, width, height, isSideBySide))}
          hasLabel
          selection={selection}
          {...handlers}
        />
      </View>
      <View style={[(isSideBySide || isFullScreen) && styles.fill, styles.legend]}>
        <PagedList
          mode={mode}
          itemCount={keys.length}
          pageSize={mode === 'export' ? EXPORT_PAGE_SIZE : CARD_PAGE_SIZE}
          pageIndex={pageIndex}
          renderItem={renderRow}
        />
      </View>
    </View>
  );
};

export function countPiePages({ keys }) {
  return Math.ceil(keys.length / EXPORT_PAGE_SIZE);
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  stacked: { gap: spacing.sm, paddingTop: spacing.xs },
  sideBySide: { flexDirection: 'row', gap: spacing.xxl },
  sideRing: { alignSelf: 'flex-start' },
  fill: { flex: 1 },
  legend: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  value: { maxWidth: '45%' },
  share: { minWidth: 48, textAlign: 'right' },
});

export default PieChart;
