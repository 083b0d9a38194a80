import { bisectCenter, bisectLeft, bisectRight, extent, least, max, sum } from 'd3-array';
import { scaleLinear, scaleLog } from 'd3-scale';

import { buildFittedAxis } from '../../../analysis/charts/axes';
import { buildLogAxis } from '../../../analysis/charts/prices/logAxis';
import { sampleIndexes } from '../../../analysis/charts/sampling';
import { formatValue } from '../../../analysis/charts/valueFormat';
import { MAX_CHART_POINT_COUNT } from '../../../utils/limits';
import { estimateTextWidth, layOutPlot } from '../plotLayout';

// A line is a series with a `color`, and optionally `strokeWidth`, `isMuted`, `hasFill` and `endLabel`.

export const END_LABEL_OFFSET = 9;
const END_LABEL_HEIGHT = 13;
// A minimum and a maximum for each half point of width lose nothing that the eye can see.
const POINTS_PER_PIXEL = 4;
const MIN_POINT_BUDGET = 4;
const MIN_VISIBLE_POINT_COUNT = 6;
const MAX_ZOOM_SCALE = 10_000;
const MUTED_WEIGHT = 0.25;

// One point beyond each side lets a line run to the edge of the plot.
function findVisibleRange({ xValues }, [minX, maxX]) {
  if (xValues[0] > maxX || xValues[xValues.length - 1] < minX) return [0, 0];
  const startIndex = bisectLeft(xValues, minX);
  const endIndex = bisectRight(xValues, maxX);
  return [Math.max(0, startIndex - 1), Math.min(xValues.length, endIndex + 1)];
}

// Returns each line with the `indexes` to draw, which together stay within the chart's limit.
function sampleLines(lines, domain, width) {
  const ranges = lines.map((line) => findVisibleRange(line, domain));
  const pointCounts = ranges.map(([startIndex, endIndex]) => endIndex - startIndex);
  const weights = lines.map(({ isMuted }) => (isMuted ? MUTED_WEIGHT : 1));
  const pointsPerWeight =
    sum(pointCounts) > MAX_CHART_POINT_COUNT ? MAX_CHART_POINT_COUNT / sum(weights) : Infinity;
  return lines.map((line, index) => {
    const budget = Math.floor(Math.min(pointsPerWeight * weights[index], width * POINTS_PER_PIXEL));
    const indexes = sampleIndexes(
      line.yValues,
      Math.max(MIN_POINT_BUDGET, budget),
      ...ranges[index],
      line.xValues,
    );
    return { ...line, indexes };
  });
}

export function findLastValueIndex({ yValues }) {
  let index = yValues.length - 1;
  while (index > 0 && yValues[index] === null) index -= 1;
  return index;
}

// Each label sits level with its line's last point, unless it would touch another label or an edge.
function positionEndLabels(lines, { yScale, bottom }) {
  const labels = lines
    .filter(({ endLabel }) => endLabel)
    .map((line) => ({
      text: line.endLabel,
      color: line.color,
      y: yScale(line.yValues[findLastValueIndex(line)]),
    }))
    .sort((first, second) => first.y - second.y);
  for (let index = 1; index < labels.length; index += 1)
    labels[index].y = Math.max(labels[index].y, labels[index - 1].y + END_LABEL_HEIGHT);
  for (let index = labels.length - 1; index >= 0; index -= 1)
    labels[index].y = Math.min(
      labels[index].y,
      (labels[index + 1]?.y ?? bottom + END_LABEL_HEIGHT) - END_LABEL_HEIGHT,
    );
  return labels;
}

/** Returns the index of the point of `line` at `x`, or -1. Of several, it is the last. */
export function findIndexAt({ xValues }, x) {
  const index = bisectRight(xValues, x) - 1;
  return xValues[index] === x ? index : -1;
}

export function findValueAt(line, x) {
  return line.yValues[findIndexAt(line, x)] ?? null;
}

function countReadoutColumns(items, width) {
  const labelWidth = max(items, ({ label }) => Math.min(90, estimateTextWidth(label, 12)));
  const valueWidth = max(items, ({ valueWidth: itemWidth }) => itemWidth);
  return Math.max(2, Math.min(items.length, Math.floor(width / (labelWidth + valueWidth + 24))));
}

/**
 * Returns the `plot` of `InteractivePlot` for `lines`. Its selection is an x value. `describeX(x)`
 * gives the readout's `{ title, rows, actionLabel }`.
 */
export function createLinePlot({
  lines,
  xDomain,
  valueFormat,
  isLogScale,
  buildXAxis,
  describeX,
  maxZoomScale,
}) {
  const namedLines = lines.filter(({ isMuted }) => !isMuted);
  const labelWidth = max(lines, ({ endLabel }) => endLabel && estimateTextWidth(endLabel));
  const pointCount = max(lines, ({ xValues }) => xValues.length);

  function layOut({ width, height, hasLabels, domain, isZoomed }) {
    const sampledLines = sampleLines(lines, domain, hasLabels ? width : width / 2);
    const extents = sampledLines.flatMap(({ indexes, yValues }) =>
      extent(indexes, (index) => yValues[index]),
    );
    // A zoomed range that holds only gaps keeps an axis around the last value.
    const lastValue = lines[0].yValues[findLastValueIndex(lines[0])];
    const [minY = lastValue, maxY = lastValue] = extent(extents);
    const layout = layOutPlot({
      width,
      height,
      hasLabels,
      xAxis: buildXAxis(...domain),
      yAxis: (isLogScale ? buildLogAxis : buildFittedAxis)(minY, maxY, valueFormat),
      rightMargin: labelWidth
        ? Math.ceil(labelWidth) + END_LABEL_OFFSET + (lines.length > 1 ? 6 : 0)
        : undefined,
      createYScale: isLogScale ? scaleLog : scaleLinear,
    });
    const endLabels = hasLabels && !isZoomed ? positionEndLabels(lines, layout) : [];
    return { ...layout, isZoomed, lines: sampledLines, endLabels };
  }

  function findSelection({ xScale, left, right }, point) {
    const x = xScale.invert(Math.min(right, Math.max(left, point.x)));
    const candidates = namedLines.map(({ xValues }) => xValues[bisectCenter(xValues, x)]);
    return least(candidates, (candidate) => Math.abs(candidate - x));
  }

  function describeSelection(selection, width) {
    const x = selection ?? namedLines[0].xValues[findLastValueIndex(namedLines[0])];
    const formatAt = (line, atX) => formatValue(findValueAt(line, atX), line.valueFormat);
    if (lines.length === 1) return { ...describeX(x), value: formatAt(lines[0], x) };
    const items = namedLines.map((line) => ({
      label: line.name,
      color: line.color,
      value: formatAt(line, x),
    }));
    // Columns follow the last values, so that scrubbing cannot change their number.
    const widths = namedLines.map((line) => ({
      label: line.name,
      valueWidth: estimateTextWidth(
        formatValue(line.yValues[findLastValueIndex(line)], line.valueFormat),
        12,
      ),
    }));
    return { ...describeX(x), items, columnCount: countReadoutColumns(widths, width) };
  }

  return {
    xDomain,
    maxZoomScale: maxZoomScale ?? Math.min(MAX_ZOOM_SCALE, pointCount / MIN_VISIBLE_POINT_COUNT),
    layOut,
    findSelection,
    describeSelection,
  };
}
