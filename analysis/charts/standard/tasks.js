import { DAY_MS, formatDate } from '../../../utils/formatDate';
import { createValueParser, isEmptyCell } from '../../values';
import { formatKey } from './dimension';
import { forEachSlice } from './slices';

// A task is `{ position, start, end, barEnd }`. `position` indexes the arrays of a Gantt model, and
// a null `end` is a milestone.

// Returns the end that `cell` gives a task that starts at `start`, or the `problem` with it.
function createEndReader(column) {
  const parseDate = column && createValueParser(column);
  return function readEnd(start, cell) {
    if (start === null) return { problem: 'noStart' };
    if (!column || isEmptyCell(cell, column)) return { end: null, barEnd: start };
    const end = parseDate(cell);
    if (end === null) return { problem: 'unreadableEnd' };
    // An end without a time includes its whole day.
    const isWholeDay = end % DAY_MS === 0 && !cell.includes(':');
    const barEnd = isWholeDay ? end + DAY_MS : end;
    const isBeforeStart = isWholeDay ? barEnd <= start : end < start;
    return isBeforeStart ? { problem: 'endBeforeStart', end } : { end, barEnd };
  };
}

/** Returns the valid `tasks` of two fields with their `min`, `max` and `lastDate`, and the `invalidTasks`. */
export async function readTasks(start, end) {
  const readEnd = createEndReader(end?.column);
  const result = { tasks: [], invalidTasks: [], min: Infinity, max: -Infinity, lastDate: -Infinity };
  await forEachSlice(start.values.length, (startIndex, endIndex) => {
    for (let position = startIndex; position < endIndex; position += 1) {
      const task = readEnd(start.values[position], end?.values[position]);
      task.position = position;
      task.start = start.values[position];
      (task.problem ? result.invalidTasks : result.tasks).push(task);
      if (task.problem) continue;
      if (task.start < result.min) result.min = task.start;
      if (task.barEnd > result.max) result.max = task.barEnd;
      result.lastDate = Math.max(result.lastDate, task.end ?? task.start);
    }
  });
  return result;
}

/** Returns the user's text for why `task`, one of a model's `invalidTasks`, is left out. */
export function describeTaskProblem({ problem, start, end }) {
  if (problem === 'noStart') return 'has no start date';
  if (problem === 'unreadableEnd') return 'has an end that is not a date';
  return `ends ${formatDate(end)}, before it starts on ${formatDate(start)}`;
}

export function getTaskName({ labelColumn, labels }, task) {
  return formatKey({ column: labelColumn }, labels[task.position]);
}

/** Returns the index of the group of `task`, which is 0 in a chart without groups. */
export function getTaskGroupIndex({ groups }, task) {
  return groups?.groupIndexes[task.position] ?? 0;
}

export function getTaskGroupName(model, task) {
  return model.groups && formatKey(model.groups.dimension, model.groups.keys[getTaskGroupIndex(model, task)]);
}
