import { forEachRange } from '../../../utils/forEachRange';

// The slowest loop, which groups distinct texts, stays well within a block's limit at this length.
const SLICE_ROW_COUNT = 10_000;

/** `forEachRange` for the tight loops over a chart's columns. */
export const forEachSlice = (rowCount, handleSlice) =>
  forEachRange(rowCount, handleSlice, { rangeLength: SLICE_ROW_COUNT });
