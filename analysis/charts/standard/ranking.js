import { formatInteger } from '../../../utils/formatNumber';
import { ALL_TYPES } from '../chartConfig';
import { findMainValueColumn } from '../datasetProfile';
import { describeMissingValues } from '../notices';
import {
  AGGREGATE_CHOICES,
  createPeriodOption,
  EACH_ROW_CHOICE,
  getAggregateFormat,
  resolveAggregate,
} from './aggregates';
import { buildBarModel, buildBarTable } from './barModel';
import { findCategoryColumn, findGroupColumn, findNameColumn, listColumnIds } from './columnChoices';
import { defineChart, OPTIONAL_VALUE_ROLE } from './defineChart';
import { groupRows } from './grouping';
import { computeGroupStatistics, listAggregates, measureValues } from './statistics';
import { selectTopIndexes } from './topIndexes';

const TOP_COUNTS = [5, 10, 20, 50, 100, 500];
const MAX_PERIOD_COUNT = 120;

async function listRowCandidates(label, y) {
  const { missingCount } = await measureValues(y.values);
  const candidateCount = y.values.length - missingCount;
  return {
    dimension: { column: label.column },
    keys: label.values,
    values: y.values,
    missingCount,
    candidateCount,
  };
}

async function listGroupCandidates(label, y, aggregate, period) {
  const { dimension, keys, groupIndexes } = await groupRows(label, {
    period,
    maxPeriodCount: MAX_PERIOD_COUNT,
  });
  const statistics = await computeGroupStatistics(groupIndexes, keys.length, y?.values);
  const values = await listAggregates(statistics, aggregate);
  return { dimension, keys, values, missingCount: statistics.missingCount, candidateCount: keys.length };
}

async function buildChartModel({ config, fields, rowIndexes }) {
  const label = fields.labelColumnId;
  const [y] = fields.yColumnIds;
  const name = y?.column.name ?? 'Rows';
  const ranksRows = y && config.aggregate === 'none';
  const aggregate = ranksRows ? undefined : resolveAggregate(config.aggregate, y ? [y.column] : []);
  const candidates = ranksRows
    ? await listRowCandidates(label, y)
    : await listGroupCandidates(label, y, aggregate, config.period);

  const topIndexes = await selectTopIndexes(candidates.values, config.topN);
  const values = topIndexes.map((index) => candidates.values[index]);
  const isPartial = values.length < candidates.candidateCount;
  const model = await buildBarModel({
    title: `${label.column.name} ranked by ${y ? name : 'number of rows'}`,
    dimension: candidates.dimension,
    keys: topIndexes.map((index) => candidates.keys[index]),
    series: [{ name, values, valueFormat: getAggregateFormat(aggregate, y?.column, config.unit, values) }],
    aggregate,
    subtitlePart: isPartial && `Top ${values.length} of ${formatInteger(candidates.candidateCount)}`,
    notices: y ? describeMissingValues(candidates.missingCount, y.column) : [],
  });
  return {
    ...model,
    isRanked: true,
    rowIndexes: ranksRows ? topIndexes.map((index) => rowIndexes[index]) : undefined,
  };
}

function mapColumns(profile) {
  const labelColumn = findNameColumn(profile) ?? findGroupColumn(profile, Infinity);
  const valueColumn = findMainValueColumn(profile);
  const isRepeated = profile.categoryColumns.includes(labelColumn);
  return {
    labelColumnId: labelColumn.id,
    yColumnIds: listColumnIds(valueColumn),
    aggregate: isRepeated && valueColumn ? resolveAggregate('auto', [valueColumn]) : 'none',
  };
}

function suggestChart(profile, { yColumnIds, aggregate }) {
  const hasValue = yColumnIds.length > 0;
  if (findNameColumn(profile) && hasValue) return { score: 72 };
  const categoryColumn = findCategoryColumn(profile, Infinity);
  if (!categoryColumn) return null;
  if (!hasValue) return { score: 44, config: { labelColumnId: categoryColumn.id } };
  return { score: aggregate === 'sum' || categoryColumn.distinctCount > 12 ? 65 : 42 };
}

export const rankingChart = defineChart({
  type: 'ranking',
  label: 'Ranking',
  description: 'The largest first',
  icon: 'podium-outline',
  roles: [{ key: 'labelColumnId', label: 'Name', accepts: ALL_TYPES }, OPTIONAL_VALUE_ROLE],
  options: [
    {
      key: 'topN',
      label: 'Show the top',
      defaultValue: 10,
      choices: TOP_COUNTS.map((value) => ({ value, label: String(value) })),
    },
    {
      key: 'aggregate',
      label: 'Rank',
      defaultValue: 'none',
      choices: [EACH_ROW_CHOICE, ...AGGREGATE_CHOICES],
      isAvailable: ({ config }) => config.yColumnIds?.length > 0,
    },
    createPeriodOption('labelColumnId'),
  ],
  needsRowIndexes: true,
  mapColumns,
  suggestChart,
  buildChartModel,
  buildTable: buildBarTable,
});
