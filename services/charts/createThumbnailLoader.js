import { throwIfAborted } from '../../utils/cancellation';
import { createLruCache } from '../../utils/createLruCache';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { loadChartModel } from './loadChartModel';

// About one screen of cards.
const MAX_CACHED_MODEL_COUNT = 12;

/**
 * Returns `loadThumbnailModel(chart, { signal })` for saved charts. Models load one at a time, so
 * that a list of them never queues ahead of the screen that the user opens next.
 */
export function createThumbnailLoader({ services, changes }) {
  const cache = createLruCache(MAX_CACHED_MODEL_COUNT);
  const enqueueTask = createTaskQueue();

  return (chart, { signal } = {}) =>
    enqueueTask(async () => {
      throwIfAborted(signal);
      const key = JSON.stringify([chart.id, chart.updatedAt, changes.getChangeCount(['datasets'])]);
      const model = cache.get(key) ?? (await loadChartModel(services, chart, { signal }));
      cache.set(key, model);
      return model;
    });
}
