import { sum } from 'd3-array';

import { forEachRange } from '../../utils/forEachRange';
import { MAX_BALL_NUMBER } from './game';

// The log-probability that a ball is one particular mistyped number.
const MISTAKE_LOG_PROBABILITY = Math.log(1e-6);
const MIN_MISTAKE_LIMIT = 5;
const MAX_MISTAKES_PER_DRAW = 0.01;
// Divided by the draw count, the probability below which a run of low draws is not chance.
const CHANGE_PROBABILITY = 1e-5;
const MIN_RUN_DRAW_COUNT = 10;

/**
 * Returns the most likely `{ min, max }` for `counts`, indexed by number. A few stray numbers are
 * likelier to be mistakes than to belong to a pool whose other high numbers were never drawn.
 */
function fitPool(counts, drawCount) {
  const totalCount = sum(counts);
  const mistakeLimit = Math.max(MIN_MISTAKE_LIMIT, drawCount * MAX_MISTAKES_PER_DRAW);
  let best = { min: 0, max: MAX_BALL_NUMBER, score: -Infinity };
  for (const min of [1, 0]) {
    let insideCount = counts[min];
    for (let max = min + 1; max <= MAX_BALL_NUMBER; max += 1) {
      insideCount += counts[max];
      const mistakeCount = totalCount - insideCount;
      const score = mistakeCount * MISTAKE_LOG_PROBABILITY - insideCount * Math.log(max - min + 1);
      if (mistakeCount <= mistakeLimit && score > best.score) best = { min, max, score };
    }
  }
  return { min: best.min, max: best.max };
}

/**
 * Finds the least likely run of consecutive draws that all stay below the top of the pool. This is
 * the largest-rectangle search: `stack` holds the open runs, whose highest numbers descend.
 */
async function findLowestRun(highestNumbers, { min, max }, pick, options) {
  const stack = [{ startIndex: 0, highestNumber: Infinity }];
  let lowestRun = { logProbability: 0 };

  function closeRuns(endIndex, highestNumber) {
    let startIndex = endIndex;
    while (stack[stack.length - 1].highestNumber <= highestNumber) {
      const run = stack.pop();
      startIndex = run.startIndex;
      if (endIndex - startIndex < MIN_RUN_DRAW_COUNT) continue;
      const share = (Math.max(min, run.highestNumber) - min + 1) / (max - min + 1);
      const logProbability = (endIndex - startIndex) * pick * Math.log(share);
      if (logProbability < lowestRun.logProbability) lowestRun = { startIndex, endIndex, logProbability };
    }
    stack.push({ startIndex, highestNumber });
  }

  function scanRange(startIndex, endIndex) {
    // A number above the pool is a mistake, and must not end a run.
    for (let index = startIndex; index < endIndex; index += 1) {
      closeRuns(index, highestNumbers[index] > max ? min : highestNumbers[index]);
    }
  }

  await forEachRange(highestNumbers.length, scanRange, options);
  closeRuns(highestNumbers.length, max);
  return lowestRun;
}

/**
 * Estimates a pool from the `pick` numbers at `offset` in the newest `drawCount` of `draws`. Returns
 * `{ min, max, stableDrawCount }`. If the pool has changed, `stableDrawCount` is below `drawCount`,
 * and only that many of the newest draws can share one pool.
 */
export async function estimatePool({ numbers, ballCount }, { pick, offset }, drawCount, options) {
  const counts = new Array(MAX_BALL_NUMBER + 1).fill(0);
  const highestNumbers = new Uint8Array(drawCount);

  function countRange(startIndex, endIndex) {
    for (let drawIndex = startIndex; drawIndex < endIndex; drawIndex += 1) {
      const firstIndex = drawIndex * ballCount + offset;
      let highestNumber = 0;
      for (let index = firstIndex; index < firstIndex + pick; index += 1) {
        const number = numbers[index];
        counts[number] += 1;
        if (number > highestNumber) highestNumber = number;
      }
      highestNumbers[drawIndex] = highestNumber;
    }
  }

  await forEachRange(drawCount, countRange, options);
  const pool = fitPool(counts, drawCount);
  const run = await findLowestRun(highestNumbers, pool, pick, options);
  const hasChanged = run.logProbability < Math.log(CHANGE_PROBABILITY / drawCount);
  // A run of the newest draws means that the pool shrank, and an older run that it grew.
  return { ...pool, stableDrawCount: hasChanged ? run.startIndex || run.endIndex : drawCount };
}
