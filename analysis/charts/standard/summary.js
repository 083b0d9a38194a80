import { ALL_TYPES } from '../chartConfig';
import { findMainValueColumn } from '../datasetProfile';
import { describeMissingValues } from '../notices';
import {
  AGGREGATE_CHOICES,
  createPeriodOption,
  getAggregateFormat,
  getAggregateLabel,
  resolveAggregate,
} from './aggregates';
import { buildBarModel, buildBarTable } from './barModel';
import { findCategoryColumn, findGroupColumn, findTimeColumn, listColumnIds } from './columnChoices';
import { defineChart, OPTIONAL_VALUE_ROLE } from './defineChart';
import { describeExcessGroups, groupRows, orderGroups } from './grouping';
import { computeGroupStatistics, describeNoNumbers, listAggregates } from './statistics';

const TABLE_AGGREGATES = ['count', 'sum', 'avg', 'min', 'max'];

async function buildChartModel({ config, fields }) {
  const group = fields.groupColumnId;
  const [y] = fields.yColumnIds;
  const title = `${y?.column.name ?? 'Rows'} by ${group.column.name}`;
  const grouping = await groupRows(group, { period: config.period });
  const statistics = await computeGroupStatistics(grouping.groupIndexes, grouping.keys.length, y?.values);
  const hasNoNumbers = statistics.missingCount === group.values.length;
  const emptyMessage = hasNoNumbers ? describeNoNumbers([y.column.name]) : describeExcessGroups(grouping);
  if (emptyMessage) return { title, emptyMessage };

  const aggregate = resolveAggregate(config.aggregate, y ? [y.column] : []);
  const order = orderGroups(grouping, await listAggregates(statistics, aggregate));
  const tableSeries = [];
  for (const tableAggregate of y ? TABLE_AGGREGATES : ['count']) {
    const aggregates = await listAggregates(statistics, tableAggregate);
    const values = order.map((index) => aggregates[index]);
    const valueFormat = getAggregateFormat(tableAggregate, y?.column, config.unit, values);
    tableSeries.push({
      aggregate: tableAggregate,
      name: getAggregateLabel(tableAggregate),
      values,
      valueFormat,
    });
  }
  const model = await buildBarModel({
    title,
    dimension: grouping.dimension,
    keys: order.map((index) => grouping.keys[index]),
    series: [
      { ...tableSeries.find((series) => series.aggregate === aggregate), name: y?.column.name ?? 'Rows' },
    ],
    aggregate,
    notices: y ? describeMissingValues(statistics.missingCount, y.column) : [],
  });
  return { ...model, aggregate, tableSeries };
}

function mapColumns(profile) {
  const valueColumn = findMainValueColumn(profile);
  return {
    groupColumnId: (findCategoryColumn(profile, 30) ?? findTimeColumn(profile) ?? findGroupColumn(profile))
      .id,
    yColumnIds: listColumnIds(valueColumn),
    aggregate: valueColumn ? resolveAggregate('auto', [valueColumn]) : 'sum',
  };
}

function suggestChart(profile, { yColumnIds }) {
  if (yColumnIds.length === 0) return null;
  if (findCategoryColumn(profile, 30)) return { score: 58 };
  return profile.dateColumns.length > 0 && profile.rowCount >= 60 ? { score: 38 } : null;
}

export const summaryChart = defineChart({
  type: 'summary',
  label: 'Summary',
  description: 'Statistics for each group',
  icon: 'calculator-outline',
  roles: [{ key: 'groupColumnId', label: 'Group by', accepts: ALL_TYPES }, OPTIONAL_VALUE_ROLE],
  options: [
    {
      key: 'aggregate',
      label: 'Bars show',
      defaultValue: 'sum',
      choices: AGGREGATE_CHOICES,
      isAvailable: ({ config }) => config.yColumnIds?.length > 0,
    },
    createPeriodOption('groupColumnId'),
  ],
  mapColumns,
  suggestChart,
  buildChartModel,
  buildTable: (model) => buildBarTable({ ...model, series: model.tableSeries }),
});
