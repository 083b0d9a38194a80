import { getPools, listPoolNumbers } from './game';
import { createIndexGenerator } from './random';

const compareNumbers = (first, second) => first - second;

/**
 * Returns `generateDraw()`, which gives the next draw of `game`: its main numbers, then its bonus
 * numbers. Each part is ascending, except in a digit game. Equal seeds give equal sequences.
 */
export function createDrawGenerator(game, seed) {
  const generateIndex = createIndexGenerator(seed);
  const { main, bonus } = getPools(game);
  const mainNumbers = listPoolNumbers(main);
  const bonusNumbers = bonus && listPoolNumbers(bonus);

  function drawWithReplacement(numbers, pick) {
    return Array.from({ length: pick }, () => numbers[generateIndex(numbers.length)]);
  }

  // A partial Fisher–Yates shuffle, which leaves the numbers before `startIndex` out of the draw.
  function drawWithoutReplacement(numbers, pick, startIndex) {
    for (let index = startIndex; index < startIndex + pick; index += 1) {
      const chosenIndex = index + generateIndex(numbers.length - index);
      const number = numbers[chosenIndex];
      numbers[chosenIndex] = numbers[index];
      numbers[index] = number;
    }
    return numbers.slice(startIndex, startIndex + pick).sort(compareNumbers);
  }

  const drawNumbers = game.allowsRepeats ? drawWithReplacement : drawWithoutReplacement;

  return function generateDraw() {
    const draw = drawNumbers(mainNumbers, main.pick, 0);
    if (!bonus) return draw;
    return draw.concat(
      game.isBonusFromMainPool
        ? drawNumbers(mainNumbers, bonus.pick, main.pick)
        : drawNumbers(bonusNumbers, bonus.pick, 0),
    );
  };
}
