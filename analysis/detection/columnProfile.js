import { MAX_ROW_COUNT } from '../../utils/limits';
import { EMPTY_MARKERS, parsePlainCells, startsWithTextWord } from '../values';
import { parseCoordinate } from '../values/coordinates';
import { evaluateDate, parseIsoDay, splitDate } from '../values/dates';
import { evaluateNumber, isCode, parsePlainNumber, splitNumber } from '../values/numbers';

export const MIN_MATCH_RATIO = 0.9;
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];
// With more text cells than this, no dataset has enough rows to reach `MIN_MATCH_RATIO`.
const MAX_TEXT_COUNT = Math.ceil(MAX_ROW_COUNT * (1 - MIN_MATCH_RATIO));
// Most text fails this quick test. The dash is the zero of an accounting format.
const DIGIT_PATTERN = /[\d０-９-]/;
const THOUSANDS_PATTERN = /^-?[1-9]\d{0,2}\.\d{3}$/;

/**
 * Returns the counts from which `resolveColumns` chooses a column's type and format. They cover every
 * reading at once, so one pass over the cells decides. `coordinateType` is 'lat', 'lon' or null.
 */
export function createColumnProfile({ coordinateType = null, isTypeFixed = false } = {}) {
  return {
    coordinateType,
    maxTextCount: isTypeFixed ? Infinity : MAX_TEXT_COUNT,
    filledCount: 0,
    textCount: 0,
    coordinateCount: 0,
    // The numbers that fit each decimal separator, and one whose value depends on the choice.
    pointCount: 0,
    commaCount: 0,
    separatorExample: null,
    fractionCount: 0,
    hasCode: false,
    percentCount: 0,
    currency: null,
    hasMixedCurrencies: false,
    // The dates whose text fixes their order, and the others by the orders that they fit.
    fixedDateCount: 0,
    datesByOrder: Object.fromEntries(
      DATE_ORDERS.map((order) => [order, { count: 0, min: Infinity, max: -Infinity }]),
    ),
    dateExample: null,
    dateStyle: null,
    hasOffsets: false,
    fiscalYearCount: 0,
  };
}

function addCurrency(profile, currencySymbol, currencyPosition) {
  profile.currency ??= { currencySymbol, currencyPosition };
  if (profile.currency.currencySymbol !== currencySymbol) profile.hasMixedCurrencies = true;
}

function addFormattedNumber(profile, text) {
  const parts = splitNumber(text);
  const pointValue = parts && evaluateNumber(parts, '.');
  const commaValue = parts && evaluateNumber(parts, ',');
  if (pointValue === null && commaValue === null) return false;
  if (pointValue !== null) profile.pointCount += 1;
  if (commaValue !== null) profile.commaCount += 1;
  if (pointValue !== commaValue) profile.separatorExample ??= text;
  if (isCode(text)) profile.hasCode = true;
  else if (text !== parts.digits || pointValue !== commaValue) profile.fractionCount += 1;
  if (parts.isPercent) profile.percentCount += 1;
  if (parts.currencyPrefix) addCurrency(profile, parts.currencyPrefix, 'prefix');
  if (parts.currencySuffix) addCurrency(profile, parts.currencySuffix, 'suffix');
  return true;
}

function addUnorderedDate(profile, parts, text) {
  const values = DATE_ORDERS.map((order) => evaluateDate(parts, order));
  values.forEach((value, index) => {
    if (value === null) return;
    const dates = profile.datesByOrder[DATE_ORDERS[index]];
    dates.count += 1;
    dates.min = Math.min(dates.min, value);
    dates.max = Math.max(dates.max, value);
  });
  if (values.every((value) => value === null)) return false;
  if (values[0] !== values[1]) profile.dateExample ??= text;
  if (profile.dateStyle?.order !== null) profile.dateStyle = parts;
  return true;
}

function addDate(profile, text) {
  const parts = splitDate(text);
  if (!parts) return false;
  if (parts.time.offsetMs !== null) profile.hasOffsets = true;
  if (parts.order === null) return addUnorderedDate(profile, parts, text);
  if (evaluateDate(parts) === null) return false;
  profile.fixedDateCount += 1;
  profile.dateStyle ??= parts;
  // "2010-11" may be November 2010 or the financial year that ends in 2011.
  if (!parts.hasDay && (+parts.first + 1) % 100 === +parts.second) profile.fiscalYearCount += 1;
  return true;
}

function addIsoDay(profile, cell) {
  profile.filledCount += 1;
  // The first date sets the column's style.
  if (profile.dateStyle === null) addDate(profile, cell);
  else profile.fixedDateCount += 1;
}

function addOtherCell(profile, cell) {
  const text = cell.trim();
  const lowerCaseText = text.toLowerCase();
  if (EMPTY_MARKERS.has(lowerCaseText)) return;
  profile.filledCount += 1;
  if (startsWithTextWord(lowerCaseText)) {
    profile.textCount += 1;
    return;
  }
  const isCoordinate =
    profile.coordinateType !== null && parseCoordinate(text, profile.coordinateType) !== null;
  if (isCoordinate) profile.coordinateCount += 1;
  const isValue = DIGIT_PATTERN.test(text) && (addDate(profile, text) || addFormattedNumber(profile, text));
  if (!isValue && !isCoordinate) profile.textCount += 1;
}

/** Whether `profile` holds so much text that no further cell can change its type. */
export const isTextCertain = (profile) => profile.textCount > profile.maxTextCount;

/** Counts `cells`, of which those with an entry in `values` are bare decimals. */
function addDecimalColumn(profile, cells, values) {
  let integerCount = 0;
  let fractionCount = 0;
  for (let index = 0; index < cells.length; index += 1) {
    const cell = cells[index];
    if (values[index] === null) {
      addOtherCell(profile, cell);
      continue;
    }
    const pointIndex = cell.indexOf('.');
    if (pointIndex === -1) {
      integerCount += 1;
      if (isCode(cell)) profile.hasCode = true;
      continue;
    }
    if (fractionCount === 0) profile.separatorExample ??= cell;
    fractionCount += 1;
    if (cell.length - pointIndex === 4 && THOUSANDS_PATTERN.test(cell)) profile.commaCount += 1;
  }
  profile.filledCount += integerCount + fractionCount;
  profile.pointCount += integerCount + fractionCount;
  profile.coordinateCount += integerCount + fractionCount;
  profile.commaCount += integerCount;
  profile.fractionCount += fractionCount;
}

/** Counts the text `cell` in `profile`. */
export function addCell(profile, cell) {
  if (isTextCertain(profile)) return;
  if (parseIsoDay(cell) === null) addDecimalColumn(profile, [cell], [parsePlainNumber(cell)]);
  else addIsoDay(profile, cell);
}

/** Counts one or more text `cells` in `profile`, and returns their result of `parsePlainCells`. */
export function addCells(profile, cells) {
  const plainColumn = parsePlainCells(cells);
  const { form, values } = plainColumn;
  if (form === 'decimal') addDecimalColumn(profile, cells, values);
  else cells.forEach((cell, index) => (values[index] === null ? addCell : addIsoDay)(profile, cell));
  return plainColumn;
}

/** Counts a workbook's typed number, which fits either decimal separator. */
export function addTypedNumber(profile, { isPercent, currencySymbol }) {
  profile.filledCount += 1;
  profile.pointCount += 1;
  profile.commaCount += 1;
  profile.coordinateCount += 1;
  if (isPercent) profile.percentCount += 1;
  if (currencySymbol) addCurrency(profile, currencySymbol, undefined);
}
