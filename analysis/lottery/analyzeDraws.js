import { scaleProgress } from '../../utils/scaleProgress';
import { countNumbers } from './countNumbers';
import { countPairs } from './countPairs';
import { getPools } from './game';

/** Returns `{ game, draws, main, bonus, pairs }`, which both lottery screens show. */
export async function analyzeDraws(game, draws, options) {
  const pools = getPools(game);
  const { allowsRepeats } = game;
  return {
    game,
    draws,
    main: await countNumbers(draws, pools.main, allowsRepeats, scaleProgress(options, 0, 0.3)),
    bonus:
      pools.bonus &&
      (await countNumbers(draws, pools.bonus, allowsRepeats, scaleProgress(options, 0.3, 0.4))),
    pairs: await countPairs(draws, pools.main, allowsRepeats, scaleProgress(options, 0.4, 1)),
  };
}
