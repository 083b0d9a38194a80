import { greatest, pairs } from 'd3-array';

import { clampNumber } from '../../../utils/clampNumber';

// World coordinates are Web Mercator, as on the tile maps: x runs from 0 at 180° W to 1 at 180° E,
// and y from 0 at 85.05° N to 1 at 85.05° S.

const MAX_LATITUDE = 85.0511287798;
const SECTOR_COUNT = 36;
const MAX_WRAPPED_WIDTH_RATIO = 0.9;

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the shortest equivalent of a difference in x, from -0.5 to 0.5. */
export function wrapOffset(offset) {
  return offset - Math.round(offset);
}

export function projectLongitude(longitude) {
  return longitude / 360 + 0.5;
}

export function projectLatitude(latitude) {
  const sine = Math.sin(clampNumber(latitude, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
}

/** Returns the longitude of `x`, from -180 to 180, whichever copy of the world `x` is in. */
export function unprojectX(x) {
  return wrapOffset(x - 0.5) * 360;
}

export function unprojectY(y) {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * clampNumber(y, 0, 1)))) / RADIANS_PER_DEGREE;
}

/** Returns `{ minX, maxX, minY, maxY }` of the points from `startIndex` up to `endIndex`. */
export function measureBounds({ xs, ys }, startIndex = 0, endIndex = xs.length) {
  let minX = Infinity;
  let maxX = -Infinity;
  let minY = Infinity;
  let maxY = -Infinity;
  for (let index = startIndex; index < endIndex; index += 1) {
    const x = xs[index];
    const y = ys[index];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, maxX, minY, maxY };
}

// Returns the widest stretch of x without a point, between the sectors that have points.
function findWidestGap(xs) {
  const sectors = Array.from({ length: SECTOR_COUNT + 1 }, () => ({ minX: Infinity, maxX: -Infinity }));
  for (let index = 0; index < xs.length; index += 1) {
    const x = xs[index];
    const sector = sectors[(x * SECTOR_COUNT) | 0];
    if (x < sector.minX) sector.minX = x;
    if (x > sector.maxX) sector.maxX = x;
  }
  const occupiedSectors = sectors.filter(({ minX }) => minX !== Infinity);
  const gaps = pairs(occupiedSectors, (west, east) => ({ startX: west.maxX, endX: east.minX }));
  return greatest(gaps, ({ startX, endX }) => endX - startX);
}

/** Like `measureBounds`, but the bounds cross 180°, with `maxX` above 1, where that is clearly narrower. */
export function measureWrappedBounds({ xs, ys }) {
  const bounds = measureBounds({ xs, ys });
  const width = bounds.maxX - bounds.minX;
  if (width <= 0.5) return bounds;
  const { startX, endX } = findWidestGap(xs);
  const isNarrower = startX + 1 - endX < width * MAX_WRAPPED_WIDTH_RATIO;
  return isNarrower ? { ...bounds, minX: endX, maxX: startX + 1 } : bounds;
}
