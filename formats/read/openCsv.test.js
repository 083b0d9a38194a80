import fc from 'fast-check';
import Papa from 'papaparse';

import { createBytesReader } from './createBytesReader';
import { openCsv } from './openCsv';

const cells = fc.string({ unit: fc.constantFrom(...'ab1 ",;\t|\né東😀'), maxLength: 8 });
const tables = fc.array(fc.array(cells, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 8 });
const dialects = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
});

test('any table written as CSV reads back equal at any slice size', () => {
  const encodings = fc.constantFrom('utf-8', 'utf-16le');
  const property = fc.property(
    tables,
    dialects,
    encodings,
    fc.integer({ min: 1, max: 64 }),
    (rows, dialect, encoding, sliceByteCount) => {
      const reader = createBytesReader(new Uint8Array(Buffer.from(Papa.unparse(rows, dialect), encoding)));
      const source = openCsv(reader, '', { delimiter: dialect.delimiter, encoding, sliceByteCount });
      const actualRows = [...source.readBatches()].flatMap((batch) => batch.rows.map((row) => row.cells));
      expect(actualRows).toEqual(rows.filter((row) => row.some((cell) => cell.trim() !== '')));
    },
  );
  fc.assert(property, { numRuns: 2000 });
});
