import * as XLSX from 'xlsx';

import { listSheetValues, readWorkbook, runExport } from '../../tests/support/exportedFiles';
import { importContent, openTestServices } from '../../tests/support/testServices';
import { createWorkbook } from '../../tests/support/workbooks';
import { getWorkbookFormat } from './exportWorkbook';

const DATE_CELL = { t: 'n', v: 45_474, z: 'yyyy-mm-dd' };
const ERROR_CELL = { t: 'e', v: 0x07 };
const ROWS_BY_SHEET_NAME = {
  First: [['kept', 1.5, true], [], [null, DATE_CELL, ERROR_CELL, '00420']],
  Second: [
    [null, 'Stock report'],
    [],
    [null, 'item', 'count', 'bin'],
    [null, 'bolts', 7, 'A'],
    [null, 'nuts', 9, 'B'],
  ],
  Third: Array.from({ length: 30 }, (_, index) => [`東京 ${index}`, index]),
};

function createSourceWorkbook(bookType) {
  const workbook = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(ROWS_BY_SHEET_NAME)) {
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), name);
  }
  XLSX.utils.book_set_sheet_visibility(workbook, 'Third', 1);
  return new Uint8Array(XLSX.write(workbook, { type: 'array', bookType }));
}

async function saveWorkbook(context, dataset) {
  const job = await runExport(context, {
    kind: 'workbook',
    format: getWorkbookFormat(dataset),
    datasetId: dataset.id,
  });
  return { ...job, workbook: readWorkbook(job.bytes) };
}

describe.each(['xlsx', 'xls'])('after an edit of sheet 2 of an %s file', (bookType) => {
  const sourceBytes = createSourceWorkbook(bookType);
  let saved;

  beforeAll(async () => {
    const context = await openTestServices();
    const dataset = await importContent(context, `stock.${bookType}`, sourceBytes, { sheetName: 'Second' });
    await context.services.data.updateRow(dataset.id, 0, new Map([[dataset.columns[1].id, '12']]));
    saved = await saveWorkbook(context, dataset);
  });

  test('the file has the format of its source', () => {
    expect([saved.fileName, saved.bytes.slice(0, 4)]).toEqual([`stock.${bookType}`, sourceBytes.slice(0, 4)]);
  });

  test.each(['First', 'Third'])('sheet %s keeps its values', (sheetName) => {
    expect(listSheetValues(saved.workbook, sheetName)).toEqual(
      listSheetValues(readWorkbook(sourceBytes), sheetName),
    );
  });

  test('a date and an error keep their types', () => {
    expect(saved.workbook.Sheets.First['!data'][2].slice(1, 3)).toMatchObject([DATE_CELL, ERROR_CELL]);
  });

  test('the table keeps its position below its title', () => {
    expect(listSheetValues(saved.workbook, 'Second')).toEqual([
      [null, 'Stock report'],
      [],
      [null, 'item', 'count', 'bin'],
      [null, 'bolts', 12, 'A'],
      [null, 'nuts', 9, 'B'],
    ]);
  });

  test('the sheets keep their order and visibility', () => {
    expect(saved.workbook.Workbook.Sheets).toMatchObject([
      { name: 'First', Hidden: 0 },
      { name: 'Second', Hidden: 0 },
      { name: 'Third', Hidden: 1 },
    ]);
  });
});

test('a CSV without a header is saved as one XLSX sheet without a header', async () => {
  const context = await openTestServices();
  const dataset = await importContent(context, 'points.csv', '1,2\n3,4\n', { hasHeader: false });

  const { fileName, workbook } = await saveWorkbook(context, dataset);

  expect([fileName, listSheetValues(workbook, 'points')]).toEqual([
    'points.xlsx',
    [
      [1, 2],
      [3, 4],
    ],
  ]);
});

test('the times, booleans and errors of the edited sheet keep their types', async () => {
  const context = await openTestServices();
  const cells = [
    { t: 'n', v: 0.25, z: 'hh:mm:ss' },
    { t: 'n', v: 1.5, z: '[hh]:mm:ss' },
    { t: 'b', v: true },
    ERROR_CELL,
  ];
  const dataset = await importContent(
    context,
    'shifts.xlsx',
    createWorkbook({ Shifts: [['start', 'length', 'paid', 'rate'], cells] }),
  );

  const { workbook } = await saveWorkbook(context, dataset);

  expect(workbook.Sheets.Shifts['!data'][1]).toMatchObject(cells);
});

test.each([
  [
    'numbers and dates in a text column keep their types',
    ['pending', 'lost', 9, -0.25, DATE_CELL],
    ['pending', 'lost', 9, -0.25, 45_474],
  ],
  ['digits in a column of codes stay text', ['00420', '73001'], ['00420', '73001']],
])('%s', async (_, cells, expected) => {
  const context = await openTestServices();
  const dataset = await importContent(
    context,
    'mixed.xlsx',
    createWorkbook({ Mixed: [['value'], ...cells.map((cell) => [cell])] }),
  );

  const { workbook } = await saveWorkbook(context, dataset);

  expect(listSheetValues(workbook).slice(1).flat()).toEqual(expected);
});
