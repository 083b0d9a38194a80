/** Returns the task `options` of a step that makes up the fractions `start` to `end` of its task. */
export function scaleProgress(options = {}, start, end) {
  return { ...options, onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)) };
}
