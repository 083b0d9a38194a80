import { analyzeDraws } from '../../analysis/lottery/analyzeDraws';
import { collectDraws } from '../../analysis/lottery/draws';
import { proposeLayout } from '../../analysis/lottery/proposeLayout';
import { proposePools } from '../../analysis/lottery/proposePools';
import { FULL_RANGE } from '../../analysis/lottery/ranges';
import {
  deleteDatasetLotteryConfig,
  findDatasetLotteryConfig,
  insertLotteryConfig,
} from '../../database/lotteryConfigRepository';
import { yieldToEventLoop } from '../../utils/cancellation';
import { scaleProgress } from '../../utils/scaleProgress';
import { loadDrawTable } from './loadDrawTable';

// A config is a game with `numberColumnIds`, `bonusColumnIds`, `dateColumnId`, `isNewestFirst`, the
// `range` that is analysed, and the `currentPoolsRange` of a lottery that has changed its pools.

const MAX_SAMPLE_ROW_COUNT = 240;
const MAX_SAMPLE_CELL_COUNT = 8_000;

/** Whether the dataset still has the columns of `config`. A ball is read from a column of any type. */
function fitsDataset(config, { columns }) {
  const findColumn = (columnId) => columns.find(({ id }) => id === columnId);
  return (
    [...config.numberColumnIds, ...config.bonusColumnIds].every(findColumn) &&
    (!config.dateColumnId || findColumn(config.dateColumnId)?.type === 'date')
  );
}

export function createAnalysisService({ database, adapters, changes, services }) {
  // Both ends of the file, because either can hold the newest draws.
  async function loadEndRows(dataset) {
    const rowIndexes = await services.views.loadRowIndexes(dataset, {});
    const rowCount = Math.ceil(
      Math.min(MAX_SAMPLE_ROW_COUNT, MAX_SAMPLE_CELL_COUNT / dataset.columns.length),
    );
    const loadCells = async (indexes) =>
      (await services.views.loadRows(dataset, indexes)).map(({ cells }) => cells);
    return {
      firstRows: await loadCells(rowIndexes.slice(0, rowCount)),
      lastRows: await loadCells(rowIndexes.slice(-rowCount)),
    };
  }

  async function proposeConfig(dataset, options) {
    const { firstRows, lastRows } = await loadEndRows(dataset);
    await yieldToEventLoop(options?.signal);
    const layout = proposeLayout(dataset.columns, firstRows, lastRows);
    if (layout.numberColumnIds.length === 0) return { ...layout, range: FULL_RANGE, currentPoolsRange: null };
    const table = await loadDrawTable(services.views, dataset, layout, scaleProgress(options, 0, 0.6));
    const { game, currentPoolsRange } = await proposePools(layout, table, scaleProgress(options, 0.6, 1));
    return { ...layout, ...game, range: currentPoolsRange ?? FULL_RANGE, currentPoolsRange };
  }

  /**
   * Returns `{ dataset, config, isConfigOutdated, results, invalidRows, allRowIndexes, latestDate }`.
   * `results` is null if no column holds draws. The config is the saved one, or else a proposal.
   */
  async function analyzeDataset(datasetId, options) {
    const dataset = await services.datasets.getDataset(datasetId);
    const savedConfig = await findDatasetLotteryConfig(database, datasetId);
    const isSaved = savedConfig !== null && fitsDataset(savedConfig, dataset);
    const config = isSaved ? savedConfig : await proposeConfig(dataset, scaleProgress(options, 0, 0.5));
    const analysis = { dataset, config, isConfigOutdated: savedConfig !== null && !isSaved };
    if (config.numberColumnIds.length === 0) return { ...analysis, results: null };

    const table = await loadDrawTable(
      services.views,
      dataset,
      config,
      scaleProgress(options, isSaved ? 0 : 0.5, 0.5),
    );
    const { draws, invalidRows } = await collectDraws(
      table,
      config,
      config.range,
      scaleProgress(options, 0.5, 0.75),
    );
    const results = await analyzeDraws(config, draws, scaleProgress(options, 0.75, 1));
    const latestDate = config.isNewestFirst
      ? table.dates?.[0]
      : table.dates?.findLast((date) => date !== null);
    return {
      ...analysis,
      results,
      invalidRows,
      allRowIndexes: await services.views.loadRowIndexes(dataset, {}),
      latestDate: latestDate ?? null,
    };
  }

  async function saveConfig(datasetId, config) {
    await database.runTransaction(async (transaction) => {
      await deleteDatasetLotteryConfig(transaction, datasetId);
      await insertLotteryConfig(transaction, { id: adapters.createId(), datasetId, config });
    });
    changes.reportChange('lottery');
  }

  /** Forgets the saved config, so that the next analysis proposes one. */
  async function resetConfig(datasetId) {
    await deleteDatasetLotteryConfig(database, datasetId);
    changes.reportChange('lottery');
  }

  return { analyzeDataset, saveConfig, resetConfig };
}
