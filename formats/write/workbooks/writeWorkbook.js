import { sum } from 'd3-array';

import { yieldIfDue } from '../../../utils/yieldIfDue';
import { createRowConverter } from './createRowConverter';
import { toLegalSheetNames } from './sheetLayout';
import { streamXlsx } from './streamXlsx';
import { checkWorkbookLimits } from './workbookLimits';
import { writeWithSheetJs } from './writeWithSheetJs';

// SheetJS is synchronous, so it writes an XLSX file only while the XML stays under about 1 MB.
const MAX_UNSTREAMED_XML_LENGTH = 1_000_000;
const CELL_MARKUP_LENGTH = 40;

const estimateXmlLength = (cell) => CELL_MARKUP_LENGTH + (typeof cell === 'string' ? cell.length : 0);

/** Resolves to `sheets` with their `rows`, or to null as soon as they prove large enough to stream. */
async function loadSheets(format, sheets, signal) {
  const maxXmlLength = format === 'xlsx' ? MAX_UNSTREAMED_XML_LENGTH : Infinity;
  const loadedSheets = [];
  let xmlLength = 0;
  let cellCount = 0;
  for (const sheet of sheets) {
    const batches = [];
    for await (const rows of sheet.readRowBatches({ signal })) {
      xmlLength += sum(rows, ({ cells }) => sum(cells, estimateXmlLength));
      if (xmlLength > maxXmlLength) return null;
      cellCount += sum(rows, ({ cells }) => cells.length);
      checkWorkbookLimits(format, { cellCount });
      batches.push(rows);
    }
    loadedSheets.push({ ...sheet, rows: batches.flat() });
  }
  return loadedSheets;
}

/**
 * Yields the header and the `rowBatches` of a table as batches of sheet rows. `rowIndex` and
 * `columnIndex` are the zero-based position of its first cell.
 */
export async function* convertTableToSheetRows({
  columns,
  rowBatches,
  hasHeader = true,
  rowIndex = 0,
  columnIndex = 0,
  isFromWorkbook,
}) {
  const convertRow = createRowConverter(columns, { isFromWorkbook });
  const leadingCells = new Array(columnIndex).fill(null);
  let nextRowIndex = rowIndex;

  function createRow(cells) {
    nextRowIndex += 1;
    return { index: nextRowIndex - 1, cells: columnIndex > 0 ? leadingCells.concat(cells) : cells };
  }

  if (hasHeader) yield [createRow(columns.map(({ name }) => name))];
  for await (const rows of rowBatches) {
    const sheetRows = rows.map((cells) => createRow(convertRow(cells)));
    await yieldIfDue();
    yield sheetRows;
  }
}

/**
 * Writes an 'xlsx' or 'xls' file. Each sheet is `{ name, visibility, readRowBatches }`. Every call of
 * `readRowBatches({ signal, onProgress })` returns a new async iterable of arrays of
 * `{ index, cells }`, in index order.
 */
export async function writeWorkbook(writeBytes, format, sheets, options = {}) {
  const names = toLegalSheetNames(sheets.map(({ name }) => name));
  const namedSheets = sheets.map((sheet, index) => ({ visibility: 'visible', ...sheet, name: names[index] }));
  const loadedSheets = await loadSheets(format, namedSheets, options.signal);
  if (loadedSheets) await writeWithSheetJs(writeBytes, format, loadedSheets, options);
  else await streamXlsx(writeBytes, namedSheets, options);
}
