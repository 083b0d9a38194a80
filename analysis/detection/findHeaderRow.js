import { isEmptyMarker } from '../values';
import { parseDate } from '../values/dates';
import { isNumber } from '../values/numbers';

const MAX_TITLE_ROW_COUNT = 40;
const CONFIRMING_ROW_COUNT = 3;
const YEAR_PATTERN = /^(19|20)\d\d$/;
const DATE_LABEL_PATTERN = /^(date|day|month|time|timestamp|datum|fecha|data)$/i;

const isDate = (text) => (parseDate(text, 'dmy') ?? parseDate(text, 'mdy')) !== null;

const isValue = (text) => isEmptyMarker(text) || isNumber(text) || isDate(text);

// A wide table may name its columns by year or by date.
const isPeriod = (text) => YEAR_PATTERN.test(text) || isDate(text);

function areLabels(filledTexts) {
  // This ends the test at the first cells of most data rows.
  if (filledTexts.some((text) => isValue(text) && !isPeriod(text))) return false;
  const periodCount = filledTexts.filter(isValue).length;
  return periodCount === 0 || (periodCount > 2 && periodCount < filledTexts.length);
}

function describeRow({ index, cells }) {
  const texts = cells.map((cell) => cell.trim());
  const filledTexts = texts.filter((text) => text !== '');
  return {
    index,
    texts,
    width: filledTexts.length,
    firstColumnIndex: texts.indexOf(filledTexts[0]),
    isLabelRow: areLabels(filledTexts),
  };
}

const followsBlankRow = (rows, position) =>
  position > 0 && rows[position].index > rows[position - 1].index + 1;

/** Counts the "# …" lines above a header. One alone may be the header, as in "# of sales". */
function countCommentRows(rows) {
  const count = rows.findIndex(({ texts }) => !/^#(\s|$)/.test(texts[0]));
  return count > 1 && rows[count].isLabelRow ? count : 0;
}

/** Returns the position of the first row that is about as wide as the table. */
function skipNarrowRows(rows) {
  const widths = rows.slice(Math.floor(rows.length / 3)).map(({ width }) => width);
  const tableWidth = widths.sort((a, b) => a - b)[Math.floor(widths.length / 2)];
  const position = rows.findIndex((row, rowPosition) => {
    const nextRow = rows[rowPosition + 1];
    // The header of a pivot table leaves its corner blank.
    const hasBlankCorner =
      row.firstColumnIndex === nextRow?.firstColumnIndex + 1 && nextRow.index === row.index + 1;
    return (row.width + Number(hasBlankCorner)) * 2 > tableWidth;
  });
  if (position > MAX_TITLE_ROW_COUNT) return 0;
  if (position === 0 || rows[position].isLabelRow) return position;
  // That row holds values, so the narrow rows may be a short header and short data rows.
  let startPosition = position;
  while (startPosition > 0 && !followsBlankRow(rows, startPosition)) {
    startPosition -= 1;
    if (rows[startPosition].isLabelRow) break;
  }
  return startPosition;
}

/** Whether `row` alone labels a column of dates, as in "Date" below a preamble of "Series" and "Key". */
function labelsDatesAlone(row, dataRow, earlierRows) {
  const index = row.texts.findIndex(
    (text, columnIndex) => DATE_LABEL_PATTERN.test(text) && isDate(dataRow.texts[columnIndex] ?? ''),
  );
  const belongsToColumn = ({ texts }) => DATE_LABEL_PATTERN.test(texts[index]) || isDate(texts[index] ?? '');
  return index !== -1 && !earlierRows.some(belongsToColumn);
}

/** Whether the row at `position` is a better header than every row above it from `startPosition` on. */
function isLaterHeader(rows, startPosition, position) {
  const [row, ...dataRows] = rows.slice(position, position + 1 + CONFIRMING_ROW_COUNT);
  if (!row.isLabelRow || dataRows.some(({ isLabelRow }) => isLabelRow)) return false;
  if (dataRows[0].width * 2 <= row.width) return false;
  const earlierRows = rows.slice(startPosition, position);
  if (labelsDatesAlone(row, dataRows[0], earlierRows)) return true;
  const isSetApart = followsBlankRow(rows, position) && !followsBlankRow(rows, position + 1);
  const isWidest = earlierRows.every(({ width }) => width < row.width);
  const hasEarlierData = earlierRows.some(({ isLabelRow }) => !isLabelRow);
  return hasEarlierData ? isSetApart && isWidest : isSetApart || (isWidest && earlierRows.length > 1);
}

/**
 * Returns the position in `sampleRows` at which the table starts, below any title rows. Each row is
 * `{ index, cells }` with cell text; a gap between indexes stands for blank rows.
 */
export function findHeaderRow(sampleRows) {
  const rows = sampleRows.slice(0, 2 * MAX_TITLE_ROW_COUNT).map(describeRow);
  const commentCount = countCommentRows(rows);
  if (commentCount > 0) return commentCount;
  const startPosition = skipNarrowRows(rows);
  for (
    let position = startPosition + 1;
    position < Math.min(rows.length - 1, MAX_TITLE_ROW_COUNT);
    position += 1
  ) {
    if (isLaterHeader(rows, startPosition, position)) return position;
  }
  return startPosition;
}
