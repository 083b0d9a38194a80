/** Returns the task `options` of a step that makes up the fractions `start` to `end` of its task. */
export function scaleProgress({ signal, onProgress } = {}, start, end) {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}
