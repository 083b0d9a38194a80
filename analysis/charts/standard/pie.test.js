import { buildCsv, loadChart } from '../../../tests/support/chartModels';
import { formatShare, listSliceConditions } from './pie';

const loadPie = (csv) => loadChart(csv, 'pie', { groupColumnId: 'x', yColumnIds: ['y'] });

test('categories are summed, largest first, with their shares', async () => {
  const { listTableRows } = await loadPie('x,y\nA,10\nB,70\nA,20');

  expect(listTableRows()).toEqual([
    ['B', 70, 0.7],
    ['A', 30, 0.3],
  ]);
});

test('negative rows are excluded before categories are summed', async () => {
  const { model } = await loadPie('x,y\nA,10\nA,-4\nB,-1');

  expect(model).toMatchObject({
    keys: ['A'],
    values: [10],
    notices: ['2 rows with a negative value are left out.'],
  });
});

test('the rows of a slice leave out the negative rows that the slice does', async () => {
  const { model, countRows } = await loadPie('x,y\nA,10\nA,0\nA,-4\nB,3');

  expect(await countRows(...listSliceConditions(model, 0))).toBe(2);
});

test.each([
  [1, 3, '33.3%'],
  [2, 3, '66.7%'],
  [1.005, 10, '10.1%'],
  [1, 2000, '0.1%'],
])('%d of %d is %s', (value, total, expectedText) => {
  expect(formatShare(value, total)).toBe(expectedText);
});

test('a total of zero gives a message', async () => {
  const { model } = await loadPie('x,y\na,0\nb,0');

  expect(model.emptyMessage).toBe('The values add up to zero, so there are no shares to draw.');
});

test('without a value column the slices count rows', async () => {
  const { model } = await loadChart('x,y\nA,1\nB,1\nB,1', 'pie', { groupColumnId: 'x', yColumnIds: [] });

  expect(model).toMatchObject({ keys: ['B', 'A'], values: [2, 1] });
});

test('10,000 categories are all listed', async () => {
  const { model } = await loadPie(buildCsv('x,y', 10_000, (index) => [`Item ${index}`, index + 1]));

  expect(model.keys).toHaveLength(10_000);
});

test('more than 10,000 categories give a message that points to a ranking', async () => {
  const { model } = await loadPie(buildCsv('x,y', 10_001, (index) => [`Item ${index}`, 1]));

  expect(model.emptyMessage).toMatch(/10,001 different values.*ranking/);
});
