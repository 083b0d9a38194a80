import { toSafeFileName } from './toSafeFileName';

test.each([
  ['path separators', '../../etc/passwd', 'etc passwd.csv'],
  ['URI delimiters', '50% off #1?', '50 off 1.csv'],
  ['other scripts', 'Продажи 東京', 'Продажи 東京.csv'],
  ['a name that Windows reserves', 'CON', '_CON.csv'],
  ['nothing usable', ' ?? ', 'Untitled.csv'],
])('toSafeFileName handles %s', (_, baseName, expected) => {
  expect(toSafeFileName(baseName, 'csv')).toBe(expected);
});

test('a long name fits in 255 bytes', () => {
  expect(Buffer.byteLength(toSafeFileName('📈'.repeat(80), 'xlsx'))).toBeLessThanOrEqual(255);
});
