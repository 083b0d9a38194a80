import { bisectRight, max, min, sum } from 'd3-array';

import { MAX_CHART_POINT_COUNT } from '../../../utils/limits';
import { formatSignedRatio } from '../../prices/priceFormat';
import { findIndexAtDate, resolveRange } from '../../prices/priceRanges';
import { buildPriceSeries, slicePriceSeries } from '../../prices/priceSeries';
import { computePriceStatistics } from '../../prices/priceStatistics';
import { getValueFormat } from '../valueFormat';
import {
  ASSET_ROLE,
  describeDates,
  describeSkippedPrices,
  getDateSort,
  groupSeriesByAsset,
  LOG_SCALE_NOTICE,
  LOG_SCALE_OPTION,
  mapPriceColumns,
  PRICE_ROLES,
  RANGE_OPTION,
} from './priceFields';

export const MAX_COMPARED_SERIES_COUNT = 5;
const MAX_SERIES_COUNT = MAX_COMPARED_SERIES_COUNT + 1;
const REBASED_FORMAT = { scale: 1, prefix: '', suffix: '', precision: 'rounded', minDecimalCount: 2 };

const getFirstDate = ({ series }) => series.dates[0];
const getLastDate = ({ series }) => series.dates[series.dates.length - 1];
const quoteNames = (histories) => histories.map(({ name }) => `“${name}”`).join(', ');

// Returns `{ name, series, missingCount, repeatedCount }` for each asset, and the count of those that do not fit.
function buildHistories({ fields, rowIndexes, comparedSeries, datasetName }) {
  const [price] = fields.yColumnIds;
  const datasetNames = [datasetName, ...comparedSeries.map((compared) => compared.datasetName)];
  // Two columns of one dataset are told apart by their own names.
  const getName = (name, { column }) =>
    datasetNames.indexOf(name) === datasetNames.lastIndexOf(name) ? name : `${column.name} · ${name}`;

  const columns = { dates: fields.xColumnId.values, prices: price.values };
  const seriesBuilders = [...groupSeriesByAsset(columns, rowIndexes, fields.groupColumnId)];
  const ownHistories = seriesBuilders
    .slice(0, MAX_SERIES_COUNT - comparedSeries.length)
    .map(([asset, buildSeries]) => ({ name: asset || getName(datasetName, price), ...buildSeries() }));
  const comparedHistories = comparedSeries.map(({ x, y, ...compared }) => {
    // A column's type can change after the chart is saved.
    const isUsable = x.column.type === 'date' && y.column.type === 'number';
    const comparedColumns = isUsable ? { dates: x.values, prices: y.values } : { dates: [], prices: [] };
    return { name: getName(compared.datasetName, y), ...buildPriceSeries(comparedColumns, compared.rowIndexes) };
  });
  return {
    histories: [...ownHistories, ...comparedHistories],
    omittedCount: seriesBuilders.length - ownHistories.length,
  };
}

// The first price is the one in force on `startDate`, and is drawn there. A null marks each gap.
function buildLine({ dates, prices, gapIndexes }, startDate, isRebased) {
  const xValues = [];
  const yValues = [];
  let gapCount = 0;
  for (let index = 0; index < dates.length; index += 1) {
    if (index === gapIndexes[gapCount]) {
      gapCount += 1;
      xValues.push(Math.floor((xValues[xValues.length - 1] + dates[index]) / 2));
      yValues.push(null);
    }
    xValues.push(index === 0 ? startDate : dates[index]);
    yValues.push(isRebased ? (prices[index] / prices[0]) * 100 : prices[index]);
  }
  return { xValues, yValues };
}

