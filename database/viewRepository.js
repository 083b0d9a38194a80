import { getCellSql, getSortKeySql, getValueJsonSql } from './columnSql';
import { buildFilterSql } from './filterSql';

// A view selects and orders the rows of a dataset:
// `{ filter, sort: { columnId, isDescending }, excludedRowIndex }`, each part optional.

function buildOrderSql(dataset, sort) {
  if (!sort) return 'row_index';
  const column = dataset.columns.find(({ id }) => id === sort.columnId);
  return `${getSortKeySql(column)} ${sort.isDescending ? 'DESC' : 'ASC'} NULLS LAST, row_index`;
}

/** Returns `{ sql, parameters }`, the FROM and WHERE clauses that select the rows of `view`. */
export function buildViewSql(dataset, { filter, excludedRowIndex = null }) {
  const predicate = buildFilterSql(dataset.columns, filter);
  return {
    sql: `FROM dataset_rows WHERE dataset_id = ? AND row_index IS NOT CAST(? AS INTEGER) AND (${predicate.sql})`,
    parameters: [dataset.id, excludedRowIndex, ...predicate.parameters],
  };
}

// One JSON array crosses the native bridge far faster than one record per row.
async function readViewArray(executor, dataset, view, expression) {
  const { sql, parameters } = buildViewSql(dataset, view);
  const orderSql = view.sort ? ` ORDER BY ${buildOrderSql(dataset, view.sort)}` : '';
  // Without a sort, the primary key already yields the rows in index order.
  const record = await executor.readFirst(
    `SELECT json_group_array(${expression}${orderSql}) AS json ${sql}`,
    parameters,
  );
  return JSON.parse(record.json);
}

export function listViewRowIndexes(executor, dataset, view) {
  return readViewArray(executor, dataset, view, 'row_index');
}

/** Returns the parsed value of `column` for each row of `view`, with null where there is none. */
export function listViewValues(executor, dataset, view, column) {
  return readViewArray(executor, dataset, view, getValueJsonSql(column));
}

/** Returns the trimmed text of `column` for each row of `view`. */
export function listViewCells(executor, dataset, view, column) {
  return readViewArray(executor, dataset, view, `trim(coalesce(${getCellSql(column)}, ''))`);
}
