import { getPools } from './game';

// Counts are BigInts: the 20 of 80 of keno has more outcomes than a double can hold exactly.

function countCombinations(size, pick) {
  if (pick < 0 || pick > size) return 0n;
  let count = 1n;
  for (let index = 1; index <= pick; index += 1)
    count = (count * BigInt(size - pick + index)) / BigInt(index);
  return count;
}

function computePower(base, exponent) {
  return Array.from({ length: exponent }).reduce((product) => product * BigInt(base), 1n);
}

/** Counts the tickets of one pool, and those of them that match `matchCount` numbers of a draw. */
function countPoolTickets({ size, pick }, matchCount, allowsRepeats) {
  const missCount = pick - matchCount;
  const missWayCount = allowsRepeats
    ? computePower(size - 1, missCount)
    : countCombinations(size - pick, missCount);
  return {
    matchingCount: countCombinations(pick, matchCount) * missWayCount,
    totalCount: allowsRepeats ? computePower(size, pick) : countCombinations(size, pick),
  };
}

/** Returns the probability of exactly these match counts as the fraction `{ matchingCount, totalCount }`. */
function getMatchOdds(game, mainMatchCount, bonusMatchCount) {
  const { main, bonus } = getPools(game);
  const mainTickets = countPoolTickets(main, mainMatchCount, game.allowsRepeats);
  if (!bonus) return mainTickets;
  if (game.isBonusFromMainPool) {
    // The ticket has no bonus numbers of its own: its main numbers can match the bonus balls.
    const matchingCount =
      countCombinations(main.pick, mainMatchCount) *
      countCombinations(bonus.pick, bonusMatchCount) *
      countCombinations(main.size - main.pick - bonus.pick, main.pick - mainMatchCount - bonusMatchCount);
    return { matchingCount, totalCount: mainTickets.totalCount };
  }
  const bonusTickets = countPoolTickets(bonus, bonusMatchCount, game.allowsRepeats);
  return {
    matchingCount: mainTickets.matchingCount * bonusTickets.matchingCount,
    totalCount: mainTickets.totalCount * bonusTickets.totalCount,
  };
}

/** Lists every possible `{ mainMatchCount, bonusMatchCount, odds }`, the jackpot first. */
export function listMatchLevels(game) {
  const levels = [];
  for (let mainMatchCount = game.mainPick; mainMatchCount >= 0; mainMatchCount -= 1) {
    for (let bonusMatchCount = game.bonusPick; bonusMatchCount >= 0; bonusMatchCount -= 1) {
      const odds = getMatchOdds(game, mainMatchCount, bonusMatchCount);
      if (odds.matchingCount > 0n) levels.push({ mainMatchCount, bonusMatchCount, odds });
    }
  }
  return levels;
}

export function getJackpotOdds(game) {
  return getMatchOdds(game, game.mainPick, game.isBonusFromMainPool ? 0 : game.bonusPick);
}

/** Gives "1 in 292,201,338", or "1 in 38.32" for odds that are not a whole number. */
export function formatOdds({ matchingCount, totalCount }) {
  const hundredths = String((totalCount * 200n + matchingCount) / (matchingCount * 2n));
  const wholePart = hundredths.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `1 in ${wholePart}${totalCount % matchingCount === 0n ? '' : `.${hundredths.slice(-2)}`}`;
}
