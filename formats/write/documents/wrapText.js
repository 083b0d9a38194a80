// The printer cannot report where it breaks lines, so they are broken here. Widths are in em and err
// on the wide side of Arial, Helvetica and Roboto.

export const BOLD_WIDTH_FACTOR = 1.1;

const DEFAULT_ASCII_WIDTH = 0.57;
const ASCII_WIDTH_CLASSES = [
  [" ijlI.,:;'|!", 0.29],
  ['ftr()[]{}/\\-`"*', 0.39],
  ['BEFPSTXYZ&#+<=>~', 0.68],
  ['ACDGHKNOQRUVw', 0.77],
  ['mMW%@', 0.98],
];
const ASCII_WIDTHS = Array.from(
  { length: 128 },
  (_, code) =>
    ASCII_WIDTH_CLASSES.find(([characters]) => characters.includes(String.fromCharCode(code)))?.[1] ??
    DEFAULT_ASCII_WIDTH,
);
const SPACE_CODE = 32;
const LINE_BREAK_PATTERN = /\r\n|[\n\r]/;

// A combining mark or a low surrogate has no width, so no line starts with one.
function getCodeUnitWidth(code) {
  if (code < 0x80) return ASCII_WIDTHS[code];
  if (code >= 0x300 && code < 0x370) return 0;
  if (code < 0x900) return 0.76;
  if (code >= 0xd800 && code < 0xe000) return code < 0xdc00 ? 1.3 : 0;
  return 1.02;
}

export function measureText(text) {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) width += getCodeUnitWidth(text.charCodeAt(index));
  return width;
}

function wrapLine(text, maxWidth) {
  const lines = [];
  let lineStart = 0;
  let wordStart = 0;
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    const codeUnitWidth = getCodeUnitWidth(code);
    width += codeUnitWidth;
    if (code === SPACE_CODE) wordStart = index + 1;
    // A word that moves to the next line may be too long for that line too.
    while (width > maxWidth && code !== SPACE_CODE && codeUnitWidth > 0 && index > lineStart) {
      const lineEnd = wordStart > lineStart ? wordStart : index;
      lines.push(text.slice(lineStart, lineEnd).trimEnd());
      lineStart = lineEnd;
      width = measureText(text.slice(lineStart, index + 1));
    }
  }
  lines.push(text.slice(lineStart));
  return lines;
}

export function splitLines(text) {
  return text.split(LINE_BREAK_PATTERN);
}

/** Breaks `text` into lines of at most `maxWidth` em, between words where it can. */
export function wrapText(text, maxWidth) {
  if (!LINE_BREAK_PATTERN.test(text)) return wrapLine(text, maxWidth);
  return splitLines(text).flatMap((line) => wrapLine(line, maxWidth));
}
