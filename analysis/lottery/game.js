import { LOTTERY_PRESETS } from '../../data/lotteryPresets';

export const MAX_BALL_NUMBER = 150;
export const MAX_MAIN_PICK = 30;
export const MAX_BONUS_PICK = 5;
export const MAX_DIGIT = 9;

const createPool = (min, max, pick, offset) => ({ min, max, pick, offset, size: max - min + 1 });

/**
 * Returns `{ main, bonus }`, each `{ min, max, size, pick, offset }`. `bonus` is null without one.
 * A draw is an array of its main numbers, then its bonus numbers; `offset` is where a pool's start.
 */
export function getPools(game) {
  const { mainMin, mainMax, mainPick, bonusMin, bonusMax, bonusPick, isBonusFromMainPool } = game;
  const [min, max] = isBonusFromMainPool ? [mainMin, mainMax] : [bonusMin, bonusMax];
  return {
    main: createPool(mainMin, mainMax, mainPick, 0),
    bonus: bonusPick > 0 ? createPool(min, max, bonusPick, mainPick) : null,
  };
}

export function getBallCount(game) {
  return game.mainPick + game.bonusPick;
}

export function hasBonusPool(game) {
  return game.bonusPick > 0 && !game.isBonusFromMainPool;
}

export function listPoolNumbers({ min, size }) {
  return Array.from({ length: size }, (_, index) => min + index);
}

/** Gives "5 of 1–69 + 1 of 1–26". The text is distinct for distinct rules. */
export function describeGame(game) {
  const { main, bonus } = getPools(game);
  const describePool = ({ min, max, pick }) => `${pick} of ${min}–${max}`;
  const parts = [describePool(main)];
  if (bonus) parts.push(game.isBonusFromMainPool ? `${bonus.pick} bonus` : describePool(bonus));
  return parts.join(' + ') + (game.allowsRepeats ? ', with repeats' : '');
}

export function isSameGame(game, otherGame) {
  return describeGame(game) === describeGame(otherGame);
}

export function findPreset(game) {
  return LOTTERY_PRESETS.find((preset) => isSameGame(preset.game, game));
}

export function getGameName(game) {
  return findPreset(game)?.name ?? 'Custom lottery';
}
