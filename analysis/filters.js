import { AppError } from '../utils/AppError';
import { parseTypedRange } from './typedValues';

// A filter is `{ conditions: [{ columnId, operator, value, value2 }], text }`. The operators are
// 'contains', 'eq', 'gt', 'lt', 'between', 'mismatched' and 'valueless', which is empty or mismatched.
// 'eq' with the value '' matches empty cells.

// Keeps the pattern of a `contains` under SQLITE_MAX_LIKE_PATTERN_LENGTH.
export const MAX_SEARCH_TEXT_LENGTH = 1_000;

export const matchesEmptyCells = ({ operator, value }) => operator === 'eq' && value.trim() === '';

export const isFilterEmpty = (filter) => !filter?.conditions.length && !filter?.text?.trim();

/** Returns the column that `condition` tests, or throws `FILTER_COLUMN_MISSING`. */
export function getConditionColumn(columns, { columnId }) {
  const column = columns.find(({ id }) => id === columnId);
  if (!column) throw new AppError('FILTER_COLUMN_MISSING', `no column has id ${columnId}`);
  return column;
}

/** Like `parseTypedRange`, but its error explains a saved filter that no longer suits its column. */
export function parseConditionValue(text, column) {
  try {
    if (text.trim() !== '') return parseTypedRange(text, column);
  } catch (error) {
    if (error.code !== 'INVALID_VALUE') throw error;
  }
  throw new AppError('FILTER_VALUE_INVALID', `filter value "${text}" is not a valid ${column.type} value`, {
    columnName: column.name,
    type: column.type,
    value: text,
  });
}
