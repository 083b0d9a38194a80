import { AppError } from '../../utils/AppError';
import { yieldIfDue } from '../../utils/yieldIfDue';
import { MAX_RECORD_LENGTH } from '../../utils/limits';
import { createTextDecoder } from './textSlices';
import { removeNulCharacters } from './workbookCells';
import { createDamageError } from './zipArchive';

// Markup takes several times the length of the cells in a row.
const MAX_ELEMENT_LENGTH = 4 * MAX_RECORD_LENGTH;
const ESCAPE_PATTERN = /_x([\da-f]{4})_/gi;
const PREFIX_PATTERN = /<(\/?)[\w.-]+:/g;
const CDATA_PATTERN = /<!\[CDATA\[([^]*?)\]\]>/g;
const PLAIN_STRING_PATTERN = /^(?:<is>)?<t(?: [^>]*)?>([^<]*)<\/t>(?:<\/is>)?$/;
const RUN_PATTERN = /<rPh[\s>][^]*?<\/rPh>|<t(?:\s[^>]*)?>([^<]*)<\/t>/g;

/** Decodes entities, which saxen would truncate to 16 bits, and the `_x000D_` escapes of OOXML. */
export function decodeXmlText(rawText) {
  let text = rawText.includes('&') ? require('entities').decodeXML(rawText) : rawText;
  if (text.includes('_x')) {
    text = removeNulCharacters(
      text.replace(ESCAPE_PATTERN, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    );
  }
  return text.includes('\r') ? text.replace(/\r\n/g, '\n') : text;
}

/** Returns the text of a plain or rich string (`<si>` or `<is>`), without its phonetic guide. */
export function parseStringContent(xml) {
  const plainText = PLAIN_STRING_PATTERN.exec(xml)?.[1];
  return decodeXmlText(plainText ?? Array.from(xml.matchAll(RUN_PATTERN), (run) => run[1] ?? '').join(''));
}

function checkElementLength(xml, path) {
  if (xml.length > MAX_ELEMENT_LENGTH) {
    throw new AppError('RECORD_TOO_LARGE', `an element of ${path} exceeds ${MAX_ELEMENT_LENGTH} characters`);
  }
}

/** Yields `{ xml, progress }` for the part at `path`, never cut inside a tag. */
function* readXmlSlices(archive, path) {
  const decoder = createTextDecoder('utf-8');
  let remainder = '';
  for (const { bytes, progress } of archive.readEntry(path)) {
    const xml = remainder + decoder.decode(bytes, { stream: true });
    const endIndex = progress === 1 ? xml.length : Math.max(0, xml.lastIndexOf('<'));
    remainder = xml.slice(endIndex);
    checkElementLength(remainder, path);
    yield { xml: xml.slice(0, endIndex), progress };
  }
}

const escapeCdata = (_, text) => require('entities').escapeText(text);

/**
 * Yields `{ xml, progress }` with whole `itemName` elements of the list `listName`, free of namespace
 * prefixes and CDATA. Rows and strings are so regular that one pattern reads them, which in Hermes is
 * much faster than a SAX parser.
 */
export function* readListSlices(archive, path, listName, itemName) {
  let hasPrefixes = false;
  let remainder = '';
  for (const slice of readXmlSlices(archive, path)) {
    let xml = remainder + slice.xml;
    if (xml.includes('<![CDATA[')) xml = xml.replace(CDATA_PATTERN, escapeCdata);
    hasPrefixes ||= xml.includes(`:${itemName}`);
    if (hasPrefixes) xml = xml.replace(PREFIX_PATTERN, '<$1');

    // What follows the list, such as the hyperlinks of a sheet, may be large and is not needed.
    const listEndIndex = Math.max(xml.indexOf(`</${listName}>`), xml.indexOf(`<${listName}/>`));
    if (listEndIndex !== -1) {
      yield { xml: xml.slice(0, listEndIndex), progress: 1 };
      return;
    }
    const endIndex = Math.max(0, xml.lastIndexOf(`<${itemName}`));
    remainder = xml.slice(endIndex);
    checkElementLength(remainder, path);
    yield { xml: xml.slice(0, endIndex), progress: slice.progress };
  }
  if (remainder.startsWith(`<${itemName}`)) throw createDamageError(`${path} does not close ${listName}`);
}

/** Calls `handleElement(localName, getAttributes)` for each element of the part at `path`. */
export async function visitElements(archive, path, signal, handleElement) {
  const parser = new (require('saxen').Parser)();
  parser.on('openTag', (name, getAttributes) =>
    handleElement(name.slice(name.indexOf(':') + 1), getAttributes),
  );
  parser.on('error', (error) => {
    throw createDamageError(`${path} is not well-formed: ${error.message}`, error);
  });
  // saxen misreads a tag that is cut inside an attribute holding ">", so it receives whole tags.
  for (const { xml } of readXmlSlices(archive, path)) {
    parser.write(xml);
    await yieldIfDue(signal);
  }
  parser.end();
}
