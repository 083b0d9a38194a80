import { range } from 'd3-array';
import { geoIdentity, geoPath } from 'd3-geo';

import { MAX_CHART_POINT_COUNT } from '../../../utils/limits';
import { sampleIndexes } from '../sampling';
import { processInBatches } from './coordinates';
import { measureBounds, wrapOffset } from './mercator';
import { intersectsBounds } from './viewport';

// A line is `{ xs, ys, chunks }`. Its xs are unwrapped, so they go beyond 0 or 1 across 180°.
// A chunk is a run of points with its bounds, which include the first point of the next chunk.

const MAX_CHUNK_COUNT = 250;

/** Returns the line through the world points `{ xs, ys }`, taking each step the shorter way round. */
export async function buildLine({ xs: wrappedXs, ys }, signal) {
  const xs = [];
  const chunks = [];
  const chunkSize = Math.ceil(ys.length / MAX_CHUNK_COUNT);
  let previousX = wrappedXs[0];
  await processInBatches(ys.length, signal, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      previousX = wrappedXs[index] - Math.round(wrappedXs[index] - previousX);
      xs.push(previousX);
    }
  });
  for (const startIndex of range(0, ys.length, chunkSize)) {
    const endIndex = Math.min(ys.length, startIndex + chunkSize);
    const bounds = measureBounds({ xs, ys }, startIndex, Math.min(ys.length, endIndex + 1));
    chunks.push({ startIndex, endIndex, bounds });
  }
  return { xs, ys, chunks };
}

export function measureLineBounds({ chunks }) {
  return measureBounds({
    xs: chunks.flatMap(({ bounds }) => [bounds.minX, bounds.maxX]),
    ys: chunks.flatMap(({ bounds }) => [bounds.minY, bounds.maxY]),
  });
}

function sampleChunk({ xs, ys }, { startIndex, endIndex }, maxPointCount) {
  if (endIndex - startIndex <= maxPointCount) return range(startIndex, endIndex);
  const sampleAxis = (values) => sampleIndexes(values, Math.floor(maxPointCount / 2), startIndex, endIndex);
  return [...new Set([...sampleAxis(xs), ...sampleAxis(ys)])].sort((first, second) => first - second);
}

/**
 * Returns the ascending indexes of at most `maxPointCount` points to draw. The chunks in `viewport`
 * share that count and keep their extremes; any other chunk is reduced to its first point.
 */
export function sampleLine(line, viewport, maxPointCount = MAX_CHART_POINT_COUNT) {
  const pointCount = line.xs.length;
  if (pointCount <= maxPointCount) return range(pointCount);

  const visibleChunks = new Set(line.chunks.filter(({ bounds }) => intersectsBounds(viewport, bounds)));
  const reservedCount = line.chunks.length - visibleChunks.size + 1;
  const chunkPointCount = Math.floor((maxPointCount - reservedCount) / visibleChunks.size);
  const indexes = line.chunks.flatMap((chunk) =>
    visibleChunks.has(chunk) ? sampleChunk(line, chunk, chunkPointCount) : chunk.startIndex,
  );
  if (indexes[indexes.length - 1] !== pointCount - 1) indexes.push(pointCount - 1);
  return indexes;
}

/** Returns the SVG path through the points of `line` at `indexes`, in the points of `viewport`. */
export function buildLinePath({ xs, ys }, indexes, viewport) {
  const { width, height, scale } = viewport;
  const toScreen = (offsetX, y) => [width / 2 + offsetX * scale, height / 2 + (y - viewport.y) * scale];
  const parts = [[]];
  let previous = null;
  for (const index of indexes) {
    const offsetX = wrapOffset(xs[index] - viewport.x);
    const worldShift = previous ? Math.round(offsetX - previous.offsetX) : 0;
    // A step over the far side of the world leaves at one edge and enters at the other.
    if (worldShift !== 0) {
      parts[parts.length - 1].push(toScreen(offsetX - worldShift, ys[index]));
      parts.push([toScreen(previous.offsetX + worldShift, previous.y)]);
    }
    parts[parts.length - 1].push(toScreen(offsetX, ys[index]));
    previous = { offsetX, y: ys[index] };
  }
  // Clipping keeps the numbers small at street level. The margin is what a drag brings into view.
  const clip = geoIdentity().clipExtent([
    [-width, -height],
    [2 * width, 2 * height],
  ]);
  return geoPath(clip).digits(1)({ type: 'MultiLineString', coordinates: parts }) ?? '';
}
