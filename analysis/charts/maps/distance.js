import { formatNumber } from '../../../utils/formatNumber';
import { RADIANS_PER_DEGREE } from './mercator';

export const EARTH_RADIUS_METERS = 6_371_008.8;

const UNITS_BY_SYSTEM = {
  metric: { large: { symbol: 'km', meters: 1000 }, small: { symbol: 'm', meters: 1 } },
  imperial: { large: { symbol: 'mi', meters: 1609.344 }, small: { symbol: 'ft', meters: 0.3048 } },
};

/** Returns the great-circle distance in metres, by the haversine formula. */
export function measureDistance(fromLatitude, fromLongitude, toLatitude, toLongitude) {
  const latitudeSine = Math.sin(((toLatitude - fromLatitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((toLongitude - fromLongitude) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(fromLatitude * RADIANS_PER_DEGREE) * Math.cos(toLatitude * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosines * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine < 1 ? haversine : 1));
}

/** Returns the `{ symbol, meters }` that suits `meters`. `unitSystem` is 'metric' or 'imperial'. */
export function chooseDistanceUnit(meters, unitSystem = 'metric') {
  const { large, small } = UNITS_BY_SYSTEM[unitSystem];
  return meters >= large.meters ? large : small;
}

/** Gives "850 m", "9.74 km" or "1,204 km". */
export function formatDistance(meters, unitSystem) {
  const unit = chooseDistanceUnit(meters, unitSystem);
  const value = meters / unit.meters;
  const decimalCount = unit.meters >= 1000 && value < 1000 ? 2 : 0;
  return `${formatNumber(Number(value.toFixed(decimalCount)))} ${unit.symbol}`;
}
