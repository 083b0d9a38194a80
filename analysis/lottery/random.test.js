import { createMulberry32, hashSeed } from './random';

test('the seed hash equals the FNV-1a test vector', () => {
  expect(hashSeed('foobar')).toBe(0xbf9cf968);
});

test('the generator gives the mulberry32 sequence', () => {
  expect(Array.from({ length: 3 }, createMulberry32(1))).toEqual([2693262067, 11749833, 2265367787]);
});
