import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import * as XLSX from 'xlsx';

import { createDatabase } from '../../database/createDatabase';
import { listWorkbookRowsFrom, listWorkbookSheets } from '../../database/workbookRepository';
import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { createRawXlsx, importTable } from '../../tests/support/importFixtures';
import { createPickedFile, importContent, openTestServices } from '../../tests/support/testServices';
import { createWorkbook } from '../../tests/support/workbooks';

const createCell = (value, format) => ({ t: 'n', v: value, z: format });
const importColumn = (cells, bookType) =>
  importTable(createWorkbook({ Data: [['a'], ...cells.map((cell) => [cell])] }, bookType));

function createMixedWorkbook() {
  const sheets = {
    Blank: [],
    Lookup: [['key', 7]],
    Sales: [['Report'], [], [null, 'item', 'cost'], [null, 'tea', 4]],
  };
  const workbook = XLSX.read(createWorkbook(sheets));
  XLSX.utils.book_set_sheet_visibility(workbook, 'Lookup', 1);
  return XLSX.write(workbook, { type: 'buffer', bookType: 'xlsx' });
}

describe.each(['xlsx', 'xls'])('a cell of an %s file', (bookType) => {
  test.each([
    [createCell(4006381333931), '4006381333931'],
    [createCell(1.234, '0.0'), '1.234'],
    [createCell(0.0496, '0%'), '4.96%'],
    [createCell(12.5, '#,##0.00 "CHF"'), '12.5'],
    [createCell(420, '00000'), '00420'],
    [createCell(45366, 'dd/mm/yyyy'), '2024-03-15'],
    [createCell(45366.75, 'd mmm'), '2024-03-15 18:00:00'],
    [createCell(1, 'yyyy-mm-dd'), '1900-01-01'],
    [createCell(0.5625, 'h:mm'), '13:30:00'],
    [createCell(1.5, '[h]:mm'), '36:00:00'],
    [{ t: 'b', v: true }, 'TRUE'],
    [{ t: 'e', v: 7 }, '#DIV/0!'],
  ])('%j becomes %j', async (cell, expected) => {
    expect((await importColumn([cell], bookType)).rows).toEqual([[expected]]);
  });
});

test('a typed number keeps its value among text with decimal commas', async () => {
  expect((await importColumn([1.234, '7,5'])).values).toEqual([[1.234, 7.5]]);
});

test('a typed number raises no question', async () => {
  expect((await importColumn([1.234])).questions).toEqual([]);
});

test('the 1904 date system is applied', async () => {
  const content = createRawXlsx('<row><c s="1"><v>43830</v></c></row>', {
    formats: ['d/m/yy'],
    isDate1904: true,
  });
  expect((await importTable(content, { hasHeader: false })).rows).toEqual([['2024-01-01']]);
});

// Jest cannot change the zone of its own process.
test.each(['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'])(
  'dates keep their day in %s',
  (zone) => {
    const content = createWorkbook({
      Data: [
        ['a', 'b'],
        [createCell(45366, 'm/d/yy'), '15 Mar 2024'],
      ],
    });
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'plotsheet-'));
    const filePath = path.join(directory, 'dates.xlsx');
    fs.writeFileSync(filePath, content);
    const commandArguments = [require.resolve('tsx/cli'), 'dev/commands/inspectFile.js', filePath];
    const output = execFileSync(process.execPath, commandArguments, { env: { ...process.env, TZ: zone } });
    fs.rmSync(directory, { recursive: true });
    expect(JSON.parse(output).columns.map(({ min }) => min)).toEqual(['2024-03-15', '2024-03-15']);
  },
);

describe('sheets', () => {
  test('the first visible sheet with data is preselected, and the others are marked', async () => {
    const { adapters, services } = await openTestServices();
    const preview = await services.imports.previewFile(
      createPickedFile(adapters, 'a.xlsx', createMixedWorkbook()),
    );
    expect(preview).toMatchObject({
      sheetName: 'Sales',
      sheets: [{ isEmpty: true }, { visibility: 'hidden' }, { visibility: 'visible', isEmpty: false }],
    });
  });

  test('the other sheets, the title rows and the position of the table are retained', async () => {
    const connection = openSqliteConnection();
    const context = await openTestServices({ openConnection: async () => connection });
    const { id } = await importContent(context, 'a.xlsx', createMixedWorkbook());
    const database = createDatabase(connection);

    expect(await listWorkbookSheets(database, id)).toMatchObject([
      { name: 'Blank', tableRowIndex: null },
      { name: 'Lookup', visibility: 'hidden' },
      { name: 'Sales', tableRowIndex: 2, tableColumnIndex: 1 },
    ]);
    expect(await listWorkbookRowsFrom(database, id, 1, 0, 9)).toEqual([{ index: 0, cells: ['key', 7] }]);
    expect(await listWorkbookRowsFrom(database, id, 2, 0, 9)).toEqual([{ index: 0, cells: ['Report'] }]);
  });
});

describe('totals row', () => {
  const createSum = (value, formula) => ({ t: 'n', v: value, f: formula });

  test('a last row with a SUM formula is one', async () => {
    expect((await importColumn([1, 2, createSum(3, 'SUM(A2:A3)')])).totalsRowIndex).toBe(2);
  });

  test('a SUM formula in every row makes none', async () => {
    const cells = [2, 3, 4].map((row) => createSum(row, `SUM(B${row}:C${row})`));
    expect((await importColumn(cells)).totalsRowIndex).toBeNull();
  });
});

describe('an HTML table', () => {
  test('keeps header cells and escaped text', async () => {
    const { names, rows } = await importTable(
      '<table><tr><th>rule</th></tr><tr><td>a &lt; b&eacute;</td></tr></table>',
    );
    expect([names, rows]).toEqual([['rule'], [['a < bé']]]);
  });

  test('ignores markup in attributes, styles and comments', async () => {
    const content =
      '<html><style>td > b {}</style><table><tr><th title="<b>x</b>">a<!-- <td> --><tr><td><b>1</b></table>';
    const { names, rows } = await importTable(content);
    expect([names, rows]).toEqual([['a'], [['1']]]);
  });

  test('keeps cells in their columns beside spans', async () => {
    const content = '<table><tr><th>a<th>b<th>c<tr><td rowspan=2>1<td colspan="2">2<tr><td>3<td>4</table>';
    expect((await importTable(content)).rows).toEqual([
      ['1', '2', ''],
      ['', '3', '4'],
    ]);
  });
});
