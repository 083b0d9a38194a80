import { DAY_MS, formatIsoDate } from '../../utils/formatDate';

function toCsvFile(name, header, rowCount, createCells) {
  const lines = Array.from({ length: rowCount }, (_, index) => createCells(index).join(','));
  return { name, content: [header, ...lines].join('\n') };
}

const getDay = (index) => formatIsoDate(Date.UTC(2022, 0, 3) + index * DAY_MS);

export const PRICES_FILE = toCsvFile('Index fund.csv', 'Date,Close,Volume', 1090, (index) => [
  getDay(index),
  (120 + index / 14 + 14 * Math.sin(index / 47) + 4 * Math.sin(index / 6.3) + Math.sin(index * 1.7)).toFixed(
    2,
  ),
  40_000 + ((index * 7919) % 25_000),
]);

export const SALES_FILE = toCsvFile('Shop sales.csv', 'Date,Product,Region,Quantity,Total', 480, (index) => [
  getDay(Math.floor(index / 3)),
  ['Coffee', 'Tea', 'Coffee', 'Pastry', 'Sandwich', 'Juice', 'Coffee'][index % 7],
  ['North', 'South', 'East', 'West'][index % 4],
  1 + ((index * 5) % 9),
  ((1 + ((index * 5) % 9)) * (2.5 + (index % 7))).toFixed(2),
]);
