import { createLruCache } from '../../utils/createLruCache';

const EAST_ASIAN_DATE_IDS = [27, 28, 29, 30, 31, 34, 35, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58];

/** The number formats that a workbook refers to by id without defining them. */
export const BUILT_IN_FORMATS = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  14: 'm/d/yy',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: 'm/d/yy h:mm',
  32: 'h:mm:ss',
  33: 'h:mm:ss',
  37: '#,##0 ;(#,##0)',
  38: '#,##0 ;[Red](#,##0)',
  39: '#,##0.00;(#,##0.00)',
  40: '#,##0.00;[Red](#,##0.00)',
  45: 'mm:ss',
  46: '[h]:mm:ss',
  47: 'mmss.0',
  48: '##0.0E+0',
  49: '@',
  ...Object.fromEntries(EAST_ASIAN_DATE_IDS.map((id) => [id, 'm/d/yy'])),
};

const LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|General/gi;
const CURRENCY_PATTERN =
  /\[\$([^\]-]+)|(?:^|[^[])([A-Z]{0,2}\$|[€£¥₹₩₽₺₪₫₱₴₦฿₿]|zł|Kč|kr|Ft|CHF|EUR|USD|GBP)/;
// A workbook date has no UTC offset, so an export writes it into the format as a literal.
const OFFSET_PATTERN = /" ?([-+]\d\d:\d\d)"$/;
const descriptionsByFormat = createLruCache(256);

function getKind(tokens) {
  if (/\[[hms]+\]/i.test(tokens)) return 'duration';
  if (/[yd]|mmm/i.test(tokens)) return 'date';
  if (/[hs]/i.test(tokens)) return 'time';
  return /^0{3,}$/.test(tokens) ? 'code' : 'number';
}

/**
 * Returns `{ kind, isPercent, offsetText, currencySymbol }` for a workbook's number format. `kind` is 'date',
 * 'time', 'duration', 'code' (padded with zeros, as in "00000") or 'number'.
 */
export function describeNumberFormat(format) {
  let description = descriptionsByFormat.get(format);
  if (!description) {
    const tokens = format.replace(LITERAL_PATTERN, '');
    const currencyMatch = CURRENCY_PATTERN.exec(format.replace(/["\\]/g, ''));
    description = {
      // Some writers leave a currency's letters unquoted beside the digit placeholders.
      kind: /[#?]|0\.0/.test(tokens) ? 'number' : getKind(tokens),
      isPercent: tokens.includes('%'),
      offsetText: OFFSET_PATTERN.exec(format)?.[1] ?? '',
      currencySymbol: currencyMatch?.[1] ?? currencyMatch?.[2],
    };
    descriptionsByFormat.set(format, description);
  }
  return description;
}
