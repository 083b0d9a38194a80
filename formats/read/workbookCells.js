// Both workbook readers produce the cells that `database/workbookRepository.js` describes. Text
// files have only string cells.
import { formatNumberCell } from '../../analysis/values/numbers';
import { DAY_MS, formatIsoDate } from '../../utils/formatDate';
import { convertSerialToEpochMs, DATE_1904_OFFSET } from '../dateSerial';
import { describeNumberFormat } from './numberFormats';

// The day after 31 December 9999.
const END_SERIAL = 2_958_466;
const HOUR_MS = 3_600_000;
const SUM_FORMULA_PATTERN = /\b(?:SUM|SUBTOTAL)\(/i;
const PLAIN_NUMBER = { kind: 'number', isPercent: false, currencySymbol: undefined };

export const isSumFormula = (formula) => SUM_FORMULA_PATTERN.test(formula);

export const isFilledCell = (cell) =>
  typeof cell === 'string' ? cell.trim() !== '' : cell !== null && cell !== undefined;

/** iOS truncates a string at NUL on its way to SQLite, and loggers pad their files with it. */
export const removeNulCharacters = (text) => (text.includes('\0') ? text.split('\0').join('') : text);

/** Returns the cell for a stored number. `format` may be undefined. */
export function createNumberCell(value, format, isDate1904) {
  if (!Number.isFinite(value)) return { error: '#NUM!' };
  if (!format || format === 'General') return value;
  if (!isDate1904) return { value, format };
  const { kind } = describeNumberFormat(format);
  const isDate = kind === 'date' || (kind === 'time' && value >= 1);
  return { value: isDate ? value + DATE_1904_OFFSET : value, format };
}

/** Returns `{ isPercent, currencySymbol }` if `cell` is a typed number, and null if it is a date or text. */
export function describeNumberCell(cell) {
  if (typeof cell === 'number') return PLAIN_NUMBER;
  if (!cell?.format) return null;
  const description = describeNumberFormat(cell.format);
  if (description.kind === 'number') return description;
  const isRepresentable =
    description.kind === 'code' ? Number.isInteger(cell.value) : cell.value < END_SERIAL;
  return isRepresentable && cell.value >= 0 ? null : PLAIN_NUMBER;
}

function formatTime(dayCount) {
  const durationMs = Math.round(dayCount * DAY_MS);
  const hours = String(Math.floor(durationMs / HOUR_MS)).padStart(2, '0');
  return hours + new Date(durationMs % HOUR_MS).toISOString().slice(13, 23).replace('.000', '');
}

/** Returns the text that a dataset stores for `cell`. A number or date parses back to its exact value. */
export function formatWorkbookCell(cell, decimalSeparator) {
  if (typeof cell === 'string') return cell;
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'number' && decimalSeparator !== ',') return String(cell);
  if (typeof cell === 'boolean') return cell ? 'TRUE' : 'FALSE';
  if (cell.error) return cell.error;
  const number = describeNumberCell(cell);
  if (number) return formatNumberCell(cell.value ?? cell, { decimalSeparator, isPercent: number.isPercent });
  const { kind, offsetText } = describeNumberFormat(cell.format);
  if (kind === 'code') return String(cell.value).padStart(cell.format.match(/0/g).length, '0');
  if (kind === 'duration' || cell.value < 1) return formatTime(cell.value);
  const epochMs = convertSerialToEpochMs(cell.value);
  if (epochMs % DAY_MS !== 0) return formatIsoDate(epochMs).replace('T', ' ') + offsetText;
  const isoDay = new Date(epochMs).toISOString().slice(0, 10);
  return offsetText ? `${isoDay} 00:00:00${offsetText}` : isoDay;
}
