import { sum } from 'd3-array';

import { measureWrappedBounds, wrapOffset } from './mercator';
import { fitViewport, MAX_SCALE, projectToScreen, zoomViewport } from './viewport';

// A cell is the indexes of the points in one small square of the screen. A cluster is
// `{ pointIndex, pointCount, cells }`: the cells that one marker, drawn at `pointIndex`, stands for.

const SPACING_GROWTH_FACTOR = 1.25;
// The phone's map may stop a little short of the scale that it is asked for.
const MAX_SPLIT_SCALE = MAX_SCALE * 0.7;

/** Groups the points within `margin` of `viewport` into cells of `cellSize` points, in one pass. */
export function groupIntoCells({ xs, ys }, viewport, { cellSize, margin }) {
  const { x: centerX, y: centerY, scale } = viewport;
  const cellsPerWorld = scale / cellSize;
  const maxOffsetX = (viewport.width / 2 + margin) / scale;
  const maxOffsetY = (viewport.height / 2 + margin) / scale;
  // The cells are fixed to the world, so that a pan does not regroup the points.
  const originX = Math.floor((centerX - maxOffsetX) * cellsPerWorld) / cellsPerWorld - centerX;
  const originY = Math.floor((centerY - maxOffsetY) * cellsPerWorld) / cellsPerWorld - centerY;
  const columnCount = Math.ceil(2 * maxOffsetX * cellsPerWorld) + 2;
  const rowCount = Math.ceil(2 * maxOffsetY * cellsPerWorld) + 2;
  const cellsByKey = new Array(columnCount * rowCount).fill(null);
  const cells = [];
  for (let index = 0, count = xs.length; index < count; index += 1) {
    const offsetY = ys[index] - centerY;
    if (offsetY > maxOffsetY || offsetY < -maxOffsetY) continue;
    let offsetX = xs[index] - centerX;
    if (offsetX > 0.5 || offsetX < -0.5) offsetX = wrapOffset(offsetX);
    if (offsetX > maxOffsetX || offsetX < -maxOffsetX) continue;
    // `| 0` floors these non-negative numbers without a call, which matters in an interpreter.
    const key =
      (((offsetY - originY) * cellsPerWorld) | 0) * columnCount + (((offsetX - originX) * cellsPerWorld) | 0);
    const cell = cellsByKey[key];
    if (cell) {
      cell[cell.length] = index;
    } else {
      cellsByKey[key] = [index];
      cells.push(cellsByKey[key]);
    }
  }
  return cells;
}

function mergeNearbyCells(positionedCells, width, height) {
  const groups = [];
  for (const { cell, left, top } of positionedCells) {
    let nearestGroup = null;
    let minDistance = 1;
    for (let index = 0; index < groups.length; index += 1) {
      const distanceY = (groups[index].top - top) / height;
      if (distanceY >= minDistance || distanceY <= -minDistance) continue;
      const distance = Math.max(Math.abs(distanceY), Math.abs(groups[index].left - left) / width);
      if (distance < minDistance) {
        minDistance = distance;
        nearestGroup = groups[index];
      }
    }
    if (nearestGroup) nearestGroup.cells.push(cell);
    else groups.push({ left, top, cells: [cell] });
  }
  return groups;
}

/** Merges `cells` into at most `maxCount` clusters, whose markers of `markerSize` do not overlap. */
export function clusterCells({ xs, ys }, cells, viewport, { markerSize, maxCount }) {
  const positionedCells = cells.map((cell) => ({
    cell,
    ...projectToScreen(viewport, { x: xs[cell[0]], y: ys[cell[0]] }),
  }));
  for (let spacing = 1; ; spacing *= SPACING_GROWTH_FACTOR) {
    const groups = mergeNearbyCells(positionedCells, markerSize.width * spacing, markerSize.height * spacing);
    if (groups.length <= maxCount) {
      return groups.map((group) => ({
        pointIndex: group.cells[0][0],
        pointCount: sum(group.cells, (cell) => cell.length),
        cells: group.cells,
      }));
    }
  }
}

export function includesPoint(cluster, pointIndex) {
  return cluster.cells.some((cell) => cell.includes(pointIndex));
}

/** Returns a closer viewport that spreads `cluster` out, or null if zooming cannot separate its points. */
export function findSplitViewport({ xs, ys }, cluster, viewport) {
  const indexes = cluster.cells.flat();
  const bounds = measureWrappedBounds({
    xs: indexes.map((index) => xs[index]),
    ys: indexes.map((index) => ys[index]),
  });
  const isOneLocation = bounds.minX === bounds.maxX && bounds.minY === bounds.maxY;
  if (isOneLocation || viewport.scale >= MAX_SPLIT_SCALE) return null;
  const fittedViewport = fitViewport(bounds, viewport);
  return zoomViewport(fittedViewport, Math.max(1, (2 * viewport.scale) / fittedViewport.scale));
}

/** Returns the point of `cluster` after `pointIndex`, or its first, so that taps step through them. */
export function findNextPoint(cluster, pointIndex) {
  const indexes = cluster.cells.flat();
  return indexes[(indexes.indexOf(pointIndex) + 1) % indexes.length];
}
