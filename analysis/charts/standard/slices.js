import { forEachRange } from '../../../utils/forEachRange';

// The slowest loop, which parses dates, stays well within the 100 ms limit of a block at this length.
const SLICE_ROW_COUNT = 5_000;

/** `forEachRange` for the tight loops over a chart's columns. */
export const forEachSlice = (rowCount, handleSlice) =>
  forEachRange(rowCount, handleSlice, { rangeLength: SLICE_ROW_COUNT });
