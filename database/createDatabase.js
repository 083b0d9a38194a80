import { createTaskQueue } from '../utils/createTaskQueue';

/**
 * Serializes access to one expo-sqlite connection, on which overlapping transactions would roll
 * each other back. The result and each transaction handle are both an `executor`, which is the
 * first parameter of every repository function: `{ readAll, readFirst, run }`.
 */
export function createDatabase(connection) {
  const enqueueStatement = createTaskQueue();
  const enqueueWriter = createTaskQueue();

  const handle = {
    readAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    readFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    run: (sql, parameters = []) => connection.runAsync(sql, parameters),
    runScript: (sql) => connection.execAsync(sql),
  };

  function enqueueTransaction(callback) {
    return enqueueStatement(async () => {
      await connection.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await callback(handle);
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // SQLite has already rolled back after some errors, such as SQLITE_FULL.
        if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
        throw error;
      }
    });
  }

  return {
    readAll: (sql, parameters) => enqueueStatement(() => handle.readAll(sql, parameters)),
    readFirst: (sql, parameters) => enqueueStatement(() => handle.readFirst(sql, parameters)),
    run: (sql, parameters) => enqueueWriter(() => enqueueStatement(() => handle.run(sql, parameters))),

    /** Runs `callback(handle)` in one transaction. A call to the database itself inside it deadlocks. */
    runTransaction: (callback) => enqueueWriter(() => enqueueTransaction(callback)),

    /**
     * Holds other writes until `callback({ runTransaction })` settles, so that its reads see one
     * state. Inside it, only the `runTransaction` that it receives can write.
     */
    holdWrites: (callback) => enqueueWriter(() => callback({ runTransaction: enqueueTransaction })),

    close: () => enqueueWriter(() => enqueueStatement(() => connection.closeAsync())),
  };
}
