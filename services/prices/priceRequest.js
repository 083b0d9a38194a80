import { AppError } from '../../utils/AppError';
import { formatIsoDate } from '../../utils/formatDate';

export const MAX_ASSET_ID_LENGTH = 40;

/** Returns `{ assetId, from, to }` with the days written as "2024-01-31", or throws an `AppError`. */
export function createPriceRequest(assetText, startDate, endDate) {
  const assetId = assetText.trim();
  // "." and ".." survive percent-encoding and would change the path of the address.
  if (/^\.*$/.test(assetId) || assetId.length > MAX_ASSET_ID_LENGTH)
    throw new AppError(
      'PRICE_ASSET_INVALID',
      `assetId is blank, only dots or over ${MAX_ASSET_ID_LENGTH} characters`,
    );
  const [from, to] = [startDate, endDate].map((date) => formatIsoDate(date).slice(0, 10));
  if (from > to) throw new AppError('PRICE_DATES_REVERSED', `from ${from} is after to ${to}`);
  return { assetId, from, to };
}
