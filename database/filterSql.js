import { createValueParser } from '../analysis/values';
import { getValueSql } from './columnSql';

const COMPARISON_OPERATORS = { eq: '=', gt: '>', lt: '<' };

function buildConditionSql(column, { operator, value, value2 }) {
  const parseValue = createValueParser(column);
  const valueSql = getValueSql(column);
  if (operator === 'contains') return { sql: `instr(${valueSql}, ?) > 0`, parameters: [value.toLowerCase()] };
  if (operator === 'between') {
    return { sql: `${valueSql} BETWEEN ? AND ?`, parameters: [parseValue(value), parseValue(value2)] };
  }
  return { sql: `${valueSql} ${COMPARISON_OPERATORS[operator]} ?`, parameters: [parseValue(value)] };
}

/**
 * Returns `{ sql, parameters }`, a predicate over `dataset_rows` for `filter`, which is null or
 * `{ conditions: [{ columnId, operator, value, value2 }], text }`.
 */
export function buildFilterSql(columns, filter) {
  const predicates = (filter?.conditions ?? []).map((condition) =>
    buildConditionSql(
      columns.find(({ id }) => id === condition.columnId),
      condition,
    ),
  );
  return {
    sql: predicates.map(({ sql }) => sql).join(' AND ') || 'true',
    parameters: predicates.flatMap(({ parameters }) => parameters),
  };
}
