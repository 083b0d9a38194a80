import { range } from 'd3-array';

import { formatNumber } from '../../../utils/formatNumber';
import { formatLatitude, formatLongitude } from './coordinates';
import { chooseDistanceUnit, EARTH_RADIUS_METERS } from './distance';
import { projectLatitude, projectLongitude, RADIANS_PER_DEGREE, unprojectX, unprojectY } from './mercator';

const MIN_MERIDIAN_SPACING = 76;
const MIN_PARALLEL_SPACING = 40;
const MAX_SCALE_BAR_WIDTH = 80;
const DEGREE_STEPS = [
  ...[1e-5, 1e-4, 1e-3, 0.01, 0.1, 1].flatMap((power) => [power, 2 * power, 5 * power]),
  ...[10, 15, 30, 60, 90, 180],
];

// The multiples of a round step from `min` to `max`, with the decimals that tell them apart.
function listRoundDegrees(min, max, minStep) {
  const step = DEGREE_STEPS.find((candidate) => candidate >= minStep) ?? 180;
  return {
    values: range(Math.ceil(min / step), Math.floor(max / step) + 1).map((multiple) => multiple * step),
    decimalCount: Math.max(0, Math.ceil(-Math.log10(step) - 1e-9)),
  };
}

/** Returns the grid lines of `viewport`: `meridians` as `{ left, label }`, `parallels` as `{ top, label }`. */
export function buildGraticule({ x, y, scale, width, height }) {
  const degreesPerPoint = 360 / scale;
  const centerLongitude = (x - 0.5) * 360;
  const longitudes = listRoundDegrees(
    centerLongitude - (width / 2) * degreesPerPoint,
    centerLongitude + (width / 2) * degreesPerPoint,
    MIN_MERIDIAN_SPACING * degreesPerPoint,
  );
  const south = unprojectY(y + height / 2 / scale);
  const north = unprojectY(y - height / 2 / scale);
  // Parallels are closest together at the latitude nearest to the equator.
  const lowestLatitude = Math.max(0, south, -north);
  const latitudes = listRoundDegrees(
    south,
    north,
    MIN_PARALLEL_SPACING * degreesPerPoint * Math.cos(lowestLatitude * RADIANS_PER_DEGREE),
  );
  return {
    meridians: longitudes.values.map((longitude) => ({
      left: width / 2 + (projectLongitude(longitude) - x) * scale,
      label: formatLongitude(unprojectX(projectLongitude(longitude)), longitudes.decimalCount),
    })),
    parallels: latitudes.values.map((latitude) => ({
      top: height / 2 + (projectLatitude(latitude) - y) * scale,
      label: formatLatitude(latitude, latitudes.decimalCount),
    })),
  };
}

/** Returns the `{ width, label }` of a round distance at the latitude of the centre of `viewport`. */
export function buildScaleBar({ y, scale }, unitSystem) {
  const parallelMeters = 2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(unprojectY(y) * RADIANS_PER_DEGREE);
  const maxMeters = (MAX_SCALE_BAR_WIDTH * parallelMeters) / scale;
  const unit = chooseDistanceUnit(maxMeters, unitSystem);
  const maxValue = maxMeters / unit.meters;
  const power = 10 ** Math.floor(Math.log10(maxValue));
  const value = ([5, 2].find((digit) => digit * power <= maxValue) ?? 1) * power;
  return { width: (MAX_SCALE_BAR_WIDTH * value) / maxValue, label: `${formatNumber(value)} ${unit.symbol}` };
}
