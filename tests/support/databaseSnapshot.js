/**
 * Returns every record of every table of `connection`, by table name, without `ignoredColumns`.
 * `parsed_values` is given as JSON text, so that a difference can be read.
 */
export async function readAllTables(connection, ignoredColumns = ['revision']) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  const recordsByTable = {};
  for (const { name: tableName } of tables) {
    const columns = await connection.getAllAsync(`PRAGMA table_info(${tableName})`);
    const selections = columns
      .filter(({ name }) => !ignoredColumns.includes(name))
      .map(({ name, type }) => (type === 'BLOB' ? `json(${name}) AS ${name}` : name));
    const keyNames = columns.filter(({ pk }) => pk > 0).map(({ name }) => name);
    recordsByTable[tableName] = await connection.getAllAsync(
      `SELECT ${selections.join(', ')} FROM ${tableName} ORDER BY ${keyNames.join(', ')}`,
    );
  }
  return recordsByTable;
}
