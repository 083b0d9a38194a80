import { MAX_CHART_POINT_COUNT } from '../../../utils/limits';
import { formatCount, formatRoundedNumber } from '../../../utils/formatNumber';
import { ALL_TYPES, NUMERIC_TYPES } from '../chartConfig';
import { findMainValueColumn } from '../datasetProfile';
import { describeSkippedRows } from '../notices';
import { getValueFormat } from '../valueFormat';
import { buildSubtitle, getAggregateFormat } from './aggregates';
import { findNameColumn, findTimeColumn, listColumnIds } from './columnChoices';
import { defineChart, VALUE_ROLE, X_ROLE } from './defineChart';
import { formatKey } from './dimension';
import { forEachSlice } from './slices';
import { describeUndrawableRange, measureValues } from './statistics';

const MIN_TREND_POINT_COUNT = 3;
const MIN_SUGGESTED_ROW_COUNT = 10;

// `positions` locate the points in the arrays of all rows.
async function listPoints(xSource, ySource) {
  const points = { xValues: [], yValues: [], positions: [], xSum: 0, ySum: 0 };
  const { xValues, yValues, positions } = points;
  await forEachSlice(xSource.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      if (xSource[index] === null || ySource[index] === null) continue;
      xValues.push(xSource[index]);
      yValues.push(ySource[index]);
      positions.push(index);
      points.xSum += xSource[index];
      points.ySum += ySource[index];
    }
  });
  return points;
}

// Least squares over deviations from the means, which stays accurate for large values that differ little.
async function fitTrend({ xValues, yValues, xSum, ySum }) {
  const xMean = xSum / xValues.length;
  const yMean = ySum / xValues.length;
  let [xSquares, ySquares, products] = [0, 0, 0];
  await forEachSlice(xValues.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const xDeviation = xValues[index] - xMean;
      const yDeviation = yValues[index] - yMean;
      xSquares += xDeviation * xDeviation;
      ySquares += yDeviation * yDeviation;
      products += xDeviation * yDeviation;
    }
  });
  const slope = products / xSquares;
  const correlation = products / (Math.sqrt(xSquares) * Math.sqrt(ySquares));
  return Number.isFinite(correlation) ? { slope, intercept: yMean - slope * xMean, correlation } : null;
}

function describeCorrelation({ correlation }) {
  return `Correlation ${correlation <= -0.005 ? '−' : ''}${Math.abs(correlation).toFixed(2)}`;
}

/** Returns the equation of `trend` in the units that the axes show, such as "y = 2x − 1". */
export function formatTrend({ trend, xFormat, valueFormat }) {
  const slope = (trend.slope * valueFormat.scale) / xFormat.scale;
  const intercept = trend.intercept * valueFormat.scale;
  return `y = ${formatRoundedNumber(slope)}x ${intercept < 0 ? '−' : '+'} ${formatRoundedNumber(Math.abs(intercept))}`;
}

export function getPointName({ labelColumn, labels, positions }, index) {
  return labelColumn && formatKey({ column: labelColumn }, labels[positions[index]]);
}

async function buildChartModel({ config, fields, rowIndexes }) {
  const { xColumnId: x, labelColumnId: label } = fields;
  const [y] = fields.yColumnIds;
  const title = `${y.column.name} against ${x.column.name}`;
  const points = await listPoints(x.values, y.values);
  const { xValues, yValues, positions } = points;
  if (xValues.length === 0)
    return { title, emptyMessage: `No row has a number in both “${x.column.name}” and “${y.column.name}”.` };
  const xRange = await measureValues(xValues);
  const yRange = await measureValues(yValues);
  const emptyMessage =
    describeUndrawableRange(xRange, [x.column.name]) ?? describeUndrawableRange(yRange, [y.column.name]);
  if (emptyMessage) return { title, emptyMessage };

  const hasSpread = xRange.min < xRange.max && yRange.min < yRange.max;
  const trend = hasSpread && xValues.length >= MIN_TREND_POINT_COUNT ? await fitTrend(points) : null;
  const valueFormat = getAggregateFormat(undefined, y.column, config.unit, yValues);
  const facts = [formatCount(xValues.length, 'point'), trend && describeCorrelation(trend)].filter(Boolean);
  return {
    title,
    subtitle: buildSubtitle(valueFormat, ...facts),
    summary: `${title}. ${facts.join('. ')}.`,
    notices: describeSkippedRows(x.values.length - xValues.length, 'without both numbers'),
    isSampled: xValues.length > MAX_CHART_POINT_COUNT,
    xName: x.column.name,
    yName: y.column.name,
    xValues,
    yValues,
    xRange,
    yRange,
    xFormat: getValueFormat(x.column),
    valueFormat,
    trend,
    showsTrend: config.showsTrend && trend !== null,
    positions,
    rowIndexes,
    labelColumn: label?.column,
    labels: label?.values,
  };
}

function buildTable(model) {
  const { xName, yName, xValues, yValues, xFormat, valueFormat, labelColumn } = model;
  return {
    columns: [
      ...(labelColumn ? [{ name: labelColumn.name, type: 'text' }] : []),
      { name: xName, type: 'number', valueFormat: xFormat },
      { name: yName, type: 'number', valueFormat },
    ],
    rowCount: xValues.length,
    getRow: (index) => [...(labelColumn ? [getPointName(model, index)] : []), xValues[index], yValues[index]],
  };
}

function mapColumns(profile) {
  const mainColumn = findMainValueColumn(profile);
  const otherColumn = findMainValueColumn({
    valueColumns: profile.valueColumns.filter((column) => column !== mainColumn),
  });
  // Files tend to put a cause to the left of its effect.
  const [xColumn, yColumn] =
    otherColumn?.index < mainColumn?.index ? [otherColumn, mainColumn] : [mainColumn, otherColumn];
  return {
    xColumnId: xColumn?.id,
    yColumnIds: listColumnIds(yColumn),
    labelColumnId: findNameColumn(profile)?.id ?? null,
  };
}

export const scatterChart = defineChart({
  type: 'scatter',
  label: 'Scatter',
  description: 'How two numbers relate',
  icon: 'ellipsis-horizontal-outline',
  roles: [
    { ...X_ROLE, accepts: NUMERIC_TYPES },
    { ...VALUE_ROLE, label: 'Y axis' },
    { key: 'labelColumnId', label: 'Point name', accepts: ALL_TYPES, isOptional: true },
  ],
  options: [{ key: 'showsTrend', label: 'Trend line', defaultValue: true }],
  needsRowIndexes: true,
  mapColumns,
  suggestChart: (profile) =>
    !findTimeColumn(profile) && profile.rowCount >= MIN_SUGGESTED_ROW_COUNT ? { score: 54 } : null,
  buildChartModel,
  buildTable,
});
