// Options of a `SelectField`.

export const DECIMAL_SEPARATOR_OPTIONS = [
  { value: '.', label: 'Point (1,234.5)' },
  { value: ',', label: 'Comma (1.234,5)' },
];

export const DATE_ORDER_OPTIONS = [
  { value: 'dmy', label: 'Day first (31/12/2024)' },
  { value: 'mdy', label: 'Month first (12/31/2024)' },
  { value: 'ymd', label: 'Year first (2024/12/31)' },
];

export const DELIMITER_OPTIONS = [
  { value: ',', label: 'Comma' },
  { value: ';', label: 'Semicolon' },
  { value: '\t', label: 'Tab' },
  { value: '|', label: 'Pipe' },
];

export const ENCODING_OPTIONS = [
  ['utf-8', 'UTF-8'],
  ['utf-16le', 'UTF-16'],
  ['utf-16be', 'UTF-16, big-endian'],
  ['windows-1252', 'Western (Windows-1252)'],
  ['macintosh', 'Western (Mac Roman)'],
  ['windows-1250', 'Central European (Windows-1250)'],
  ['iso-8859-2', 'Central European (ISO 8859-2)'],
  ['windows-1251', 'Cyrillic (Windows-1251)'],
  ['iso-8859-5', 'Cyrillic (ISO 8859-5)'],
  ['koi8-r', 'Cyrillic (KOI8-R)'],
  ['windows-1253', 'Greek (Windows-1253)'],
  ['iso-8859-7', 'Greek (ISO 8859-7)'],
  ['windows-1254', 'Turkish (Windows-1254)'],
  ['windows-1255', 'Hebrew (Windows-1255)'],
  ['windows-1256', 'Arabic (Windows-1256)'],
  ['windows-1257', 'Baltic (Windows-1257)'],
  ['windows-1258', 'Vietnamese (Windows-1258)'],
  ['windows-874', 'Thai (Windows-874)'],
  ['shift_jis', 'Japanese (Shift JIS)'],
  ['euc-jp', 'Japanese (EUC-JP)'],
  ['gb18030', 'Simplified Chinese (GB 18030)'],
  ['big5', 'Traditional Chinese (Big5)'],
  ['euc-kr', 'Korean (EUC-KR)'],
].map(([value, label]) => ({ value, label }));

export function toSheetOption({ name, visibility, isEmpty }) {
  const marks = [visibility !== 'visible' && 'Hidden', isEmpty && 'Empty'].filter(Boolean);
  return { value: name, label: name, description: marks.join(' · '), disabled: isEmpty };
}
