import fc from 'fast-check';

import {
  collectBytes,
  listSheetValues,
  readWorkbook,
  unzipTexts,
} from '../../../tests/support/exportedFiles';
import { createRowConverter } from './createRowConverter';
import { formatColumnLetters, toLegalSheetNames } from './sheetLayout';
import { streamXlsx } from './streamXlsx';
import { writeWithSheetJs } from './writeWithSheetJs';
import { writeWorkbook } from './writeWorkbook';

function createSheet(cellRows, fields) {
  const rows = cellRows.map((cells, index) => ({ index, cells }));
  return {
    name: 'Data',
    visibility: 'visible',
    rows,
    async *readRowBatches() {
      yield rows;
    },
    ...fields,
  };
}

const WRITERS = {
  'streamed XLSX': (sheets) => collectBytes((writeBytes) => streamXlsx(writeBytes, sheets, {})),
  'SheetJS XLSX': (sheets) => collectBytes((writeBytes) => writeWithSheetJs(writeBytes, 'xlsx', sheets)),
  XLS: (sheets) => collectBytes((writeBytes) => writeWorkbook(writeBytes, 'xls', sheets)),
};

describe.each(Object.entries(WRITERS))('%s', (_, writeSheets) => {
  test.each(['=1+1', '<b>x</b> &amp;', ' padded ', '_x0041_', 'bell\u0007', 'two\nlines', 'x'.repeat(300)])(
    'keeps text %# as it is',
    async (text) => {
      const workbook = readWorkbook(await writeSheets([createSheet([[text]])]));

      expect(workbook.Sheets.Data['!data'][0][0]).toMatchObject({ t: 's', v: text });
    },
  );

  test('keeps the visibility of each sheet', async () => {
    const sheets = ['hidden', 'visible', 'veryHidden'].map((visibility) =>
      createSheet([[1]], { name: visibility, visibility }),
    );

    const workbook = readWorkbook(await writeSheets(sheets));

    expect(workbook.Workbook.Sheets.map(({ Hidden }) => Hidden)).toEqual([1, 0, 2]);
  });

  test('keeps the position of cells after gaps', async () => {
    const workbook = readWorkbook(await writeSheets([createSheet([[], [null, 1, 2, null, 3]])]));

    expect(listSheetValues(workbook)).toEqual([[], [null, 1, 2, null, 3]]);
  });

  test('names a cell that is too long', async () => {
    await expect(writeSheets([createSheet([[null, 'x'.repeat(32_768)]])])).rejects.toMatchObject({
      code: 'CELL_TOO_LONG',
      parameters: { location: 'Cell B1 of “Data”' },
    });
  });
});

test('the streamed writer and SheetJS give the same cells', async () => {
  const anyNumber = fc.double({ noNaN: true, noDefaultInfinity: true });
  const anyCell = fc.oneof(
    fc.constant(null),
    fc.boolean(),
    anyNumber,
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.string({ minLength: 101, maxLength: 120 }),
    fc.record({ error: fc.constantFrom('#DIV/0!', '#N/A', '#SPILL!') }),
    fc.record({ value: fc.nat(60_000), format: fc.constantFrom('yyyy-mm-dd', '0.00%', '"<€>"#,##0.00') }),
  );
  async function readCells(writeSheets, sheet) {
    const rows = readWorkbook(await writeSheets([sheet])).Sheets.Data['!data'];
    return rows.flatMap((cells, rowIndex) =>
      cells.flatMap(({ t, v, z }, index) => [{ rowIndex, index, t, v, z }]),
    );
  }
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(anyCell)), async (cellRows) => {
      const sheet = createSheet(cellRows);
      expect(await readCells(WRITERS['streamed XLSX'], sheet)).toEqual(
        await readCells(WRITERS['SheetJS XLSX'], sheet),
      );
    }),
    { numRuns: 40 },
  );
});

test('a large XLSX is streamed, with more distinct texts than it shares', async () => {
  const cellRows = Array.from({ length: 12_000 }, (_, index) => [`text ${index}`, index]);

  const bytes = await collectBytes((writeBytes) =>
    writeWorkbook(writeBytes, 'xlsx', [createSheet(cellRows)]),
  );

  expect(unzipTexts(bytes)['xl/worksheets/sheet1.xml']).toContain('<is><t>text 11999</t></is>');
  expect(listSheetValues(readWorkbook(bytes))).toEqual(cellRows);
});

test.each([
  ['row 65,537', { index: 65_536, cells: [1] }, 'TOO_MANY_SHEET_ROWS'],
  ['column 257', { index: 0, cells: new Array(257).fill(1) }, 'TOO_MANY_SHEET_COLUMNS'],
  ['4,001 characters', { index: 0, cells: ['x'.repeat(4_001)] }, 'CELL_TOO_LONG'],
])('XLS refuses %s before it writes a byte', async (_, row, code) => {
  const writeBytes = jest.fn();
  const sheet = { name: 'Data', readRowBatches: () => [[row]] };

  await expect(writeWorkbook(writeBytes, 'xls', [sheet])).rejects.toMatchObject({ code });

  expect(writeBytes).not.toHaveBeenCalled();
});

test.each([
  [['a/b:c[1]?'], ['a b c 1  ']],
  [["'quoted'"], ['quoted']],
  [['History'], ['History (2)']],
  [['///'], ['Sheet']],
  [
    ['Data', 'DATA'],
    ['Data', 'DATA (2)'],
  ],
  [[`${'x'.repeat(30)}😀`], ['x'.repeat(30)]],
])('toLegalSheetNames(%j) gives %j', (names, expected) => {
  expect(toLegalSheetNames(names)).toEqual(expected);
});

test('formatColumnLetters counts past Z', () => {
  expect([0, 25, 26, 701, 702].map(formatColumnLetters)).toEqual(['A', 'Z', 'AA', 'ZZ', 'AAA']);
});

test.each([
  ['number', {}, '-5', -5],
  ['number', {}, 'N/A', 'N/A'],
  ['number', {}, '', null],
  ['number', {}, '4006381333931', { value: 4_006_381_333_931, format: '0' }],
  ['number', { decimalSeparator: ',' }, '1.200,5', 1_200.5],
  ['number', { isPercent: true }, '4.96%', { value: 0.0496, format: '0.00%' }],
  ['number', { currencySymbol: '$' }, '$4.00', { value: 4, format: '"$"#,##0.00######' }],
  ['number', { isPercent: true }, '1200', 1_200],
  ['number', {}, '12%', { value: 0.12, format: '0.00%' }],
  [
    'number',
    { currencySymbol: '$', currencyPosition: 'prefix' },
    '4 €',
    { value: 4, format: '#,##0.00######" €"' },
  ],
  ['number', { currencySymbol: '£' }, '4', { value: 4, format: '"£"#,##0.00######' }],
  ['lon', {}, '125.76W', -125.76],
  ['text', {}, '00420', '00420'],
  ['date', { dateOrder: 'dmy' }, '01/07/2024', { value: 45_474, format: 'yyyy-mm-dd' }],
  ['date', {}, '2024-07-01 12:00', { value: 45_474.5, format: 'yyyy-mm-dd hh:mm:ss' }],
  [
    'date',
    { hasOffsets: true },
    '2024-07-01T06:00-03:30',
    { value: 45_474.25, format: 'yyyy-mm-dd hh:mm:ss" -03:30"' },
  ],
  ['date', {}, '1850-01-01', '1850-01-01'],
])('a %s column with format %j converts %j to %j', (type, format, cell, expected) => {
  expect(createRowConverter([{ type, format }])([cell])).toEqual([expected]);
});
