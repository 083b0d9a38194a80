import { format } from 'd3-format';

const formatGroupedInteger = format(',d');
const formatSignificantDigits = format(',.15~r');
const formatThreeDigits = format('.3~r');
const formatExponent = format('.3~e');
const COMPACT_UNITS = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'K' },
];
const BYTE_UNITS = ['bytes', 'KB', 'MB', 'GB'];

const needsExponent = (value) => value !== 0 && (Math.abs(value) < 1e-6 || Math.abs(value) >= 1e18);

/** `1234` gives "1,234". */
export function formatInteger(value) {
  return formatGroupedInteger(value);
}

/** `(1, 'row')` gives "1 row" and `(1200, 'row')` gives "1,200 rows". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a stored value in full. 15 significant digits hide binary rounding error. */
export function formatNumber(value) {
  return needsExponent(value) ? formatExponent(value) : formatSignificantDigits(value);
}

/** Formats a computed value, such as a mean: two decimals, or four significant digits below 10. */
export function formatRoundedNumber(value) {
  return formatNumber(Number(Math.abs(value) >= 10 ? value.toFixed(2) : value.toPrecision(4)));
}

/** `1234` gives "1.23K". */
export function formatCompactNumber(value) {
  if (needsExponent(value)) return formatExponent(value);
  const roundedValue = Number(value.toPrecision(3));
  const unit = COMPACT_UNITS.find(({ divisor }) => Math.abs(roundedValue) >= divisor);
  return unit
    ? formatThreeDigits(roundedValue / unit.divisor) + unit.suffix
    : formatThreeDigits(roundedValue);
}

/** `1536` gives "1.5 KB". */
export function formatByteCount(byteCount) {
  const exponent = Math.min(BYTE_UNITS.length - 1, Math.floor(Math.log2(Math.max(1, byteCount)) / 10));
  return `${formatNumber(Number((byteCount / 1024 ** exponent).toFixed(1)))} ${BYTE_UNITS[exponent]}`;
}
