import { MAX_RECORD_LENGTH } from '../../utils/importLimits';
import { createTextDecoder } from './textSlices';
import { removeNulCharacters } from './workbookCells';
import { createDamageError } from './zipArchive';

const ESCAPE_PATTERN = /_x([\da-f]{4})_/gi;

/** Some writers put a namespace prefix on every element. */
export function getLocalName(name) {
  const colonIndex = name.indexOf(':');
  return colonIndex === -1 ? name : name.slice(colonIndex + 1);
}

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

/**
 * Parses the XML part at `path`, calling `onOpenTag(name, getAttributes)`, `onCloseTag(name)` and
 * `onText(rawText)`, and yields the progress after each slice.
 */
export function* parseXmlPart(archive, path, { onOpenTag, onCloseTag, onText }) {
  const parser = new (require('saxen').Parser)();
  parser.on('openTag', onOpenTag);
  if (onCloseTag) parser.on('closeTag', onCloseTag);
  if (onText) parser.on('text', onText).on('cdata', (text) => onText(text.replace(/&/g, '&amp;')));
  parser.on('error', (error) => {
    throw createDamageError(`${path} is not well-formed: ${error.message}`, error);
  });

  const decoder = createTextDecoder('utf-8');
  let remainder = '';
  for (const { bytes, progress } of archive.readEntry(path)) {
    // saxen misreads a tag that is cut inside an attribute holding ">", so it receives whole tags.
    const text = remainder + decoder.decode(bytes, { stream: true });
    const endIndex = Math.max(0, text.lastIndexOf('<'));
    parser.write(text.slice(0, endIndex));
    remainder = text.slice(endIndex);
    if (remainder.length > MAX_RECORD_LENGTH) throw createDamageError(`${path} has an oversized text node`);
    yield progress;
  }
  parser.write(remainder).end();
}

/** Collects the runs of a rich or plain string (`<si>` or `<is>`), without its phonetic guide. */
export function createStringCollector() {
  let text = '';
  let isInText = false;
  let isInPhoneticRun = false;
  return {
    openTag(name) {
      if (name === 'rPh') isInPhoneticRun = true;
      isInText = name === 't' && !isInPhoneticRun;
    },
    closeTag(name) {
      if (name === 'rPh') isInPhoneticRun = false;
      isInText = false;
    },
    addText(rawText) {
      if (isInText) text += rawText;
    },
    takeString() {
      const string = decodeXmlText(text);
      text = '';
      return string;
    },
  };
}
