import {
  applyOptionDefaults,
  describeMissingColumns,
  describeUnusableColumn,
  findUnfilledRole,
  getRoleColumns,
  resolveTitle,
} from '../../analysis/charts/chartConfig';
import { getChartDefinition } from '../../analysis/charts/registry';
import { describeFilter } from '../../analysis/describeFilter';
import { yieldToEventLoop } from '../../utils/cancellation';
import { getExcludedRowIndex } from '../createViewService';

async function loadField(views, dataset, view, column, { readsText, signal }) {
  const loadColumn = readsText || column.type === 'text' ? views.loadColumnCells : views.loadColumnValues;
  const values = await loadColumn(dataset, view, column);
  await yieldToEventLoop(signal);
  return { column, values };
}

async function loadRoleFields(views, dataset, view, definition, config, signal) {
  const fields = {};
  for (const role of definition.roles) {
    const roleFields = [];
    for (const column of getRoleColumns(role, config, dataset.columns)) {
      const readsText =
        typeof role.readsText === 'function' ? role.readsText(column, config) : role.readsText;
      roleFields.push(await loadField(views, dataset, view, column, { readsText, signal }));
    }
    fields[role.key] = role.maxCount ? roleFields : (roleFields[0] ?? null);
  }
  return fields;
}

// Undoing an update can remove the column of a series, and a stored export can outlive its dataset.
async function loadComparedSeries({ datasets, views }, seriesReferences, signal) {
  const comparedSeries = [];
  const notices = [];
  const storedDatasets = seriesReferences.length > 0 ? await datasets.listDatasets() : [];
  const datasetIds = new Set(storedDatasets.map(({ id }) => id));
  for (const { datasetId, xColumnId, yColumnId } of seriesReferences) {
    if (!datasetIds.has(datasetId)) {
      notices.push('A compared dataset is left out, because it has been deleted.');
      continue;
    }
    const dataset = await datasets.getDataset(datasetId);
    const [xColumn, yColumn] = [xColumnId, yColumnId].map((columnId) =>
      dataset.columns.find(({ id }) => id === columnId),
    );
    if (!xColumn || !yColumn) {
      notices.push(`“${dataset.name}” is left out, because it no longer has the compared column.`);
      continue;
    }
    const view = { sort: { columnId: xColumnId }, excludedRowIndex: getExcludedRowIndex(dataset) };
    comparedSeries.push({
      datasetName: dataset.name,
      rowIndexes: await views.loadRowIndexes(dataset, view),
      x: await loadField(views, dataset, view, xColumn, { signal }),
      y: await loadField(views, dataset, view, yColumn, { signal }),
    });
  }
  return { comparedSeries, notices };
}

function describeUnfilledRole(definition, config, columns) {
  const role = findUnfilledRole(definition, config, columns);
  if (!role) return null;
  const missingColumns = describeMissingColumns(definition, columns);
  return missingColumns
    ? `${missingColumns}, which this dataset does not have.`
    : `Choose a column for “${role.label}”.`;
}

async function buildModel(services, dataset, chart, signal) {
  const definition = getChartDefinition(chart.type);
  const config = applyOptionDefaults(definition, chart.config);
  const { columns } = dataset;
  const emptyMessage =
    describeUnusableColumn(definition, config, columns) ?? describeUnfilledRole(definition, config, columns);
  if (emptyMessage) return { title: `${definition.label} chart`, emptyMessage };

  const sort = definition.getSort?.({ config, columns });
  const view = { filter: chart.filter, sort, excludedRowIndex: getExcludedRowIndex(dataset) };
  const fields = await loadRoleFields(services.views, dataset, view, definition, config, signal);
  const rowIndexes = definition.needsRowIndexes
    ? await services.views.loadRowIndexes(dataset, view)
    : undefined;
  const { comparedSeries, notices } = await loadComparedSeries(services, chart.comparedSeries ?? [], signal);
  const model = await definition.buildChartModel({
    config,
    fields,
    rowIndexes,
    comparedSeries,
    datasetName: dataset.name,
    signal,
  });
  return { ...model, notices: [...notices, ...(model.notices ?? [])] };
}

/** Loads the columns that `chart` uses and returns its model. `chart` may be an unsaved draft. */
export async function loadChartModel(services, chart, { signal } = {}) {
  const dataset = await services.datasets.getDataset(chart.datasetId);
  const model = await buildModel(services, dataset, chart, signal);
  const filterText = chart.filter && `Where ${describeFilter(dataset.columns, chart.filter)}`;
  const totalsNotices = getExcludedRowIndex(dataset) === null ? [] : ['The totals row is left out.'];
  return {
    ...model,
    type: chart.type,
    title: resolveTitle(chart.config.title, model.title),
    subtitle: [model.subtitle, filterText].filter(Boolean).join(' · '),
    notices: [...(model.notices ?? []), ...totalsNotices],
  };
}
