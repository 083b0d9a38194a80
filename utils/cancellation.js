import { AppError } from './AppError';

/** Throws the `CANCELLED` AppError if `signal` is aborted. `signal` may be undefined. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw new AppError('CANCELLED', 'signal was aborted');
}

export function isCancellation(error) {
  return error?.code === 'CANCELLED';
}

/** Lets the event loop run between two batches of work, then checks `signal`. */
export async function yieldToEventLoop(signal) {
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfAborted(signal);
}
