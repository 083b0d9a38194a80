import { DAY_MS, formatIsoDate } from '../../utils/formatDate';

export const toDate = (isoDay) => Date.parse(isoDay);

/** Returns a price series from `{ 'YYYY-MM-DD': price }`. */
export function createSeries(pricesByDay) {
  return { dates: Object.keys(pricesByDay).map(toDate), prices: Object.values(pricesByDay), gapIndexes: [] };
}

/** Returns a CSV with one row a day from 1 January 2020, whose cells after the date are `getCells(index)`. */
export function createDailyCsv(header, dayCount, getCells) {
  const lines = Array.from({ length: dayCount }, (_, index) =>
    [formatIsoDate(Date.UTC(2020, 0, 1) + index * DAY_MS), getCells(index)].flat().join(','),
  );
  return [header, ...lines].join('\n');
}
