import { useEffect, useRef, useState } from 'react';

import { isCancellation } from '../utils/cancellation';

const IDLE_STATE = { isRunning: false, progress: null, error: null };

/**
 * Tracks one action of the user. `run(async ({ signal, onProgress }) => …)` ignores a second call
 * while the first is running, and stores a failure in `error`. `cancel` and unmounting abort `signal`.
 */
export function useTask() {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  // Whole percentages bound the number of renders.
  function reportProgress(fraction) {
    const progress = Math.floor(fraction * 100) / 100;
    setState((current) =>
      current.isRunning && current.progress !== progress ? { ...current, progress } : current,
    );
  }

  async function run(action) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setState({ ...IDLE_STATE, isRunning: true });
    try {
      await action({ signal: controllerRef.current.signal, onProgress: reportProgress });
      setState(IDLE_STATE);
    } catch (error) {
      setState({ ...IDLE_STATE, error: isCancellation(error) ? null : error });
    } finally {
      controllerRef.current = null;
    }
  }

  return {
    ...state,
    run,
    cancel: () => controllerRef.current?.abort(),
    clearError: () => setState((current) => ({ ...current, error: null })),
  };
}
