import { formatByteCount, formatInteger } from '../formatNumber';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_RECORD_LENGTH,
  MAX_ROW_COUNT,
  MAX_UNZIPPED_BYTE_COUNT,
} from '../limits';

const SUPPORTED_KINDS = 'Plotsheet imports CSV, XLSX and XLS files.';
const UNSUPPORTED_FILE_MESSAGES = {
  archive: 'This file is a compressed archive. Unzip it, then import the spreadsheet inside.',
  binary: `This file is not a spreadsheet or a text table. ${SUPPORTED_KINDS}`,
  document: `This file is a document, not a spreadsheet. ${SUPPORTED_KINDS}`,
  html: 'This file is a web page without a table. Download the data again as CSV or XLSX.',
  image: `This file is an image. ${SUPPORTED_KINDS}`,
  json: `This file holds JSON. ${SUPPORTED_KINDS}`,
  otherSpreadsheet: 'This is an ODS, XLSB or Numbers file. Save it as XLSX or CSV, then import that.',
  pdf: `This file is a PDF. ${SUPPORTED_KINDS}`,
  xml: `This file holds XML that is not a spreadsheet. ${SUPPORTED_KINDS}`,
};

const describeLimit = (amount) => `more than ${amount}, the most Plotsheet can import.`;

export const importMessages = {
  DAMAGED_FILE: () =>
    'This file is damaged or incomplete. Download or save it again, then import the new copy.',
  EMPTY_FILE: () => 'This file is empty.',
  EMPTY_SHEET: () => 'This sheet is empty. Choose another sheet.',
  FILE_NOT_FOUND: () => 'This file is no longer available. Choose it again.',
  FILE_TOO_LARGE: () =>
    `This file is larger than ${formatByteCount(MAX_FILE_BYTE_COUNT)}, the most Plotsheet can import.`,
  MALFORMED_QUOTE: ({ lineNumber }) =>
    `Line ${formatInteger(lineNumber)} has a quote inside a quoted value. Double that quote (""), or check the delimiter.`,
  PASSWORD_PROTECTED: () =>
    'This file is protected by a password. Save a copy without the password, then import that.',
  RECORD_TOO_LARGE: ({ lineNumber, hasOpenQuote }) =>
    `${lineNumber ? `Line ${formatInteger(lineNumber)}` : 'A row'} ${hasOpenQuote ? 'opens a quote that is not closed within' : 'is longer than'} ` +
    `${formatByteCount(MAX_RECORD_LENGTH)}, the most Plotsheet can import for one row.`,
  SHEET_NOT_FOUND: ({ sheetName }) => `This workbook has no sheet named “${sheetName}”.`,
  TOO_MANY_COLUMNS: () => `This file has ${describeLimit(`${formatInteger(MAX_COLUMN_COUNT)} columns`)}`,
  TOO_MANY_ROWS: () => `This file has ${describeLimit(`${formatInteger(MAX_ROW_COUNT)} rows`)}`,
  UNCLOSED_QUOTE: ({ lineNumber }) =>
    `Line ${formatInteger(lineNumber)} opens a quote that is never closed. Fix that line, then import the file again.`,
  UNSUPPORTED_ENCODING: ({ encoding }) =>
    `This file’s text encoding is ${encoding}. Save it as UTF-8, then import that.`,
  UNSUPPORTED_FILE: ({ kind }) => UNSUPPORTED_FILE_MESSAGES[kind],
  UNZIPPED_TOO_LARGE: () =>
    `This workbook unzips to ${describeLimit(formatByteCount(MAX_UNZIPPED_BYTE_COUNT))}`,
};
