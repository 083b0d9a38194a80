export const DAY_MS = 86_400_000;
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
export const SHORT_MONTH_NAMES = MONTH_NAMES.map((name) => name.slice(0, 3));

/** Formats a date value as "2024-01-02", or "2024-01-02T09:30:00" when it has a time. */
export function formatIsoDate(epochMs) {
  return new Date(epochMs).toISOString().replace(/(T00:00:00)?\.000Z$|Z$/, '');
}

/** Formats a date value as "2024". */
export function formatYear(epochMs) {
  return String(new Date(epochMs).getUTCFullYear());
}

/** Formats a date value as "Jan 2024". */
export function formatMonth(epochMs) {
  return `${SHORT_MONTH_NAMES[new Date(epochMs).getUTCMonth()]} ${formatYear(epochMs)}`;
}

/** Formats a date value as "2 Jan 2024". */
export function formatDay(epochMs) {
  const date = new Date(epochMs);
  return `${date.getUTCDate()} ${SHORT_MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
}

/** Formats a date value as "2 Jan 2024", or "2 Jan 2024, 09:30" when it has a time. */
export function formatDate(epochMs) {
  if (epochMs % DAY_MS === 0) return formatDay(epochMs);
  const time = new Date(epochMs).toISOString().slice(11, 19);
  return `${formatDay(epochMs)}, ${time.replace(/:00$/, '')}`;
}

function toLocalDateValue(timestamp) {
  const date = new Date(timestamp);
  return date.getTime() - date.getTimezoneOffset() * 60_000;
}

/** Returns the current day in the device's zone, as a date value. */
export function getLocalToday() {
  return Math.floor(toLocalDateValue(Date.now()) / DAY_MS) * DAY_MS;
}

/** Formats the day of a record's timestamp, such as `updatedAt`, in the device's zone. */
export function formatLocalDay(isoTimestamp) {
  return formatDay(toLocalDateValue(isoTimestamp));
}

/** Formats a record's timestamp to the minute, in the device's zone. */
export function formatLocalDateTime(isoTimestamp) {
  const dateValue = toLocalDateValue(isoTimestamp);
  return `${formatDay(dateValue)}, ${new Date(dateValue).toISOString().slice(11, 16)}`;
}
