import { range } from 'd3-array';
import { useMemo } from 'react';

import { buildTimeAxis, formatMonthDay } from '../../../analysis/charts/axes';
import { formatKey } from '../../../analysis/charts/standard/dimension';
import { getNextPeriodStart } from '../../../analysis/charts/standard/periods';
import { useTheme } from '../../../theme';
import { DAY_MS } from '../../../utils/formatDate';
import ChartLegend from '../ChartLegend';
import InteractivePlot from '../InteractivePlot';
import { estimateTextWidth } from '../plotLayout';
import { getBarRows, listLegendItems } from './barGeometry';
import BarList, { countBarListPages } from './BarList';
import ColumnCursor from './ColumnCursor';
import ColumnMarks from './ColumnMarks';
import { createColumnPlot } from './columnPlot';

const MAX_TEXT_COLUMN_COUNT = 6;
const MAX_X_LABEL_COUNT = 4;
const MAX_FULLY_LABELLED_KEY_COUNT = 8;
const MAX_READOUT_NAME_LENGTH = 10;
const MIN_WIDE_READOUT_WIDTH = 480;
const Y_AXIS_ALLOWANCE = 56;
const LABEL_GAP = 6;

const isText = (model) => model.dimension.column.type === 'text';
const hasDayKeys = (model) => ['day', 'week'].includes(model.dimension.period);
const hasManyTexts = (model) => isText(model) && model.keys.length > MAX_TEXT_COLUMN_COUNT;

// Every text needs its label, so upright bars are only for names that fit side by side.
function fitsColumns(model, width) {
  if (!isText(model)) return true;
  if (hasManyTexts(model)) return false;
  const bandWidth = (width - Y_AXIS_ALLOWANCE) / model.keys.length;
  return model.keys.every(
    (key) => estimateTextWidth(formatKey(model.dimension, key)) + LABEL_GAP <= bandWidth,
  );
}

// Many days or weeks take the labels of a time axis, which fall on calendar boundaries.
function buildPeriodTicks({ dimension: { period }, keys }, min, max) {
  const periodMs = getNextPeriodStart(period, keys[0]) - keys[0];
  // A day's label stands under the middle of its bar.
  const offset = period === 'day' ? 0.5 : 0;
  const toDate = (x) => Math.round((keys[0] + (x - offset) * periodMs) / DAY_MS) * DAY_MS;
  const { ticks } = buildTimeAxis(toDate(min + offset), toDate(max - offset));
  return ticks.map(({ value, label }) => ({ value: (value - keys[0]) / periodMs + offset, label }));
}

// Labels every key if the labels fit side by side, and otherwise every nth.
function buildKeyTicks(model, min, max, width) {
  const { dimension, keys } = model;
  const getLabel = (index) =>
    hasDayKeys(model) ? formatMonthDay(new Date(keys[index])) : formatKey(dimension, keys[index]);
  const labelWidth = estimateTextWidth(getLabel(keys.length - 1)) + 2 * LABEL_GAP;
  const maxLabelCount = keys.length <= MAX_FULLY_LABELLED_KEY_COUNT ? keys.length : MAX_X_LABEL_COUNT;
  const labelCount = Math.max(
    1,
    Math.min(maxLabelCount, Math.floor((width - Y_AXIS_ALLOWANCE) / labelWidth)),
  );
  const stride = isText(model) ? 1 : Math.ceil((max - min) / labelCount);
  return range(0, keys.length, stride)
    .filter((index) => index + 0.5 > min && index + 0.5 < max)
    .map((index) => ({ value: index + 0.5, label: getLabel(index) }));
}

function createPlot(model, theme) {
  const buildTicks =
    hasDayKeys(model) && model.keys.length > MAX_FULLY_LABELLED_KEY_COUNT ? buildPeriodTicks : buildKeyTicks;
  const buildXAxis = (min, max, width) => ({ domain: [min, max], ticks: buildTicks(model, min, max, width) });
  const describeKey = (index) => ({
    title: formatKey(model.dimension, model.keys[index]),
    rows: getBarRows(model, index),
  });
  return createColumnPlot({ model, theme, buildXAxis, describeKey, gapRatio: 0.28 });
}

const Columns = (rendererProps) => {
  const { model, mode, width } = rendererProps;
  const theme = useTheme();
  const plot = useMemo(() => createPlot(model, theme), [model, theme]);
  // On screen the readout names the series, unless it has to cut their names short.
  const hasCutNames =
    width < MIN_WIDE_READOUT_WIDTH && model.series.some(({ name }) => name.length > MAX_READOUT_NAME_LENGTH);
  const hasLegend = model.series.length > 1 && (mode === 'export' || hasCutNames);
  const legend = hasLegend && <ChartLegend items={listLegendItems(model, theme)} />;
  return (
    <InteractivePlot
      {...rendererProps}
      plot={plot}
      Marks={ColumnMarks}
      Cursor={ColumnCursor}
      legend={legend}
    />
  );
};

/** Draws a model from `buildBarModel`: upright where the labels fit, and otherwise as a list. */
const BarChart = (props) => {
  const isUpright =
    props.mode === 'thumbnail' ? !hasManyTexts(props.model) : fitsColumns(props.model, props.width);
  return isUpright ? <Columns {...props} /> : <BarList {...props} />;
};

export function countBarChartPages(model) {
  return hasManyTexts(model) ? countBarListPages(model) : 1;
}

export default BarChart;
