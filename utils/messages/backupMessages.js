import { formatCount, formatInteger } from '../formatNumber';

const RECORD_NOUNS = {
  datasets: 'dataset',
  dataset_columns: 'column',
  dataset_rows: 'row',
  workbook_sheets: 'worksheet',
  workbook_rows: 'worksheet row',
  search_filters: 'filter',
  charts: 'chart',
  chart_series: 'chart comparison',
  lottery_configs: 'lottery setup',
  simulation_runs: 'simulation',
  export_jobs: 'saved export',
  price_cache: 'price download',
};

const describeRecord = ({ tableName, lineNumber }) =>
  `A ${RECORD_NOUNS[tableName]} on line ${formatInteger(lineNumber)}`;
const describeDamage = (cause) => `This file is damaged. ${cause} Try another copy of it.`;

export const backupMessages = {
  BACKUP_EMPTY: () => 'This file is empty. If it is kept in the cloud, download it first.',
  BACKUP_UNRECOGNIZED: () =>
    'This is not a Plotsheet database. Choose a file that “Save database” made. Spreadsheets are imported on the Files tab.',
  BACKUP_TOO_NEW: () => 'This file was saved by a newer version of Plotsheet. Update the app to open it.',
  BACKUP_TRUNCATED: () =>
    'This file is incomplete: its end is missing, as after an interrupted download. Copy it again and retry.',
  BACKUP_REFORMATTED: () =>
    'Another program has reformatted this file and changed its line breaks. Open the file as Plotsheet saved it.',
  BACKUP_DAMAGED: ({ lineNumber }) => describeDamage(`Line ${formatInteger(lineNumber)} cannot be read.`),
  BACKUP_INVALID_RECORD: (parameters) =>
    describeDamage(`${describeRecord(parameters)} has a missing or invalid value.`),
  BACKUP_REPEATED_RECORD: (parameters) =>
    describeDamage(`${describeRecord(parameters)} is repeated or out of order.`),
  BACKUP_BROKEN_REFERENCE: (parameters) =>
    describeDamage(
      `${describeRecord(parameters)} refers to a ${RECORD_NOUNS[parameters.referencedTable]} that is not in the file.`,
    ),
  BACKUP_WRONG_COUNT: ({ tableName, expectedCount, actualCount, datasetName }) =>
    describeDamage(
      `${datasetName ? `“${datasetName}”` : 'It'} should hold ${formatCount(expectedCount, RECORD_NOUNS[tableName])} but holds ${formatInteger(actualCount)}.`,
    ),
  BACKUP_UNSAFE_PATH: (parameters) =>
    `This file is not safe to open. ${describeRecord(parameters)} points to a location outside Plotsheet’s exports folder.`,
};
