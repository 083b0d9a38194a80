import { AppError } from '../../utils/AppError';
import { mapInRanges } from '../../utils/forEachRange';
import { DAY_MS } from '../../utils/formatDate';
import { yieldIfDue } from '../../utils/yieldIfDue';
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
export async function selectPoints(points, { from, to }) {
  const isRequested = createRequestedDateTest({ from, to });
  const allEntries = await mapInRanges(points, (point) => ({ point, date: parseIsoDate(point.date) }));
  const entries = allEntries.filter(({ date }) => date !== null && isRequested(date));
  if (!entries.some(({ point }) => Number.isFinite(point.price)))
    throw new AppError('PRICE_REPLY_EMPTY', `no point from ${from} to ${to} has a price`);
  if (entries[0].date > entries[entries.length - 1].date) entries.reverse();
  await yieldIfDue();
  // Hermes sorts an ordered array no faster than any other, and nearly every reply is ordered.
  const isOrdered = entries.every(({ date }, index) => index === 0 || entries[index - 1].date <= date);
  if (!isOrdered) entries.sort((first, second) => first.date - second.date);
  return mapInRanges(entries, ({ point }) => point);
}

/** Returns `{ column, values }` for the date and for each kind of price that `points` have. */
export async function buildPointFields(points) {
  const buildField = async (column, getValue) => ({ column, values: await mapInRanges(points, getValue) });
  const buildPriceField = (key, name) =>
    buildField({ name, type: 'number', format: {} }, (point) => point[key] ?? null);
  const fields = { date: await buildField(DATE_COLUMN, ({ date }) => parseIsoDate(date)) };
  const candleKeys = Object.keys(CANDLE_NAMES).filter((key) => key in points[0]);
  for (const key of candleKeys) fields[key] = await buildPriceField(key, CANDLE_NAMES[key]);
  fields.price = await buildPriceField('price', candleKeys.length > 0 ? 'Close' : 'Price');
  return fields;
}

/** Returns the `{ columns, rows }` of a dataset that holds `points`. */
export async function buildPointTable(points) {
  const fields = Object.values(await buildPointFields(points));
  const formatRow = (_, index) =>
    fields.map(({ column, values }) => (values[index] === null ? '' : formatCell(values[index], column)));
  return { columns: fields.map(({ column }) => column), rows: await mapInRanges(points, formatRow) };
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
