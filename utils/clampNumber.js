/** Returns `value` limited to the range from `min` to `max`. */
export function clampNumber(value, min, max) {
  return Math.max(min, Math.min(max, value));
}
