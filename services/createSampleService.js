import { getChartDefinition } from '../analysis/charts/registry';
import { createInitialConfig } from '../analysis/charts/suggestCharts';
import { SAMPLES } from '../analysis/samples/samples';

function resolveColumnNames(dataset, config = {}) {
  const findColumnId = (name) => dataset.columns.find((column) => column.name === name).id;
  const resolveValue = (key, value) => {
    if (key.endsWith('ColumnIds')) return value.map(findColumnId);
    return key.endsWith('ColumnId') ? findColumnId(value) : value;
  };
  return Object.fromEntries(Object.entries(config).map(([key, value]) => [key, resolveValue(key, value)]));
}

export function createSampleService({ services }) {
  const listSamples = async () => (await services.datasets.listDatasets()).filter(({ isSample }) => isSample);

  async function saveSampleCharts(dataset, charts, datasetsByName) {
    const profile = await services.charts.loadProfile(dataset);
    for (const { type, name, config, comparison } of charts) {
      const initialConfig = createInitialConfig(getChartDefinition(type), profile);
      const comparedDataset = comparison && datasetsByName.get(comparison.datasetName);
      await services.charts.saveChart({
        datasetId: dataset.id,
        type,
        name,
        config: { ...initialConfig, ...resolveColumnNames(dataset, config), title: name },
        comparedSeries: comparison
          ? [{ datasetId: comparedDataset.id, ...resolveColumnNames(comparedDataset, comparison.columns) }]
          : [],
      });
    }
  }

  /** Adds every sample dataset with its charts. A failure removes those that were added. */
  async function addSamples() {
    const datasetsByName = new Map();
    try {
      for (const { name, createTable, charts } of SAMPLES) {
        const datasetId = await services.datasets.createDataset({
          name,
          sourceType: 'simulated',
          isSample: true,
          ...createTable(),
        });
        datasetsByName.set(name, await services.datasets.getDataset(datasetId));
        await saveSampleCharts(datasetsByName.get(name), charts, datasetsByName);
      }
    } catch (error) {
      for (const { id } of datasetsByName.values()) await services.datasets.deleteDataset(id);
      throw error;
    }
  }

  async function deleteSamples() {
    for (const { id } of await listSamples()) await services.datasets.deleteDataset(id);
  }

  return { listSamples, addSamples, deleteSamples };
}
