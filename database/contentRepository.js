// Moves the contents of one dataset to another, for an update that swaps them in one transaction.

const WORKBOOK_BATCH_ROW_COUNT = 2_000;

// Rows move in ranges because one large statement would copy every page into a journal in memory.
export function moveRowRange(transaction, sourceId, targetId, firstRowIndex, rowCount) {
  return transaction.run(
    `UPDATE dataset_rows SET dataset_id = ?
     WHERE dataset_id = ? AND row_index >= CAST(? AS INTEGER) AND row_index < CAST(? AS INTEGER)`,
    [targetId, sourceId, firstRowIndex, firstRowIndex + rowCount],
  );
}

export function moveColumns(transaction, sourceId, targetId) {
  return transaction.run('UPDATE dataset_columns SET dataset_id = ? WHERE dataset_id = ?', [
    targetId,
    sourceId,
  ]);
}

/** Moves the retained sheets and rows. The target must have none. */
export async function moveWorkbook(transaction, sourceId, targetId) {
  await transaction.run(
    `INSERT INTO workbook_sheets (dataset_id, sheet_index, name, visibility, table_row_index, table_column_index)
     SELECT ?, sheet_index, name, visibility, table_row_index, table_column_index FROM workbook_sheets WHERE dataset_id = ?`,
    [targetId, sourceId],
  );
  const moveBatch = () =>
    transaction.run(
      `UPDATE workbook_rows SET dataset_id = ? WHERE (dataset_id, sheet_index, row_index) IN
       (SELECT dataset_id, sheet_index, row_index FROM workbook_rows WHERE dataset_id = ? LIMIT ${WORKBOOK_BATCH_ROW_COUNT})`,
      [targetId, sourceId],
    );
  let result;
  do result = await moveBatch();
  while (result.changes === WORKBOOK_BATCH_ROW_COUNT);
  await transaction.run('DELETE FROM workbook_sheets WHERE dataset_id = ?', [sourceId]);
}
