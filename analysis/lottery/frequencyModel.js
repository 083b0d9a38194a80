import { formatCount } from '../../utils/formatNumber';
import { describeSkippedRows } from '../charts/notices';
import { describeDraws, formatExpectedCount, NO_PREDICTION_NOTICE } from './descriptions';

const SHADE_COUNT = 5;

/** Returns the shade of `count`, from 0 for the least drawn number of `ranking` to 4 for the most. */
export function getShadeIndex(count, ranking) {
  const highestCount = ranking[0].count;
  const lowestCount = ranking[ranking.length - 1].count;
  const fraction = highestCount === lowestCount ? 0.5 : (count - lowestCount) / (highestCount - lowestCount);
  return Math.min(SHADE_COUNT - 1, Math.floor(fraction * SHADE_COUNT));
}

/** Builds the chart of one pool for an export. `type` is 'lotteryGrid' or 'lotteryRanking'. */
export function buildFrequencyModel({ type, title, draws, frequencies, invalidRowCount }) {
  const { ranking, expectedCount } = frequencies;
  return {
    type,
    title,
    subtitle: `${describeDraws(draws)} · expected ${formatExpectedCount(expectedCount)} times each`,
    summary: `${ranking[0].number} was drawn most, ${formatCount(ranking[0].count, 'time')}.`,
    notices: [
      ...(type === 'lotteryRanking' ? ['The line marks the expected count.'] : []),
      ...describeSkippedRows(invalidRowCount, 'without a valid draw'),
      NO_PREDICTION_NOTICE,
    ],
    isSampled: false,
    expectedCount,
    ranking: ranking.map(({ number, count }) => ({ number, count })),
  };
}
