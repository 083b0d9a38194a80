import { createZipWriter } from '../../formats/write/createZipWriter';
import { throwIfAborted } from '../../utils/cancellation';
import { toSafeFileName } from '../../utils/toSafeFileName';
import { writeDocument } from './writeDocument';

/** Returns the `output` that an exporter writes the file of `request` to, with one call. */
export function createJobOutput(adapters, { request, directoryPath, signal, onProgress }) {
  const { fileSystem } = adapters;
  const { name, format } = request;
  let result = null;

  async function writeArchive(writeBytes, parts) {
    const zip = createZipWriter(writeBytes, signal);
    const baseName = toSafeFileName(name, format).slice(0, -format.length - 1);
    for (const [index, writePart] of parts.entries()) {
      const number = String(index + 1).padStart(String(parts.length).length, '0');
      const reportPartProgress = (fraction) => onProgress?.((index + fraction) / parts.length);
      await zip.addEntry(
        `${baseName} ${number}.${format}`,
        (writeEntryBytes) => writePart(writeEntryBytes, { signal, onProgress: reportPartProgress }),
        // Of the formats that have parts, only DOC is not compressed already.
        { isCompressed: format === 'doc' },
      );
      reportPartProgress(1);
    }
    zip.finish();
  }

  /** Each part is `async (writeBytes, { signal, onProgress }) => {}`. Several make one ZIP file. */
  async function writeParts(parts) {
    const fileName = toSafeFileName(name, parts.length > 1 ? 'zip' : format);
    const filePath = `${directoryPath}/${fileName}`;
    const { writeBytes, close } = fileSystem.openWriter(fileSystem.getDocumentUri(filePath));
    try {
      await (parts.length > 1
        ? writeArchive(writeBytes, parts)
        : parts[0](writeBytes, { signal, onProgress }));
    } finally {
      close();
    }
    throwIfAborted(signal);
    result = { fileName, filePath, partCount: parts.length };
  }

  /** Writes one PDF, DOC or DOCX part for each `async ({ signal, onProgress }) => document` of `builders`. */
  function writeDocuments(builders) {
    return writeParts(
      builders.map((buildDocument) => async (writeBytes, options) => {
        const reportHalf = (start) => (fraction) => options.onProgress?.(start + fraction / 2);
        const document = await buildDocument({ signal, onProgress: reportHalf(0) });
        await writeDocument(adapters, format, document, writeBytes, { signal, onProgress: reportHalf(0.5) });
      }),
    );
  }

  return { writeParts, writeDocuments, getResult: () => result };
}
