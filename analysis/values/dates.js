import { formatIsoDate, MONTH_NAMES, SHORT_MONTH_NAMES } from '../../utils/formatDate';

const ZERO = '0'.charCodeAt(0);
const MINUTE_MS = 60_000;
// As in Excel, a two-digit year lies between 1950 and 2049.
const CENTURY_PIVOT = 50;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MONTHS_BY_NAME = new Map([
  ...[MONTH_NAMES, SHORT_MONTH_NAMES].flatMap((names) =>
    names.map((name, index) => [name.toLowerCase(), index + 1]),
  ),
  ['sept', 9],
]);

const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** The first three letters, in lower case, of each word that can start a date. */
export const DATE_WORD_PREFIXES = [
  ...WEEKDAY_PREFIXES,
  ...SHORT_MONTH_NAMES.map((name) => name.toLowerCase()),
];

const NUMERIC_PATTERN = /^(\d{1,4})([-/.]) ?(\d\d?)\2 ?(\d{1,4})(\D.*)?$/;
// As in Hungary, Korea, Japan and China.
const SUFFIXED_PATTERN = /^(\d{4})[.年년] ?(\d\d?)[.月월] ?(\d\d?)[.日일](\s.*)?$/;
const YEAR_MONTH_PATTERN = /^(\d{4})([-/])(\d\d)$/;
const WEEKDAY_PATTERN = new RegExp(`^(?:${WEEKDAY_PREFIXES.join('|')})[a-z]*\\.?,?\\s+`, 'i');
const DAY_FIRST_PATTERN = /^(\d{1,4})(?:st|nd|rd|th|\.)?([-/ ]?)([a-z]{3,9})[.,]?[-/ ]?(\d{1,4})(\D.*)?$/i;
const MONTH_FIRST_PATTERN =
  /^([a-z]{3,9})\.?([-/ ])(?:(\d\d?)(?:st|nd|rd|th)?(?:, ?|[-/ ]))?(\d{4}|\d\d)(\D.*)?$/i;
const TIME_PATTERN =
  /^(?:T|,?\s+(?:at )?)(\d\d?)[:.](\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)?\s?(?:([AaPp])\.?[Mm]\.?)?\s?(Z|UTC|GMT|[A-Z]{1,3}T)?(?:([-+])(\d\d?):?(\d\d)?)?$/;
const UTC_ZONE_NAMES = new Set(['Z', 'UTC', 'GMT']);
const MIDNIGHT = { timeMs: 0, offsetMs: null };

function parseTime(text) {
  if (text === undefined) return MIDNIGHT;
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const meridiem = match[5];
  const writtenHour = +match[1];
  const minute = +match[2];
  const second = +(match[3] ?? 0);
  const isEndOfDay = writtenHour === 24 && minute === 0 && second === 0;
  if ((writtenHour > (meridiem ? 12 : 23) && !isEndOfDay) || minute > 59 || second > 59) return null;
  const hour = meridiem ? (writtenHour % 12) + ('Pp'.includes(meridiem) ? 12 : 0) : writtenHour;
  const millisecond = match[4] ? +match[4].padEnd(3, '0').slice(0, 3) : 0;
  const timeMs = (hour * 60 + minute) * MINUTE_MS + second * 1000 + millisecond;
  if (!match[7]) return { timeMs, offsetMs: UTC_ZONE_NAMES.has(match[6]) ? 0 : null };
  const offsetMinutes = match[8] * 60 + +(match[9] ?? 0);
  return { timeMs, offsetMs: (match[7] === '-' ? -offsetMinutes : offsetMinutes) * MINUTE_MS };
}

function createParts(first, second, third, separator, order, timeText) {
  const time = parseTime(timeText);
  return time && { first, second, third, separator, order, time, hasMonthName: false, hasDay: true };
}

function splitNamedDate(text) {
  const dayFirst = DAY_FIRST_PATTERN.exec(text);
  const match = dayFirst ?? MONTH_FIRST_PATTERN.exec(text);
  const month = match && MONTHS_BY_NAME.get(match[dayFirst ? 3 : 1].toLowerCase());
  if (!month) return null;
  const [, first, separator, day, last, timeText] = match;
  // "May 12" is a label or a day without a year, but "May-12" is how Excel writes a month.
  if (!dayFirst && !day && last.length < 4 && separator !== '-') return null;
  const parts = dayFirst
    ? createParts(first, String(month), last, separator, first.length > 2 ? 'ymd' : 'dmy', timeText)
    : createParts(String(month), day ?? '1', last, separator, 'mdy', timeText);
  return parts && { ...parts, hasMonthName: true };
}

