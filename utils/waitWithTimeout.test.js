import { waitWithTimeout } from './waitWithTimeout';

const LIMITS = { timeoutMs: 1_000, timeoutCode: 'TIMED_OUT' };
const createPendingPromise = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves to the result and clears its timer', async () => {
  expect([await waitWithTimeout(Promise.resolve(7), LIMITS), jest.getTimerCount()]).toEqual([7, 0]);
});

test('rejects with timeoutCode after timeoutMs', async () => {
  const result = waitWithTimeout(createPendingPromise(), LIMITS);

  jest.advanceTimersByTime(1_000);

  await expect(result).rejects.toMatchObject({ code: 'TIMED_OUT' });
});

test('rejects at once if signal is already aborted', async () => {
  const result = waitWithTimeout(createPendingPromise(), { ...LIMITS, signal: AbortSignal.abort() });

  await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
});
