import {
  checkCellLength,
  checkWorkbookLimits,
  WORKBOOK_LIMITS,
} from '../../formats/write/workbooks/workbookLimits';
import { isFormulaText } from '../../formats/write/writeCsv';
import { formatInteger } from '../../utils/formatNumber';
import { listDocumentParts, listImagePages } from './tableParts';

/** Throws if `table` with its header has more rows, columns or cells than a workbook of `format`. */
export function checkWorkbookSize(format, { rowCount, columns }) {
  const columnCount = columns.length;
  checkWorkbookLimits(format, {
    rowCount: rowCount + 1,
    columnCount,
    cellCount: (rowCount + 1) * columnCount,
  });
}

async function checkCellLengths(format, table, signal) {
  const { maxCellLength } = WORKBOOK_LIMITS[format];
  let rowNumber = table.firstRowNumber;
  for await (const rows of table.readRowBatches({ signal })) {
    for (const cells of rows) {
      const index = cells.findIndex((cell) => cell.length > maxCellLength);
      if (index >= 0)
        checkCellLength(
          format,
          cells[index],
          `“${table.columns[index].name}” in row ${formatInteger(rowNumber)}`,
        );
      rowNumber += 1;
    }
  }
}

async function countFormulaCells(table, signal) {
  let count = table.columns.filter(({ name }) => isFormulaText(name)).length;
  for await (const rows of table.readRowBatches({ signal })) {
    for (const cells of rows) count += cells.filter(isFormulaText).length;
  }
  return count;
}

/**
 * Finds what the user should know before exporting `table` to `format`. Resolves to
 * `{ partCount, formulaCellCount }`, or rejects with the AppError that would fail the job.
 */
export async function inspectTable(format, table, { signal } = {}) {
  const defaults = { partCount: 1, formulaCellCount: 0 };
  if (format === 'csv') return { ...defaults, formulaCellCount: await countFormulaCells(table, signal) };
  if (format === 'jpg') return { ...defaults, partCount: (await listImagePages(table, { signal })).length };
  if (!WORKBOOK_LIMITS[format]) return { ...defaults, partCount: listDocumentParts(format, table).length };
  checkWorkbookSize(format, table);
  await checkCellLengths(format, table, signal);
  return defaults;
}
