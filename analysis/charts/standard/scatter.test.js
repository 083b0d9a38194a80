import { buildCsv, loadChart } from '../../../tests/support/chartModels';
import { formatTrend } from './scatter';

const loadScatter = (csv) => loadChart(csv, 'scatter', { xColumnId: 'x', yColumnIds: ['y'] });

test('the trend is the least-squares line, with its correlation', async () => {
  // The deviations give Sxx = 10, Syy = 6 and Sxy = 6.
  const { model } = await loadScatter('x,y\n1,2\n2,4\n3,5\n4,4\n5,5');

  expect(formatTrend(model)).toBe('y = 0.6x + 2.2');
  expect(model.trend.correlation).toBeCloseTo(6 / Math.sqrt(60), 12);
});

test('large values that differ little keep an exact slope', async () => {
  const { model } = await loadScatter(buildCsv('x,y', 20, (index) => [1e12 + index, 50 - 2 * index]));

  expect(model.trend.slope).toBeCloseTo(-2, 9);
  expect(model.subtitle).toBe('20 points · Correlation −1.00');
});

test.each([
  ['two points', 'x,y\n1,2\n2,4'],
  ['equal x values', 'x,y\n0.1,2\n0.1,4\n0.1,9'],
  ['equal y values', 'x,y\n1,2\n2,2\n3,2'],
])('%s have no trend', async (_, csv) => {
  const { model } = await loadScatter(csv);

  expect(model.trend).toBeNull();
});

test('a row without both numbers is left out and counted', async () => {
  const { model, listTableRows } = await loadScatter('x,y\n1,\n2,4\n,5');

  expect(listTableRows()).toEqual([[2, 4]]);
  expect(model.notices).toEqual(['2 rows without both numbers are left out.']);
});
