import { getCellSql, getSortKeySql, getValueJsonSql, getValueSql } from './columnSql';
import { buildFilterSql } from './filterSql';

// A view selects and orders the rows of a dataset:
// `{ filter, sort: { columnId, isDescending, ignoresOffsets }, excludedRowIndex }`, each part optional.
// Dates with UTC offsets sort by instant, or as they are written with `ignoresOffsets`.

// A totals row stays below the rows that it sums, unless the user counts it as one of them.
function buildOrderSql(dataset, { sort, excludedRowIndex = null }) {
  const { columns, totalsRowIndex, includesTotalsRow } = dataset;
  const column = columns.find(({ id }) => id === sort.columnId);
  // An update from a file can remove the column that an open screen sorts by.
  if (!column) return 'row_index';
  const pinsTotalsRow = totalsRowIndex !== null && totalsRowIndex !== excludedRowIndex && !includesTotalsRow;
  const totalsSql = pinsTotalsRow ? `row_index = ${Number(totalsRowIndex)}, ` : '';
  const keySql = sort.ignoresOffsets ? getValueSql(column) : getSortKeySql(column);
  return `${totalsSql}${keySql} ${sort.isDescending ? 'DESC' : 'ASC'} NULLS LAST, row_index`;
}

/** Returns `{ sql, parameters }`, the FROM and WHERE clauses that select the rows of `view`. */
export function buildViewSql(dataset, { filter, excludedRowIndex = null }) {
  const predicate = buildFilterSql(dataset.columns, filter);
  const exclusionSql = excludedRowIndex === null ? '' : ` AND row_index <> ${Number(excludedRowIndex)}`;
  return {
    sql: `FROM dataset_rows WHERE dataset_id = ?${exclusionSql} AND ${predicate.sql}`,
    parameters: [dataset.id, ...predicate.parameters],
  };
}

// One JSON array crosses the native bridge far faster than one record per row.
async function readJsonArray(executor, argumentSql, { sql, parameters }) {
  const record = await executor.readFirst(
    `SELECT json_group_array(${argumentSql}) AS json ${sql}`,
    parameters,
  );
  return JSON.parse(record.json);
}

export function listViewRowIndexes(executor, dataset, view) {
  // Without a sort, the primary key already yields the rows in index order.
  const orderSql = view.sort ? ` ORDER BY ${buildOrderSql(dataset, view)}` : '';
  return readJsonArray(executor, `row_index${orderSql}`, buildViewSql(dataset, view));
}

function readSlice(executor, dataset, view, expression, { start, end }) {
  const { sql, parameters } = buildViewSql(dataset, view);
  return readJsonArray(executor, expression, {
    sql: `${sql} AND row_index >= CAST(? AS INTEGER) AND row_index < CAST(? AS INTEGER)`,
    parameters: [...parameters, start, end],
  });
}

/**
 * Returns the parsed value of `column`, or null, for each row of `view` with an index from
 * `indexRange.start` up to `indexRange.end`. The values are in index order, whatever `view.sort` is.
 */
export function listViewValues(executor, dataset, view, column, indexRange) {
  return readSlice(executor, dataset, view, getValueJsonSql(column), indexRange);
}

/** Like `listViewValues`, for the trimmed text of `column`. */
export async function listViewCells(executor, dataset, view, column, indexRange) {
  const cells = await readSlice(executor, dataset, view, getCellSql(column), indexRange);
  return cells.map((cell) => cell?.trim() ?? '');
}
