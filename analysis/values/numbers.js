export const CURRENCY_CODES =
  'USD|EUR|GBP|JPY|CHF|CAD|AUD|NZD|CNY|HKD|SGD|INR|BRL|MXN|SEK|NOK|DKK|PLN|CZK|HUF|RUB|TRY|ZAR|KRW';
const CURRENCY = `[A-Z]{0,2}\\$|[€£¥￥₹₩₽₺₪₫₱₴₦฿₿円元원]|${CURRENCY_CODES}|kr\\.?|zł|Kč|Ft|Rs\\.?|Rp|Fr\\.`;
const SIGN = '[-+−–]';
const NUMBER_PATTERN = new RegExp(
  `^(${SIGN})?\\s?(?:(${CURRENCY})\\s*)?(${SIGN}|\\()?([.,]?\\d(?:[\\d.,'’\\s]*\\d)?\\.?)(?:[eE]([-+]?\\d+))?` +
    `\\s?([kKMB%])?(\\))?\\s*(${CURRENCY})?(-)?$`,
);
// The integer digits, ungrouped or grouped, and the decimals. Groups have three digits, or two
// before the last in the Indian style.
const DIGITS_PATTERNS = {
  '.': /^(?:(\d*)|([1-9]\d{0,2}(?:[,'’\s]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3}))(?:\.(\d*))?$/,
  ',': /^(?:(\d*)|([1-9]\d{0,2}(?:[.'’\s]\d{3})+))(?:,(\d+))?$/,
};
const EXPONENTS_BY_SUFFIX = { k: 3, K: 3, M: 6, B: 9, '%': -2 };
const CODE_PATTERN = /^(?:0\d{2,}|\+\d{10,}|-?\d{16,})$/;
// Excel's accounting format writes zero as a dash beside the currency.
const ACCOUNTING_ZERO_PATTERN = new RegExp(`^(?:(?:${CURRENCY})\\s*-|-\\s*(?:${CURRENCY}))$`);
const FULL_WIDTH_DIGIT_PATTERN = /[０-９]/;
const PLAIN_PATTERNS = { '.': /^-?\d+(?:\.\d+)?$/, ',': /^-?\d+(?:,\d+)?$/ };

const { MAX_VALUE } = Number;
const ZERO_CODE = 48;
const NINE_CODE = 57;

export const isDigitCode = (code) => code >= ZERO_CODE && code <= NINE_CODE;

/**
 * Splits trimmed `text` into `{ digits, exponent, isNegative, isPercent, currencyPrefix,
 * currencySuffix }` without deciding what its separators mean, or returns null.
 */
export function splitNumber(text) {
  const isParenthesized = text[0] === '(' && text.endsWith(')');
  const match = NUMBER_PATTERN.exec(isParenthesized ? text.slice(1, -1).trim() : text);
  if (!match && ACCOUNTING_ZERO_PATTERN.test(text)) return splitNumber(text.replace('-', '0'));
  if (!match) return FULL_WIDTH_DIGIT_PATTERN.test(text) ? splitNumber(text.normalize('NFKC')) : null;
  const innerSign = match[3];
  if ((innerSign === '(') !== (match[7] === ')')) return null;
  const signs = (isParenthesized ? '(' : '') + (match[1] ?? '') + (innerSign ?? '') + (match[9] ?? '');
  if (signs.length > 1) return null;
  return {
    digits: match[4],
    exponent: Number(match[5] ?? 0) + (EXPONENTS_BY_SUFFIX[match[6]] ?? 0),
    isNegative: signs !== '' && signs !== '+',
    isPercent: match[6] === '%',
    currencyPrefix: match[2],
    currencySuffix: match[8],
  };
}

/** Returns the value of a result of `splitNumber`, or null if its digits contradict `decimalSeparator`. */
export function evaluateNumber({ digits, exponent, isNegative }, decimalSeparator) {
  const match = DIGITS_PATTERNS[decimalSeparator].exec(digits);
  if (!match) return null;
  const integerDigits = match[1] ?? match[2].replace(/\D/g, '');
  // Scaling through the exponent keeps 4.96% at exactly 0.0496.
  const value = +(integerDigits + '.' + (match[3] ?? '') + 'e' + exponent);
  if (!Number.isFinite(value)) return null;
  return isNegative ? 0 - value : value;
}

/**
 * Returns the value of `text` if it is a bare decimal such as "-12.5", as most cells are. Returns
 * null for text that needs `splitNumber`.
 */
export function parsePlainNumber(text, decimalSeparator) {
  if (decimalSeparator === ',') return PLAIN_PATTERNS[','].test(text) ? +text.replace(',', '.') + 0 : null;
  const value = +text;
  if (!(value >= -MAX_VALUE && value <= MAX_VALUE)) return null;
  // The conversion also accepts blank text and other bases ("0x1F"), which give no negative number or
  // fraction and do not start with 1 to 9. That spares most cells the pattern, which is slow in Hermes.
  const firstCode = text.charCodeAt(0);
  if ((firstCode > ZERO_CODE && firstCode <= NINE_CODE) || (value < 1 && value !== 0)) return value;
  // Adding 0 turns -0 into 0.
  return PLAIN_PATTERNS['.'].test(text) ? value + 0 : null;
}

/** Returns the number that `cell` spells, or null. */
export function parseNumber(cell, decimalSeparator = '.') {
  const plainValue = parsePlainNumber(cell, decimalSeparator);
  if (plainValue !== null) return plainValue;
  const parts = splitNumber(cell.trim());
  return parts && evaluateNumber(parts, decimalSeparator);
}

/** Whether `cell` is a number under either decimal separator. */
export const isNumber = (cell) => (parseNumber(cell, '.') ?? parseNumber(cell, ',')) !== null;

/** Whether `text` is an integer that a number would damage: "00420", a phone number, or over 15 digits. */
export function isCode(text) {
  const isCandidate = text.length > 15 || (text.length > 2 && (text[0] === '0' || text[0] === '+'));
  return isCandidate && CODE_PATTERN.test(text.trim());
}

/** Returns the digits of `value` times 100. Moving the decimal point adds no rounding error. */
function formatPercentage(value) {
  const [mantissa, exponent] = Math.abs(value).toExponential().split('e');
  const digits = mantissa.replace('.', '');
  const integerLength = value === 0 ? 1 : Number(exponent) + 3;
  if (Math.abs(integerLength) > 20) return `${mantissa}e${integerLength - 1}`;
  if (integerLength <= 0) return `0.${'0'.repeat(-integerLength)}${digits}`;
  if (integerLength >= digits.length) return digits.padEnd(integerLength, '0');
  return `${digits.slice(0, integerLength)}.${digits.slice(integerLength)}`;
}

/** Returns the text that `parseNumber` reads back as exactly `value`. */
export function formatNumberCell(value, { decimalSeparator, isPercent, currencySymbol, currencyPosition }) {
  const digits = isPercent ? `${formatPercentage(value)}%` : String(Math.abs(value));
  const text = decimalSeparator === ',' ? digits.replace('.', ',') : digits;
  const sign = value < 0 ? '-' : '';
  if (currencyPosition === 'prefix') return `${sign}${currencySymbol}${text}`;
  return currencyPosition === 'suffix' ? `${sign}${text} ${currencySymbol}` : sign + text;
}
