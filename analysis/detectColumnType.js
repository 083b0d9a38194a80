import { createValueParser, isEmptyCell } from './values';

const MIN_MATCH_RATIO = 0.9;
const CANDIDATES = [
  { type: 'number', format: { decimalSeparator: '.' } },
  { type: 'date', format: { dateOrder: 'mdy' } },
  { type: 'date', format: { dateOrder: 'dmy' } },
];

function detectCoordinateType(name) {
  if (/^lat(itude)?\b/i.test(name)) return 'lat';
  return /^(lon|lng|longitude)\b/i.test(name) ? 'lon' : 'number';
}

/** Returns the `{ type, format }` that at least 90% of the non-empty `cells` match. */
export function detectColumnType(name, cells) {
  const filledCells = cells.filter((cell) => !isEmptyCell(cell, CANDIDATES[0]));
  const match = CANDIDATES.find((candidate) => {
    const parseValue = createValueParser(candidate);
    const matchCount = filledCells.filter((cell) => parseValue(cell) !== null).length;
    return matchCount > 0 && matchCount >= filledCells.length * MIN_MATCH_RATIO;
  });
  if (!match) return { type: 'text', format: {} };
  return match.type === 'number' ? { ...match, type: detectCoordinateType(name) } : match;
}
