import { MAX_ROW_COUNT } from '../../utils/limits';
import { isCode, isDigitCode } from '../values/numbers';

export const MIN_MATCH_RATIO = 0.9;
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];
// With more text cells than this, no dataset has enough rows to reach `MIN_MATCH_RATIO`.
const MAX_TEXT_COUNT = Math.ceil(MAX_ROW_COUNT * (1 - MIN_MATCH_RATIO));
// A number whose only separator may also group thousands.
const THOUSANDS_PATTERN = /^\s*[-+]?[1-9]\d{0,2}[.,]\d{3}\s*$/;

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
    // The latest text cell, and `filledCount` as of that cell.
    lastText: null,
    lastTextOrdinal: 0,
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

function addNumber(profile, { text, parts, values }) {
  const dependsOnSeparator = values['.'] !== values[','];
  if (values['.'] !== null) profile.pointCount += 1;
  if (values[','] !== null) profile.commaCount += 1;
  if (dependsOnSeparator) profile.separatorExample ??= text;
  if (isCode(text)) profile.hasCode = true;
  else if (text !== parts.digits || dependsOnSeparator) profile.fractionCount += 1;
  if (parts.isPercent) profile.percentCount += 1;
  if (parts.currencyPrefix) addCurrency(profile, parts.currencyPrefix, 'prefix');
  if (parts.currencySuffix) addCurrency(profile, parts.currencySuffix, 'suffix');
}

function extendDates(dates, value) {
  if (value === null) return;
  dates.count += 1;
  if (value < dates.min) dates.min = value;
  if (value > dates.max) dates.max = value;
}

function addUnorderedDate(profile, { text, parts, values }) {
  extendDates(profile.datesByOrder.dmy, values.dmy);
  extendDates(profile.datesByOrder.mdy, values.mdy);
  extendDates(profile.datesByOrder.ymd, values.ymd);
  if (values.dmy !== values.mdy) profile.dateExample ??= text;
  if (profile.dateStyle?.order !== null) profile.dateStyle = parts;
}

function addFixedDate(profile, { parts }) {
  profile.fixedDateCount += 1;
  profile.dateStyle ??= parts;
  // "2010-11" may be November 2010 or the financial year that ends in 2011.
  if (!parts.hasDay && (+parts.first + 1) % 100 === +parts.second) profile.fiscalYearCount += 1;
}

/** Whether `profile` holds so much text that no further cell can change its type. */
export const isTextCertain = (profile) => profile.textCount > profile.maxTextCount;

/** Counts a result of `readCell` in `profile`. */
export function addReading(profile, reading) {
  const { kind, parts, isCoordinate } = reading;
  if (kind === 'empty') return;
  profile.filledCount += 1;
  if (isCoordinate) profile.coordinateCount += 1;
  if (kind === 'number') {
    addNumber(profile, reading);
  } else if (kind === 'date') {
    if (parts.time.offsetMs !== null) profile.hasOffsets = true;
    if (parts.order === null) addUnorderedDate(profile, reading);
    else addFixedDate(profile, reading);
  } else if (!isCoordinate) {
    profile.textCount += 1;
    profile.lastText = reading.text;
    profile.lastTextOrdinal = profile.filledCount;
  }
}

/** Counts a `cell` that `parsePlainNumber` accepts under `decimalSeparator`, which needs no reading. */
export function addPlainNumber(profile, cell, decimalSeparator) {
  const separatorIndex = cell.indexOf(decimalSeparator);
  profile.filledCount += 1;
  profile.coordinateCount += 1;
  if (separatorIndex === -1) {
    if (isCode(cell)) profile.hasCode = true;
  } else {
    profile.fractionCount += 1;
    profile.separatorExample ??= cell.trim();
    // The pattern is slow in Hermes, and any other number of decimals rules it out.
    const mayHaveThreeDecimals =
      cell.length - separatorIndex > 3 && !isDigitCode(cell.charCodeAt(separatorIndex + 4));
    if (!(mayHaveThreeDecimals && THOUSANDS_PATTERN.test(cell))) {
      if (decimalSeparator === '.') profile.pointCount += 1;
      else profile.commaCount += 1;
      return;
    }
  }
  profile.pointCount += 1;
  profile.commaCount += 1;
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
