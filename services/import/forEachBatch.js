import { yieldIfDue } from '../../utils/yieldIfDue';
import { getBatchRowCount } from '../rowBatches';

/**
 * Awaits `handleBatch({ rows, progress, hasInvalidBytes })` for the rows of a sheet, regrouped so that
 * each batch suits one SQL statement over `columnCount` columns, and yields to the event loop as it goes.
 */
export async function forEachBatch(source, sheet, { columnCount, signal }, handleBatch) {
  // A workbook's cells are formatted before they are stored, so a batch is half the usual size.
  const batchRowCount = getBatchRowCount(2 * columnCount);
  let rows = [];
  let hasInvalidBytes = false;
  for (const slice of source.readBatches(sheet.index)) {
    rows = rows.concat(slice.rows);
    hasInvalidBytes ||= slice.hasInvalidBytes;
    await yieldIfDue(signal);
    while (rows.length >= batchRowCount) {
      await handleBatch({ rows: rows.splice(0, batchRowCount), progress: slice.progress, hasInvalidBytes });
      await yieldIfDue(signal);
    }
  }
  await handleBatch({ rows, progress: 1, hasInvalidBytes });
}
