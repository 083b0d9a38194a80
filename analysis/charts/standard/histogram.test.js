import { loadChart } from '../../../tests/support/chartModels';
import { buildRangeCondition } from './dimension';

const loadHistogram = (values, config) =>
  loadChart(`y\n${values.join('\n')}`, 'histogram', { yColumnIds: ['y'], ...config });

test('a value on an edge belongs to the bin above it', async () => {
  const { listTableRows } = await loadHistogram([0.1, 0.15, 0.3, 0.6], { binCount: 5 });

  expect(listTableRows()).toEqual([
    ['0.1 to under 0.2', 2],
    ['0.2 to under 0.3', 0],
    ['0.3 to under 0.4', 1],
    ['0.4 to under 0.5', 0],
    ['0.5 to under 0.6', 0],
    ['0.6 to under 0.7', 1],
  ]);
});

test('whole numbers get no bin narrower than 1', async () => {
  const { listTableRows } = await loadHistogram([1, 2, 2, 3], { binCount: 50 });

  expect(listTableRows()).toEqual([
    ['1', 1],
    ['2', 2],
    ['3', 1],
  ]);
});

test('equal values are one bin', async () => {
  const { listTableRows } = await loadHistogram([7, 7, 7]);

  expect(listTableRows()).toEqual([['7', 3]]);
});

test('the search for a bin finds the rows that it counts', async () => {
  const { model, countRows } = await loadHistogram([-10, -1, 0, 5, 9, 10, 35], { binCount: 5 });

  expect(await countRows(buildRangeCondition(model.column, ...model.valueRanges[1]))).toBe(3);
});
