import {
  decodeText,
  listSheetValues,
  readWorkbook,
  runExport,
  unzipTexts,
} from '../../tests/support/exportedFiles';
import { createTestExportAdapters } from '../../tests/support/testExportAdapters';
import { importContent, openTestServices } from '../../tests/support/testServices';
import { getUserMessage } from '../../utils/messages';
import { parseRowRange } from './parseRowRange';

const SCORES_CSV = 'team,score\nRed,40\nGreen,55\nBlue,70\nGrey,60\n';

// Each "JPEG" is the JSON of the page that would be drawn.
const imageCapture = {
  captureTablePage: async (page) => ({ bytes: new Uint8Array(Buffer.from(JSON.stringify(page))) }),
};

let context;
beforeEach(async () => {
  context = await openTestServices();
  Object.assign(context.adapters, createTestExportAdapters(context.adapters.fileSystem));
});

function createTable(rowCount, columnCount) {
  const columns = Array.from({ length: columnCount }, (_, index) => ({ name: `c${index}`, type: 'text' }));
  return {
    name: 'Data',
    columns,
    rows: Array.from({ length: rowCount }, (_, index) => columns.map(() => `r${index}.`)),
  };
}

const exportTable = (format, table) => runExport(context, { format, name: 'Data', table }, { imageCapture });
const inspectTable = (format, table) => context.services.exports.inspectTable(format, { table });

async function exportCsvAs(format, csv, createSelection = () => ({})) {
  const dataset = await importContent(context, 'data.csv', csv);
  return runExport(context, { format, datasetId: dataset.id, ...createSelection(dataset.columns) });
}

describe('selection', () => {
  const selectHighScores = ([, score]) => ({
    filter: { conditions: [{ columnId: score.id, operator: 'gt', value: '50' }], text: '' },
    sort: { columnId: score.id, isDescending: true },
  });

  test('keeps the filter and the order of a search', async () => {
    const { bytes } = await exportCsvAs('csv', SCORES_CSV, selectHighScores);

    expect(decodeText(bytes)).toBe('\ufeffteam,score\r\nBlue,70\r\nGrey,60\r\nGreen,55\r\n');
  });

  test('counts the row range within the search, and a document names both', async () => {
    const { bytes } = await exportCsvAs('doc', SCORES_CSV, (columns) => ({
      ...selectHighScores(columns),
      rowRange: { first: 2, last: 3 },
    }));

    expect(decodeText(bytes)).toContain('Rows 2–3 of 3 · Where score &gt; 50 · Sorted by score, descending');
    expect(decodeText(bytes).match(/Red|Green|Blue|Grey/g)).toEqual(['Grey', 'Green']);
  });

  test.each([
    { columnIds: ['removed'] },
    { rowRange: { first: 1, last: 5 } },
    { sort: { columnId: 'removed' } },
  ])('fails instead of exporting less than %j', async (selection) => {
    const { error } = await exportCsvAs('csv', SCORES_CSV, () => selection);

    expect(error).toMatch(/no longer in the dataset/);
  });

  test.each([
    ['', '', {}],
    ['2', '', { rowRange: { first: 2, last: 10 } }],
    ['', ' 3 ', { rowRange: { first: 1, last: 3 } }],
    ['0', '', { firstError: 'Enter 1 to 10.' }],
    ['1.5', '', { firstError: 'Enter 1 to 10.' }],
    ['5', '4', { lastError: 'Enter 5 to 10.' }],
    ['', '11', { lastError: 'Enter 1 to 10.' }],
  ])('parseRowRange reads %j to %j of 10 rows as %j', (firstText, lastText, expected) => {
    expect(parseRowRange(firstText, lastText, 10)).toEqual(expected);
  });
});

