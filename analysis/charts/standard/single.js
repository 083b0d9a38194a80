import { findMainValueColumn } from '../datasetProfile';
import { describeMissingValues } from '../notices';
import { getAggregateFormat, resolveAggregate } from './aggregates';
import { buildBarModel } from './barModel';
import { findNameColumn, findTimeColumn, findXColumn, isSchedule, listColumnIds } from './columnChoices';
import { defineChart, getXSort, VALUE_ROLE, X_ROLE } from './defineChart';
import { dropRowsWithoutX, groupRows } from './grouping';
import { aggregateSeries, buildLineModel } from './lineModel';
import { buildLineOrBarTable, COMBINING_OPTIONS, describeEmptyX } from './seriesChart';
import { computeGroupStatistics, listAggregates, measureValues } from './statistics';

async function buildLine(title, x, y, config) {
  const { xValues, arrays, skippedCount } = dropRowsWithoutX(x, [y.values]);
  const source = { name: y.column.name, column: y.column, xValues, yValues: arrays[0] };
  const { missingCount } = await measureValues(source.yValues);
  const notices = [
    ...describeMissingValues(skippedCount, x.column),
    ...describeMissingValues(missingCount, y.column),
  ];
  if (xValues.length === 0) return { title, emptyMessage: describeEmptyX(x.column) };
  return buildLineModel({
    title,
    xColumn: x.column,
    notices,
    ...(await aggregateSeries([source], x.column, config)),
  });
}

async function buildBars(title, x, y, config) {
  const grouping = config.aggregate === 'none' ? null : await groupRows(x);
  const isAggregated = grouping && (config.aggregate !== 'auto' || grouping.keys.length < x.values.length);
  const aggregate = isAggregated ? resolveAggregate(config.aggregate, [y.column]) : undefined;
  const values = aggregate
    ? await listAggregates(
        await computeGroupStatistics(grouping.groupIndexes, grouping.keys.length, y.values),
        aggregate,
      )
    : y.values;
  return buildBarModel({
    title,
    dimension: { column: x.column },
    keys: aggregate ? grouping.keys : x.values,
    series: [
      {
        name: y.column.name,
        values,
        valueFormat: getAggregateFormat(aggregate, y.column, config.unit, values),
      },
    ],
    aggregate,
    notices: describeMissingValues((await measureValues(y.values)).missingCount, y.column),
  });
}

function buildChartModel({ config, fields }) {
  const x = fields.xColumnId;
  const [y] = fields.yColumnIds;
  const buildModel = x.column.type === 'text' ? buildBars : buildLine;
  return buildModel(`${y.column.name} by ${x.column.name}`, x, y, config);
}

function suggestChart(profile) {
  if (findTimeColumn(profile)) return { score: isSchedule(profile) ? 30 : 80 };
  return findNameColumn(profile) && profile.rowCount <= 24 ? { score: 50 } : null;
}

export const singleChart = defineChart({
  type: 'single',
  label: 'Single',
  description: 'One line or set of bars',
  icon: 'trending-up-outline',
  roles: [X_ROLE, VALUE_ROLE],
  options: COMBINING_OPTIONS,
  getSort: getXSort,
  mapColumns: (profile) => ({
    xColumnId: findXColumn(profile).id,
    yColumnIds: listColumnIds(findMainValueColumn(profile)),
  }),
  suggestChart,
  buildChartModel,
  buildTable: buildLineOrBarTable,
});
