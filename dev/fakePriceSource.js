import { AppError } from '../utils/AppError';
import { DAY_MS, formatIsoDate } from '../utils/formatDate';

export const FAKE_PRICE_MODES = ['normal', 'slow', 'offline', 'refuses', 'unconfigured'];

const FIRST_DATE = Date.UTC(2015, 0, 1);
const LAST_DATE = Date.UTC(2039, 11, 31);
const SLOW_DELAY_MS = 8000;

const roundToCents = (price) => Number(price.toFixed(2));

function getClose(day) {
  const waves =
    0.16 * Math.sin(day / 140) +
    0.05 * Math.sin(day / 23) +
    0.015 * Math.sin(day / 3.7) +
    0.008 * Math.sin(day * 1.9);
  return roundToCents(60 * Math.exp(day / 4000 + waves));
}

/** The fixed series: a point for each weekday from day `from` to day `to`, the same for every asset. */
export function listFakePoints(from, to) {
  const points = [];
  const endDate = Math.min(LAST_DATE, Date.parse(to));
  for (let date = Math.max(FIRST_DATE, Date.parse(from)); date <= endDate; date += DAY_MS) {
    if ([0, 6].includes(new Date(date).getUTCDay())) continue;
    const day = (date - FIRST_DATE) / DAY_MS;
    const [open, price] = [getClose(day - 1), getClose(day)];
    const spread = price * (0.002 + 0.004 * Math.abs(Math.sin(day)));
    const high = roundToCents(Math.max(open, price) + spread);
    const low = roundToCents(Math.min(open, price) - spread);
    points.push({ date: formatIsoDate(date), price, open, high, low });
  }
  return points;
}

/**
 * A price source without a network. `setMode` takes one of `FAKE_PRICE_MODES`. The slow mode awaits
 * `waitForReply()` and ignores the signal, as a server's late reply does.
 */
export function createFakePriceSource({
  mode: initialMode = 'normal',
  waitForReply = () => new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS)),
} = {}) {
  let mode = initialMode;
  return {
    setMode(nextMode) {
      if (!FAKE_PRICE_MODES.includes(nextMode))
        throw new RangeError(`mode ${nextMode} is not one of ${FAKE_PRICE_MODES.join(', ')}`);
      mode = nextMode;
    },

    getSourceId: async () => (mode === 'unconfigured' ? null : 'fake'),

    async fetch(assetId, from, to) {
      if (mode === 'offline') throw new AppError('PRICE_SOURCE_UNREACHABLE', 'mode is offline');
      if (mode === 'refuses') throw new AppError('PRICE_SOURCE_REFUSED', 'mode is refuses', { status: 429 });
      if (mode === 'slow') await waitForReply();
      return listFakePoints(from, to);
    },
  };
}
