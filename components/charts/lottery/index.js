import FrequencyGridChart from './FrequencyGridChart';
import FrequencyRankingChart from './FrequencyRankingChart';

// These models come from the lottery screens, and are drawn only in the 'export' mode.
export const LOTTERY_RENDERERS = {
  lotteryGrid: { Renderer: FrequencyGridChart },
  lotteryRanking: { Renderer: FrequencyRankingChart },
};
