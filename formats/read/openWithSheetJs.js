import { AppError } from '../../utils/AppError';
import { checkXlsRecords } from './checkXlsRecords';
import { createMemorySource } from './memorySource';
import { createNumberCell, isFilledCell, isSumFormula, removeNulCharacters } from './workbookCells';

const VISIBILITIES = ['visible', 'hidden', 'veryHidden'];
const ERROR_TEXTS_BY_CODE = {
  0: '#NULL!',
  7: '#DIV/0!',
  15: '#VALUE!',
  23: '#REF!',
  29: '#NAME?',
  36: '#NUM!',
};
const READ_OPTIONS = { dense: true, nodim: true, cellNF: true, cellHTML: false };

function readWorkbook(bytes, isCompoundFile) {
  try {
    if (isCompoundFile) checkXlsRecords(bytes);
    return require('xlsx').read(bytes, READ_OPTIONS);
  } catch (error) {
    const code = /password|encrypt/i.test(error.message) ? 'PASSWORD_PROTECTED' : 'DAMAGED_FILE';
    throw new AppError(code, `workbook is unreadable: ${error.message ?? error}`, {}, { cause: error });
  }
}

function convertCell({ t: type, v: value, w: text, z: format }, isDate1904) {
  if (type === 'e') return { error: text ?? ERROR_TEXTS_BY_CODE[value] ?? '#N/A' };
  if (value === undefined || value === '') return null;
  if (type === 'n') return createNumberCell(value, format, isDate1904);
  return type === 'b' ? Boolean(value) : removeNulCharacters(String(value));
}

function convertRows(sheet, isDate1904) {
  const rows = [];
  // `forEach` skips the holes of a sparse sheet.
  sheet?.['!data']?.forEach((sheetCells, index) => {
    const row = { index, cells: [] };
    sheetCells?.forEach((sheetCell, columnIndex) => {
      const cell = sheetCell ? convertCell(sheetCell, isDate1904) : null;
      if (cell === null) return;
      while (row.cells.length < columnIndex) row.cells.push(null);
      row.cells.push(cell);
      if (sheetCell.f && isSumFormula(sheetCell.f)) (row.sumColumnIndexes ??= []).push(columnIndex);
    });
    if (row.cells.some(isFilledCell)) rows.push(row);
  });
  return rows;
}

/** Reads a whole workbook with SheetJS, synchronously. */
export function openWithSheetJs(reader, sourceType, { isCompoundFile = false } = {}) {
  const { SheetNames, Sheets, Workbook } = readWorkbook(reader.readBytes(0, reader.size), isCompoundFile);
  // SheetJS leaves out a worksheet that it fails to parse.
  if (sourceType === 'xlsx' && SheetNames.some((name) => !Sheets[name])) {
    throw new AppError('DAMAGED_FILE', 'XLSX.read returned no cells for a sheet');
  }
  const sheets = SheetNames.map((name, index) => ({
    name: removeNulCharacters(name),
    visibility: VISIBILITIES[Workbook?.Sheets?.[index]?.Hidden] ?? 'visible',
    rows: convertRows(Sheets[name], Boolean(Workbook?.WBProps?.date1904)),
  }));
  return createMemorySource(sourceType, sheets);
}
