import { max } from 'd3-array';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../../theme';
import SvgLabel from '../SvgLabel';
import { buildRectPath } from './markPaths';
import PlotClip from './PlotClip';

const MAX_BAR_WIDTH = 64;
const MIN_BAR_HEIGHT = 1;
const BAR_RADIUS = 3;

function buildSeriesPath({ bands, bandWidth, gapRatio, colors, isStacked, xScale, yScale }, seriesIndex) {
  const slotCount = isStacked ? 1 : colors.length;
  const groupWidth = Math.min(
    bandWidth * (1 - gapRatio),
    gapRatio > 0.1 ? MAX_BAR_WIDTH * slotCount : Infinity,
  );
  const barWidth = groupWidth / slotCount;
  const offset = (bandWidth - groupWidth) / 2 + (isStacked ? 0 : seriesIndex * barWidth);
  return bands
    .map(({ index, spans }) => {
      const span = spans[seriesIndex];
      if (!span || span[0] === span[1]) return '';
      const height = Math.max(MIN_BAR_HEIGHT, yScale(span[0]) - yScale(span[1]));
      const top = span[0] < 0 ? yScale(span[1]) : yScale(span[0]) - height;
      return buildRectPath(
        xScale(index) + offset,
        top,
        barWidth,
        height,
        isStacked ? 0 : Math.min(BAR_RADIUS, barWidth / 6),
      );
    })
    .join('');
}

/** The upright bars of a layout from `createColumnPlot`, one path for each series. */
const ColumnMarks = ({ layout }) => {
  const { colors: themeColors } = useTheme();
  const { bands, valueLabels, xScale, yScale } = layout;
  return (
    <G>
      <PlotClip layout={layout}>
        {layout.colors.map((color, seriesIndex) => {
          const path = buildSeriesPath(layout, seriesIndex);
          return path ? <Path key={seriesIndex} testID="series-bars" d={path} fill={color} /> : null;
        })}
      </PlotClip>
      {valueLabels.map((label, position) => {
        const { index, spans } = bands[position];
        const y = yScale(max(spans.flat()) ?? 0) - 9;
        return (
          <SvgLabel
            key={index}
            x={xScale(index + 0.5)}
            y={y}
            textAnchor="middle"
            weight="medium"
            fill={themeColors.text}
          >
            {label}
          </SvgLabel>
        );
      })}
    </G>
  );
};

export default ColumnMarks;
