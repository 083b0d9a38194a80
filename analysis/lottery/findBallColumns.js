import { mode } from 'd3-array';

import { classifyColumnName } from './columnNames';
import { MAX_BALL_NUMBER } from './game';
import { appendCellDigits, appendCellNumbers } from './parseCellNumbers';

const MIN_FILLED_RATIO = 0.5;
const MAX_TESTED_CELL_COUNT = 40;
const MIN_MATCH_RATIO = 0.7;
const MIN_SEQUENCE_RATIO = 0.9;
const MIN_BALL_COUNT = 3;
const SINGLE_BALL_PATTERN = /^\d{1,3}$/;
// Numbers of up to two digits between separators, which may label a bonus as in "PB: 24".
const BALL_LIST_PATTERN = /^[-[( ]*\d\d?(([-\s,;|+/[\]()]|[a-z][a-z ]{0,12}:?)+\d\d?)+[-\]) ]*$/i;
const PACKED_DIGITS_PATTERN = /^\d{1,5}$/;
const MAX_CELL_LENGTH = 150;

const isSingleBall = (cell) => SINGLE_BALL_PATTERN.test(cell) && Number(cell) <= MAX_BALL_NUMBER;
const isBallList = (cell) => cell.length < MAX_CELL_LENGTH && BALL_LIST_PATTERN.test(cell);

/** The share of `items` for which `predicate` holds. */
export const getRatio = (items, predicate) => items.filter(predicate).length / items.length;

/** Whether each of `cells` is `step` more than the one before, as the numbers of draws are. */
export function isSequence(cells, step) {
  return getRatio(cells.slice(1), (cell, index) => cell - cells[index] === step) >= MIN_SEQUENCE_RATIO;
}

function parseCell(appendNumbers, cell, digitCount) {
  const numbers = [];
  appendNumbers(cell, numbers, digitCount);
  return numbers;
}

/** `kind` is 'single' (one ball a cell), 'list' (several), or false. */
function profileColumn(column, rows) {
  const cells = rows.map((row) => row[column.index].trim());
  const filledCells = cells.filter(Boolean);
  const { stem, role } = classifyColumnName(column.name);
  const isFilled = filledCells.length >= cells.length * MIN_FILLED_RATIO;
  const matches = (predicate) =>
    isFilled &&
    column.type !== 'date' &&
    getRatio(filledCells.slice(0, MAX_TESTED_CELL_COUNT), predicate) >= MIN_MATCH_RATIO;
  const isSingle = role !== 'other' && matches(isSingleBall);
  const kind = isSingle ? 'single' : matches(isBallList) && 'list';
  return {
    column,
    stem,
    role,
    kind,
    cells,
    hasPackedDigits: role === 'ball' && matches((cell) => PACKED_DIGITS_PATTERN.test(cell)),
    numberRows: kind && cells.map((cell) => parseCell(appendCellNumbers, cell)),
  };
}

/** A group is `{ columns, numberRows, ballCount }`: the numbers that some columns hold in each row. */
function toGroup(profiles) {
  const numberRows = profiles[0].cells.map((_, index) =>
    profiles.flatMap((profile) => profile.numberRows[index]),
  );
  const ballCount = mode(numberRows, (numbers) => numbers.length || undefined);
  return { columns: profiles.map(({ column }) => column), numberRows, ballCount };
}

/** Splits `profiles` into runs of adjacent columns, of which each `continuesRun(profile, previous)`. */
function listRuns(profiles, continuesRun) {
  const runs = [];
  profiles.forEach((profile, index) => {
    const previous = profiles[index - 1];
    const isAdjacent = previous?.column.index === profile.column.index - 1;
    if (isAdjacent && continuesRun(profile, previous)) runs[runs.length - 1].push(profile);
    else runs.push([profile]);
  });
  return runs;
}

const haveSameStem = (profile, previous) => profile.stem === previous.stem && profile.kind === 'single';
const isDrawCounter = ({ cells }) => isSequence(cells, 1) || isSequence(cells, -1);

function findMainGroup(profiles) {
  const singles = profiles.filter(({ kind }) => kind === 'single');
  const numberedRuns = listRuns(singles, haveSameStem);
  const unnamedSingles = singles.filter((profile) => profile.role !== 'bonus' && !isDrawCounter(profile));
  // From the strongest evidence to the weakest. A game's name can read as a bonus, as in "Lucky 1".
  return [
    ...numberedRuns.filter(([{ role }]) => role === 'ball'),
    ...profiles.filter(({ kind }) => kind === 'list').map((profile) => [profile]),
    ...listRuns(unnamedSingles, haveSameStem),
    ...listRuns(unnamedSingles, () => true),
    ...numberedRuns.filter(([{ role }]) => role === 'bonus'),
  ]
    .map(toGroup)
    .find(({ ballCount }) => ballCount >= MIN_BALL_COUNT);
}

function findPackedGroup(profiles) {
  const profile = profiles.find((candidate) => candidate.hasPackedDigits && !isDrawCounter(candidate));
  const digitCount = profile && mode(profile.cells, (cell) => cell.length || undefined);
  if (!(digitCount >= MIN_BALL_COUNT)) return null;
  const numberRows = profile.cells.map((cell) => parseCell(appendCellDigits, cell, digitCount));
  return toGroup([{ ...profile, numberRows }]);
}

/** Returns the `{ main, bonus }` groups of columns in a sample of `rows`. Either may be missing. */
export function findBallColumns(columns, rows) {
  const profiles = columns.map((column) => profileColumn(column, rows));
  const main = findMainGroup(profiles) ?? findPackedGroup(profiles);
  const bonusProfiles = profiles.filter(
    ({ column, kind, role }) => role === 'bonus' && kind && !main?.columns.includes(column),
  );
  const [bonusRun] = listRuns(bonusProfiles, haveSameStem);
  return { main, bonus: bonusRun && toGroup(bonusRun) };
}
