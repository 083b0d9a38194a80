import { sum } from 'd3-array';

import { ALL_TYPES, NUMERIC_TYPES } from '../chartConfig';
import { findMainValueColumn } from '../datasetProfile';
import { describeSkippedRows } from '../notices';
import { getValueFormat } from '../valueFormat';

function buildChartModel({ config, fields }) {
  const {
    groupColumnId: group,
    yColumnIds: [y],
  } = fields;
  const totalsByLabel = new Map();
  let negativeCount = 0;
  y.values.forEach((value, index) => {
    const label = group.values[index];
    if (value < 0) negativeCount += 1;
    else if (value !== null) totalsByLabel.set(label, (totalsByLabel.get(label) ?? 0) + value);
  });

  const title = `${y.column.name} by ${group.column.name}`;
  const notices = describeSkippedRows(negativeCount, 'with a negative value');
  const total = sum(totalsByLabel.values());
  if (total === 0)
    return { title, notices, emptyMessage: 'The values add up to zero, so there are no shares to draw.' };

  const slices = [...totalsByLabel]
    .map(([label, value]) => ({ label, value, percentText: `${((value / total) * 100).toFixed(1)}%` }))
    .sort((first, second) => second.value - first.value);
  const summary = `${title}. The largest share is ${slices[0].label}, at ${slices[0].percentText}.`;
  return { title, summary, notices, total, slices, valueFormat: getValueFormat(y.column, config.unit) };
}

export const pieChart = {
  type: 'pie',
  label: 'Pie',
  description: 'Shares of a total',
  icon: 'pie-chart-outline',
  roles: [
    { key: 'groupColumnId', label: 'Category', accepts: ALL_TYPES, readsText: true },
    { key: 'yColumnIds', label: 'Value', accepts: NUMERIC_TYPES, maxCount: 1 },
  ],
  options: [],
  mapColumns: (profile) => ({
    groupColumnId: (profile.categoryColumns[0] ?? profile.textColumns[0] ?? profile.columns[0]).id,
    yColumnIds: [findMainValueColumn(profile)?.id].filter(Boolean),
  }),
  suggestChart: (profile) => (profile.textColumns.length > 0 ? { score: 50 } : null),
  buildChartModel,
  buildTable: ({ slices }) => ({
    columns: [
      { name: 'Category', type: 'text' },
      { name: 'Value', type: 'number' },
    ],
    rowCount: slices.length,
    getRow: (index) => [slices[index].label, slices[index].value],
  }),
};
