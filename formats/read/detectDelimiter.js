import { isNumber } from '../../analysis/values/numbers';
import { isFilledCell } from './workbookCells';

// A tie goes to the earlier delimiter, because cell text holds the later ones more often.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 60;
const SAMPLE_CELL_COUNT = 20;
// What a quoted field holds is no evidence for any delimiter.
const QUOTED_FIELD_PATTERN = /(^|[\t;|,\n]) *"[^"]*(?:""[^"]*)*(?:"|$)/g;

const holdsDelimiter = (cell) => /[\t;|,]/.test(cell) && !isNumber(cell);

function countMostCommon(values) {
  const countsByValue = new Map();
  for (const value of values) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  return Math.max(...countsByValue.values());
}

/** Scores a delimiter by the rows that it splits, evenly, into cells that hold no other delimiter. */
function scoreDelimiter(lines, delimiter) {
  const rows = lines.map((line) => line.split(delimiter)).filter((cells) => cells.some(isFilledCell));
  const splitRows = rows.filter((cells) => cells.length > 1);
  const tableRowCount = rows.length - rows.indexOf(splitRows[0]);
  if (splitRows.length < Math.max(1, Math.min(2, rows.length), tableRowCount / 2)) return 0;
  const evenRowCount = countMostCommon(splitRows.map((cells) => cells.length));
  const cleanRows = splitRows.filter((cells) => !cells.slice(0, SAMPLE_CELL_COUNT).some(holdsDelimiter));
  return splitRows.length + evenRowCount + cleanRows.length;
}

/** Whether the commas in `lines` belong to the numbers or the occasional sentences of a single column. */
function isSingleColumn([header, ...lines], isCommaRare) {
  const commaLines = lines.filter((line) => line.includes(','));
  if (header.trim() === '' || header.includes(',') || commaLines.length === 0) return false;
  return commaLines.every((line) => isNumber(line) || (isCommaRare && !/,\S/.test(line)));
}

/** Returns the delimiter of the CSV file that starts with `text`, whose lines end in "\n". */
export function detectDelimiter(text) {
  const lines = text
    .replace(QUOTED_FIELD_PATTERN, '$1text')
    .replace(/^\n+/, '')
    .split('\n', SAMPLE_ROW_COUNT);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(lines, delimiter));
  const bestScore = Math.max(...scores);
  const delimiter = bestScore > 0 ? DELIMITERS[scores.indexOf(bestScore)] : ',';
  return delimiter === ',' && isSingleColumn(lines, bestScore === 0) ? '\t' : delimiter;
}
