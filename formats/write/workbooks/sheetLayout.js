import { formatInteger } from '../../../utils/formatNumber';
import { checkCellLength, WORKBOOK_LIMITS } from './workbookLimits';

const MAX_SHEET_NAME_LENGTH = 31;
const ILLEGAL_SHEET_NAME_PATTERN = /[\u0000-\u001f:\\/?*[\]]/g;
const MEASURED_ROW_COUNT = 50;
// In characters.
const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 50;
const COLUMN_PADDING = 3;

/** `0` gives "A" and `26` gives "AA". */
export function formatColumnLetters(index) {
  return (
    (index >= 26 ? formatColumnLetters(Math.floor(index / 26) - 1) : '') +
    String.fromCharCode(65 + (index % 26))
  );
}

function shortenSheetName(name, suffix = '') {
  const text = name
    .slice(0, MAX_SHEET_NAME_LENGTH - suffix.length)
    .replace(/[\ud800-\udbff]$/, '')
    .replace(/^'+|'+$/g, '');
  return (text.trim() ? text : 'Sheet') + suffix;
}

/** Returns a name for each of `names` that Excel accepts, distinct whatever the case. */
export function toLegalSheetNames(names) {
  // Excel reserves "History".
  const usedNames = new Set(['history']);
  return names.map((name) => {
    const cleanName = name.replace(ILLEGAL_SHEET_NAME_PATTERN, ' ');
    let legalName = shortenSheetName(cleanName);
    for (let number = 2; usedNames.has(legalName.toLowerCase()); number += 1) {
      legalName = shortenSheetName(cleanName, ` (${number})`);
    }
    usedNames.add(legalName.toLowerCase());
    return legalName;
  });
}

function estimateDisplayLength(cell) {
  if (cell === null) return 0;
  if (typeof cell !== 'object') return String(cell).length;
  return (
    cell.error?.length ?? Math.max(cell.format.length, formatInteger(cell.value).length + COLUMN_PADDING)
  );
}

/** Returns a width for each column that fits the first `rows`. Excel shows a date as "###" in less. */
export function measureColumnWidths(rows) {
  const widths = [];
  for (const { cells } of rows.slice(0, MEASURED_ROW_COUNT)) {
    cells.forEach((cell, index) => {
      const width = Math.min(MAX_COLUMN_WIDTH, estimateDisplayLength(cell) + COLUMN_PADDING);
      widths[index] = Math.max(widths[index] ?? MIN_COLUMN_WIDTH, width);
    });
  }
  return widths;
}

/** Reads as many rows of `sheet` as `measureColumnWidths` uses. */
export async function readLeadingRows(sheet, signal) {
  let leadingRows = [];
  for await (const rows of sheet.readRowBatches({ signal })) {
    leadingRows = leadingRows.concat(rows);
    if (leadingRows.length >= MEASURED_ROW_COUNT) break;
  }
  return leadingRows;
}

export function checkSheetText(format, text, sheetName, rowIndex, columnIndex) {
  if (text.length <= WORKBOOK_LIMITS[format].maxCellLength) return;
  checkCellLength(format, text, `Cell ${formatColumnLetters(columnIndex)}${rowIndex + 1} of “${sheetName}”`);
}

/** XLSX reads `_x0041_` as the character that it names, so text that looks so is escaped. */
export function protectEscapeSequences(text) {
  return text.includes('_x') ? text.replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_') : text;
}

/** The error values that both formats store, with their XLS codes. Any other is written as text. */
export const ERROR_CODES = new Map([
  ['#NULL!', 0x00],
  ['#DIV/0!', 0x07],
  ['#VALUE!', 0x0f],
  ['#REF!', 0x17],
  ['#NAME?', 0x1d],
  ['#NUM!', 0x24],
  ['#N/A', 0x2a],
]);
