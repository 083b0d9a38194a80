import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createNodeFileSystem } from '../../dev/standIns/createNodeFileSystem';
import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { createSquaresCsv, fillEveryTable, openBackupContext, saveAsText } from '../support/backups';
import { readAllTables } from '../support/databaseSnapshot';
import { importContent, openTestServices } from '../support/testServices';

const SCRIPT_PATH = path.join(__dirname, '../support/runUntilKilled.js');
const INSERT_ROWS_PATTERN = 'INSERT .*dataset_rows';

let directory;
let earlierState;

/** Launches on the data in `directory`, awaits `prepare(context)` and returns what is stored. */
async function launchAndReadState(prepare) {
  const connection = openSqliteConnection(path.join(directory, 'plotsheet.db'));
  const fileSystem = createNodeFileSystem(directory);
  const context = await openTestServices({ openConnection: async () => connection, fileSystem });
  await prepare?.(context);
  const state = {
    tables: await readAllTables(connection),
    integrity: await connection.getAllAsync('PRAGMA integrity_check'),
    partialFiles: fileSystem.listDirectory(fileSystem.getDocumentUri('databases/partial')),
  };
  await context.services.close();
  return state;
}

function runUntilKilled(operation, content, pattern, count) {
  const filePath = path.join(directory, 'input');
  fs.writeFileSync(filePath, content);
  const commandArguments = [
    '--require',
    'tsx/cjs',
    SCRIPT_PATH,
    directory,
    operation,
    filePath,
    pattern,
    count,
  ];
  const { signal, stderr } = spawnSync(process.execPath, commandArguments, { encoding: 'utf8' });
  expect({ signal, stderr }).toEqual({ signal: 'SIGKILL', stderr: '' });
}

beforeEach(async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'plotsheet-killed-'));
  earlierState = await launchAndReadState(fillEveryTable);
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

test('a process killed in the middle of an import leaves the earlier state', async () => {
  runUntilKilled('import', createSquaresCsv(40_000), INSERT_ROWS_PATTERN, 3);

  expect(await launchAndReadState()).toEqual(earlierState);
});

test.each([
  ['writing the restore point', 'writeBytes', 3],
  ['inserting rows', INSERT_ROWS_PATTERN, 4],
  ['about to commit', 'COMMIT', 1],
])('a Replace killed while %s leaves the earlier state', async (_, pattern, count) => {
  const source = await openBackupContext();
  await importContent(source, 'Squares.csv', createSquaresCsv(10_000));

  runUntilKilled('replace', await saveAsText(source), pattern, count);

  expect(await launchAndReadState()).toEqual(earlierState);
});
