import { max, min, range, sum } from 'd3-array';

import { formatInteger } from '../../../utils/formatNumber';
import { getAggregateFormat, resolveAggregate } from './aggregates';
import { buildBarModel } from './barModel';
import { describeExcessGroups, groupRows } from './grouping';
import { getNextPeriodStart } from './periods';
import { forEachSlice } from './slices';
import { computeGroupStatistics, listAggregates } from './statistics';

const MAX_UPRIGHT_KEY_COUNT = 400;
const MAX_PERIOD_COUNTS = { grouped: 8, stacked: 26 };

// A period without rows keeps its position on the axis. The list stops just beyond the limit.
function listAxisKeys({ dimension: { period }, keys }) {
  if (!period) return keys;
  const starts = [keys[0]];
  while (starts[starts.length - 1] < keys[keys.length - 1] && starts.length <= MAX_UPRIGHT_KEY_COUNT)
    starts.push(getNextPeriodStart(period, starts[starts.length - 1]));
  return starts;
}

function describeExcessKeys(grouping, axisKeys) {
  const { name, type } = grouping.dimension.column;
  if (type === 'text') return describeExcessGroups(grouping);
  if (axisKeys.length <= MAX_UPRIGHT_KEY_COUNT) return undefined;
  const remedy = type === 'date' ? 'Group the dates by a longer period' : 'Choose another column';
  return `“${name}” gives more than ${formatInteger(MAX_UPRIGHT_KEY_COUNT)} sets of bars. ${remedy}, or draw lines.`;
}

async function selectSeriesValues(values, seriesIndexes, seriesIndex) {
  const seriesValues = [];
  await forEachSlice(values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1)
      seriesValues.push(seriesIndexes[index] === seriesIndex ? values[index] : null);
  });
  return seriesValues;
}

function getStackedDomain({ keys, series }) {
  const sumStack = (index, selectPart) => sum(series, ({ values }) => selectPart(0, values[index]));
  return [
    min(range(keys.length), (index) => sumStack(index, Math.min)),
    max(range(keys.length), (index) => sumStack(index, Math.max)),
  ];
}

/** Returns the grouped or stacked bars of the multiple type. The rows ascend by `x` unless it is text. */
export async function buildMultipleBars({ title, x, yFields, split, config, notices }) {
  const isStacked = config.style === 'stacked';
  const maxPeriodCount = MAX_PERIOD_COUNTS[isStacked ? 'stacked' : 'grouped'];
  const grouping = await groupRows(x, { period: config.period, maxPeriodCount });
  const keys = listAxisKeys(grouping);
  const emptyMessage = describeExcessKeys(grouping, keys);
  if (emptyMessage) return { title, emptyMessage };

  const aggregate = resolveAggregate(
    config.aggregate,
    yFields.map(({ column }) => column),
  );
  const groupIndexesByKey = new Map(grouping.keys.map((key, index) => [key, index]));
  const names = split?.names ?? yFields.map(({ column }) => column.name);
  const series = [];
  let isCombined = aggregate === 'count';
  for (const [seriesIndex, name] of names.entries()) {
    const { column, values: columnValues } = yFields[split ? 0 : seriesIndex];
    const rowValues = split
      ? await selectSeriesValues(columnValues, split.seriesIndexes, seriesIndex)
      : columnValues;
    const statistics = await computeGroupStatistics(grouping.groupIndexes, grouping.keys.length, rowValues);
    const aggregates = await listAggregates(statistics, aggregate);
    const values = keys.map((key) => aggregates[groupIndexesByKey.get(key)] ?? null);
    isCombined ||= statistics.counts.some((count) => count > 1);
    series.push({ name, values, valueFormat: getAggregateFormat(aggregate, column, config.unit, values) });
  }

  const { dimension } = grouping;
  const model = await buildBarModel({
    title,
    dimension,
    keys,
    series,
    notices,
    aggregate: isCombined ? aggregate : undefined,
  });
  return isStacked && !model.emptyMessage ? { ...model, isStacked, domain: getStackedDomain(model) } : model;
}
