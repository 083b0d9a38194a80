import { describeLargestCategory, describeMissingData, describePeriodChange } from './findings';

const createColumn = (name, type = 'number') => ({ name, type, format: {} });
const listDays = (...days) => days.map((day) => Date.UTC(2024, 0, day));
const PIE = { name: 'Total', dimension: { column: createColumn('City', 'text') }, keys: ['Ulm', 'Kiel'] };

test('the largest category is named with its share', () => {
  expect(describeLargestCategory({ ...PIE, values: [2, 1], total: 3 })).toBe(
    'By “City”, the largest category is Ulm, with 66.7% of “Total”.',
  );
});

test('a tie names no single category', () => {
  expect(describeLargestCategory({ ...PIE, values: [2, 2], total: 4 })).toMatch(/2 categories tie/);
});

test('a level is compared between its first and last value', async () => {
  expect(await describePeriodChange(createColumn('Close'), listDays(1, 2, 3, 4), [80, 90, 100, null])).toBe(
    '“Close” went from 80 on 1 Jan 2024 to 100 on 3 Jan 2024: up 25.0%.',
  );
});

test('a scale with negative values gets a difference instead of a percentage', async () => {
  expect(await describePeriodChange(createColumn('Temperature'), listDays(1, 2), [4, -2])).toMatch(
    /down 6\.$/,
  );
});

test('amounts are compared between halves of equal length', async () => {
  expect(
    await describePeriodChange(createColumn('Total'), listDays(1, 1, 2, 3, 4, 5), [10, 10, 20, 99, 5, 25]),
  ).toMatch(/40 in the first 2 days and 30 in the last 2 days: down 25\.0%/);
});

test('a percentage changes by percentage points', async () => {
  const column = { ...createColumn('Rate'), format: { isPercent: true } };

  expect(await describePeriodChange(column, listDays(1, 2), [0.1, 0.15])).toMatch(
    /up 5 percentage points\.$/,
  );
});

test('a large change has thousands separators', async () => {
  expect(await describePeriodChange(createColumn('Close'), listDays(1, 2), [1, 64])).toMatch(
    /up 6,300\.0%\.$/,
  );
});

test('a single date has no change', async () => {
  expect(await describePeriodChange(createColumn('Close'), listDays(1, 1), [1, 2])).toBeNull();
});

test('missing values are counted by column', () => {
  const profiles = [
    { column: createColumn('a'), rowCount: 10, emptyCount: 1 },
    { column: createColumn('b'), rowCount: 10, emptyCount: 3 },
  ];

  expect(describeMissingData(profiles)).toBe('4 of 20 values are missing, in “b” (3), “a” (1).');
});
