import { range } from 'd3-array';
import { useMemo } from 'react';

import { buildNumberAxis } from '../../../analysis/charts/axes';
import { buildRangeCondition } from '../../../analysis/charts/standard/dimension';
import { formatBin, getBinEdge } from '../../../analysis/charts/standard/histogram';
import { useTheme } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import InteractivePlot from '../InteractivePlot';
import ColumnCursor from './ColumnCursor';
import ColumnMarks from './ColumnMarks';
import { createColumnPlot } from './columnPlot';

const MAX_FULLY_LABELLED_BIN_COUNT = 12;

function createPlot(model, theme) {
  const { binWidth, firstMultiple, edgeFormat, valueRanges } = model;
  // A bar of one whole number stands over its label instead of between two.
  const offset = edgeFormat.isInteger && binWidth === 1 ? 0.5 : 0;

  function buildXAxis(min, max) {
    if (offset > 0 && max - min <= MAX_FULLY_LABELLED_BIN_COUNT && Math.abs(firstMultiple) < 100) {
      const indexes = range(Math.ceil(min - offset), max - offset).map(Math.abs);
      return {
        domain: [min, max],
        ticks: indexes.map((index) => ({ value: index + offset, label: formatBin(model, index) })),
      };
    }
    const { ticks } = buildNumberAxis(
      getBinEdge(model, min - offset),
      getBinEdge(model, max - offset),
      edgeFormat,
    );
    const positionedTicks = ticks.map(({ value, label }) => ({
      value: value / binWidth - firstMultiple + offset,
      label,
    }));
    return { domain: [min, max], ticks: positionedTicks };
  }

  const describeKey = (index) => ({
    title: formatBin(model, index),
    value: formatCount(model.series[0].values[index], 'row'),
    rows: valueRanges[index] && { conditions: [buildRangeCondition(model.column, ...valueRanges[index])] },
  });
  return createColumnPlot({ model, theme, buildXAxis, describeKey, gapRatio: 0.06 });
}

const HistogramChart = (rendererProps) => {
  const { model } = rendererProps;
  const theme = useTheme();
  const plot = useMemo(() => createPlot(model, theme), [model, theme]);
  return <InteractivePlot {...rendererProps} plot={plot} Marks={ColumnMarks} Cursor={ColumnCursor} />;
};

export default HistogramChart;
