import { createChecksum } from './createChecksum';

function computeChecksum(...parts) {
  const checksum = createChecksum();
  parts.forEach(checksum.appendText);
  return checksum.getHex();
}

test('it gives the check value of CRC-64/XZ', () => {
  expect(computeChecksum('123456789')).toBe('995dc9bbdf1939fa');
});

test('the division of the text into parts does not matter', () => {
  expect(computeChecksum('Zü', '', 'rich 東京')).toBe(computeChecksum('Zürich 東京'));
});
