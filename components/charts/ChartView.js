import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import { getChartRenderer } from './renderers';

const getPlotHeight = (width) => Math.round(Math.min(380, Math.max(170, width * 0.72)));

/**
 * A chart with its title, "sampled" badge and notices. `mode` is 'card', 'fullScreen' or 'export'.
 * The width comes from the layout unless `width` is given. Full screen also fills the height.
 */
const ChartView = ({
  model,
  mode = 'card',
  width: fixedWidth,
  pageIndex = 0,
  onShowRows,
  onChangeConfig,
}) => {
  const [size, handleLayout] = useLayoutSize();
  const { Renderer } = getChartRenderer(model.type);
  const isFullScreen = mode === 'fullScreen';
  const width = fixedWidth ?? size?.width;

  function renderPlot() {
    if (model.emptyMessage) {
      return (
        <View style={styles.empty}>
          <IconBadge icon="analytics-outline" />
          <AppText variant="detail" color="secondaryText" style={styles.emptyText}>
            {model.emptyMessage}
          </AppText>
        </View>
      );
    }
    if (!width) return null;
    const height = isFullScreen ? size.height : getPlotHeight(width);
    return (
      <Renderer
        model={model}
        mode={mode}
        width={width}
        height={height}
        pageIndex={pageIndex}
        onShowRows={onShowRows}
        onChangeConfig={onChangeConfig}
      />
    );
  }

  return (
    <View style={[styles.chart, isFullScreen && styles.fill]}>
      <View style={[styles.header, isFullScreen && styles.fullScreenHeader]}>
        <View accessible aria-label={model.summary ?? model.title} style={styles.fill}>
          <AppText variant="subtitle" numberOfLines={isFullScreen ? 1 : 3}>
            {model.title}
          </AppText>
          {model.subtitle ? (
            <AppText variant="caption" color="secondaryText">
              {model.subtitle}
            </AppText>
          ) : null}
        </View>
        {model.isSampled && <Badge label="sampled" />}
      </View>
      <View onLayout={handleLayout} style={isFullScreen && styles.fill}>
        {renderPlot()}
      </View>
      {model.notices?.map((notice) => (
        <View key={notice} style={styles.notice}>
          <Icon name="information-circle-outline" size={16} />
          <AppText variant="caption" color="secondaryText" style={styles.fill}>
            {notice}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  fill: { flex: 1 },
  header: { flexDirection: 'row', gap: spacing.sm },
  // Leaves room for the screen's exit button.
  fullScreenHeader: { paddingRight: spacing.xxl },
  notice: { flexDirection: 'row', gap: 6 },
  empty: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
  emptyText: { maxWidth: 260, textAlign: 'center' },
});

export default memo(ChartView);
