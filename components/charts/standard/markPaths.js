import { roundPixels } from '../plotLayout';

/** Returns a path segment that a round line cap turns into a dot. */
export function buildDotPath(x, y) {
  return `M${roundPixels(x)} ${roundPixels(y)}h0.1`;
}

/** Returns a rectangle as a path segment, so that all the bars of a series are one native view. */
export function buildRectPath(x, y, width, height, maxRadius = 0) {
  const radius = roundPixels(Math.min(maxRadius, width / 2, height / 2));
  const [left, top, right, bottom] = [x, y, x + width, y + height].map(roundPixels);
  if (radius < 1) return `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const buildArc = (endX, endY) => `A${radius} ${radius} 0 0 1 ${roundPixels(endX)} ${roundPixels(endY)}`;
  return [
    `M${roundPixels(left + radius)} ${top}H${roundPixels(right - radius)}${buildArc(right, top + radius)}`,
    `V${roundPixels(bottom - radius)}${buildArc(right - radius, bottom)}`,
    `H${roundPixels(left + radius)}${buildArc(left, bottom - radius)}`,
    `V${roundPixels(top + radius)}${buildArc(left + radius, top)}Z`,
  ].join('');
}
