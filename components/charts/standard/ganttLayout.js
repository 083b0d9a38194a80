import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { buildTimeAxis } from '../../../analysis/charts/axes';
import { getTaskName } from '../../../analysis/charts/standard/tasks';
import { DAY_MS, formatDate } from '../../../utils/formatDate';
import { estimateTextWidth } from '../plotLayout';

// Room for a milestone's diamond at either end of the track.
const TRACK_PADDING = 8;
const NAME_SAMPLE_SIZE = 200;
const NAME_FONT_SIZE = 12;
const MAX_NAME_RATIO = 0.36;
const MIN_NAME_WIDTH = 56;
const EXPORT_DATES_WIDTH = 166;

export function formatTaskDates({ start, end }) {
  return end === null || end === start ? formatDate(start) : `${formatDate(start)} – ${formatDate(end)}`;
}

export function getTaskDomain({ domain }) {
  if (!domain) return [0, DAY_MS];
  return domain[0] < domain[1] ? domain : [domain[0] - DAY_MS, domain[1] + DAY_MS];
}

/** Returns the widths of the columns, and the axis and scale of the track, for the dates in `domain`. */
export function layOutGantt(model, { mode, width, domain, today }) {
  const longestName = max(model.tasks.slice(0, NAME_SAMPLE_SIZE), (task) =>
    estimateTextWidth(getTaskName(model, task), NAME_FONT_SIZE),
  );
  const hasNames = mode !== 'thumbnail';
  const nameWidth = hasNames
    ? Math.round(Math.min(width * MAX_NAME_RATIO, Math.max(MIN_NAME_WIDTH, (longestName ?? 0) + 4)))
    : 0;
  const hasDates =
    mode === 'export' && model.tasks.slice(0, NAME_SAMPLE_SIZE).every(({ start }) => start % DAY_MS === 0);
  const datesWidth = hasDates ? EXPORT_DATES_WIDTH : 0;
  const trackWidth = width - nameWidth - datesWidth;
  const xScale = scaleLinear(domain, [TRACK_PADDING, trackWidth - TRACK_PADDING]);
  return {
    nameWidth,
    datesWidth,
    width: trackWidth,
    xAxis: buildTimeAxis(...domain),
    xScale,
    todayX: today >= domain[0] && today <= domain[1] ? xScale(today) : null,
  };
}
