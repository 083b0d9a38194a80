import { isCode } from '../../analysis/values/numbers';
import { listWorkbookRowsFrom, listWorkbookSheets } from '../../database/workbookRepository';
import { convertTableToSheetRows, writeWorkbook } from '../../formats/write/workbooks/writeWorkbook';
import { yieldIfDue } from '../../utils/yieldIfDue';
import { getBatchRowCount } from '../rowBatches';
import { openTable } from './openTable';

// The width of a retained sheet is unknown until its rows are read.
const FIRST_BATCH_ROW_COUNT = 10;

/** An XLS source is saved as XLS, and any other as XLSX. */
export const getWorkbookFormat = (dataset) => (dataset.sourceType === 'xls' ? 'xls' : 'xlsx');

async function* readRetainedRows(database, datasetId, sheetIndex, signal) {
  let rows = await listWorkbookRowsFrom(database, datasetId, sheetIndex, 0, FIRST_BATCH_ROW_COUNT);
  while (rows.length > 0) {
    yield rows;
    await yieldIfDue(signal);
    const columnCount = rows.reduce(
      (count, { cells }) => Math.max(count, cells.length),
      FIRST_BATCH_ROW_COUNT,
    );
    const firstRowIndex = rows[rows.length - 1].index + 1;
    rows = await listWorkbookRowsFrom(
      database,
      datasetId,
      sheetIndex,
      firstRowIndex,
      getBatchRowCount(columnCount),
    );
  }
}

async function listSheets(database, dataset) {
  const sheets = await listWorkbookSheets(database, dataset.id);
  if (sheets.some(({ tableRowIndex }) => tableRowIndex !== null)) return sheets;
  const name = dataset.sheetName ?? dataset.name;
  return [{ index: 0, name, visibility: 'visible', tableRowIndex: 0, tableColumnIndex: 0 }];
}

// Beside a code such as "00420", "73001" is a code too.
async function markCodeColumns(table, signal) {
  const columns = table.columns.map((column) => ({ ...column, hasCodes: false }));
  const textColumns = columns.filter(({ type }) => type === 'text');
  for await (const rows of table.readRowBatches({ signal })) {
    for (const column of textColumns) column.hasCodes ||= rows.some((cells) => isCode(cells[column.index]));
  }
  return columns;
}

/** Writes the dataset back into the workbook that it came from, with the values that the import retained. */
export function exportWorkbook({ database, services }, { datasetId, format }, { output, signal }) {
  return database.holdWrites(async () => {
    const dataset = await services.datasets.getDataset(datasetId);
    const table = await openTable(services, { datasetId });
    const isFromWorkbook = ['xlsx', 'xls'].includes(dataset.sourceType);
    const columns = isFromWorkbook ? await markCodeColumns(table, signal) : table.columns;

    const createSheet = ({ index, name, visibility, tableRowIndex, tableColumnIndex }) => ({
      name,
      visibility,
      async *readRowBatches(options) {
        yield* readRetainedRows(database, datasetId, index, options.signal);
        if (tableRowIndex === null) return;
        yield* convertTableToSheetRows({
          columns,
          rowBatches: table.readRowBatches(options),
          hasHeader: dataset.hasHeader,
          rowIndex: tableRowIndex,
          columnIndex: tableColumnIndex,
          isFromWorkbook,
        });
      },
    });

    const sheets = (await listSheets(database, dataset)).map(createSheet);
    await output.writeParts([(writeBytes, options) => writeWorkbook(writeBytes, format, sheets, options)]);
  });
}
