// Usage: tsx runUntilKilled.js DIRECTORY OPERATION FILE PATTERN COUNT
// Runs OPERATION ('import' or 'replace') with FILE on the data in DIRECTORY, and sends itself
// SIGKILL just before the COUNTth write that matches PATTERN.
import path from 'node:path';

import { createNodeAdapters } from '../../dev/standIns/createNodeAdapters';
import { createNodeFileSystem } from '../../dev/standIns/createNodeFileSystem';
import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { openServices } from '../../services/openServices';
import { interceptWrites } from './faultInjection';

const [directory, operation, uri, pattern, count] = process.argv.slice(2);

const OPERATIONS = {
  import: ({ imports }) => imports.importFile({ uri, name: path.basename(uri) }, {}),
  replace: async ({ backups }) => backups.replaceDatabase(await backups.inspectFile({ uri })),
};

async function runUntilKilled() {
  let remainingCount = Infinity;
  const { connection, fileSystem } = interceptWrites(
    {
      connection: openSqliteConnection(path.join(directory, 'plotsheet.db')),
      fileSystem: createNodeFileSystem(directory),
    },
    (description) => {
      if (new RegExp(pattern).test(description)) remainingCount -= 1;
      if (remainingCount === 0) process.kill(process.pid, 'SIGKILL');
    },
  );
  const services = await openServices(
    createNodeAdapters({ openConnection: async () => connection, fileSystem }),
  );
  // A small cache makes an open transaction write its pages to disk, as a large one does.
  await connection.execAsync('PRAGMA cache_size = 10');
  remainingCount = Number(count);
  await OPERATIONS[operation](services);
}

runUntilKilled();
