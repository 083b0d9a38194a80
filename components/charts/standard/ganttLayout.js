import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { buildTimeAxis } from '../../../analysis/charts/axes';
import { getTaskName } from '../../../analysis/charts/standard/tasks';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import { DAY_MS, formatDate } from '../../../utils/formatDate';
import { estimateTextWidth } from '../plotLayout';

// Room for a milestone's diamond at either end of the track.
const TRACK_PADDING = 8;
const NAME_SAMPLE_SIZE = 200;
const NAME_FONT_SIZE = 12;
const MAX_NAME_RATIO = 0.36;
const MIN_NAME_WIDTH = 56;
const EXPORT_DATES_WIDTH = 100;
const EXPORT_LIST_HEIGHT = 736;
const MAX_ONE_LINE_NAME_LENGTH = 28;
const EXPORT_ROW_HEIGHTS = { oneLine: 23, twoLines: 32 };
// Within this span, the axis tells which year a day and month belong to.
const MAX_YEARLESS_SPAN_MS = 730 * DAY_MS;

const removeYear = (text) => text.replace(/ \d+$/, '');
const getYear = (epochMs) => new Date(epochMs).getUTCFullYear();

/** Returns "10 Mar – 4 Apr 2025", or one date for a milestone. */
export function formatTaskDates({ start, end }, { hasYears = true } = {}) {
  const formatEnd = (date) => (hasYears ? formatDate(date) : removeYear(formatDate(date)));
  if (end === null || end === start) return formatEnd(start);
  const hasStartYear = hasYears && (getYear(start) !== getYear(end) || start % DAY_MS !== 0);
  return `${hasStartYear ? formatDate(start) : removeYear(formatDate(start))} – ${formatEnd(end)}`;
}

/** Returns the `rowHeight`, `lineCount` and `pageSize` of an export. Long lists of short names get one line. */
export function getExportRows(model) {
  const { tasks, invalidTasks } = model;
  const isLong = (tasks.length + invalidTasks.length) * EXPORT_ROW_HEIGHTS.twoLines > EXPORT_LIST_HEIGHT;
  const isOneLine =
    isLong &&
    tasks
      .slice(0, NAME_SAMPLE_SIZE)
      .every((task) => getTaskName(model, task).length <= MAX_ONE_LINE_NAME_LENGTH);
  const rowHeight = isOneLine ? EXPORT_ROW_HEIGHTS.oneLine : EXPORT_ROW_HEIGHTS.twoLines;
  return { rowHeight, lineCount: isOneLine ? 1 : 2, pageSize: Math.floor(EXPORT_LIST_HEIGHT / rowHeight) };
}

export function getTaskDomain({ domain }) {
  if (!domain) return [0, DAY_MS];
  return domain[0] < domain[1] ? domain : [domain[0] - DAY_MS, domain[1] + DAY_MS];
}

/** Returns the sizes of rows and columns, and the axis and scale of the track, for the dates in `domain`. */
export function layOutGantt(model, { mode, width, domain, today }) {
  const longestName = max(model.tasks.slice(0, NAME_SAMPLE_SIZE), (task) =>
    estimateTextWidth(getTaskName(model, task), NAME_FONT_SIZE),
  );
  const hasNames = mode !== 'thumbnail';
  const nameWidth = hasNames
    ? Math.round(Math.min(width * MAX_NAME_RATIO, Math.max(MIN_NAME_WIDTH, (longestName ?? 0) + 4)))
    : 0;
  const hasDates =
    mode === 'export' &&
    domain[1] - domain[0] <= MAX_YEARLESS_SPAN_MS &&
    model.tasks
      .slice(0, NAME_SAMPLE_SIZE)
      .every(({ start, barEnd }) => start % DAY_MS === 0 && barEnd % DAY_MS === 0);
  const datesWidth = hasDates ? EXPORT_DATES_WIDTH : 0;
  const trackWidth = width - nameWidth - datesWidth;
  const xScale = scaleLinear(domain, [TRACK_PADDING, trackWidth - TRACK_PADDING]);
  return {
    ...(mode === 'export' ? getExportRows(model) : { rowHeight: MIN_TARGET_SIZE, lineCount: 2 }),
    nameWidth,
    datesWidth,
    width: trackWidth,
    xAxis: buildTimeAxis(...domain),
    xScale,
    todayX: today >= domain[0] && today <= domain[1] ? xScale(today) : null,
  };
}
