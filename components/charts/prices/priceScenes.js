import { bisectCenter, bisectLeft, extent, range } from 'd3-array';
import { scaleLinear, scaleLog } from 'd3-scale';

import { buildTimeAxis, buildValueAxis } from '../../../analysis/charts/axes';
import { buildLogAxis } from '../../../analysis/charts/prices/logAxis';
import { sampleIndexes } from '../../../analysis/charts/sampling';
import { buildCandles } from '../../../analysis/prices/candles';
import { findIndexAtDate } from '../../../analysis/prices/priceRanges';
import { clampNumber } from '../../../utils/clampNumber';
import { MAX_CHART_POINT_COUNT } from '../../../utils/limits';
import { layOutPlot } from '../plotLayout';

// A scene is the geometry of one view of a live chart:
//   layout             the axes and scales, from `layOutPlot`
//   indexes, candles   the points to draw, and their candles or null
//   getX, findIndex    from a point's index to its pixel, and back to the nearest visible point
//   offsetX            pixels by which the marks have scrolled since `getX` placed them
//   clipRight          the pixel at which the marks are cut off
//   latestIndex        the newest point shown, or null when a zoom hides it
//   marksKey           equal for two scenes of one model whose marks are the same

const MIN_CANDLE_SPACING = 4;
const THUMBNAIL_POINT_COUNT = 120;
const THUMBNAIL_CANDLE_COUNT = 24;
const REPLAY_LINE_POINT_COUNT = 120;
const REPLAY_CANDLE_COUNT = 45;
// The marks of a replay are drawn this fraction of a window ahead, and then only scrolled.
const REPLAY_OVERSCAN_RATIO = 1 / 3;
const MAX_OVERSHOOT_RATIO = 0.12;
const RIGHT_MARGIN = 8;

const listShownAverages = ({ averages }) => averages.filter(({ values }) => values);

const buildEnclosingAxis = ({ isLogScale, valueFormat }, min, max) =>
  (isLogScale ? buildLogAxis : buildValueAxis)(min, max, valueFormat);

// The prices may pass the outer ticks a little, where a further tick would leave much of the plot empty.
function buildFittedAxis(model, min, max) {
  if (model.isLogScale) return buildEnclosingAxis(model, min, max);
  const overshoot = (max - min) * MAX_OVERSHOOT_RATIO;
  const { domain, ticks } = buildEnclosingAxis(model, min + overshoot, max - overshoot);
  return { domain: [Math.min(min, domain[0]), Math.max(max, domain[1])], ticks };
}

function layOutPrices(model, size, { xAxis, indexes, candles, buildYAxis = buildFittedAxis }) {
  const prices = candles
    ? candles.flatMap(({ high, low }) => [high, low])
    : indexes.map((index) => model.series.prices[index]);
  const averages = listShownAverages(model).flatMap(({ values }) => indexes.map((index) => values[index]));
  return layOutPlot({
    ...size,
    xAxis,
    yAxis: buildYAxis(model, ...extent(prices.concat(averages))),
    rightMargin: RIGHT_MARGIN,
    createYScale: model.isLogScale ? scaleLog : scaleLinear,
  });
}

// Each calendar tick moves to the first point on or after it, as the axis skips days without trading.
function listIndexTicks(dates, firstIndex, lastIndex) {
  return buildTimeAxis(dates[firstIndex], dates[lastIndex])
    .ticks.map(({ value, label }) => ({ value: bisectLeft(dates, value), label }))
    .filter(({ value }, index, ticks) => value !== ticks[index + 1]?.value);
}

function buildLineScene(model, size, domain, firstIndex, lastIndex) {
  const { dates, prices } = model.series;
  const maxPointCount = size.hasLabels
    ? Math.floor(MAX_CHART_POINT_COUNT / (model.isSampled ? listShownAverages(model).length + 1 : 1))
    : THUMBNAIL_POINT_COUNT;
  const indexes = sampleIndexes(prices, maxPointCount, firstIndex, lastIndex + 1, dates);
  const layout = layOutPrices(model, size, { xAxis: buildTimeAxis(...domain), indexes });
  return {
    layout,
    indexes,
    candles: null,
    getX: (index) => layout.xScale(dates[index]),
    findIndex: (x) => bisectCenter(dates, layout.xScale.invert(clampNumber(x, layout.left, layout.right))),
  };
}

