import { hashSeed } from '../../analysis/lottery/random';
import { AppError } from '../../utils/AppError';
import { downloadBytes } from './downloadBytes';
import { fillPlaceholders, getHostAndPath, PRICE_ADDRESS_KEY, validatePriceAddress } from './priceAddress';
import { readPriceReply } from './readPriceReply';

const TIMEOUT_MS = 20_000;
const MAX_REPLY_BYTE_COUNT = 5 * 1024 * 1024;

/** The price source that downloads CSV from the address in `secretStorage`; see docs/prices.md. */
export function createHttpPriceSource({
  secretStorage,
  fetch,
  timeoutMs = TIMEOUT_MS,
  maxByteCount = MAX_REPLY_BYTE_COUNT,
}) {
  const loadAddress = () => secretStorage.getItem(PRICE_ADDRESS_KEY);

  async function getSourceId() {
    const address = await loadAddress();
    return address ? hashSeed(getHostAndPath(address)).toString(16) : null;
  }

  async function fetchPoints(assetId, from, to, { signal, address: testedAddress } = {}) {
    const address = testedAddress ?? (await loadAddress());
    if (!address) throw new AppError('PRICE_ADDRESS_MISSING', 'secretStorage holds no price address');
    const url = fillPlaceholders(validatePriceAddress(address), { asset: assetId, from, to });
    const bytes = await downloadBytes(fetch, url, { signal, timeoutMs, maxByteCount });
    return readPriceReply(bytes, { from, to }, signal);
  }

  return { getSourceId, fetch: fetchPoints };
}
