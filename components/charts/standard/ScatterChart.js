import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Line, Path } from 'react-native-svg';

import { formatTrend } from '../../../analysis/charts/standard/scatter';
import { useTheme } from '../../../theme';
import AppText from '../../AppText';
import ChartLegend from '../ChartLegend';
import Crosshair from '../Crosshair';
import InteractivePlot from '../InteractivePlot';
import { buildDotPath } from './markPaths';
import { createScatterPlot } from './scatterPlot';

const TREND_COLOR_INDEX = 1;
// Dots within one path do not darken each other, so they are dealt over several paths.
const LAYER_COUNT = 3;
const MAX_LARGE_DOT_COUNT = 400;

// Returns the ends of the trend line within the data's x range and the axes, or null if it misses them.
function clipTrend({ model: { trend, xRange }, xAxis, yAxis, xScale, yScale }) {
  const getY = (x) => trend.intercept + trend.slope * x;
  const [crossingA, crossingB] =
    trend.slope === 0 ? [-Infinity, Infinity] : yAxis.domain.map((y) => (y - trend.intercept) / trend.slope);
  const startX = Math.max(xRange.min, xAxis.domain[0], Math.min(crossingA, crossingB));
  const endX = Math.min(xRange.max, xAxis.domain[1], Math.max(crossingA, crossingB));
  return startX < endX
    ? { x1: xScale(startX), y1: yScale(getY(startX)), x2: xScale(endX), y2: yScale(getY(endX)) }
    : null;
}

const ScatterMarks = ({ layout }) => {
  const { seriesColors } = useTheme();
  const { model, points, hasLabels } = layout;
  const layers = new Array(Math.min(LAYER_COUNT, points.length)).fill('');
  points.forEach(({ x, y }, position) => (layers[position % LAYER_COUNT] += buildDotPath(x, y)));
  const labelledDotSize = points.length <= MAX_LARGE_DOT_COUNT ? 7 : 4;
  const trendEnds = model.showsTrend && clipTrend(layout);
  return (
    <G>
      {layers.map((path, index) => (
        <Path
          key={index}
          testID="series-points"
          d={path}
          fill="none"
          stroke={seriesColors[0]}
          strokeOpacity={0.6}
          strokeWidth={hasLabels ? labelledDotSize : 3}
          strokeLinecap="round"
        />
      ))}
      {trendEnds && (
        <Line
          testID="trend-line"
          {...trendEnds}
          stroke={seriesColors[TREND_COLOR_INDEX]}
          strokeWidth={hasLabels ? 2 : 1.25}
          strokeLinecap="round"
        />
      )}
    </G>
  );
};

const ScatterCursor = ({ layout, selection }) => {
  const { colors } = useTheme();
  const x = layout.xScale(layout.model.xValues[selection]);
  if (x < layout.left || x > layout.right) return null;
  return (
    <Crosshair
      layout={layout}
      x={x}
      points={[{ y: layout.yScale(layout.model.yValues[selection]), color: colors.text }]}
    />
  );
};

const ScatterChart = (rendererProps) => {
  const { model } = rendererProps;
  const { seriesColors } = useTheme();
  const plot = useMemo(() => createScatterPlot(model), [model]);
  const legend = (
    <View>
      <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.axisTitle}>
        {model.xName}
      </AppText>
      {model.showsTrend && (
        <ChartLegend
          items={[{ label: `Trend: ${formatTrend(model)}`, color: seriesColors[TREND_COLOR_INDEX] }]}
        />
      )}
    </View>
  );
  return (
    <InteractivePlot
      {...rendererProps}
      plot={plot}
      Marks={ScatterMarks}
      Cursor={ScatterCursor}
      legend={legend}
    />
  );
};

const styles = StyleSheet.create({
  axisTitle: { textAlign: 'center' },
});

export default ScatterChart;
