const round = (value) => Math.round(value * 10) / 10;

/** Returns a path segment that a round line cap turns into a dot. */
export function buildDotPath(x, y) {
  return `M${round(x)} ${round(y)}h0.1`;
}

/** Returns a rectangle as a path segment, so that all the bars of a series are one native view. */
export function buildRectPath(x, y, width, height, maxRadius = 0) {
  const radius = round(Math.min(maxRadius, width / 2, height / 2));
  const [left, top, right, bottom] = [x, y, x + width, y + height].map(round);
  if (radius < 1) return `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const arcTo = (endX, endY) => `A${radius} ${radius} 0 0 1 ${round(endX)} ${round(endY)}`;
  return [
    `M${round(left + radius)} ${top}H${round(right - radius)}${arcTo(right, top + radius)}`,
    `V${round(bottom - radius)}${arcTo(right - radius, bottom)}`,
    `H${round(left + radius)}${arcTo(left, bottom - radius)}`,
    `V${round(top + radius)}${arcTo(left + radius, top)}Z`,
  ].join('');
}
