import { alignDecimals, formatValue, getValueFormat } from '../../analysis/charts/valueFormat';
import { formatDate, formatDay, getLocalToday } from '../../utils/formatDate';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import { scaleProgress } from '../../utils/scaleProgress';
import { getExcludedRowIndex } from '../createViewService';
import { captureChartImages, loadRequestedModel } from '../export/exportChart';
import { loadReport } from './loadReport';

/** The printer holds every image in memory, so a report takes this many charts, one page of each. */
export const MAX_REPORT_CHART_COUNT = 20;
const MAX_QUOTED_VALUE_LENGTH = 60;

const createHeading = (text, level = 2) => ({ type: 'heading', text, level });
const createCaption = (text) => ({ type: 'paragraph', text, isCaption: true });

function describeStatistic(statistic) {
  return ({ column, statistics }) => {
    if (column.type === 'date') return formatDate(statistics[statistic]);
    const { min, median, max, sum } = statistics;
    return formatValue(
      statistics[statistic],
      alignDecimals(getValueFormat(column), [min, median, max, sum], 'rounded'),
    );
  };
}

function describeCommonestValue({ bars: [bar], filledCount, distinctCount }) {
  if (!bar || (distinctCount === filledCount && filledCount > 1)) return '–';
  const label =
    bar.label.length > MAX_QUOTED_VALUE_LENGTH
      ? `${bar.label.slice(0, MAX_QUOTED_VALUE_LENGTH)}…`
      : bar.label;
  return `${label} (${formatInteger(bar.count)})`;
}

// Each field is `[name, type, getCell(profile)]`.
const COUNT_FIELDS = [
  ['Column', 'text', ({ column }) => column.name],
  ['Filled', 'number', ({ filledCount }) => formatInteger(filledCount)],
];
const DISTINCT_FIELD = ['Distinct', 'number', ({ distinctCount }) => formatInteger(distinctCount)];
const hasMeaningfulSum = ({ column }) => column.type === 'number' && !column.isIdentifier && !column.isYear;
const FIELDS_BY_GROUP = {
  Numbers: [
    ...COUNT_FIELDS,
    ['Minimum', 'number', describeStatistic('min')],
    ['Median', 'number', describeStatistic('median')],
    ['Mean', 'number', describeStatistic('mean')],
    ['Maximum', 'number', describeStatistic('max')],
    ['Sum', 'number', (profile) => (hasMeaningfulSum(profile) ? describeStatistic('sum')(profile) : '–')],
  ],
  Dates: [
    ...COUNT_FIELDS,
    DISTINCT_FIELD,
    ['Earliest', 'text', describeStatistic('min')],
    ['Latest', 'text', describeStatistic('max')],
  ],
  Text: [...COUNT_FIELDS, DISTINCT_FIELD, ['Most frequent', 'text', describeCommonestValue]],
};

function getGroupName({ column, statistics }) {
  if (!statistics) return 'Text';
  return column.type === 'date' ? 'Dates' : 'Numbers';
}

function listStatisticBlocks(columnProfiles) {
  return Object.entries(FIELDS_BY_GROUP).flatMap(([groupName, fields]) => {
    const profiles = columnProfiles.filter((profile) => getGroupName(profile) === groupName);
    const columns = fields.map(([name, type]) => ({ name, type }));
    const rows = profiles.map((profile) => fields.map(([, , getCell]) => getCell(profile)));
    return rows.length > 0
      ? [createHeading(`Column statistics: ${groupName.toLowerCase()}`), { type: 'table', columns, rows }]
      : [];
  });
}

async function listChartBlocks(services, { datasetId, charts }, imageCapture, { signal, onProgress }) {
  const blocks = [];
  for (const [index, chart] of charts.entries()) {
    const model = await loadRequestedModel(services, { datasetId, chart }, signal);
    blocks.push(...(await captureChartImages(imageCapture, model, { signal, pageIndexes: [0] })));
    const pageCount = imageCapture.countChartPages(model);
    if (pageCount > 1)
      blocks.push(createCaption(`This is the first of the chart’s ${formatCount(pageCount, 'page')}.`));
    onProgress((index + 1) / charts.length);
  }
  return blocks.length > 0 ? [createHeading('Charts'), ...blocks] : [];
}

function describeSource(dataset) {
  const source = [dataset.name, dataset.sheetName].filter(Boolean).join(', ');
  const size = `${formatCount(dataset.rowCount, 'row')} and ${formatCount(dataset.columns.length, 'column')}`;
  const totalsNote = getExcludedRowIndex(dataset) === null ? null : 'The totals row is left out';
  return [source, size, totalsNote, `Prepared ${formatDay(getLocalToday())}`].filter(Boolean).join(' · ');
}

/** Exports a report. `request.name` is its title and `request.charts` are those of `createChartRequest`. */
export function exportReport({ database, services }, request, { output, imageCapture }) {
  async function buildDocument(options) {
    const { dataset, columnProfiles, findings } = await loadReport(
      services,
      request.datasetId,
      scaleProgress(options, 0, 0.5),
    );
    const findingBlocks = findings.map((text) => ({ type: 'paragraph', text }));
    const blocks = [
      createHeading(request.name, 1),
      createCaption(describeSource(dataset)),
      ...(findings.length > 0 ? [createHeading('Findings'), ...findingBlocks] : []),
      ...(await listChartBlocks(services, request, imageCapture, scaleProgress(options, 0.5, 1))),
      ...listStatisticBlocks(columnProfiles),
    ];
    return { title: request.name, isLandscape: false, blocks };
  }
  return output.writeDocuments([(options) => database.holdWrites(() => buildDocument(options))]);
}
