import { formatIsoDate } from '../../utils/formatDate';
import { forEachRange } from '../../utils/forEachRange';
import { describeMatchLevel } from './descriptions';
import { getDraw } from './draws';
import { formatOdds } from './odds';

// A table is `{ name, columns, rows }` with rows of cell text, for an export or a new dataset.

const createColumn = (name, type = 'number') => ({ name, type, format: {} });
const toCells = (values) => values.map((value) => String(value ?? ''));
const roundCount = (count) => Number(count.toFixed(4));

function listBallColumns(name, count) {
  return Array.from({ length: count }, (_, index) =>
    createColumn(count === 1 ? name : `${name} ${index + 1}`),
  );
}

/** One row per draw, oldest first. */
export async function buildDrawTable(name, { game, draws }, options) {
  const rows = [];
  function appendRange(startIndex, endIndex) {
    for (let index = startIndex; index < endIndex; index += 1) {
      rows.push(toCells([index + 1, ...getDraw(draws, draws.count - 1 - index)]));
    }
  }
  await forEachRange(draws.count, appendRange, { signal: options?.signal });
  const ballColumns = [
    ...listBallColumns('Ball', game.mainPick),
    ...listBallColumns('Bonus', game.bonusPick),
  ];
  return { name, columns: [createColumn('Draw'), ...ballColumns], rows };
}

/** One row per number of each pool, most drawn first. */
export function buildFrequencyTable(name, { draws, main, bonus }) {
  const hasDates = typeof draws.dates?.[0] === 'number';
  const getLastDate = (gap) => (typeof draws.dates[gap] === 'number' ? formatIsoDate(draws.dates[gap]) : '');
  const listRows = (poolName, { ranking, expectedCount }) =>
    ranking.map(({ rank, number, count, gap, longestGap }) =>
      toCells([
        poolName,
        rank,
        number,
        count,
        roundCount(expectedCount),
        gap,
        longestGap,
        ...(hasDates ? [getLastDate(gap)] : []),
      ]),
    );
  const numberNames = ['Rank', 'Number', 'Times drawn', 'Expected', 'Draws since last seen', 'Longest gap'];
  return {
    name,
    columns: [
      createColumn('Pool', 'text'),
      ...numberNames.map((columnName) => createColumn(columnName)),
      ...(hasDates ? [createColumn('Last seen', 'date')] : []),
    ],
    rows: [...listRows('Main', main), ...(bonus ? listRows('Bonus', bonus) : [])],
  };
}

export function buildPairTable(name, { pairs }) {
  const expectedCell = String(roundCount(pairs.expectedCount));
  return {
    name,
    columns: ['Lower number', 'Higher number', 'Times drawn', 'Expected'].map((columnName) =>
      createColumn(columnName),
    ),
    rows: pairs.ranking.map(({ low, high, count }) => [
      String(low),
      String(high),
      String(count),
      expectedCell,
    ]),
  };
}

export function buildTicketTable(name, game, levels) {
  return {
    name,
    columns: [
      createColumn('Match', 'text'),
      createColumn('Draws'),
      createColumn('Expected'),
      createColumn('Odds', 'text'),
    ],
    rows: levels.map((level) =>
      toCells([
        describeMatchLevel(level, game),
        level.count,
        Number(level.expectedCount.toPrecision(6)),
        formatOdds(level.odds),
      ]),
    ),
  };
}
