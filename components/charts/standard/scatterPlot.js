import { extent, least } from 'd3-array';

import { buildNumberAxis, buildFittedAxis } from '../../../analysis/charts/axes';
import { getPointName } from '../../../analysis/charts/standard/scatter';
import { formatValue } from '../../../analysis/charts/valueFormat';
import { MAX_CHART_POINT_COUNT } from '../../../utils/limits';
import { layOutPlot } from '../plotLayout';

const MAX_THUMBNAIL_POINT_COUNT = 400;
const MAX_ZOOM_SCALE = 200;
const DOMAIN_PADDING_RATIO = 0.04;

function countVisiblePoints({ xValues, xRange }, [minX, maxX]) {
  if (minX <= xRange.min && maxX >= xRange.max) return xValues.length;
  let pointCount = 0;
  for (let index = 0; index < xValues.length; index += 1) {
    if (xValues[index] >= minX && xValues[index] <= maxX) pointCount += 1;
  }
  return pointCount;
}

/**
 * Returns at most `maxPointCount` indexes of the points in `domain`. Half the budget goes to one
 * point from each occupied cell of a grid, which keeps outliers; the rest is an even sample, which
 * keeps the density.
 */
export function samplePoints(model, domain, maxPointCount) {
  const { xValues, yValues, yRange } = model;
  const [minX, maxX] = domain;
  const minY = yRange.min;
  const visibleCount = countVisiblePoints(model, domain);
  const stride = visibleCount <= maxPointCount ? 1 : Math.ceil(visibleCount / (maxPointCount / 2));
  const gridSize = Math.floor(Math.sqrt(maxPointCount / 2));
  const columnsPerUnit = (gridSize - 1) / (maxX - minX);
  const rowsPerUnit = (gridSize - 1) / (yRange.max - minY || 1);
  const isOccupied = new Uint8Array(gridSize * gridSize);
  const indexes = [];
  let skipCount = 0;
  for (let index = 0; index < xValues.length; index += 1) {
    const x = xValues[index];
    if (x < minX || x > maxX) continue;
    // `| 0` rounds down without the cost of a call.
    const cell =
      (((x - minX) * columnsPerUnit) | 0) * gridSize + (((yValues[index] - minY) * rowsPerUnit) | 0);
    if (skipCount === 0 || isOccupied[cell] === 0) {
      indexes.push(index);
      isOccupied[cell] = 1;
    }
    skipCount = skipCount === 0 ? stride - 1 : skipCount - 1;
  }
  return indexes;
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
