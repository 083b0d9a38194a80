import { bisectRight, max, min, sum } from 'd3-array';

import { DAY_MS } from '../../../utils/formatDate';
import { formatSignedRatio, getPriceFormat } from '../../prices/priceFormat';
import { findIndexAtDate, resolveRange } from '../../prices/priceRanges';
import { buildPriceSeries, slicePriceSeries } from '../../prices/priceSeries';
import { computePriceStatistics } from '../../prices/priceStatistics';
import { buildLineModel } from '../standard/lineModel';
import { buildLineTable } from '../standard/lineTable';
import { REBASE_OPTION } from '../standard/rebase';
import { forEachSlice } from '../standard/slices';
import {
  ASSET_ROLE,
  describeDates,
  describeSkippedPrices,
  getDateSort,
  groupSeriesByAsset,
  LOG_SCALE_NOTICE,
  LOG_SCALE_OPTION,
  mapPriceColumns,
  NO_PRICES_MESSAGE,
  PRICE_ROLES,
  RANGE_OPTION,
} from './priceFields';

export const MAX_COMPARED_SERIES_COUNT = 5;
const MAX_SERIES_COUNT = MAX_COMPARED_SERIES_COUNT + 1;

const getFirstDate = ({ series }) => series.dates[0];
const getLastDate = ({ series }) => series.dates[series.dates.length - 1];

// Returns `{ name, column, buildSeries }` for each asset of the chart's dataset, then for each compared one.
async function listSources({ fields, rowIndexes, comparedSeries, datasetName }) {
  const [price] = fields.yColumnIds;
  const datasetNames = [datasetName, ...comparedSeries.map((compared) => compared.datasetName)];
  // Two columns of one dataset are told apart by their own names.
  const getName = (name, column) =>
    datasetNames.indexOf(name) === datasetNames.lastIndexOf(name) ? name : `${column.name} · ${name}`;

  const columns = { dates: fields.xColumnId.values, prices: price.values };
  const ownSources = [...(await groupSeriesByAsset(columns, rowIndexes, fields.groupColumnId))].map(
    ([asset, buildSeries]) => ({
      name: asset || getName(datasetName, price.column),
      column: price.column,
      buildSeries,
    }),
  );
  const comparedSources = comparedSeries.map(({ x, y, ...compared }) => {
    // A column's type can change after the chart is saved.
    const isUsable = x.column.type === 'date' && y.column.type === 'number';
    const comparedColumns = isUsable ? { dates: x.values, prices: y.values } : { dates: [], prices: [] };
    return {
      name: getName(compared.datasetName, y.column),
      column: y.column,
      buildSeries: () => buildPriceSeries(comparedColumns, compared.rowIndexes),
    };
  });
  return {
    sources: [...ownSources.slice(0, MAX_SERIES_COUNT - comparedSources.length), ...comparedSources],
    omittedCount: Math.max(0, ownSources.length + comparedSources.length - MAX_SERIES_COUNT),
  };
}

// The day before the next price, unless both prices are within one day.
const findGapDate = (previousDate, nextDate) =>
  nextDate - previousDate > DAY_MS ? nextDate - DAY_MS : Math.floor((previousDate + nextDate) / 2);

// The first price is the one in force on `startDate`, and is drawn there. A null marks each gap.
async function buildLine({ dates, prices, gapIndexes }, startDate) {
  const xValues = [];
  const yValues = [];
  let gapCount = 0;
  await forEachSlice(dates.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      if (index === gapIndexes[gapCount]) {
        gapCount += 1;
        xValues.push(findGapDate(xValues[xValues.length - 1], dates[index]));
        yValues.push(null);
      }
      xValues.push(index === 0 ? startDate : dates[index]);
      yValues.push(prices[index]);
    }
  });
  return { xValues, yValues };
}

function describeDisjointDates(histories) {
  const spans = histories.map(
    (history) => `“${history.name}” covers ${describeDates(getFirstDate(history), getLastDate(history))}.`,
  );
  return `These prices have no dates in common. ${spans.join(' ')}`;
}

