import { sum } from 'd3-array';
import fc from 'fast-check';

import { runInHermes } from '../../bench/support/runInHermes';
import { DEFAULT_GAME, LOTTERY_PRESETS } from '../../data/lotteryPresets';
import { generateDraws, getPresetGame } from '../../tests/support/lotteryFiles';
import { getPools, listPoolNumbers } from './game';

const powerball = getPresetGame('Powerball');

// Users keep seeds, so these draws must stay the same in every release.
test.each([
  ['Powerball', 'plotsheet', '3 11 35 40 42 18 | 3 26 35 37 66 5 | 6 34 47 65 66 17'],
  ['EuroMillions', 'étoile ⭐', '10 33 37 42 43 1 6 | 12 19 24 28 41 5 8 | 6 21 31 45 49 5 7'],
  ['UK Lotto', 'plotsheet', '15 23 29 39 50 59 11 | 2 11 16 37 56 57 17 | 1 8 27 43 44 45 52'],
  ['Pick 3', 'plotsheet', '0 1 2 | 5 5 5 | 1 8 5'],
])('%s with the seed "%s" gives the pinned draws', (presetName, seed, expected) => {
  const draws = generateDraws(getPresetGame(presetName), 3, seed);

  expect(draws.map((draw) => draw.join(' ')).join(' | ')).toBe(expected);
});

test('the last of 10,000 draws is the pinned one', () => {
  expect(generateDraws(powerball, 10_000, 'plotsheet')[9_999]).toEqual([1, 26, 41, 50, 61, 7]);
});

test('the Hermes VM gives the same draws as Node for every preset', () => {
  const output = runInHermes(`
    import { createDrawGenerator } from './analysis/lottery/createDrawGenerator';
    import { LOTTERY_PRESETS } from './data/lotteryPresets';
    const listDraws = ({ game }) => Array.from({ length: 1000 }, createDrawGenerator(game, 'étoile ⭐'));
    console.log(JSON.stringify(LOTTERY_PRESETS.map(listDraws)));
  `);

  expect(JSON.parse(output)).toEqual(
    LOTTERY_PRESETS.map(({ game }) => generateDraws(game, 1000, 'étoile ⭐')),
  );
});

test('another seed gives other draws', () => {
  expect(generateDraws(powerball, 5, 'a')).not.toEqual(generateDraws(powerball, 5, 'b'));
});

test('any pool gives distinct numbers within it, a bonus from that pool included', () => {
  const smallCount = fc.integer({ min: 0, max: 5 });
  const pickCount = fc.integer({ min: 1, max: 30 });

  fc.assert(
    fc.property(
      fc.string(),
      smallCount,
      pickCount,
      smallCount,
      fc.nat(100),
      (seed, mainMin, mainPick, bonusPick, spareCount) => {
        const mainMax = mainMin + mainPick + bonusPick + spareCount - 1;
        const game = { ...DEFAULT_GAME, mainMin, mainMax, mainPick, bonusPick, isBonusFromMainPool: true };
        for (const draw of generateDraws(game, 10, seed)) {
          expect(new Set(draw).size).toBe(mainPick + bonusPick);
          expect(draw.filter((number) => number < mainMin || number > mainMax)).toEqual([]);
        }
      },
    ),
  );
});

describe('a chi-square test of 10,000 draws', () => {
  // The bounds are the 0.1% and 99.9% points for `size - 1` degrees of freedom.
  test.each([
    ['Powerball', 'main', 37.6, 109.8],
    ['Powerball', 'bonus', 8.6, 52.6],
    ['UK Lotto', 'bonus', 30.3, 97.0],
    ['Pick 3', 'main', 1.2, 27.9],
  ])('finds the %s %s numbers uniform', (presetName, poolKey, lowerBound, upperBound) => {
    const game = getPresetGame(presetName);
    const pool = getPools(game)[poolKey];
    const numbers = generateDraws(game, 10_000).flatMap((draw) =>
      draw.slice(pool.offset, pool.offset + pool.pick),
    );
    const expectedCount = numbers.length / pool.size;
    const counts = listPoolNumbers(pool).map((number) => numbers.filter((drawn) => drawn === number).length);
    // Drawing without replacement lowers the variance of the counts by this factor.
    const varianceFactor = game.allowsRepeats ? 1 : (pool.size - pool.pick) / (pool.size - 1);

    const statistic = sum(counts, (count) => (count - expectedCount) ** 2) / expectedCount / varianceFactor;

    expect(statistic).toBeGreaterThan(lowerBound);
    expect(statistic).toBeLessThan(upperBound);
  });
});