describe('values', () => {
  const NOTES_CSV = 'note,n\n=1+1,-5\n<b>x</b>,2\n';

  test.each(['xlsx', 'xls'])('%s keeps a formula and markup as text, and -5 as a number', async (format) => {
    const workbook = readWorkbook((await exportCsvAs(format, NOTES_CSV)).bytes);

    expect(listSheetValues(workbook)).toEqual([
      ['note', 'n'],
      ['=1+1', -5],
      ['<b>x</b>', 2],
    ]);
    expect(workbook.Sheets.data['!data'][1][0].f).toBeUndefined();
  });

  test('csv guards the formula alone, and counts it', async () => {
    const { bytes, formulaCellCount } = await exportCsvAs('csv', NOTES_CSV);

    expect([decodeText(bytes), formulaCellCount]).toEqual(["\ufeffnote,n\r\n'=1+1,-5\r\n<b>x</b>,2\r\n", 1]);
  });

  test.each([
    ['csv', decodeText],
    ['doc', decodeText],
    ['pdf', decodeText],
    ['docx', (bytes) => unzipTexts(bytes)['word/document.xml']],
    ['xlsx', (bytes) => listSheetValues(readWorkbook(bytes)).flat()],
    ['xls', (bytes) => listSheetValues(readWorkbook(bytes)).flat()],
  ])('%s keeps the leading zeros of a code', async (format, readContent) => {
    expect(readContent((await exportCsvAs(format, 'postcode\n00420\n73001\n')).bytes)).toContain('00420');
  });
});

describe('limits', () => {
  test.each([
    [1, 257, 'An XLS file holds at most 256 columns. Use XLSX or CSV instead.'],
    [65_536, 1, 'An XLS file holds at most 65,535 rows and a header. Use XLSX or CSV instead.'],
    [5_000, 200, 'Plotsheet writes at most 1,000,000 cells to an XLS file. Use XLSX or CSV instead.'],
  ])('XLS refuses %i rows by %i columns', async (rowCount, columnCount, error) => {
    expect(await exportTable('xls', createTable(rowCount, columnCount))).toMatchObject({ error, file: null });
  });

  test('XLS accepts 65,535 rows', async () => {
    await expect(inspectTable('xls', createTable(65_535, 1))).resolves.toMatchObject({ partCount: 1 });
  });

  test('the inspection names a cell that is too long', async () => {
    const table = { ...createTable(0, 1), rows: [['short'], ['x'.repeat(4_001)]] };

    expect(await inspectTable('xls', table).catch(getUserMessage)).toBe(
      '“c0” in row 2 has 4,001 characters, and an XLS cell holds at most 4,000. Use XLSX or CSV instead.',
    );
  });

  test('more than 100 parts are refused with an alternative', async () => {
    expect(await inspectTable('jpg', createTable(5_001, 1)).catch(getUserMessage)).toBe(
      'This would take more than 100 JPG files. Choose fewer rows or columns, or use XLSX or CSV.',
    );
  });
});

describe('parts', () => {
  test.each([
    ['pdf', 5_000, 10, 1],
    ['pdf', 5_001, 10, 2],
    ['doc', 20_001, 10, 2],
    ['jpg', 50, 12, 1],
    ['jpg', 51, 13, 4],
  ])('%s of %i rows by %i columns takes %i', async (format, rowCount, columnCount, partCount) => {
    expect(await inspectTable(format, createTable(rowCount, columnCount))).toMatchObject({ partCount });
  });

  test('the numbered PDFs of one ZIP hold every row once', async () => {
    const table = createTable(50_001, 1);

    const { fileName, file, bytes } = await exportTable('pdf', table);

    const texts = unzipTexts(bytes);
    expect([fileName, file.mimeType, Object.keys(texts)]).toEqual([
      'Data.zip',
      'application/zip',
      ['Data 1.pdf', 'Data 2.pdf'],
    ]);
    expect(
      Object.values(texts)
        .join('')
        .match(/r\d+\./g),
    ).toEqual(table.rows.flat());
  });

  test('a JPG of long text takes more parts instead of a higher image', async () => {
    const table = { ...createTable(0, 1), rows: [['line\n'.repeat(200)]] };

    const pages = Object.values(unzipTexts((await exportTable('jpg', table)).bytes)).map((json) =>
      JSON.parse(json),
    );

    expect(pages.flatMap(({ rows }) => rows.flat(2)).filter(Boolean)).toHaveLength(200);
    expect(Math.max(...pages.map(({ height }) => height))).toBeLessThanOrEqual(1_180);
  });

  test.each(['csv', 'xlsx', 'docx'])('the progress of %s only rises, up to 1', async (format) => {
    const fractions = [];

    await runExport(
      context,
      { format, name: 'Data', table: createTable(4_000, 10) },
      { onProgress: (fraction) => fractions.push(fraction) },
    );

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });
});
