import { formatCount } from '../../../utils/formatNumber';
import { ALL_TYPES } from '../chartConfig';
import { findColumnByName, findMainValueColumn } from '../datasetProfile';
import { describeMissingValues } from '../notices';
import { getColumnType, isAdditive } from './aggregates';
import {
  findCategoryColumn,
  findNameColumn,
  findTimeColumn,
  findXColumn,
  isMostlyUnique,
  listColumnIds,
  listComparableColumns,
  MAX_SERIES_COUNT,
} from './columnChoices';
import { defineChart, getXSort, VALUE_ROLE, X_ROLE } from './defineChart';
import { dropRowsWithoutX } from './grouping';
import { aggregateSeries, buildLineModel } from './lineModel';
import { buildMultipleBars } from './multipleBars';
import { REBASE_OPTION } from './rebase';
import { buildLineOrBarTable, COMBINING_OPTIONS, describeEmptyX } from './seriesChart';
import { forEachSlice } from './slices';
import { splitRows } from './splitRows';
import { describeNoNumbers, measureValues } from './statistics';

const BAR_STYLES = [
  { value: 'grouped', label: 'Grouped bars' },
  { value: 'stacked', label: 'Stacked bars' },
];

const hasTextX = ({ config, columns }) => getColumnType(columns, config.xColumnId) === 'text';

async function describeMissingCells(yFields) {
  const notices = [];
  for (const { column, values } of yFields) {
    const { missingCount } = await measureValues(values);
    if (yFields.length === 1) return describeMissingValues(missingCount, column);
    if (missingCount > 0)
      notices.push(`“${column.name}” has no number in ${formatCount(missingCount, 'row')}.`);
  }
  return notices;
}

async function listSplitSources({ column, values }, xValues, { names, seriesIndexes }) {
  const sources = names.map((name) => ({ name, column, xValues: [], yValues: [] }));
  await forEachSlice(xValues.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const source = sources[seriesIndexes[index]];
      source?.xValues.push(xValues[index]);
      source?.yValues.push(values[index]);
    }
  });
  return sources;
}

async function buildLines({ title, x, yFields, split, config, notices }) {
  const sources = split
    ? await listSplitSources(yFields[0], x.values, split)
    : yFields.map(({ column, values }) => ({
        name: column.name,
        column,
        xValues: x.values,
        yValues: values,
      }));
  const aggregated = await aggregateSeries(sources, x.column, config);
  return buildLineModel({ title, xColumn: x.column, isRebased: config.isRebased, notices, ...aggregated });
}

function buildTitle(xColumn, yFields, group) {
  const names = yFields.map(({ column }) => column.name);
  if (group) return `${names[0]} by ${xColumn.name} and ${group.column.name}`;
  const list =
    names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}` : names[0];
  return `${list} by ${xColumn.name}`;
}

async function buildChartModel({ config, fields }) {
  const { xColumnId: xField, groupColumnId: group, yColumnIds: chosenFields } = fields;
  const valueFields = group ? chosenFields.slice(0, 1) : chosenFields;
  const title = buildTitle(xField.column, valueFields, group);
  const { xValues, arrays, skippedCount } = dropRowsWithoutX(xField, [
    group?.values,
    ...valueFields.map(({ values }) => values),
  ]);
  if (xValues.length === 0) return { title, emptyMessage: describeEmptyX(xField.column) };

  const [groupValues, ...yArrays] = arrays;
  if (yArrays.every((values) => values.every((value) => value === null)))
    return { title, emptyMessage: describeNoNumbers(valueFields.map(({ column }) => column.name)) };

  const yFields = valueFields.map(({ column }, index) => ({ column, values: yArrays[index] }));
  const split = group && (await splitRows({ column: group.column, values: groupValues }, yArrays[0]));
  const notices = [
    ...(valueFields.length < chosenFields.length
      ? ['A split chart draws only the first of the value columns.']
      : []),
    ...(split?.notices ?? []),
    ...describeMissingValues(skippedCount, xField.column),
    ...(await describeMissingCells(yFields)),
  ];
  const input = { title, x: { column: xField.column, values: xValues }, yFields, split, config, notices };
  if (config.style !== 'lines' || xField.column.type === 'text') return buildMultipleBars(input);
  return { ...(await buildLines(input)), hiddenSeriesNames: config.hiddenSeriesNames };
}

// Where the values of x repeat, there is a row for each x and group.
function findSplitColumn(profile, xColumn) {
  if (isMostlyUnique(xColumn)) return undefined;
  const categoryColumns = profile.categoryColumns.filter((column) => column !== xColumn);
  const findWithin = (maxCount) => findCategoryColumn({ categoryColumns }, maxCount);
  return findWithin(MAX_SERIES_COUNT) ?? findWithin(Infinity);
}

function mapColumns(profile) {
  const xColumn = findXColumn(profile);
  const splitColumn = findSplitColumn(profile, xColumn);
  const valueColumns = splitColumn ? [findMainValueColumn(profile)] : listComparableColumns(profile);
  const isTotal = splitColumn && valueColumns[0] && isAdditive(valueColumns[0]) && xColumn.type === 'date';
  const defaultStyle = xColumn.type === 'text' ? 'grouped' : 'lines';
  return {
    xColumnId: xColumn.id,
    yColumnIds: listColumnIds(...valueColumns.filter((column) => column !== xColumn)),
    groupColumnId: splitColumn?.id ?? null,
    style: isTotal ? 'stacked' : defaultStyle,
  };
}

function suggestChart(profile, { yColumnIds, groupColumnId }) {
  // Open, high, low and close are one price, and draw as one thick line.
  const isQuote = [/^open/i, /^high/i].every((pattern) => findColumnByName(profile.valueColumns, pattern));
  if (isQuote || (!groupColumnId && yColumnIds.length < 2)) return null;
  if (findTimeColumn(profile)) return { score: groupColumnId ? 55 : 62 };
  return findNameColumn(profile) && profile.rowCount <= 20 ? { score: 60 } : null;
}

export const multipleChart = defineChart({
  type: 'multiple',
  label: 'Multiple',
  description: 'Up to six series together',
  icon: 'analytics-outline',
  roles: [
    X_ROLE,
    { ...VALUE_ROLE, label: 'Values', maxCount: MAX_SERIES_COUNT },
    { key: 'groupColumnId', label: 'Split by', accepts: ALL_TYPES, isOptional: true },
  ],
  options: [
    {
      key: 'style',
      label: 'Draw as',
      defaultValue: 'lines',
      choices: [{ value: 'lines', label: 'Lines' }, ...BAR_STYLES],
      isAvailable: (context) => !hasTextX(context),
    },
    { key: 'style', label: 'Draw as', defaultValue: 'lines', choices: BAR_STYLES, isAvailable: hasTextX },
    { ...REBASE_OPTION, isAvailable: (context) => !hasTextX(context) && context.config.style === 'lines' },
    ...COMBINING_OPTIONS,
  ],
  getSort: getXSort,
  mapColumns,
  suggestChart,
  buildChartModel,
  buildTable: buildLineOrBarTable,
});