function buildCandleScene(model, size, firstIndex, lastIndex) {
  const maxCandleCount = size.hasLabels
    ? Math.floor(size.width / MIN_CANDLE_SPACING)
    : THUMBNAIL_CANDLE_COUNT;
  const { candles, periodName } = buildCandles(model.series, firstIndex, lastIndex, maxCandleCount);
  const indexes = candles.map((candle) => candle.lastIndex);
  const ticks = listIndexTicks(model.series.dates, firstIndex, lastIndex).map(({ value, label }) => ({
    value: bisectLeft(indexes, value),
    label,
  }));
  const layout = layOutPrices(model, size, {
    xAxis: { domain: [-0.5, candles.length - 0.5], ticks },
    indexes,
    candles,
  });
  return {
    layout,
    indexes,
    candles,
    periodName,
    getX: (index) => layout.xScale(bisectLeft(indexes, index)),
    findIndex: (x) => indexes[clampNumber(Math.round(layout.xScale.invert(x)), 0, indexes.length - 1)],
  };
}

/** Returns the scene of the whole range, or of the part that `zoom` shows. `size` goes to `layOutPlot`. */
export function buildRangeScene(model, size, zoom) {
  const { dates } = model.series;
  const fullDomain = [dates[0], dates[dates.length - 1]];
  const domain = zoom?.getVisibleDomain(fullDomain) ?? fullDomain;
  const firstIndex = findIndexAtDate(dates, domain[0]);
  const lastIndex = Math.min(dates.length - 1, bisectLeft(dates, domain[1]));
  const scene = model.showsCandles
    ? buildCandleScene(model, size, firstIndex, lastIndex)
    : buildLineScene(model, size, domain, firstIndex, lastIndex);
  const isLatestVisible = lastIndex === dates.length - 1 && scene.getX(lastIndex) <= scene.layout.right + 1;
  return {
    ...scene,
    offsetX: 0,
    clipRight: scene.layout.right + 1,
    latestIndex: isLatestVisible ? lastIndex : null,
    marksKey: ['range', domain, size.width, size.height].join(),
  };
}

/**
 * Returns the scene of a replay that has reached `latestIndex`. It reads a fixed number of points,
 * and both axes cover only those up to `latestIndex`.
 */
export function buildReplayScene(model, size, latestIndex) {
  const { series, showsCandles } = model;
  const pointCount = series.dates.length;
  const windowSize = Math.min(pointCount, showsCandles ? REPLAY_CANDLE_COUNT : REPLAY_LINE_POINT_COUNT);
  const overscanCount = Math.ceil(windowSize * REPLAY_OVERSCAN_RATIO);
  const firstIndex = Math.max(0, latestIndex - windowSize + 1);
  const scrollCount = firstIndex % overscanCount;
  const firstDrawnIndex = firstIndex - scrollCount;
  const lastDrawnIndex = Math.min(pointCount, firstDrawnIndex + windowSize + overscanCount) - 1;

  const isVisible = (index) => index >= firstIndex && index <= latestIndex;
  const indexes = range(firstDrawnIndex, lastDrawnIndex + 1);
  const candles = showsCandles ? buildCandles(series, firstDrawnIndex, lastDrawnIndex).candles : null;
  const padding = showsCandles ? 0.5 : 0;
  const calendarTicks = listIndexTicks(series.dates, firstDrawnIndex, lastDrawnIndex).filter(({ value }) =>
    isVisible(value),
  );
  // Until a calendar boundary is in view, the first point names its day.
  const ticks =
    calendarTicks.length > 0 ? calendarTicks : listIndexTicks(series.dates, firstIndex, firstIndex);
  const xAxis = {
    domain: [firstDrawnIndex - padding, firstDrawnIndex + windowSize - 1 + padding],
    ticks: ticks.map(({ value, label }) => ({ value: value - scrollCount, label })),
  };
  const visibleCandles = candles?.filter(({ lastIndex }) => isVisible(lastIndex));
  // An axis that ends on round values seldom changes, so the marks seldom need drawing again.
  const layout = layOutPrices(model, size, {
    xAxis,
    indexes: indexes.filter(isVisible),
    candles: visibleCandles,
    buildYAxis: buildEnclosingAxis,
  });
  const { xScale, yAxis, left } = layout;

  return {
    layout,
    indexes,
    candles,
    getX: xScale,
    findIndex: (x) => clampNumber(Math.round(xScale.invert(x)) + scrollCount, firstIndex, latestIndex),
    offsetX: xScale(firstDrawnIndex) - xScale(firstIndex),
    clipRight: xScale(latestIndex - scrollCount + padding),
    latestIndex,
    marksKey: ['replay', firstDrawnIndex, yAxis.domain, left, size.width, size.height].join(),
  };
}
