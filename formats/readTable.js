import Papa from 'papaparse';

import { AppError } from '../utils/AppError';

const WORKBOOK_KINDS_BY_FIRST_BYTE = { 0x50: 'xlsx', 0xd0: 'xls' };

function readCsvRows(bytes) {
  const text = new TextDecoder().decode(bytes).replace(/\r\n/g, '\n');
  const { data, errors } = Papa.parse(text, { newline: '\n', skipEmptyLines: true });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const lineNumber = text.slice(0, quoteError.index).split('\n').length;
    throw new AppError('UNCLOSED_QUOTE', `quote opened on line ${lineNumber} is not closed`, { lineNumber });
  }
  return data;
}

/** Returns `{ sourceType, sheetNames, sheetName, rows }` for a CSV file or one sheet of a workbook. */
export function readTable(bytes, fileName, requestedSheetName) {
  const sourceType = /\.csv$/i.test(fileName) ? undefined : WORKBOOK_KINDS_BY_FIRST_BYTE[bytes[0]];
  if (!sourceType) return { sourceType: 'csv', sheetNames: [], sheetName: null, rows: readCsvRows(bytes) };
  const XLSX = require('xlsx');
  const workbook = XLSX.read(bytes, { dense: true });
  const sheetName = requestedSheetName ?? workbook.SheetNames[0];
  const rows = XLSX.utils.sheet_to_json(workbook.Sheets[sheetName], {
    header: 1,
    raw: false,
    defval: '',
    blankrows: false,
  });
  return { sourceType, sheetNames: workbook.SheetNames, sheetName, rows };
}
