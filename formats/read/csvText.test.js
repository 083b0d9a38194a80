import fc from 'fast-check';

import { parseCsvText } from './csvText';

const cellText = fc.string({ unit: fc.constantFrom('a', ',', '\n', '"'), maxLength: 4 });
const quoteCell = (cell) => `"${cell.replace(/"/g, '""')}"`;

test('records whose fields are all quoted are read back unchanged', () => {
  fc.assert(
    fc.property(fc.array(fc.array(cellText, { minLength: 1, maxLength: 3 }), { maxLength: 3 }), (rows) => {
      const text = rows.map((cells) => `${cells.map(quoteCell).join(',')}\n`).join('');
      expect(parseCsvText(text, ',', false)).toMatchObject({ rows, error: undefined, remainder: '' });
    }),
    { numRuns: 1_000 },
  );
});
