import { AppError } from '../../utils/AppError';
import { yieldIfDue } from '../../utils/yieldIfDue';
import { MAX_COLUMN_COUNT, MAX_RECORD_LENGTH } from '../../utils/limits';
import { createMemorySource } from './memorySource';
import { readTextSlices } from './textSlices';
import { isFilledCell } from './workbookCells';

// SheetJS ends a tag at a ">" inside an attribute and decodes few entities, so it misreads web pages.
const TOKEN_PATTERN =
  /<!--[^]*?-->|<(script|style)\b[^]*?<\/\1\s*>|<(?!--|!--|script|style)(\/?)([!?a-z][\w:]*)((?:[^>=]|=\s*(?:"[^"]*"|'[^']*'|(?![\s"'])))*)>|((?:[^<]|<(?=[^!?/a-z]))+)(?=<)/iy;
const LINE_BREAK_TAGS = new Set(['br', 'p', 'div', 'li']);

function getSpan(attributes, pattern) {
  return Math.min(MAX_COLUMN_COUNT, Math.max(1, Number(pattern.exec(attributes)?.[1] ?? 1)));
}

/** Collects the rows of one table. A cell that spans others fills the first and leaves the rest empty. */
function createTableBuilder() {
  const { decodeHTML } = require('entities');
  const rows = [];
  const lastSpannedRowIndexes = [];
  let row = { index: -1, cells: [] };
  let cell = null;

  function closeCell() {
    if (!cell) return;
    row.cells[cell.columnIndex] = decodeHTML(cell.text.replace(/ +/g, ' ').replace(/ ?\n ?/g, '\n')).trim();
    cell = null;
  }

  function startRow() {
    closeCell();
    if (row.cells.some(isFilledCell)) rows.push(row);
    row = { index: row.index + 1, cells: [] };
  }

  function startCell(attributes) {
    closeCell();
    if (row.index < 0) startRow();
    while (lastSpannedRowIndexes[row.cells.length] >= row.index) row.cells.push('');
    cell = { columnIndex: row.cells.length, text: '' };
    const lastRowIndex = row.index + getSpan(attributes, /rowspan\s*=\s*["']?(\d+)/i) - 1;
    const columnSpan =
      row.cells.length > MAX_COLUMN_COUNT ? 1 : getSpan(attributes, /colspan\s*=\s*["']?(\d+)/i);
    for (let count = 0; count < columnSpan; count += 1) {
      lastSpannedRowIndexes[row.cells.length] = lastRowIndex;
      row.cells.push('');
    }
  }

  function addText(text) {
    if (cell) cell.text += text;
  }

  return { rows, startRow, startCell, closeCell, addText };
}

/** Reads each table of an HTML page, as web sites save it under the name of a workbook, as a sheet. */
export async function openHtml(reader, options, signal) {
  const tables = [];
  const openTables = [];

  function handleToken([, , slash, tagName, attributes, text]) {
    const table = openTables[openTables.length - 1];
    const name = tagName?.toLowerCase();
    if (name === 'table' && !slash) {
      tables.push(createTableBuilder());
      openTables.push(tables[tables.length - 1]);
    } else if (name === 'table') openTables.pop()?.startRow();
    else if (text) table?.addText(text.replace(/[\t\r\n]/g, ' '));
    else if (name === 'tr' && !slash) table?.startRow();
    else if ((name === 'td' || name === 'th') && !slash) table?.startCell(attributes);
    else if (name === 'td' || name === 'th') table?.closeCell();
    else if (LINE_BREAK_TAGS.has(name) && !slash) table?.addText('\n');
  }

  let remainder = '';
  for (const slice of readTextSlices(reader, options)) {
    const text = remainder + slice.text;
    let endIndex = 0;
    TOKEN_PATTERN.lastIndex = 0;
    for (let token = TOKEN_PATTERN.exec(text); token; token = TOKEN_PATTERN.exec(text)) {
      endIndex = TOKEN_PATTERN.lastIndex;
      handleToken(token);
    }
    remainder = text.slice(endIndex);
    if (remainder.length > MAX_RECORD_LENGTH) break;
    await yieldIfDue(signal);
  }
  if (openTables.length > 0 || remainder.length > MAX_RECORD_LENGTH) {
    throw new AppError('DAMAGED_FILE', `HTML ends inside a tag or with ${openTables.length} open tables`);
  }

  const sheets = tables
    .filter(({ rows }) => rows.length > 0)
    .map(({ rows }, index) => ({ name: `Table ${index + 1}`, visibility: 'visible', rows }));
  if (sheets.length === 0) throw new AppError('UNSUPPORTED_FILE', 'HTML holds no table', { kind: 'html' });
  return createMemorySource('xls', sheets);
}
