import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import * as XLSX from 'xlsx';

import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { createCsv, createRawXlsx, importTable } from '../../tests/support/importFixtures';
import { createPickedFile, openTestServices } from '../../tests/support/testServices';
import { createWorkbook } from '../../tests/support/workbooks';
import { getUserMessage } from '../../utils/messages';
import { readTable } from './readTable';

const DIRECTORY_HEADER = Buffer.from('PK\x01\x02', 'latin1');
const SMALL_WORKBOOK = {
  Data: [
    ['a', 'b'],
    [1, 'x'],
  ],
};

const getRefusal = (content) => importTable(content).then(() => 'imported', getUserMessage);

/** Overwrites the unzipped size that the archive declares for its last entry. */
function declareLastEntrySize(archive, size) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(size, bytes.lastIndexOf(DIRECTORY_HEADER) + 24);
  return bytes;
}

function createEncryptedWorkbook() {
  const container = XLSX.CFB.utils.cfb_new();
  XLSX.CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(64));
  XLSX.CFB.utils.cfb_add(container, '/encryption', Buffer.alloc(64));
  return XLSX.CFB.write(container, { type: 'buffer' });
}

describe('limits', () => {
  test('200,000 rows import', async () => {
    expect((await importTable(createCsv('n', 200_000, () => 1))).rowCount).toBe(200_000);
  });

  test.each([
    ['200,000 rows', () => createCsv('n', 200_001, () => 1)],
    ['1,000 columns', () => 'a,'.repeat(1001)],
    ['50 MB', () => Buffer.alloc(50 * 1024 * 1024 + 1, 'a')],
    ['1 MB', () => `a\n${'x'.repeat(1024 * 1024 + 1)}\nb`],
    ['1 GB', () => declareLastEntrySize(createRawXlsx(''), 2 ** 30 + 1)],
  ])('more than %s is refused with that number', async (limit, createContent) => {
    expect(await getRefusal(createContent())).toContain(limit);
  });

  test('an entry that inflates past its declared size is refused', async () => {
    const content = declareLastEntrySize(createRawXlsx('<row/>'.repeat(500_000)), 100);
    expect(await getRefusal(content)).toContain('damaged');
  });

  test.each([0, 1_000_000])(
    'a sheet that declares a million rows and lists %d empty ones imports',
    async (count) => {
      const content = createRawXlsx(`<row r="1"><c r="A1"><v>1</v></c></row>${'<row/>'.repeat(count)}`);
      expect((await importTable(content, { hasHeader: false })).rows).toEqual([['1']]);
    },
  );
});

test.each([
  ['empty', ''],
  ['empty', ' \n,,\n'],
  ['empty', createWorkbook({ Data: [] })],
  ['password', createEncryptedWorkbook()],
  ['damaged', createWorkbook(SMALL_WORKBOOK).slice(0, 3000)],
  ['PDF', '%PDF-1.7'],
  ['JSON', '[{"a": 1}]'],
  ['web page', '<!DOCTYPE html><html><body>Sign in</body></html>'],
  ['archive', zipSync({ 'table.csv': strToU8('a\n1') })],
  ['not a spreadsheet', Uint8Array.from({ length: 512 }, (_, index) => (index % 255) + 1)],
])('a refusal names the cause: %s', async (cause, content) => {
  expect(await getRefusal(content)).toContain(cause);
});

describe('an import that does not finish leaves nothing', () => {
  async function countLeftovers(content, taskOptions) {
    const connection = openSqliteConnection();
    const { adapters, services } = await openTestServices({ openConnection: async () => connection });
    const file = createPickedFile(adapters, 'a.csv', content);
    const { code } = await services.imports.importFile(file, {}, taskOptions).catch((error) => error);
    const sql = 'SELECT (SELECT count(*) FROM datasets) + (SELECT count(*) FROM dataset_rows) AS recordCount';
    return { code, ...(await connection.getFirstAsync(sql)) };
  }
  const content = createCsv('n', 30_000, (index) => index);

  test('after a failure', async () => {
    expect(await countLeftovers(`${content}\n"unclosed`)).toEqual({ code: 'UNCLOSED_QUOTE', recordCount: 0 });
  });

  test('after a cancellation', async () => {
    const controller = new AbortController();
    const taskOptions = { signal: controller.signal, onProgress: () => controller.abort() };
    expect(await countLeftovers(content, taskOptions)).toEqual({ code: 'CANCELLED', recordCount: 0 });
  });
});

test('an XLS file with a truncated formula record is refused as damaged', async () => {
  const bytes = createWorkbook(SMALL_WORKBOOK, 'xls');
  const numberRecordHeader = [0x03, 0x02, 14, 0];
  const formulaType = [0x06, 0x00];
  bytes.set(formulaType, Buffer.from(bytes).indexOf(Buffer.from(numberRecordHeader)));

  await expect(readTable(bytes)).rejects.toMatchObject({ code: 'DAMAGED_FILE' });
});

describe('any input gives a table or an AppError', () => {
  function checkInputs(inputs, numRuns) {
    const property = fc.asyncProperty(inputs, async (bytes) => {
      const outcome = await readTable(bytes).then(
        () => 'table',
        (error) => (error.name === 'AppError' ? 'refusal' : error),
      );
      expect(['table', 'refusal']).toContain(outcome);
    });
    return fc.assert(property, { numRuns });
  }

  const createMutations = (bytes) =>
    fc
      .array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 })
      .map((changes) => {
        const copy = bytes.slice();
        for (const [index, byte] of changes) copy[index] = byte;
        return copy;
      });

  // SheetJS logs each unknown record of a corrupted XLS file.
  beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterAll(() => jest.restoreAllMocks());

  test('random bytes', () => checkInputs(fc.uint8Array({ maxLength: 300, size: 'max' }), 300));

  test('random syntax', () => {
    const tokens = fc.constantFrom(...'",;\n\r 1.é-<>/', '<table>', '<td', '</table>', 'sep=;', '1/2/24');
    return checkInputs(
      fc.array(tokens, { maxLength: 40, size: 'max' }).map((parts) => strToU8(parts.join(''))),
      500,
    );
  });

  test.each(['xlsx', 'xls'])('a corrupted %s file', (bookType) =>
    checkInputs(createMutations(createWorkbook(SMALL_WORKBOOK, bookType)), 200),
  );
});
