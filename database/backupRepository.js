import { listRecordFields } from './backupTables';

// Keeps the JavaScript work on one batch under the 50 ms that an interface can wait.
const BATCH_BYTE_COUNT = 32 * 1024;
// Approximates the field names and punctuation around the values of a record.
const RECORD_OVERHEAD_BYTE_COUNT = 24;
const JSON_TYPES = ['object', 'array', 'textArray', 'objectArray', 'exportRequest'];

// Its parameter is `datasetId`: one dataset, or null for the whole database.
const SCOPE_SQL = `
  WITH scope (scope_dataset_id) AS (SELECT ?),
  saved_datasets AS (SELECT id FROM datasets, scope WHERE is_complete AND id = coalesce(scope_dataset_id, id))`;

const isJsonField = (table, field) => JSON_TYPES.includes(table.fields[field]);
const getPositionSql = (table) => table.positionField ?? 'rowid';

function getObjectSql(table, fields) {
  const pairs = fields.map((field) => `'${field}', ${isJsonField(table, field) ? `json(${field})` : field}`);
  return `json_object(${pairs.join(', ')})`;
}

export async function countSavedRecords(executor, table, datasetId) {
  const { recordCount } = await executor.readFirst(
    `${SCOPE_SQL} SELECT count(*) AS recordCount FROM ${table.name} WHERE ${table.scopeSql}`,
    [datasetId],
  );
  return recordCount;
}

/**
 * Divides the saved records of `table` into `{ table, parent, startPosition, endPosition }` ranges.
 * A range has one parent, and at most `BATCH_BYTE_COUNT` bytes beyond its first record.
 */
export async function listBatchRanges(executor, table, datasetId) {
  const { name, parentFields, scopeSql } = table;
  const sizes = listRecordFields(table).map((field) => `ifnull(octet_length(${field}), 0)`);
  const sizeSql = [RECORD_OVERHEAD_BYTE_COUNT, ...sizes].join(' + ');
  const partitionSql = parentFields.length > 0 ? `PARTITION BY ${parentFields.join(', ')}` : '';
  const ranges = await executor.readAll(
    `${SCOPE_SQL}
     SELECT ${getObjectSql(table, parentFields)} AS parent, position AS startPosition,
       lead(position, 1, ${Number.MAX_SAFE_INTEGER}) OVER (${partitionSql} ORDER BY position) AS endPosition
     FROM (SELECT ${[...parentFields, getPositionSql(table)].join(', ')} AS position, ${sizeSql} AS size,
             sum(${sizeSql}) OVER (${partitionSql} ORDER BY ${getPositionSql(table)} ROWS UNBOUNDED PRECEDING) AS total
           FROM ${name} WHERE ${scopeSql})
     WHERE total = size OR total / ${BATCH_BYTE_COUNT} > (total - size) / ${BATCH_BYTE_COUNT}
     ORDER BY ${[...parentFields, 'position'].join(', ')}`,
    [datasetId],
  );
  return ranges.map((range) => ({ ...range, table, parent: JSON.parse(range.parent) }));
}

// Its parameters follow that of `SCOPE_SQL`.
function getRangeFilter({ table, parent, startPosition, endPosition }) {
  const positionSql = getPositionSql(table);
  const conditions = [
    ...table.parentFields.map((field) => `${field} = ?`),
    `${positionSql} >= CAST(? AS INTEGER) AND ${positionSql} < CAST(? AS INTEGER)`,
    table.scopeSql,
  ];
  return {
    sql: conditions.join(' AND '),
    parameters: [...table.parentFields.map((field) => parent[field]), startPosition, endPosition],
  };
}

/** Returns the saved records of a range of `listBatchRanges` as the text of a JSON array. */
export async function readBatchJson(executor, range, datasetId) {
  const { table } = range;
  const { sql, parameters } = getRangeFilter(range);
  const { recordsJson } = await executor.readFirst(
    `${SCOPE_SQL}
     SELECT json_group_array(${getObjectSql(table, listRecordFields(table))}) AS recordsJson
     FROM (SELECT * FROM ${table.name} WHERE ${sql} ORDER BY ${getPositionSql(table)})`,
    [datasetId, ...parameters],
  );
  return recordsJson;
}

/** Deletes the saved records of a range of the whole database. */
export function deleteBatch(executor, range) {
  const { sql, parameters } = getRangeFilter(range);
  return executor.run(`${SCOPE_SQL} DELETE FROM ${range.table.name} WHERE ${sql}`, [null, ...parameters]);
}

/** Returns `{ id, originId, originHash }` for every record of a root table, saved or not. */
export function listIdentities(executor, table) {
  const originSql = table.fields.origin_id ? ', origin_id AS originId, origin_hash AS originHash' : '';
  return executor.readAll(`SELECT id${originSql} FROM ${table.name}`);
}

/** Inserts a batch of any table but `dataset_rows`. Of two cached price series, the later one stays. */
export function insertBatch(executor, { table, parent, records }) {
  const recordFields = listRecordFields(table);
  const fields = [...table.parentFields, ...recordFields, ...Object.keys(table.derivedFields)];
  const values = [
    ...table.parentFields.map(() => '?'),
    ...recordFields.map((field) => `value ${isJsonField(table, field) ? '->' : '->>'} '${field}'`),
    ...Object.values(table.derivedFields),
  ];
  const conflictSql =
    table.name === 'price_cache'
      ? `WHERE true ON CONFLICT (key) DO UPDATE SET points = excluded.points, fetched_at = excluded.fetched_at
         WHERE excluded.fetched_at > fetched_at`
      : '';
  return executor.run(
    `INSERT INTO ${table.name} (${fields.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?) ${conflictSql}`,
    [...table.parentFields.map((field) => parent[field]), JSON.stringify(records)],
  );
}

export async function getDatabaseByteCount(executor) {
  const { byteCount } = await executor.readFirst(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  return byteCount;
}
