import { sum } from 'd3-array';

import { isNumericType } from '../../../analysis/values';
import { BOLD_WIDTH_FACTOR, measureText } from './wrapText';

// Content widths in em. A column takes its `minWidth`, and up to its `idealWidth` where there is room.
const MIN_CONTENT_WIDTH = 2;
const MAX_UNWRAPPED_TEXT_WIDTH = 15;
const MAX_UNWRAPPED_VALUE_WIDTH = 24;
const MAX_CONTENT_WIDTH = 60;
const WIDTH_SLACK = 0.4;
// A header may wrap, at this share of its width usually onto two lines.
const WRAPPED_HEADER_SHARE = 0.6;
const MEASURED_CELL_COUNT = 2_000;
const MAX_REPEATED_COLUMN_SHARE = 0.25;
const ROW_NUMBER_INDEX = -1;

// Measuring every cell would block the interface. A wider cell that is missed here wraps.
function measureCells(rows, index, measuredRowCount) {
  let longestCell = '';
  let width = 0;
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
    const cell = rows[rowIndex][index];
    if (cell.length > longestCell.length) longestCell = cell;
    if (rowIndex < measuredRowCount && cell.length < MAX_CONTENT_WIDTH)
      width = Math.max(width, measureText(cell));
  }
  return Math.max(width, measureText(longestCell.slice(0, 4 * MAX_CONTENT_WIDTH)));
}

function createColumn({ name, type }, index, cellWidth, { fontSize, paddingX }) {
  const toPoints = (width) => (Math.max(MIN_CONTENT_WIDTH, width) + WIDTH_SLACK) * fontSize + 2 * paddingX;
  const headerWidth = measureText(name) * BOLD_WIDTH_FACTOR;
  const longestWordWidth = Math.max(...name.split(' ', 50).map(measureText)) * BOLD_WIDTH_FACTOR;
  const maxUnwrappedWidth = type === 'text' ? MAX_UNWRAPPED_TEXT_WIDTH : MAX_UNWRAPPED_VALUE_WIDTH;
  const minWidth = Math.max(
    Math.min(cellWidth, maxUnwrappedWidth),
    Math.min(headerWidth * WRAPPED_HEADER_SHARE, MAX_UNWRAPPED_TEXT_WIDTH),
    Math.min(longestWordWidth, MAX_UNWRAPPED_TEXT_WIDTH),
  );
  return {
    index,
    name,
    isNumeric: isNumericType(type),
    minWidth: toPoints(minWidth),
    idealWidth: toPoints(Math.min(Math.max(cellWidth, headerWidth), MAX_CONTENT_WIDTH)),
  };
}

/** Returns the columns of `table`, each with the `minWidth` and `idealWidth` that it needs in points. */
export function measureColumns({ columns, rows }, metrics) {
  const measuredRowCount = MEASURED_CELL_COUNT / columns.length;
  return columns.map((column, index) =>
    createColumn(column, index, measureCells(rows, index, measuredRowCount), metrics),
  );
}

export const sumMinWidths = (columns) => sum(columns, ({ minWidth }) => minWidth);

function distributeWidth(columns, { minWidth, maxWidth }) {
  const leastWidth = sumMinWidths(columns);
  const idealWidth = sum(columns, (column) => column.idealWidth);
  const width = Math.min(maxWidth, Math.max(minWidth, idealWidth));
  const getWidth = (column) =>
    idealWidth > width
      ? column.minWidth +
        ((column.idealWidth - column.minWidth) * (width - leastWidth)) / (idealWidth - leastWidth)
      : column.idealWidth + (width - idealWidth) / columns.length;
  return columns.map((column) => ({ ...column, width: Math.floor(getWidth(column) * 10) / 10 }));
}

// Every group of a split table starts with the row number, and with the first column if it is narrow.
function splitColumns(columns, lastRowNumber, metrics, { maxWidth, maxColumnCount }) {
  const numberWidth = measureText(String(lastRowNumber));
  const rowNumberColumn = createColumn(
    { name: 'Row', type: 'number' },
    ROW_NUMBER_INDEX,
    numberWidth,
    metrics,
  );
  const repeatedColumns = columns[0].minWidth <= maxWidth * MAX_REPEATED_COLUMN_SHARE ? [columns[0]] : [];
  const groups = [{ keyColumns: [rowNumberColumn], ownColumns: [] }];
  for (const column of columns) {
    const { keyColumns, ownColumns } = groups[groups.length - 1];
    const fits = sumMinWidths([...keyColumns, ...ownColumns, column]) <= maxWidth;
    if (fits && ownColumns.length < maxColumnCount) ownColumns.push(column);
    else groups.push({ keyColumns: [rowNumberColumn, ...repeatedColumns], ownColumns: [column] });
  }
  return groups;
}

function describeColumnRange(ownColumns, columnCount) {
  const firstNumber = ownColumns[0].index + 1;
  const range =
    ownColumns.length === 1
      ? `Column ${firstNumber}`
      : `Columns ${firstNumber}–${firstNumber + ownColumns.length - 1}`;
  return `${range} of ${columnCount}`;
}

/**
 * Returns the groups of `measuredColumns` that each fit `maxWidth`, as `{ label, columns, rowCount,
 * getCells(rowIndex) }`. Each column has its `width`, and `label` is null unless the table is split.
 */
export function groupColumns(
  table,
  measuredColumns,
  metrics,
  { minWidth, maxWidth, maxColumnCount = Infinity },
) {
  const { rows, firstRowNumber = 1 } = table;
  const isSplit = sumMinWidths(measuredColumns) > maxWidth || measuredColumns.length > maxColumnCount;
  const groups = isSplit
    ? splitColumns(measuredColumns, firstRowNumber + rows.length, metrics, { maxWidth, maxColumnCount })
    : [{ keyColumns: [], ownColumns: measuredColumns }];
  return groups.map(({ keyColumns, ownColumns }) => {
    const columns = distributeWidth([...keyColumns, ...ownColumns], { minWidth, maxWidth });
    const getCells = (rowIndex) =>
      columns.map(({ index }) =>
        index === ROW_NUMBER_INDEX ? String(firstRowNumber + rowIndex) : rows[rowIndex][index],
      );
    const label = isSplit ? describeColumnRange(ownColumns, measuredColumns.length) : null;
    return { label, columns, rowCount: rows.length, getCells };
  });
}
