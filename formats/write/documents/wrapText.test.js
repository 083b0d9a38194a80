import fc from 'fast-check';

import { measureText, wrapText } from './wrapText';

const anyText = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
const anyWidth = fc.integer({ min: 3, max: 40 });
const removeWhitespace = (text) => text.replace(/\s/g, '');

test('breaks between words', () => {
  expect(wrapText('one two three', 4.5)).toEqual(['one two', 'three']);
});

test('breaks a word that is wider than the line', () => {
  expect(wrapText('0123456789', 3)).toEqual(['01234', '56789']);
});

test('breaks a word that is still too wide after it moved to a new line', () => {
  expect(wrapText('i 0000M', 3.2)).toEqual(['i', '0000', 'M']);
});

test('keeps every kind of line break', () => {
  expect(wrapText('a\r\nb\nc\rd', 10)).toEqual(['a', 'b', 'c', 'd']);
});

test('never separates a surrogate pair', () => {
  expect(wrapText('😀😀😀', 2)).toEqual(['😀', '😀', '😀']);
});

test('loses no character', () => {
  const keepsText = (text, width) =>
    removeWhitespace(wrapText(text, width).join('')) === removeWhitespace(text);
  fc.assert(fc.property(anyText, anyWidth, keepsText));
});

test('keeps every line within the width', () => {
  const fits = (text, width) =>
    wrapText(text, width).every((line) => measureText(line.trimEnd()) <= width + 1e-9);
  fc.assert(fc.property(fc.string({ maxLength: 200, size: 'max' }), anyWidth, fits));
});
