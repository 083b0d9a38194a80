import { collectBytes, decodeText, unzipTexts } from '../../../tests/support/exportedFiles';
import { buildPrintHtml } from './buildPrintHtml';
import { layOutDocument } from './layOutDocument';
import { writeDoc } from './writeDoc';
import { writeDocx } from './writeDocx';

const IMAGE = { type: 'image', bytes: new Uint8Array([1, 2, 3]), width: 2_000, height: 1_000 };

function createTable(rowCount, columnCount) {
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    name: `Column ${index}`,
    type: 'text',
  }));
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    columns.map((_, index) => `r${rowIndex}c${index}.`),
  );
  return { type: 'table', columns, rows };
}

const createCellTable = (cell) => ({ ...createTable(0, 1), rows: [[cell]] });
const createDocument = (...blocks) => ({ title: 'Title', blocks });
const listPages = async (document) => (await buildPrintHtml(document)).html.split('<section').slice(1);
const unzipDocx = async (document) =>
  unzipTexts(await collectBytes((writeBytes) => writeDocx(writeBytes, document)));

const MARKUP_WRITERS = {
  pdf: async (document) => (await buildPrintHtml(document)).html,
  doc: async (document) => decodeText(await collectBytes((writeBytes) => writeDoc(writeBytes, document))),
  docx: async (document) => Object.values(await unzipDocx(document)).join(''),
};

describe.each(Object.entries(MARKUP_WRITERS))('%s', (_, writeMarkup) => {
  test('keeps markup in the title, headings, headers and cells as text', async () => {
    const text = '<u>&</u>';
    const table = { type: 'table', columns: [{ name: text, type: 'text' }], rows: [[text]] };
    const blocks = [{ type: 'heading', text }, { type: 'paragraph', text }, table];

    const markup = await writeMarkup({ title: text, blocks });

    expect(markup).not.toContain('<u>');
    expect(markup.split('&lt;u&gt;&amp;&lt;/u&gt;').length - 1).toBeGreaterThanOrEqual(5);
  });

  test('holds every cell of a table that is split by column', async () => {
    const table = createTable(60, 40);

    const markup = await writeMarkup(createDocument(table));

    expect(table.rows.flat().filter((cell) => !markup.includes(`>${cell}<`))).toEqual([]);
  });

  test('replaces a character that XML cannot hold', async () => {
    expect(await writeMarkup(createDocument(createCellTable('a\u0001b')))).toContain('a\ufffdb');
  });

  test('writes the header of a table without rows', async () => {
    expect(await writeMarkup(createDocument(createTable(0, 1)))).toContain('>Column 0<');
  });
});

describe('layOutDocument', () => {
  const listTables = (document) => layOutDocument(document).blocks.filter(({ type }) => type === 'table');

  test.each([
    [4, false, 1],
    [12, true, 1],
    [40, true, 4],
  ])('%i columns give isLandscape %s and %i table(s)', (columnCount, isLandscape, tableCount) => {
    const document = createDocument(createTable(5, columnCount));

    expect([layOutDocument(document).page.isLandscape, listTables(document).length]).toEqual([
      isLandscape,
      tableCount,
    ]);
  });

  test('starts each group of a split table with the row number and the first column', () => {
    const tables = listTables(createDocument({ ...createTable(1, 40), firstRowNumber: 7 }));

    expect(new Set(tables.map(({ getCells }) => getCells(0).slice(0, 2).join(' ')))).toEqual(
      new Set(['7 r0c0.']),
    );
  });

  test('scales an image to the width of the page', () => {
    expect(layOutDocument(createDocument(IMAGE)).blocks[0]).toMatchObject({ width: 511, height: 255 });
  });
});

describe('buildPrintHtml', () => {
  test('repeats the header and numbers each page', async () => {
    const pages = await listPages(createDocument(createTable(100, 2)));

    expect(pages).toEqual(
      [1, 2, 3].map((number) => expect.stringMatching(new RegExp(`>Column 0<.*Page ${number} of 3`))),
    );
  });

  test('continues a row that is higher than a page', async () => {
    const lines = Array.from({ length: 150 }, (_, index) => `line${index}`);

    const pages = await listPages(createDocument(createCellTable(lines.join('\n'))));

    expect(pages).toHaveLength(3);
    expect(pages.join('').match(/line\d+/g)).toEqual(lines);
  });

  test('finishes when the header alone fills a page', async () => {
    const table = { ...createTable(2, 1), columns: [{ name: 'name\n'.repeat(100), type: 'text' }] };

    expect(await listPages(createDocument(table))).toHaveLength(2);
  });

  test('keeps a heading on the page of its image', async () => {
    const pages = await listPages(createDocument(IMAGE, IMAGE, { type: 'heading', text: 'Third' }, IMAGE));

    expect(pages[1]).toMatch(/Third.*<img/);
  });
});

describe('writeDocx', () => {
  test('embeds each image under the relationship that the body names', async () => {
    const parts = await unzipDocx(createDocument(IMAGE));

    expect(parts['word/document.xml']).toContain('r:embed="image1"');
    expect(parts['word/_rels/document.xml.rels']).toMatch(/Id="image1"[^>]*Target="media\/image1\.jpg"/);
    expect(parts['word/media/image1.jpg']).toBe('\u0001\u0002\u0003');
  });

  test('keeps the line breaks of a cell', async () => {
    const parts = await unzipDocx(createDocument(createCellTable('two\nlines')));

    expect(parts['word/document.xml']).toMatch(/two<\/w:t><w:br\/><w:t[^>]*>lines/);
  });
});
