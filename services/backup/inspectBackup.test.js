import {
  fillEveryTable,
  inspectContent,
  openBackupContext,
  replaceWithContent,
  saveAsText,
} from '../../tests/support/backups';
import { getUserMessage } from '../../utils/messages';

let context;
let content;

beforeAll(async () => {
  context = await openBackupContext();
  await fillEveryTable(context);
  content = await saveAsText(context);
});

const getRefusal = (refusedContent) =>
  inspectContent(context, refusedContent).then(() => 'accepted', getUserMessage);

/** Returns the file after `editBatch(batch)` has changed the first batch of `tableName`. */
function editFirstBatch(tableName, editBatch) {
  return content.replace(new RegExp(`^\\{"table":"${tableName}".*\\}`, 'm'), (line) => {
    const batch = JSON.parse(line);
    editBatch(batch);
    return JSON.stringify(batch);
  });
}

const editFirstRecord = (tableName, fields) =>
  editFirstBatch(tableName, ({ records }) => Object.assign(records[0], fields));

test('an inspection lists the datasets of the file', async () => {
  expect((await inspectContent(context, content)).datasets).toMatchObject([
    { name: 'Sales', rowCount: 3 },
    { name: 'Prices', rowCount: 2 },
  ]);
});

test.each([
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['a byte order mark', (text) => `\ufeff${text}`],
  ['no final line end', (text) => text.trimEnd()],
  ['blank lines at its end', (text) => `${text}\n\n`],
])('a file with %s restores the same data', async (_, convertText) => {
  const target = await openBackupContext();

  await replaceWithContent(target, convertText(content));

  expect(await target.readTables()).toEqual(await context.readTables());
});

test('a file that is cut anywhere after its signature is called incomplete', async () => {
  const bytes = Buffer.from(content.trimEnd());
  const lineEnds = [...bytes.keys()].filter((index) => bytes[index] === 0x0a);
  const lengths = [
    ...lineEnds.flatMap((index) => [index - 1, index, index + 1]),
    ...[...bytes.keys()].filter((length) => length > 45 && length % 61 === 0),
    bytes.indexOf('東') + 1,
    bytes.length - 1,
  ];
  const refusals = new Set();

  for (const length of lengths) refusals.add(await getRefusal(bytes.subarray(0, length)));

  expect([...refusals]).toEqual([expect.stringContaining('incomplete')]);
});

test.each([
  ['no bytes', () => '', /is empty/],
  ['other JSON', () => '{"name":"app","version":1}', /not a Plotsheet database/],
  ['a CSV', () => 'a,b\n1,2\n', /not a Plotsheet database/],
  ['binary data', () => new Uint8Array([0x50, 0x4b, 0xff, 0xfe]), /not a Plotsheet database/],
  ['a newer version', () => content.replace('"version":1', '"version":2'), /newer version/],
  ['indented JSON', () => JSON.stringify(JSON.parse(content), null, 2), /reformatted/],
  ['JSON on one line', () => JSON.stringify(JSON.parse(content)), /reformatted/],
  ['a header without counts', () => content.replace('recordCounts', 'counts'), /Line 1 cannot be read/],
  ['a line that is not JSON', () => content.replace('"records":[', '"records":'), /Line 2 cannot be read/],
  ['invalid UTF-8', () => Buffer.from(content, 'latin1'), /Line \d+ cannot be read/],
  [
    'an unknown table',
    () => content.replace('"table":"charts"', '"table":"users"'),
    /Line \d+ cannot be read/,
  ],
  ['data after the closing line', () => content + content, /Line \d+ cannot be read/],
  ['a wrong count', () => content.replace('"charts":1', '"charts":2'), /should hold 2 charts but holds 1/],
  [
    'a lost line',
    () => content.replace(/^\{"table":"dataset_rows".*\n/m, ''),
    /should hold 5 rows but holds/,
  ],
  ['a wrong row_count', () => editFirstRecord('datasets', { row_count: 4 }), /“Sales” should hold 4 rows/],
  [
    'a repeated line',
    () => content.replace(/^\{"table":"dataset_rows".*\n/m, '$&$&'),
    /row on line \d+ is repeated/,
  ],
  [
    'a repeated id',
    () => editFirstBatch('charts', ({ records }) => records.push(records[0])),
    /chart .* is repeated/,
  ],
  [
    'a chart of no dataset',
    () => editFirstRecord('charts', { dataset_id: 'x' }),
    /chart .* refers to a dataset/,
  ],
  [
    'a chart with a lost filter',
    () => editFirstRecord('charts', { filter_id: 'x' }),
    /chart .* refers to a filter/,
  ],
  [
    'rows of no dataset',
    () => editFirstBatch('dataset_rows', ({ parent }) => (parent.dataset_id = 'x')),
    /row .* refers to a dataset/,
  ],
  [
    'rows of no sheet',
    () => editFirstBatch('workbook_rows', ({ parent }) => (parent.sheet_index = 9)),
    /refers to a worksheet/,
  ],
  ['a missing field', () => editFirstRecord('datasets', { name: undefined }), /dataset .* invalid value/],
  [
    'an invalid timestamp',
    () => editFirstRecord('datasets', { updated_at: 'today' }),
    /dataset .* invalid value/,
  ],
  ['an unknown chart type', () => editFirstRecord('charts', { type: 'radar' }), /chart .* invalid value/],
  [
    'a cell that is not text',
    () => editFirstRecord('dataset_rows', { cells: ['a', 1] }),
    /row .* invalid value/,
  ],
  [
    'an export of an unknown format',
    () => editFirstRecord('export_jobs', { request: { format: 'x/../y' } }),
    /export .* invalid value/,
  ],
  ['a short row', () => editFirstRecord('dataset_rows', { cells: ['a'] }), /row .* invalid value/],
  [
    'a row at next_row_index',
    () => editFirstRecord('datasets', { next_row_index: 2 }),
    /row .* invalid value/,
  ],
])('%s is refused with its cause', async (_, createContent, expectedMessage) => {
  expect(await getRefusal(createContent())).toMatch(expectedMessage);
});

test.each([
  { file_path: 'exports/../../other' },
  { file_path: 'exports/..\\other' },
  { file_path: '/data/other' },
  { file_path: 'file:///data/other' },
  { file_path: 'databases/saved/other.json' },
  { file_name: '../other' },
  { id: '..' },
])('an export job with %j is refused as unsafe', async (fields) => {
  expect(await getRefusal(editFirstRecord('export_jobs', fields))).toMatch(
    /outside Plotsheet’s exports folder/,
  );
});
