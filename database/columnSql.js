// SQL expressions over `dataset_rows`. Indexes are written into the SQL because iOS binds numbers
// as REAL, which `->>` does not accept.

// The parsed value of a date column with `format.hasOffsets` is `[writtenEpochMs, instantEpochMs]`.
function getParsedValuePath(column, pairIndex) {
  const path = `$[${Number(column.index)}]`;
  return column.type === 'date' && column.format.hasOffsets ? `${path}[${pairIndex}]` : path;
}

/** The cell's raw text. */
export function getCellSql(column) {
  return `(cells ->> '$[${Number(column.index)}]')`;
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
