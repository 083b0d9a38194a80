import { MAX_CHART_POINT_COUNT } from '../../../utils/limits';
import { hasCandles } from '../../prices/candles';
import { isCloseColumn } from '../../prices/priceColumns';
import { formatChange, getPriceFormat } from '../../prices/priceFormat';
import { findIndexAtDate, resolveRange } from '../../prices/priceRanges';
import { computeMovingAverage, slicePriceSeries } from '../../prices/priceSeries';
import { computePriceStatistics } from '../../prices/priceStatistics';
import { measureValues } from '../standard/statistics';
import { formatValue } from '../valueFormat';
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

const AVERAGE_PERIODS = [20, 50, 200];
const CANDLE_ROLES = [
  { key: 'openColumnId', label: 'Open' },
  { key: 'highColumnId', label: 'High' },
  { key: 'lowColumnId', label: 'Low' },
].map((role) => ({ ...role, accepts: ['number'], isOptional: true }));

const getAverageKey = (period) => `showsAverage${period}`;

// An average draws on the prices before the range, so that it starts with the range.
async function buildAverages(config, prices, startIndex) {
  const averages = [];
  for (const period of AVERAGE_PERIODS.filter((candidate) => candidate <= prices.length)) {
    const optionKey = getAverageKey(period);
    const values = config[optionKey] ? await computeMovingAverage(prices, period, startIndex) : null;
    averages.push({ label: `MA ${period}`, optionKey, values });
  }
  return averages;
}

async function isAboveZero({ prices, opens, lows }, averages, showsCandles) {
  for (const values of [prices, ...averages.map((average) => average.values ?? [])])
    if ((await measureValues(values)).min <= 0) return false;
  // A candle reads a zero as unknown.
  for (const values of showsCandles ? [opens, lows] : [])
    if ((await measureValues(values)).min < 0) return false;
  return true;
}

async function buildChartModel({ config, fields, rowIndexes, datasetName }) {
  const [price] = fields.yColumnIds;
  const columns = {
    dates: fields.xColumnId.values,
    prices: price.values,
    opens: fields.openColumnId?.values,
    highs: fields.highColumnId?.values,
    lows: fields.lowColumnId?.values,
  };
  const seriesBuilders = await groupSeriesByAsset(columns, rowIndexes, fields.groupColumnId);
  const assets = [...seriesBuilders.keys()];
  const asset = assets.includes(config.asset) ? config.asset : assets[0];
  const title = `${asset || datasetName} · ${price.column.name}`;
  const { series: history, ...skippedCounts } = (await seriesBuilders.get(asset)?.()) ?? {};
  if (!history?.dates.length) return { title, emptyMessage: NO_PRICES_MESSAGE };

  const { dates } = history;
  const { range, availableRanges, startDate } = resolveRange(config.range, dates[0], dates[dates.length - 1]);
  const startIndex = findIndexAtDate(dates, startDate);
  const series = slicePriceSeries(history, startIndex);
  const statistics = await computePriceStatistics(series);
  const averages = await buildAverages(config, history.prices, startIndex);
  const canShowCandles = hasCandles(history);
  const showsCandles = Boolean(config.showsCandles) && canShowCandles;
  const isLogScale = Boolean(config.isLogScale) && (await isAboveZero(series, averages, showsCandles));
  const valueFormat = getPriceFormat(price.column, config.unit, history.prices);
  const dateText = describeDates(statistics.startDate, statistics.endDate);
  const lastPriceText = formatValue(series.prices[series.prices.length - 1], valueFormat);
  const isLogRefused = Boolean(config.isLogScale) && !isLogScale;

  return {
    title,
    subtitle: isLogScale ? `${dateText} · Log scale` : dateText,
    summary: `${title}, ${dateText}, ends at ${lastPriceText}, a change of ${formatChange(statistics.change, valueFormat)}.`,
    notices: [...(isLogRefused ? [LOG_SCALE_NOTICE] : []), ...describeSkippedPrices(skippedCounts)],
    isSampled: series.dates.length > MAX_CHART_POINT_COUNT,
    priceName: price.column.name,
    valueFormat,
    series,
    averages,
    statistics,
    asset,
    assets,
    range,
    availableRanges,
    canShowCandles,
    showsCandles,
    isLogScale,
    isLogRefused,
  };
}

function buildTable({ series, averages, priceName, valueFormat, canShowCandles }) {
  const candleColumns = [
    { name: 'Open', values: series.opens },
    { name: 'High', values: series.highs },
    { name: 'Low', values: series.lows },
  ];
  const averageFormat = { ...valueFormat, precision: 'rounded' };
  const priceColumns = [
    { name: priceName, values: series.prices, valueFormat },
    ...(canShowCandles ? candleColumns.map((column) => ({ ...column, valueFormat })) : []),
    ...averages
      .filter(({ values }) => values)
      .map(({ label, values }) => ({ name: label, values, valueFormat: averageFormat })),
  ];
  return {
    columns: [
      { name: 'Date', type: 'date' },
      ...priceColumns.map(({ values, ...column }) => ({ ...column, type: 'number' })),
    ],
    rowCount: series.dates.length,
    getRow: (index) => [series.dates[index], ...priceColumns.map(({ values }) => values[index])],
  };
}

export const liveChart = {
  type: 'live',
  label: 'Live',
  description: 'Replay prices, with their figures',
  icon: 'pulse-outline',
  roles: [...PRICE_ROLES, ...CANDLE_ROLES, ASSET_ROLE],
  options: [
    RANGE_OPTION,
    {
      key: 'showsCandles',
      label: 'Candlesticks',
      defaultValue: false,
      isAvailable: ({ config }) => CANDLE_ROLES.every(({ key }) => config[key]),
    },
    LOG_SCALE_OPTION,
    ...AVERAGE_PERIODS.map((period) => ({
      key: getAverageKey(period),
      label: `Moving average of ${period} prices`,
      defaultValue: false,
    })),
  ],
  needsRowIndexes: true,
  getSort: getDateSort,
  mapColumns: mapPriceColumns,
  suggestChart({ columns }, config) {
    const priceColumn = columns.find(({ id }) => id === config.yColumnIds[0]);
    return config.openColumnId || isCloseColumn(priceColumn) ? { score: 65 } : null;
  },
  buildChartModel,
  buildTable,
};
