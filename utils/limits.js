export const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;
export const MAX_RECORD_LENGTH = 1024 * 1024;
export const MAX_UNZIPPED_BYTE_COUNT = 1024 * 1024 * 1024;
export const MAX_ROW_COUNT = 200_000;
export const MAX_COLUMN_COUNT = 1_000;
export const MAX_NAME_LENGTH = 80;
export const MAX_CHART_POINT_COUNT = 5_000;
