import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useReplay } from '../../../hooks/useReplay';
import { useSelection } from '../../../hooks/useSelection';
import { useZoom } from '../../../hooks/useZoom';
import { useTheme } from '../../../theme';
import { spacing } from '../../../theme/tokens';
import Crosshair from '../Crosshair';
import ScrubArea from '../ScrubArea';
import ZoomControls from '../ZoomControls';
import PricePlot from './PricePlot';
import PriceReadout from './PriceReadout';
import { buildRangeScene, buildReplayScene } from './priceScenes';
import ReplayControls from './ReplayControls';

const MIN_ZOOMED_POINT_COUNT = 10;
const SIDE_PANEL_WIDTH = 272;

/**
 * The part of a live chart that changes on each frame of a replay or a scrub. `rangeChips` and
 * `optionChips` arrive as elements, so that those frames do not render them again.
 */
const PriceExplorer = ({ model, isFullScreen, width, height, rangeChips, optionChips }) => {
  const { colors } = useTheme();
  const lastIndex = model.series.dates.length - 1;
  const replay = useReplay(lastIndex);
  const isReplaying = replay.index < lastIndex;
  const zoom = useZoom(isReplaying ? 1 : lastIndex / MIN_ZOOMED_POINT_COUNT);
  const [measuredSize, handleLayout] = useLayoutSize();
  const { width: plotWidth, height: plotHeight } = (isFullScreen && measuredSize) || { width, height };

  const scene = useMemo(() => {
    const size = { width: plotWidth, height: plotHeight, hasLabels: true };
    return isReplaying ? buildReplayScene(model, size, replay.index) : buildRangeScene(model, size, zoom);
  }, [model, plotWidth, plotHeight, isReplaying, replay.index, zoom]);
  const [selectedIndex, toggleSelection, setSelection] = useSelection(scene);
  const isLandscape = isFullScreen && width > height && width > 2 * SIDE_PANEL_WIDTH - spacing.xxl;

  const selectPoint =
    (select) =>
    ({ x }) => {
      replay.pause();
      select(scene.findIndex(x));
    };

  const readout = (
    <PriceReadout
      model={model}
      scene={scene}
      index={selectedIndex ?? scene.latestIndex ?? scene.findIndex(plotWidth)}
      width={isLandscape ? SIDE_PANEL_WIDTH : width}
      onClearSelection={selectedIndex === null ? undefined : () => setSelection(null)}
    />
  );
  const plot = (
    <ScrubArea
      label={model.summary}
      zoom={isFullScreen && !isReplaying ? zoom : undefined}
      layout={scene.layout}
      onScrub={selectPoint(setSelection)}
      onTap={selectPoint(toggleSelection)}
    >
      <PricePlot model={model} scene={scene} />
      {selectedIndex !== null && (
        <Crosshair
          layout={scene.layout}
          x={scene.getX(selectedIndex) + scene.offsetX}
          points={[{ y: scene.layout.yScale(model.series.prices[selectedIndex]), color: colors.primary }]}
        />
      )}
    </ScrubArea>
  );
  const controls = (
    <>
      {rangeChips}
      {lastIndex > 0 && <ReplayControls replay={replay} />}
      <View style={styles.options}>{optionChips}</View>
    </>
  );

  if (!isFullScreen) {
    return (
      <View>
        {readout}
        {plot}
        {controls}
      </View>
    );
  }
  return (
    <View style={[{ height }, isLandscape && styles.row]}>
      {!isLandscape && readout}
      <View onLayout={handleLayout} style={styles.plotArea}>
        <View style={StyleSheet.absoluteFill}>{plot}</View>
      </View>
      <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
        {isLandscape && readout}
        <ScrollView>
          {controls}
          <ZoomControls zoom={zoom} />
        </ScrollView>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  plotArea: { flex: 1, minHeight: 150, overflow: 'hidden' },
  bottomPanel: { flexShrink: 1 },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  options: { marginTop: spacing.sm },
});

export default PriceExplorer;
