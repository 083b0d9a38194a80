import { getPresetGame } from '../../tests/support/lotteryFiles';
import { describeMatchLevel } from './descriptions';
import { checkTicket, createRandomTicket, isTicketComplete, toggleNumber } from './ticket';

async function checkAgainst(presetName, ticket, drawList) {
  const game = getPresetGame(presetName);
  const draws = {
    count: drawList.length,
    ballCount: drawList[0].length,
    numbers: Uint8Array.from(drawList.flat()),
  };
  const levels = await checkTicket({ game, draws }, ticket);
  return Object.fromEntries(
    levels.filter(({ count }) => count > 0).map((level) => [describeMatchLevel(level, game), level.count]),
  );
}

test('main and bonus numbers match only within their own pool', async () => {
  const counts = await checkAgainst('Powerball', { main: [1, 2, 3, 4, 5], bonus: [9] }, [
    [5, 4, 3, 2, 1, 9],
    [1, 2, 3, 9, 50, 4],
    [1, 2, 3, 40, 50, 10],
    [9, 20, 30, 40, 50, 1],
  ]);

  expect(counts).toEqual({ 'Match 5 + bonus': 1, 'Match 3': 2, 'No match': 1 });
});

test('a bonus from the main pool matches a main number of the ticket', async () => {
  const counts = await checkAgainst('UK Lotto', { main: [1, 2, 3, 4, 5, 6], bonus: [] }, [
    [1, 2, 3, 4, 5, 50, 6],
  ]);

  expect(counts).toEqual({ 'Match 5 + bonus': 1 });
});

test('a digit matches only at its own index', async () => {
  const counts = await checkAgainst('Pick 3', { main: [1, 1, 2], bonus: [] }, [
    [1, 1, 2],
    [2, 1, 1],
  ]);

  expect(counts).toEqual({ 'Match 3': 1, 'Match 1': 1 });
});

test.each(['EuroMillions', 'UK Lotto', 'Pick 3'])('a quick pick is a complete %s ticket', (presetName) => {
  const game = getPresetGame(presetName);

  expect(isTicketComplete(game, createRandomTicket(game, 'seed'))).toBe(true);
});

test('choosing a number again removes it', () => {
  expect(toggleNumber([4, 9], 4, false)).toEqual([9]);
});

test('choosing a digit again repeats it', () => {
  expect(toggleNumber([4, 9], 4, true)).toEqual([4, 9, 4]);
});
