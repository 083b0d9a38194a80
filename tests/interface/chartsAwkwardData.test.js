import { screen } from '@testing-library/react-native';

import { buildCsv, loadChart } from '../support/chartModels';
import { getDay, renderChart, drawChart } from '../support/chartDrawing';

const HEADER = 'name,day,end,a,b';
const CHARTS = [
  ['single', { xColumnId: 'day', yColumnIds: ['a'] }],
  ['single', { xColumnId: 'b', yColumnIds: ['a'] }],
  ['single', { xColumnId: 'name', yColumnIds: ['a'] }],
  ['multiple', { xColumnId: 'day', yColumnIds: ['a', 'b'], isRebased: true }],
  ['multiple', { xColumnId: 'day', yColumnIds: ['a'], groupColumnId: 'name', style: 'stacked' }],
  ['multiple', { xColumnId: 'name', yColumnIds: ['a', 'b'], style: 'grouped' }],
  ['summary', { groupColumnId: 'name', yColumnIds: ['a'] }],
  ['pie', { groupColumnId: 'name', yColumnIds: ['a'] }],
  ['ranking', { labelColumnId: 'name', yColumnIds: ['a'] }],
  ['yearly', { xColumnId: 'day', yColumnIds: ['a'] }],
  ['gantt', { labelColumnId: 'name', startColumnId: 'day', endColumnId: 'end' }],
  ['calendar', { xColumnId: 'day', yColumnIds: ['a'] }],
  ['scatter', { xColumnId: 'b', yColumnIds: ['a'] }],
  ['histogram', { yColumnIds: ['a'] }],
];
const buildRows = (values, getName = (index) => `Row ${index}`) =>
  buildCsv(HEADER, values.length, (index) => [
    getName(index),
    getDay(index),
    getDay(values.length - 1 - index),
    values[index],
    values[0],
  ]);

test.each([
  ['one point', buildRows([5])],
  ['only zeros', buildRows([0, 0])],
  ['equal negative values', buildRows([-3, -3, -3])],
  ['values from 1e-9 to 1e15', buildRows(['1e-9', '1e15', '-1e15'])],
  ['values near the limits of a double', buildRows(['1.7e308', '-1.7e308', '1.7e308'])],
  ['values too small to subtract', buildRows(['5e-324', '1e-323', 0])],
  ['very long labels', buildRows([1, 2], (index) => `${'Long label '.repeat(200)}${index}`)],
])('%s draw without NaN in every type and mode', async (_, csv) => {
  for (const [type, config] of CHARTS) {
    const { model } = await loadChart(csv, type, config);
    for (const mode of model.emptyMessage ? ['card'] : ['card', 'fullScreen', 'thumbnail', 'export']) {
      const { root, unmount } = renderChart(model, { mode });
      const attributes = root
        .findAll((node) => typeof node.type === 'string')
        .flatMap(({ props }) => Object.values(props));
      const faults = attributes.filter(
        (value) => ['string', 'number'].includes(typeof value) && /NaN|Infinity|undefined/.test(value),
      );
      expect({ type, mode, faults }).toEqual({ type, mode, faults: [] });
      unmount();
    }
  }
});

test('a filter that matches no rows gives every type a message', async () => {
  for (const [type, config] of CHARTS) {
    const { model } = await loadChart(buildRows([1, 2]), type, config, {
      columnId: 'a',
      operator: 'gt',
      value: '9',
    });
    expect(model.emptyMessage).toBe('There are no rows to draw.');
  }
});

test('rows without any value give every type with values a message', async () => {
  const filter = { columnId: 'a', operator: 'eq', value: '' };
  for (const [type, config] of CHARTS.filter(([chartType]) => chartType !== 'gantt')) {
    const { model } = await loadChart(buildRows([1, '', '']), type, { ...config, yColumnIds: ['a'] }, filter);
    expect({ type, message: model.emptyMessage }).toEqual({
      type,
      message: expect.stringContaining('“a”'),
    });
  }
});

test('an all-empty column gives a message and no path', async () => {
  const { model } = await drawChart('x,y\na,\nb,', 'single', { xColumnId: 'x', yColumnIds: ['y'] });

  expect(screen.getByText(model.emptyMessage)).toBeOnTheScreen();
  expect(screen.queryByTestId(/^series-/)).toBeNull();
});
