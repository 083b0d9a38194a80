const MIN_SUMMED_ROW_COUNT = 2;
// A written total is often rounded to two decimals.
const SUM_TOLERANCE = 0.005;
const RELATIVE_TOLERANCE = 1e-9;
const LATIN_LABEL_PATTERN =
  /\b(?:(?:sub|grand)?tota[al]|sum(?:s|ma|me|a|ă)?(?![a-z])|som(?:me|ma|a)?\b|(?:ins)?gesamt|ergebnis|all\b|overall|razem|celkem|spolu|yhteensä|kokku|toplam|i ?alt\b|ukupno|skupaj|jumlah|kopā|viso\b|jumla|kabuuan)|összes|ogółem|łącznie|tổng/i;
const OTHER_LABEL_PATTERN =
  /итог|всего|сумм|разом|всього|усього|общо|укупно|σ[υύ]νολο|[合总總小][计計]|[总總]和|^計$|합계|총계|مجموع|جمالي|جمع|סה["״]כ|סך|कुल|योग|মোট|รวม/i;

const isTotalLabel = (cell) => LATIN_LABEL_PATTERN.test(cell) || OTHER_LABEL_PATTERN.test(cell);

/**
 * Whether a table's last row totals the rows above it. `lastRow` is `{ cells, values, sumColumnIndexes }`,
 * the last of which lists its SUM formulas, and `sums` holds each numeric column's sum over all rows.
 */
export function isTotalsRow({ lastRow, previousRow, sums, rowCount }) {
  if (rowCount <= MIN_SUMMED_ROW_COUNT) return false;
  // A column that has the formula in every row sums across, or keeps a running total.
  if (lastRow.sumColumnIndexes?.some((index) => !previousRow.sumColumnIndexes?.includes(index))) return true;
  const equalsSumAbove = (value, index) =>
    typeof value === 'number' &&
    value !== 0 &&
    Math.abs(sums[index] - value - value) <= SUM_TOLERANCE + Math.abs(value) * RELATIVE_TOLERANCE;
  return lastRow.cells.some(isTotalLabel) && lastRow.values.some(equalsSumAbove);
}
