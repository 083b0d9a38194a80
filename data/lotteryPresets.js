/**
 * A game holds the rules of a lottery. `bonusPick` is 0 without a bonus. `bonusMin` and `bonusMax`
 * apply only to a bonus with a pool of its own. `allowsRepeats` marks a digit game.
 */
export const DEFAULT_GAME = {
  mainMin: 1,
  mainMax: 49,
  mainPick: 6,
  bonusMin: 1,
  bonusMax: 10,
  bonusPick: 0,
  isBonusFromMainPool: false,
  allowsRepeats: false,
};

/** `startDate` is the first draw under the current pools, for a lottery that has changed them. */
export const LOTTERY_PRESETS = [
  {
    name: 'Powerball',
    game: { ...DEFAULT_GAME, mainMax: 69, mainPick: 5, bonusMax: 26, bonusPick: 1 },
    startDate: Date.UTC(2015, 9, 7),
  },
  {
    name: 'Mega Millions',
    game: { ...DEFAULT_GAME, mainMax: 70, mainPick: 5, bonusMax: 24, bonusPick: 1 },
    startDate: Date.UTC(2025, 3, 8),
  },
  {
    name: 'EuroMillions',
    game: { ...DEFAULT_GAME, mainMax: 50, mainPick: 5, bonusMax: 12, bonusPick: 2 },
    startDate: Date.UTC(2016, 8, 27),
  },
  {
    name: 'UK Lotto',
    game: { ...DEFAULT_GAME, mainMax: 59, bonusPick: 1, isBonusFromMainPool: true },
    startDate: Date.UTC(2015, 9, 10),
  },
  { name: 'Mega-Sena', game: { ...DEFAULT_GAME, mainMax: 60 } },
  { name: '6/49', game: DEFAULT_GAME },
  { name: 'Pick 3', game: { ...DEFAULT_GAME, mainMin: 0, mainMax: 9, mainPick: 3, allowsRepeats: true } },
];
