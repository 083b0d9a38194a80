import { ascending } from 'd3-array';

import { formatCompactNumber, formatNumber, formatRoundedNumber } from '../../utils/formatNumber';

const FORMATTERS = { full: formatNumber, rounded: formatRoundedNumber, compact: formatCompactNumber };
const ALIGNED_DECIMAL_COUNT = 2;
const DECIMAL_SAMPLE_SIZE = 50;

const countDecimals = (text) => /\.(\d+)$/.exec(text)?.[1].length ?? 0;

function padDecimals(text, minDecimalCount) {
  const decimalCount = countDecimals(text);
  if (decimalCount >= minDecimalCount || text.includes('e')) return text;
  return `${text}${decimalCount === 0 ? '.' : ''}${'0'.repeat(minDecimalCount - decimalCount)}`;
}

/** Returns how the values of `column` are written: `{ scale, prefix, suffix }`. `unit` is the user's own. */
export function getValueFormat(column, unit) {
  const { isPercent, currencySymbol } = column?.format ?? {};
  const unitText = unit?.trim();
  if (isPercent) return { scale: 100, prefix: '', suffix: '%' };
  if (!unitText) return { scale: 1, prefix: currencySymbol ?? '', suffix: '' };
  if (/^[A-Z]{0,2}[$€£¥₹₩₺₪₦₱]$/.test(unitText)) return { scale: 1, prefix: unitText, suffix: '' };
  return { scale: 1, prefix: '', suffix: /^[%°]/.test(unitText) ? unitText : ` ${unitText}` };
}

/** Returns `valueFormat` with `precision`, padded so that 12.5 reads 12.50 beside 12.25 in `values`. */
export function alignDecimals(valueFormat, values, precision = 'full') {
  const sample = [...values.slice(0, DECIMAL_SAMPLE_SIZE), ...values.slice(-DECIMAL_SAMPLE_SIZE)]
    .filter(Number.isFinite)
    .map((value) => Math.abs(value) * valueFormat.scale);
  const decimalCounts = sample.map((value) => countDecimals(FORMATTERS[precision](value))).sort(ascending);
  const isMoney = valueFormat.prefix !== '' && decimalCounts.some((count) => count > 0);
  // The upper quartile, so that a few fractions do not put ".00" on a column of whole numbers.
  const usualCount = decimalCounts[Math.floor(decimalCounts.length * 0.75)] ?? 0;
  return {
    ...valueFormat,
    precision,
    minDecimalCount: Math.min(ALIGNED_DECIMAL_COUNT, isMoney ? Infinity : usualCount),
    hasLargeValues: sample.some((value) => value >= 10),
  };
}

/** Formats `value` with its unit, or null as a dash. `precision` is 'full', 'rounded' or 'compact'. */
export function formatValue(value, valueFormat, precision = valueFormat.precision ?? 'full') {
  if (value === null) return '–';
  const { scale, prefix, suffix, minDecimalCount = 0, hasLargeValues } = valueFormat;
  const magnitude = Math.abs(value) * scale;
  // A mean of 5.573 reads 5.57 beside 19.86.
  const isShortened = precision === 'rounded' && hasLargeValues && magnitude >= 1;
  const digits = FORMATTERS[precision](
    isShortened ? Number(magnitude.toFixed(ALIGNED_DECIMAL_COUNT)) : magnitude,
  );
  const paddedDigits = precision === 'compact' ? digits : padDecimals(digits, minDecimalCount);
  return `${value < 0 ? '−' : ''}${prefix}${paddedDigits}${suffix}`;
}

/** Formats `value` for a label in a plot: without a unit word, and compact if it exceeds `maxLength`. */
export function formatShortValue(value, valueFormat, maxLength) {
  const labelFormat = valueFormat.suffix.startsWith(' ') ? { ...valueFormat, suffix: '' } : valueFormat;
  const text = formatValue(value, labelFormat, 'rounded');
  return text.length <= maxLength ? text : formatValue(value, labelFormat, 'compact');
}
