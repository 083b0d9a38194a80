import { buildPrintHtml } from '../../formats/write/documents/buildPrintHtml';
import { writeDoc } from '../../formats/write/documents/writeDoc';
import { writeDocx } from '../../formats/write/documents/writeDocx';
import { writeInChunks } from '../../formats/write/writeTexts';
import { waitWithTimeout } from '../../utils/waitWithTimeout';

// Neither platform reports a web view that was terminated while it printed.
const PRINT_TIMEOUT_MS = 120_000;
const READ_BYTE_COUNT = 1024 * 1024;
const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'PR', 'VE'];

async function copyFile(fileSystem, uri, writeBytes, signal) {
  const reader = fileSystem.openReader(uri);
  try {
    for (let offset = 0; offset < reader.size; offset += READ_BYTE_COUNT) {
      await writeInChunks(writeBytes, reader.readBytes(offset, READ_BYTE_COUNT), signal);
    }
  } finally {
    reader.close();
  }
}

async function writePdf({ printer, fileSystem }, document, writeBytes, { signal, onProgress }) {
  const printRequest = await buildPrintHtml(document, { signal });
  onProgress(0.3);
  const printing = printer.printToFile(printRequest);
  try {
    const uri = await waitWithTimeout(printing, {
      timeoutMs: PRINT_TIMEOUT_MS,
      timeoutCode: 'PRINT_TIMED_OUT',
      signal,
    });
    await copyFile(fileSystem, uri, writeBytes, signal);
  } finally {
    // The printer cannot be stopped, so its file may arrive after a cancellation. A failure to print
    // is reported above, and the system clears a cache file that could not be deleted.
    printing.then(fileSystem.deletePath).catch(() => undefined);
  }
}

/** Writes `document` as 'pdf', 'doc' or 'docx', on the paper size of the device's region. */
export function writeDocument(adapters, format, document, writeBytes, options) {
  const paper = LETTER_PAPER_REGIONS.includes(adapters.getRegionCode()) ? 'letter' : 'a4';
  const sizedDocument = { paper, ...document };
  if (format === 'pdf') return writePdf(adapters, sizedDocument, writeBytes, options);
  return (format === 'doc' ? writeDoc : writeDocx)(writeBytes, sizedDocument, options);
}
