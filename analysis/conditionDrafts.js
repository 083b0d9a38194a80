import { matchesEmptyCells } from './filters';
import { parseTypedValue } from './typedValues';

// A draft is a condition as the Search form holds it. Its values may be blank or invalid, so 'eq'
// with a blank value is unfinished, and the operator 'empty' asks for empty cells instead.

const VALUE_KEYS_BY_OPERATOR = { between: ['value', 'value2'], empty: [], mismatched: [], valueless: [] };

/** Returns the keys of a draft that `operator` reads. */
export const listValueKeys = (operator) => VALUE_KEYS_BY_OPERATOR[operator] ?? ['value'];

export function createDraft(column) {
  return { columnId: column.id, operator: column.type === 'text' ? 'contains' : 'eq', value: '', value2: '' };
}

export function toDraft(condition) {
  const operator = matchesEmptyCells(condition) ? 'empty' : condition.operator;
  return { ...condition, operator, value2: condition.value2 ?? '' };
}

/** Moves `draft` to `column`. Its operator stays while the type does, and its values always. */
export function changeDraftColumn(draft, previousColumn, column) {
  const { operator } = previousColumn?.type === column.type ? draft : createDraft(column);
  return { ...draft, columnId: column.id, operator };
}

function findValueError(text, column, operator) {
  try {
    if (operator !== 'contains' && text.trim() !== '') parseTypedValue(text, column);
    return undefined;
  } catch (error) {
    return error;
  }
}

/**
 * Returns `{ condition, errors, isInvalid }`. `errors` holds an `AppError` under the key of each value
 * that does not parse. `condition` is null while the draft is unfinished or invalid.
 */
export function resolveDraft(draft, column) {
  const { columnId, operator } = draft;
  const valueKeys = listValueKeys(operator);
  const errors = Object.fromEntries(
    valueKeys.map((key) => [key, findValueError(draft[key], column, operator)]),
  );
  const isInvalid = valueKeys.some((key) => errors[key]);
  if (isInvalid || valueKeys.some((key) => draft[key].trim() === ''))
    return { condition: null, errors, isInvalid };

  const values = Object.fromEntries(valueKeys.map((key) => [key, draft[key].trim()]));
  const condition = { columnId, operator: operator === 'empty' ? 'eq' : operator, value: '', ...values };
  return { condition, errors, isInvalid };
}
