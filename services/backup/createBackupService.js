import { sum } from 'd3-array';

import { countSavedRecords, getDatabaseByteCount } from '../../database/backupRepository';
import { ROOT_TABLES } from '../../database/backupTables';
import { deleteUnusedFilters } from '../../database/filterRepository';
import { formatLocalDay } from '../../utils/formatDate';
import { scaleProgress } from '../../utils/scaleProgress';
import { applyMergePlan } from './applyMergePlan';
import { createBackupStore } from './createBackupStore';
import { inspectBackup } from './inspectBackup';
import { planMerge, summarizeMergePlan } from './planMerge';
import { restoreBackup } from './restoreBackup';
import { deleteStoredBatches } from './storedBatches';
import { createHeader, writeBackup } from './writeBackup';

const LAST_SAVED_AT_KEY = 'databaseSavedAt';

const createDatedName = (label, { savedAt }) => `${label} ${formatLocalDay(savedAt)}`;

/** Saves the database as a file and opens such files. docs/database-files.md describes both. */
export function createBackupService({ database, adapters, changes, services }) {
  const store = createBackupStore(adapters);

  const writeFile = (properties, header, options) =>
    store.createFile(properties, (writer) => writeBackup(database, writer, header, options));

  const restoreFile = (transaction, { uri }, transformBatch, options) =>
    store.readFile(uri, (reader) => restoreBackup(transaction, reader, transformBatch, options));

  /** Saves the dataset `datasetId` with its charts, or else everything, and returns the file. */
  async function saveDatabase({ datasetId = null } = {}, options = {}) {
    const file = await database.holdWrites(async () => {
      const label = datasetId ? (await services.datasets.getDataset(datasetId)).name : 'Plotsheet';
      const header = await createHeader(database, datasetId);
      return writeFile({ baseName: datasetId ? label : createDatedName(label, header) }, header, options);
    });
    if (!datasetId) await adapters.settingsStorage.setItem(LAST_SAVED_AT_KEY, file.savedAt);
    changes.reportChange('backups');
    return file;
  }

  /** Checks the whole file and returns the inspection that Replace and Merge take. */
  async function inspectFile({ uri }, options) {
    return { uri, ...(await store.readFile(uri, (reader) => inspectBackup(reader, options))) };
  }

  async function saveRestorePoint(options) {
    const header = await createHeader(database, null);
    if (sum(Object.values(header.recordCounts)) === 0) return null;
    return writeFile(
      { baseName: createDatedName('Restore point', header), isRestorePoint: true },
      header,
      options,
    );
  }

  async function finishRestore() {
    changes.reportGlobalChange();
    // The change is committed, so it must not be reported as failed. The next launch cleans up again.
    await Promise.allSettled([services.exports.deleteOrphanedFiles()]);
  }

  /** Replaces everything with the file. Resolves to the restore point, or null if nothing was stored. */
  async function replaceDatabase(inspection, options) {
    const restorePoint = await database.holdWrites(async ({ runTransaction }) => {
      const file = await saveRestorePoint(scaleProgress(options, 0, 0.15));
      try {
        await runTransaction(async (transaction) => {
          await deleteStoredBatches(transaction, scaleProgress(options, 0.15, 0.25));
          await restoreFile(transaction, inspection, (batch) => batch, scaleProgress(options, 0.25, 1));
        });
      } catch (error) {
        if (file) adapters.fileSystem.deletePath(file.uri);
        throw error;
      }
      return file;
    });
    await finishRestore();
    return restorePoint;
  }

  /** Resolves to what `mergeDatabase` would do, and changes nothing. */
  function previewMerge(inspection, options) {
    return database.holdWrites(async () =>
      summarizeMergePlan(await planMerge({ database, adapters }, inspection, options)),
    );
  }

  /** Adds what the file holds and the device lacks. Resolves to the summary of `summarizeMergePlan`. */
  async function mergeDatabase(inspection, options) {
    const summary = await database.holdWrites(async ({ runTransaction }) => {
      const plan = await planMerge({ database, adapters }, inspection, scaleProgress(options, 0, 0.25));
      await runTransaction(async (transaction) => {
        const transformBatch = (batch) => applyMergePlan(plan, batch);
        await restoreFile(transaction, inspection, transformBatch, scaleProgress(options, 0.25, 1));
        await deleteUnusedFilters(transaction);
      });
      return summarizeMergePlan(plan);
    });
    await finishRestore();
    return summary;
  }

  /** Resolves to the size of the database, its saved files and its restore points. */
  async function getStoredByteCount() {
    return (await getDatabaseByteCount(database)) + sum(await store.listFiles(), (file) => file.size);
  }

  /** Resolves to what the Databases tab shows. `lastSavedAt` counts only saves of everything. */
  async function getOverview() {
    const counts = {};
    for (const table of ROOT_TABLES) counts[table.name] = await countSavedRecords(database, table, null);
    return {
      datasetCount: counts.datasets,
      chartCount: counts.charts,
      rowCount: sum(await services.datasets.listDatasets(), (dataset) => dataset.rowCount),
      isEmpty: sum(Object.values(counts)) === 0,
      byteCount: await getDatabaseByteCount(database),
      lastSavedAt: await adapters.settingsStorage.getItem(LAST_SAVED_AT_KEY),
      files: await store.listFiles(),
    };
  }

  /** Deletes a saved file, a restore point or the picker's copy of a file. */
  function deleteFile({ uri }) {
    adapters.fileSystem.deletePath(uri);
    changes.reportChange('backups');
  }

  return {
    saveDatabase,
    inspectFile,
    previewMerge,
    replaceDatabase,
    mergeDatabase,
    getOverview,
    getStoredByteCount,
    deleteFile,
    deletePartialFiles: async () => store.deletePartialFiles(),
  };
}
