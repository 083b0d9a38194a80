import { saveColumns } from '../../database/columnRepository';
import { deleteDataset, insertDataset, updateDataset } from '../../database/datasetRepository';
import { saveRows } from '../../database/rowRepository';
import { insertWorkbookRows, insertWorkbookSheet } from '../../database/workbookRepository';
import { throwIfAborted, yieldToEventLoop } from '../../utils/cancellation';
import { scanTable } from './scanTable';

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
    for (const { rows, progress } of source.readBatches(sheet.index)) {
      if (rows.length > 0)
        await insertWorkbookRows(database, datasetId, sheet.index, rows.map(toRetainedRow));
      reportProgress(completedSize + sheet.size * progress);
      await yieldToEventLoop(signal);
    }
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
