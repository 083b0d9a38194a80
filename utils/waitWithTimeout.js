import { AppError } from './AppError';
import { throwIfAborted } from './cancellation';

/**
 * Waits for `promise`, for work that cannot be stopped itself. Rejects as soon as `signal` is
 * aborted, or with an AppError of `timeoutCode` after `timeoutMs`.
 */
export async function waitWithTimeout(promise, { timeoutMs, timeoutCode, signal }) {
  let timer;
  let handleAbort;
  const interruption = new Promise((resolve, reject) => {
    const message = `no result within timeoutMs ${timeoutMs}`;
    timer = setTimeout(() => reject(new AppError(timeoutCode, message)), timeoutMs);
    handleAbort = resolve;
  });
  signal?.addEventListener('abort', handleAbort);
  if (signal?.aborted) handleAbort();
  try {
    const result = await Promise.race([promise, interruption]);
    throwIfAborted(signal);
    return result;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleAbort);
  }
}
