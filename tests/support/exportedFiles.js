import { strFromU8, unzipSync } from 'fflate';
import * as XLSX from 'xlsx';

/** Returns the URIs of every exported file, finished or not. */
export const listExportedUris = ({ fileSystem }) =>
  fileSystem.listUris(fileSystem.getDocumentUri('exports/'));

/** Returns the `{ name, mimeType, bytes }` of the file that the share sheet received last. */
export function getSharedFile({ sharing, fileSystem }) {
  const [uri, { mimeType }] = sharing.shareFile.mock.lastCall;
  return { name: fileSystem.getFileInfo(uri).name, mimeType, bytes: fileSystem.readFile(uri) };
}

/** Runs an export, a table unless `request` names a kind, and resolves to its job with the file's `bytes`. */
export async function runExport({ services, adapters }, request, options) {
  const job = await services.exports.startExport({ kind: 'table', ...request }, options);
  return { ...job, bytes: job.file && adapters.fileSystem.readFile(job.file.uri) };
}

/** Joins the chunks that `writeContent(writeBytes)` writes. */
export async function collectBytes(writeContent) {
  const chunks = [];
  await writeContent((bytes) => chunks.push(Buffer.from(bytes)));
  return new Uint8Array(Buffer.concat(chunks));
}

/** Decodes UTF-8, keeping a byte order mark. */
export const decodeText = (bytes) => Buffer.from(bytes).toString('utf8');

export function unzipTexts(bytes) {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [name, strFromU8(content)]),
  );
}

export const readWorkbook = (bytes) => XLSX.read(bytes, { dense: true, cellNF: true });

/** Returns the stored values of a sheet from cell A1, with null for a blank cell and no trailing blanks. */
export function listSheetValues(workbook, sheetName = workbook.SheetNames[0]) {
  return Array.from(workbook.Sheets[sheetName]['!data'], (cells = []) =>
    Array.from(cells, (cell) => cell?.v ?? null),
  );
}
