import { formatInteger } from '../formatNumber';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits';

export const updateMessages = {
  NO_MATCHING_COLUMNS: () =>
    'No column in this table has the same name as one in the dataset. Check the header row in Import options, or import it as a new dataset.',
  UPDATE_OUTDATED: () => 'The dataset has changed in the meantime, so it was left as it is.',
  UPDATE_TOO_LONG: ({ rowCount }) =>
    `That would make ${formatInteger(rowCount)} rows, and a dataset holds at most ${formatInteger(MAX_ROW_COUNT)}.`,
  UPDATE_TOO_WIDE: () =>
    `With the new columns the dataset would have more than ${formatInteger(MAX_COLUMN_COUNT)}, the most it can hold.`,
};
