import { useCallback, useState } from 'react';

import { useQuery } from './useQuery';

// A quick load shows no progress bar, and a slow one re-renders no more often than this.
const PROGRESS_INTERVAL_MS = 300;

/** A `useQuery` whose `loadData` also receives `onProgress`. Adds `progress`, 0 to 1 or null. */
export function useProgressQuery(loadData, topics) {
  const [progress, setProgress] = useState(null);
  const loadWithProgress = useCallback(
    async ({ signal }) => {
      let reportTime = Date.now();
      function reportProgress(fraction) {
        if (Date.now() - reportTime < PROGRESS_INTERVAL_MS) return;
        reportTime = Date.now();
        setProgress(fraction);
      }
      try {
        return await loadData({ signal, onProgress: reportProgress });
      } finally {
        setProgress(null);
      }
    },
    [loadData],
  );
  return { ...useQuery(loadWithProgress, topics), progress };
}
