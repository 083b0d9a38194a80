import { max, sum } from 'd3-array';

import { formatCount } from '../../../utils/formatNumber';
import { ALL_TYPES } from '../chartConfig';
import { findMainValueColumn } from '../datasetProfile';
import { describeMissingValues, describeSkippedRows } from '../notices';
import {
  buildSubtitle,
  createPeriodOption,
  describeAggregate,
  getAggregateFormat,
  isAdditive,
} from './aggregates';
import { buildBarTable } from './barModel';
import { findCategoryColumn, findGroupColumn, findNameColumn, listColumnIds } from './columnChoices';
import { defineChart, OPTIONAL_VALUE_ROLE } from './defineChart';
import { buildKeyCondition, buildRangeCondition, formatKey } from './dimension';
import { describeExcessGroups, groupRows, sortIndexesDescending } from './grouping';
import { forEachSlice } from './slices';
import {
  computeGroupStatistics,
  describeNoNumbers,
  describeUndrawableRange,
  listAggregates,
} from './statistics';

export const MAX_ARC_COUNT = 7;
const SHARE_FORMAT = { scale: 100, prefix: '', suffix: '%', minDecimalCount: 1 };

// The detour through 12 digits makes an exact half round up whatever its binary form.
function getRoundedShare(value, total) {
  return Math.round(Number(((value / total) * 1000).toPrecision(12))) / 1000;
}

/** Returns `value` as a percentage of `total` with one decimal, such as "30.0%". */
export function formatShare(value, total) {
  return `${(getRoundedShare(value, total) * 100).toFixed(1)}%`;
}

async function excludeNegatives(values) {
  const result = { values, negativeCount: 0 };
  await forEachSlice(values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      if (!(values[index] < 0)) continue;
      if (result.values === values) result.values = values.slice();
      result.values[index] = null;
      result.negativeCount += 1;
    }
  });
  return result;
}

async function buildChartModel({ config, fields }) {
  const group = fields.groupColumnId;
  const [y] = fields.yColumnIds;
  const name = y?.column.name ?? 'Rows';
  const title = `${name} by ${group.column.name}`;
  const grouping = await groupRows(group, { period: config.period, maxPeriodCount: MAX_ARC_COUNT });
  const excessMessage = describeExcessGroups(grouping);
  if (excessMessage) return { title, emptyMessage: excessMessage };

  const { values: rowValues, negativeCount } = y ? await excludeNegatives(y.values) : { negativeCount: 0 };
  const statistics = await computeGroupStatistics(grouping.groupIndexes, grouping.keys.length, rowValues);
  const missingCount = statistics.missingCount - negativeCount;
  if (missingCount === group.values.length) return { title, emptyMessage: describeNoNumbers([name]) };

  const aggregate = y ? 'sum' : 'count';
  const totals = await listAggregates(statistics, aggregate);
  const total = sum(totals);
  const notices = [
    ...describeSkippedRows(negativeCount, 'with a negative value'),
    ...(y ? describeMissingValues(missingCount, y.column) : []),
  ];
  const emptyMessage =
    total === 0
      ? 'The values add up to zero, so there are no shares to draw.'
      : describeUndrawableRange({ min: 0, max: total }, [name]);
  if (emptyMessage) return { title, notices, emptyMessage };

  const order = sortIndexesDescending(totals).filter((index) => totals[index] !== null);
  const keys = order.map((index) => grouping.keys[index]);
  const values = order.map((index) => totals[index]);
  const valueFormat = getAggregateFormat(aggregate, y?.column, config.unit, values);
  const { dimension } = grouping;
  const isCombined = !y || grouping.keys.length < group.values.length;
  return {
    title,
    subtitle: buildSubtitle(valueFormat, isCombined && describeAggregate(aggregate, dimension)),
    summary: `${title}, ${formatCount(keys.length, 'slice')}. The largest is ${formatKey(dimension, keys[0])}, at ${formatShare(values[0], total)}.`,
    notices,
    name,
    dimension,
    keys,
    values,
    total,
    valueFormat,
    valueConditions: negativeCount > 0 ? [buildRangeCondition(y.column, 0, max(statistics.maxes))] : [],
  };
}

/** Returns the search conditions for the rows that make up slice `index`, which omit negative values. */
export function listSliceConditions({ dimension, keys, valueConditions }, index) {
  return [buildKeyCondition(dimension, keys[index]), ...valueConditions];
}

function buildTable({ name, dimension, keys, values, total, valueFormat }) {
  const shares = values.map((value) => getRoundedShare(value, total));
  const series = [
    { name, values, valueFormat },
    { name: 'Share', values: shares, valueFormat: SHARE_FORMAT },
  ];
  return buildBarTable({ dimension, keys, series });
}

// Shares of summed prices or temperatures mean nothing, so repeated categories count their rows.
function mapColumns(profile) {
  const groupColumn = findGroupColumn(profile, MAX_ARC_COUNT);
  const mainColumn = findMainValueColumn(profile);
  const isRepeated = profile.categoryColumns.includes(groupColumn);
  const isSummable = mainColumn && (!isRepeated || isAdditive(mainColumn));
  return { groupColumnId: groupColumn.id, yColumnIds: isSummable ? listColumnIds(mainColumn) : [] };
}

function suggestChart(profile, { yColumnIds: [columnId] }) {
  const valueColumn = profile.valueColumns.find(({ id }) => id === columnId);
  if (valueColumn?.sampleValues.some((value) => value < 0)) return null;
  if (findCategoryColumn(profile, MAX_ARC_COUNT)) return { score: valueColumn ? 68 : 45 };
  const isShortList = findNameColumn(profile) && profile.rowCount > 1 && profile.rowCount <= MAX_ARC_COUNT;
  return isShortList && valueColumn ? { score: isAdditive(valueColumn) ? 74 : 48 } : null;
}

export const pieChart = defineChart({
  type: 'pie',
  label: 'Pie',
  description: 'Shares of a total',
  icon: 'pie-chart-outline',
  roles: [{ key: 'groupColumnId', label: 'Category', accepts: ALL_TYPES }, OPTIONAL_VALUE_ROLE],
  options: [createPeriodOption('groupColumnId')],
  mapColumns,
  suggestChart,
  buildChartModel,
  buildTable,
});
