import { createDrawGenerator } from '../../analysis/lottery/createDrawGenerator';
import { LOTTERY_PRESETS } from '../../data/lotteryPresets';
import { DAY_MS, formatIsoDate } from '../../utils/formatDate';

export function getPresetGame(presetName) {
  return LOTTERY_PRESETS.find(({ name }) => name === presetName).game;
}

export function generateDraws(game, drawCount, seed = 'test') {
  return Array.from({ length: drawCount }, createDrawGenerator(game, seed));
}

/** The ISO day of the draw at `index` in a weekly lottery that began on `firstDate`. */
export function getDrawDay(index, firstDate = Date.UTC(2000, 0, 1)) {
  return formatIsoDate(firstDate + index * 7 * DAY_MS);
}

/** Returns CSV text with one line of `toCells(draw, index)` per draw. The default is its day, then its balls. */
export function toDrawsCsv(header, draws, toCells = (draw, index) => [getDrawDay(index), ...draw]) {
  return [header, ...draws.map((draw, index) => toCells(draw, index).join(','))].join('\n');
}
