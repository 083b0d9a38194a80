import { act, render, screen } from '@testing-library/react-native';
import { range, sum } from 'd3-array';

import { buildValueAxis } from '../../analysis/charts/axes';
import InteractivePlot from '../../components/charts/InteractivePlot';
import LineCursor from '../../components/charts/standard/LineCursor';
import LineMarks from '../../components/charts/standard/LineMarks';
import { createLinePlot } from '../../components/charts/standard/linePlot';
import { buildCsv, loadChart } from '../support/chartModels';
import {
  getDay,
  playSelectionHaptic,
  Providers,
  drawChart,
  fireGesture,
  tapAt,
  scrubTo,
  pinchAt,
  pressButton,
  getReadout,
} from '../support/chartDrawing';

const countLinePoints = () =>
  sum(screen.getAllByTestId('series-line'), ({ props }) => props.d.split(/[ML]/).length - 1);

beforeEach(() => playSelectionHaptic.mockClear());

const CONFIG = { xColumnId: 'day', yColumnIds: ['price'] };
const SHORT_CSV = 'day,price\n2024-01-01,10\n2024-01-02,1234.5\n2024-01-03,30';
const LONG_CSV = buildCsv('day,price', 12_000, (index) => [getDay(index), index % 50]);

test('scrubbing snaps the readout to the nearest point', async () => {
  await drawChart(SHORT_CSV, 'single', { ...CONFIG, unit: 'kg' });

  await scrubTo(200);

  expect(getReadout().getByText('2 Jan 2024')).toBeOnTheScreen();
  expect(getReadout().getByText('1,234.5 kg')).toBeOnTheScreen();
});

test('a tap plays the selection haptic, and a drag does not', async () => {
  await drawChart(SHORT_CSV, 'single', CONFIG);

  await scrubTo(200);
  await tapAt(0);

  expect(playSelectionHaptic).toHaveBeenCalledTimes(1);
});

test('"Show rows" gives the condition of the tapped point', async () => {
  const { onShowRows } = await drawChart(SHORT_CSV, 'single', CONFIG);

  await tapAt(0);
  pressButton('Show rows');

  expect(onShowRows).toHaveBeenCalledWith({
    conditions: [expect.objectContaining({ operator: 'eq', value: '2024-01-01' })],
  });
});

test('scrubbing renders neither the series nor the screen again', async () => {
  const { model } = await loadChart(LONG_CSV, 'single', CONFIG);
  const lines = [{ ...model.series[0], color: 'black' }];
  const plot = createLinePlot({
    ...model,
    lines,
    buildXAxis: buildValueAxis,
    describeX: (x) => ({ title: String(x) }),
  });
  const Marks = jest.fn(LineMarks);
  const Cursor = jest.fn(LineCursor);
  const Screen = jest.fn(() => (
    <InteractivePlot
      model={model}
      mode="card"
      width={390}
      height={200}
      plot={plot}
      Marks={Marks}
      Cursor={Cursor}
    />
  ));
  render(<Screen />, { wrapper: Providers });

  for (const x of [100, 150, 200, 250]) await scrubTo(x);

  expect([Screen, Marks, Cursor].map(({ mock }) => mock.calls.length)).toEqual([1, 1, 4]);
});

test('a missing value breaks the line', async () => {
  await drawChart(
    buildCsv('day,price', 5, (index) => [getDay(index), index === 2 ? '' : index]),
    'single',
    CONFIG,
  );

  expect(screen.getByTestId('series-line').props.d.match(/M/g)).toHaveLength(2);
});

test('35 years stay within 5,000 points and show the badge', async () => {
  await drawChart(
    buildCsv('day,price', 12_780, (index) => [getDay(index), index % 50]),
    'yearly',
    CONFIG,
  );

  expect(screen.getAllByTestId('series-line')).toHaveLength(35);
  expect(countLinePoints()).toBeLessThanOrEqual(5000);
  expect(screen.getByText('sampled')).toBeOnTheScreen();
});

test('a pinch resamples, so that every row in view is drawn', async () => {
  await drawChart(LONG_CSV, 'single', CONFIG, { mode: 'fullScreen' });

  await pinchAt(200, 100);

  // A hundredth of 12,000 rows, and the points that lead out of view.
  expect(Math.abs(countLinePoints() - 122)).toBeLessThanOrEqual(1);
});

test('a drag pans a zoomed chart, and stops at its first row', async () => {
  await drawChart(LONG_CSV, 'single', CONFIG, { mode: 'fullScreen' });
  pressButton('Zoom in');
  await act(async () => {});

  await fireGesture('pan', [{ translationX: 0 }, { translationX: 5000 }]);
  await tapAt(0);

  expect(getReadout().getByText('1 Jan 2024')).toBeOnTheScreen();
});

test('"Reset zoom" restores the whole line', async () => {
  await drawChart(LONG_CSV, 'single', CONFIG, { mode: 'fullScreen' });
  const fullPath = screen.getByTestId('series-line').props.d;
  await pinchAt(200, 100);

  pressButton('Reset zoom');

  expect(screen.getByTestId('series-line').props.d).toBe(fullPath);
});

test('a legend chip hides its line and stores the choice', async () => {
  const onChangeConfig = jest.fn();
  const csv = 'day,Northern shop,Southern shop\n2024-01-01,1,2\n2024-01-02,3,4';
  await drawChart(
    csv,
    'multiple',
    { ...CONFIG, yColumnIds: ['Northern shop', 'Southern shop'] },
    { onChangeConfig },
  );

  pressButton('Southern shop');

  expect(screen.getAllByTestId('series-line')).toHaveLength(1);
  expect(onChangeConfig).toHaveBeenCalledWith({ hiddenSeriesNames: ['Southern shop'] });
});

test('a year chip adds its year to the readout', async () => {
  await drawChart(
    buildCsv('day,price', 7, (index) => [`${2018 + index}-06-01`, 70 + index]),
    'yearly',
    CONFIG,
  );
  expect(getReadout().queryByText('2018')).toBeNull();

  pressButton('2018');

  expect(getReadout().getByText('70')).toBeOnTheScreen();
});

test('end labels of equal lines do not overlap', () => {
  const lines = range(4).map((index) => ({ xValues: [0, 1], yValues: [9, 0], endLabel: `Line ${index}` }));
  const plot = createLinePlot({ lines, xDomain: [0, 1], buildXAxis: buildValueAxis });

  const { endLabels, bottom } = plot.layOut({ width: 300, height: 200, hasLabels: true, domain: [0, 1] });

  expect(endLabels.map(({ y }) => bottom - y)).toEqual([39, 26, 13, 0]);
});
