import Papa from 'papaparse';

import { isEmptyMarker } from '../../analysis/values';
import { parseNumber } from '../../analysis/values/numbers';
import { writeTexts } from './writeTexts';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const SLICE_CELL_COUNT = 500;
const FORMULA_START_PATTERN = /^(?:[\t\r]|\s*[=+\-@])/;
// Unquoted, these could pass for the file's delimiter when it is read again.
const OTHER_DELIMITER_PATTERN = /[;\t|]/;

/** Whether a spreadsheet would run `cell` as a formula, instead of reading a value or a lone dash. */
export function isFormulaText(cell) {
  return (
    FORMULA_START_PATTERN.test(cell) &&
    parseNumber(cell, '.') === null &&
    parseNumber(cell, ',') === null &&
    !isEmptyMarker(cell.trim())
  );
}

/**
 * Writes the header and the raw cells of `rowBatches`, an async iterable of arrays of rows.
 * Resolves to the number of cells that got a leading apostrophe.
 */
export async function writeCsv(writeBytes, { columns, rowBatches }, { signal } = {}) {
  const sliceRowCount = Math.ceil(SLICE_CELL_COUNT / columns.length);
  let formulaCellCount = 0;

  function guardCell(cell) {
    if (!isFormulaText(cell)) return cell;
    formulaCellCount += 1;
    return `'${cell}`;
  }

  // An unquoted empty cell would make a blank line of a one-column row.
  const needsQuotes = (cell) => (cell === '' ? columns.length === 1 : OTHER_DELIMITER_PATTERN.test(cell));
  const unparseOptions = { newline: LINE_END, quotes: needsQuotes };

  function* generateLines(rows) {
    for (let offset = 0; offset < rows.length; offset += sliceRowCount) {
      const guardedRows = rows.slice(offset, offset + sliceRowCount).map((cells) => cells.map(guardCell));
      yield Papa.unparse(guardedRows, unparseOptions) + LINE_END;
    }
  }

  await writeTexts(
    writeBytes,
    [BYTE_ORDER_MARK, ...generateLines([columns.map(({ name }) => name)])],
    signal,
  );
  for await (const rows of rowBatches) await writeTexts(writeBytes, generateLines(rows), signal);
  return formulaCellCount;
}
