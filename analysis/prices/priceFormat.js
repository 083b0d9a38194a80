import { median } from 'd3-array';
import { format } from 'd3-format';

import { formatValue, getValueFormat } from '../charts/valueFormat';

const MAX_DECIMAL_COUNT = 20;
const RECENT_PRICE_COUNT = 51;
const CENT_DECIMAL_COUNT = 2;
const MAX_PERCENT_WITH_DECIMALS = 10_000;
const formatTwoDecimals = format(',.2f');
const formatNoDecimals = format(',.0f');

function countDecimals(value) {
  const [mantissa, exponent] = Number(value.toPrecision(15)).toExponential().split('e');
  const fractionLength = mantissa.split('.')[1]?.length ?? 0;
  return Math.min(MAX_DECIMAL_COUNT, Math.max(0, fractionLength - Number(exponent)));
}

/** Subtracts in decimal terms: 1.1107 − 1.0994 is 0.0113, without binary rounding error. */
export function subtractPrices(minuend, subtrahend) {
  return Number((minuend - subtrahend).toFixed(Math.max(countDecimals(minuend), countDecimals(subtrahend))));
}

/**
 * Returns the value format of `column`, padded to the decimals that recent `prices` usually have,
 * so that 1.113 reads 1.1130 beside 1.1107. It never rounds.
 */
export function getPriceFormat(column, unit, prices) {
  const valueFormat = getValueFormat(column, unit);
  const decimalCount = Math.ceil(
    median(prices.slice(-RECENT_PRICE_COUNT), (price) => countDecimals(price * valueFormat.scale)),
  );
  const hasCents = valueFormat.prefix !== '' && decimalCount > 0;
  return { ...valueFormat, minDecimalCount: Math.max(decimalCount, hasCents ? CENT_DECIMAL_COUNT : 0) };
}

/** Formats a computed price, such as an average, to five significant digits and at least two decimals. */
export function formatRoundedPrice(price, priceFormat) {
  if (price === null) return formatValue(null, priceFormat);
  const scaledPrice = price * priceFormat.scale;
  const exponent = Number(scaledPrice.toExponential().split('e')[1]);
  const minDecimalCount = Math.min(MAX_DECIMAL_COUNT, Math.max(CENT_DECIMAL_COUNT, 4 - exponent));
  return formatValue(Number(scaledPrice.toFixed(minDecimalCount)), {
    ...priceFormat,
    scale: 1,
    minDecimalCount,
  });
}

/** `0.1234` gives "12.34%" and null gives "n/a". */
export function formatRatio(ratio) {
  if (ratio === null) return 'n/a';
  const percent = Math.abs(ratio) * 100;
  const formatPercent = percent < MAX_PERCENT_WITH_DECIMALS ? formatTwoDecimals : formatNoDecimals;
  return `${ratio < 0 ? '−' : ''}${formatPercent(percent)}%`;
}

/** `0.1234` gives "+12.34%". */
export function formatSignedRatio(ratio) {
  return (ratio > 0 ? '+' : '') + formatRatio(ratio);
}

/** `1.5` gives "+$1.50". */
export function formatSignedPrice(amount, priceFormat) {
  return (amount > 0 ? '+' : '') + formatValue(amount, priceFormat);
}

/** Formats a change as "+$1.50 (+2.00%)". */
export function formatChange({ amount, ratio }, priceFormat) {
  return formatSignedPrice(amount, priceFormat) + (ratio === null ? '' : ` (${formatSignedRatio(ratio)})`);
}
