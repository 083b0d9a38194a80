import fc from 'fast-check';

import { buildCsv, loadChart } from '../../../tests/support/chartModels';
import { selectTopIndexes } from './topIndexes';

const loadRanking = (csv, config) =>
  loadChart(csv, 'ranking', { labelColumnId: 'town', yColumnIds: ['people'], ...config });

test('rows descend, and ties keep file order', async () => {
  const { listTableRows } = await loadRanking('town,people\nA,5\nB,9\nC,-2\nD,5\nE,');

  expect(listTableRows()).toEqual([
    ['B', 9],
    ['A', 5],
    ['D', 5],
    ['C', -2],
  ]);
});

test('numbers with thousands separators rank by their whole value', async () => {
  const { model } = await loadRanking('town,people\nB,"870,000"\nA,"2,300,000"');

  expect(model.keys).toEqual(['A', 'B']);
});

test('ten rows are shown by default, and the subtitle gives the total', async () => {
  const { model } = await loadRanking(buildCsv('town,people', 25, (index) => [`Town ${index}`, index]));

  expect(model.rowIndexes).toEqual([24, 23, 22, 21, 20, 19, 18, 17, 16, 15]);
  expect(model.subtitle).toBe('Top 10 of 25');
});

test('an aggregate ranks groups', async () => {
  const { listTableRows } = await loadRanking('town,people\nA,5\nB,8\nA,5', { aggregate: 'sum' });

  expect(listTableRows()).toEqual([
    ['A', 10],
    ['B', 8],
  ]);
});

test('selectTopIndexes equals the start of a stable sort', () => {
  const valueList = fc.array(fc.option(fc.integer({ min: -8, max: 8 })), { maxLength: 120, size: 'max' });
  return fc.assert(
    fc.asyncProperty(valueList, fc.integer({ min: 1, max: 30 }), async (values, count) => {
      const sortedIndexes = [...values.keys()]
        .filter((index) => values[index] !== null)
        .sort((first, second) => values[second] - values[first]);
      expect(await selectTopIndexes(values, count)).toEqual(sortedIndexes.slice(0, count));
    }),
  );
});
