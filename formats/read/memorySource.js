const BATCH_CELL_COUNT = 5_000;

function* splitRows(rows) {
  let startIndex = 0;
  let cellCount = 0;
  for (let index = 0; index < rows.length; index += 1) {
    cellCount += rows[index].cells.length;
    if (cellCount >= BATCH_CELL_COUNT || index === rows.length - 1) {
      yield { rows: rows.slice(startIndex, index + 1), progress: (index + 1) / rows.length };
      startIndex = index + 1;
      cellCount = 0;
    }
  }
}

/** Returns a source over `sheets`, each `{ name, visibility, rows }`, that are already in memory. */
export function createMemorySource(sourceType, sheets) {
  return {
    sourceType,
    sheets: sheets.map(({ name, visibility, rows }, index) => ({
      index,
      name,
      visibility,
      isEmpty: rows.length === 0,
      size: rows.length,
    })),
    readBatches: (sheetIndex) => splitRows(sheets[sheetIndex].rows),
  };
}
