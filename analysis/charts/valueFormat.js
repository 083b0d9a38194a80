import { formatCompactNumber, formatNumber, formatRoundedNumber } from '../../utils/formatNumber';

const FORMATTERS = { full: formatNumber, rounded: formatRoundedNumber, compact: formatCompactNumber };

/** Returns how the values of `column` are written: `{ scale, prefix, suffix }`. `unit` is the user's own. */
export function getValueFormat(column, unit) {
  const { isPercent, currencySymbol } = column?.format ?? {};
  if (isPercent) return { scale: 100, prefix: '', suffix: '%' };
  if (!unit) return { scale: 1, prefix: currencySymbol ?? '', suffix: '' };
  if (/^[$€£¥₹]$/.test(unit)) return { scale: 1, prefix: unit, suffix: '' };
  return { scale: 1, prefix: '', suffix: /^[%°]/.test(unit) ? unit : ` ${unit}` };
}

/** Formats `value` with its unit. `precision` is 'full', 'rounded' or 'compact'. */
export function formatValue(value, { scale, prefix, suffix }, precision = 'full') {
  return `${value < 0 ? '−' : ''}${prefix}${FORMATTERS[precision](Math.abs(value) * scale)}${suffix}`;
}
