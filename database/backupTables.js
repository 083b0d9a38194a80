// Describes what a database file holds of each table. The writer, the validation, the comparison
// and the restore all derive from it, and a test compares it with the schema.
//
//   fields           Saved columns and their types. A type that ends in `?` may be null.
//   derivedFields    Columns that are not saved, with the SQL that restores them, or null if the
//                    table's own insert computes them.
//   references       Fields that hold the id of a record of an earlier table.
//   parentFields     Marks a part table, whose records belong to the record that the first of these
//                    fields refers to. A batch states them once.
//   positionField    Orders the records of a part table within their parent.
//   uncomparedFields Bookkeeping that does not make two records different in a merge.
//   scopeSql         Selects the saved records. `backupRepository` defines `saved_datasets` and `scope`.

const IN_SAVED_DATASET = 'dataset_id IN saved_datasets';
const IS_WHOLE_DATABASE = '(SELECT scope_dataset_id IS NULL FROM scope)';
const TABLE_SHEETS = 'SELECT dataset_id, sheet_index FROM workbook_sheets WHERE table_row_index IS NOT NULL';
const HAS_SAVED_OR_NO_DATASET = `(${IN_SAVED_DATASET} OR (dataset_id IS NULL AND ${IS_WHOLE_DATABASE}))`;

const ORIGIN_FIELDS = { origin_id: 'text?', origin_hash: 'text?' };
const TIMESTAMP_FIELDS = { created_at: 'timestamp', updated_at: 'timestamp' };

const TABLE_DEFAULTS = {
  derivedFields: {},
  references: {},
  parentFields: [],
  uncomparedFields: [],
  scopeSql: IN_SAVED_DATASET,
};

/** In the order of the file, in which a reference always points backwards. */
export const BACKUP_TABLES = [
  {
    name: 'datasets',
    fields: {
      id: 'text',
      name: 'text',
      source_type: 'sourceType',
      sheet_name: 'text?',
      has_header: 'flag',
      row_count: 'integer',
      next_row_index: 'integer',
      totals_row_index: 'integer?',
      includes_totals_row: 'flag',
      has_edits: 'flag',
      is_sample: 'flag',
      ...ORIGIN_FIELDS,
      ...TIMESTAMP_FIELDS,
    },
    derivedFields: { is_complete: '1', revision: 'hex(randomblob(8))' },
    uncomparedFields: ['next_row_index', 'has_edits', 'is_sample'],
    scopeSql: 'id IN saved_datasets',
  },
  {
    name: 'dataset_columns',
    fields: {
      dataset_id: 'text',
      column_index: 'integer',
      id: 'text',
      name: 'text',
      type: 'columnType',
      format: 'object',
    },
    references: { dataset_id: 'datasets' },
    parentFields: ['dataset_id'],
    positionField: 'column_index',
  },
  {
    name: 'dataset_rows',
    fields: { dataset_id: 'text', row_index: 'integer', cells: 'textArray' },
    derivedFields: { parsed_values: null },
    references: { dataset_id: 'datasets' },
    parentFields: ['dataset_id'],
    positionField: 'row_index',
  },
  {
    name: 'workbook_sheets',
    fields: {
      dataset_id: 'text',
      sheet_index: 'integer',
      name: 'text',
      visibility: 'visibility',
      table_row_index: 'integer?',
      table_column_index: 'integer?',
    },
    references: { dataset_id: 'datasets' },
    parentFields: ['dataset_id'],
    positionField: 'sheet_index',
    scopeSql: `${IN_SAVED_DATASET} AND (${IS_WHOLE_DATABASE} OR table_row_index IS NOT NULL)`,
  },
  {
    name: 'workbook_rows',
    fields: { dataset_id: 'text', sheet_index: 'integer', row_index: 'integer', cells: 'array' },
    references: { dataset_id: 'datasets' },
    parentFields: ['dataset_id', 'sheet_index'],
    positionField: 'row_index',
    scopeSql: `${IN_SAVED_DATASET} AND (${IS_WHOLE_DATABASE} OR (dataset_id, sheet_index) IN (${TABLE_SHEETS}))`,
  },
  {
    name: 'search_filters',
    fields: { id: 'text', dataset_id: 'text', conditions: 'objectArray', search_text: 'text' },
    references: { dataset_id: 'datasets' },
  },
  {
    name: 'charts',
    fields: {
      id: 'text',
      dataset_id: 'text',
      name: 'text',
      type: 'chartType',
      config: 'object',
      filter_id: 'text?',
      ...ORIGIN_FIELDS,
      ...TIMESTAMP_FIELDS,
    },
    references: { dataset_id: 'datasets', filter_id: 'search_filters' },
  },
  {
    name: 'chart_series',
    fields: {
      chart_id: 'text',
      series_index: 'integer',
      dataset_id: 'text',
      x_column_id: 'text',
      y_column_id: 'text',
    },
    references: { chart_id: 'charts', dataset_id: 'datasets' },
    parentFields: ['chart_id'],
    positionField: 'series_index',
    scopeSql: `${IN_SAVED_DATASET} AND chart_id IN (SELECT id FROM charts WHERE ${IN_SAVED_DATASET})`,
  },
  {
    name: 'lottery_configs',
    fields: { id: 'text', dataset_id: 'text?', config: 'object', ...ORIGIN_FIELDS },
    references: { dataset_id: 'datasets' },
    scopeSql: HAS_SAVED_OR_NO_DATASET,
  },
  {
    name: 'simulation_runs',
    fields: {
      id: 'text',
      lottery_config_id: 'text',
      draw_count: 'integer',
      seed: 'text',
      result_dataset_id: 'text?',
      ...ORIGIN_FIELDS,
      created_at: 'timestamp',
    },
    references: { lottery_config_id: 'lottery_configs', result_dataset_id: 'datasets' },
    uncomparedFields: ['result_dataset_id'],
    scopeSql: IS_WHOLE_DATABASE,
  },
  {
    name: 'export_jobs',
    fields: {
      id: 'pathSegment',
      dataset_id: 'text?',
      chart_id: 'text?',
      format: 'exportFormat',
      state: 'exportState',
      request: 'exportRequest',
      file_name: 'pathSegment',
      file_path: 'exportPath?',
      error: 'text?',
      ...ORIGIN_FIELDS,
      created_at: 'timestamp',
    },
    references: { dataset_id: 'datasets', chart_id: 'charts' },
    uncomparedFields: ['state', 'request', 'file_name', 'file_path', 'error'],
    scopeSql: IS_WHOLE_DATABASE,
  },
  {
    name: 'price_cache',
    fields: { key: 'text', points: 'array', fetched_at: 'timestamp' },
    scopeSql: IS_WHOLE_DATABASE,
  },
].map((table) => ({ ...TABLE_DEFAULTS, ...table }));

export const findBackupTable = (tableName) => BACKUP_TABLES.find(({ name }) => name === tableName);

export const isPartTable = (table) => table.parentFields.length > 0;

/** The tables whose records have an id, and that a merge skips, adds or copies one by one. */
export const ROOT_TABLES = BACKUP_TABLES.filter((table) => !isPartTable(table) && table.fields.id);

/** The fields that each record of a batch holds: all but `parentFields`. */
export const listRecordFields = ({ fields, parentFields }) =>
  Object.keys(fields).filter((field) => !parentFields.includes(field));
