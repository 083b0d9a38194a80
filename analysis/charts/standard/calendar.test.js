import { buildCsv, loadChart } from '../../../tests/support/chartModels';
import { findDayRows, getColorStep, getDayValue } from './calendar';

const CSV = 'day,sales\n2024-03-02 10:00,4\n2024-01-31,0\n2024-03-02 18:00,6\n2024-05-01,';
const loadCalendar = (csv, config) =>
  loadChart(csv, 'calendar', { xColumnId: 'day', yColumnIds: ['sales'], ...config });

test('values are aggregated by day, and an empty day is not zero', async () => {
  const { model } = await loadCalendar(CSV);

  const days = ['2024-01-31', '2024-02-01', '2024-03-02'];
  expect(days.map((day) => getDayValue(model, Date.parse(day)))).toEqual([0, null, 10]);
});

test('without a value column it counts events', async () => {
  const { model } = await loadCalendar(CSV, { yColumnIds: [] });

  expect(model.values).toEqual([1, 2, 1]);
});

test('only months with a value are listed', async () => {
  const { model } = await loadCalendar(CSV);

  expect(model.months).toEqual([Date.UTC(2024, 0), Date.UTC(2024, 2)]);
});

test('a day finds its own rows', async () => {
  const { model } = await loadCalendar(CSV);

  expect(model.rows.values.slice(...findDayRows(model, Date.UTC(2024, 2, 2)))).toEqual([4, 6]);
});

test('an outlier leaves the other days their spread of colours', async () => {
  const values = [1, 2, 3, 4, 5, 6, 7, 8, 9, 1e9];

  const { model } = await loadCalendar(
    buildCsv('day,sales', 10, (index) => [`2024-01-1${index}`, values[index]]),
  );

  expect(values.map((value) => getColorStep(model, value))).toEqual([0, 0, 1, 1, 2, 2, 3, 3, 4, 4]);
});
