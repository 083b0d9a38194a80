import { parseDate } from '../../analysis/values/dates';
import { convertEpochMsToSerial } from '../dateSerial';
import { createNumberCell, isFilledCell, isSumFormula } from './workbookCells';
import { createStringCollector, decodeXmlText, getLocalName, parseXmlPart } from './xmlParts';
import { createDamageError } from './zipArchive';

const SHEET_COLUMN_COUNT = 16_384;
const LETTER_A = 65;

/** "C7" gives 2. */
function parseColumnIndex(reference) {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) >= LETTER_A; index += 1) {
    columnNumber = columnNumber * 26 + reference.charCodeAt(index) - LETTER_A + 1;
  }
  return columnNumber - 1;
}

function convertValue(text, { t: type = 'n', s: styleIndex }, { styleFormats, isDate1904 }) {
  if (type === 'n') return createNumberCell(Number(text), styleFormats[+styleIndex], isDate1904);
  if (type === 'b') return text === '1' || text === 'true';
  if (type === 'e') return { error: text };
  const epochMs = type === 'd' ? parseDate(text) : null;
  if (epochMs === null) return decodeXmlText(text);
  return createNumberCell(convertEpochMsToSerial(epochMs), styleFormats[+styleIndex] ?? 'm/d/yy', false);
}

/** Returns XML handlers that append to `rows`, and to `stringReferences` for each shared string. */
function createSheetHandlers(workbook, rows, stringReferences) {
  const inlineString = createStringCollector();
  const sharedSumIds = new Set();
  let row = { index: -1, cells: [] };
  let columnIndex = -1;
  let cellAttributes = null;
  let formulaId;
  let openTagName;
  let valueText = '';
  let isSum = false;

  function onOpenTag(tagName, getAttributes) {
    openTagName = tagName.length === 1 ? tagName : getLocalName(tagName);
    if (openTagName === 'v') return;
    if (openTagName === 'c') {
      cellAttributes = getAttributes();
      columnIndex = cellAttributes.r ? parseColumnIndex(cellAttributes.r) : columnIndex + 1;
      valueText = '';
      isSum = false;
    } else if (openTagName === 'row') {
      const rowNumber = Number(getAttributes().r);
      row = { index: rowNumber >= 1 ? rowNumber - 1 : row.index + 1, cells: [] };
      columnIndex = -1;
    } else if (openTagName === 'f') {
      // Only the first cell of a shared formula holds its text.
      formulaId = getAttributes().si;
      isSum = sharedSumIds.has(formulaId);
    } else if (cellAttributes) inlineString.openTag(openTagName);
  }

  function onText(text) {
    if (openTagName === 'v') valueText += text;
    else if (openTagName !== 'f') inlineString.addText(text);
    else if (isSumFormula(text)) {
      isSum = true;
      if (formulaId !== undefined) sharedSumIds.add(formulaId);
    }
  }

  function closeCell() {
    const type = cellAttributes.t;
    const inlineText = type === 'inlineStr' ? inlineString.takeString() : '';
    if (inlineText === '' && valueText === '') return;
    if (columnIndex < 0 || columnIndex >= SHEET_COLUMN_COUNT) {
      throw createDamageError(`cell reference ${cellAttributes.r} is outside the sheet`);
    }
    const { cells } = row;
    while (cells.length <= columnIndex) cells.push(null);
    if (type === 's') stringReferences.push({ cells, columnIndex, stringIndex: Number(valueText) });
    else cells[columnIndex] = inlineText || convertValue(valueText, cellAttributes, workbook);
    if (isSum) (row.sumColumnIndexes ??= []).push(columnIndex);
  }

  function onCloseTag(tagName) {
    const name = tagName.length === 1 ? tagName : getLocalName(tagName);
    openTagName = null;
    if (name === 'v') return;
    if (name === 'c' && cellAttributes) {
      closeCell();
      cellAttributes = null;
    } else if (name !== 'row') inlineString.closeTag(name);
    else if (row.cells.length > 0) rows.push(row);
  }

  return { onOpenTag, onText, onCloseTag };
}

/** Drops the empty cells at the end of `row`, and returns whether it has any content. */
function trimRow({ cells }) {
  while (cells[cells.length - 1] === null) cells.pop();
  return cells.some(isFilledCell);
}

/** Yields `{ rows, progress }` for each slice of the worksheet at `path`. A batch may be empty. */
export function* readXlsxSheet(archive, workbook, path) {
  const { strings, readSlice } = workbook.sharedStrings;
  const rows = [];
  const stringReferences = [];

  for (const progress of parseXmlPart(archive, path, createSheetHandlers(workbook, rows, stringReferences))) {
    for (const { cells, columnIndex, stringIndex } of stringReferences.splice(0)) {
      while (strings[stringIndex] === undefined) {
        readSlice();
        yield { rows: [], progress };
      }
      cells[columnIndex] = strings[stringIndex] || null;
    }
    yield { rows: rows.splice(0).filter(trimRow), progress };
  }
}
