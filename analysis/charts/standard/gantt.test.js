import { loadChart } from '../../../tests/support/chartModels';
import { describeTaskProblem } from './tasks';

// Enough good rows for the columns to count as dates beside one bad cell.
const FILLER = 'Filler,2024-02-01,2024-02-02\n'.repeat(10);

const loadGantt = (lines, config) =>
  loadChart(`task,start,end\n${lines}\n${FILLER}`, 'gantt', {
    labelColumnId: 'task',
    startColumnId: 'start',
    endColumnId: 'end',
    ...config,
  });

test.each([
  ['an end without a time includes its day', '2024-01-01,2024-01-03', 3],
  ['a task that starts and ends on one date lasts a day', '2024-01-01,2024-01-01', 1],
  ['an end with a time is exact, even at midnight', '2024-01-01 12:00,2024-01-02 00:00', 0.5],
  ['a start during the end day is valid', '2024-01-01 18:00,2024-01-01', 0.25],
  ['a blank end is a milestone without a duration', '2024-01-01,', null],
])('%s', async (_, dates, expectedDayCount) => {
  const { listTableRows } = await loadGantt(`Paint,${dates}`);

  const [name, , , dayCount] = listTableRows()[0];
  expect([name, dayCount]).toEqual(['Paint', expectedDayCount]);
});

test.each([
  ['2024-01-05,2024-01-04', 'ends 4 Jan 2024, before it starts on 5 Jan 2024'],
  ['2024-01-05,soon', 'has an end that is not a date'],
  [',2024-01-04', 'has no start date'],
])('a task with the dates %s is left out and flagged', async (dates, expectedProblem) => {
  const { model } = await loadGantt(`Paint,${dates}`);

  expect(model.tasks).toHaveLength(10);
  expect(model.invalidTasks.map(describeTaskProblem)).toEqual([expectedProblem]);
});

test('the timeline runs from the first start to the end of the last day', async () => {
  const { model } = await loadGantt('Paint,2024-01-10,2024-01-11');

  expect(model.domain).toEqual([Date.UTC(2024, 0, 10), Date.UTC(2024, 1, 3)]);
  expect(model.subtitle).toBe('11 tasks · 10 Jan 2024 to 2 Feb 2024');
});

test('sorted by start, each task still opens its own row', async () => {
  const { model } = await loadGantt('Late,2024-03-01,\nEarly,2024-01-01,', { sortsByStart: true });

  expect(model.rowIndexes[model.tasks[0].position]).toBe(1);
});
