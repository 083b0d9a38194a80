import { MAX_NAME_LENGTH } from '../limits';

export const commonMessages = {
  CANCELLED: () => 'Cancelled. Nothing was changed.',
  INVALID_NAME: () => `Enter a name of 1 to ${MAX_NAME_LENGTH} characters.`,
  DATASET_NOT_FOUND: () => 'This dataset has been deleted.',
  SCHEMA_TOO_NEW: () => 'Your data was saved by a newer version of Plotsheet. Update the app to open it.',
  STORAGE_FULL: () => 'This device is out of storage. Free some space and try again.',
};
