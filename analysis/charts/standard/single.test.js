import { buildCsv, loadChart } from '../../../tests/support/chartModels';
import { buildKeyCondition } from './dimension';

const loadSingle = (csv, config) => {
  const [xColumnId, yName] = csv.split('\n')[0].split(',');
  return loadChart(csv, 'single', { xColumnId, yColumnIds: [yName], ...config });
};

test('a newest-first file is drawn oldest first', async () => {
  const { listTableRows } = await loadSingle('day,price\n2024-01-03,3\n2024-01-01,1\n2024-01-02,2');

  expect(listTableRows()).toEqual([1, 2, 3].map((day) => [Date.UTC(2024, 0, day), day]));
});

test('a missing value is a gap and is counted', async () => {
  const { model } = await loadSingle('day,price\n2024-01-01,1\n2024-01-02,N/A\n2024-01-03,3');

  expect(model.series[0].yValues).toEqual([1, null, 3]);
  expect(model.notices).toEqual(['1 row without a number in “price” is left out.']);
});

test('rows without a date are left out and counted', async () => {
  const { model } = await loadSingle('day,price\n,7\n2024-01-01,1\n,8');

  expect(model.series[0].yValues).toEqual([1]);
  expect(model.notices).toEqual(['2 rows without a date in “day” are left out.']);
});

test.each([
  ['sales', [6, 5], 'Sum per day'],
  ['price', [3, 5], 'Average per day'],
])('repeated dates combine the %s as its name suggests', async (name, expectedValues, expectedSubtitle) => {
  const { model } = await loadSingle(`day,${name}\n2024-01-01,2\n2024-01-02,5\n2024-01-01,4`);

  expect(model.series[0].yValues).toEqual(expectedValues);
  expect(model.subtitle).toContain(expectedSubtitle);
});

test('"Each row" keeps repeated dates apart in the table', async () => {
  const { listTableRows } = await loadSingle('day,sales\n2024-01-01,2\n2024-01-01,4', { aggregate: 'none' });

  expect(listTableRows().map(([, value]) => value)).toEqual([2, 4]);
});

test('dates group by a chosen period', async () => {
  const { listTableRows } = await loadSingle('day,n\n2024-01-31,2\n2024-01-01,9\n2024-02-01,4', {
    period: 'month',
    aggregate: 'max',
  });

  expect(listTableRows()).toEqual([
    ['Jan 2024', 9],
    ['Feb 2024', 4],
  ]);
});

test('times with different offsets ascend as they are written', async () => {
  const { model } = await loadSingle('at,n\n2024-02-29T06:00:00Z,1\n2024-02-29T08:30:00+03:00,2');

  expect(model.series[0].xValues).toEqual([Date.UTC(2024, 1, 29, 6), Date.UTC(2024, 1, 29, 8, 30)]);
});

test('the point at midnight of a column with times finds its own row, not its whole day', async () => {
  const { model, countRows } = await loadSingle('at,n\n2024-01-01 00:00,1\n2024-01-01 06:00,2');

  expect(await countRows(buildKeyCondition(model.dimension, Date.UTC(2024, 0, 1)))).toBe(1);
});

test('text on x gives bars in file order', async () => {
  const { model } = await loadSingle('x,y\nb,1\na,-5');

  expect(model).toMatchObject({ form: 'bars', keys: ['b', 'a'], domain: [-5, 1] });
});

test.each([
  [5000, false],
  [5001, true],
])('%i points set isSampled to %s', async (rowCount, isSampled) => {
  const { model } = await loadSingle(buildCsv('x,y', rowCount, (index) => [index, index % 7]));

  expect(model.isSampled).toBe(isSampled);
});

test('a unit that is a word is named in the subtitle', async () => {
  const { model } = await loadSingle('x,y\n1,2\n2,3', { unit: 'kg' });

  expect(model.subtitle).toBe('In kg');
});
