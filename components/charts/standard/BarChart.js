import { range } from 'd3-array';
import { useMemo } from 'react';

import { formatKey } from '../../../analysis/charts/standard/dimension';
import { useTheme } from '../../../theme';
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
const Y_AXIS_ALLOWANCE = 56;
const LABEL_GAP = 6;

const isText = (model) => model.dimension.column.type === 'text';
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

function createPlot(model, theme) {
  const getLabel = (index) => formatKey(model.dimension, model.keys[index]);
  function buildXAxis(min, max) {
    const stride = isText(model) ? 1 : Math.ceil((max - min) / MAX_X_LABEL_COUNT);
    const indexes = range(Math.ceil((min - 0.5) / stride) * stride, max - 0.5 + 1e-9, stride).map(Math.abs);
    const ticks = indexes.map((index) => ({
      value: index + 0.5,
      label: getLabel(index).replace('Week of ', ''),
    }));
    return { domain: [min, max], ticks };
  }
  const describeKey = (index) => ({ title: getLabel(index), rows: getBarRows(model, index) });
  return createColumnPlot({ model, theme, buildXAxis, describeKey, gapRatio: 0.28 });
}

const Columns = (rendererProps) => {
  const { model } = rendererProps;
  const theme = useTheme();
  const plot = useMemo(() => createPlot(model, theme), [model, theme]);
  // On screen the readout names the series.
  const legend = rendererProps.mode === 'export' && model.series.length > 1 && (
    <ChartLegend items={listLegendItems(model, theme)} />
  );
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
