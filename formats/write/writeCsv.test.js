import { collectBytes, decodeText } from '../../tests/support/exportedFiles';
import { isFormulaText, writeCsv } from './writeCsv';

async function formatCsv(names, rows) {
  const table = { columns: names.map((name) => ({ name })), rowBatches: [rows] };
  return decodeText(await collectBytes((writeBytes) => writeCsv(writeBytes, table)));
}

test.each(['=1+1', '+SUM(A1)', '-2+3', '@home', ' =1', '\tx', '\r=1', "-1+cmd|' /C calc'!A0"])(
  '%j is a formula',
  (cell) => {
    expect(isFormulaText(cell)).toBe(true);
  },
);

test.each(['-5', '+5', '-4.9%', '-0,25', '-$1,200.50', '-', 'a=b', ''])('%j is not a formula', (cell) => {
  expect(isFormulaText(cell)).toBe(false);
});

test('starts with a byte order mark and ends each line with CRLF', async () => {
  expect(await formatCsv(['a', 'b'], [['é', '']])).toBe('\ufeffa,b\r\né,\r\n');
});

test('quotes delimiters, quotes and line breaks', async () => {
  expect(await formatCsv(['a'], [['1,2'], ['1;2'], ['"q"'], ['x\ny']])).toBe(
    '\ufeffa\r\n"1,2"\r\n"1;2"\r\n"""q"""\r\n"x\ny"\r\n',
  );
});

test('keeps an empty row of a one-column table', async () => {
  expect(await formatCsv(['a'], [['']])).toBe('\ufeffa\r\n""\r\n');
});

test('guards formulas in the header and the cells', async () => {
  expect(await formatCsv(['=h', 'n'], [['=1+1', '-5']])).toBe("\ufeff'=h,n\r\n'=1+1,-5\r\n");
});
