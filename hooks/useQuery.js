import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useServices } from './contexts';
import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * Calls `loadData({ signal })` and returns `{ data, error, isLoading, reload }`. It loads again when
 * `loadData` changes, so memoize it, and when one of `topics` changes. A covered screen waits until
 * it is focused. `data` keeps its previous value while the next one loads.
 */
export function useQuery(loadData, topics = []) {
  const { changes } = useServices();
  const changeCount = useSyncExternalStore(changes.subscribe, () => changes.getChangeCount(topics));
  const isFocused = useIsScreenFocused();
  const [reloadCount, setReloadCount] = useState(0);
  const request = useMemo(
    () => ({ loadData, changeCount, reloadCount }),
    [loadData, changeCount, reloadCount],
  );
  const [result, setResult] = useState({});
  const isLoading = result.request !== request;

  useEffect(() => {
    if (!isLoading || !isFocused) return undefined;
    const controller = new AbortController();
    const settleRequest = (outcome) => controller.signal.aborted || setResult({ request, ...outcome });
    request.loadData({ signal: controller.signal }).then(
      (data) => settleRequest({ data }),
      (error) => settleRequest({ error }),
    );
    return () => controller.abort();
  }, [request, isLoading, isFocused]);

  return {
    data: result.data,
    error: isLoading ? undefined : result.error,
    isLoading,
    reload: () => setReloadCount((count) => count + 1),
  };
}
