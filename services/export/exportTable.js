import { convertTableToSheetRows, writeWorkbook } from '../../formats/write/workbooks/writeWorkbook';
import { writeCsv } from '../../formats/write/writeCsv';
import { writeInChunks } from '../../formats/write/writeTexts';
import { checkWorkbookSize } from './inspectTable';
import { openTable } from './openTable';
import { describeRows, listDocumentParts, listImagePages } from './tableParts';

async function writeCsvFile(table, { output }) {
  let formulaCellCount;
  await output.writeParts([
    async (writeBytes, options) => {
      const rowBatches = table.readRowBatches(options);
      formulaCellCount = await writeCsv(writeBytes, { columns: table.columns, rowBatches }, options);
    },
  ]);
  return { formulaCellCount };
}

function writeWorkbookFile(table, { format, output }) {
  checkWorkbookSize(format, table);
  const { name, columns } = table;
  return output.writeParts([
    (writeBytes, options) => {
      const readRowBatches = (readOptions) =>
        convertTableToSheetRows({ columns, rowBatches: table.readRowBatches(readOptions) });
      return writeWorkbook(writeBytes, format, [{ name, readRowBatches }], options);
    },
  ]);
}

function writeDocumentFiles(table, { format, output }) {
  const { name, columns, firstRowNumber } = table;
  return output.writeDocuments(
    listDocumentParts(format, table).map(({ start, end }) => async (options) => ({
      title: name,
      blocks: [
        { type: 'heading', level: 1, text: name },
        { type: 'paragraph', isCaption: true, text: describeRows(table, start, end) },
        {
          type: 'table',
          columns,
          firstRowNumber: firstRowNumber + start,
          rows: await table.readRows({ ...options, start, end }),
        },
      ],
    })),
  );
}

async function writeImageFiles(table, { output, imageCapture, signal }) {
  const pages = await listImagePages(table, { signal });
  await output.writeParts(
    pages.map((page) => async (writeBytes) => {
      const { bytes } = await imageCapture.captureTablePage(page, { signal });
      await writeInChunks(writeBytes, bytes, signal);
    }),
  );
}

const WRITERS_BY_FORMAT = {
  csv: writeCsvFile,
  xlsx: writeWorkbookFile,
  xls: writeWorkbookFile,
  pdf: writeDocumentFiles,
  doc: writeDocumentFiles,
  docx: writeDocumentFiles,
  jpg: writeImageFiles,
};

/** Exports the selection that `request` holds; see `openTable`. A CSV resolves to `{ formulaCellCount }`. */
export function exportTable({ database, services }, request, options) {
  const { format } = request;
  return database.holdWrites(async () =>
    WRITERS_BY_FORMAT[format](await openTable(services, request), { ...options, format }),
  );
}
