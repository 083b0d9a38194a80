import Svg, { Line, Path } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { positionXLabels } from '../plotLayout';
import SvgLabel from '../SvgLabel';
import { buildRectPath } from './markPaths';

const AXIS_HEIGHT = 22;
const MIN_BAR_WIDTH = 4;

/** Returns the path of the bar or diamond of `task`, or '' when it is out of view. */
export function buildTaskPath(task, { xScale, width }, centreY, barHeight) {
  const left = xScale(task.start);
  const right = xScale(task.barEnd);
  if (right < -barHeight || left > width + barHeight) return '';
  if (task.barEnd === task.start) {
    const radius = barHeight * 0.45;
    return `M${left.toFixed(1)} ${centreY - radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}Z`;
  }
  // A bar that zooming has stretched is cut off just outside the track.
  const visibleLeft = Math.max(-barHeight, left);
  const barWidth = Math.max(MIN_BAR_WIDTH, Math.min(width + barHeight, right) - visibleLeft);
  return buildRectPath(visibleLeft, centreY - barHeight / 2, barWidth, barHeight, barHeight / 3.5);
}

/** The date labels above or below the tracks. */
export const GanttAxis = ({ layout }) => (
  <Svg width={layout.width} height={AXIS_HEIGHT} style={{ marginLeft: layout.nameWidth }}>
    {positionXLabels(layout).map(({ value, label, x }) => (
      <SvgLabel key={value} x={x} y={AXIS_HEIGHT / 2} textAnchor="middle">
        {label}
      </SvgLabel>
    ))}
  </Svg>
);

/** One task's stretch of the timeline: the gridlines, its bar and the today line. */
const GanttTrack = ({ task, color, layout, height, barHeight }) => {
  const { colors } = useTheme();
  const { width, xAxis, xScale, todayX } = layout;
  const path = buildTaskPath(task, layout, height / 2, barHeight);
  return (
    <Svg width={width} height={height}>
      <Path d={`M0 0H${width}`} stroke={colors.divider} strokeWidth={2} />
      <Path
        d={xAxis.ticks.map(({ value }) => `M${xScale(value).toFixed(1)} 0V${height}`).join('')}
        stroke={colors.border}
      />
      {path ? (
        <Path testID={task.barEnd === task.start ? 'milestone' : 'task-bar'} d={path} fill={color} />
      ) : null}
      {todayX !== null && (
        <Line
          testID="today-line"
          x1={todayX}
          x2={todayX}
          y1={0}
          y2={height}
          stroke={colors.warning}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
};

export default GanttTrack;
