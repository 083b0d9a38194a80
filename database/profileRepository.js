import { getIsMismatchedSql, getTrimmedCellSql, getValueJsonSql, getValueSql } from './columnSql';
import { buildViewSql } from './viewRepository';

/** Returns `{ rowCount, filledCount, mismatchedCount, sum }` for `column` over the rows of `view`. */
export function countColumnCells(executor, dataset, view, column) {
  const { sql, parameters } = buildViewSql(dataset, view);
  // `total` compensates for rounding error, and unlike `sum` it cannot overflow.
  return executor.readFirst(
    `SELECT count(*) AS rowCount, count(${getValueSql(column)}) AS filledCount,
       count(*) FILTER (WHERE ${getIsMismatchedSql(column)}) AS mismatchedCount,
       total(${getValueSql(column)}) AS sum
     ${sql}`,
    parameters,
  );
}

/** Returns the sum of each of the number `columns` over the rows of `view`, from one scan. */
export async function sumColumns(executor, dataset, view, columns) {
  if (columns.length === 0) return [];
  const { sql, parameters } = buildViewSql(dataset, view);
  const sumsSql = columns.map((column, position) => `total(${getValueSql(column)}) AS sum${position}`);
  const record = await executor.readFirst(`SELECT ${sumsSql.join(', ')} ${sql}`, parameters);
  return columns.map((column, position) => record[`sum${position}`]);
}

/** Returns the values of a number or date `column` in ascending order, without empty or mismatched cells. */
export async function listSortedValues(executor, dataset, view, column) {
  const { sql, parameters } = buildViewSql(dataset, view);
  const record = await executor.readFirst(
    `SELECT json_group_array(${getValueJsonSql(column)} ORDER BY ${getValueSql(column)}) AS json
     ${sql} AND ${getValueSql(column)} IS NOT NULL`,
    parameters,
  );
  return JSON.parse(record.json);
}

/**
 * Returns the `limit` most frequent values of `column` as `{ cell, count, distinctCount }`, with ties
 * in file order. `cell` is the value as its first row writes it.
 */
export function listFrequentValues(executor, dataset, view, column, limit) {
  const { sql, parameters } = buildViewSql(dataset, view);
  return executor.readAll(
    `SELECT ${getTrimmedCellSql(column)} AS cell, count, distinctCount
     FROM (SELECT min(row_index) AS firstRowIndex, count(*) AS count, count(*) OVER () AS distinctCount
           ${sql} AND ${getValueSql(column)} IS NOT NULL
           GROUP BY ${getValueSql(column)} ORDER BY count DESC, firstRowIndex LIMIT CAST(? AS INTEGER))
     CROSS JOIN dataset_rows ON dataset_id = ? AND row_index = firstRowIndex
     ORDER BY count DESC, firstRowIndex`,
    [...parameters, limit, dataset.id],
  );
}
