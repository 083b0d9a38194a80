import { bisectLeft, bisectRight, range } from 'd3-array';

import { DAY_MS, formatDay } from '../../../utils/formatDate';
import { formatCount } from '../../../utils/formatNumber';
import { ALL_TYPES } from '../chartConfig';
import { findMainValueColumn } from '../datasetProfile';
import { formatValue } from '../valueFormat';
import {
  AGGREGATE_CHOICES,
  buildSubtitle,
  describeAggregate,
  getAggregateFormat,
  resolveAggregate,
} from './aggregates';
import { buildBarTable } from './barModel';
import {
  countSpannedDays,
  findCategoryColumn,
  findNameColumn,
  isSchedule,
  listColumnIds,
} from './columnChoices';
import { computeDailyValues } from './dailyValues';
import { DATE_ROLE, defineChart, getXSort, OPTIONAL_VALUE_ROLE } from './defineChart';
import { AUTO_CHOICE, getNextPeriodStart, getPeriodStart } from './periods';

const STEP_COUNT = 5;
const MAX_STEP_SAMPLE_SIZE = 2000;

// Quantiles of the distinct values, so that neither an outlier nor a run of zeros takes over the scale.
function listStepMinimums(values, { min, max }) {
  const stride = Math.ceil(values.length / MAX_STEP_SAMPLE_SIZE);
  const sample = range(0, values.length, stride).map((index) => values[index] ?? min);
  const distinctValues = [...new Set([min, max, ...sample])].sort((first, second) => first - second);
  const stepCount = Math.min(STEP_COUNT, distinctValues.length);
  return range(stepCount).map(
    (step) => distinctValues[Math.floor((step * distinctValues.length) / stepCount)],
  );
}

/** Returns the colour step of `value`, from 0 to 4. Fewer than five distinct values spread over that range. */
export function getColorStep({ stepMinimums }, value) {
  if (stepMinimums.length === 1) return value === 0 ? 0 : STEP_COUNT - 2;
  const step = bisectRight(stepMinimums, value) - 1;
  return Math.round((step * (STEP_COUNT - 1)) / (stepMinimums.length - 1));
}

/** Returns the value of the day that starts at `day`, or null. */
export function getDayValue({ days, values }, day) {
  const index = bisectLeft(days, day);
  return days[index] === day ? values[index] : null;
}

/** Returns the `[startIndex, endIndex]` of the rows of `day` in `model.rows`. */
export function findDayRows({ rows }, day) {
  return [bisectLeft(rows.dates, day), bisectLeft(rows.dates, day + DAY_MS)];
}

function listMonths(days, values) {
  const months = [];
  let nextMonth = -Infinity;
  days.forEach((day, index) => {
    if (day < nextMonth || values[index] === null) return;
    const month = getPeriodStart('month', day);
    nextMonth = getNextPeriodStart('month', month);
    months.push(month);
  });
  return months;
}

async function buildChartModel({ config, fields }) {
  const { xColumnId: x, labelColumnId: label } = fields;
  const [y] = fields.yColumnIds;
  const name = y?.column.name ?? 'Events';
  const title = `${name} by day`;
  const aggregate = resolveAggregate(config.aggregate, y ? [y.column] : []);
  const daily = await computeDailyValues(x, y, aggregate, label?.values);
  if (daily.emptyMessage) return { title, emptyMessage: daily.emptyMessage };

  const { days, values, rows } = daily;
  const dimension = { column: x.column, period: 'day' };
  const shownAggregate = aggregate === 'count' || days.length < rows.dates.length ? aggregate : undefined;
  const valueFormat = getAggregateFormat(shownAggregate, y?.column, config.unit, values);
  const months = listMonths(days, values);
  const peakDay = formatDay(days[values.indexOf(daily.range.max)]);
  return {
    title,
    subtitle: buildSubtitle(valueFormat, describeAggregate(shownAggregate, dimension)),
    summary: `${title} over ${formatCount(months.length, 'month')}. The highest is ${formatValue(daily.range.max, valueFormat)} on ${peakDay}.`,
    notices: daily.notices,
    name,
    dimension,
    days,
    values,
    valueFormat,
    months,
    stepMinimums: listStepMinimums(values, daily.range),
    rows: {
      ...rows,
      labelColumn: label?.column,
      valueFormat: y && getAggregateFormat(undefined, y.column, config.unit, rows.values),
    },
  };
}

function suggestChart({ dateColumns: [dateColumn], rowCount }, { yColumnIds }) {
  if (dateColumn.distinctCount < 2) return null;
  if (yColumnIds.length === 0) return { score: 75 };
  const dayCount = countSpannedDays(dateColumn);
  const isDaily = dayCount >= 14 && rowCount >= dayCount / 2;
  return isDaily ? { score: dayCount <= 400 ? 52 : 40 } : null;
}

export const calendarChart = defineChart({
  type: 'calendar',
  label: 'Calendar',
  description: 'Values or events by day',
  icon: 'calendar-outline',
  roles: [
    DATE_ROLE,
    { ...OPTIONAL_VALUE_ROLE, noneLabel: 'Number of events' },
    { key: 'labelColumnId', label: 'Event name', accepts: ALL_TYPES, isOptional: true },
  ],
  options: [
    {
      key: 'aggregate',
      label: 'Each day shows',
      defaultValue: 'auto',
      choices: [AUTO_CHOICE, ...AGGREGATE_CHOICES],
      isAvailable: ({ config }) => config.yColumnIds?.length > 0,
    },
  ],
  getSort: getXSort,
  mapColumns: (profile) => ({
    xColumnId: profile.dateColumns[0]?.id,
    yColumnIds: isSchedule(profile) ? [] : listColumnIds(findMainValueColumn(profile)),
    labelColumnId:
      (findNameColumn(profile) ?? findCategoryColumn(profile, Infinity) ?? profile.textColumns[0])?.id ??
      null,
  }),
  suggestChart,
  buildChartModel,
  buildTable: ({ name, dimension, days, values, valueFormat }) =>
    buildBarTable({
      dimension: { column: dimension.column },
      keys: days,
      series: [{ name, values, valueFormat }],
    }),
});
