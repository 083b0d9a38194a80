import { alignDecimals, getValueFormat } from '../valueFormat';
import { PERIOD_CHOICES } from './periods';

export const AGGREGATE_CHOICES = [
  { value: 'sum', label: 'Sum' },
  { value: 'avg', label: 'Average' },
  { value: 'count', label: 'Count' },
  { value: 'min', label: 'Minimum' },
  { value: 'max', label: 'Maximum' },
];

export const EACH_ROW_CHOICE = { value: 'none', label: 'Each row' };

const TOTAL_NAME_PATTERN =
  /total|amount|revenue|sales|profit|income|cost|spen[dt]|count\b|quantity|qty|units|volume|population|people|visit|orders|votes|precip|rain|hours|^value$|^(19|20)\d\d$/i;
const RATE_NAME_PATTERN = /price|rate|ratio|percent|average|avg|mean|\bper\b|%/i;

/** Whether the name of `column` suggests that its values add up, as sales do and prices do not. */
export function isAdditive({ name, format }) {
  return TOTAL_NAME_PATTERN.test(name) && !RATE_NAME_PATTERN.test(name) && !format.isPercent;
}

/** Returns the aggregate that `choice` means for the value `columns`. Without any, rows are counted. */
export function resolveAggregate(choice, columns) {
  if (columns.length === 0) return 'count';
  if (AGGREGATE_CHOICES.some(({ value }) => value === choice)) return choice;
  return columns.every(isAdditive) ? 'sum' : 'avg';
}

export function getAggregateLabel(aggregate) {
  return AGGREGATE_CHOICES.find(({ value }) => value === aggregate).label;
}

/** Returns "Sum per month" or "Average per City", or undefined without `aggregate`. */
export function describeAggregate(aggregate, { column, period }) {
  return aggregate && `${getAggregateLabel(aggregate)} per ${period ?? column.name}`;
}

/** Returns the format of `values`, which are `aggregate` of `column`, or its own values without `aggregate`. */
export function getAggregateFormat(aggregate, column, unit, values) {
  if (aggregate === 'count') return { ...getValueFormat(), isInteger: true };
  const isComputed = aggregate === 'sum' || aggregate === 'avg';
  return alignDecimals(getValueFormat(column, unit), values, isComputed ? 'rounded' : 'full');
}

/** Joins the `parts` that exist, and the unit of `valueFormat` if it is a word, which ticks leave out. */
export function buildSubtitle(valueFormat, ...parts) {
  const unitPart = valueFormat.suffix.startsWith(' ') && `In${valueFormat.suffix}`;
  return [...parts, unitPart].filter(Boolean).join(' · ');
}

export function getColumnType(columns, columnId) {
  return columns.find(({ id }) => id === columnId)?.type;
}

/** Returns the option that groups the dates of the role `roleKey`. */
export function createPeriodOption(roleKey) {
  return {
    key: 'period',
    label: 'Group dates by',
    defaultValue: 'auto',
    choices: PERIOD_CHOICES,
    isAvailable: ({ config, columns }) =>
      getColumnType(columns, config[roleKey]) === 'date' && config.aggregate !== 'none',
  };
}
