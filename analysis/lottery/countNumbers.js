import { forEachRange } from '../../utils/forEachRange';
import { listPoolNumbers } from './game';

// Two standard deviations hold about 95% of the counts of a fair draw.
const USUAL_DEVIATION_COUNT = 2;

function getUsualRange(drawCount, { pick, size }, allowsRepeats) {
  const [trialCount, probability] = allowsRepeats ? [drawCount * pick, 1 / size] : [drawCount, pick / size];
  const mean = trialCount * probability;
  const margin = USUAL_DEVIATION_COUNT * Math.sqrt(mean * (1 - probability));
  return {
    min: Math.max(0, Math.round(mean - margin)),
    max: Math.min(trialCount, Math.round(mean + margin)),
  };
}

/**
 * Returns `{ pool, expectedCount, usualRange, entries, ranking }`. An entry is
 * `{ number, count, rank, gap, longestGap }`, where a gap counts draws without the number and `gap`
 * is null if it was never drawn. `entries` is in number order and `ranking` most drawn first.
 */
export async function countNumbers(draws, pool, allowsRepeats, options) {
  const { numbers, ballCount } = draws;
  const { min, pick, offset, size } = pool;
  const entries = listPoolNumbers(pool).map((number) => ({
    number,
    count: 0,
    rank: 1,
    gap: null,
    longestGap: 0,
  }));
  const previousDrawIndexes = new Array(size).fill(-1);

  function countRange(startIndex, endIndex) {
    for (let drawIndex = startIndex; drawIndex < endIndex; drawIndex += 1) {
      const firstIndex = drawIndex * ballCount + offset;
      for (let index = firstIndex; index < firstIndex + pick; index += 1) {
        const entryIndex = numbers[index] - min;
        const entry = entries[entryIndex];
        const gap = drawIndex - previousDrawIndexes[entryIndex] - 1;
        if (entry.count === 0) entry.gap = gap;
        if (gap > entry.longestGap) entry.longestGap = gap;
        entry.count += 1;
        previousDrawIndexes[entryIndex] = drawIndex;
      }
    }
  }

  await forEachRange(draws.count, countRange, options);
  entries.forEach((entry, index) => {
    entry.longestGap = Math.max(entry.longestGap, draws.count - previousDrawIndexes[index] - 1);
    entry.rank += entries.filter(({ count }) => count > entry.count).length;
  });
  return {
    pool,
    expectedCount: (draws.count * pick) / size,
    usualRange: getUsualRange(draws.count, pool, allowsRepeats),
    entries,
    ranking: [...entries].sort((first, second) => second.count - first.count),
  };
}

/** Returns `entries` with the longest absent number first. */
export function sortByGap(entries) {
  const getGap = ({ gap }) => gap ?? Number.MAX_SAFE_INTEGER;
  return [...entries].sort((first, second) => getGap(second) - getGap(first));
}

/** The mean count of draws between two that hold a given number. */
export function getExpectedGap({ pick, size }, allowsRepeats) {
  const probability = allowsRepeats ? 1 - (1 - 1 / size) ** pick : pick / size;
  return 1 / probability - 1;
}
