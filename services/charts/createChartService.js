import { profileDataset } from '../../analysis/charts/datasetProfile';
import { suggestCharts } from '../../analysis/charts/suggestCharts';
import * as chartRepository from '../../database/chartRepository';
import { deleteUnusedFilters, insertFilter } from '../../database/filterRepository';
import { AppError } from '../../utils/AppError';
import { truncateName, validateName } from '../../utils/names';
import { getExcludedRowIndex } from '../createViewService';
import { getBatchRowCount } from '../rowBatches';
import { createThumbnailLoader } from './createThumbnailLoader';
import { loadChartModel } from './loadChartModel';

const MAX_PROFILE_ROW_COUNT = 500;
const MIN_PROFILE_ROW_COUNT = 30;

// Even steps with a varying offset, so that the sample does not lock onto a period of the data.
function listSampleRowIndexes(dataset) {
  const { nextRowIndex, columns } = dataset;
  const maxRowCount = Math.max(
    MIN_PROFILE_ROW_COUNT,
    Math.min(MAX_PROFILE_ROW_COUNT, getBatchRowCount(columns.length)),
  );
  const step = Math.ceil(nextRowIndex / maxRowCount);
  const rowIndexes = [];
  for (let count = 0; count * step < nextRowIndex; count += 1)
    rowIndexes.push(count * step + ((count * count) % step));
  return [...new Set([...rowIndexes, nextRowIndex - 1])].filter(
    (rowIndex) => rowIndex !== getExcludedRowIndex(dataset),
  );
}

/** A chart is `{ id, datasetId, name, type, config, filter, comparedSeries }`; a draft has no id. */
export function createChartService({ database, adapters, changes, services }) {
  async function getChart(chartId) {
    const chart = await chartRepository.findChart(database, chartId);
    if (!chart) throw new AppError('CHART_NOT_FOUND', `no chart has id ${chartId}`);
    return chart;
  }

  /** Stores a draft, or updates a saved chart, and returns its id. */
  async function saveChart(chart) {
    const id = chart.id ?? adapters.createId();
    const name = validateName(chart.name);
    const filterId = chart.filter ? adapters.createId() : null;
    await database.runTransaction(async (transaction) => {
      if (filterId)
        await insertFilter(transaction, { ...chart.filter, id: filterId, datasetId: chart.datasetId });
      await chartRepository.saveChart(transaction, { ...chart, id, name, filterId });
      await deleteUnusedFilters(transaction);
    });
    changes.reportChange('charts');
    return id;
  }

  async function deleteChart(chartId) {
    await database.runTransaction(async (transaction) => {
      await chartRepository.deleteChart(transaction, chartId);
      await deleteUnusedFilters(transaction);
    });
    changes.reportChange('charts');
  }

  async function loadProfile(dataset) {
    return profileDataset(dataset, await services.views.loadRows(dataset, listSampleRowIndexes(dataset)));
  }

  /** Returns up to three `{ chart, model }` drafts that suit `dataset` and have something to draw. */
  async function loadSuggestions(dataset, options) {
    const suggestions = [];
    for (const suggestion of suggestCharts(await loadProfile(dataset))) {
      const chart = { ...suggestion, datasetId: dataset.id };
      suggestions.push({ chart, model: await loadChartModel(services, chart, options) });
    }
    return suggestions.filter(({ model }) => !model.emptyMessage);
  }

  return {
    loadSuggestions,
    getChart,
    saveChart,
    deleteChart,
    loadProfile,
    loadThumbnailModel: createThumbnailLoader({ services, changes }),
    listCharts: () => chartRepository.listCharts(database),
    duplicateChart: (chart) =>
      saveChart({ ...chart, id: undefined, name: truncateName(`Copy of ${chart.name}`) }),
    loadChartModel: (chart, options) => loadChartModel(services, chart, options),
  };
}
