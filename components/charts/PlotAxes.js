import { G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { estimateTextWidth } from './plotLayout';
import SvgLabel from './SvgLabel';

const MIN_LABEL_GAP = 6;

// Shifts a label away from the edge, and drops one that would touch its neighbour.
function positionXLabels({ xAxis, xScale, width }) {
  const labels = [];
  let previousRight = -Infinity;
  for (const { value, label } of xAxis.ticks) {
    const halfWidth = estimateTextWidth(label) / 2;
    const x = Math.min(width - halfWidth, Math.max(halfWidth, xScale(value)));
    if (x - halfWidth < previousRight + MIN_LABEL_GAP) continue;
    labels.push({ value, label, x });
    previousRight = x + halfWidth;
  }
  return labels;
}

/** The horizontal gridlines and the labels of both axes, for a `layout` from `layOutPlot`. */
const PlotAxes = ({ layout }) => {
  const { colors } = useTheme();
  const { yAxis, yScale, left, right, bottom } = layout;
  return (
    <G>
      <Path
        d={yAxis.ticks.map(({ value }) => `M${left} ${yScale(value)}H${right}`).join('')}
        stroke={colors.border}
        strokeWidth={0.75}
      />
      {yAxis.ticks.map(({ value, label }) => (
        <SvgLabel key={value} x={left - 8} y={yScale(value)} textAnchor="end">
          {label}
        </SvgLabel>
      ))}
      {positionXLabels(layout).map(({ value, label, x }) => (
        <SvgLabel key={value} x={x} y={bottom + 13} textAnchor="middle">
          {label}
        </SvgLabel>
      ))}
    </G>
  );
};

export default PlotAxes;
