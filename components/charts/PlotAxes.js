import { G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { positionXLabels } from './plotLayout';
import SvgLabel from './SvgLabel';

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
      {yAxis.domain[0] < 0 && yAxis.domain[1] > 0 && (
        <Path d={`M${left} ${yScale(0)}H${right}`} stroke={colors.icon} strokeWidth={0.75} />
      )}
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
