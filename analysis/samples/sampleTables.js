import { range, sum } from 'd3-array';

import { LOTTERY_PRESETS } from '../../data/lotteryPresets';
import { DAY_MS, formatIsoDate } from '../../utils/formatDate';
import { createDrawGenerator } from '../lottery/createDrawGenerator';
import { createIndexGenerator } from '../lottery/random';

// Every figure is generated. Only the cities and their coordinates are real.

const FIRST_DAY_MS = Date.UTC(2023, 0, 2);
const PRODUCTS = [
  ['Coffee', 3.4],
  ['Coffee', 3.4],
  ['Coffee', 3.4],
  ['Tea', 2.8],
  ['Tea', 2.8],
  ['Pastry', 3.1],
  ['Sandwich', 6.5],
  ['Juice', 4.2],
];
const BRANCHES = ['Harbour', 'Station', 'Station', 'Old town'];
const CONDITIONS = ['Sunny', 'Sunny', 'Partly cloudy', 'Cloudy', 'Light rain', 'Thunderstorm'];
const CITIES = [
  ['Lisbon', 38.72, -9.14],
  ['Madrid', 40.42, -3.7],
  ['Paris', 48.86, 2.35],
  ['Dublin', 53.35, -6.26],
  ['Oslo', 59.91, 10.75],
  ['Berlin', 52.52, 13.4],
  ['Rome', 41.9, 12.5],
  ['Athens', 37.98, 23.73],
  ['Helsinki', 60.17, 24.94],
  ['Bucharest', 44.43, 26.1],
];
const TASKS = [
  ['Sign the lease', 'Plan', 0, 9],
  ['Draw the layout', 'Plan', 5, 24],
  ['Permit granted', 'Plan', 30, null],
  ['Plumbing and wiring', 'Build', 31, 58],
  ['Fit the counter', 'Build', 52, 72],
  ['Paint and furnish', 'Build', 66, 84],
  ['Hire the team', 'Open', 45, 75],
  ['Train the team', 'Open', 78, 92],
  ['Opening day', 'Open', 95, null],
];
const ROUTE_NOTES = [
  'Start at the car park',
  'Water tap',
  'Steep climb ahead',
  'Viewpoint',
  'Picnic tables',
  'Gravel for 500 m',
];

const formatDayAt = (dayIndex) => formatIsoDate(FIRST_DAY_MS + dayIndex * DAY_MS);
const listColumns = (typesByName) => Object.entries(typesByName).map(([name, type]) => ({ name, type }));

/** Returns `generateNoise()`, which gives bell-shaped values from -1 to 1. */
function createNoiseGenerator(seed) {
  const generateIndex = createIndexGenerator(seed);
  return () => sum(range(3), () => generateIndex(2001) - 1000) / 3000;
}

export function createSalesTable() {
  const generateIndex = createIndexGenerator('sales');
  const rows = range(720).map((index) => {
    const [product, price] = PRODUCTS[generateIndex(PRODUCTS.length)];
    const quantity = 10 + generateIndex(25) + generateIndex(25) + Math.floor(index / 60);
    return [
      formatDayAt(Math.floor(index / 4)),
      product,
      BRANCHES[generateIndex(BRANCHES.length)],
      String(quantity),
      (quantity * price).toFixed(2),
    ];
  });
  return {
    columns: listColumns({
      Date: 'date',
      Product: 'text',
      Branch: 'text',
      Quantity: 'number',
      Total: 'number',
    }),
    rows,
  };
}

export function createPriceTable(seed, firstPrice, dailySpread) {
  const generateNoise = createNoiseGenerator(seed);
  let close = firstPrice;
  const rows = range(1092)
    .filter((dayIndex) => dayIndex % 7 < 5)
    .map((dayIndex) => {
      const open = close;
      close = open * (1.0004 + generateNoise() * dailySpread);
      const wick = open * Math.abs(generateNoise()) * dailySpread;
      const prices = [open, Math.max(open, close) + wick, Math.min(open, close) - wick, close];
      return [formatDayAt(dayIndex), ...prices.map((price) => price.toFixed(2))];
    });
  return {
    columns: listColumns({ Date: 'date', Open: 'number', High: 'number', Low: 'number', Close: 'number' }),
    rows,
  };
}

export function createProjectTable() {
  const rows = TASKS.map(([task, phase, startDay, endDay]) => [
    task,
    phase,
    formatDayAt(startDay),
    endDay === null ? '' : formatDayAt(endDay),
  ]);
  return { columns: listColumns({ Task: 'text', Phase: 'text', Start: 'date', End: 'date' }), rows };
}

export function createWeatherTable() {
  const generateIndex = createIndexGenerator('weather');
  const rows = ['06:00', '15:00'].flatMap((time, timeIndex) =>
    CITIES.map(([city, latitude, longitude]) => {
      const temperature = Math.round(52 - latitude * 0.75) + timeIndex * 6 + generateIndex(4);
      return [
        city,
        String(latitude),
        String(longitude),
        `${formatDayAt(160)} ${time}`,
        String(temperature),
        CONDITIONS[generateIndex(CONDITIONS.length)],
      ];
    }),
  );
  return {
    columns: listColumns({
      City: 'text',
      Latitude: 'lat',
      Longitude: 'lon',
      Time: 'date',
      'Temperature (°C)': 'number',
      Condition: 'text',
    }),
    rows,
  };
}

function getRoutePoint(fraction) {
  const angle = fraction * 1.85 * Math.PI;
  const radius = 0.03 + 0.008 * Math.sin(angle * 3) + 0.003 * Math.sin(angle * 8);
  return [(47.5 + radius * Math.sin(angle)).toFixed(5), (12.3 + radius * 1.6 * Math.cos(angle)).toFixed(5)];
}

export function createRouteTable() {
  return {
    columns: listColumns({ Latitude: 'lat', Longitude: 'lon' }),
    rows: range(240).map((index) => getRoutePoint(index / 240)),
  };
}

export function createNoteTable() {
  const rows = ROUTE_NOTES.map((note, index) => [note, ...getRoutePoint(index / ROUTE_NOTES.length)]);
  return { columns: listColumns({ Note: 'text', Latitude: 'lat', Longitude: 'lon' }), rows };
}

export function createLotteryTable() {
  const { game } = LOTTERY_PRESETS[0];
  const generateDraw = createDrawGenerator(game, 'sample');
  const ballColumns = range(game.mainPick).map((index) => ({ name: `Ball ${index + 1}`, type: 'number' }));
  return {
    columns: [{ name: 'Date', type: 'date' }, ...ballColumns, { name: 'Bonus', type: 'number' }],
    rows: range(310).map((index) => [formatDayAt(Math.floor(index * 3.5)), ...generateDraw().map(String)]),
  };
}
