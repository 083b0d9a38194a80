import fc from 'fast-check';
import * as XLSX from 'xlsx';

import { createRawXlsx } from '../../tests/support/importFixtures';
import { createWorkbook } from '../../tests/support/workbooks';
import { createBytesReader } from './createBytesReader';
import { openStreamedXlsx } from './openStreamedXlsx';
import { openWithSheetJs } from './openWithSheetJs';
import { openZipArchive } from './zipArchive';

function listSheets({ sheets, readBatches }) {
  return sheets.map(({ size, ...sheet }) => ({
    ...sheet,
    rows: [...readBatches(sheet.index)].flatMap(({ rows }) => rows),
  }));
}

async function expectEqualToSheetJs(bytes) {
  const reader = createBytesReader(new Uint8Array(bytes));
  const streamedSheets = listSheets(await openStreamedXlsx(openZipArchive(reader)));
  expect(streamedSheets).toEqual(listSheets(openWithSheetJs(reader, 'xlsx')));
  return streamedSheets;
}

test('any workbook streams to what SheetJS reads', async () => {
  const formats = fc.constantFrom(
    'General',
    '0.00',
    '0%',
    'm/d/yy',
    'h:mm',
    'yyyy-mm-dd hh:mm',
    '"<$>"#,##0',
  );
  const cells = fc.oneof(
    fc.constant(null),
    fc.boolean(),
    fc.string({ unit: fc.constantFrom(...'a <>&"\'\né東😀') }),
    fc.record({
      t: fc.constant('n'),
      v: fc.double({ min: -1e6, max: 1e6, noNaN: true }).map((value) => value + 0),
      z: formats,
    }),
    fc.record({ t: fc.constant('n'), v: fc.nat(), f: fc.constantFrom('SUM(A1:A2)', 'A1+1') }),
    fc.record({ t: fc.constant('e'), v: fc.constantFrom(7, 15, 42) }),
  );
  const sheets = fc.array(fc.record({ rows: fc.array(fc.array(cells)), Hidden: fc.nat(2) }), {
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.asyncProperty(
    sheets,
    fc.boolean(),
    fc.boolean(),
    async (sheetInputs, bookSST, date1904) => {
      const workbook = XLSX.utils.book_new();
      sheetInputs.forEach(({ rows }, index) =>
        XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), `R&D ${index}`),
      );
      workbook.Workbook = { WBProps: { date1904 }, Sheets: sheetInputs.map(({ Hidden }) => ({ Hidden })) };
      await expectEqualToSheetJs(XLSX.write(workbook, { type: 'array', bookSST, compression: bookSST }));
    },
  );
  await fc.assert(property, { numRuns: 100 });
});

test('a sheet and shared strings of many slices stream to what SheetJS reads', async () => {
  const rows = Array.from({ length: 8000 }, (_, index) => [index / 7, `東京 ${index} & more`]);
  const workbook = XLSX.read(createWorkbook({ Data: rows }));
  const [sheet] = await expectEqualToSheetJs(
    XLSX.write(workbook, { type: 'array', bookSST: true, compression: true }),
  );
  expect(sheet.rows).toHaveLength(8000);
});

test.each([
  ['cells without references', '<row><c><v>1</v></c><c/><c><v>3</v></c></row>', [1, null, 3]],
  ['namespace prefixes', '<x:row r="1"><x:c r="B1"><x:v>2</x:v></x:c></x:row>', [null, 2]],
  ['white space between tags', '<row r="1">\n <c r="A1">\n <v>2</v>\n </c>\n</row>', [2]],
  ['rich inline text', '<row><c t="inlineStr"><is><r><t>a </t></r><r><t>b</t></r></is></c></row>', ['a b']],
  ['a phonetic guide', '<row><c t="s"><v>0</v></c></row>', ['東京']],
  ['attributes in another order', `<row><c t="s" s='0' r="B1"><v>0</v></c></row>`, [null, '東京']],
  ['CDATA', '<row><c t="inlineStr"><is><t><![CDATA[a < b]]></t></is></c></row>', ['a < b']],
  ['escapes', '<row><c t="inlineStr"><is><t>a_x0009_b&#233;</t></is></c></row>', ['a\tbé']],
  [
    'a formula without a cached value',
    '<row><c><f>1+1</f><v></v></c><c t="str"><f>A1</f><v>x</v></c></row>',
    [null, 'x'],
  ],
  [
    'an ISO date cell',
    '<row><c t="d" s="1"><v>2024-03-15T00:00:00Z</v></c></row>',
    [{ value: 45366, format: 'd/m/yy' }],
  ],
])('%s stream to what SheetJS reads', async (_, sheetData, expected) => {
  const sharedStrings = '<si><t>東京</t><rPh sb="0" eb="2"><t>トウキョウ</t></rPh></si>';
  const [sheet] = await expectEqualToSheetJs(
    createRawXlsx(sheetData, { sharedStrings, formats: ['d/m/yy'] }),
  );
  expect(sheet.rows[0].cells).toEqual(expected);
});

test('the first rows need only the start of the shared strings', async () => {
  const sharedStrings = `${'<si><t>word</t></si>'.repeat(20_000)}<unclosed>`;
  const content = createRawXlsx('<row><c t="s"><v>0</v></c></row>', { sharedStrings });
  const [sheet] = listSheets(await openStreamedXlsx(openZipArchive(createBytesReader(content))));
  expect(sheet.rows).toEqual([{ index: 0, cells: ['word'] }]);
});
