import { AppError } from '../utils/AppError';
import { createDatabase } from './createDatabase';
import { initialSchema } from './migrations/001-initial-schema';

// Migration N brings `PRAGMA user_version` from N - 1 to N. Released migrations never change.
const MIGRATIONS = [initialSchema];

export const SCHEMA_VERSION = MIGRATIONS.length;

// Large pages make a scan of all rows, which every search and chart does, about a third faster.
// `auto_vacuum` and `journal_size_limit` return the space of deleted data and of large transactions.
const CONNECTION_SETTINGS_SQL = `
  PRAGMA page_size = 16384;
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA foreign_keys = ON`;

async function migrateSchema(transaction) {
  const { user_version: version } = await transaction.readFirst('PRAGMA user_version');
  if (version > SCHEMA_VERSION) {
    throw new AppError('SCHEMA_TOO_NEW', `user_version ${version} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
  for (let index = version; index < SCHEMA_VERSION; index += 1) {
    await transaction.runScript(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}`);
  }
}

/** Configures `connection`, migrates it to `SCHEMA_VERSION` and returns the queued database. */
export async function openDatabase(connection) {
  try {
    await connection.execAsync(CONNECTION_SETTINGS_SQL);
    const database = createDatabase(connection);
    await database.runTransaction(migrateSchema);
    return database;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
