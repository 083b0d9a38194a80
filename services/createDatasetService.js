import { createRowParser } from '../analysis/values';
import { saveColumns } from '../database/columnRepository';
import * as datasetRepository from '../database/datasetRepository';
import { saveRows } from '../database/rowRepository';
import { yieldToEventLoop } from '../utils/cancellation';
import { truncateName, validateName } from '../utils/names';
import { readDataset } from './data/readRecords';
import { getBatchRowCount, mapRows } from './rowBatches';

export function createDatasetService({ database, adapters, changes, services }) {
  /**
   * Stores a dataset that the app generated and returns its id. `columns` are
   * `{ name, type, format }` and `rows` are arrays of cell text.
   */
  async function createDataset({ name, sourceType, isSample, columns, rows }, { signal } = {}) {
    const id = adapters.createId();
    const storedColumns = columns.map((column, index) => ({
      format: {},
      ...column,
      id: adapters.createId(),
      index,
    }));
    const parseRow = createRowParser(storedColumns);
    const batchRowCount = getBatchRowCount(columns.length);
    await datasetRepository.insertDataset(database, { id, name: truncateName(name), sourceType, isSample });
    try {
      await saveColumns(database, id, storedColumns);
      for (let offset = 0; offset < rows.length; offset += batchRowCount) {
        const batch = rows.slice(offset, offset + batchRowCount);
        const pairs = await mapRows(batch, columns.length, (cells) => [cells, parseRow(cells)]);
        await saveRows(database, id, offset, pairs);
        await yieldToEventLoop(signal);
      }
      await datasetRepository.updateDataset(database, id, {
        rowCount: rows.length,
        nextRowIndex: rows.length,
        isComplete: true,
      });
    } catch (error) {
      await datasetRepository.deleteDataset(database, id);
      throw error;
    }
    changes.reportChange('datasets');
    return id;
  }

  async function updateDataset(datasetId, fields) {
    await datasetRepository.updateDataset(database, datasetId, fields);
    changes.reportChange('datasets');
  }

  async function deleteDataset(datasetId) {
    await datasetRepository.deleteDataset(database, datasetId);
    changes.reportGlobalChange();
    await services.updates.discardUndo(datasetId);
    await services.exports.deleteOrphanedFiles();
  }

  return {
    getDataset: (datasetId) => readDataset(database, datasetId),
    createDataset,
    deleteDataset,
    listDatasets: () => datasetRepository.listDatasets(database),
    countDependentCharts: (datasetId) => datasetRepository.countDependentCharts(database, datasetId),
    renameDataset: async (datasetId, name) => updateDataset(datasetId, { name: validateName(name) }),
    setIncludesTotalsRow: (datasetId, includesTotalsRow) => updateDataset(datasetId, { includesTotalsRow }),
  };
}
