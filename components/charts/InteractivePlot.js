import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSelection } from '../../hooks/useSelection';
import { useZoom } from '../../hooks/useZoom';
import ChartReadout from './ChartReadout';
import PlotAxes from './PlotAxes';
import ScrubArea from './ScrubArea';
import ZoomControls from './ZoomControls';

const MIN_FULL_SCREEN_PLOT_HEIGHT = 60;

// Scrubbing changes none of these props, so it does not redraw the series.
const Canvas = memo(function Canvas({ layout, Marks }) {
  return (
    <Svg width={layout.width} height={layout.height}>
      {layout.hasLabels && <PlotAxes layout={layout} />}
      <Marks layout={layout} />
    </Svg>
  );
});

function usePlotLayout(plot, { width, height, hasLabels, zoom }) {
  return useMemo(() => {
    const domain = zoom?.getVisibleDomain(plot.xDomain) ?? plot.xDomain;
    return plot.layOut({ width, height, hasLabels, domain, isZoomed: Boolean(zoom?.isZoomed) });
  }, [plot, width, height, hasLabels, zoom]);
}

const StaticPlot = ({ mode, width, height, plot, Marks, legend }) => {
  const hasLabels = mode === 'export';
  const layout = usePlotLayout(plot, { width, height, hasLabels });
  return (
    <View>
      <Canvas layout={layout} Marks={Marks} />
      {hasLabels && legend}
    </View>
  );
};

const ExplorablePlot = ({ model, mode, width, height, plot, Marks, Cursor, legend, onShowRows }) => {
  const isFullScreen = mode === 'fullScreen';
  const zoom = useZoom(plot.maxZoomScale);
  const isZoomable = isFullScreen && plot.maxZoomScale > 1;
  const [frameSize, handleFrameLayout] = useLayoutSize();
  const [selection, toggleSelection, setSelection] = useSelection(plot);
  const size = (isFullScreen && frameSize) || { width, height };
  const layout = usePlotLayout(plot, {
    width: size.width,
    height: Math.max(MIN_FULL_SCREEN_PLOT_HEIGHT, size.height),
    hasLabels: true,
    zoom,
  });
  const { rows, ...readout } = plot.describeSelection(selection, width);
  const isLandscape = width > height;

  const scrubArea = (
    <ScrubArea
      label={model.summary}
      onScrub={(point) => setSelection(plot.findSelection(layout, point))}
      onTap={(point) => toggleSelection(plot.findSelection(layout, point))}
      zoom={isZoomable ? zoom : undefined}
      layout={layout}
    >
      <Canvas layout={layout} Marks={Marks} />
      {selection !== null && <Cursor layout={layout} selection={selection} />}
    </ScrubArea>
  );
  const canShowRows = selection !== null && rows && onShowRows;
  return (
    <View style={isFullScreen && { height }}>
      <ChartReadout {...readout} onShowRows={canShowRows ? () => onShowRows(rows) : undefined} />
      {isFullScreen ? (
        <View style={styles.frameRow}>
          <View onLayout={handleFrameLayout} style={styles.frame}>
            {frameSize && <View style={styles.overlay}>{scrubArea}</View>}
          </View>
          {isZoomable && isLandscape && <ZoomControls zoom={zoom} isVertical />}
        </View>
      ) : (
        scrubArea
      )}
      {legend}
      {isZoomable && !isLandscape && <ZoomControls zoom={zoom} />}
    </View>
  );
};

/**
 * Draws a chart with x and y axes in any mode, with its readout, scrubbing and zoom. It takes a
 * renderer's props, a `legend` element, and:
 *
 * - `plot`, which must keep its identity between renders: `xDomain`, `maxZoomScale`,
 *   `layOut({ width, height, hasLabels, domain, isZoomed })`, `findSelection(layout, { x, y })`
 *   and `describeSelection(selection, width)`. The last gives the props of `ChartReadout` and the
 *   `rows` for `onShowRows`, also for a null selection.
 * - `Marks`, SVG elements for `{ layout }`, and `Cursor`, a layer for `{ layout, selection }`.
 */
const InteractivePlot = (props) =>
  props.mode === 'thumbnail' || props.mode === 'export' ? (
    <StaticPlot {...props} />
  ) : (
    <ExplorablePlot {...props} />
  );

const styles = StyleSheet.create({
  frameRow: { flex: 1, flexDirection: 'row' },
  frame: { flex: 1 },
  // The plot takes its size from the frame, so it must not push the frame's edges.
  overlay: { position: 'absolute', top: 0, left: 0 },
});

export default InteractivePlot;
