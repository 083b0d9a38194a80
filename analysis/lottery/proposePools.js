import { min } from 'd3-array';

import { LOTTERY_PRESETS } from '../../data/lotteryPresets';
import { DAY_MS } from '../../utils/formatDate';
import { collectDraws } from './draws';
import { estimatePool } from './estimatePool';
import { getPools, hasBonusPool, isSameGame, MAX_BALL_NUMBER } from './game';
import { createRangeFrom, FULL_RANGE } from './ranges';

const WIDEST_POOLS = {
  mainMin: 0,
  mainMax: MAX_BALL_NUMBER,
  bonusMin: 0,
  bonusMax: MAX_BALL_NUMBER,
};
const MIN_UNSEEN_TOP_PROBABILITY = 0.01;
const MAX_CHANGE_DATE_ERROR_MS = 90 * DAY_MS;
const MIN_OLDER_FORMAT_ROW_COUNT = 10;

/** Raises `pool.max` to that of a known lottery, if so few balls can have missed its top numbers. */
function roundUpMax(pool, ballCount, knownPools) {
  const isPlausible = ({ max, size }) =>
    max >= pool.max && ((pool.max - pool.min + 1) / size) ** ballCount >= MIN_UNSEEN_TOP_PROBABILITY;
  return min(knownPools.filter(isPlausible), ({ max }) => max) ?? pool.max;
}

/** Returns the `game` of the newest draws, and the `drawCount` of those that share its pools. */
async function estimateGame(layout, draws, drawCount, options) {
  const pools = getPools(layout);
  const main = await estimatePool(draws, pools.main, drawCount, options);
  const bonus = hasBonusPool(layout) ? await estimatePool(draws, pools.bonus, drawCount, options) : null;
  const stableDrawCount = Math.min(main.stableDrawCount, bonus?.stableDrawCount ?? drawCount);
  if (stableDrawCount < drawCount) return estimateGame(layout, draws, stableDrawCount, options);

  const knownPools = LOTTERY_PRESETS.map(({ game }) => game)
    .filter((game) => game.mainPick === layout.mainPick && !game.allowsRepeats)
    .map(getPools);
  const knownMainPools = knownPools.map((known) => known.main);
  const mainMax = roundUpMax(main, drawCount * layout.mainPick, knownMainPools);
  const game = { ...layout, mainMin: main.min, mainMax };
  if (!bonus) return { game, drawCount };
  const knownBonusPools = knownPools
    .filter((known) => known.main.max === mainMax && known.bonus?.pick === layout.bonusPick)
    .map((known) => known.bonus);
  const bonusMax = roundUpMax(bonus, drawCount * layout.bonusPick, knownBonusPools);
  return { game: { ...game, bonusMin: bonus.min, bonusMax }, drawCount };
}

/** The draws date a change only to within a few draws, while a preset knows the day. */
function refineStartDate(game, estimatedDate) {
  const preset = LOTTERY_PRESETS.find(
    (candidate) =>
      isSameGame(candidate.game, game) &&
      Math.abs(candidate.startDate - estimatedDate) <= MAX_CHANGE_DATE_ERROR_MS,
  );
  return preset?.startDate ?? estimatedDate;
}

/**
 * Finds a preset whose bonus pool has lately lost so few numbers that the draws alone cannot show it,
 * as that of Mega Millions went from 25 to 24.
 */
function findPresetWithSmallerBonusPool(game, { numbers, ballCount, dates }, drawCount) {
  return LOTTERY_PRESETS.find((preset) => {
    const { bonusMax } = preset.game;
    if (bonusMax >= game.bonusMax || !isSameGame(preset.game, { ...game, bonusMax })) return false;
    const olderDrawIndex = dates.findIndex((date) => date < preset.startDate);
    if (olderDrawIndex <= 0 || olderDrawIndex >= drawCount) return false;
    return numbers
      .subarray(0, olderDrawIndex * ballCount)
      .every((number, index) => index % ballCount < game.mainPick || number <= bonusMax);
  });
}

/**
 * Completes `layout` with the current pools of `table`. Returns `{ game, currentPoolsRange }`, where
 * the range leaves out the draws made under older pools, and is null if there are none.
 */
export async function proposePools(layout, table, { signal, onProgress } = {}) {
  const unchanged = { game: layout, currentPoolsRange: null };
  if (layout.allowsRepeats) return unchanged;
  const { draws } = await collectDraws(table, { ...layout, ...WIDEST_POOLS }, FULL_RANGE, {
    signal,
    onProgress,
  });
  if (draws.count === 0) return unchanged;
  const { game, drawCount } = await estimateGame(layout, draws, draws.count, { signal });

  const preset = table.dates && findPresetWithSmallerBonusPool(game, draws, drawCount);
  if (preset) return { game: preset.game, currentPoolsRange: createRangeFrom(preset.startDate) };

  const position = table.rowIndexes.indexOf(draws.rowIndexes[drawCount - 1]);
  const olderRowCount = table.isNewestFirst ? table.rowIndexes.length - 1 - position : position;
  // Many unreadable rows before the oldest draw date from a game with another count of balls.
  if (drawCount === draws.count && olderRowCount < MIN_OLDER_FORMAT_ROW_COUNT) return { ...unchanged, game };
  if (!table.dates) return { game, currentPoolsRange: { ...FULL_RANGE, skippedRowCount: olderRowCount } };
  const oldestDate = draws.dates[drawCount - 1];
  // Rows without a date count as the oldest, and a date range cannot tell them apart.
  if (oldestDate === null) return { ...unchanged, game };
  return { game, currentPoolsRange: createRangeFrom(refineStartDate(game, oldestDate)) };
}
