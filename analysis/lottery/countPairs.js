import { forEachRange } from '../../utils/forEachRange';

/** The probability that one draw holds two given, different numbers. */
function getPairProbability({ pick, size }, allowsRepeats) {
  if (allowsRepeats) return 1 - 2 * (1 - 1 / size) ** pick + (1 - 2 / size) ** pick;
  return (pick * (pick - 1)) / (size * (size - 1));
}

/**
 * Counts the draws that hold each pair of different main numbers. Returns
 * `{ expectedCount, ranking }`, where `ranking` lists the drawn pairs as `{ low, high, count }`.
 */
export async function countPairs(draws, pool, allowsRepeats, options) {
  const { numbers, ballCount } = draws;
  const { min, pick, size } = pool;
  const counts = new Array(size * size).fill(0);
  // A digit game can hold one pair several times in a draw.
  const lastDrawIndexes = new Array(size * size).fill(-1);

  function countDraw(drawIndex) {
    const endIndex = drawIndex * ballCount + pick;
    for (let index = endIndex - pick; index < endIndex - 1; index += 1) {
      const first = numbers[index] - min;
      for (let otherIndex = index + 1; otherIndex < endIndex; otherIndex += 1) {
        const second = numbers[otherIndex] - min;
        const pairIndex = first < second ? first * size + second : second * size + first;
        if (first === second || lastDrawIndexes[pairIndex] === drawIndex) continue;
        lastDrawIndexes[pairIndex] = drawIndex;
        counts[pairIndex] += 1;
      }
    }
  }

  function countRange(startIndex, endIndex) {
    for (let drawIndex = startIndex; drawIndex < endIndex; drawIndex += 1) countDraw(drawIndex);
  }

  await forEachRange(draws.count, countRange, options);
  const pairs = [];
  counts.forEach((count, pairIndex) => {
    if (count > 0)
      pairs.push({ low: min + Math.floor(pairIndex / size), high: min + (pairIndex % size), count });
  });
  return {
    expectedCount: draws.count * getPairProbability(pool, allowsRepeats),
    ranking: pairs.sort((first, second) => second.count - first.count),
  };
}

/** Returns the numbers drawn with `number`, most often first, as `{ number, count }`. */
export function listPairedNumbers({ ranking }, number) {
  return ranking
    .filter(({ low, high }) => low === number || high === number)
    .map(({ low, high, count }) => ({ number: low === number ? high : low, count }));
}
