// SQLite's LIKE ignores case only in ASCII, so `contains` is a GLOB that lists every case of each
// letter. That is slow, so a LIKE over the row's JSON first rejects most rows.

// Case pairs that `toLowerCase` and `toUpperCase` miss: Turkish i, Greek final sigma and sharp s.
const EXTRA_CASE_VARIANTS = new Map([
  ['i', 'İ'],
  ['I', 'İı'],
  ['İ', 'iI'],
  ['σ', 'ς'],
  ['Σ', 'ς'],
  ['ς', 'σ'],
  ['ß', 'ẞ'],
]);
const GLOB_WILDCARDS = new Set('*?[');
const JSON_ESCAPED_PATTERN = /["\\\u0000-\u001f]/;

const isAscii = (character) => character < '\u0080';

function listCaseVariants(character) {
  const mappings = [character.toLowerCase(), character.toUpperCase()].filter(
    (mapping) => [...mapping].length === 1,
  );
  return [...new Set([character, ...mappings, ...(EXTRA_CASE_VARIANTS.get(character) ?? '')])];
}

function toGlobToken(character) {
  const variants = listCaseVariants(character);
  return variants.length > 1 || GLOB_WILDCARDS.has(character) ? `[${variants.join('')}]` : character;
}

// The LIKE may match too much, never too little, so its own wildcards need no escape.
function toLikeToken(character) {
  if (JSON_ESCAPED_PATTERN.test(character)) return '%';
  const variants = listCaseVariants(character);
  return variants.length === 1 || variants.every(isAscii) ? character : '_';
}

function buildPatterns(text) {
  const characters = [...text.trim()];
  return [`%${characters.map(toLikeToken).join('')}%`, `*${characters.map(toGlobToken).join('')}*`];
}

/** A predicate for rows whose `cellSql` contains the trimmed `text` literally, in any case. */
export function buildCellContainsSql(cellSql, text) {
  return { sql: `cells LIKE ? AND ${cellSql} GLOB ?`, parameters: buildPatterns(text) };
}

/** The same for any cell of the row. `json_each` keeps the expression's depth constant. */
export function buildRowContainsSql(text) {
  return {
    sql: 'cells LIKE ? AND EXISTS (SELECT 1 FROM json_each(cells) AS cell WHERE cell.value GLOB ?)',
    parameters: buildPatterns(text),
  };
}
