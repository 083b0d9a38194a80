import * as XLSX from 'xlsx';

/** Returns the bytes of a workbook. `rowsBySheetName` maps each sheet's name to its rows of values. */
export function createWorkbook(rowsBySheetName, bookType = 'xlsx') {
  const workbook = XLSX.utils.book_new();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), sheetName);
  }
  return new Uint8Array(XLSX.write(workbook, { type: 'array', bookType }));
}
