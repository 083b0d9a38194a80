import { max, min, sum } from 'd3-array';

import { DAY_MS } from '../../../utils/formatDate';
import { MAX_CHART_POINT_COUNT } from '../../../utils/limits';
import { formatValue, getValueFormat } from '../valueFormat';
import { buildSubtitle, describeAggregate, getAggregateFormat, resolveAggregate } from './aggregates';
import { formatKey } from './dimension';
import { groupSortedRows } from './grouping';
import { findCommonStart, NO_BASE_MESSAGE, rebaseSeries } from './rebase';
import { forEachSlice } from './slices';
import { computeGroupStatistics, describeUndrawableRange, listAggregates, measureValues } from './statistics';

// A series is `{ name, xValues, yValues, valueFormat }`. Its x values ascend and a null y is a gap.

const TIME_SAMPLE_SIZE = 100;

export function isSampled(seriesList) {
  return sum(seriesList, ({ xValues }) => xValues.length) > MAX_CHART_POINT_COUNT;
}

/** Returns the format that suits every series on one axis: their own if they share it, else plain numbers. */
export function getSharedFormat(seriesList) {
  const [{ valueFormat }] = seriesList;
  const isShared = seriesList.every(
    (series) =>
      series.valueFormat.prefix === valueFormat.prefix && series.valueFormat.suffix === valueFormat.suffix,
  );
  return isShared ? valueFormat : getValueFormat();
}

async function hasRepeatedX(sources) {
  let hasRepeats = false;
  for (const xValues of new Set(sources.map((source) => source.xValues))) {
    await forEachSlice(xValues.length - 1, (startIndex, endIndex) => {
      for (let index = startIndex; !hasRepeats && index < endIndex; index += 1)
        hasRepeats = xValues[index] === xValues[index + 1];
    });
  }
  return hasRepeats;
}

/**
 * Combines the rows of `sources`, each `{ name, column, xValues, yValues }`, as `config` asks.
 * Returns `{ series, aggregate, period }`, without `aggregate` where each point is one row.
 */
export async function aggregateSeries(sources, xColumn, config) {
  const isGroupable = config.aggregate !== 'none';
  const period =
    isGroupable && xColumn.type === 'date' && config.period !== 'auto' ? config.period : undefined;
  const isChosen = period || config.aggregate !== 'auto';
  const isAggregated = isGroupable && (isChosen || (await hasRepeatedX(sources)));
  const aggregate = isAggregated
    ? resolveAggregate(
        config.aggregate,
        sources.map(({ column }) => column),
      )
    : undefined;

  // The columns of one dataset share their x values, and so one grouping.
  const groupings = new Map();
  async function aggregateSource({ xValues, yValues }) {
    if (!groupings.has(xValues)) groupings.set(xValues, await groupSortedRows(xValues, period));
    const { keys, groupIndexes } = groupings.get(xValues);
    const statistics = await computeGroupStatistics(groupIndexes, keys.length, yValues);
    return { xValues: keys, yValues: await listAggregates(statistics, aggregate) };
  }

  const series = [];
  for (const source of sources) {
    const { xValues, yValues } = aggregate ? await aggregateSource(source) : source;
    const valueFormat = getAggregateFormat(aggregate, source.column, config.unit, yValues);
    series.push({ name: source.name, xValues, yValues, valueFormat });
  }
  return { series, aggregate, period };
}

async function measureSeries(seriesList) {
  const measuredSeries = [];
  for (const series of seriesList)
    measuredSeries.push({ ...series, ...(await measureValues(series.yValues)) });
  return measuredSeries;
}

const getOverallRange = (seriesList) => ({
  min: min(seriesList, (series) => series.min) ?? Infinity,
  max: max(seriesList, (series) => series.max) ?? -Infinity,
});

/** Returns the model that `LineChart` draws, for `series` over `xColumn`. */
export async function buildLineModel({
  title,
  xColumn,
  series: allSeries,
  aggregate,
  period,
  isRebased,
  notices = [],
}) {
  const names = allSeries.map(({ name }) => name);
  let series = (await measureSeries(allSeries)).filter((candidate) => candidate.min <= candidate.max);
  const startX = isRebased ? findCommonStart(series) : undefined;
  const rebased = isRebased && series.length > 0 ? await rebaseSeries(series, startX) : null;
  const allNotices = [...notices, ...(rebased?.notices ?? [])];
  if (rebased?.series.length === 0) return { title, notices, emptyMessage: NO_BASE_MESSAGE };
  if (rebased) series = await measureSeries(rebased.series);

  const yRange = getOverallRange(series);
  const xDomain = [
    min(series, ({ xValues }) => xValues[0]),
    max(series, ({ xValues }) => xValues[xValues.length - 1]),
  ];
  const emptyMessage =
    describeUndrawableRange(yRange, names) ??
    describeUndrawableRange({ min: xDomain[0], max: xDomain[1] }, [xColumn.name]);
  if (emptyMessage) return { title, notices, emptyMessage };

  const isDate = xColumn.type === 'date';
  const hasTimes = isDate && series[0].xValues.slice(0, TIME_SAMPLE_SIZE).some((x) => x % DAY_MS !== 0);
  const dimension = { column: xColumn, period, hasTimes };
  const valueFormat = getSharedFormat(series);
  const rangeText = [...new Set(xDomain.map((x) => formatKey(dimension, x)))].join(' to ');
  const baseText = startX === undefined ? 'Each start = 100' : `${formatKey(dimension, startX)} = 100`;
  const [minText, maxText] = [yRange.min, yRange.max].map((value) => formatValue(value, valueFormat));
  return {
    title,
    subtitle: buildSubtitle(
      valueFormat,
      describeAggregate(aggregate, {
        column: xColumn,
        period: period ?? (isDate && !hasTimes ? 'day' : undefined),
      }),
      isRebased ? baseText : isDate && rangeText,
    ),
    summary: `${title}, ${rangeText}, with values from ${minText} to ${maxText}.`,
    notices: allNotices,
    isSampled: isSampled(series),
    form: 'lines',
    dimension,
    xDomain,
    valueFormat,
    series,
  };
}
