import { max, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import Svg, { Line, Path } from 'react-native-svg';

import { formatValue } from '../../../analysis/charts/valueFormat';
import { useTheme } from '../../../theme';
import { spacing } from '../../../theme/tokens';
import { estimateTextWidth } from '../plotLayout';
import SvgLabel from '../SvgLabel';
import { listBarSpans } from './barGeometry';
import { getSeriesColor } from './markColors';
import { buildRectPath } from './markPaths';

const BAR_HEIGHT = 12;
const LANE_HEIGHT = 14;
const MIN_BAR_WIDTH = 2;
const THUMBNAIL_ROW_COUNT = 5;

const isGrouped = ({ series, isStacked }) => series.length > 1 && !isStacked;
export const getBarsHeight = (model) => (isGrouped(model) ? model.series.length * LANE_HEIGHT : BAR_HEIGHT);

function createBarScale({ domain: [min, maxValue] }, width) {
  return scaleLinear([min, min === maxValue ? 1 : maxValue], [0, width]);
}

function buildBarPath([low, high], xScale, y, height, radius) {
  const width = Math.max(MIN_BAR_WIDTH, xScale(high) - xScale(low));
  return buildRectPath(low < 0 ? xScale(high) - width : xScale(low), y, width, height, radius);
}

/** The first bars of `model`, without text. */
export const BarThumbnail = ({ model, width, height }) => {
  const theme = useTheme();
  const xScale = createBarScale(model, width);
  const rowHeight = height / THUMBNAIL_ROW_COUNT;
  const barHeight = (rowHeight * 0.7) / (isGrouped(model) ? model.series.length : 1);
  const rows = range(Math.min(THUMBNAIL_ROW_COUNT, model.keys.length)).map((index) =>
    listBarSpans(model, index),
  );
  const top = (height - rows.length * rowHeight + rowHeight * 0.3) / 2;
  return (
    <Svg width={width} height={height}>
      {model.series.map((_, seriesIndex) => {
        const laneTop = top + (isGrouped(model) ? seriesIndex * barHeight : 0);
        const paths = rows.map((spans, index) =>
          spans[seriesIndex]
            ? buildBarPath(spans[seriesIndex], xScale, laneTop + index * rowHeight, barHeight, 2)
            : '',
        );
        return (
          paths.some(Boolean) && (
            <Path key={seriesIndex} d={paths.join('')} fill={getSeriesColor(theme, seriesIndex)} />
          )
        );
      })}
    </Svg>
  );
};

/** The bars of the key at `index`. Grouped bars each have a lane with their value at its right end. */
const HorizontalBars = ({ model, index, width }) => {
  const theme = useTheme();
  const hasLanes = isGrouped(model);
  const labelWidth = hasLanes
    ? max(model.domain, (value) => estimateTextWidth(formatValue(value, model.valueFormat))) + spacing.md
    : 0;
  const xScale = createBarScale(model, Math.max(width / 3, width - labelWidth));
  const height = getBarsHeight(model);
  const spans = listBarSpans(model, index);
  return (
    <Svg width={width} height={height}>
      {!hasLanes && <Path d={buildRectPath(0, 0, width, height, 3)} fill={theme.colors.divider} />}
      {spans.map(
        (span, seriesIndex) =>
          span &&
          span[0] < span[1] && (
            <Path
              key={seriesIndex}
              testID="series-bars"
              d={buildBarPath(
                span,
                xScale,
                hasLanes ? seriesIndex * LANE_HEIGHT + 2 : 0,
                hasLanes ? LANE_HEIGHT - 4 : height,
                model.isStacked ? 0 : 3,
              )}
              fill={getSeriesColor(theme, seriesIndex)}
            />
          ),
      )}
      {model.domain[0] < 0 && (
        <Line x1={xScale(0)} x2={xScale(0)} y1={0} y2={height} stroke={theme.colors.secondaryText} />
      )}
      {hasLanes &&
        model.series.map(({ values, valueFormat }, seriesIndex) => (
          <SvgLabel
            key={seriesIndex}
            x={width}
            y={(seriesIndex + 0.5) * LANE_HEIGHT}
            textAnchor="end"
            fill={theme.colors.text}
          >
            {formatValue(values[index], valueFormat)}
          </SvgLabel>
        ))}
    </Svg>
  );
};

export default HorizontalBars;
