import { createZipWriter } from '../createZipWriter';
import { addPackageManifest } from '../officePackage';
import { writeInChunks } from '../writeTexts';
import { formatFooter, formatSettings, formatStyles, generateBody } from './docxMarkup';
import { createCellReader, layOutDocument } from './layOutDocument';

const MAIN_PART = { path: 'document.xml', contentType: 'wordprocessingml.document.main' };

/** Writes `document` as a DOCX file. */
export async function writeDocx(writeBytes, document, { signal, onProgress } = {}) {
  const layout = layOutDocument(document);
  const xmlByName = { styles: formatStyles(), settings: formatSettings(), footer: formatFooter(layout) };
  const xmlParts = Object.entries(xmlByName).map(([name, xml]) => ({
    id: name,
    relation: name,
    path: `${name}.xml`,
    contentType: `wordprocessingml.${name}`,
    xml,
  }));
  const imageParts = layout.blocks
    .filter(({ type }) => type === 'image')
    .map(({ bytes }, index) => ({
      id: `image${index + 1}`,
      relation: 'image',
      path: `media/image${index + 1}.jpg`,
      bytes,
    }));

  const zip = createZipWriter(writeBytes, signal);
  await addPackageManifest(zip, {
    directory: 'word',
    mainPart: MAIN_PART,
    parts: [...xmlParts, ...imageParts],
  });
  await zip.addTextEntry(
    `word/${MAIN_PART.path}`,
    generateBody(layout, createCellReader(layout, onProgress)),
  );
  for (const { path, xml } of xmlParts) await zip.addTextEntry(`word/${path}`, [xml]);
  for (const { path, bytes } of imageParts) {
    await zip.addEntry(`word/${path}`, (writeEntryBytes) => writeInChunks(writeEntryBytes, bytes, signal));
  }
  zip.finish();
}
