import { parseNumber, parsePlainNumber } from './numbers';

const DECIMAL = '\\d+(?:[.,]\\d+)?';
const COORDINATE_PATTERN = new RegExp(
  `^([NSEW])?\\s*([-+−])?(${DECIMAL})(?:\\s*[°º](?:\\s*(${DECIMAL})\\s*['′’](?:\\s*(${DECIMAL})\\s*(?:["″”]|''))?)?)?\\s*([NSEW])?$`,
  'i',
);
const HEMISPHERES_BY_TYPE = { lat: 'NS', lon: 'EW' };

const parseDecimal = (text = '0') => Number(text.replace(',', '.'));

/**
 * Returns the degrees that `cell` spells, such as "-3.7", "125.76W" or `40°26'46"N`, or null. A
 * coordinate has no thousands, so a point and a comma are both decimal separators.
 */
export function parseCoordinate(cell, type) {
  const plainValue = parsePlainNumber(cell, '.');
  if (plainValue !== null) return plainValue;
  const match = COORDINATE_PATTERN.exec(cell.trim());
  if (!match) return /e/i.test(cell) ? parseNumber(cell) : null;
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const hemisphere = (prefix ?? suffix ?? '').toUpperCase();
  if (!HEMISPHERES_BY_TYPE[type].includes(hemisphere)) return null;
  const value = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  const isNegative = hemisphere === 'S' || hemisphere === 'W' || sign === '-' || sign === '−';
  return isNegative ? 0 - value : value;
}
