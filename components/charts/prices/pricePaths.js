import { bisectRight } from 'd3-array';
import { area, line } from 'd3-shape';
import { roundPixels } from '../plotLayout';

// A narrower break would read as a flaw in the line, not as missing prices.
const MIN_LINE_GAP_WIDTH = 2;
// The fill continues under a holiday, which would otherwise cut a stripe through the plot.
const MIN_FILL_GAP_WIDTH = 16;
const CANDLE_BODY_RATIO = 0.6;
const MAX_CANDLE_BODY_WIDTH = 14;

// Returns the scene's indexes with a null wherever rows without a price lie between two of them.
function insertBreaks({ indexes, getX }, gapIndexes, minGapWidth) {
  if (gapIndexes.length === 0) return indexes;
  return indexes.flatMap((index, position) => {
    const previousIndex = indexes[position - 1];
    const isBreak =
      position > 0 &&
      bisectRight(gapIndexes, index) > bisectRight(gapIndexes, previousIndex) &&
      getX(index) - getX(index - 1) >= minGapWidth;
    return isBreak ? [null, index] : index;
  });
}

/** Returns the `{ linePath, fillPath }` of `values`, which are aligned with the points of `series`. */
export function buildLinePaths(scene, { gapIndexes }, values, { hasFill = false } = {}) {
  const { yScale, bottom } = scene.layout;
  const isDefined = (index) => index !== null && values[index] !== null;
  const getX = (index) => scene.getX(index);
  const getY = (index) => yScale(values[index]);
  const buildPath = (generator, minGapWidth) =>
    generator.defined(isDefined).digits(1)(insertBreaks(scene, gapIndexes, minGapWidth));
  return {
    linePath: buildPath(line(getX, getY), MIN_LINE_GAP_WIDTH),
    fillPath: hasFill ? buildPath(area(getX, bottom, getY), MIN_FILL_GAP_WIDTH) : null,
  };
}

/** Returns one path that outlines the bodies and wicks of `candles`. */
export function buildCandlePath({ layout: { xScale, yScale }, getX }, candles) {
  const halfWidth = Math.min(MAX_CANDLE_BODY_WIDTH, (xScale(1) - xScale(0)) * CANDLE_BODY_RATIO) / 2;
  return candles
    .map(({ lastIndex, open, high, low, close }) => {
      const [x, left, right] = [0, -halfWidth, halfWidth].map((offset) =>
        roundPixels(getX(lastIndex) + offset),
      );
      const [wickTop, top, bottom, wickBottom] = [
        high,
        Math.max(open, close),
        Math.min(open, close),
        low,
      ].map((price) => roundPixels(yScale(price)));
      return `M${x} ${wickTop}V${top}M${left} ${top}H${right}V${bottom}H${left}ZM${x} ${bottom}V${wickBottom}`;
    })
    .join('');
}
