import { saveColumns } from '../../database/columnRepository';
import { deleteDataset, insertDataset, updateDataset } from '../../database/datasetRepository';
import { saveRows } from '../../database/rowRepository';
import { insertWorkbookRows, insertWorkbookSheet } from '../../database/workbookRepository';
import { throwIfAborted } from '../../utils/cancellation';
import { forEachBatch } from './forEachBatch';
import { scanTable } from './scanTable';

// The width of another sheet is not known beforehand, and only sizes its batches.
const ASSUMED_COLUMN_COUNT = 50;

const toRetainedRow = ({ index, cells }) => ({ index, cells });

/** Stores the other sheets and the title rows, which saving the workbook writes back. */
async function retainWorkbook(database, datasetId, plan, layout, { signal, reportProgress }) {
  const { source, sheet: tableSheet, startRowIndex, titleRows } = plan;
  let completedSize = tableSheet.size;
  for (const sheet of source.sheets) {
    if (sheet === tableSheet) {
      const position = { tableRowIndex: startRowIndex, tableColumnIndex: layout.firstColumnIndex };
      await insertWorkbookSheet(database, datasetId, { ...sheet, ...position });
      await insertWorkbookRows(database, datasetId, sheet.index, titleRows.map(toRetainedRow));
      continue;
    }
    await insertWorkbookSheet(database, datasetId, sheet);
    await forEachBatch(
      source,
      sheet,
      { columnCount: ASSUMED_COLUMN_COUNT, signal },
      async ({ rows, progress }) => {
        await insertWorkbookRows(database, datasetId, sheet.index, rows.map(toRetainedRow));
        reportProgress(completedSize + sheet.size * progress);
      },
    );
    completedSize += sheet.size;
  }
}

/**
 * Stores the table of `plan` as the dataset `name` and returns `{ datasetId, layout }`. The dataset
 * stays hidden until it is complete, and a failure or a cancellation deletes it.
 */
export async function storeTable({ database, createId }, plan, name, { signal, onProgress, askQuestions }) {
  const { source, sheet, options } = plan;
  const datasetId = createId();
  const totalSize = source.sheets.reduce((sum, { size }) => sum + size, 0);
  const reportProgress = (completedSize) => onProgress?.(completedSize / totalSize);

  const { sourceType } = source;
  await insertDataset(database, {
    id: datasetId,
    name,
    sourceType,
    sheetName: sheet.name,
    hasHeader: options.hasHeader,
  });
  try {
    const layout = await scanTable(
      plan,
      (firstRowIndex, rows) => saveRows(database, datasetId, firstRowIndex, rows),
      {
        signal,
        askQuestions,
        onProgress: (progress) => reportProgress(sheet.size * progress),
      },
    );
    if (sourceType !== 'csv')
      await retainWorkbook(database, datasetId, plan, layout, { signal, reportProgress });
    await saveColumns(
      database,
      datasetId,
      layout.columns.map((column) => ({ ...column, id: createId() })),
    );
    throwIfAborted(signal);
    const { rowCount, totalsRowIndex } = layout;
    await updateDataset(database, datasetId, {
      rowCount,
      nextRowIndex: rowCount,
      totalsRowIndex,
      isComplete: !options.isHidden,
    });
    return { datasetId, layout };
  } catch (error) {
    await deleteDataset(database, datasetId);
    throw error;
  }
}
