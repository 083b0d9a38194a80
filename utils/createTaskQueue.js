/** Returns `enqueueTask(task)`, which runs async tasks one at a time in call order. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; later tasks must still run.
    tail = result.catch(() => undefined);
    return result;
  };
}
