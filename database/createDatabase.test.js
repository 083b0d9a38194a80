import { openSqliteConnection } from '../dev/standIns/openSqliteConnection';
import { yieldToEventLoop } from '../utils/cancellation';
import { createDatabase } from './createDatabase';

let database;

const insertValue = (executor, value) => executor.run('INSERT INTO items VALUES (?)', [value]);
const listValues = async () => (await database.readAll('SELECT value FROM items')).map(({ value }) => value);

beforeEach(async () => {
  database = createDatabase(openSqliteConnection());
  await database.run('CREATE TABLE items (value TEXT UNIQUE)');
});

test('a transaction commits and resolves to the result of its callback', async () => {
  const result = await database.runTransaction(async (transaction) => {
    await insertValue(transaction, 'a');
    return 'result';
  });

  expect([result, await listValues()]).toEqual(['result', ['a']]);
});

test('a transaction whose callback throws is rolled back', async () => {
  const result = database.runTransaction(async (transaction) => {
    await insertValue(transaction, 'a');
    throw new Error('callback failed');
  });

  await expect(result).rejects.toThrow('callback failed');
  expect(await listValues()).toEqual([]);
});

test('an error after which SQLite has already rolled back is the one that is reported', async () => {
  const result = database.runTransaction((transaction) =>
    transaction.run("INSERT OR ROLLBACK INTO items VALUES ('a'), ('a')"),
  );

  await expect(result).rejects.toThrow('UNIQUE constraint failed');
});

test('a write that is issued during a transaction survives its rollback', async () => {
  const failingTransaction = database.runTransaction(async () => {
    await yieldToEventLoop();
    throw new Error('callback failed');
  });

  await Promise.allSettled([failingTransaction, insertValue(database, 'a')]);

  expect(await listValues()).toEqual(['a']);
});

test('a read that is issued during a transaction does not see its uncommitted rows', async () => {
  let pendingRead;
  const failingTransaction = database.runTransaction(async (transaction) => {
    await insertValue(transaction, 'a');
    pendingRead = listValues();
    await yieldToEventLoop();
    throw new Error('callback failed');
  });

  await Promise.allSettled([failingTransaction]);

  expect(await pendingRead).toEqual([]);
});

test('overlapping transactions run in call order', async () => {
  const insertTwice = (prefix) =>
    database.runTransaction(async (transaction) => {
      await insertValue(transaction, `${prefix}1`);
      await yieldToEventLoop();
      await insertValue(transaction, `${prefix}2`);
    });

  await Promise.all([insertTwice('b'), insertTwice('a')]);

  const records = await database.readAll('SELECT value FROM items ORDER BY rowid');
  expect(records.map(({ value }) => value)).toEqual(['b1', 'b2', 'a1', 'a2']);
});

test('holdWrites delays other writes, but not reads, until its callback settles', async () => {
  let pendingWrite;
  const heldValues = await database.holdWrites(async () => {
    pendingWrite = insertValue(database, 'a');
    await yieldToEventLoop();
    return listValues();
  });
  await pendingWrite;

  expect([heldValues, await listValues()]).toEqual([[], ['a']]);
});

test('the holder of writes can run a transaction', async () => {
  await database.holdWrites(({ runTransaction }) =>
    runTransaction((transaction) => insertValue(transaction, 'a')),
  );

  expect(await listValues()).toEqual(['a']);
});

test('a failed holder releases the writes', async () => {
  const failingHolder = database.holdWrites(() => Promise.reject(new Error('callback failed')));

  await Promise.allSettled([failingHolder, insertValue(database, 'a')]);

  expect(await listValues()).toEqual(['a']);
});

test('close waits for queued writes', async () => {
  const [{ changes }] = await Promise.all([insertValue(database, 'a'), database.close()]);

  expect(changes).toBe(1);
});
