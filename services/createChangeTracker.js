/**
 * Counts changes by topic, so that screens reload what a service has changed. The topics are
 * 'datasets', 'charts', 'exports', 'backups', 'lottery' and 'prices'.
 */
export function createChangeTracker() {
  const listeners = new Set();
  const countsByTopic = {};
  let globalCount = 0;

  const notifyListeners = () => listeners.forEach((listener) => listener());

  return {
    reportChange(...topics) {
      for (const topic of topics) countsByTopic[topic] = (countsByTopic[topic] ?? 0) + 1;
      notifyListeners();
    },

    /** Reports a change to every topic. */
    reportGlobalChange() {
      globalCount += 1;
      notifyListeners();
    },

    getChangeCount: (topics) =>
      topics.reduce((count, topic) => count + (countsByTopic[topic] ?? 0), globalCount),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
