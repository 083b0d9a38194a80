import { bisectRight } from 'd3-array';
import { area, line } from 'd3-shape';

// A narrower break would read as a flaw in the line, not as missing prices.
const MIN_GAP_WIDTH = 2;
const CANDLE_BODY_RATIO = 0.6;
const MAX_CANDLE_BODY_WIDTH = 14;

const round = (pixels) => Math.round(pixels * 10) / 10;

// Returns the scene's indexes with a null wherever rows without a price lie between two of them.
function insertBreaks({ indexes, getX }, gapIndexes) {
  if (gapIndexes.length === 0) return indexes;
  return indexes.flatMap((index, position) => {
    const previousIndex = indexes[position - 1];
    const isBreak =
      position > 0 &&
      bisectRight(gapIndexes, index) > bisectRight(gapIndexes, previousIndex) &&
      getX(index) - getX(index - 1) >= MIN_GAP_WIDTH;
    return isBreak ? [null, index] : index;
  });
}

/** Returns the `{ linePath, fillPath }` of `values`, which are aligned with the points of `series`. */
export function buildLinePaths(scene, { gapIndexes }, values, { hasFill = false } = {}) {
  const indexes = insertBreaks(scene, gapIndexes);
  const { yScale, bottom } = scene.layout;
  const isDefined = (index) => index !== null && values[index] !== null;
  const getX = (index) => scene.getX(index);
  const getY = (index) => yScale(values[index]);
  return {
    linePath: line(getX, getY).defined(isDefined).digits(1)(indexes),
    fillPath: hasFill ? area(getX, bottom, getY).defined(isDefined).digits(1)(indexes) : null,
  };
}

/** Returns one path that outlines the bodies and wicks of `candles`. */
export function buildCandlePath({ layout: { xScale, yScale }, getX }, candles) {
  const halfWidth = Math.min(MAX_CANDLE_BODY_WIDTH, (xScale(1) - xScale(0)) * CANDLE_BODY_RATIO) / 2;
  return candles
    .map(({ lastIndex, open, high, low, close }) => {
      const [x, left, right] = [0, -halfWidth, halfWidth].map((offset) => round(getX(lastIndex) + offset));
      const [wickTop, top, bottom, wickBottom] = [
        high,
        Math.max(open, close),
        Math.min(open, close),
        low,
      ].map((price) => round(yScale(price)));
      return `M${x} ${wickTop}V${top}M${left} ${top}H${right}V${bottom}H${left}ZM${x} ${bottom}V${wickBottom}`;
    })
    .join('');
}
