import { bisectRight } from 'd3-array';

import { COLUMN_TYPES } from '../../data/columnTypes';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE } from '../../theme/tokens';
import { clampNumber } from '../../utils/clampNumber';
import { formatInteger } from '../../utils/formatNumber';
import { measureColumnWidth } from '../PreviewTable';

export const ROW_HEIGHT = MIN_TARGET_SIZE;

// Layout uses 32-bit floats, which lose whole pixels beyond 2^24. The scroll view therefore holds
// only this many rows, a window that moves over the table: 3.5 million pixels at four per point.
const WINDOW_ROW_COUNT = 20_000;
const WINDOW_EDGE_ROW_COUNT = 200;

const OVERSCAN_ROW_COUNT = 12;
// The drawn rows change in steps, so that scrolling renders less often than once per row.
const ROW_STEP = 4;
const OVERSCAN_WIDTH = 160;

const DIGIT_WIDTH = 7.6;
const NUMBER_PADDING = 18;
const MIN_NUMBER_WIDTH = 36;
const SORT_ICON_WIDTH = 10;

/**
 * Returns `{ numberWidth, columns, lefts, width }`: the width of the row numbers, each column with its
 * `left` and `width`, and the total. Columns fit `sampleCells`, and stretch to fill `viewportWidth`.
 */
export function layOutColumns({ dataset, sampleCells }, viewportWidth, fontScale) {
  const scale = clampNumber(fontScale, 1, MAX_FONT_SCALE);
  const digitsWidth = formatInteger(dataset.rowCount).length * DIGIT_WIDTH * scale;
  const numberWidth = Math.max(MIN_NUMBER_WIDTH, Math.ceil(digitsWidth) + NUMBER_PADDING);
  const widths = dataset.columns.map(({ name, type, index }) => {
    const { label } = COLUMN_TYPES[type];
    const heading = name.length > label.length ? name : label;
    return Math.ceil((measureColumnWidth(heading, index, sampleCells) + SORT_ICON_WIDTH) * scale);
  });
  const contentWidth = widths.reduce((sum, width) => sum + width, numberWidth);
  const extraWidth = Math.max(0, viewportWidth - contentWidth) / widths.length;

  const columns = [];
  let left = numberWidth;
  for (const column of dataset.columns) {
    const width = widths[column.index] + extraWidth;
    columns.push({ ...column, left, width });
    left += width;
  }
  return { numberWidth, columns, lefts: columns.map((column) => column.left), width: left };
}

/** Returns `[start, end)`, the indexes of the columns to draw at the horizontal offset `scrollX`. */
export function getColumnRange({ lefts }, scrollX, viewportWidth) {
  return [
    Math.max(0, bisectRight(lefts, scrollX - OVERSCAN_WIDTH) - 1),
    bisectRight(lefts, scrollX + viewportWidth + OVERSCAN_WIDTH),
  ];
}

/** Rounds the position of the top row down to a step. */
export function snapPosition(position) {
  return Math.max(0, Math.floor(position / ROW_STEP) * ROW_STEP);
}

/** Returns `[start, end)`, the positions of the rows to draw when `topPosition` is snapped to the top. */
export function getRowRange(topPosition, viewportHeight, rowCount) {
  const visibleRowCount = Math.ceil(viewportHeight / ROW_HEIGHT);
  const end = Math.min(rowCount, topPosition + visibleRowCount + ROW_STEP + OVERSCAN_ROW_COUNT);
  return [Math.max(0, Math.min(topPosition, rowCount - visibleRowCount) - OVERSCAN_ROW_COUNT), end];
}

export function getWindowRowCount(rowCount) {
  return Math.min(rowCount, WINDOW_ROW_COUNT);
}

/** Returns the first position of a window around `position`: `windowStart`, unless an edge is near. */
export function getWindowStart(position, windowStart, rowCount) {
  const maxStart = rowCount - getWindowRowCount(rowCount);
  const offset = position - windowStart;
  const isInside = offset >= WINDOW_EDGE_ROW_COUNT && offset <= WINDOW_ROW_COUNT - WINDOW_EDGE_ROW_COUNT;
  return clampNumber(isInside ? windowStart : Math.floor(position) - WINDOW_ROW_COUNT / 2, 0, maxStart);
}
