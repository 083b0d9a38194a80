import { AppError } from '../../utils/AppError';
import { throwIfAborted } from '../../utils/cancellation';

async function readBody(response, maxByteCount) {
  const checkSize = (byteCount) => {
    if (byteCount <= maxByteCount) return;
    throw new AppError('PRICE_REPLY_TOO_LARGE', `response exceeds maxByteCount ${maxByteCount}`, {
      maxByteCount,
    });
  };
  checkSize(Number(response.headers.get('content-length')));
  if (!response.body) return new Uint8Array(0);

  const reader = response.body.getReader();
  const chunks = [];
  let byteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    byteCount += result.value.length;
    checkSize(byteCount);
    chunks.push({ chunk: result.value, offset: byteCount - result.value.length });
  }
  const bytes = new Uint8Array(byteCount);
  for (const { chunk, offset } of chunks) bytes.set(chunk, offset);
  return bytes;
}

/** Downloads `url` within `timeoutMs` and `maxByteCount`. Every failure is an `AppError` that omits `url`. */
export async function downloadBytes(fetch, url, { signal, timeoutMs, maxByteCount }) {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, { signal: controller.signal, credentials: 'omit' });
    const { status } = response;
    if (!response.ok) throw new AppError('PRICE_SOURCE_REFUSED', `response has status ${status}`, { status });
    return await readBody(response, maxByteCount);
  } catch (error) {
    throwIfAborted(signal);
    if (error instanceof AppError) throw error;
    // A network error can quote the URL, so it is not kept as the cause.
    throw controller.signal.aborted
      ? new AppError('PRICE_SOURCE_TIMEOUT', `request exceeded timeoutMs ${timeoutMs}`, { timeoutMs })
      : new AppError('PRICE_SOURCE_UNREACHABLE', 'request failed with a network error');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
    // Closes the connection of a response whose body was not read to its end.
    abortRequest();
  }
}
