import { mean } from 'd3-array';

import { DAY_MS, formatDay } from '../../../utils/formatDate';
import { formatCount } from '../../../utils/formatNumber';
import { ALL_TYPES } from '../chartConfig';
import { findColumnByName } from '../datasetProfile';
import { describeSkippedRows } from '../notices';
import { findCategoryColumn, findNameColumn } from './columnChoices';
import { defineChart } from './defineChart';
import { groupRows } from './grouping';
import { getTaskGroupName, getTaskName, readTasks } from './tasks';

const START_NAME_PATTERN = /start|begin|from|d[ée]but|anfang|inicio/i;
const END_NAME_PATTERN = /(\b|_)end|finish|due|until|deadline|^to$|\bfin\b/i;
const MAX_SUGGESTED_TASK_COUNT = 5000;

async function buildChartModel({ fields, rowIndexes, datasetName }) {
  const { labelColumnId: label, startColumnId: start, endColumnId: end, groupColumnId: group } = fields;
  const title = `${datasetName} timeline`;
  const { tasks, invalidTasks, min, max, lastDate } = await readTasks(start, end);
  if (start.values.every((value) => value === null))
    return { title, emptyMessage: `“${start.column.name}” has no dates. Choose another column.` };

  const hasTasks = tasks.length > 0;
  const subtitle = [
    formatCount(tasks.length, 'task'),
    hasTasks && `${formatDay(min)} to ${formatDay(lastDate)}`,
  ].filter(Boolean);
  return {
    title,
    subtitle: subtitle.join(' · '),
    summary: `${title}, ${subtitle.join(', ')}.`,
    notices: describeSkippedRows(invalidTasks.length, 'with unusable dates'),
    domain: hasTasks ? [min, max] : null,
    tasks,
    invalidTasks,
    labelColumn: label.column,
    labels: label.values,
    groups: group && (await groupRows(group)),
    rowIndexes,
  };
}

function buildTable(model) {
  const groupColumns = model.groups ? [{ name: model.groups.dimension.column.name, type: 'text' }] : [];
  return {
    columns: [
      { name: model.labelColumn.name, type: 'text' },
      { name: 'Start', type: 'date' },
      { name: 'End', type: 'date' },
      {
        name: 'Days',
        type: 'number',
        valueFormat: { scale: 1, prefix: '', suffix: '', precision: 'rounded' },
      },
      ...groupColumns,
    ],
    rowCount: model.tasks.length,
    getRow(index) {
      const task = model.tasks[index];
      const dayCount = task.end === null ? null : (task.barEnd - task.start) / DAY_MS;
      const groupCells = model.groups ? [getTaskGroupName(model, task)] : [];
      return [getTaskName(model, task), task.start, task.end, dayCount, ...groupCells];
    },
  };
}

function mapColumns(profile) {
  const dateColumns = [...profile.dateColumns].sort(
    (first, second) => mean(first.sampleValues) - mean(second.sampleValues),
  );
  const namedEndColumn = findColumnByName(dateColumns, END_NAME_PATTERN);
  const startColumn =
    findColumnByName(dateColumns, START_NAME_PATTERN) ??
    dateColumns.find((column) => column !== namedEndColumn) ??
    namedEndColumn;
  const otherColumns = dateColumns.filter((column) => column !== startColumn);
  const labelColumn =
    findColumnByName(
      profile.textColumns.filter(({ isIdentifier }) => !isIdentifier),
      /task|activity/i,
    ) ??
    findNameColumn(profile) ??
    profile.textColumns[0] ??
    profile.columns[0];
  const groupColumn = findCategoryColumn(profile, 7);
  return {
    labelColumnId: labelColumn.id,
    startColumnId: startColumn?.id,
    endColumnId: (findColumnByName(otherColumns, END_NAME_PATTERN) ?? otherColumns[0])?.id ?? null,
    groupColumnId: groupColumn && groupColumn !== labelColumn ? groupColumn.id : null,
  };
}

function suggestChart(profile, { startColumnId, endColumnId }) {
  if (!endColumnId || profile.textColumns.length === 0 || profile.rowCount > MAX_SUGGESTED_TASK_COUNT)
    return null;
  const getName = (columnId) => profile.columns.find(({ id }) => id === columnId).name;
  if (START_NAME_PATTERN.test(getName(startColumnId)) && END_NAME_PATTERN.test(getName(endColumnId)))
    return { score: 95 };
  return findNameColumn(profile) && profile.rowCount <= 200 ? { score: 60 } : null;
}

export const ganttChart = defineChart({
  type: 'gantt',
  label: 'Gantt',
  description: 'Tasks on a timeline',
  icon: 'reorder-four-outline',
  roles: [
    { key: 'labelColumnId', label: 'Task', accepts: ALL_TYPES },
    { key: 'groupColumnId', label: 'Colour by', accepts: ALL_TYPES, isOptional: true },
    { key: 'startColumnId', label: 'Start', accepts: ['date'] },
    // The text tells a blank end, which is a milestone, from one that is not a date.
    {
      key: 'endColumnId',
      label: 'End',
      accepts: ['date'],
      isOptional: true,
      noneLabel: 'None (milestones)',
      readsText: true,
    },
  ],
  options: [{ key: 'sortsByStart', label: 'Sort by start date', defaultValue: false }],
  hasUnit: false,
  needsRowIndexes: true,
  getSort: ({ config }) => (config.sortsByStart ? { columnId: config.startColumnId } : undefined),
  mapColumns,
  suggestChart,
  buildChartModel,
  buildTable,
});
