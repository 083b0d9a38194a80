import { createCsv, importTable } from '../../tests/support/importFixtures';

const toLatin1Bytes = (text) => Buffer.from(text, 'latin1');

const CLEAN_CSV = 'city,day,amount\nZürich,2024-01-15,1234.5\nKöln,2024-02-23,-87.25\n';
const toUtf16 = (text) => Buffer.from(text, 'utf16le');

describe('a clean file saved another way gives the same dataset', () => {
  test.each([
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n').replace('.5\n', '.5\r')],
    ['Windows-1252', toLatin1Bytes(CLEAN_CSV)],
    ['UTF-16 with tabs', toUtf16(`\uFEFF${CLEAN_CSV.replaceAll(',', '\t')}`)],
    ['UTF-16 without a byte order mark', toUtf16(CLEAN_CSV)],
    ['pipes', CLEAN_CSV.replaceAll(',', '|')],
    ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['a sep= line', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['quotes after spaces', CLEAN_CSV.replace(/[^,\n]+/g, ' "$&"')],
    ['title rows', `Sales report\nExported, by the shop\n\n${CLEAN_CSV}`],
    ['blank rows', CLEAN_CSV.replaceAll('\n', '\n,,\n\n')],
    ['blank columns at both edges', CLEAN_CSV.replace(/.+/g, ',$&,,')],
    ['a repeated header', CLEAN_CSV.replace('Köln', 'city,day,amount\nKöln')],
    ['NUL padding', CLEAN_CSV.replace('Köln', 'Köln\0\0')],
    ['day-first dates', CLEAN_CSV.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
    ['accounting numbers', CLEAN_CSV.replace('1234.5', '"$1,234.50"').replace('-87.25', '($87.25)')],
    ['full-width digits', CLEAN_CSV.replace('1234', '１２３４')],
  ])('%s', async (_, content) => {
    const { names, types, values } = await importTable(content);
    expect({ names, types, values }).toEqual({
      names: ['city', 'day', 'amount'],
      types: ['text', 'date', 'number'],
      values: [
        ['zürich', 'köln'],
        [Date.UTC(2024, 0, 15), Date.UTC(2024, 1, 23)],
        [1234.5, -87.25],
      ],
    });
  });
});

describe('encodings', () => {
  test('a byte order mark stays out of a quoted first header', async () => {
    expect((await importTable('\uFEFF"day",n\n2024-01-02,1')).names).toEqual(['day', 'n']);
  });

  test('a single-byte file is Windows-1252, which has the euro sign', async () => {
    expect((await importTable(toLatin1Bytes('item,price\ncr\xEApe,\x804'))).rows).toEqual([['crêpe', '€4']]);
  });

  test.each(['utf8', 'latin1'])('%s is detected after 5,000 ASCII rows', async (encoding) => {
    const text = `${createCsv('note', 5000, () => 'The weather was fine and the shop was open')}\ncafé`;
    expect((await importTable(Buffer.from(text, encoding))).rows.at(-1)).toEqual(['café']);
  });

  test('the chosen encoding overrides detection', async () => {
    const { rows } = await importTable(toLatin1Bytes('name\n\xC4\xEE\xEC'), { encoding: 'windows-1251' });
    expect(rows).toEqual([['Дом']]);
  });

  test('bytes that the encoding cannot decode give a notice', async () => {
    const { notices } = await importTable(toLatin1Bytes('name\ncaf\xE9s'), { encoding: 'utf-8' });
    expect(notices).toEqual([expect.stringContaining('could not be read')]);
  });
});

describe('delimiters', () => {
  test('decimal commas do not make the comma the delimiter', async () => {
    const { values } = await importTable('1,5;2,5\n3,5;4,5', { hasHeader: false });
    expect(values).toEqual([
      [1.5, 3.5],
      [2.5, 4.5],
    ]);
  });

  test.each([
    ['weight\n70\n71', [70, 71]],
    ['weight\n70,5\n71', [70.5, 71]],
    ['people\n1,234\n12,345', [1234, 12_345]],
    ['note\nyes, twice\nno\nno', ['yes, twice', 'no', 'no']],
    ['note\na;b\nc\nd', ['a;b', 'c', 'd']],
  ])('%j is one column', async (content, expected) => {
    expect((await importTable(content)).values).toEqual([expected]);
  });

  test('a long quoted cell does not decide the delimiter', async () => {
    expect((await importTable(`a,b\n1,"${'x\n;y'.repeat(100)}"\n`)).names).toEqual(['a', 'b']);
  });

  test('semicolons inside the cells of a comma-separated file stay there', async () => {
    expect((await importTable('name,tags\nA,x;y;z\nB,u;v;w')).rows[0]).toEqual(['A', 'x;y;z']);
  });
});

describe('quotes', () => {
  test.each([
    ['k,v\n1,"two\nlines"\n2,"unclosed', 'UNCLOSED_QUOTE', 4],
    ['k,v\r\n\r\n1,"unclosed\r\n2,"closed"\r\n', 'UNCLOSED_QUOTE', 3],
    ['k,v\n1,"say "hi", then go"\n', 'MALFORMED_QUOTE', 2],
  ])('%j fails with %s on line %d', async (content, code, lineNumber) => {
    await expect(importTable(content)).rejects.toMatchObject({ code, parameters: { lineNumber } });
  });

  test('the line number counts the lines of earlier slices', async () => {
    const content = `${createCsv('k,v', 20_000, (index) => `${index},"a\nb"`)}\n1,"unclosed`;
    await expect(importTable(content)).rejects.toMatchObject({ parameters: { lineNumber: 40_002 } });
  });

  test('a code that is wrapped for a spreadsheet is unwrapped', async () => {
    expect((await importTable('code\n="00420"')).rows).toEqual([['00420']]);
  });

  test('a field that starts with a quoted phrase keeps its quotes', async () => {
    expect((await importTable('card,n\n"Ace" of spades,1\n"Two",2')).rows).toEqual([
      ['"Ace" of spades', '1'],
      ['Two', '2'],
    ]);
  });
});

describe('headers', () => {
  test.each([
    ['repeated names', 'q,q,q (2)\n7,8,9', ['q', 'q (3)', 'q (2)']],
    ['a blank corner', ',kind\nfig,fruit\nleek,vegetable', ['Column 1', 'kind']],
    ['a short header', 'a,b\n1,2,3,4,5\n1,2,3,4,5', ['a', 'b', 'Column 3', 'Column 4', 'Column 5']],
    ['years', 'Source,Census\nTown,2021,2022,2023\nUlm,1,2,3\nKiel,4,5,6', ['Town', '2021', '2022', '2023']],
    ['a preamble set apart', 'Account,Savings\nCurrency,EUR\n\nItem,Amount\nTea,4', ['Item', 'Amount']],
    ['a preamble above dates', 'Series,Oil\nKey,OIL1\nDate,Price\n2024-01-02,75', ['Date', 'Price']],
    ['a preamble with numbers', 'Account,12345\nDate,Amount\n2024-01-02,75', ['Date', 'Amount']],
    ['a blank row among text rows', 'name,note\nA,x\n\nB,y\nC,5\nD,z', ['name', 'note']],
    ['comment lines', '# exported, version 2\n# 1 row\na,b\n1,2', ['a', 'b']],
    ['a units row', 'Heat,Speed\ncelsius,knots\n20,4', ['Heat', 'Speed']],
    ['text in the first data row', 'name,score\nA,absent\nB,5', ['name', 'score']],
  ])('with %s', async (_, content, expected) => {
    expect((await importTable(content)).names).toEqual(expected);
  });

  test('the chosen header row overrides detection', async () => {
    expect((await importTable('a,b\nc,d\n1,2', { startRowIndex: 1 })).names).toEqual(['c', 'd']);
  });

  test('title rows are counted in a notice', async () => {
    expect((await importTable('Report\n\na,b\n1,2')).notices).toEqual(['Left out 1 row above the header.']);
  });
});

describe('ragged rows', () => {
  test('a short row is padded', async () => {
    expect((await importTable('a,b,c\n1,2,3\n4')).rows[1]).toEqual(['4', '', '']);
  });

  test('an extra cell far into the file adds a column to every row', async () => {
    const { rows } = await importTable(`${createCsv('a,b', 9000, (index) => `${index},x`)}\n1,x,extra`);
    expect([rows[0], rows.at(-1)]).toEqual([
      ['0', 'x', ''],
      ['1', 'x', 'extra'],
    ]);
  });
});

describe('totals row', () => {
  test('may be followed by notes', async () => {
    expect((await importTable('item,cost\ntea,1\njam,2\nTotal,3\n\nPrices include tax')).totalsRowIndex).toBe(
      2,
    );
  });

  test.each(['Total', 'Gesamtsumme', 'Итого', '合計'])(
    'a last row labelled %s that equals the sum',
    async (label) => {
      expect((await importTable(`item,cost\ntea,1.1\njam,2.2\n${label},3.3`)).totalsRowIndex).toBe(2);
    },
  );

  test.each([
    ['a label without the sum', 'Total Oil,9'],
    ['the sum without a label', 'rye,3'],
  ])('%s is an ordinary row', async (_, line) => {
    expect((await importTable(`item,cost\ntea,1\njam,2\n${line}`)).totalsRowIndex).toBeNull();
  });
});
