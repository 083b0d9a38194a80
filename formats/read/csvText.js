import Papa from 'papaparse';

const QUOTED_FIELD_START = '"[^"]*(?:""[^"]*)*';

/**
 * Rewrites two departures from RFC 4180 that have one reading: spaces before an opening quote, and a
 * field that starts with a quoted phrase (`"Ace" of spades`).
 */
function normalizeQuotes(text, delimiter) {
  const boundary = `[${delimiter}\\n]`;
  const pattern = new RegExp(
    `(^|${boundary})(?: *(${QUOTED_FIELD_START}(?:"(?= *(?:${boundary}|$))|$))|("[^${delimiter}\\n]*))`,
    'g',
  );
  return text.replace(pattern, (match, prefix, quotedField, field) => {
    if (quotedField) return prefix + quotedField;
    const parts = field.split('"');
    return parts.length % 2 === 1 ? `${prefix}"${parts.join('""')}"` : match;
  });
}

/**
 * Returns the rows of `text` if every field is quoted and none holds a quote, and otherwise null. Papa
 * Parse runs a regular expression on each quoted field, which is slow in Hermes.
 */
function splitQuotedRecords(text, delimiter) {
  if (text.length < 3 || !text.startsWith('"') || !text.endsWith('"\n')) return null;
  const rows = [];
  for (const record of text.slice(1, -2).split('"\n"')) {
    const cells = record.split(`"${delimiter}"`);
    if (cells.join('').includes('"')) return null;
    rows.push(cells);
  }
  return rows;
}

/**
 * Parses `text`, whose lines end in "\n", into `{ rows, error, text, remainder }`. Unless `isFinal`,
 * an incomplete last record is left in `remainder`. `error.index` is an index into the returned `text`.
 */
export function parseCsvText(text, delimiter, isFinal) {
  const quotedRows = splitQuotedRecords(text, delimiter);
  if (quotedRows) return { rows: quotedRows, error: undefined, text, remainder: '' };
  // `Papa.parse` guesses the line end in quadratic time, and its own chunking recurses.
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  function parseRecords(input) {
    const { data, errors, meta } = parser.parse(input, 0, !isFinal);
    return { rows: data, error: errors[0], text: input, remainder: input.slice(meta.cursor) };
  }
  const result = text.includes(' "') ? null : parseRecords(text);
  return result && !result.error ? result : parseRecords(normalizeQuotes(text, delimiter));
}
