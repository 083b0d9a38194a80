import { EMPTY_MARKERS, startsWithTextWord } from '../values';
import { parseCoordinate } from '../values/coordinates';
import { evaluateDate, splitDate } from '../values/dates';
import { evaluateNumber, splitNumber } from '../values/numbers';

// Most text fails this quick test. The dash is the zero of an accounting format.
const DIGIT_PATTERN = /[\d０-９-]/;

const createReading = (kind, text, parts, values) => ({ kind, text, parts, values, isCoordinate: false });

const EMPTY_READING = createReading('empty');

function readNumber(text) {
  const parts = splitNumber(text);
  if (!parts) return null;
  const values = { '.': evaluateNumber(parts, '.'), ',': evaluateNumber(parts, ',') };
  return (values['.'] ?? values[',']) === null ? null : createReading('number', text, parts, values);
}

function readDate(text) {
  const parts = splitDate(text);
  if (!parts) return null;
  const dmy = evaluateDate(parts, 'dmy');
  const values = parts.order
    ? { dmy, mdy: dmy, ymd: dmy }
    : { dmy, mdy: evaluateDate(parts, 'mdy'), ymd: evaluateDate(parts, 'ymd') };
  return (dmy ?? values.mdy ?? values.ymd) === null ? null : createReading('date', text, parts, values);
}

function readValue(text, expectsDate) {
  if (!DIGIT_PATTERN.test(text)) return null;
  // No text is both a date and a number, so the order only affects speed.
  return expectsDate ? (readDate(text) ?? readNumber(text)) : (readNumber(text) ?? readDate(text));
}

/**
 * Returns every way to read `cell`, as `{ kind, text, parts, values, isCoordinate }`. `kind` is
 * 'empty', 'text', 'number' or 'date'. `values` has a number's value by decimal separator and a
 * date's by date order, with null where the text does not fit.
 */
export function readCell(cell, { coordinateType, expectsDate }) {
  const text = cell.trim();
  const lowerCaseText = text.toLowerCase();
  if (EMPTY_MARKERS.has(lowerCaseText)) return EMPTY_READING;
  if (startsWithTextWord(lowerCaseText)) return createReading('text', text);
  const reading = readValue(text, expectsDate) ?? createReading('text', text);
  const isCoordinate = coordinateType !== null && parseCoordinate(text, coordinateType) !== null;
  return isCoordinate ? { ...reading, isCoordinate } : reading;
}
