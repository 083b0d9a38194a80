// docs/database-files.md describes the format. Every later release must read what this one writes.

export const BACKUP_FORMAT_NAME = 'plotsheet-database';
export const BACKUP_FORMAT_VERSION = 1;

/** Ends the header line. */
export const BATCHES_OPENING = ',"batches":[';
/** The last line. */
export const BATCHES_CLOSING = ']}';
