import { fillPlaceholders, validatePriceAddress } from './priceAddress';
import { createPriceRequest } from './priceRequest';

test('a valid address is trimmed', () => {
  expect(validatePriceAddress(' https://example.com/{asset}.csv\n')).toBe('https://example.com/{asset}.csv');
});

test.each([
  ['notHttps', ''],
  ['notHttps', 'http://example.com/{asset}'],
  ['hasSpace', 'https://example.com/{asset} .csv'],
  ['invalidHost', 'https:///{asset}'],
  ['invalidHost', 'https://{asset}.example.com/'],
  ['invalidHost', 'https://example.com%7Basset%7D'],
  ['invalidHost', 'https://user:password@example.com/{asset}'],
  ['unknownPlaceholder', 'https://example.com/{asset}?start={start}'],
  ['noAsset', 'https://example.com/prices.csv?from={from}'],
  ['noAsset', 'https://example.com/prices.csv#{asset}'],
])('the problem %s is found in "%s"', (problem, address) => {
  expect(() => validatePriceAddress(address)).toThrow(expect.objectContaining({ parameters: { problem } }));
});

test('braces that a browser encoded still mark a placeholder', () => {
  expect(fillPlaceholders('https://example.com/%7Basset%7D', { asset: 'ACME' })).toBe(
    'https://example.com/ACME',
  );
});

test.each([' ', '..', 'A'.repeat(41)])('the asset id "%s" is refused', (assetId) => {
  expect(() => createPriceRequest(assetId, 0, 0)).toThrow(
    expect.objectContaining({ code: 'PRICE_ASSET_INVALID' }),
  );
});
