import { formatInteger } from '../formatNumber';
import { MAX_ROW_COUNT } from '../limits';

const TYPE_NOUNS = {
  number: 'a number',
  date: 'a date',
  text: 'text',
  lat: 'a latitude',
  lon: 'a longitude',
};

export const dataMessages = {
  INVALID_VALUE: ({ type, example }) => `Enter ${TYPE_NOUNS[type]}, such as ${example}.`,
  TOO_MANY_DIGITS: () => 'A number cannot keep this many digits. Change the column’s type to text first.',
  COORDINATE_OUT_OF_RANGE: ({ limit }) => `Enter a value from -${limit} to ${limit}.`,
  FILTER_COLUMN_MISSING: () =>
    'The filter uses a column that this dataset no longer has. Remove the filter, or search again.',
  FILTER_VALUE_INVALID: ({ columnName, type, value }) =>
    `The filter compares “${columnName}” with “${value}”, which is not ${TYPE_NOUNS[type]}. Change the column's type back, or search again.`,
  ROW_NOT_FOUND: () => 'This row has been deleted.',
  DATASET_FULL: () => `A dataset holds up to ${formatInteger(MAX_ROW_COUNT)} rows, so no row can be added.`,
  NOTHING_TO_UNDO: () => 'The dataset has changed since, so this cannot be undone.',
  DUPLICATE_COLUMN_NAME: ({ name }) => `Another column is already named “${name}”.`,
};
