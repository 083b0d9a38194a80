import { max } from 'd3-array';

import { formatCompactNumber, formatNumber, formatRoundedNumber } from '../../utils/formatNumber';

const FORMATTERS = { full: formatNumber, rounded: formatRoundedNumber, compact: formatCompactNumber };
const MAX_PADDED_DECIMAL_COUNT = 2;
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
  const decimalCounts = [...values.slice(0, DECIMAL_SAMPLE_SIZE), ...values.slice(-DECIMAL_SAMPLE_SIZE)]
    .filter(Number.isFinite)
    .map((value) => countDecimals(FORMATTERS[precision](value * valueFormat.scale)));
  const decimalCount = max(decimalCounts) ?? 0;
  const isMoney = valueFormat.prefix !== '' && decimalCount > 0;
  const minDecimalCount = isMoney ? 2 : Math.min(MAX_PADDED_DECIMAL_COUNT, decimalCount);
  return { ...valueFormat, precision, minDecimalCount };
}

/** Formats `value` with its unit, or null as a dash. `precision` is 'full', 'rounded' or 'compact'. */
export function formatValue(value, valueFormat, precision = valueFormat.precision ?? 'full') {
  if (value === null) return '–';
  const { scale, prefix, suffix, minDecimalCount = 0 } = valueFormat;
  const digits = FORMATTERS[precision](Math.abs(value) * scale);
  const paddedDigits = precision === 'compact' ? digits : padDecimals(digits, minDecimalCount);
  return `${value < 0 ? '−' : ''}${prefix}${paddedDigits}${suffix}`;
}

/** Formats `value` for a label in a plot: without a unit word, and compact if it exceeds `maxLength`. */
export function formatShortValue(value, valueFormat, maxLength) {
  const labelFormat = valueFormat.suffix.startsWith(' ') ? { ...valueFormat, suffix: '' } : valueFormat;
  const text = formatValue(value, labelFormat, 'rounded');
  return text.length <= maxLength ? text : formatValue(value, labelFormat, 'compact');
}
