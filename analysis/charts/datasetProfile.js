import { greatest } from 'd3-array';

import { createValueParser } from '../values';

const IDENTIFIER_NAME_PATTERN =
  /(^|[^a-z])(id|no|nr|num|number|idx|code|key|sku|zip|postcode|phone|epoch|#)\.?$|^id[^a-z]|^((row )?index|rank|position|month|day|week|weekday|quarter|hour)$/i;
const CAMEL_CASE_IDENTIFIER_PATTERN = /[a-z](Id|ID|No|Number|Code|Key)$/;
// Drawn lottery numbers and serial numbers label things as ids do.
const NUMBERED_LABEL_PATTERN = /^(ball|bola|boule|[eé]toile|star|number)[ _]?\d+$|\bball\b|n[uú]m[eé]ro/i;
const YEAR_NAME_PATTERN = /(^|[^a-z])(year|yr|jahr|ann[eé]e|a[nñ]o)$/i;
const TIME_NAME_PATTERN = /^(date|datum|data|fecha|time|timestamp)$/i;
const MIN_PACKED_TIME = 10_000;
const MIN_SEQUENCE_LENGTH = 10;
const MIN_FILLED_RATIO = 0.5;

/** Whether the name of `column` marks its values as labels, such as ids, codes or month numbers. */
export function hasIdentifierName({ name }) {
  return [IDENTIFIER_NAME_PATTERN, CAMEL_CASE_IDENTIFIER_PATTERN, NUMBERED_LABEL_PATTERN].some((pattern) =>
    pattern.test(name),
  );
}

// A row counter advances exactly as the row index does, up or down.
function isRowCounter(values, rows) {
  if (values.length < MIN_SEQUENCE_LENGTH) return false;
  const step = (values[1] - values[0]) / (rows[1].index - rows[0].index);
  return (
    Math.abs(step) === 1 &&
    values.every((value, index) => value === values[0] + step * (rows[index].index - rows[0].index))
  );
}

// Banks and loggers write dates and times as integers, such as 20240115 and 142357.
function holdsPackedTimes({ name }, values) {
  return (
    TIME_NAME_PATTERN.test(name) &&
    values.every((value) => Number.isInteger(value) && value >= MIN_PACKED_TIME)
  );
}

function profileColumn(column, rows) {
  const parseValue = column.type === 'text' ? (cell) => cell.trim() || null : createValueParser(column);
  const values = rows.map(({ cells }) => parseValue(cells[column.index] ?? ''));
  const sampleValues = values.filter((value) => value !== null);
  const isYear = column.type === 'number' && YEAR_NAME_PATTERN.test(column.name);
  const holdsLabels =
    column.type === 'number' && (isRowCounter(values, rows) || holdsPackedTimes(column, sampleValues));
  return {
    ...column,
    sampleValues,
    filledRatio: sampleValues.length / Math.max(1, rows.length),
    distinctCount: new Set(sampleValues).size,
    isYear,
    isIdentifier: !isYear && (hasIdentifierName(column) || holdsLabels),
  };
}

/**
 * Describes a dataset from `rows`, an evenly spaced sample that includes its first and last row.
 * Each column gains its non-empty `sampleValues` and facts about them. `valueColumns` are the
 * numbers worth plotting, `categoryColumns` the texts that repeat.
 */
export function profileDataset(dataset, rows) {
  const columns = dataset.columns.map((column) => profileColumn(column, rows));
  const filledColumns = columns.filter(({ sampleValues }) => sampleValues.length > 0);
  const textColumns = filledColumns.filter(({ type }) => type === 'text');
  return {
    rowCount: dataset.rowCount,
    columns,
    textColumns,
    dateColumns: filledColumns.filter(({ type }) => type === 'date'),
    valueColumns: filledColumns.filter(
      ({ type, isIdentifier, isYear }) => type === 'number' && !isIdentifier && !isYear,
    ),
    categoryColumns: textColumns.filter(
      ({ distinctCount, sampleValues }) => distinctCount > 1 && distinctCount <= sampleValues.length / 2,
    ),
  };
}

/** Returns the first of `columns` whose name matches the earliest possible of `patterns`, or undefined. */
export function findColumnByName(columns, ...patterns) {
  return patterns.map((pattern) => columns.find(({ name }) => pattern.test(name))).find(Boolean);
}

/** Returns the column that a reader most likely wants to plot, or undefined. */
export function findMainValueColumn({ valueColumns }) {
  const usefulColumns = valueColumns.filter(
    ({ filledRatio, distinctCount }) => filledRatio > MIN_FILLED_RATIO && distinctCount > 1,
  );
  const candidates = usefulColumns.length > 0 ? usefulColumns : valueColumns;
  // A table with one column per year is read for its latest year.
  const yearColumns = candidates.filter(({ name }) => /^(19|20)\d\d$/.test(name));
  const namedColumn = findColumnByName(
    candidates,
    /^close/i,
    /^(total|amount|revenue|sales|value|price)\b/i,
    /close|price|total|amount|temp/i,
  );
  return namedColumn ?? greatest(yearColumns, ({ name }) => name) ?? candidates[0];
}
