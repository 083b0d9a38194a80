import { buildCsv, loadChart } from '../../../tests/support/chartModels';

const WIDE_CSV = 'day,gold,oil\n2024-01-01,50,\n2024-01-02,200,80\n2024-01-03,250,60';
const LONG_CSV =
  'day,shop,sales\n2024-01-05,North,1\n2024-01-20,North,2\n2024-01-20,South,10\n2024-03-01,South,-4';
const WIDE_CONFIG = { xColumnId: 'day', yColumnIds: ['gold', 'oil'] };
const LONG_CONFIG = { xColumnId: 'day', yColumnIds: ['sales'], groupColumnId: 'shop' };

const getValuesByName = ({ series }) =>
  Object.fromEntries(series.map(({ name, yValues, values }) => [name, yValues ?? values]));

test('each value column is a line', async () => {
  const { model } = await loadChart(WIDE_CSV, 'multiple', WIDE_CONFIG);

  expect(getValuesByName(model)).toEqual({ gold: [50, 200, 250], oil: [null, 80, 60] });
});

test('rebasing sets every line to 100 on the first date that they share', async () => {
  const { model } = await loadChart(WIDE_CSV, 'multiple', { ...WIDE_CONFIG, isRebased: true });

  expect(getValuesByName(model)).toEqual({ gold: [25, 100, 125], oil: [null, 100, 75] });
  expect(model.subtitle).toBe('2 Jan 2024 = 100');
});

test('rebasing leaves out a line that starts at zero, with a notice', async () => {
  const { model } = await loadChart('day,gold,oil\n2024-01-01,5,0\n2024-01-02,6,1', 'multiple', {
    ...WIDE_CONFIG,
    isRebased: true,
  });

  expect(Object.keys(getValuesByName(model))).toEqual(['gold']);
  expect(model.notices).toEqual([expect.stringContaining('“oil” is left out')]);
});

test('a split column gives a line for each group, and the table lines them up by date', async () => {
  const { model, listTableRows } = await loadChart(LONG_CSV, 'multiple', LONG_CONFIG);

  expect(model.series.map(({ name }) => name)).toEqual(['South', 'North']);
  expect(listTableRows()).toEqual([
    [Date.UTC(2024, 0, 5), null, 1],
    [Date.UTC(2024, 0, 20), 10, 2],
    [Date.UTC(2024, 2, 1), -4, null],
  ]);
});

test('of nine groups the six largest are drawn, with a notice', async () => {
  const csv = buildCsv('day,shop,sales', 9, (index) => ['2024-01-01', `Shop ${index}`, index]);

  const { model } = await loadChart(csv, 'multiple', LONG_CONFIG);

  expect(model.series.map(({ name }) => name)).toEqual([8, 7, 6, 5, 4, 3].map((index) => `Shop ${index}`));
  expect(model.notices).toEqual(['“shop” has 9 groups. The 6 with the largest totals are drawn.']);
});

test('bars by month keep a position for a month without rows', async () => {
  const { listTableRows } = await loadChart(LONG_CSV, 'multiple', {
    ...LONG_CONFIG,
    style: 'grouped',
    period: 'month',
  });

  expect(listTableRows()).toEqual([
    ['Jan 2024', 10, 3],
    ['Feb 2024', null, null],
    ['Mar 2024', -4, null],
  ]);
});

test('stacks reach the total of each sign', async () => {
  const { model } = await loadChart(LONG_CSV, 'multiple', {
    ...LONG_CONFIG,
    style: 'stacked',
    period: 'month',
  });

  expect(model.domain).toEqual([-4, 13]);
});

test('text on x gives grouped bars', async () => {
  const { model } = await loadChart('mine,gold,oil\nEast,1,2\nWest,3,4', 'multiple', {
    ...WIDE_CONFIG,
    xColumnId: 'mine',
  });

  expect(model.form).toBe('bars');
  expect(getValuesByName(model)).toEqual({ gold: [1, 3], oil: [2, 4] });
});

test('too many periods for bars ask for a longer one', async () => {
  const csv = 'day,gold,oil\n2020-01-01,1,2\n2024-01-01,3,4';

  const { model } = await loadChart(csv, 'multiple', { ...WIDE_CONFIG, style: 'grouped', period: 'day' });

  expect(model.emptyMessage).toContain('Group the dates by a longer period');
});
