import { maxIndex, range, tickStep } from 'd3-array';

import { formatCount } from '../../../utils/formatNumber';
import { findMainValueColumn } from '../datasetProfile';
import { describeMissingValues } from '../notices';
import { formatValue, getValueFormat } from '../valueFormat';
import { buildSubtitle, getAggregateFormat } from './aggregates';
import { listColumnIds } from './columnChoices';
import { defineChart, VALUE_ROLE } from './defineChart';
import { AUTO_CHOICE } from './periods';
import { forEachSlice } from './slices';
import { computeGroupStatistics, describeUndrawableRange, measureValues } from './statistics';

const MAX_AUTO_BIN_COUNT = 30;
const MIN_SUGGESTED_ROW_COUNT = 30;
// Keeps 0.3 out of the bin below it, although 0.3 / 0.1 is just under 3.
const EPSILON = 1e-9;

async function areIntegers(values) {
  let result = true;
  await forEachSlice(values.length, (startIndex, endIndex) => {
    for (let index = startIndex; result && index < endIndex; index += 1) result = values[index] % 1 === 0;
  });
  return result;
}

// The automatic count follows the Rice rule. The width is then rounded to 1, 2 or 5 times a power of ten.
function chooseBinWidth({ min, max }, valueCount, binCount, isInteger) {
  const isConstant = max - min <= Math.max(Math.abs(max) * 1e-12, 1e-300);
  if (isConstant) return 10 ** Math.floor(Math.log10(Math.max(Math.abs(max) / 100, isInteger ? 1 : 1e-12)));
  const targetCount =
    binCount === 'auto' ? Math.min(MAX_AUTO_BIN_COUNT, Math.ceil(2 * Math.cbrt(valueCount))) : binCount;
  const width = tickStep(min, max, targetCount);
  return isInteger ? Math.max(1, width) : width;
}

/** Returns the lower edge of the bin at `index`, which may be fractional or the bin count. */
export function getBinEdge({ firstMultiple, binWidth }, index) {
  return Number(((firstMultiple + index) * binWidth).toPrecision(15));
}

/** Returns "10 to under 20", or "10 to 19" or "7" for whole numbers. */
export function formatBin(model, index) {
  const formatEdge = (value) => formatValue(value, model.edgeFormat);
  const [low, high] = [getBinEdge(model, index), getBinEdge(model, index + 1)];
  if (!model.edgeFormat.isInteger) return `${formatEdge(low)} to under ${formatEdge(high)}`;
  return model.binWidth === 1 ? formatEdge(low) : `${formatEdge(low)} to ${formatEdge(high - 1)}`;
}

async function buildChartModel({ config, fields }) {
  const [{ column, values }] = fields.yColumnIds;
  const title = `Distribution of ${column.name}`;
  const measures = await measureValues(values);
  const emptyMessage = describeUndrawableRange(measures, [column.name]);
  if (emptyMessage) return { title, emptyMessage };

  const valueCount = values.length - measures.missingCount;
  const isInteger = !column.format.isPercent && (await areIntegers(values));
  const binWidth = chooseBinWidth(measures, valueCount, config.binCount, isInteger);
  const [firstMultiple, lastMultiple] = [measures.min, measures.max].map((value) =>
    Math.floor(value / binWidth + EPSILON),
  );
  const binIndexes = new Int32Array(values.length);
  await forEachSlice(values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1)
      binIndexes[index] = Math.floor(values[index] / binWidth + EPSILON) - firstMultiple;
  });
  const { counts, mins, maxes } = await computeGroupStatistics(
    binIndexes,
    lastMultiple - firstMultiple + 1,
    values,
  );

  const edgeFormat = { ...getValueFormat(column, config.unit), isInteger };
  const valueFormat = getAggregateFormat('count');
  const bins = { firstMultiple, binWidth, edgeFormat };
  return {
    title,
    subtitle: buildSubtitle(
      edgeFormat,
      `Rows in each step of ${formatValue(binWidth, edgeFormat)}`,
      formatCount(valueCount, 'value'),
    ),
    summary: `${title}, ${formatCount(valueCount, 'value')}. The most common range is ${formatBin(bins, maxIndex(counts))}.`,
    notices: describeMissingValues(measures.missingCount, column),
    ...bins,
    column,
    valueFormat,
    series: [{ name: 'Rows', values: [...counts], valueFormat }],
    // A search includes both its ends, so it needs each bin's own lowest and highest value.
    valueRanges: range(counts.length).map((index) =>
      counts[index] > 0 ? [mins[index], maxes[index]] : null,
    ),
  };
}

export const histogramChart = defineChart({
  type: 'histogram',
  label: 'Histogram',
  description: 'How values are spread',
  icon: 'stats-chart-outline',
  roles: [VALUE_ROLE],
  options: [
    {
      key: 'binCount',
      label: 'Number of bars, roughly',
      defaultValue: 'auto',
      choices: [AUTO_CHOICE, ...[5, 10, 20, 50].map((value) => ({ value, label: String(value) }))],
    },
  ],
  mapColumns: (profile) => ({ yColumnIds: listColumnIds(findMainValueColumn(profile)) }),
  suggestChart: ({ rowCount }) => (rowCount >= MIN_SUGGESTED_ROW_COUNT ? { score: 35 } : null),
  buildChartModel,
  buildTable: (model) => ({
    columns: [
      { name: model.column.name, type: 'text' },
      { name: 'Rows', type: 'number', valueFormat: model.valueFormat },
    ],
    rowCount: model.valueRanges.length,
    getRow: (index) => [formatBin(model, index), model.series[0].values[index]],
  }),
});
