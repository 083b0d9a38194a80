import { moveColumns, moveRowRange, moveWorkbook } from '../../database/contentRepository';
import { deleteDataset, insertDataset, updateDataset } from '../../database/datasetRepository';
import { AppError } from '../../utils/AppError';
import { yieldToEventLoop } from '../../utils/cancellation';
import { scaleProgress } from '../../utils/scaleProgress';
import { readDataset } from '../data/readRecords';
import { getBatchRowCount } from '../rowBatches';
import { buildUpdatedDataset } from './buildUpdatedDataset';
import { readHiddenDataset } from './readHiddenDataset';
import { stageUpdate } from './stageUpdate';

async function moveContents(transaction, source, targetId, { signal, onProgress }) {
  const { sourceType, sheetName, rowCount, nextRowIndex, totalsRowIndex, hasEdits, isSample } = source;
  const batchRowCount = getBatchRowCount(source.columns.length);
  for (let rowIndex = 0; rowIndex < nextRowIndex; rowIndex += batchRowCount) {
    await moveRowRange(transaction, source.id, targetId, rowIndex, batchRowCount);
    onProgress(rowIndex / nextRowIndex);
    await yieldToEventLoop(signal);
  }
  await moveColumns(transaction, source.id, targetId);
  await updateDataset(transaction, targetId, {
    sourceType,
    sheetName,
    rowCount,
    nextRowIndex,
    totalsRowIndex,
    hasEdits,
    isSample,
  });
}

/**
 * Updates a dataset from a newer file. The new contents are built in a hidden dataset and swapped in
 * by one transaction. The old contents stay hidden for Undo until the next update or launch.
 */
export function createUpdateService(context) {
  const { adapters, database, changes } = context;
  // `{ datasetId, revision, previousId, hasWorkbook }` of the last update.
  let undoRecord = null;

  /**
   * Gives the dataset the contents of the hidden dataset `contentId`, and the workbook of `workbookId`
   * if there is one. Resolves to the record that undoes it.
   */
  function swapContents({ datasetId, revision }, contentId, workbookId, options) {
    return database.runTransaction(async (transaction) => {
      const dataset = await readDataset(transaction, datasetId);
      if (dataset.revision !== revision)
        throw new AppError('UPDATE_OUTDATED', `revision ${dataset.revision} is not ${revision}`);
      const content = await readHiddenDataset(transaction, contentId);
      const previousId = adapters.createId();
      await insertDataset(transaction, { ...dataset, id: previousId });
      await moveContents(transaction, dataset, previousId, scaleProgress(options, 0, 0.5));
      await moveContents(transaction, content, datasetId, scaleProgress(options, 0.5, 1));
      if (workbookId) {
        await moveWorkbook(transaction, datasetId, previousId);
        await moveWorkbook(transaction, workbookId, datasetId);
      }
      await deleteDataset(transaction, contentId);
      return {
        datasetId,
        revision: (await readDataset(transaction, datasetId)).revision,
        previousId,
        hasWorkbook: Boolean(workbookId),
      };
    });
  }

  // The next launch deletes a hidden dataset anyway, so a failure here must not fail the update.
  const deleteHiddenDataset = (id) => deleteDataset(database, id).catch(() => undefined);

  /** Deletes the contents that Undo would restore, unless they belong to another dataset than `datasetId`. */
  async function discardUndo(datasetId = undoRecord?.datasetId) {
    if (!undoRecord || undoRecord.datasetId !== datasetId) return;
    const { previousId } = undoRecord;
    undoRecord = null;
    await deleteHiddenDataset(previousId);
  }

  /** `update` is the result of `stageUpdate`, and `settings` those of `summarizeUpdate`. */
  async function applyUpdate(update, settings, options) {
    const { dataset, fileDataset } = update;
    const contentId = adapters.createId();
    try {
      await buildUpdatedDataset(database, contentId, update, settings, scaleProgress(options, 0, 0.6));
      const workbookId = settings.mode === 'replace' ? fileDataset.id : null;
      const target = { datasetId: dataset.id, revision: dataset.revision };
      const record = await swapContents(target, contentId, workbookId, scaleProgress(options, 0.6, 1));
      await discardUndo();
      undoRecord = record;
    } catch (error) {
      await deleteHiddenDataset(contentId);
      throw error;
    }
    changes.reportChange('datasets');
  }

  /** Restores the contents from before the last update, unless the dataset has changed since. */
  async function undoUpdate(options) {
    if (!undoRecord) throw new AppError('UPDATE_OUTDATED', 'undoRecord is null');
    const { previousId, hasWorkbook } = undoRecord;
    undoRecord = await swapContents(undoRecord, previousId, hasWorkbook ? previousId : null, options);
    await discardUndo();
    changes.reportChange('datasets');
  }

  return {
    applyUpdate,
    undoUpdate,
    discardUndo,
    stageUpdate: (datasetId, file, choices, options) =>
      stageUpdate(context, datasetId, file, choices, options),
    discardUpdate: async ({ fileDataset }) => fileDataset && deleteHiddenDataset(fileDataset.id),
    canUndoUpdate: ({ id, revision }) => undoRecord?.datasetId === id && undoRecord.revision === revision,
  };
}
