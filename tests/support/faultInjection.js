import { createMemoryFileSystem } from '../../dev/standIns/createMemoryFileSystem';
import { createNodeAdapters } from '../../dev/standIns/createNodeAdapters';
import { openSqliteConnection } from '../../dev/standIns/openSqliteConnection';
import { openServices } from '../../services/openServices';
import { readAllTables } from './databaseSnapshot';

// These differ between two runs of one operation.
const VOLATILE_COLUMNS = ['revision', 'created_at', 'updated_at', 'fetched_at'];
// ROLLBACK needs no free space, so it is not a write that can fail.
const WRITING_SQL_PATTERN = /\b(INSERT|UPDATE|DELETE|BEGIN|COMMIT)\b/;

/** Returns `connection` and `fileSystem` with a call to `beforeWrite(description)` ahead of each write. */
export function interceptWrites({ connection, fileSystem }, beforeWrite) {
  const interceptSql = (method) => async (sql, parameters) => {
    if (WRITING_SQL_PATTERN.test(sql)) beforeWrite(sql.trim().replace(/\s+/g, ' '));
    return connection[method](sql, parameters);
  };
  const interceptCall =
    (target, method) =>
    (...parameters) => {
      beforeWrite(method);
      return target[method](...parameters);
    };
  return {
    connection: {
      ...connection,
      execAsync: interceptSql('execAsync'),
      runAsync: interceptSql('runAsync'),
      getAllAsync: interceptSql('getAllAsync'),
      getFirstAsync: interceptSql('getFirstAsync'),
    },
    fileSystem: {
      ...fileSystem,
      deletePath: interceptCall(fileSystem, 'deletePath'),
      moveFile: async (...uris) => interceptCall(fileSystem, 'moveFile')(...uris),
      openWriter(uri) {
        const writer = interceptCall(fileSystem, 'openWriter')(uri);
        return { ...writer, writeBytes: interceptCall(writer, 'writeBytes') };
      },
    },
  };
}

async function readVisibleRecords(connection) {
  const recordsByTable = await readAllTables(connection, VOLATILE_COLUMNS);
  const hiddenIds = recordsByTable.datasets.filter((dataset) => !dataset.is_complete).map(({ id }) => id);
  const isVisible = (record) => !hiddenIds.includes(record.dataset_id ?? record.id);
  return Object.fromEntries(
    Object.entries(recordsByTable).map(([tableName, records]) => [tableName, records.filter(isVisible)]),
  );
}

/** Runs the operation on a new database. `shouldFail(writeIndex)` selects the writes that throw. */
async function runTrial({ prepare, runOperation, verify, adapters: overrides }, shouldFail) {
  const writes = [];
  let isArmed = false;
  let idCount = 0;
  const { connection, fileSystem } = interceptWrites(
    { connection: openSqliteConnection(), fileSystem: createMemoryFileSystem() },
    (description) => {
      if (!isArmed) return;
      writes.push(description);
      if (shouldFail(writes.length - 1)) throw new Error(`injected failure of ${description}: disk is full`);
    },
  );
  const adapters = createNodeAdapters({
    ...overrides,
    openConnection: async () => connection,
    fileSystem,
    createId: () => `id-${(idCount += 1)}`,
  });
  const context = { adapters, services: await openServices(adapters) };
  const prepared = await prepare?.(context);
  const before = await readVisibleRecords(connection);

  isArmed = true;
  const [outcome] = await Promise.allSettled([runOperation(context, prepared)]);
  isArmed = false;

  const visible = await readVisibleRecords(connection);
  const services = await openServices(adapters);
  const relaunched = await readAllTables(connection, VOLATILE_COLUMNS);
  await verify?.({ adapters, services }, prepared);
  await services.close();
  return { writes, outcome, before, visible, relaunched };
}

/**
 * Fails the Nth database or file write of an operation, for every N: once alone, and once together
 * with every later write, as on a full disk. Expects the records to equal those before the
 * operation or those after it, at once and after a relaunch, and the latter if it resolved.
 *
 * Each trial awaits `prepare(context)`, `runOperation(context, prepared)` and, after the relaunch,
 * the optional `verify(context, prepared)`. `context` is `{ adapters, services }`, with sequential
 * ids, and `adapters` overrides adapters. Resolves to the descriptions of the operation's writes.
 */
export async function expectAtomicOperation(scenario) {
  const { writes, outcome, before, visible: after } = await runTrial(scenario, () => false);
  if (outcome.status === 'rejected') throw outcome.reason;
  expect(writes).not.toEqual([]);

  for (const [failedIndex, description] of writes.entries()) {
    for (const isPersistent of [false, true]) {
      const trial = await runTrial(scenario, (index) =>
        isPersistent ? index >= failedIndex : index === failedIndex,
      );
      const isApplied =
        trial.outcome.status === 'fulfilled' || JSON.stringify(trial.visible) === JSON.stringify(after);
      const expected = isApplied ? after : before;
      try {
        expect([trial.visible, trial.relaunched]).toEqual([expected, expected]);
      } catch (error) {
        const failure = `write ${failedIndex}${isPersistent ? ' and later' : ''}: ${description}`;
        throw new Error(`the records are inconsistent after failing ${failure}\n${error.message}`);
      }
    }
  }
  return writes;
}
