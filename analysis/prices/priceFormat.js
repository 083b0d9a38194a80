import { median } from 'd3-array';
import { format } from 'd3-format';

import { formatNumber } from '../../utils/formatNumber';
import { getValueFormat } from '../charts/valueFormat';

const MAX_DECIMAL_COUNT = 20;
const RECENT_PRICE_COUNT = 51;
const MIN_CURRENCY_DECIMAL_COUNT = 2;
const formatTwoDecimals = format(',.2f');
const formatNoDecimals = format(',.0f');

function countDecimals(value) {
  const [mantissa, exponent] = Number(value.toPrecision(15)).toExponential().split('e');
  const fractionLength = mantissa.split('.')[1]?.length ?? 0;
  return Math.min(MAX_DECIMAL_COUNT, Math.max(0, fractionLength - Number(exponent)));
}

const getSign = (value, plusSign = '') => (value < 0 ? '−' : value > 0 ? plusSign : '');

/** Subtracts in decimal terms: 1.1107 − 1.0994 is 0.0113, without binary rounding error. */
export function subtractPrices(minuend, subtrahend) {
  return Number((minuend - subtrahend).toFixed(Math.max(countDecimals(minuend), countDecimals(subtrahend))));
}

/** Returns the value format of `column` with `decimalCount`, the decimals that recent `prices` have. */
export function getPriceFormat(column, unit, prices) {
  const valueFormat = getValueFormat(column, unit);
  const decimalCount = Math.ceil(
    median(prices.slice(-RECENT_PRICE_COUNT), (price) => countDecimals(price * valueFormat.scale)),
  );
  const minDecimalCount = valueFormat.prefix && decimalCount > 0 ? MIN_CURRENCY_DECIMAL_COUNT : 0;
  return { ...valueFormat, decimalCount: Math.max(decimalCount, minDecimalCount) };
}

function formatMagnitude(value, { scale, prefix, suffix, decimalCount }) {
  const text = formatNumber(Math.abs(value) * scale);
  const [integer, fraction = ''] = text.split('.');
  const needsPadding = fraction.length < decimalCount && !text.includes('e');
  return `${prefix}${needsPadding ? `${integer}.${fraction.padEnd(decimalCount, '0')}` : text}${suffix}`;
}

/** Formats every digit of `price`, padded with zeros to the series' decimals: 1.113 as "1.1130". */
export function formatPrice(price, priceFormat) {
  return getSign(price) + formatMagnitude(price, priceFormat);
}

/** Formats a computed price, such as an average, to the series' decimals and at least two. */
export function formatRoundedPrice(price, priceFormat) {
  const { scale } = priceFormat;
  const decimalCount = Math.max(MIN_CURRENCY_DECIMAL_COUNT, priceFormat.decimalCount);
  return formatPrice(Number((price * scale).toFixed(decimalCount)), { ...priceFormat, scale: 1, decimalCount });
}

/** `0.1234` gives "12.34%" and null gives "n/a". */
export function formatRatio(ratio, plusSign = '') {
  if (ratio === null) return 'n/a';
  const percent = Math.abs(ratio) * 100;
  return `${getSign(ratio, plusSign)}${(percent < 10_000 ? formatTwoDecimals : formatNoDecimals)(percent)}%`;
}

/** `0.1234` gives "+12.34%". */
export function formatSignedRatio(ratio) {
  return formatRatio(ratio, '+');
}

/** `1.5` gives "+$1.50". */
export function formatSignedPrice(amount, priceFormat) {
  return getSign(amount, '+') + formatMagnitude(amount, priceFormat);
}

/** Formats a change as "+$1.50 (+2.00%)". */
export function formatChange({ amount, ratio }, priceFormat) {
  return formatSignedPrice(amount, priceFormat) + (ratio === null ? '' : ` (${formatSignedRatio(ratio)})`);
}
