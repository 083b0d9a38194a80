import { openSqliteConnection } from '../dev/standIns/openSqliteConnection';
import { insertDataset } from './datasetRepository';
import { openDatabase, SCHEMA_VERSION } from './openDatabase';

async function openNewerConnection() {
  const connection = openSqliteConnection();
  await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  return connection;
}

test('a new database is migrated to SCHEMA_VERSION', async () => {
  const database = await openDatabase(openSqliteConnection());

  expect(await database.readFirst('PRAGMA user_version')).toEqual({ user_version: SCHEMA_VERSION });
});

test('opening a current database keeps its records', async () => {
  const connection = openSqliteConnection();
  await insertDataset(await openDatabase(connection), { id: 'first', name: 'First', sourceType: 'csv' });

  const database = await openDatabase(connection);

  expect(await database.readAll('SELECT id FROM datasets')).toEqual([{ id: 'first' }]);
});

test('foreign keys are turned on', async () => {
  const connection = openSqliteConnection();
  await connection.execAsync('PRAGMA foreign_keys = OFF');

  const database = await openDatabase(connection);

  expect(await database.readFirst('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
});

test('a newer schema is refused', async () => {
  await expect(openDatabase(await openNewerConnection())).rejects.toMatchObject({ code: 'SCHEMA_TOO_NEW' });
});

test('a refused connection is closed', async () => {
  const connection = await openNewerConnection();

  await Promise.allSettled([openDatabase(connection)]);

  await expect(connection.getFirstAsync('SELECT 1')).rejects.toThrow('not open');
});

test('a migration that fails leaves the schema as it was', async () => {
  const connection = { ...openSqliteConnection(), closeAsync: async () => {} };
  await connection.execAsync('CREATE TABLE price_cache (value)');

  await expect(openDatabase(connection)).rejects.toThrow('already exists');

  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([{ name: 'price_cache' }]);
});
