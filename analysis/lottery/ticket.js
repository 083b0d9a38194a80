import { forEachRange } from '../../utils/forEachRange';
import { createDrawGenerator } from './createDrawGenerator';
import { getPools, hasBonusPool, MAX_BALL_NUMBER } from './game';
import { listMatchLevels } from './odds';

// A ticket is `{ main, bonus }`, two arrays of numbers. It has bonus numbers only when the bonus has
// a pool of its own. In a digit game a number matches only at its own index.

export const EMPTY_TICKET = { main: [], bonus: [] };

export function isTicketComplete(game, ticket) {
  return (
    ticket.main.length === game.mainPick && ticket.bonus.length === (hasBonusPool(game) ? game.bonusPick : 0)
  );
}

export function createRandomTicket(game, seed) {
  const draw = createDrawGenerator(game, seed)();
  return { main: draw.slice(0, game.mainPick), bonus: hasBonusPool(game) ? draw.slice(game.mainPick) : [] };
}

/** Returns `numbers` after the user has chosen `number`, which a second choice removes. */
export function toggleNumber(numbers, number, allowsRepeats) {
  if (allowsRepeats) return [...numbers, number];
  if (numbers.includes(number)) return numbers.filter((chosenNumber) => chosenNumber !== number);
  return [...numbers, number].sort((first, second) => first - second);
}

function createMatchCounter({ numbers, ballCount }, { pick, offset }, ticketNumbers, isOrdered) {
  const isOnTicket = Array.from({ length: MAX_BALL_NUMBER + 1 }, (_, number) =>
    ticketNumbers.includes(number),
  );
  return function countMatches(drawIndex) {
    const firstIndex = drawIndex * ballCount + offset;
    let matchCount = 0;
    for (let index = 0; index < pick; index += 1) {
      const number = numbers[firstIndex + index];
      if (isOrdered ? number === ticketNumbers[index] : isOnTicket[number]) matchCount += 1;
    }
    return matchCount;
  };
}

/**
 * Returns the match levels of `game`, each with its `count` and `expectedCount` in `draws`, and the
 * `latestDrawIndex` at which the ticket reached it.
 */
export async function checkTicket({ game, draws }, ticket, options) {
  const { main, bonus } = getPools(game);
  const bonusNumbers = game.isBonusFromMainPool ? ticket.main : ticket.bonus;
  const countMainMatches = createMatchCounter(draws, main, ticket.main, game.allowsRepeats);
  const countBonusMatches = bonus
    ? createMatchCounter(draws, bonus, bonusNumbers, game.allowsRepeats)
    : () => 0;
  const levels = listMatchLevels(game).map((level) => ({
    ...level,
    count: 0,
    expectedCount: (draws.count * Number(level.odds.matchingCount)) / Number(level.odds.totalCount),
    latestDrawIndex: null,
  }));
  const levelsByMatchCounts = Array.from({ length: main.pick + 1 }, () => []);
  for (const level of levels) levelsByMatchCounts[level.mainMatchCount][level.bonusMatchCount] = level;

  function checkRange(startIndex, endIndex) {
    for (let drawIndex = startIndex; drawIndex < endIndex; drawIndex += 1) {
      const level = levelsByMatchCounts[countMainMatches(drawIndex)][countBonusMatches(drawIndex)];
      if (level.count === 0) level.latestDrawIndex = drawIndex;
      level.count += 1;
    }
  }

  await forEachRange(draws.count, checkRange, options);
  return levels;
}
