import { extent, maxIndex, range, sum } from 'd3-array';

import { buildValueAxis } from '../../../analysis/charts/axes';
import { estimateTextWidth, layOutPlot } from '../plotLayout';
import { formatBarLabel, formatBarValue, listBarSpans, listSeriesItems } from './barGeometry';
import { getSeriesColor } from './markColors';

const MIN_VISIBLE_BAND_COUNT = 6;
const VALUE_LABEL_HEIGHT = 16;

/**
 * Returns the `plot` of `InteractivePlot` for the upright bars of `model`. Key i occupies x from i
 * to i + 1, and the selection is its index. `buildXAxis(min, max, width)` labels such a range, and
 * `describeKey(index)` gives the readout's `{ title, rows }`, and may replace its `value`. `gapRatio` is the free part of a band.
 */
export function createColumnPlot({ model, theme, buildXAxis, describeKey, gapRatio }) {
  const bandCount = model.series[0].values.length;
  const largestIndex = maxIndex(range(bandCount), (index) =>
    sum(model.series, ({ values }) => values[index]),
  );

  function layOut({ width, height, hasLabels, domain, isZoomed }) {
    const indexes = range(Math.floor(domain[0]), Math.min(bandCount, Math.ceil(domain[1])));
    const bands = indexes.map((index) => ({ index, spans: listBarSpans(model, index) }));
    const [min, max] = extent([0, ...bands.flatMap(({ spans }) => spans.flat())]);
    const axes = {
      xAxis: buildXAxis(...domain, width),
      yAxis: buildValueAxis(min, min === max ? 1 : max, model.valueFormat),
    };
    const layout = layOutPlot({ width, height, hasLabels, ...axes });
    const bandWidth = layout.xScale(1) - layout.xScale(0);

    // Values are written above the bars only if every one of them fits.
    const canLabel = hasLabels && !isZoomed && min >= 0 && bandWidth >= VALUE_LABEL_HEIGHT;
    const labels = canLabel ? indexes.map((index) => formatBarLabel(model, index)) : [];
    const hasValueLabels =
      canLabel && labels.every((label) => label && estimateTextWidth(label) <= bandWidth - 2);
    if (hasValueLabels) layout.yScale.range([layout.bottom, layout.top + VALUE_LABEL_HEIGHT - 6]);
    return {
      ...layout,
      isZoomed,
      bands,
      bandWidth,
      gapRatio,
      valueLabels: hasValueLabels ? labels : [],
      isStacked: model.isStacked,
      colors: model.series.map((_, index) => getSeriesColor(theme, index)),
    };
  }

  function describeSelection(selection, width) {
    const index = selection ?? largestIndex;
    return {
      value: formatBarValue(model, index),
      ...describeKey(index),
      items: listSeriesItems(model, index, theme),
      columnCount: Math.max(2, Math.floor(width / 190)),
    };
  }

  return {
    xDomain: [0, bandCount],
    maxZoomScale: bandCount / MIN_VISIBLE_BAND_COUNT,
    layOut,
    findSelection: ({ xScale, bands }, { x }) =>
      Math.min(bands[bands.length - 1].index, Math.max(bands[0].index, Math.floor(xScale.invert(x)))),
    describeSelection,
  };
}
