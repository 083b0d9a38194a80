import { parseDate } from '../../analysis/values/dates';
import { convertEpochMsToSerial } from '../dateSerial';
import { createNumberCell, isFilledCell, isSumFormula } from './workbookCells';
import { decodeXmlText, parseStringContent, readListSlices } from './xmlParts';
import { createDamageError } from './zipArchive';

const SHEET_COLUMN_COUNT = 16_384;
const LETTER_A = 65;
// Matches a row's start tag or a whole cell. The attributes that Excel writes, in its order, and a
// lone value have groups of their own; whatever else the cell holds is parsed from the other groups.
const TOKEN_PATTERN =
  /<(?:c(?=[\s/>])(?: r="([A-Z]+)\d+")?(?: s="(\d+)")?(?: t="(\w+)")?([^>]*?)(?:><v>([^<]*)<\/v><\/c>|\/>|>([^]*?)<\/c>)|row(\s[^>]*|\/?)>)/g;
const ATTRIBUTE_PATTERNS = {
  r: /\sr\s*=\s*["'](\w+)/,
  s: /\ss\s*=\s*["'](\d+)/,
  t: /\st\s*=\s*["'](\w+)/,
  si: /\ssi\s*=\s*["'](\d+)/,
};
const VALUE_PATTERN = /<v(?:\s[^>]*)?>([^<]*)</;
const FORMULA_PATTERN = /<f(\s[^>]*?)?(?:\/>|>([^<]*)<)/;

const getAttribute = (attributes, name) =>
  attributes ? ATTRIBUTE_PATTERNS[name].exec(attributes)?.[1] : undefined;

/** "C7" gives 2. */
function parseColumnIndex(reference) {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) >= LETTER_A; index += 1) {
    columnNumber = columnNumber * 26 + reference.charCodeAt(index) - LETTER_A + 1;
  }
  return columnNumber - 1;
}

function convertValue(text, type, styleIndex, { styleFormats, isDate1904 }) {
  if (type === 'n') return createNumberCell(+text, styleIndex && styleFormats[+styleIndex], isDate1904);
  if (type === 'b') return text === '1' || text === 'true';
  if (type === 'e') return { error: text };
  const epochMs = type === 'd' ? parseDate(text) : null;
  if (epochMs === null) return decodeXmlText(text);
  return createNumberCell(convertEpochMsToSerial(epochMs), styleFormats[styleIndex] ?? 'm/d/yy', false);
}

/**
 * Returns `parseRows(xml)`, which gives `{ rows, stringReferences }` for consecutive slices of a sheet.
 * `stringReferences` lists the cells whose shared string may not have been read yet.
 */
function createRowParser(workbook) {
  const sharedSumIds = new Set();
  let row = { index: -1, cells: [] };
  let columnIndex = -1;

  function hasSumFormula(content) {
    const [, attributes, formula = ''] = FORMULA_PATTERN.exec(content) ?? [];
    // Only the first cell of a shared formula holds its text.
    const sharedId = getAttribute(attributes, 'si');
    if (sharedId !== undefined && isSumFormula(formula)) sharedSumIds.add(sharedId);
    return isSumFormula(formula) || sharedSumIds.has(sharedId);
  }

  function addCell(token, stringReferences) {
    const attributes = token[4];
    const content = token[6];
    const reference = token[1] ?? getAttribute(attributes, 'r');
    columnIndex = reference ? parseColumnIndex(reference) : columnIndex + 1;
    const type = token[3] ?? getAttribute(attributes, 't') ?? 'n';
    const isInline = type === 'inlineStr' && content !== undefined;
    const text = isInline
      ? parseStringContent(content)
      : (token[5] ?? (content && VALUE_PATTERN.exec(content)?.[1]));
    if (!text) return;
    if (columnIndex < 0 || columnIndex >= SHEET_COLUMN_COUNT) {
      throw createDamageError(`cell reference ${reference} is outside the sheet`);
    }

    const { cells } = row;
    while (cells.length < columnIndex) cells.push(null);
    if (type === 's') {
      cells[columnIndex] = workbook.sharedStrings.strings[+text] || null;
      if (cells[columnIndex] === null) stringReferences.push({ cells, columnIndex, stringIndex: +text });
    } else if (isInline) cells[columnIndex] = text;
    else cells[columnIndex] = convertValue(text, type, token[2] ?? getAttribute(attributes, 's'), workbook);
    if (content?.includes('<f') && hasSumFormula(content)) (row.sumColumnIndexes ??= []).push(columnIndex);
  }

  return function parseRows(xml) {
    const rows = [];
    const stringReferences = [];
    TOKEN_PATTERN.lastIndex = 0;
    for (let token = TOKEN_PATTERN.exec(xml); token; token = TOKEN_PATTERN.exec(xml)) {
      const rowAttributes = token[7];
      if (rowAttributes === undefined) {
        addCell(token, stringReferences);
      } else {
        const rowNumber = Number(getAttribute(rowAttributes, 'r'));
        row = { index: rowNumber > row.index + 1 ? rowNumber - 1 : row.index + 1, cells: [] };
        columnIndex = -1;
        rows.push(row);
      }
    }
    return { rows, stringReferences };
  };
}

/** Drops the empty cells at the end of `row`, and returns whether it has any content. */
function trimRow({ cells }) {
  while (cells[cells.length - 1] === null) cells.pop();
  return cells.some(isFilledCell);
}

/** Yields `{ rows, progress }` for each slice of the worksheet at `path`. A batch may be empty. */
export function* readXlsxSheet(archive, workbook, path) {
  const { strings, readSlice } = workbook.sharedStrings;
  const parseRows = createRowParser(workbook);
  for (const { xml, progress } of readListSlices(archive, path, 'sheetData', 'row')) {
    const { rows, stringReferences } = parseRows(xml);
    while (stringReferences.some(({ stringIndex }) => strings[stringIndex] === undefined)) {
      readSlice();
      yield { rows: [], progress };
    }
    stringReferences.forEach(({ cells, columnIndex, stringIndex }) => {
      cells[columnIndex] = strings[stringIndex] || null;
    });
    yield { rows: rows.filter(trimRow), progress };
  }
}
