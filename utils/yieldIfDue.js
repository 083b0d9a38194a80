import { throwIfAborted, yieldToEventLoop } from './cancellation';

// The interface can wait 50 ms, and the step in progress needs part of that.
const MAX_WORK_DURATION_MS = 15;

let lastYieldTimeMs = 0;

/**
 * Checks `signal`, and yields to the event loop if `MAX_WORK_DURATION_MS` has passed since the last
 * yield. A yield can take a whole frame on a phone, so work in small steps calls this after each.
 */
export async function yieldIfDue(signal) {
  throwIfAborted(signal);
  if (Date.now() - lastYieldTimeMs < MAX_WORK_DURATION_MS) return;
  await yieldToEventLoop(signal);
  lastYieldTimeMs = Date.now();
}
