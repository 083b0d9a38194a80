import { clampNumber } from '../../../utils/clampNumber';
import { projectLatitude, projectLongitude, unprojectX, unprojectY, wrapOffset } from './mercator';

// A viewport is `{ x, y, scale, width, height }`: its centre in world coordinates, the width of the
// whole world in points, and its own size in points.

const getScale = (zoomLevel) => 256 * 2 ** zoomLevel;

export const MAX_SCALE = getScale(19);
const MAX_FIT_SCALE = getScale(17);
const SINGLE_POINT_SCALE = getScale(12);
const MIN_WORLD_TO_VIEWPORT_RATIO = 0.5;
// Google Maps normalizes both edges of a 360° region to the same longitude.
const MAX_LONGITUDE_DELTA = 359;

// Room for the markers at the edge of the data, and for the grid's labels on the left and at the top.
const MARKER_PADDING = { left: 72, right: 38, top: 54, bottom: 38 };
// Across a continent the latitudes are whole degrees, and their labels short.
const CONTINENT_WIDTH = 0.1;
const CONTINENT_PADDING = { ...MARKER_PADDING, left: MARKER_PADDING.right };

const getMarkerPadding = ({ minX, maxX }) =>
  maxX - minX > CONTINENT_WIDTH ? CONTINENT_PADDING : MARKER_PADDING;

export function getMinScale({ width, height }) {
  return Math.min(width, height) * MIN_WORLD_TO_VIEWPORT_RATIO;
}

function clampScale(scale, size) {
  return clampNumber(scale, getMinScale(size), MAX_SCALE);
}

/** Returns the viewport of `width` by `height` that shows `bounds` inside `padding`. */
export function fitViewport(bounds, { width, height }, padding = getMarkerPadding(bounds)) {
  const { minX, maxX, minY, maxY } = bounds;
  const tightScale = Math.min(
    Math.max(1, width - padding.left - padding.right) / Math.min(1, maxX - minX),
    Math.max(1, height - padding.top - padding.bottom) / (maxY - minY),
  );
  const scale = clampScale(
    tightScale === Infinity ? SINGLE_POINT_SCALE : Math.min(tightScale, MAX_FIT_SCALE),
    { width, height },
  );
  // The data is centred unless that would put it inside the wider padding.
  const shiftX = Math.max(0, padding.left - (width - Math.min(1, maxX - minX) * scale) / 2);
  const shiftY = Math.max(0, padding.top - (height - (maxY - minY) * scale) / 2);
  return panViewport({ x: (minX + maxX) / 2, y: (minY + maxY) / 2, scale, width, height }, shiftX, shiftY);
}

/** Returns the position in `viewport`, in points, of the nearest copy of the world point `{ x, y }`. */
export function projectToScreen(viewport, { x, y }) {
  return {
    left: viewport.width / 2 + wrapOffset(x - viewport.x) * viewport.scale,
    top: viewport.height / 2 + (y - viewport.y) * viewport.scale,
  };
}

/** Moves the content of `viewport` by `deltaX` and `deltaY` points. */
export function panViewport(viewport, deltaX, deltaY) {
  const { x, y, scale } = viewport;
  return { ...viewport, x: x - deltaX / scale, y: clampNumber(y - deltaY / scale, 0, 1) };
}

/** Magnifies `viewport` by `factor`, keeping the content at `left` and `top` in place. */
export function zoomViewport(viewport, factor, left = viewport.width / 2, top = viewport.height / 2) {
  const scale = clampScale(viewport.scale * factor, viewport);
  const shiftRatio = 1 - scale / viewport.scale;
  return panViewport(
    { ...viewport, scale },
    (left - viewport.width / 2) * shiftRatio,
    (top - viewport.height / 2) * shiftRatio,
  );
}

/** Returns `viewport`, centred on the world point `{ x, y }` unless a marker there is already in view. */
export function revealPoint(viewport, { x, y }) {
  const { left, top } = projectToScreen(viewport, { x, y });
  const isInView =
    Math.abs(left - viewport.width / 2) <= viewport.width / 2 - MARKER_PADDING.right + 1 &&
    Math.abs(top - viewport.height / 2) <= viewport.height / 2 - MARKER_PADDING.bottom + 1;
  return isInView ? viewport : { ...viewport, x, y };
}

// How far the centre of `bounds` is from that of `viewport`, and their half sizes, in points.
function compareBounds(viewport, { minX, maxX, minY, maxY }) {
  return {
    distanceX: Math.abs(wrapOffset((minX + maxX) / 2 - viewport.x)) * viewport.scale,
    distanceY: Math.abs((minY + maxY) / 2 - viewport.y) * viewport.scale,
    halfWidth: (Math.min(1, maxX - minX) / 2) * viewport.scale,
    halfHeight: ((maxY - minY) / 2) * viewport.scale,
  };
}

export function containsBounds(viewport, bounds) {
  const { distanceX, distanceY, halfWidth, halfHeight } = compareBounds(viewport, bounds);
  return distanceX + halfWidth <= viewport.width / 2 && distanceY + halfHeight <= viewport.height / 2;
}

export function intersectsBounds(viewport, bounds) {
  const { distanceX, distanceY, halfWidth, halfHeight } = compareBounds(viewport, bounds);
  return distanceX - halfWidth <= viewport.width / 2 && distanceY - halfHeight <= viewport.height / 2;
}

/** Returns `viewport` as a region of react-native-maps. */
export function convertViewportToRegion({ x, y, scale, width, height }) {
  const north = unprojectY(y - height / 2 / scale);
  const south = unprojectY(y + height / 2 / scale);
  return {
    latitude: (north + south) / 2,
    longitude: unprojectX(x),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(MAX_LONGITUDE_DELTA, (width / scale) * 360),
  };
}

/**
 * Returns the viewport of a region that the map reports. Apple Maps gives the latitude at the centre
 * of the view (`hasCenterLatitude`). Google Maps gives the mean of the two edges' latitudes, and a
 * negative `longitudeDelta` across 180°.
 */
export function convertRegionToViewport(region, { width, height }, { hasCenterLatitude }) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const halfDelta = hasCenterLatitude ? 0 : latitudeDelta / 2;
  return {
    x: projectLongitude(longitude),
    y: (projectLatitude(latitude + halfDelta) + projectLatitude(latitude - halfDelta)) / 2,
    scale: (width * 360) / (longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360),
    width,
    height,
  };
}
