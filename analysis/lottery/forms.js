import { DEFAULT_GAME } from '../../data/lotteryPresets';
import { formatInteger } from '../../utils/formatNumber';
import { isSameGame, MAX_BALL_NUMBER, MAX_BONUS_PICK, MAX_MAIN_PICK } from './game';
import { FULL_RANGE } from './ranges';

// A form holds the text of each field. Its parser returns `errors`, the user's message by field key.

const MAX_DRAW_COUNT = 10_000;
const MAX_SEED_LENGTH = 80;
const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([,. ]\d{3})+)$/;

/** Returns the whole number from `min` to `max` that `text` spells, or null. */
function parseWholeNumber(text, min, max) {
  const number = WHOLE_NUMBER_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
  return number >= min && number <= max ? number : null;
}

const describeLimits = (min, max) => `Enter a whole number from ${min} to ${formatInteger(max)}.`;

/** `bonusMode` is 'none', 'ownPool' or 'mainPool'. */
export function toGameForm(game) {
  const bonusSource = game.isBonusFromMainPool ? 'mainPool' : 'ownPool';
  return {
    mainMin: String(game.mainMin),
    mainMax: String(game.mainMax),
    mainPick: String(game.mainPick),
    bonusMin: String(game.bonusMin),
    bonusMax: String(game.bonusMax),
    bonusPick: String(game.bonusPick || 1),
    bonusMode: game.bonusPick > 0 ? bonusSource : 'none',
    allowsRepeats: game.allowsRepeats,
  };
}

/** Returns `{ game, errors }`. `game` is null if there is an error. */
export function parseGameForm(form) {
  const { bonusMode, allowsRepeats } = form;
  const game = { ...DEFAULT_GAME, allowsRepeats, isBonusFromMainPool: bonusMode === 'mainPool' };
  const errors = {};

  function parseField(key, min, max) {
    game[key] = parseWholeNumber(form[key], min, max);
    if (game[key] === null) errors[key] = describeLimits(min, max);
    return game[key];
  }

  // Returns the size of the pool, or null if it is invalid.
  function parsePool(minKey, maxKey) {
    const min = parseField(minKey, 0, MAX_BALL_NUMBER);
    const max = parseField(maxKey, 0, MAX_BALL_NUMBER);
    if (min === null || max === null) return null;
    if (min < max) return max - min + 1;
    errors[minKey] = 'The lowest number must be below the highest.';
    return null;
  }

  function parsePick(key, maxPick, availableCount) {
    const pick = parseWholeNumber(form[key], 1, Infinity);
    if (allowsRepeats || availableCount === null || pick <= availableCount)
      return parseField(key, 1, maxPick);
    errors[key] = `You cannot pick ${formatInteger(pick)} from a pool of ${availableCount}.`;
    return null;
  }

  const mainSize = parsePool('mainMin', 'mainMax');
  const mainPick = parsePick('mainPick', MAX_MAIN_PICK, mainSize);
  if (bonusMode === 'ownPool') parsePick('bonusPick', MAX_BONUS_PICK, parsePool('bonusMin', 'bonusMax'));
  if (bonusMode === 'mainPool') {
    parsePick('bonusPick', MAX_BONUS_PICK, mainSize && mainPick && mainSize - mainPick);
    if (allowsRepeats) errors.bonusMode = 'When numbers can repeat, the bonus needs its own pool.';
  }
  return { game: Object.keys(errors).length === 0 ? game : null, errors };
}

/** Parses a game form with `drawCount` and `seed`. Returns `{ simulation, errors }`. */
export function parseSimulationForm(form) {
  const { game, errors } = parseGameForm(form);
  const drawCount = parseWholeNumber(form.drawCount, 1, MAX_DRAW_COUNT);
  const seed = form.seed.trim();
  if (drawCount === null) errors.drawCount = describeLimits(1, MAX_DRAW_COUNT);
  if (seed === '' || seed.length > MAX_SEED_LENGTH) {
    errors.seed = `Enter a seed of 1 to ${MAX_SEED_LENGTH} characters.`;
  }
  return { simulation: Object.keys(errors).length === 0 ? { game, drawCount, seed } : null, errors };
}

export function toSimulationForm({ game, drawCount, seed }) {
  return { ...toGameForm(game), drawCount: String(drawCount), seed };
}

export function toConfigForm({ numberColumnIds, bonusColumnIds, dateColumnId, isNewestFirst, ...game }) {
  return { ...toGameForm(game), numberColumnIds, bonusColumnIds, dateColumnId, isNewestFirst };
}

/** Parses a game form with the columns of a dataset into a change of `config`. Returns `{ config, errors }`. */
export function parseConfigForm(form, config) {
  const { game, errors } = parseGameForm(form);
  const { numberColumnIds, dateColumnId, isNewestFirst } = form;
  const bonusColumnIds =
    form.bonusMode === 'none' ? [] : form.bonusColumnIds.filter((id) => !numberColumnIds.includes(id));
  if (numberColumnIds.length === 0) errors.numberColumnIds = 'Choose the columns that hold the numbers.';
  if (Object.keys(errors).length > 0) return { config: null, errors };

  // A range means nothing in another order, and a change of pools nothing for another game.
  const keepsOrder = dateColumnId === config.dateColumnId && isNewestFirst === config.isNewestFirst;
  const keepsPools = keepsOrder && isSameGame(game, config);
  const keepsRange = keepsPools || (keepsOrder && dateColumnId !== null);
  return {
    config: {
      ...game,
      numberColumnIds,
      bonusColumnIds,
      dateColumnId,
      isNewestFirst,
      range: keepsRange ? config.range : FULL_RANGE,
      currentPoolsRange: keepsPools ? config.currentPoolsRange : null,
    },
    errors,
  };
}
