import { buildCsv } from '../../tests/support/chartModels';
import { importContent, openTestServices } from '../../tests/support/testServices';
import { DAY_MS, formatIsoDate } from '../../utils/formatDate';
import { suggestCharts } from './suggestCharts';

const getDay = (index) => formatIsoDate(Date.UTC(2021, 0, 1) + index * DAY_MS);

// Returns each suggestion's type and the names of its value columns.
async function listSuggestions(csv) {
  const context = await openTestServices();
  const dataset = await importContent(context, 'data.csv', csv);
  const getName = (columnId) => dataset.columns.find(({ id }) => id === columnId).name;
  const suggestions = suggestCharts(await context.services.charts.loadProfile(dataset));
  return suggestions.map(({ type, config }) => [type, ...(config.yColumnIds ?? []).map(getName)].join(' '));
}

test('prices suggest a line and a yearly comparison of the close', async () => {
  const csv = buildCsv('Date,Open,High,Close,Volume', 900, (index) => [
    getDay(index),
    50 + (index % 9),
    60 + (index % 7),
    55 + (index % 5),
    1000 + index * 3,
  ]);

  expect(await listSuggestions(csv)).toEqual(expect.arrayContaining(['single Close', 'yearly Close']));
});

test('categories with amounts suggest a pie and a ranking', async () => {
  const csv = buildCsv('Product,Amount', 40, (index) => [
    ['Tea', 'Coffee', 'Juice'][index % 3],
    5 + (index % 11),
  ]);

  expect((await listSuggestions(csv)).slice(0, 2)).toEqual(['pie Amount', 'ranking Amount']);
});

test('tasks suggest a Gantt chart first', async () => {
  const csv = buildCsv('Task,Finish,Start,Done', 12, (index) => [
    `Step ${index}`,
    getDay(index * 7 + 9),
    getDay(index * 7),
    index % 2,
  ]);

  expect((await listSuggestions(csv))[0]).toBe('gantt');
});

test('dated events without numbers suggest a calendar', async () => {
  expect(
    await listSuggestions(buildCsv('Date,Event', 12, (index) => [getDay(index * 3), `Match ${index}`])),
  ).toEqual(['calendar']);
});

test('a table with a column for each year ranks its latest filled year', async () => {
  const csv = buildCsv('Country,2015,2016,2017', 30, (index) => [
    `Country ${index}`,
    index * 7,
    index * 8,
    '',
  ]);

  expect((await listSuggestions(csv))[0]).toBe('ranking 2016');
});

test.each(['Order ID', 'customerId', 'Zip code', 'Rank', 'Year', 'Ball 1'])(
  '%s is never the value',
  async (name) => {
    const csv = buildCsv(`Town,${name}`, 40, (index) => [`Town ${index}`, 1950 + ((index * 17) % 61)]);

    expect((await listSuggestions(csv)).join()).not.toContain(name);
  },
);

test('an unnamed row counter is never the value', async () => {
  const csv = buildCsv('Line,Town,Weight', 40, (index) => [index + 1, `Town ${index}`, (index * 17) % 61]);

  expect((await listSuggestions(csv))[0]).toBe('ranking Weight');
});

test('a measure whose name ends in "index" is a value', async () => {
  expect(
    (
      await listSuggestions(buildCsv('Date,Price index', 20, (index) => [getDay(index), 90 + (index % 7)]))
    )[0],
  ).toBe('single Price index');
});

test('negative amounts suggest no pie', async () => {
  expect((await listSuggestions('Item,Amount\nRent,-5\nPay,9\nFood,-2')).join()).not.toContain('pie');
});

test('a date that is written as an integer is never the value', async () => {
  const csv = buildCsv('Datum,Naam,Bedrag', 4, (index) => [20240110 + index, `Shop ${index}`, 5 + index]);

  expect(await listSuggestions(csv)).toContain('ranking Bedrag');
});
