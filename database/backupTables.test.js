import { openSqliteConnection } from '../dev/standIns/openSqliteConnection';
import { BACKUP_TABLES } from './backupTables';
import { openDatabase } from './openDatabase';

let database;

beforeAll(async () => {
  database = await openDatabase(openSqliteConnection());
});

const listSortedNames = (items) => items.map(({ name }) => name).sort();

test('every table of the schema is saved', async () => {
  const tables = await database.readAll("SELECT name FROM sqlite_schema WHERE type = 'table'");

  expect(listSortedNames(BACKUP_TABLES)).toEqual(listSortedNames(tables));
});

describe.each(BACKUP_TABLES)('$name', (table) => {
  const listColumns = () => database.readAll(`PRAGMA table_info(${table.name})`);

  test('every column is saved or derived', async () => {
    const describedNames = Object.keys({ ...table.fields, ...table.derivedFields }).sort();

    expect(describedNames).toEqual(listSortedNames(await listColumns()));
  });

  test('a field may be null exactly when its column may', async () => {
    const nullableFields = Object.keys(table.fields).filter((field) => table.fields[field].endsWith('?'));

    expect(nullableFields.sort()).toEqual(
      listSortedNames((await listColumns()).filter(({ notnull }) => !notnull)),
    );
  });

  test('every foreign key to an id is a reference', async () => {
    const foreignKeys = await database.readAll(`PRAGMA foreign_key_list(${table.name})`);
    const references = foreignKeys.filter(({ to }) => to === 'id').map((key) => [key.from, key.table]);

    expect(table.references).toMatchObject(Object.fromEntries(references));
  });
});
