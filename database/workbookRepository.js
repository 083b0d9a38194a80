// What an imported workbook holds besides the dataset's table, kept so that it can be written back.
//
// A workbook cell is null, a string, a number, a boolean, `{ error }` with the error's text, or
// `{ value, format }` for a number with a number format. Dates are serials of the 1900 system.

/**
 * Inserts `{ index, name, visibility, tableRowIndex, tableColumnIndex }`. The last two are the
 * zero-based position of the dataset's table on its own sheet, and null on every other sheet.
 */
export function insertWorkbookSheet(executor, datasetId, sheet) {
  return executor.run(
    `INSERT INTO workbook_sheets (dataset_id, sheet_index, name, visibility, table_row_index, table_column_index)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      datasetId,
      sheet.index,
      sheet.name,
      sheet.visibility,
      sheet.tableRowIndex ?? null,
      sheet.tableColumnIndex ?? null,
    ],
  );
}

export function listWorkbookSheets(executor, datasetId) {
  return executor.readAll(
    `SELECT sheet_index AS "index", name, visibility, table_row_index AS tableRowIndex, table_column_index AS tableColumnIndex
     FROM workbook_sheets WHERE dataset_id = ? ORDER BY sheet_index`,
    [datasetId],
  );
}

/** Inserts `rows`, each `{ index, cells }` with its zero-based sheet row and its cells from column A. */
export function insertWorkbookRows(executor, datasetId, sheetIndex, rows) {
  return executor.run(
    `INSERT INTO workbook_rows (dataset_id, sheet_index, row_index, cells)
     SELECT ?, CAST(? AS INTEGER), value ->> 'index', value -> 'cells' FROM json_each(?)`,
    [datasetId, sheetIndex, JSON.stringify(rows)],
  );
}

/** Returns up to `limit` retained rows from `firstRowIndex` on, as `{ index, cells }`. */
export async function listWorkbookRowsFrom(executor, datasetId, sheetIndex, firstRowIndex, limit) {
  const records = await executor.readAll(
    `SELECT row_index, cells FROM workbook_rows
     WHERE dataset_id = ? AND sheet_index = CAST(? AS INTEGER) AND row_index >= CAST(? AS INTEGER)
     ORDER BY row_index LIMIT CAST(? AS INTEGER)`,
    [datasetId, sheetIndex, firstRowIndex, limit],
  );
  return records.map((record) => ({ index: record.row_index, cells: JSON.parse(record.cells) }));
}
