export const CURRENCY_CODES =
  'USD|EUR|GBP|JPY|CHF|CAD|AUD|NZD|CNY|HKD|SGD|INR|BRL|MXN|SEK|NOK|DKK|PLN|CZK|HUF|RUB|TRY|ZAR|KRW';
const CURRENCY = `[A-Z]{0,2}\\$|[€£¥￥₹₩₽₺₪₫₱₴₦฿₿円元원]|${CURRENCY_CODES}|kr\\.?|zł|Kč|Ft|Rs\\.?|Rp|Fr\\.`;
const SIGN = '[-+−–]';
const NUMBER_PATTERN = new RegExp(
  `^(${SIGN})?\\s?(?:(${CURRENCY})\\s*)?(${SIGN}|\\()?([.,]?\\d(?:[\\d.,'’\\s]*\\d)?\\.?)(?:[eE]([-+]?\\d+))?` +
    `\\s?([kKMB%])?(\\))?\\s*(${CURRENCY})?(-)?$`,
);
// Groups have three digits, or two before the last in the Indian style.
const DIGITS_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};
const EXPONENTS_BY_SUFFIX = { k: 3, K: 3, M: 6, B: 9, '%': -2 };
const CODE_PATTERN = /^(?:0\d{2,}|\+\d{10,}|-?\d{16,})$/;
// Excel's accounting format writes zero as a dash beside the currency.
const ACCOUNTING_ZERO_PATTERN = new RegExp(`^(?:(?:${CURRENCY})\\s*-|-\\s*(?:${CURRENCY}))$`);
const FULL_WIDTH_DIGIT_PATTERN = /[０-９]/;
// `Number` also accepts spaces, a plus sign, exponents and other bases, which a bare decimal lacks.
const PLAIN_CHARACTERS_PATTERN = /^[\d.-]*$/;
// Up to this many digits, dividing an integer by a power of ten rounds as `Number` does.
const MAX_EXACT_DIGIT_COUNT = 15;
const [MINUS, POINT, ZERO] = ['-', '.', '0'].map((character) => character.charCodeAt(0));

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
  // Scaling through the exponent keeps 4.96% at exactly 0.0496.
  const value = Number(`${match[1].replace(/\D/g, '')}.${match[2] ?? ''}e${exponent}`);
  if (!Number.isFinite(value)) return null;
  return isNegative ? 0 - value : value;
}

/**
 * Returns the value of `text` if it is a short bare decimal such as "-12.5", and otherwise null. Most
 * cells are, and in Hermes this loop is faster than one call of a regular expression.
 */
export function parsePlainNumber(text) {
  const { length } = text;
  const isNegative = text.charCodeAt(0) === MINUS;
  let digits = 0;
  let digitCount = 0;
  let divisor = 0;
  for (let index = isNegative ? 1 : 0; index < length; index += 1) {
    const digit = text.charCodeAt(index) - ZERO;
    if (digit >= 0 && digit <= 9) {
      digits = digits * 10 + digit;
      digitCount += 1;
      divisor *= 10;
    } else if (digit === POINT - ZERO && divisor === 0) divisor = 1;
    else return null;
  }
  if (digitCount === 0 || digitCount > MAX_EXACT_DIGIT_COUNT) return null;
  return (isNegative ? 0 - digits : digits) / (divisor || 1);
}

/**
 * Returns the value of each bare decimal among `cells`, and null for the others. One match over the
 * joined cells costs little, and after it the native conversion is several times faster than a loop.
 */
export function parsePlainNumbers(cells) {
  if (!PLAIN_CHARACTERS_PATTERN.test(cells.join(''))) return cells.map(parsePlainNumber);
  const values = new Array(cells.length);
  for (let index = 0; index < values.length; index += 1) {
    const cell = cells[index];
    const value = +cell;
    // Adding 0 turns -0 into 0.
    values[index] = cell !== '' && value > -Infinity && value < Infinity ? value + 0 : null;
  }
  return values;
}

/** Returns the number that `cell` spells, or null. */
export function parseNumber(cell, decimalSeparator = '.') {
  const plainValue = parsePlainNumber(cell);
  if (plainValue !== null && (decimalSeparator === '.' || !cell.includes('.'))) return plainValue;
  const parts = splitNumber(cell.trim());
  return parts && evaluateNumber(parts, decimalSeparator);
}

/** Whether `cell` is a number under either decimal separator. */
export const isNumber = (cell) => (parseNumber(cell, '.') ?? parseNumber(cell, ',')) !== null;

/** Whether trimmed `text` is an integer that a number would damage: "00420", a phone number, or over 15 digits. */
export function isCode(text) {
  return (text.length > 15 || text[0] === '0' || text[0] === '+') && CODE_PATTERN.test(text);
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
