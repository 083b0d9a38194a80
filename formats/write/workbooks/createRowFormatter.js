import { escapeMarkup } from '../escapeMarkup';
import { checkSheetText, ERROR_CODES, formatColumnLetters, protectEscapeSequences } from './sheetLayout';

// Compression takes most of the time, in proportion to the length of the XML. So a cell has a
// reference only after a gap, and short texts are shared, up to a count that keeps memory flat.
const MAX_SHARED_STRING_COUNT = 10_000;
const MAX_SHARED_STRING_LENGTH = 100;

const NEEDS_ESCAPING_PATTERN = /[&<>_\u0000-\u001f\ufffe\uffff]|^ | $/;
// XML cannot hold these, and its parsers turn a carriage return into a line feed.
const CONTROL_CHARACTERS_PATTERN = /[\u0000-\u0008\u000b-\u001f\ufffe\uffff]/g;

const escapeControlCharacter = (character) => `_x${character.charCodeAt(0).toString(16).padStart(4, '0')}_`;

export function formatTextElement(text) {
  if (!NEEDS_ESCAPING_PATTERN.test(text)) return `<t>${text}</t>`;
  const storableText = protectEscapeSequences(text).replace(
    CONTROL_CHARACTERS_PATTERN,
    escapeControlCharacter,
  );
  return `<t xml:space="preserve">${escapeMarkup(storableText)}</t>`;
}

/** Formats the rows of one XLSX file, and collects the strings and number formats that they refer to. */
export function createRowFormatter() {
  const tailsBySharedString = new Map();
  // Style 0 is the default.
  const styleIndexesByFormat = new Map();

  // A tail is what follows "<c" and the optional reference.
  function formatTextTail(text) {
    const sharedTail = tailsBySharedString.get(text);
    if (sharedTail) return sharedTail;
    if (tailsBySharedString.size >= MAX_SHARED_STRING_COUNT || text.length > MAX_SHARED_STRING_LENGTH) {
      return ` t="inlineStr"><is>${formatTextElement(text)}</is></c>`;
    }
    const tail = ` t="s"><v>${tailsBySharedString.size}</v></c>`;
    tailsBySharedString.set(text, tail);
    return tail;
  }

  function formatTail(cell) {
    if (typeof cell === 'number') return `><v>${cell}</v></c>`;
    if (typeof cell === 'string') return formatTextTail(cell);
    if (typeof cell === 'boolean') return ` t="b"><v>${Number(cell)}</v></c>`;
    if (cell.error)
      return ERROR_CODES.has(cell.error) ? ` t="e"><v>${cell.error}</v></c>` : formatTextTail(cell.error);
    if (!styleIndexesByFormat.has(cell.format))
      styleIndexesByFormat.set(cell.format, styleIndexesByFormat.size + 1);
    return ` s="${styleIndexesByFormat.get(cell.format)}"><v>${cell.value}</v></c>`;
  }

  function formatRow({ index, cells }, sheetName) {
    let xml = `<row r="${index + 1}">`;
    let nextColumnIndex = 0;
    for (let columnIndex = 0; columnIndex < cells.length; columnIndex += 1) {
      const cell = cells[columnIndex];
      if (cell === null) continue;
      if (typeof cell === 'string') checkSheetText('xlsx', cell, sheetName, index, columnIndex);
      const head =
        columnIndex === nextColumnIndex ? '<c' : `<c r="${formatColumnLetters(columnIndex)}${index + 1}"`;
      xml += head + formatTail(cell);
      nextColumnIndex = columnIndex + 1;
    }
    return `${xml}</row>`;
  }

  return {
    formatRow,
    listSharedStrings: () => [...tailsBySharedString.keys()],
    listNumberFormats: () => [...styleIndexesByFormat.keys()],
  };
}
