import { group } from 'd3-array';
import { useMemo } from 'react';

import { clusterCells, groupIntoCells, includesPoint } from '../../../analysis/charts/maps/clusters';
import { sampleLine } from '../../../analysis/charts/maps/routeLine';
import { projectToScreen } from '../../../analysis/charts/maps/viewport';
import { MARKER_STYLES_BY_TYPE, measureMarker } from './markerAppearance';

// Every marker is a native view and, on Android, a bitmap.
const MAX_MARKER_COUNT = 60;
const CELL_OPTIONS = { cellSize: 10, margin: 24 };

/** Returns `[colour, point indexes]` pairs with one point for each of `cells`. */
export function groupDots(model, cells) {
  const { getDotColor } = MARKER_STYLES_BY_TYPE[model.type];
  const indexes = cells.map((cell) => cell[0]);
  return getDotColor ? [...group(indexes, (index) => getDotColor(model, index))] : [];
}

function buildMarker(model, cluster, selectedIndex) {
  const isSelected = selectedIndex !== null && includesPoint(cluster, selectedIndex);
  const index = isSelected ? selectedIndex : cluster.pointIndex;
  const point = model.getPoint(index);
  const appearance = MARKER_STYLES_BY_TYPE[model.type].describeMarker({
    model,
    cluster,
    index,
    point,
    isSelected,
  });
  return {
    ...appearance,
    // A native marker is drawn once, so a new look needs a new key.
    key: JSON.stringify([index, isSelected, appearance]),
    index,
    cluster,
    isSelected,
    coordinate: point.coordinate,
    x: model.points.xs[index],
    y: model.points.ys[index],
  };
}

// A distance mark such as "2,500 km" is wider than the room that its cluster leaves for it.
function omitOverlappingMarks(markers, viewport) {
  function hasOverlap(first, second) {
    const [firstBox, secondBox] = [first, second].map((marker) => ({
      ...projectToScreen(viewport, marker),
      ...measureMarker(marker),
    }));
    return (
      Math.abs(firstBox.left - secondBox.left) < (firstBox.bodyWidth + secondBox.bodyWidth) / 2 &&
      Math.abs(firstBox.top - secondBox.top) < (firstBox.bodyHeight + secondBox.bodyHeight) / 2
    );
  }
  const keptMarkers = [];
  for (const marker of markers) {
    if (!marker.isDistanceMark || !keptMarkers.some((kept) => hasOverlap(kept, marker)))
      keptMarkers.push(marker);
  }
  return keptMarkers;
}

/** Returns what either view draws of `model` in `viewport`: `{ markers, dotGroups, lineIndexes }`. */
export function useMapScene(model, viewport, selectedIndex = null) {
  const { type, points, line } = model;
  const { cells, clusters } = useMemo(() => {
    const visibleCells = groupIntoCells(points, viewport, CELL_OPTIONS);
    const { markerSize } = MARKER_STYLES_BY_TYPE[type];
    const options = { markerSize, maxCount: MAX_MARKER_COUNT };
    return { cells: visibleCells, clusters: clusterCells(points, visibleCells, viewport, options) };
  }, [type, points, viewport]);

  return {
    markers: useMemo(
      () =>
        omitOverlappingMarks(
          clusters.map((cluster) => buildMarker(model, cluster, selectedIndex)),
          viewport,
        ),
      [model, clusters, selectedIndex, viewport],
    ),
    dotGroups: useMemo(() => groupDots(model, cells), [model, cells]),
    lineIndexes: useMemo(() => (line ? sampleLine(line, viewport) : null), [line, viewport]),
  };
}
