import { backupMessages } from './backupMessages';
import { chartMessages } from './chartMessages';
import { commonMessages } from './commonMessages';
import { dataMessages } from './dataMessages';
import { exportMessages } from './exportMessages';
import { importMessages } from './importMessages';
import { lotteryMessages } from './lotteryMessages';
import { priceMessages } from './priceMessages';
import { updateMessages } from './updateMessages';

const MESSAGES_BY_CODE = {
  ...backupMessages,
  ...chartMessages,
  ...commonMessages,
  ...dataMessages,
  ...exportMessages,
  ...importMessages,
  ...lotteryMessages,
  ...priceMessages,
  ...updateMessages,
};

// SQLite, Android and iOS report a full disk only in the text of their errors.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** Returns the text that the user sees for `error`. */
export function getUserMessage(error) {
  const code = STORAGE_FULL_PATTERN.test(error.message) ? 'STORAGE_FULL' : error.code;
  const formatMessage = MESSAGES_BY_CODE[code];
  return formatMessage ? formatMessage(error.parameters) : `Something went wrong: ${error.message}`;
}
