import { getConditionColumn, matchesEmptyCells, parseConditionValue } from '../analysis/filters';
import { getCellSql, getIsEmptySql, getIsMismatchedSql, getValueSql } from './columnSql';
import { buildCellContainsSql, buildRowContainsSql } from './containsSql';

// A bound is passed as JSON, so that SQLite converts its digits exactly as it does the stored value's.
// Android would also clamp a bound number beyond 2^63.
const BOUND_SQL = "(? ->> '$')";

const bindBounds = (sql, ...bounds) => ({ sql, parameters: bounds.map((bound) => JSON.stringify(bound)) });

function buildComparisonSql(column, { operator, value, value2 }) {
  const valueSql = getValueSql(column);
  const [first, last] = parseConditionValue(value, column);
  switch (operator) {
    case 'gt':
      return bindBounds(`${valueSql} > ${BOUND_SQL}`, last);
    case 'lt':
      return bindBounds(`${valueSql} < ${BOUND_SQL}`, first);
    case 'eq':
      return bindBounds(`${valueSql} BETWEEN ${BOUND_SQL} AND ${BOUND_SQL}`, first, last);
    case 'between': {
      const [otherFirst, otherLast] = parseConditionValue(value2, column);
      const sql = `${valueSql} BETWEEN min(${BOUND_SQL}, ${BOUND_SQL}) AND max(${BOUND_SQL}, ${BOUND_SQL})`;
      return bindBounds(sql, first, otherFirst, last, otherLast);
    }
    default:
      throw new RangeError(`operator "${operator}" is not supported`);
  }
}

function buildConditionSql(column, condition) {
  if (matchesEmptyCells(condition)) return { sql: getIsEmptySql(column), parameters: [] };
  if (condition.operator === 'mismatched') return { sql: getIsMismatchedSql(column), parameters: [] };
  if (condition.operator === 'valueless') return { sql: `${getValueSql(column)} IS NULL`, parameters: [] };
  if (condition.operator === 'contains') return buildCellContainsSql(getCellSql(column), condition.value);
  return buildComparisonSql(column, condition);
}

/**
 * Returns `{ sql, parameters }`, a predicate over `dataset_rows` for `filter`, which may be null; see
 * `analysis/filters.js`. Throws an `AppError` if a condition no longer suits `columns`.
 */
export function buildFilterSql(columns, filter) {
  const predicates = (filter?.conditions ?? []).map((condition) =>
    buildConditionSql(getConditionColumn(columns, condition), condition),
  );
  if (filter?.text?.trim()) predicates.push(buildRowContainsSql(filter.text));
  return {
    sql: predicates.map(({ sql }) => `(${sql})`).join(' AND ') || 'true',
    parameters: predicates.flatMap(({ parameters }) => parameters),
  };
}
