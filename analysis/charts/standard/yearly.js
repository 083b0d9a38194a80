import { bisectLeft, max } from 'd3-array';

import { formatCount } from '../../../utils/formatNumber';
import { findMainValueColumn } from '../datasetProfile';
import { buildSubtitle, getAggregateFormat } from './aggregates';
import { countSpannedDays, listColumnIds } from './columnChoices';
import { computeDailyValues } from './dailyValues';
import { DATE_ROLE, defineChart, getXSort, VALUE_ROLE } from './defineChart';
import { DAY_COUNT, formatLeapDay, getLeapDay } from './leapCalendar';
import { isSampled } from './lineModel';
import { buildSeriesTable } from './lineTable';
import { getNextPeriodStart, getPeriodStart } from './periods';
import { NO_BASE_MESSAGE, REBASE_OPTION, rebaseSeries } from './rebase';
import { describeUndrawableRange } from './statistics';

const MAX_YEAR_COUNT = 200;
const DEFAULT_SELECTED_YEAR_COUNT = 5;

// Returns a series for each year that has a value, latest first, and one more than is drawn.
function splitByYear(days, values, valueFormat) {
  const series = [];
  let endIndex = days.length;
  while (endIndex > 0 && series.length <= MAX_YEAR_COUNT) {
    const yearStart = getPeriodStart('year', days[endIndex - 1]);
    const nextYearStart = getNextPeriodStart('year', yearStart);
    const startIndex = bisectLeft(days, yearStart);
    const yValues = values.slice(startIndex, endIndex);
    const xValues = days.slice(startIndex, endIndex).map((day) => getLeapDay(day, yearStart, nextYearStart));
    const name = String(new Date(yearStart).getUTCFullYear());
    if (yValues.some((value) => value !== null)) series.push({ name, xValues, yValues, valueFormat });
    endIndex = startIndex;
  }
  return series;
}

function listSelectedYears(series, chosenYears = []) {
  const years = series.map(({ name }) => name);
  const existingYears = years.filter((year) => chosenYears.includes(year));
  return existingYears.length > 0 ? existingYears : years.slice(0, DEFAULT_SELECTED_YEAR_COUNT);
}

async function buildChartModel({ config, fields }) {
  const x = fields.xColumnId;
  const [y] = fields.yColumnIds;
  const title = `${y.column.name} by year`;
  const { emptyMessage, days, values, rows, notices } = await computeDailyValues(x, y, 'avg');
  if (emptyMessage) return { title, emptyMessage };

  const isAveraged = days.length < rows.dates.length;
  const valueFormat = getAggregateFormat(isAveraged ? 'avg' : undefined, y.column, config.unit, values);
  const allSeries = splitByYear(days, values, valueFormat);
  if (allSeries.length > MAX_YEAR_COUNT) notices.push(`Only the latest ${MAX_YEAR_COUNT} years are drawn.`);
  let series = allSeries.slice(0, MAX_YEAR_COUNT);
  if (config.isRebased) {
    const rebased = await rebaseSeries(series);
    series = rebased.series;
    notices.push(...rebased.notices);
    const magnitude = max(series, ({ yValues }) => max(yValues, Math.abs));
    const message =
      series.length === 0
        ? NO_BASE_MESSAGE
        : describeUndrawableRange({ min: 0, max: magnitude }, [y.column.name]);
    if (message) return { title, emptyMessage: message };
  }

  const yearRange = [...new Set([series[series.length - 1].name, series[0].name])].join(' to ');
  return {
    title,
    subtitle: buildSubtitle(
      series[0].valueFormat,
      isAveraged && 'Average per day',
      yearRange,
      config.isRebased && 'First value of each year = 100',
    ),
    summary: `${title}, ${formatCount(series.length, 'line')} over days 1 to ${DAY_COUNT}.`,
    notices,
    isSampled: isSampled(series),
    dateColumn: x.column,
    valueFormat: series[0].valueFormat,
    series,
    selectedYears: listSelectedYears(series, config.selectedYears),
  };
}

function suggestChart({ dateColumns: [dateColumn] }) {
  const yearCount = countSpannedDays(dateColumn) / DAY_COUNT;
  // The sample holds only some of the dates, so a few for each year mean monthly data or finer.
  return yearCount >= 1.2 && dateColumn.distinctCount >= yearCount * 3 ? { score: 70 } : null;
}

export const yearlyChart = defineChart({
  type: 'yearly',
  label: 'Yearly',
  description: 'One line per year',
  icon: 'layers-outline',
  roles: [DATE_ROLE, VALUE_ROLE],
  options: [REBASE_OPTION],
  getSort: getXSort,
  mapColumns: (profile) => ({
    xColumnId: profile.dateColumns[0]?.id,
    yColumnIds: listColumnIds(findMainValueColumn(profile)),
  }),
  suggestChart,
  buildChartModel,
  buildTable: ({ series }) =>
    buildSeriesTable(series, { column: { name: 'Day', type: 'text' }, getCell: formatLeapDay }),
});
