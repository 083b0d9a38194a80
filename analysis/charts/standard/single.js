import { extent } from 'd3-array';

import { MAX_CHART_POINT_COUNT } from '../../../utils/limits';
import { NUMERIC_TYPES } from '../chartConfig';
import { findMainValueColumn } from '../datasetProfile';
import { describeSkippedRows } from '../notices';
import { formatValue, getValueFormat } from '../valueFormat';

function buildChartModel({ config, fields }) {
  const {
    xColumnId: x,
    yColumnIds: [y],
  } = fields;
  // Rows without an x value sort last.
  const pointCount = x.values.includes(null) ? x.values.indexOf(null) : x.values.length;
  const xValues = x.values.slice(0, pointCount);
  const yValues = y.values.slice(0, pointCount);
  const [min, max] = extent(yValues);
  const title = `${y.column.name} by ${x.column.name}`;
  if (min === undefined) return { title, emptyMessage: `“${y.column.name}” has no numbers to draw.` };

  const valueFormat = getValueFormat(y.column, config.unit);
  return {
    title,
    summary: `${title}, from ${formatValue(min, valueFormat)} to ${formatValue(max, valueFormat)}.`,
    notices: describeSkippedRows(x.values.length - pointCount, `without a usable “${x.column.name}”`),
    isSampled: pointCount > MAX_CHART_POINT_COUNT,
    valueFormat,
    xType: x.column.type,
    series: [{ name: y.column.name, xValues, yValues }],
  };
}

export const singleChart = {
  type: 'single',
  label: 'Single',
  description: 'One series over a column',
  icon: 'trending-up-outline',
  roles: [
    { key: 'xColumnId', label: 'X axis', accepts: ['date', ...NUMERIC_TYPES] },
    { key: 'yColumnIds', label: 'Value', accepts: NUMERIC_TYPES, maxCount: 1 },
  ],
  options: [],
  getSort: ({ config }) => ({ columnId: config.xColumnId }),
  mapColumns: (profile) => ({
    xColumnId: (profile.dateColumns[0] ?? profile.columns[0]).id,
    yColumnIds: [findMainValueColumn(profile)?.id].filter(Boolean),
  }),
  suggestChart: (profile) => (profile.dateColumns.length > 0 ? { score: 70 } : null),
  buildChartModel,
  buildTable: ({ xType, series: [{ name, xValues, yValues }] }) => ({
    columns: [
      { name: 'X', type: xType },
      { name, type: 'number' },
    ],
    rowCount: xValues.length,
    getRow: (index) => [xValues[index], yValues[index]],
  }),
};
