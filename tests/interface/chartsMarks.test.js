import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { countExportPages } from '../../components/charts/renderers';
import { createScatterPlot, samplePoints } from '../../components/charts/standard/scatterPlot';
import { DAY_MS, formatIsoDate, getLocalToday } from '../../utils/formatDate';
import { buildCsv, loadChart } from '../support/chartModels';
import { getDay, renderChart, drawChart, tapAt, pressButton, getReadout } from '../support/chartDrawing';

describe('categories', () => {
  const CONFIG = { xColumnId: 'name', groupColumnId: 'name', labelColumnId: 'name', yColumnIds: ['n'] };
  const buildItems = (count) => buildCsv('name,n', count, (index) => [`I${index}`, count - index]);

  test.each([
    [6, 0],
    [7, 7],
  ])('%i short texts on x give %i horizontal bars', async (count, expectedRowCount) => {
    await drawChart(buildItems(count), 'single', CONFIG);

    expect(screen.queryAllByRole('button', { name: /^I\d, / })).toHaveLength(expectedRowCount);
  });

  test('a ranked row opens its own row', async () => {
    const { onShowRows } = await drawChart('name,n\nA,1\nB,5', 'ranking', CONFIG);

    pressButton('B, 5');
    pressButton('Show row');

    expect(onShowRows).toHaveBeenCalledWith({ rowIndex: 1 });
  });

  test('beyond seven slices the smallest share one arc, and the legend still names them', async () => {
    await drawChart(buildItems(9), 'pie', CONFIG);

    expect(screen.getAllByTestId('pie-arc')).toHaveLength(7);
    expect(screen.getByRole('button', { name: 'I8, 1, 2.2%' })).toBeOnTheScreen();
  });

  test('a tap on the ring selects that slice', async () => {
    await drawChart('name,n\nA,30\nB,70', 'pie', CONFIG);

    await tapAt(20, 100);

    expect(screen.getByRole('button', { name: 'A, 30, 30.0%', selected: true })).toBeOnTheScreen();
  });

  test('a long legend turns pages', async () => {
    await drawChart(buildItems(25), 'pie', CONFIG);

    pressButton('Next page');

    expect(screen.getByText('11–20 of 25')).toBeOnTheScreen();
    expect(screen.getByText('I10')).toBeOnTheScreen();
  });

  test('a summary chip asks for its aggregate', async () => {
    const onChangeConfig = jest.fn();
    await drawChart(buildItems(2), 'summary', CONFIG, { onChangeConfig });

    pressButton('Average');

    expect(onChangeConfig).toHaveBeenCalledWith({ aggregate: 'avg' });
  });

  test.each(['single', 'summary', 'pie', 'ranking', 'gantt'])(
    'the export pages of %s hold all 60 names',
    async (type) => {
      const csv = buildCsv('name,n,day', 60, (index) => [`Item ${index}`, index + 1, getDay(index)]);
      const { model } = await loadChart(csv, type, {
        ...CONFIG,
        groupColumnId: type === 'gantt' ? 'n' : 'name',
        startColumnId: 'day',
        topN: 100,
      });

      const names = range(countExportPages(model)).flatMap((pageIndex) => {
        renderChart(model, { mode: 'export', width: 600, pageIndex });
        return screen.getAllByText(/^Item \d+$/).map(({ props }) => props.children);
      });

      expect(countExportPages(model)).toBeGreaterThan(1);
      expect(names.sort()).toEqual(
        range(60)
          .map((index) => `Item ${index}`)
          .sort(),
      );
    },
  );
});

describe('Gantt', () => {
  const CONFIG = { labelColumnId: 'task', startColumnId: 'start', endColumnId: 'end' };
  const CSV = 'task,start,end\nPaint,2024-01-01,2024-01-03\nWire,2024-01-09,2024-01-02\nOpen,2024-01-10,';

  test('a blank end is a diamond, and an invalid task has no bar', async () => {
    await drawChart(CSV, 'gantt', CONFIG);

    expect(screen.getAllByTestId(/^(task-bar|milestone)$/).map(({ props }) => props.testID)).toEqual([
      'task-bar',
      'milestone',
    ]);
  });

  test('an invalid task is listed, and opens its row', async () => {
    const { onShowRows } = await drawChart(CSV, 'gantt', CONFIG);

    pressButton('“Wire” ends 2 Jan 2024, before it starts on 9 Jan 2024');

    expect(onShowRows).toHaveBeenCalledWith({ rowIndex: 1 });
  });

  test('a plan that spans today has a today line', async () => {
    const [start, end] = [-5, 5].map((offset) => formatIsoDate(getLocalToday() + offset * DAY_MS));

    await drawChart(`task,start,end\nPaint,${start},${end}`, 'gantt', CONFIG);

    expect(screen.getByTestId('today-line')).toBeOnTheScreen();
  });

  test.each(['card', 'fullScreen'])('of 5,000 tasks the %s mode mounts only a screenful', async (mode) => {
    await drawChart(
      buildCsv('task,start,end', 5000, (index) => [`Task ${index}`, getDay(index), getDay(index + 9)]),
      'gantt',
      CONFIG,
      { mode },
    );

    expect((await screen.findAllByTestId('task-bar')).length).toBeLessThan(50);
  });
});

describe('calendar', () => {
  const CSV = 'day,event\n2024-01-05,Dentist\n2024-03-02,Market\n2024-03-02,Concert';
  const CONFIG = { xColumnId: 'day', yColumnIds: [], labelColumnId: 'event' };

  test('it opens on the latest month, and skips months without data', async () => {
    await drawChart(CSV, 'calendar', CONFIG);
    expect(screen.getByText('March 2024')).toBeOnTheScreen();

    pressButton('Previous month');

    expect(screen.getByText('January 2024')).toBeOnTheScreen();
  });

  test('a tap on a day lists its rows', async () => {
    await drawChart(CSV, 'calendar', CONFIG);

    pressButton('2 Mar 2024, 2');

    expect(screen.getAllByText(/^(Dentist|Market|Concert)$/).map(({ props }) => props.children)).toEqual([
      'Market',
      'Concert',
    ]);
  });
});

describe('scatter and histogram', () => {
  test('a tap selects the nearest point, which opens its row', async () => {
    const { onShowRows } = await drawChart('x,y\n1,\n1,1\n9,9\n5,2', 'scatter', {
      xColumnId: 'x',
      yColumnIds: ['y'],
    });

    await tapAt(380, 0);
    pressButton('Show row');

    expect(onShowRows).toHaveBeenCalledWith({ rowIndex: 2 });
  });

  test('sampling a scatter keeps its outlier', async () => {
    const csv = buildCsv('x,y', 12_000, (index) => [index % 97, index === 7777 ? 1e6 : index % 89]);
    const { model } = await loadChart(csv, 'scatter', { xColumnId: 'x', yColumnIds: ['y'] });

    const indexes = samplePoints(model, createScatterPlot(model).xDomain, 5000);

    expect(indexes.length).toBeLessThanOrEqual(5000);
    expect(indexes).toContain(7777);
  });

  test('a tap on a histogram bar gives its range and count', async () => {
    await drawChart('y\n1\n2\n2\n3', 'histogram', { yColumnIds: ['y'] });

    await tapAt(380);

    expect(getReadout().getByText('3')).toBeOnTheScreen();
    expect(getReadout().getByText('1 row')).toBeOnTheScreen();
  });
});
