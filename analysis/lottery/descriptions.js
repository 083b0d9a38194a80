import { formatDay } from '../../utils/formatDate';
import { formatCount, formatInteger, formatNumber } from '../../utils/formatNumber';

export const NO_PREDICTION_NOTICE = 'Past draws do not predict future ones.';
const MIN_SHOWN_COUNT = 0.001;

/** Gives "80.7" for an expected count, and "0.016" or "under 0.001" for a small one. */
export function formatExpectedCount(count) {
  if (count < MIN_SHOWN_COUNT) return `under ${MIN_SHOWN_COUNT}`;
  return formatNumber(Number(count >= 1 ? count.toFixed(1) : count.toPrecision(2)));
}

/** Gives "+12%" for a count that is 12% above `expectedCount`. */
export function formatDeviation(count, expectedCount) {
  const percent = Math.round((count / expectedCount - 1) * 100);
  if (percent === 0) return '0%';
  return `${percent > 0 ? '+' : '−'}${formatInteger(Math.abs(percent))}%`;
}

/** Names a draw by its date, or else by its count from the oldest draw. */
export function getDrawLabel({ count, dates }, drawIndex) {
  const date = dates?.[drawIndex] ?? null;
  return date === null ? `Draw ${formatInteger(count - drawIndex)}` : formatDay(date);
}

/** Gives "on 12 Mar 2025" or "in draw 694". */
export function describeDrawOccasion(draws, drawIndex) {
  const label = getDrawLabel(draws, drawIndex);
  return typeof draws.dates?.[drawIndex] === 'number' ? `on ${label}` : `in ${label.toLowerCase()}`;
}

export function describeGap(gap) {
  if (gap === null) return 'Never drawn';
  return gap === 0 ? 'Latest draw' : `${formatCount(gap, 'draw')} ago`;
}

/** Gives "1,165 draws · 7 Oct 2015 – 12 Mar 2025". */
export function describeDraws({ count, dates }) {
  const oldestDate = dates?.findLast((date) => date !== null);
  const period = oldestDate === undefined ? '' : ` · ${formatDay(oldestDate)} – ${formatDay(dates[0])}`;
  return formatCount(count, 'draw') + period;
}

export function describeMatchLevel({ mainMatchCount, bonusMatchCount }, { bonusPick }) {
  if (mainMatchCount + bonusMatchCount === 0) return 'No match';
  if (bonusMatchCount === 0) return `Match ${mainMatchCount}`;
  return `Match ${mainMatchCount} + ${bonusPick === 1 ? 'bonus' : `${bonusMatchCount} bonus`}`;
}

/** Words the `problem` of an invalid row; see `createRowReader`. */
export function describeRowProblem({ reason, isBonus, number, min, max, count, expectedCount }) {
  if (reason === 'wrongCount') {
    return `Has ${formatCount(count, isBonus ? 'bonus number' : 'number')} instead of ${expectedCount}`;
  }
  const subject = `${isBonus ? 'Bonus ' : ''}${number}`;
  return reason === 'repeat' ? `${subject} is drawn twice` : `${subject} is not in the pool ${min}–${max}`;
}

/** Gives "11, 13, 28, 51, 58 + 1". */
export function describeDraw({ mainPick }, draw) {
  return [draw.slice(0, mainPick), draw.slice(mainPick)]
    .filter((numbers) => numbers.length > 0)
    .map((numbers) => numbers.join(', '))
    .join(' + ');
}
