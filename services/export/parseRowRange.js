import { formatInteger } from '../../utils/formatNumber';

function parseRowNumber(text, defaultNumber) {
  if (text.trim() === '') return defaultNumber;
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

/**
 * Reads the two fields of a row range, where a blank one means that end of the table. Returns
 * `{ rowRange }`, which is undefined for the whole table, or `{ firstError }` or `{ lastError }`.
 */
export function parseRowRange(firstText, lastText, rowCount) {
  const first = parseRowNumber(firstText, 1);
  const last = parseRowNumber(lastText, rowCount);
  if (first === 1 && last === rowCount) return {};
  if (!(first >= 1 && first <= rowCount)) return { firstError: `Enter 1 to ${formatInteger(rowCount)}.` };
  if (!(last >= first && last <= rowCount)) {
    return { lastError: `Enter ${formatInteger(first)} to ${formatInteger(rowCount)}.` };
  }
  return { rowRange: { first, last } };
}
