import { range } from 'd3-array';
import { geoMercator, geoPath } from 'd3-geo';

import { projectLatitude, projectLongitude } from './mercator';

/** The width and height of the world in the units of `getBordersPath`. */
export const BORDERS_WORLD_SIZE = 8192;

// Closer than this, about 300 km across a phone, the 1:110m outlines put coasts in the wrong place.
const MAX_BORDERS_SCALE = 40_000;

let bordersPath = null;

const crossesAntimeridian = (ring) =>
  ring.some((point, index) => index > 0 && Math.abs(point[0] - ring[index - 1][0]) > 180);

const formatPoint = (point) =>
  `${Math.round(projectLongitude(point[0]) * BORDERS_WORLD_SIZE)},${Math.round(projectLatitude(point[1]) * BORDERS_WORLD_SIZE)}`;

function buildBordersPath() {
  const { feature } = require('topojson-client');
  const topology = require('world-atlas/countries-110m.json');
  const projection = geoMercator()
    .scale(BORDERS_WORLD_SIZE / (2 * Math.PI))
    .translate([BORDERS_WORLD_SIZE / 2, BORDERS_WORLD_SIZE / 2])
    .precision(0);
  const buildCutPath = geoPath(projection).digits(0);
  // The spherical clipping of d3-geo is slow, so only the few polygons that need a cut at 180° use it.
  const buildPolygonPath = (rings) =>
    crossesAntimeridian(rings[0])
      ? buildCutPath({ type: 'Polygon', coordinates: rings })
      : rings.map((ring) => `M${ring.map(formatPoint).join('L')}Z`).join('');
  return feature(topology, topology.objects.countries)
    .features.flatMap(({ geometry: { type, coordinates } }) =>
      type === 'Polygon' ? [coordinates] : coordinates,
    )
    .map(buildPolygonPath)
    .join('');
}

/** Returns one SVG path of every country. The outlines load, and are projected, on the first call. */
export function getBordersPath() {
  bordersPath ??= buildBordersPath();
  return bordersPath;
}

export function canDrawBorders({ scale }) {
  return scale <= MAX_BORDERS_SCALE;
}

/** Returns the `{ left, top }` of the north-west corner of each copy of the world in `viewport`. */
export function listWorldOrigins({ x, y, scale, width, height }) {
  const halfWidth = width / 2 / scale;
  return range(Math.floor(x - halfWidth), Math.ceil(x + halfWidth)).map((worldX) => ({
    left: width / 2 + (worldX - x) * scale,
    top: height / 2 - y * scale,
  }));
}
