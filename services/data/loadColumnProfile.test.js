import { range } from 'd3-array';

import { openColumn } from '../../tests/support/storedTables';
import { DAY_MS, formatIsoDate } from '../../utils/formatDate';

async function loadProfile(type, cells, format) {
  const context = await openColumn(type, cells, format);
  return {
    ...context,
    profile: await context.services.data.loadColumnProfile(context.dataset, context.column),
  };
}

test('counts filled, empty, mismatched and distinct cells', async () => {
  const { profile } = await loadProfile('number', ['1', '1.0', '2', '', 'N/A', 'abc']);
  expect(profile).toMatchObject({ filledCount: 3, emptyCount: 2, mismatchedCount: 1, distinctCount: 2 });
});

test('statistics leave out empty and mismatched cells', async () => {
  const { profile } = await loadProfile('number', ['10', '-', '-2', 'abc', '1', '3']);
  expect(profile.statistics).toEqual({ min: -2, max: 10, mean: 3, median: 2, sum: 12 });
});

test('a column without values has no statistics and no bars', async () => {
  const { profile } = await loadProfile('number', ['', 'abc']);
  expect(profile).toMatchObject({ statistics: null, bars: [] });
});

test('frequent text ignores case and is written as in its first row', async () => {
  const { profile } = await loadProfile('text', ['Ulm', 'Köln', 'KÖLN ', 'Kiel']);
  expect(profile.bars.map(({ label, count }) => [label, count])).toEqual([
    ['Köln', 2],
    ['Ulm', 1],
    ['Kiel', 1],
  ]);
});

test('the distinct count of text is not limited to the values shown', async () => {
  const { profile } = await loadProfile(
    'text',
    range(25).map((index) => `item ${index}`),
  );
  expect(profile.distinctCount).toBe(25);
});

test('a histogram divides at round numbers and includes the greatest value', async () => {
  const { profile } = await loadProfile('number', range(3, 61).map(String));
  expect(profile.bars.map(({ label, count }) => `${label}: ${count}`)).toEqual([
    '3 to 10: 7',
    '10 to 20: 10',
    '20 to 30: 10',
    '30 to 40: 10',
    '40 to 50: 10',
    '50 to 60: 11',
  ]);
});

test('a bin of whole days is labelled with its last day', async () => {
  const days = range(182).map((index) => formatIsoDate(Date.UTC(2024, 0, 1) + index * DAY_MS));
  const { profile } = await loadProfile('date', days);
  expect(profile.bars[1]).toMatchObject({ label: '1 Feb 2024 to 29 Feb 2024', count: 29 });
});

test.each([
  ['fractions', 'number', range(50).map((index) => String(index / 7))],
  ['percentages', 'number', range(50).map((index) => `${index / 7}%`), { isPercent: true }],
  ['decimal commas', 'number', range(50).map((index) => `${index},125`), { decimalSeparator: ',' }],
  [
    'days',
    'date',
    range(400).map((index) => formatIsoDate(index * DAY_MS)),
    { dateOrder: 'dmy', dateSeparator: '/' },
  ],
  ['hours', 'date', range(25).map((index) => formatIsoDate((index * DAY_MS) / 12))],
  ['a few times', 'date', ['2024-03-01', '2024-03-01 09:30', '2024-03-01 09:30']],
  ['text', 'text', ['50%', 'a', 'A', 'N/A']],
])('each bar of %s leads to exactly its rows', async (_, type, cells, format = {}) => {
  const { services, dataset, profile } = await loadProfile(type, cells, format);

  const matches = await Promise.all(
    profile.bars.map(({ condition }) =>
      services.views.loadRowIndexes(dataset, { filter: { conditions: [condition] } }),
    ),
  );

  expect(matches.map((rowIndexes) => rowIndexes.length)).toEqual(profile.bars.map(({ count }) => count));
  expect(matches.flat()).toHaveLength(cells.length);
});
