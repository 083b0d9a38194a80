const ILLEGAL_CHARACTER_PATTERN = /[\u0000-\u001f\u007f/\\:*?"<>|%#[\]^{}`]+/g;
const RESERVED_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;
// File systems allow 255 bytes, and a code point takes up to four.
const MAX_BASE_NAME_LENGTH = 55;

/** Returns `baseName.extension`, legal on phones, on Windows and inside a `file://` URI. */
export function toSafeFileName(baseName, extension) {
  const cleanName = [...baseName.replace(ILLEGAL_CHARACTER_PATTERN, ' ').replace(/\s+/g, ' ')]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${RESERVED_NAME_PATTERN.test(cleanName) ? `_${cleanName}` : cleanName || 'Untitled'}.${extension}`;
}