/**
 * Splits trimmed `text` into three fields and a time, or returns null. `order` is null unless the
 * text itself fixes it, by a leading four-digit year or a month name.
 */
export function splitDate(text) {
  const suffixed = SUFFIXED_PATTERN.exec(text);
  if (suffixed) return createParts(suffixed[1], suffixed[2], suffixed[3], '-', 'ymd', suffixed[4]);
  const match = NUMERIC_PATTERN.exec(text);
  if (match) {
    return createParts(match[1], match[3], match[4], match[2], match[1].length > 2 ? 'ymd' : null, match[5]);
  }
  const yearMonth = YEAR_MONTH_PATTERN.exec(text);
  if (yearMonth)
    return { ...createParts(yearMonth[1], yearMonth[3], '1', yearMonth[2], 'ymd'), hasDay: false };
  return WEEKDAY_PATTERN.test(text) ? splitDate(text.replace(WEEKDAY_PATTERN, '')) : splitNamedDate(text);
}

function createEpochMs(year, month, day) {
  const isLeapDay = month === 2 && day === 29 && year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const isValid = year >= 1000 && day >= 1 && (day <= MONTH_LENGTHS[month - 1] || isLeapDay);
  return isValid ? Date.UTC(year, month - 1, day) : null;
}

/** Returns the integer between two indexes of `text`, or NaN if a character there is no digit. */
function parseDigits(text, startIndex, endIndex) {
  let value = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const digit = text.charCodeAt(index) - ZERO;
    value = digit >= 0 && digit <= 9 ? value * 10 + digit : NaN;
  }
  return value;
}

function toEpochMs(yearText, monthText, dayText) {
  if (dayText.length > 2 || monthText.length > 2) return null;
  const century = +yearText < CENTURY_PIVOT ? 2000 : 1900;
  return createEpochMs(+yearText + (yearText.length === 2 ? century : 0), +monthText, +dayText);
}

/** Returns the written date and time of a result of `splitDate` as epoch milliseconds, or null. */
export function evaluateDate({ first, second, third, order, time }, dateOrder) {
  const fieldOrder = order ?? dateOrder;
  let dayMs;
  if (fieldOrder === 'ymd') dayMs = toEpochMs(first, second, third);
  else if (fieldOrder === 'dmy') dayMs = toEpochMs(third, second, first);
  else dayMs = toEpochMs(third, first, second);
  return dayMs === null ? null : dayMs + time.timeMs;
}

/** Returns the value of `cell` if it is exactly "YYYY-MM-DD", the commonest form, and otherwise null. */
function parseIsoDay(cell) {
  if (cell.length !== 10 || cell[4] !== '-' || cell[7] !== '-') return null;
  return createEpochMs(parseDigits(cell, 0, 4), parseDigits(cell, 5, 7), parseDigits(cell, 8, 10));
}

/** Returns the written date and time of `cell` as epoch milliseconds, or null. */
export function parseDate(cell, dateOrder) {
  const isoDayMs = parseIsoDay(cell);
  if (isoDayMs !== null) return isoDayMs;
  const parts = splitDate(cell.trim());
  return parts && evaluateDate(parts, dateOrder);
}

/** Returns `[writtenEpochMs, instantEpochMs]`, or null. A date without an offset counts as UTC. */
export function pairWithInstant(writtenEpochMs, parts) {
  return writtenEpochMs === null ? null : [writtenEpochMs, writtenEpochMs - (parts.time.offsetMs ?? 0)];
}

export function parseDateWithInstant(cell, dateOrder) {
  const parts = splitDate(cell.trim());
  return pairWithInstant(parts && evaluateDate(parts, dateOrder), parts);
}

/** Returns the text that `parseDate` reads back as `epochMs`: ISO unless there is a `dateSeparator`. */
export function formatDateCell(epochMs, { dateOrder, dateSeparator, hasMonthNames }) {
  const [isoDay, time] = formatIsoDate(epochMs).split('T');
  const timeSuffix = time ? ` ${time}` : '';
  if (!dateSeparator) return isoDay + timeSuffix;
  const [y, month, d] = isoDay.split('-');
  const fields = { y, m: hasMonthNames ? SHORT_MONTH_NAMES[month - 1] : month, d };
  if (dateOrder === 'mdy' && dateSeparator === ' ') fields.d += ',';
  return [...(dateOrder ?? 'ymd')].map((letter) => fields[letter]).join(dateSeparator) + timeSuffix;
}
