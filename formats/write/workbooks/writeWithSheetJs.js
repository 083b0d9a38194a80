import { yieldToEventLoop } from '../../../utils/cancellation';
import { writeInChunks } from '../writeTexts';
import { checkSheetText, ERROR_CODES, measureColumnWidths, protectEscapeSequences } from './sheetLayout';
import { checkWorkbookLimits } from './workbookLimits';

const HIDDEN_LEVELS = { visible: 0, hidden: 1, veryHidden: 2 };

function createWorksheet(XLSX, format, { name, rows }) {
  const rowCount = (rows[rows.length - 1]?.index ?? 0) + 1;
  // SheetJS fails on a missing row.
  const data = new Array(rowCount).fill([]);
  let columnCount = 1;

  function convertCell(cell, rowIndex, columnIndex) {
    if (cell === null) return undefined;
    if (typeof cell === 'number') return { t: 'n', v: cell };
    if (typeof cell === 'boolean') return { t: 'b', v: cell };
    if (typeof cell === 'string') {
      checkSheetText(format, cell, name, rowIndex, columnIndex);
      return { t: 's', v: format === 'xlsx' ? protectEscapeSequences(cell) : cell };
    }
    if (!cell.error) return { t: 'n', v: cell.value, z: cell.format };
    return ERROR_CODES.has(cell.error)
      ? { t: 'e', v: ERROR_CODES.get(cell.error) }
      : { t: 's', v: cell.error };
  }

  for (const { index, cells } of rows) {
    data[index] = cells.map((cell, columnIndex) => convertCell(cell, index, columnIndex));
    columnCount = Math.max(columnCount, cells.length);
  }
  checkWorkbookLimits(format, { rowCount, columnCount });
  return {
    '!data': data,
    '!ref': XLSX.utils.encode_range({
      s: { r: 0, c: 0 },
      e: { r: rowCount - 1, c: columnCount - 1 },
    }),
    '!cols': measureColumnWidths(rows).map((width) => ({ wch: width })),
  };
}

/** Writes `sheets`, each `{ name, visibility, rows }`. SheetJS blocks the thread until it is done. */
export async function writeWithSheetJs(writeBytes, format, sheets, { signal } = {}) {
  // Lets the progress indicator appear first.
  await yieldToEventLoop(signal);
  const XLSX = require('xlsx');
  const workbook = {
    SheetNames: sheets.map(({ name }) => name),
    // A sheet may be named "__proto__".
    Sheets: Object.create(null),
    Workbook: { Sheets: sheets.map(({ name, visibility }) => ({ name, Hidden: HIDDEN_LEVELS[visibility] })) },
  };
  for (const sheet of sheets) workbook.Sheets[sheet.name] = createWorksheet(XLSX, format, sheet);
  // Without `bookSST`, XLS text is cut at 255 characters.
  const buffer = XLSX.write(workbook, { type: 'array', bookType: format, bookSST: true, compression: true });
  await writeInChunks(writeBytes, new Uint8Array(buffer), signal);
}
