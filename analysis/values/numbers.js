const NUMBER_PATTERN = /^([-+]?)[$€£]?(\d[\d,]*\.?\d*|\.\d+)(e[-+]?\d+)?(%?)$/i;

/** Returns the number that trimmed `text` spells, or null. */
export function parseNumber(text, decimalSeparator) {
  const normalizedText = decimalSeparator === ',' ? text.replace(/\./g, '').replace(',', '.') : text;
  const match = NUMBER_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, sign, digits, exponent = '', percentSign] = match;
  const value = Number(sign + digits.replace(/,/g, '') + exponent);
  return percentSign ? Number(`${value}e-2`) : value;
}
