import { max } from 'd3-array';

import { DEFAULT_GAME } from '../../data/lotteryPresets';
import { createValueParser } from '../values';
import { isDeadlineName, isMainPoolBonusName } from './columnNames';
import { findBallColumns, getRatio, isSequence } from './findBallColumns';
import { MAX_BONUS_PICK, MAX_DIGIT, MAX_MAIN_PICK } from './game';

const MAX_TRAILING_BONUS_COUNT = 2;
const MIN_MAIN_PICK = 3;
const MIN_MAJORITY_RATIO = 0.9;
// Typing mistakes repeat a number this rarely; a bonus with its own pool does so in 7% of draws or more.
const MAX_MISTAKE_RATIO = 0.025;
const MIN_SHARED_POOL_RATIO = 0.75;

const isAscending = (numbers) =>
  numbers.every((number, index) => index === 0 || number >= numbers[index - 1]);
const hasRepeat = (numbers) => new Set(numbers).size < numbers.length;

/** Counts the leading numbers of `numberRows` that are main numbers. The others are the bonus. */
function countMainNumbers(numberRows, ballCount) {
  const picks = Array.from({ length: MAX_TRAILING_BONUS_COUNT + 1 }, (_, index) => ballCount - index).filter(
    (pick) => pick >= MIN_MAIN_PICK,
  );
  const getPrefixRatio = (pick, predicate) =>
    getRatio(numberRows, (numbers) => predicate(numbers.slice(0, pick)));
  return (
    picks.find((pick) => getPrefixRatio(pick, isAscending) >= MIN_MAJORITY_RATIO) ??
    picks.find((pick) => getPrefixRatio(pick, hasRepeat) <= MAX_MISTAKE_RATIO) ??
    ballCount
  );
}

function sharesMainPool(draws, mainPick, bonusColumns) {
  if (getRatio(draws, hasRepeat) > MAX_MISTAKE_RATIO) return false;
  const getHighest = (start, end) => max(draws, (draw) => max(draw.slice(start, end)));
  return (
    bonusColumns.some(({ name }) => isMainPoolBonusName(name)) ||
    getHighest(mainPick) >= getHighest(0, mainPick) * MIN_SHARED_POOL_RATIO
  );
}

function proposeGame(main, bonus) {
  const mainRows = main.numberRows.filter((numbers) => numbers.length === main.ballCount);
  const isDigitGame = getRatio(mainRows, (numbers) => max(numbers) <= MAX_DIGIT) >= MIN_MAJORITY_RATIO;
  if (isDigitGame && mainRows.some((numbers) => hasRepeat(numbers) || numbers.includes(0))) {
    const digitPools = { mainMin: 0, mainMax: MAX_DIGIT, bonusMin: 0, bonusMax: MAX_DIGIT };
    const picks = { mainPick: main.ballCount, bonusPick: bonus?.ballCount ?? 0 };
    return { ...DEFAULT_GAME, ...digitPools, ...picks, allowsRepeats: true };
  }
  const mainPick = bonus ? main.ballCount : countMainNumbers(mainRows, main.ballCount);
  const bonusPick = bonus ? bonus.ballCount : main.ballCount - mainPick;
  const draws = main.numberRows
    .map((numbers, index) => numbers.concat(bonus?.numberRows[index] ?? []))
    .filter((draw) => draw.length === mainPick + bonusPick);
  const isBonusFromMainPool = bonusPick > 0 && sharesMainPool(draws, mainPick, bonus?.columns ?? []);
  return { ...DEFAULT_GAME, mainPick, bonusPick, isBonusFromMainPool };
}

function startsWithNewest(columns, dateColumn, firstRows, lastRows) {
  const listCells = (rows, { index }) => rows.map((cells) => cells[index]);
  if (!dateColumn) return columns.some((column) => isSequence(listCells(firstRows, column), -1));
  const dates = listCells([...firstRows, ...lastRows], dateColumn)
    .map(createValueParser(dateColumn))
    .filter((date) => date !== null);
  return dates[0] > dates[dates.length - 1];
}

/** Two trailing columns that repeat each other are not one bonus pool: the last is a multiplier. */
function endsWithMultiplier({ columns, numberRows, ballCount }) {
  const fullRows = numberRows.filter((numbers) => numbers.length === ballCount);
  return (
    columns.length === ballCount &&
    countMainNumbers(fullRows, ballCount) === ballCount - MAX_TRAILING_BONUS_COUNT &&
    getRatio(fullRows, (numbers) => hasRepeat(numbers.slice(-MAX_TRAILING_BONUS_COUNT))) > 0
  );
}

function findDrawColumns(columns, rows) {
  const groups = findBallColumns(columns, rows);
  const { main, bonus } = groups;
  if (!main || bonus || !endsWithMultiplier(main)) return groups;
  const multiplierColumn = main.columns[main.ballCount - 1];
  return findBallColumns(
    columns.filter((column) => column !== multiplierColumn),
    rows,
  );
}

/**
 * Proposes the columns and the picks of a config from the rows at both ends of a dataset.
 * `numberColumnIds` is empty if no column holds draws. The pools are left to `proposePools`, except
 * those of a digit game.
 */
export function proposeLayout(columns, firstRows, lastRows = firstRows) {
  const dateColumns = columns.filter(({ type }) => type === 'date');
  const dateColumn = dateColumns.find(({ name }) => !isDeadlineName(name)) ?? dateColumns[0];
  const isNewestFirst = startsWithNewest(columns, dateColumn, firstRows, lastRows);
  // The newest rows show the current game, if balls have been added or dropped.
  const { main, bonus } = findDrawColumns(columns, isNewestFirst ? firstRows : lastRows);
  const game = main && proposeGame(main, bonus);
  const isSupported = game?.mainPick <= MAX_MAIN_PICK && game.bonusPick <= MAX_BONUS_PICK;
  const listIds = (group) => (isSupported && group ? group.columns.map(({ id }) => id) : []);
  return {
    ...(isSupported ? game : DEFAULT_GAME),
    numberColumnIds: listIds(main),
    bonusColumnIds: listIds(bonus),
    dateColumnId: dateColumn?.id ?? null,
    isNewestFirst,
  };
}
