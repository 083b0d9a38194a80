import { findMainValueColumn } from '../../analysis/charts/datasetProfile';
import { isSchedule } from '../../analysis/charts/standard/columnChoices';
import { pieChart } from '../../analysis/charts/standard/pie';
import { createInitialConfig } from '../../analysis/charts/suggestCharts';
import { describeLargestCategory, describeMissingData, describePeriodChange } from '../../analysis/findings';
import { yieldToEventLoop } from '../../utils/cancellation';
import { getExcludedRowIndex } from '../createViewService';

async function findLargestCategory({ charts }, dataset, profile, signal) {
  const config = createInitialConfig(pieChart, profile);
  // A pie falls back to periods or to single rows, and neither is a category.
  if (!profile.categoryColumns.some(({ id }) => id === config.groupColumnId)) return null;
  const chart = { datasetId: dataset.id, type: pieChart.type, config };
  const model = await charts.loadChartModel(chart, { signal });
  const finding = describeLargestCategory(model);
  return finding && [finding, ...model.notices].join(' ');
}

async function findPeriodChange({ views }, dataset, profile) {
  const [dateColumn] = profile.dateColumns;
  const valueColumn = findMainValueColumn(profile);
  if (!dateColumn || !valueColumn || isSchedule(profile)) return null;
  const view = { sort: { columnId: dateColumn.id }, excludedRowIndex: getExcludedRowIndex(dataset) };
  const dates = await views.loadColumnValues(dataset, view, dateColumn);
  return describePeriodChange(valueColumn, dates, await views.loadColumnValues(dataset, view, valueColumn));
}

/** Returns `{ dataset, columnProfiles, findings }`, the computed content of the dataset's report. */
export async function loadReport(services, datasetId, { signal, onProgress } = {}) {
  const dataset = await services.datasets.getDataset(datasetId);
  const profile = await services.charts.loadProfile(dataset);
  const columnProfiles = [];
  for (const column of profile.columns) {
    columnProfiles.push({ column, ...(await services.data.loadColumnProfile(dataset, column, { signal })) });
    onProgress?.(columnProfiles.length / dataset.columns.length);
    await yieldToEventLoop(signal);
  }
  const findings = [
    await findLargestCategory(services, dataset, profile, signal),
    await findPeriodChange(services, dataset, profile),
    describeMissingData(columnProfiles),
  ];
  return { dataset, columnProfiles, findings: findings.filter(Boolean) };
}
