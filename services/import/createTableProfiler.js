import { createColumnNames, detectCoordinateTypes } from '../../analysis/detection/columnNames';
import {
  addCells,
  addTypedNumber,
  createColumnProfile,
  isTextCertain,
} from '../../analysis/detection/columnProfile';
import { resolveColumns } from '../../analysis/detection/resolveColumns';
import { describeNumberCell, formatWorkbookCell, isFilledCell } from '../../formats/read/workbookCells';
import { AppError } from '../../utils/AppError';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../../utils/limits';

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

/** Like `addCells` for a workbook's `cells`, whose unformatted numbers need no parsing. */
function addWorkbookCells(profile, cells) {
  const values = new Array(cells.length).fill(null);
  const texts = [];
  for (let index = 0; index < cells.length; index += 1) {
    const cell = cells[index];
    const number = typeof cell === 'string' ? null : describeNumberCell(cell);
    if (number) addTypedNumber(profile, number);
    else if (cell !== '') texts.push(formatWorkbookCell(cell));
    if (typeof cell === 'number') values[index] = cell;
  }
  if (texts.length > 0) addCells(profile, texts);
  return { form: 'decimal', values };
}

function getColumnCells(rows, columnIndex) {
  const cells = new Array(rows.length);
  for (let index = 0; index < cells.length; index += 1) cells[index] = rows[index].cells[columnIndex] ?? '';
  return cells;
}

/**
 * Follows the rows of a table and resolves its layout: `{ firstColumnIndex, columns, questions,
 * rowCount, repeatedHeaderCount, extraColumnCount }`.
 */
export function createTableProfiler(plan) {
  const { source, headerRow, startRowIndex, options } = plan;
  const headerTexts = headerRow?.cells ?? [];
  const coordinateTypes = detectCoordinateTypes(headerTexts);
  const isDataRow = createDataRowTest(plan);
  const addColumnCells = source.sourceType === 'csv' ? addCells : addWorkbookCells;
  // By the column's index in the sheet.
  const profiles = [];
  let firstColumnIndex = Infinity;
  let endColumnIndex = 0;
  let rowCount = 0;
  let repeatedHeaderCount = 0;

  function includeColumn(index) {
    firstColumnIndex = Math.min(firstColumnIndex, index);
    endColumnIndex = Math.max(endColumnIndex, index + 1);
    if (endColumnIndex - firstColumnIndex > MAX_COLUMN_COUNT) {
      throw new AppError('TOO_MANY_COLUMNS', `column ${index} exceeds MAX_COLUMN_COUNT ${MAX_COLUMN_COUNT}`);
    }
    while (profiles.length <= index) {
      const isTypeFixed = Boolean(options.columnOverrides[profiles.length]?.type);
      profiles.push(createColumnProfile({ coordinateType: coordinateTypes[profiles.length], isTypeFixed }));
    }
  }

  function includeFilledColumns({ cells }) {
    if (firstColumnIndex === 0 && cells.length <= endColumnIndex) return;
    for (let index = 0; index < cells.length; index += 1) {
      if ((index < firstColumnIndex || index >= endColumnIndex) && isFilledCell(cells[index]))
        includeColumn(index);
    }
  }

  /**
   * Profiles the data rows among `rows` and returns `{ dataRows, plainColumns }`. `plainColumns` has
   * the values parsed on the way, by the column's index in the sheet.
   */
  function addRows(rows) {
    const dataRows = rows.filter(isDataRow);
    rowCount += dataRows.length;
    checkRowCount(rowCount);
    if (dataRows.length < rows.length) {
      repeatedHeaderCount += rows.filter((row) => row.index > startRowIndex && !isDataRow(row)).length;
    }
    dataRows.forEach(includeFilledColumns);
    const plainColumns = profiles.map((profile, index) =>
      index < firstColumnIndex || dataRows.length === 0 || isTextCertain(profile)
        ? null
        : addColumnCells(profile, getColumnCells(dataRows, index)),
    );
    return { dataRows, plainColumns };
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
  return { addRows, resolveLayout };
}
