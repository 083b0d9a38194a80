import { LOTTERY_PRESETS } from '../../data/lotteryPresets';
import { getPresetGame } from '../../tests/support/lotteryFiles';
import { parseConfigForm, parseSimulationForm, toConfigForm, toSimulationForm } from './forms';
import { createRangeFrom, FULL_RANGE } from './ranges';

const game = getPresetGame('Powerball');

describe('the simulation form', () => {
  const parseWith = (fields) =>
    parseSimulationForm({ ...toSimulationForm({ game, drawCount: 10, seed: 'a' }), ...fields });

  test.each(LOTTERY_PRESETS)('gives $name back unchanged', (preset) => {
    const simulation = { game: preset.game, drawCount: 1, seed: 'a' };

    expect(parseSimulationForm(toSimulationForm(simulation))).toEqual({ simulation, errors: {} });
  });

  test.each([
    [{ mainPick: '70' }, { mainPick: 'You cannot pick 70 from a pool of 69.' }],
    [{ bonusMax: '2', bonusPick: '3' }, { bonusPick: 'You cannot pick 3 from a pool of 2.' }],
    [{ mainMax: '5', bonusMode: 'mainPool' }, { bonusPick: 'You cannot pick 1 from a pool of 0.' }],
    [{ mainMin: '70' }, { mainMin: 'The lowest number must be below the highest.' }],
    [{ mainMax: '151' }, { mainMax: 'Enter a whole number from 0 to 150.' }],
    [{ mainPick: '' }, { mainPick: 'Enter a whole number from 1 to 30.' }],
    [{ mainPick: '0' }, { mainPick: 'Enter a whole number from 1 to 30.' }],
    [{ drawCount: '0' }, { drawCount: 'Enter a whole number from 1 to 10,000.' }],
    [{ drawCount: '10001' }, { drawCount: 'Enter a whole number from 1 to 10,000.' }],
    [{ drawCount: '2.5' }, { drawCount: 'Enter a whole number from 1 to 10,000.' }],
    [{ seed: '  ' }, { seed: 'Enter a seed of 1 to 80 characters.' }],
    [
      { allowsRepeats: true, bonusMode: 'mainPool' },
      { bonusMode: 'When numbers can repeat, the bonus needs its own pool.' },
    ],
  ])('refuses %j', (fields, errors) => {
    expect(parseWith(fields)).toEqual({ simulation: null, errors });
  });

  test('accepts a draw count with a thousands separator', () => {
    expect(parseWith({ drawCount: '10,000' }).simulation.drawCount).toBe(10_000);
  });

  test('accepts a pick larger than the pool when numbers can repeat', () => {
    expect(parseWith({ mainMax: '3', allowsRepeats: true }).errors).toEqual({});
  });

  test('ignores the bonus fields of a game without a bonus', () => {
    expect(parseWith({ bonusMode: 'none', bonusMax: 'x' }).simulation.game.bonusPick).toBe(0);
  });
});

describe('the config form', () => {
  const range = createRangeFrom(Date.UTC(2015, 9, 7));
  const columns = { numberColumnIds: ['numbers'], bonusColumnIds: ['bonus'], dateColumnId: 'date' };
  const config = { ...game, ...columns, isNewestFirst: false, range, currentPoolsRange: range };
  const parseWith = (fields) => parseConfigForm({ ...toConfigForm(config), ...fields }, config);

  test('gives an unedited config back unchanged', () => {
    expect(parseWith({}).config).toEqual(config);
  });

  test('needs a number column', () => {
    expect(parseWith({ numberColumnIds: [] }).errors).toHaveProperty('numberColumnIds');
  });

  test('drops the bonus columns with the bonus', () => {
    expect(parseWith({ bonusMode: 'none' }).config.bonusColumnIds).toEqual([]);
  });

  test('drops the date range with the date column', () => {
    expect(parseWith({ dateColumnId: null }).config.range).toEqual(FULL_RANGE);
  });

  test('keeps the date range but forgets the change of pools for other pools', () => {
    expect(parseWith({ mainMax: '59' }).config).toMatchObject({ range, currentPoolsRange: null });
  });
});
