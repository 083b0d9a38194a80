import { buildCsv, loadChart } from '../../../tests/support/chartModels';
import { getDateInYear } from './leapCalendar';

const loadYearly = (lines, config) =>
  loadChart(`day,price\n${lines}`, 'yearly', { xColumnId: 'day', yColumnIds: ['price'], ...config });

test.each([
  ['2023-01-01', 1],
  ['2023-02-28', 59],
  ['2024-02-29', 60],
  ['2023-03-01', 61],
  ['2024-03-01', 61],
  ['2024-03-15', 75],
  ['1900-03-01', 61],
  ['2023-12-31', 366],
])('%s is day %i, and back', async (date, expectedDay) => {
  const { model } = await loadYearly(`${date},1`);

  expect(model.series[0].xValues).toEqual([expectedDay]);
  expect(getDateInYear(Number(date.slice(0, 4)), expectedDay)).toBe(Date.parse(date));
});

test('values on one day are averaged, and the table has a column for each year', async () => {
  const { listTableRows } = await loadYearly(
    '2024-01-02 09:00,1\n2023-01-02,7\n2024-01-02 17:00,4\n2023-03-01,9',
  );

  expect(listTableRows()).toEqual([
    ['2 Jan', 2.5, 7],
    ['1 Mar', null, 9],
  ]);
});

test('rebasing starts each year at 100', async () => {
  const { model } = await loadYearly('2023-01-02,50\n2023-06-01,75\n2024-01-03,200\n2024-06-01,150', {
    isRebased: true,
  });

  expect(model.series.map(({ yValues }) => yValues)).toEqual([
    [100, 75],
    [100, 150],
  ]);
});

test('of 35 years the latest five are selected', async () => {
  const csv = buildCsv('day,price', 35, (index) => [`${1990 + index}-06-01`, index]);

  const { model } = await loadChart(csv, 'yearly', { xColumnId: 'day', yColumnIds: ['price'] });

  expect(model.series).toHaveLength(35);
  expect(model.selectedYears).toEqual(['2024', '2023', '2022', '2021', '2020']);
});

test('stored years that the data no longer has are dropped from the selection', async () => {
  const { model } = await loadYearly('2023-01-02,1\n2024-01-02,2', { selectedYears: ['1999', '2023'] });

  expect(model.selectedYears).toEqual(['2023']);
});
