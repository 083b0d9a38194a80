import { EMPTY_MARKERS } from '../analysis/values';

// SQL expressions over `dataset_rows`. Indexes are written into the SQL because iOS binds numbers
// as REAL, which `->>` does not accept.

// The characters that JavaScript's `trim` removes.
const WHITESPACE_SQL =
  'char(9, 10, 11, 12, 13, 32, 160, 5760, 8192, 8193, 8194, 8195, 8196, 8197, 8198, 8199, 8200, 8201, 8202, 8232, 8233, 8239, 8287, 12288, 65279)';
const EMPTY_MARKERS_SQL = [...EMPTY_MARKERS].map((marker) => `'${marker.replace(/'/g, "''")}'`).join(', ');

// The parsed value of a date column with `format.hasOffsets` is `[writtenEpochMs, instantEpochMs]`.
function getParsedValuePath(column, pairIndex) {
  const path = `$[${Number(column.index)}]`;
  return column.type === 'date' && column.format.hasOffsets ? `${path}[${pairIndex}]` : path;
}

/** The cell's raw text. */
export function getCellSql(column) {
  return `(cells ->> '$[${Number(column.index)}]')`;
}

/** The cell's raw text without surrounding whitespace, and '' for a cell that the row lacks. */
export function getTrimmedCellSql(column) {
  return `trim(coalesce(${getCellSql(column)}, ''), ${WHITESPACE_SQL})`;
}

/** The cell's parsed value: a number, lower-case text, or NULL for an empty or mismatched cell. */
export function getValueSql(column) {
  return `(parsed_values ->> '${getParsedValuePath(column, 0)}')`;
}

/** The parsed value as JSON, which keeps every digit inside `json_group_array`. */
export function getValueJsonSql(column) {
  return `(parsed_values -> '${getParsedValuePath(column, 0)}')`;
}

/** The cell's sort key. Dates with different UTC offsets sort by instant. */
export function getSortKeySql(column) {
  return `(parsed_values ->> '${getParsedValuePath(column, 1)}')`;
}

/** The SQL form of `isEmptyCell`. */
export function getIsEmptySql(column) {
  const hasNoValueSql = `${getValueSql(column)} IS NULL`;
  if (column.type === 'text') return hasNoValueSql;
  return `${hasNoValueSql} AND lower(${getTrimmedCellSql(column)}) IN (${EMPTY_MARKERS_SQL})`;
}

/** Whether the cell holds text that is not a value of the column's type. */
export function getIsMismatchedSql(column) {
  return `${getValueSql(column)} IS NULL AND NOT (${getIsEmptySql(column)})`;
}