function listNotices(allHistories, omittedCount, isCropped) {
  return [
    allHistories.length === 1 && 'Add another dataset under Columns to compare it with this one.',
    isCropped && 'Only the dates that every series covers are compared.',
    ...allHistories.map(
      ({ name, series }) => series.dates.length === 0 && `“${name}” has no dates with prices.`,
    ),
    omittedCount > 0 && `A chart holds ${MAX_SERIES_COUNT} series, which leaves out ${omittedCount} more.`,
    ...describeSkippedPrices({
      missingCount: sum(allHistories, ({ missingCount }) => missingCount),
      repeatedCount: sum(allHistories, ({ repeatedCount }) => repeatedCount),
    }),
  ].filter(Boolean);
}

async function buildChartModel(input) {
  const { config, fields } = input;
  const { sources, omittedCount } = await listSources(input);
  const allHistories = [];
  for (const { buildSeries, ...source } of sources) {
    allHistories.push({ ...source, ...(await buildSeries()) });
  }
  const histories = allHistories.filter(({ series }) => series.dates.length > 0);
  const title = histories.map(({ name }) => name).join(' vs ') || input.datasetName;
  if (histories.length === 0) return { title, emptyMessage: NO_PRICES_MESSAGE };

  const firstDate = max(histories, getFirstDate);
  const endDate = min(histories, getLastDate);
  if (firstDate > endDate) return { title, emptyMessage: describeDisjointDates(histories) };

  const { range, availableRanges, startDate: rangeStart } = resolveRange(config.range, firstDate, endDate);
  const startDate = max(histories, ({ series: { dates } }) => dates[findIndexAtDate(dates, rangeStart)]);
  const lines = [];
  for (const { name, column, series: history } of histories) {
    const { dates, prices } = history;
    const series = slicePriceSeries(history, findIndexAtDate(dates, startDate), bisectRight(dates, endDate));
    const valueFormat = getPriceFormat(column, config.unit, prices);
    lines.push({
      name,
      valueFormat,
      statistics: await computePriceStatistics(series),
      ...(await buildLine(series, startDate)),
    });
  }

  const isLogScale = config.isLogScale && lines.every(({ statistics }) => statistics.low.price > 0);
  const isCropped = histories.some(
    (history) => (range === 'All' && getFirstDate(history) < firstDate) || getLastDate(history) > endDate,
  );
  const lineModel = await buildLineModel({
    title,
    xColumn: fields.xColumnId.column,
    series: lines,
    isRebased: config.isRebased,
    notices: [
      ...(config.isLogScale && !isLogScale ? [LOG_SCALE_NOTICE] : []),
      ...listNotices(allHistories, omittedCount, isCropped),
    ],
  });
  const dateText = describeDates(startDate, endDate);
  const changeTexts = lines.map(
    ({ name, statistics }) => `${name} ${formatSignedRatio(statistics.change.ratio)}`,
  );
  return {
    ...lineModel,
    subtitle: [config.isRebased && 'Rebased to 100', dateText, isLogScale && 'Log scale']
      .filter(Boolean)
      .join(' · '),
    summary: `Changes over ${dateText}: ${changeTexts.join(', ')}.`,
    range,
    availableRanges,
    isLogScale,
  };
}

export const comparisonChart = {
  type: 'comparison',
  label: 'Comparison',
  description: 'Prices of several datasets',
  icon: 'git-compare-outline',
  roles: [...PRICE_ROLES, ASSET_ROLE],
  options: [RANGE_OPTION, { ...REBASE_OPTION, defaultValue: true }, LOG_SCALE_OPTION],
  needsRowIndexes: true,
  getSort: getDateSort,
  mapColumns(profile) {
    const { xColumnId, yColumnIds, groupColumnId } = mapPriceColumns(profile);
    return { xColumnId, yColumnIds, groupColumnId };
  },
  buildChartModel,
  buildTable: buildLineTable,
};
