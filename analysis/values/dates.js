const ISO_PATTERN = /^(\d{4})[-/](\d\d)[-/](\d\d)(?:[T ](\d\d):(\d\d)(?::(\d\d))?)?$/;
const NUMERIC_PATTERN = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/;

function toEpochMs(year, month, day, hour = 0, minute = 0, second = 0) {
  const epochMs = Date.UTC(year, month - 1, day, hour, minute, second);
  return new Date(epochMs).getUTCMonth() === month - 1 ? epochMs : null;
}

/** Returns the written date and time of trimmed `text` as epoch milliseconds, or null. */
export function parseDate(text, dateOrder) {
  const isoMatch = ISO_PATTERN.exec(text);
  if (isoMatch) return toEpochMs(...isoMatch.slice(1).map((part) => Number(part ?? 0)));
  const numericMatch = NUMERIC_PATTERN.exec(text);
  if (!numericMatch) return null;
  const [first, second, year] = numericMatch.slice(1).map(Number);
  return dateOrder === 'dmy' ? toEpochMs(year, second, first) : toEpochMs(year, first, second);
}
