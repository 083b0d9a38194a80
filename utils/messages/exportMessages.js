import { formatInteger } from '../formatNumber';

const suggestFormat = (format) => (format === 'xls' ? 'Use XLSX or CSV instead.' : 'Use CSV instead.');

const describeWorkbookLimit = (format, limitText) =>
  `An ${format.toUpperCase()} file holds at most ${limitText}. ${suggestFormat(format)}`;

export const exportMessages = {
  TOO_MANY_SHEET_ROWS: ({ format, limit }) =>
    describeWorkbookLimit(format, `${formatInteger(limit - 1)} rows and a header`),
  TOO_MANY_SHEET_COLUMNS: ({ format, limit }) =>
    describeWorkbookLimit(format, `${formatInteger(limit)} columns`),
  TOO_MANY_WORKBOOK_CELLS: ({ format, limit }) =>
    `Plotsheet writes at most ${formatInteger(limit)} cells to an ${format.toUpperCase()} file. ${suggestFormat(format)}`,
  CELL_TOO_LONG: ({ format, limit, length, location }) =>
    `${location} has ${formatInteger(length)} characters, and an ${format.toUpperCase()} cell holds at most ${formatInteger(limit)}. ${suggestFormat(format)}`,
  TOO_MANY_TABLE_PARTS: ({ format, limit }) =>
    `This would take more than ${limit} ${format.toUpperCase()} files. Choose fewer rows or columns, or use XLSX or CSV.`,
  TOO_MANY_CHART_PARTS: ({ format, limit }) =>
    `This chart would take more than ${limit} ${format.toUpperCase()} files. ${format === 'jpg' ? 'Use PDF, or chart' : 'Chart'} fewer rows with a search.`,
  EXPORT_SELECTION_OUTDATED: () =>
    'The rows or columns of this export are no longer in the dataset. Start a new export from the dataset.',
  EXPORT_NOT_FOUND: () => 'This export has been deleted.',
  EXPORT_INTERRUPTED: () => 'Plotsheet was closed before this export finished.',
  PRINT_TIMED_OUT: () => 'This device took too long to make the PDF. Try again with fewer rows.',
  CAPTURE_TIMED_OUT: () => 'The picture could not be drawn. Keep Plotsheet open and try again.',
};
