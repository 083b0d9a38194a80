import { createColumnNames, detectCoordinateTypes } from '../../analysis/detection/columnNames';
import { addTypedNumber, createColumnProfile } from '../../analysis/detection/columnProfile';
import { createCellScanner, UNTYPED_COLUMN } from '../../analysis/detection/createCellScanner';
import { resolveColumns } from '../../analysis/detection/resolveColumns';
import { createStoredValueParser, isNumericType } from '../../analysis/values';
import { describeNumberCell, formatWorkbookCell, isFilledCell } from '../../formats/read/workbookCells';
import { AppError } from '../../utils/AppError';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../../utils/limits';
import { mapRows } from '../rowBatches';

// The distinct cells whose parse is kept, over all columns. Each takes a few hundred bytes.
const MAX_CACHED_CELL_COUNT = 100_000;

export function checkRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new AppError('TOO_MANY_ROWS', `rowCount ${rowCount} exceeds MAX_ROW_COUNT ${MAX_ROW_COUNT}`);
  }
}

/** Returns `isDataRow(row)`, which is false for title rows, the header and repetitions of the header. */
export function createDataRowTest({ startRowIndex, headerRow }) {
  const labels = headerRow?.cells ?? [];
  const firstIndex = labels.findIndex(isFilledCell);
  // Files that were joined repeat their header. In a single column, that may as well be a value.
  const canRepeat = labels.filter(isFilledCell).length > 1;
  const repeatsHeader = (cells) =>
    cells[firstIndex] === labels[firstIndex] &&
    cells.every((cell, index) => formatWorkbookCell(cell) === (labels[index] ?? '')) &&
    !labels.slice(cells.length).some(isFilledCell);
  const firstDataRowIndex = startRowIndex + (headerRow ? 1 : 0);
  return ({ index, cells }) => index >= firstDataRowIndex && !(canRepeat && repeatsHeader(cells));
}

/** Like `createCellScanner` for a workbook's cells, whose typed numbers need no detection. */
function createWorkbookCellScanner(profile, column, maxCacheSize) {
  const scanText = createCellScanner(profile, column, maxCacheSize);
  const parseValue = createStoredValueParser(column);
  const isNumeric = isNumericType(column.type);
  return (cell) => {
    const number = describeNumberCell(cell);
    if (!number) return scanText(formatWorkbookCell(cell));
    addTypedNumber(profile, number);
    if (isNumeric && typeof cell === 'number') return cell;
    return parseValue(formatWorkbookCell(cell, column.format.decimalSeparator));
  };
}

/**
 * Follows the rows of a table and resolves its layout: `{ firstColumnIndex, columns, questions,
 * rowCount, repeatedHeaderCount, extraColumnCount }`. The rows are parsed under `assumedLayout`.
 */
export function createTableProfiler(plan, assumedLayout = { firstColumnIndex: 0, columns: [] }) {
  const { source, headerRow, startRowIndex, options } = plan;
  const headerTexts = headerRow?.cells ?? [];
  const coordinateTypes = detectCoordinateTypes(headerTexts);
  const isDataRow = createDataRowTest(plan);
  const createScanner = source.sourceType === 'csv' ? createCellScanner : createWorkbookCellScanner;
  const assumedColumnCount = assumedLayout.columns.length;
  const maxCacheSize = assumedColumnCount === 0 ? 0 : MAX_CACHED_CELL_COUNT / assumedColumnCount;
  // By the column's index in the sheet.
  const profiles = [];
  const scanners = [];
  let firstColumnIndex = Infinity;
  let endColumnIndex = 0;
  let rowCount = 0;
  let repeatedHeaderCount = 0;

  function addProfile(index) {
    const isTypeFixed = Boolean(options.columnOverrides[index]?.type);
    const column = assumedLayout.columns[index - assumedLayout.firstColumnIndex] ?? UNTYPED_COLUMN;
    profiles[index] = createColumnProfile({ coordinateType: coordinateTypes[index], isTypeFixed });
    scanners[index] = createScanner(profiles[index], column, maxCacheSize);
  }

  function includeColumn(index) {
    firstColumnIndex = Math.min(firstColumnIndex, index);
    endColumnIndex = Math.max(endColumnIndex, index + 1);
    if (endColumnIndex - firstColumnIndex > MAX_COLUMN_COUNT) {
      throw new AppError('TOO_MANY_COLUMNS', `column ${index} exceeds MAX_COLUMN_COUNT ${MAX_COLUMN_COUNT}`);
    }
    while (profiles.length <= index) addProfile(profiles.length);
  }

  function includeFilledColumns({ cells }) {
    if (firstColumnIndex === 0 && cells.length <= endColumnIndex) return;
    for (let index = 0; index < cells.length; index += 1) {
      if ((index < firstColumnIndex || index >= endColumnIndex) && isFilledCell(cells[index]))
        includeColumn(index);
    }
  }

  function scanRow({ cells }) {
    const values = new Array(endColumnIndex - firstColumnIndex);
    for (let position = 0, index = firstColumnIndex; index < endColumnIndex; position += 1, index += 1) {
      const scanCell = scanners[index];
      values[position] = scanCell(cells[index] ?? '');
    }
    return values;
  }

  /**
   * Profiles the data rows among `rows` and returns `{ dataRows, parsedRows }`. `parsedRows` holds
   * their values, which are valid only if the resolved layout agrees with `assumedLayout`.
   */
  async function addRows(rows) {
    const dataRows = rows.filter(isDataRow);
    rowCount += dataRows.length;
    checkRowCount(rowCount);
    if (dataRows.length < rows.length) {
      repeatedHeaderCount += rows.filter((row) => row.index > startRowIndex && !isDataRow(row)).length;
    }
    dataRows.forEach(includeFilledColumns);
    return { dataRows, parsedRows: await mapRows(dataRows, endColumnIndex - firstColumnIndex, scanRow) };
  }

  function resolveLayout({ decimalSeparator, dateOrder, regionCode }) {
    const indexes = Array.from(
      { length: endColumnIndex - firstColumnIndex },
      (_, index) => firstColumnIndex + index,
    );
    const names = createColumnNames(indexes.map((index) => headerTexts[index] ?? ''));
    const inputs = indexes.map((index, position) => ({
      name: names[position],
      profile: profiles[index],
      override: options.columnOverrides[index],
    }));
    const context = { delimiter: source.delimiter, decimalSeparator, dateOrder, regionCode };
    const extraColumnCount = headerRow ? endColumnIndex - headerEndIndex : 0;
    return {
      ...resolveColumns(inputs, context),
      firstColumnIndex,
      rowCount,
      repeatedHeaderCount,
      extraColumnCount,
    };
  }

  headerTexts.forEach((text, index) => isFilledCell(text) && includeColumn(index));
  const headerEndIndex = endColumnIndex;
  assumedLayout.columns.forEach(({ index }) => includeColumn(assumedLayout.firstColumnIndex + index));
  return { addRows, resolveLayout };
}
