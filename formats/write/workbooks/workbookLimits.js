import { AppError } from '../../../utils/AppError';

// SheetJS silently drops XLS rows and columns past the limits, and hangs on longer XLS text. It
// also builds the whole file in memory, which is what bounds the number of cells.
export const WORKBOOK_LIMITS = {
  xls: { maxRowCount: 65_536, maxColumnCount: 256, maxCellLength: 4_000, maxCellCount: 1_000_000 },
  xlsx: { maxRowCount: 1_048_576, maxColumnCount: 16_384, maxCellLength: 32_767, maxCellCount: Infinity },
};

/** Throws the AppError of the first limit of `format` that is exceeded. `rowCount` includes the header. */
export function checkWorkbookLimits(format, { rowCount = 0, columnCount = 0, cellCount = 0 }) {
  const { maxRowCount, maxColumnCount, maxCellCount } = WORKBOOK_LIMITS[format];
  const checks = [
    ['TOO_MANY_SHEET_ROWS', 'rowCount', rowCount, maxRowCount],
    ['TOO_MANY_SHEET_COLUMNS', 'columnCount', columnCount, maxColumnCount],
    ['TOO_MANY_WORKBOOK_CELLS', 'cellCount', cellCount, maxCellCount],
  ];
  for (const [code, name, count, limit] of checks) {
    if (count > limit)
      throw new AppError(code, `${name} ${count} exceeds the ${format} limit ${limit}`, { format, limit });
  }
}

/** Throws `CELL_TOO_LONG` if a cell of `format` cannot hold `text`. `location` is the user's name for the cell. */
export function checkCellLength(format, text, location) {
  const limit = WORKBOOK_LIMITS[format].maxCellLength;
  if (text.length <= limit) return;
  throw new AppError('CELL_TOO_LONG', `cell length ${text.length} exceeds the ${format} limit ${limit}`, {
    format,
    limit,
    length: text.length,
    location,
  });
}
