import { mean, range, rollup } from 'd3-array';

import { DAY_MS } from '../../../utils/formatDate';
import { NUMERIC_TYPES } from '../chartConfig';
import { findMainValueColumn } from '../datasetProfile';
import { describeSkippedRows } from '../notices';
import { getValueFormat } from '../valueFormat';

const LEAP_YEAR = 2000;

// Every year uses a leap calendar, so 1 March is always day 61.
function getDayOfYear(epochMs) {
  const date = new Date(epochMs);
  return (Date.UTC(LEAP_YEAR, date.getUTCMonth(), date.getUTCDate()) - Date.UTC(LEAP_YEAR, 0, 0)) / DAY_MS;
}

function buildChartModel({ config, fields }) {
  const {
    xColumnId: x,
    yColumnIds: [y],
  } = fields;
  const indexes = range(x.values.length).filter(
    (index) => x.values[index] !== null && y.values[index] !== null,
  );
  const title = `${y.column.name} by year`;
  if (indexes.length === 0) return { title, emptyMessage: 'No row has both a date and a value.' };

  const meansByYear = rollup(
    indexes,
    (dayIndexes) => mean(dayIndexes, (index) => y.values[index]),
    (index) => new Date(x.values[index]).getUTCFullYear(),
    (index) => getDayOfYear(x.values[index]),
  );
  const series = [...meansByYear].map(([year, means]) => ({
    name: String(year),
    xValues: [...means.keys()],
    yValues: [...means.values()],
  }));
  return {
    title,
    summary: `${title}, ${series.length} lines over days 1 to 366.`,
    notices: describeSkippedRows(x.values.length - indexes.length, 'without a date or a value'),
    valueFormat: getValueFormat(y.column, config.unit),
    xType: 'number',
    series,
  };
}

export const yearlyChart = {
  type: 'yearly',
  label: 'Yearly',
  description: 'One line per year',
  icon: 'layers-outline',
  roles: [
    { key: 'xColumnId', label: 'Date', accepts: ['date'] },
    { key: 'yColumnIds', label: 'Value', accepts: NUMERIC_TYPES, maxCount: 1 },
  ],
  options: [],
  getSort: ({ config }) => ({ columnId: config.xColumnId }),
  mapColumns: (profile) => ({
    xColumnId: profile.dateColumns[0]?.id,
    yColumnIds: [findMainValueColumn(profile)?.id].filter(Boolean),
  }),
  suggestChart: () => ({ score: 40 }),
  buildChartModel,
};
