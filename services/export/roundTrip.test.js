import fc from 'fast-check';

import { createRowParser } from '../../analysis/values';
import { isFormulaText } from '../../formats/write/writeCsv';
import { runExport } from '../../tests/support/exportedFiles';
import { importContent, listAllCells, openTestServices } from '../../tests/support/testServices';
import { formatIsoDate } from '../../utils/formatDate';

const FRAGMENTS = [
  'Привет',
  '東京',
  'مرحبا',
  'हिन्दी',
  '😀',
  'é',
  '"',
  ',',
  ';',
  '\t',
  '\n',
  ' ',
  '<b>',
  '&',
  '_x0041_',
  "'",
];

const anyText = fc
  .tuple(fc.constantFrom('Note', '=', '@', '+A', '-B'), fc.array(fc.constantFrom(...FRAGMENTS)))
  .map(([start, fragments]) => `${start}${fragments.join('')}x`);
const anySecond = fc.integer({ min: Date.UTC(1900, 2, 1) / 1000, max: Date.UTC(2200, 0, 1) / 1000 });

const CELLS_BY_COLUMN = [
  [{ name: 'code', type: 'text' }, fc.stringMatching(/^0[0-9]{4}$/)],
  [{ name: 'order', type: 'text' }, fc.stringMatching(/^9[0-9]{18}$/)],
  [{ name: 'day', type: 'date' }, anySecond.map((second) => formatIsoDate(second * 1000).slice(0, 10))],
  [{ name: 'time', type: 'date' }, anySecond.map((second) => formatIsoDate(second * 1000))],
  [{ name: 'amount', type: 'number' }, fc.integer().map((cents) => (cents / 100).toFixed(2))],
  [{ name: 'заметка', type: 'text' }, anyText],
  [{ name: 'long text', type: 'text' }, anyText.map((text) => text.repeat(Math.floor(3_000 / text.length)))],
];
const COLUMNS = CELLS_BY_COLUMN.map(([column]) => ({ ...column, format: {} }));
const anyRows = fc.array(fc.tuple(...CELLS_BY_COLUMN.map(([, cell]) => cell)), {
  minLength: 1,
  maxLength: 8,
});

// Text must match exactly. A typed cell comes back as the same value, in its plain spelling.
function toValues(columns, rows) {
  const parseRow = createRowParser(columns);
  return rows.map((cells) =>
    parseRow(cells).map((value, index) => (columns[index].type === 'text' ? cells[index] : value)),
  );
}

test.each(['csv', 'xlsx', 'xls'])('%s imports again with the same columns and values', async (format) => {
  const context = await openTestServices();
  const guardCell = (cell) => (format === 'csv' && isFormulaText(cell) ? `'${cell}` : cell);

  await fc.assert(
    fc.asyncProperty(anyRows, async (rows) => {
      const datasetId = await context.services.datasets.createDataset({
        name: 'Data',
        sourceType: 'csv',
        columns: COLUMNS,
        rows,
      });
      const { fileName, bytes } = await runExport(context, { format, datasetId });

      const { id, columns } = await importContent(context, fileName, bytes);

      expect(columns.map(({ name, type }) => [name, type])).toEqual(
        COLUMNS.map(({ name, type }) => [name, type]),
      );
      const expectedRows = rows.map((cells) => cells.map(guardCell));
      expect(toValues(columns, await listAllCells(context.services, id))).toEqual(
        toValues(COLUMNS, expectedRows),
      );
    }),
    { numRuns: 30 },
  );
});

test('a streamed XLSX imports again with the same cells', async () => {
  const context = await openTestServices();
  const columns = COLUMNS.filter(({ name }) => ['code', 'day', 'amount', 'заметка'].includes(name));
  const rows = Array.from({ length: 11_000 }, (_, index) => [
    `00${index}`,
    '2024-07-01',
    index % 7 ? `${index}.5` : '',
    `<東京> ${index}`,
  ]);
  const { fileName, bytes } = await runExport(context, {
    format: 'xlsx',
    name: 'Data',
    table: { name: 'Data', columns, rows },
  });

  const { id } = await importContent(context, fileName, bytes);

  expect(await listAllCells(context.services, id)).toEqual(rows);
});
