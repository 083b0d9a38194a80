import { yieldIfDue } from '../../utils/yieldIfDue';
import { readXlsxSheet } from './xlsxSheet';
import { readXlsxWorkbook } from './xlsxWorkbook';

async function hasRows(batches, signal) {
  for (const { rows } of batches) {
    await yieldIfDue(signal);
    if (rows.length > 0) return true;
  }
  return false;
}

/** Opens an XLSX `archive` whose sheets are inflated and parsed slice by slice. */
export async function openStreamedXlsx(archive, signal) {
  const workbook = await readXlsxWorkbook(archive, signal);
  const sheets = [];
  for (const [index, { name, visibility, path }] of workbook.sheets.entries()) {
    const isEmpty = !path || !(await hasRows(readXlsxSheet(archive, workbook, path), signal));
    sheets.push({ index, name, visibility, isEmpty, size: isEmpty ? 0 : archive.getEntrySize(path) });
  }
  return {
    sourceType: 'xlsx',
    sheets,
    readBatches: (index) =>
      sheets[index].isEmpty ? [] : readXlsxSheet(archive, workbook, workbook.sheets[index].path),
  };
}
