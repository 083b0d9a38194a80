// A total and the two rows that it sums.
const MIN_ROW_COUNT = 3;
// A written total is often rounded to two decimals.
const SUM_TOLERANCE = 0.005;
const RELATIVE_TOLERANCE = 1e-9;
const LATIN_LABEL_PATTERN =
  /\b(?:(?:sub|grand)?tota[al]|sum(?:s|ma|me|a|ă)?(?![a-z])|som(?:me|ma|a)?\b|(?:ins)?gesamt|ergebnis|all\b|overall|razem|celkem|spolu|yhteensä|kokku|toplam|i ?alt\b|ukupno|skupaj|jumlah|kopā|viso\b|jumla|kabuuan)|összes|ogółem|łącznie|tổng/i;
const OTHER_LABEL_PATTERN =
  /итог|всего|сумм|разом|всього|усього|общо|укупно|σ[υύ]νολο|[合总總小][计計]|[总總]和|^計$|합계|총계|مجموع|جمالي|جمع|סה["״]כ|סך|कुल|योग|মোট|รวม/i;

export const isTotalLabel = (cell) => LATIN_LABEL_PATTERN.test(cell) || OTHER_LABEL_PATTERN.test(cell);

/** Whether the written `total` is `sum`, apart from rounding. */
export const equalsSum = (total, sum) =>
  Math.abs(sum - total) <= SUM_TOLERANCE + Math.abs(total) * RELATIVE_TOLERANCE;

/**
 * Follows a table's rows to tell whether the last one with a number totals those above it; notes may
 * follow it. `addRows` takes the
 * source's rows, whose `sumColumnIndexes` list their SUM formulas, and their `[cells, values]` pairs.
 */
export function createTotalsDetector(columns) {
  const sumsByIndex = new Map(columns.filter(({ type }) => type === 'number').map(({ index }) => [index, 0]));
  const numberIndexes = [...sumsByIndex.keys()];
  let rowCount = 0;
  // The last rows with a number, as `{ rowIndex, cells, values, sumColumnIndexes }`.
  let lastRows = [];

  function addRows(rows, pairs) {
    const newRows = [];
    for (let position = pairs.length - 1; position >= 0 && newRows.length < MIN_ROW_COUNT; position -= 1) {
      const [cells, values] = pairs[position];
      if (numberIndexes.every((index) => values[index] === null)) continue;
      const { sumColumnIndexes = [] } = rows[position];
      newRows.unshift({ rowIndex: rowCount + position, cells, values, sumColumnIndexes });
    }
    lastRows = [...lastRows, ...newRows].slice(-MIN_ROW_COUNT);
    rowCount += pairs.length;
    sumsByIndex.forEach((previousSum, index) => {
      let sum = previousSum;
      for (let position = 0; position < pairs.length; position += 1) sum += pairs[position][1][index];
      sumsByIndex.set(index, sum);
    });
  }

  function equalsSumAbove(value, index) {
    if (!value || !sumsByIndex.has(index)) return false;
    return equalsSum(value, sumsByIndex.get(index) - value);
  }

  function findTotalsRowIndex() {
    if (lastRows.length < MIN_ROW_COUNT) return null;
    const [previousRow, { rowIndex, cells, values, sumColumnIndexes }] = lastRows.slice(-2);
    // A column that has the formula in every row sums across, or keeps a running total.
    const hasSumFormula = sumColumnIndexes.some((index) => !previousRow.sumColumnIndexes.includes(index));
    return hasSumFormula || (cells.some(isTotalLabel) && values.some(equalsSumAbove)) ? rowIndex : null;
  }

  return { addRows, findTotalsRowIndex };
}
