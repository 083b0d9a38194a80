import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import { getChartRenderer } from './renderers';

const MIN_PLOT_HEIGHT = 170;
const MAX_EXPORT_PLOT_HEIGHT = 380;

// A card is as tall as the window leaves room for beside the builder's settings.
function getPlotHeight(mode, width, windowHeight) {
  const height =
    mode === 'export'
      ? Math.min(MAX_EXPORT_PLOT_HEIGHT, width * 0.72)
      : Math.min(width * 0.9, (windowHeight - 280) * 0.55);
  return Math.round(Math.max(MIN_PLOT_HEIGHT, height));
}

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
  const { height: windowHeight } = useWindowDimensions();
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
    const height = isFullScreen ? size.height : getPlotHeight(mode, width, windowHeight);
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
