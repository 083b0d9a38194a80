// Ids of columns are unique within their dataset, so a copied dataset keeps them.
// `origin_id` and `origin_hash` identify the record that a merge copied.
export const initialSchema = `
CREATE TABLE datasets (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  source_type TEXT NOT NULL CHECK (source_type IN ('csv', 'xlsx', 'xls', 'simulated', 'online')),
  sheet_name TEXT,
  has_header INTEGER NOT NULL,
  row_count INTEGER NOT NULL DEFAULT 0,
  next_row_index INTEGER NOT NULL DEFAULT 0,
  totals_row_index INTEGER,
  includes_totals_row INTEGER NOT NULL DEFAULT 0,
  has_edits INTEGER NOT NULL DEFAULT 0,
  is_sample INTEGER NOT NULL DEFAULT 0,
  is_complete INTEGER NOT NULL DEFAULT 0,
  revision TEXT NOT NULL DEFAULT '',
  origin_id TEXT,
  origin_hash TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE dataset_columns (
  dataset_id TEXT NOT NULL REFERENCES datasets (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  column_index INTEGER NOT NULL,
  name TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('number', 'date', 'text', 'lat', 'lon')),
  format TEXT NOT NULL,
  PRIMARY KEY (dataset_id, id),
  UNIQUE (dataset_id, column_index)
);

CREATE TABLE dataset_rows (
  dataset_id TEXT NOT NULL REFERENCES datasets (id) ON DELETE CASCADE,
  row_index INTEGER NOT NULL,
  cells TEXT NOT NULL,
  parsed_values BLOB NOT NULL,
  PRIMARY KEY (dataset_id, row_index)
) WITHOUT ROWID;

CREATE TABLE workbook_sheets (
  dataset_id TEXT NOT NULL REFERENCES datasets (id) ON DELETE CASCADE,
  sheet_index INTEGER NOT NULL,
  name TEXT NOT NULL,
  visibility TEXT NOT NULL CHECK (visibility IN ('visible', 'hidden', 'veryHidden')),
  table_row_index INTEGER,
  table_column_index INTEGER,
  PRIMARY KEY (dataset_id, sheet_index)
);

CREATE TABLE workbook_rows (
  dataset_id TEXT NOT NULL,
  sheet_index INTEGER NOT NULL,
  row_index INTEGER NOT NULL,
  cells TEXT NOT NULL,
  PRIMARY KEY (dataset_id, sheet_index, row_index),
  FOREIGN KEY (dataset_id, sheet_index) REFERENCES workbook_sheets (dataset_id, sheet_index)
    ON DELETE CASCADE ON UPDATE CASCADE
) WITHOUT ROWID;

CREATE TABLE search_filters (
  id TEXT PRIMARY KEY NOT NULL,
  dataset_id TEXT NOT NULL REFERENCES datasets (id) ON DELETE CASCADE,
  conditions TEXT NOT NULL,
  search_text TEXT NOT NULL
);

CREATE TABLE charts (
  id TEXT PRIMARY KEY NOT NULL,
  dataset_id TEXT NOT NULL REFERENCES datasets (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  config TEXT NOT NULL,
  filter_id TEXT REFERENCES search_filters (id),
  origin_id TEXT,
  origin_hash TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);

CREATE TABLE chart_series (
  chart_id TEXT NOT NULL REFERENCES charts (id) ON DELETE CASCADE,
  series_index INTEGER NOT NULL,
  dataset_id TEXT NOT NULL REFERENCES datasets (id) ON DELETE CASCADE,
  x_column_id TEXT NOT NULL,
  y_column_id TEXT NOT NULL,
  PRIMARY KEY (chart_id, series_index)
);

CREATE TABLE lottery_configs (
  id TEXT PRIMARY KEY NOT NULL,
  dataset_id TEXT REFERENCES datasets (id) ON DELETE CASCADE,
  config TEXT NOT NULL,
  origin_id TEXT,
  origin_hash TEXT
);

CREATE TABLE simulation_runs (
  id TEXT PRIMARY KEY NOT NULL,
  lottery_config_id TEXT NOT NULL REFERENCES lottery_configs (id) ON DELETE CASCADE,
  draw_count INTEGER NOT NULL,
  seed TEXT NOT NULL,
  result_dataset_id TEXT REFERENCES datasets (id) ON DELETE SET NULL,
  origin_id TEXT,
  origin_hash TEXT,
  created_at TEXT NOT NULL
);

CREATE TABLE export_jobs (
  id TEXT PRIMARY KEY NOT NULL,
  dataset_id TEXT REFERENCES datasets (id) ON DELETE CASCADE,
  chart_id TEXT REFERENCES charts (id) ON DELETE SET NULL,
  format TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('pending', 'writing', 'done', 'failed')),
  request TEXT NOT NULL,
  file_name TEXT NOT NULL,
  file_path TEXT,
  error TEXT,
  origin_id TEXT,
  origin_hash TEXT,
  created_at TEXT NOT NULL
);

CREATE TABLE price_cache (
  key TEXT PRIMARY KEY NOT NULL,
  points TEXT NOT NULL,
  fetched_at TEXT NOT NULL
);
`;
