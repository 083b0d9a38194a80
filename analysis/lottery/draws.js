import { forEachRange } from '../../utils/forEachRange';
import { createDrawGenerator } from './createDrawGenerator';
import { createRowReader } from './createRowReader';
import { getBallCount } from './game';
import { isInRange } from './ranges';

// `draws` is `{ count, ballCount, numbers, dates, rowIndexes }`, newest first. `numbers` holds
// `ballCount` bytes per draw. Simulated draws have no `dates` and no `rowIndexes`.

export function getDraw({ numbers, ballCount }, drawIndex) {
  return Array.from(numbers.subarray(drawIndex * ballCount, (drawIndex + 1) * ballCount));
}

function storeDraw({ numbers, ballCount }, drawIndex, draw) {
  const offset = drawIndex * ballCount;
  for (let index = 0; index < ballCount; index += 1) numbers[offset + index] = draw[index];
}

function allocateDraws(game, capacity) {
  const ballCount = getBallCount(game);
  return { count: 0, ballCount, numbers: new Uint8Array(capacity * ballCount) };
}

export async function simulateDraws({ game, drawCount, seed }, options) {
  const generateDraw = createDrawGenerator(game, seed);
  const draws = { ...allocateDraws(game, drawCount), count: drawCount };
  function generateRange(startIndex, endIndex) {
    for (let index = startIndex; index < endIndex; index += 1) {
      storeDraw(draws, drawCount - 1 - index, generateDraw());
    }
  }
  await forEachRange(drawCount, generateRange, options);
  return draws;
}

/**
 * Splits the rows of `range` into `{ draws, invalidRows }`. `table` is
 * `{ rowIndexes, dates, isNewestFirst, numberFields, bonusFields }`, sorted by date in the direction
 * of `isNewestFirst`. Its rows without a date come last, and count as the oldest.
 */
export async function collectDraws(table, game, range, options) {
  const { rowIndexes, dates, isNewestFirst } = table;
  const rowCount = Math.max(0, rowIndexes.length - range.skippedRowCount);
  const firstUndatedPosition = dates?.indexOf(null) ?? -1;
  const datedRowCount = firstUndatedPosition < 0 ? rowIndexes.length : firstUndatedPosition;
  const readRow = createRowReader(table, game);
  const draws = { ...allocateDraws(game, rowCount), dates: [], rowIndexes: [] };
  const invalidRows = [];

  function collectRange(startIndex, endIndex) {
    for (let index = startIndex; index < endIndex; index += 1) {
      const position = isNewestFirst || index >= datedRowCount ? index : datedRowCount - 1 - index;
      const date = dates ? dates[position] : null;
      if (!isInRange(date, range)) continue;
      const row = readRow(position);
      if (Array.isArray(row)) {
        storeDraw(draws, draws.count, row);
        draws.dates.push(date);
        draws.rowIndexes.push(rowIndexes[position]);
        draws.count += 1;
      } else {
        invalidRows.push({ rowIndex: rowIndexes[position], date, problem: row });
      }
    }
  }

  await forEachRange(rowCount, collectRange, options);
  return { draws, invalidRows };
}
