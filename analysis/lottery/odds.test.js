import { DEFAULT_GAME, LOTTERY_PRESETS } from '../../data/lotteryPresets';
import { getPresetGame } from '../../tests/support/lotteryFiles';
import { formatOdds, getJackpotOdds, listMatchLevels } from './odds';

test.each([
  ['Powerball', '1 in 292,201,338'],
  ['Mega Millions', '1 in 290,472,336'],
  ['EuroMillions', '1 in 139,838,160'],
  ['UK Lotto', '1 in 45,057,474'],
  ['Mega-Sena', '1 in 50,063,860'],
  ['6/49', '1 in 13,983,816'],
  ['Pick 3', '1 in 1,000'],
])('the jackpot odds of %s are %s', (presetName, expected) => {
  expect(formatOdds(getJackpotOdds(getPresetGame(presetName)))).toBe(expected);
});

test.each([
  ['Powerball', 5, 0, '1 in 11,688,053.52'],
  ['Powerball', 0, 1, '1 in 38.32'],
  ['UK Lotto', 5, 1, '1 in 7,509,579'],
  ['Pick 3', 2, 0, '1 in 37.04'],
])('%s with %i main and %i bonus matches has odds of %s', (presetName, mainCount, bonusCount, expected) => {
  const { odds } = listMatchLevels(getPresetGame(presetName)).find(
    (level) => level.mainMatchCount === mainCount && level.bonusMatchCount === bonusCount,
  );

  expect(formatOdds(odds)).toBe(expected);
});

test('odds beyond the precision of a double keep every digit', () => {
  const keno = { ...DEFAULT_GAME, mainMax: 80, mainPick: 20 };

  expect(formatOdds(getJackpotOdds(keno))).toBe('1 in 3,535,316,142,212,174,320');
});

test.each(LOTTERY_PRESETS)('the match levels of $name cover every outcome once', ({ game }) => {
  const levels = listMatchLevels(game);

  const matchingCount = levels.reduce((count, { odds }) => count + odds.matchingCount, 0n);

  expect(String(matchingCount)).toBe(String(levels[0].odds.totalCount));
});
