import { area, line as createLineGenerator } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../../theme';
import SvgLabel from '../SvgLabel';
import { END_LABEL_OFFSET, findLastValueIndex } from './linePlot';
import { buildDotPath } from './markPaths';
import PlotClip from './PlotClip';

const MIN_DOT_SPACING = 16;

const isPoint = (point) => point !== null;

// Few points each get a dot. Otherwise only a point between two gaps does, which has no line.
function listDots(points, { left, right, hasLabels }, isMuted) {
  const isSparse = hasLabels && !isMuted && points.length * MIN_DOT_SPACING <= right - left;
  return points.filter((point, index) => point && (isSparse || (!points[index - 1] && !points[index + 1])));
}

const Fill = ({ points, color, layout }) => {
  const gradientId = `fill${useId().replace(/\W/g, '')}`;
  const [minY, maxY] = layout.yAxis.domain;
  const baseline = layout.yScale(Math.min(maxY, Math.max(minY, 0)));
  return (
    <G>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1={0}
          x2={0}
          y1={layout.top}
          y2={layout.bottom}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path
        d={area()
          .digits(1)
          .defined(isPoint)
          .y0(baseline)
          .y1(([, y]) => y)(points)}
        fill={`url(#${gradientId})`}
      />
    </G>
  );
};

const Line = ({ line, layout }) => {
  const { xValues, yValues, indexes, color, hasFill, isMuted, strokeWidth = 2 } = line;
  const { xScale, yScale, hasLabels } = layout;
  const points = indexes.map((index) =>
    yValues[index] === null ? null : [xScale(xValues[index]), yScale(yValues[index])],
  );
  if (!points.some(isPoint)) return null;
  const dots = listDots(points, layout, isMuted);
  // A dense line turns into a solid band at its full width.
  const isThin = !hasLabels || points.length > (layout.right - layout.left) * 2;
  const stroke = { fill: 'none', stroke: color, strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <G>
      {hasFill && <Fill points={points} color={color} layout={layout} />}
      <Path
        testID={hasLabels ? 'series-line' : undefined}
        d={createLineGenerator().digits(1).defined(isPoint)(points)}
        strokeWidth={isThin ? strokeWidth * 0.7 : strokeWidth}
        {...stroke}
      />
      {dots.length > 0 && (
        <Path
          d={dots.map(([x, y]) => buildDotPath(x, y)).join('')}
          strokeWidth={strokeWidth * 2.75}
          {...stroke}
        />
      )}
    </G>
  );
};

const EndLabels = ({ layout: { lines, endLabels, right, xScale, yScale } }) => {
  const { colors } = useTheme();
  if (lines.length > 1) {
    return endLabels.map(({ text, color, y }, index) => (
      <G key={index}>
        <Circle cx={right + 8} cy={y} r={3} fill={color} />
        <SvgLabel x={right + END_LABEL_OFFSET + 5} y={y} weight="medium" fill={colors.text}>
          {text}
        </SvgLabel>
      </G>
    ));
  }
  const [{ xValues, yValues }] = lines;
  const [{ text, color, y }] = endLabels;
  const lastIndex = findLastValueIndex(lines[0]);
  const x = xScale(xValues[lastIndex]);
  return (
    <G>
      <Circle
        cx={x}
        cy={yScale(yValues[lastIndex])}
        r={4}
        fill={color}
        stroke={colors.card}
        strokeWidth={1.5}
      />
      <SvgLabel x={x + END_LABEL_OFFSET - 2} y={y} weight="semibold" fill={colors.text}>
        {text}
      </SvgLabel>
    </G>
  );
};

/** The lines of a layout from `createLinePlot`. The first line is on top, and muted lines are at the back. */
const LineMarks = ({ layout }) => {
  const backToFront = layout.lines
    .map((line, index) => ({ line, index }))
    .sort(
      (first, second) =>
        Boolean(second.line.isMuted) - Boolean(first.line.isMuted) || second.index - first.index,
    );
  return (
    <G>
      <PlotClip layout={layout}>
        {backToFront.map(({ line, index }) => (
          <Line key={index} line={line} layout={layout} />
        ))}
      </PlotClip>
      {layout.endLabels.length > 0 && <EndLabels layout={layout} />}
    </G>
  );
};

export default LineMarks;
