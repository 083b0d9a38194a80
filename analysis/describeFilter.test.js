import { describeFilter } from './describeFilter';

const COLUMNS = [{ id: 'c', name: 'score' }];

test.each([
  [{ operator: 'gt', value: '50' }, 'score > 50'],
  [{ operator: 'between', value: '1', value2: '5' }, 'score between 1 and 5'],
  [{ operator: 'contains', value: '5' }, 'score contains “5”'],
  [{ operator: 'eq', value: '' }, 'score is empty'],
  [{ columnId: 'removed', operator: 'lt', value: '2' }, 'A removed column < 2'],
])('describes %j as %s', (condition, expected) => {
  expect(describeFilter(COLUMNS, { conditions: [{ columnId: 'c', ...condition }] })).toBe(expected);
});

test('names the text search after the conditions', () => {
  const filter = { conditions: [{ columnId: 'c', operator: 'eq', value: '7' }], text: 'red' };
  expect(describeFilter(COLUMNS, filter)).toBe('score = 7, any column contains “red”');
});
