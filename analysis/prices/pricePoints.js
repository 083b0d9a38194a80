import { AppError } from '../../utils/AppError';
import { DAY_MS } from '../../utils/formatDate';
import { liveChart } from '../charts/prices/live';
import { describeDates } from '../charts/prices/priceFields';
import { formatCell } from '../values';
import { parseDate } from '../values/dates';

// A point is `{ date, price }`, with an ISO date and optionally `open`, `high` and `low`.

const DATE_COLUMN = { name: 'Date', type: 'date', format: {} };
const CANDLE_NAMES = { open: 'Open', high: 'High', low: 'Low' };

export const parseIsoDate = (text) => parseDate(text, 'ymd');
export const describeRequestDates = ({ from, to }) => describeDates(parseIsoDate(from), parseIsoDate(to));

/** Returns `isRequested(epochMs)`, which is true from the start of day `from` to the end of day `to`. */
export function createRequestedDateTest({ from, to }) {
  const startDate = parseIsoDate(from);
  const endDate = parseIsoDate(to) + DAY_MS;
  return (epochMs) => epochMs >= startDate && epochMs < endDate;
}

/** Returns the `points` from day `from` to day `to`, oldest first, or throws if none has a price. */
export function selectPoints(points, { from, to }) {
  const isRequested = createRequestedDateTest({ from, to });
  const entries = points
    .map((point) => ({ point, date: parseIsoDate(point.date) }))
    .filter(({ date }) => date !== null && isRequested(date));
  if (!entries.some(({ point }) => Number.isFinite(point.price)))
    throw new AppError('PRICE_REPLY_EMPTY', `no point from ${from} to ${to} has a price`);
  if (entries[0].date > entries[entries.length - 1].date) entries.reverse();
  return entries.sort((first, second) => first.date - second.date).map(({ point }) => point);
}

/** Returns `{ column, values }` for the date and for each kind of price that `points` have. */
export function buildPointFields(points) {
  const toPriceField = (key, name) => ({
    column: { name, type: 'number', format: {} },
    values: points.map((point) => point[key] ?? null),
  });
  const candleFields = Object.entries(CANDLE_NAMES)
    .filter(([key]) => key in points[0])
    .map(([key, name]) => [key, toPriceField(key, name)]);
  return {
    date: { column: DATE_COLUMN, values: points.map(({ date }) => parseIsoDate(date)) },
    ...Object.fromEntries(candleFields),
    price: toPriceField('price', candleFields.length > 0 ? 'Close' : 'Price'),
  };
}

/** Returns the `{ columns, rows }` of a dataset that holds `points`. */
export function buildPointTable(points) {
  const fields = Object.values(buildPointFields(points));
  return {
    columns: fields.map(({ column }) => column),
    rows: points.map((_, index) =>
      fields.map(({ column, values }) => (values[index] === null ? '' : formatCell(values[index], column))),
    ),
  };
}

/** Returns the live chart model for the result of `buildPointFields`. */
export async function buildPointModel(assetId, { date, price, open, high, low }, config) {
  const fields = {
    xColumnId: date,
    yColumnIds: [price],
    openColumnId: open,
    highColumnId: high,
    lowColumnId: low,
  };
  return {
    ...(await liveChart.buildChartModel({ config, fields, datasetName: assetId })),
    type: liveChart.type,
  };
}
