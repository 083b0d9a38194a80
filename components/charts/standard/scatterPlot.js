import { extent, least } from 'd3-array';

import { buildNumberAxis, buildFittedAxis } from '../../../analysis/charts/axes';
import { getPointName } from '../../../analysis/charts/standard/scatter';
import { formatValue } from '../../../analysis/charts/valueFormat';
import { MAX_CHART_POINT_COUNT } from '../../../utils/limits';
import { layOutPlot } from '../plotLayout';

const MAX_THUMBNAIL_POINT_COUNT = 400;
const MAX_ZOOM_SCALE = 200;
const DOMAIN_PADDING_RATIO = 0.04;

function listVisibleIndexes({ xValues }, [minX, maxX]) {
  const indexes = [];
  for (let index = 0; index < xValues.length; index += 1) {
    if (xValues[index] >= minX && xValues[index] <= maxX) indexes.push(index);
  }
  return indexes;
}

/**
 * Returns at most `maxPointCount` indexes of the points in `domain`. Half the budget goes to one
 * point from each occupied cell of a grid, which keeps outliers; the rest is an even sample, which
 * keeps the density.
 */
export function samplePoints(model, domain, maxPointCount) {
  const indexes = listVisibleIndexes(model, domain);
  if (indexes.length <= maxPointCount) return indexes;

  const { xValues, yValues, yRange } = model;
  const gridSize = Math.floor(Math.sqrt(maxPointCount / 2));
  const stride = Math.ceil(indexes.length / (maxPointCount / 2));
  const minX = domain[0];
  const minY = yRange.min;
  const columnsPerUnit = (gridSize - 1) / (domain[1] - minX);
  const rowsPerUnit = (gridSize - 1) / (yRange.max - minY || 1);
  const isOccupied = new Uint8Array(gridSize * gridSize);
  const sample = [];
  for (let position = 0; position < indexes.length; position += 1) {
    const index = indexes[position];
    const cell =
      (((xValues[index] - minX) * columnsPerUnit) | 0) * gridSize +
      (((yValues[index] - minY) * rowsPerUnit) | 0);
    if (isOccupied[cell] === 0 || position % stride === 0) sample.push(index);
    isOccupied[cell] = 1;
  }
  return sample;
}

/** Returns the `plot` of `InteractivePlot` for a scatter model. Its selection is a point's index. */
export function createScatterPlot(model) {
  const { xValues, yValues, xRange, yRange, xFormat, valueFormat } = model;
  const [minX, maxX] = buildNumberAxis(xRange.min, xRange.max).domain;
  const padding = (maxX - minX) * DOMAIN_PADDING_RATIO;

  function layOut({ width, height, hasLabels, domain, isZoomed }) {
    const indexes = samplePoints(
      model,
      domain,
      hasLabels ? MAX_CHART_POINT_COUNT : MAX_THUMBNAIL_POINT_COUNT,
    );
    const isFitted = isZoomed && indexes.length > 0;
    const [minY, maxY] = isFitted ? extent(indexes, (index) => yValues[index]) : [yRange.min, yRange.max];
    const axes = {
      xAxis: buildNumberAxis(...domain, xFormat),
      yAxis: buildFittedAxis(minY, maxY, valueFormat),
    };
    const layout = layOutPlot({ width, height, hasLabels, ...axes });
    const points = indexes.map((index) => ({
      index,
      x: layout.xScale(xValues[index]),
      y: layout.yScale(yValues[index]),
    }));
    return { ...layout, model, points };
  }

  function describeSelection(index) {
    const isSelected = index !== null;
    return {
      title: isSelected ? (getPointName(model, index) ?? 'Selected point') : 'Tap a point for its values',
      items: [
        { label: model.xName, value: formatValue(isSelected ? xValues[index] : null, xFormat) },
        { label: model.yName, value: formatValue(isSelected ? yValues[index] : null, valueFormat) },
      ],
      actionLabel: 'Show row',
      rows: isSelected && { rowIndex: model.rowIndexes[model.positions[index]] },
    };
  }

  return {
    xDomain: [minX - padding, maxX + padding],
    maxZoomScale: xRange.min < xRange.max ? MAX_ZOOM_SCALE : 1,
    layOut,
    findSelection: ({ points }, touch) =>
      least(points, ({ x, y }) => (x - touch.x) ** 2 + (y - touch.y) ** 2)?.index ?? null,
    describeSelection,
  };
}