function buildChartModel(input) {
  const { config, fields } = input;
  const { histories: allHistories, omittedCount } = buildHistories(input);
  const histories = allHistories.filter(({ series }) => series.dates.length > 0);
  const emptyHistories = allHistories.filter(({ series }) => series.dates.length === 0);
  const title = histories.map(({ name }) => name).join(' vs ') || input.datasetName;
  if (histories.length === 0) return { title, emptyMessage: 'No row has both a date and a price.' };

  const firstDate = max(histories, getFirstDate);
  const endDate = min(histories, getLastDate);
  if (firstDate > endDate) {
    const spans = histories.map(
      (history) => `“${history.name}” covers ${describeDates(getFirstDate(history), getLastDate(history))}.`,
    );
    return { title, emptyMessage: `These prices have no dates in common. ${spans.join(' ')}` };
  }

  const { range, availableRanges, startDate: rangeStart } = resolveRange(config.range, firstDate, endDate);
  const startDate = max(histories, ({ series: { dates } }) => dates[findIndexAtDate(dates, rangeStart)]);
  const entries = histories.map(({ name, series: history }) => {
    const { dates } = history;
    const series = slicePriceSeries(history, findIndexAtDate(dates, startDate), bisectRight(dates, endDate));
    return { name, series, statistics: computePriceStatistics(series) };
  });
  const unrebasableEntries = entries.filter(({ series }) => series.prices[0] <= 0);
  const isRebased = config.isRebased && unrebasableEntries.length === 0;
  const isLogScale = config.isLogScale && entries.every(({ statistics }) => statistics.low.price > 0);
  const isLogRefused = config.isLogScale && !isLogScale;
  const hasCommonFormat = input.comparedSeries.length === 0 || config.unit;
  const dateText = describeDates(startDate, endDate);

  return {
    title,
    subtitle: [isRebased && 'Rebased to 100', dateText, isLogScale && 'Log scale'].filter(Boolean).join(' · '),
    summary: `${dateText}: ${entries.map(({ name, statistics }) => `${name} ${formatSignedRatio(statistics.change.ratio)}`).join(', ')}.`,
    notices: [
      allHistories.length === 1 && 'Add another dataset under Columns to compare it with this one.',
      histories.some((history) => getFirstDate(history) < firstDate || getLastDate(history) > endDate) &&
        'Only the dates that every series covers are compared.',
      config.isRebased &&
        !isRebased &&
        `${quoteNames(unrebasableEntries)} starts at zero or less, so prices are not rebased.`,
      isLogRefused && LOG_SCALE_NOTICE,
      emptyHistories.length > 0 && `Left out for lack of dates and prices: ${quoteNames(emptyHistories)}.`,
      omittedCount > 0 && `A chart holds ${MAX_SERIES_COUNT} series; ${omittedCount} more are left out.`,
      ...describeSkippedPrices({
        missingCount: sum(histories, ({ missingCount }) => missingCount),
        repeatedCount: sum(histories, ({ repeatedCount }) => repeatedCount),
      }),
    ].filter(Boolean),
    isSampled: sum(entries, ({ series }) => series.dates.length) > MAX_CHART_POINT_COUNT,
    valueFormat: isRebased
      ? REBASED_FORMAT
      : getValueFormat(hasCommonFormat ? fields.yColumnIds[0].column : null, config.unit),
    xType: 'date',
    series: entries.map(({ name, series, statistics }) => ({
      name,
      statistics,
      ...buildLine(series, startDate, isRebased),
    })),
    range,
    availableRanges,
    isLogScale,
  };
}

const PERCENT_FORMAT = { scale: 100, prefix: '', suffix: '%', precision: 'rounded', minDecimalCount: 2 };

function buildTable({ series }) {
  const figureColumns = ['Change', 'Annualized return', 'Volatility', 'Maximum drawdown'].map((name) => ({
    name,
    type: 'number',
    valueFormat: PERCENT_FORMAT,
  }));
  return {
    columns: [{ name: 'Series', type: 'text' }, ...figureColumns],
    rowCount: series.length,
    getRow(index) {
      const { change, annualizedReturn, volatility, maxDrawdown } = series[index].statistics;
      return [series[index].name, change.ratio, annualizedReturn, volatility, maxDrawdown?.ratio ?? null];
    },
  };
}

export const comparisonChart = {
  type: 'comparison',
  label: 'Comparison',
  description: 'Prices of several datasets',
  icon: 'git-compare-outline',
  roles: [...PRICE_ROLES, ASSET_ROLE],
  options: [RANGE_OPTION, { key: 'isRebased', label: 'Rebase to 100', defaultValue: true }, LOG_SCALE_OPTION],
  needsRowIndexes: true,
  getSort: getDateSort,
  mapColumns(profile) {
    const { xColumnId, yColumnIds, groupColumnId } = mapPriceColumns(profile);
    return { xColumnId, yColumnIds, groupColumnId };
  },
  buildChartModel,
  buildTable,
};
