const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
// XML 1.0 cannot hold the control characters and noncharacters listed here, even as references.
const SPECIAL_CHARACTER_PATTERN = /[&<>"\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/;
const SPECIAL_CHARACTERS_PATTERN = new RegExp(SPECIAL_CHARACTER_PATTERN, 'g');

/** Escapes `text` for the content or a double-quoted attribute of an HTML or XML element. */
export function escapeMarkup(text) {
  // In Hermes a test is several times faster than a replacement that finds nothing.
  if (!SPECIAL_CHARACTER_PATTERN.test(text)) return text;
  return text.replace(SPECIAL_CHARACTERS_PATTERN, (character) => ENTITIES[character] ?? '\ufffd');
}
