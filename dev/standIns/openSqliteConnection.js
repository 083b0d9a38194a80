import Sqlite from 'better-sqlite3';

/**
 * Stands in for an expo-sqlite connection with a real SQLite database. Like iOS, it binds every
 * number as REAL.
 */
export function openSqliteConnection(filePath = ':memory:') {
  const sqlite = new Sqlite(filePath);
  // expo-sqlite is built to keep sorts and statement journals in memory, and with SQLite's default cache.
  sqlite.pragma('temp_store = MEMORY');
  sqlite.pragma('cache_size = -2000');

  // Errors of the native module belong to another realm under Jest, where `rejects` would miss them.
  const toAsyncMethod =
    (method) =>
    async (sql, parameters = []) => {
      try {
        return method(sql, parameters);
      } catch (error) {
        throw new Error(error.message, { cause: error });
      }
    };

  return {
    execAsync: toAsyncMethod((sql) => sqlite.exec(sql)),
    runAsync: toAsyncMethod((sql, parameters) => sqlite.prepare(sql).run(parameters)),
    getAllAsync: toAsyncMethod((sql, parameters) => sqlite.prepare(sql).all(parameters)),
    getFirstAsync: toAsyncMethod((sql, parameters) => sqlite.prepare(sql).get(parameters) ?? null),
    isInTransactionAsync: async () => sqlite.inTransaction,
    closeAsync: async () => sqlite.close(),
  };
}
