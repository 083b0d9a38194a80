import { getBallCount, getPools, MAX_BALL_NUMBER, MAX_DIGIT } from './game';
import { appendCellDigits, appendCellNumbers } from './parseCellNumbers';

function appendFieldNumbers(fields, position, numbers, digitCount) {
  for (let index = 0; index < fields.length; index += 1) {
    const value = fields[index][position];
    if (typeof value === 'number') numbers.push(value);
    else if (value && digitCount) appendCellDigits(value, numbers, digitCount);
    else if (value) appendCellNumbers(value, numbers);
  }
}

/**
 * Returns `readRow(position)`, which gives the row's draw as an array, or an object with the
 * `reason` why it is invalid. A field is an array of numbers or of cell text, aligned by position.
 */
export function createRowReader({ numberFields, bonusFields }, game) {
  const { main, bonus } = getPools(game);
  const { allowsRepeats, isBonusFromMainPool } = game;
  const ballCount = getBallCount(game);
  // Without bonus columns, the bonus follows the main numbers.
  const leadingCount = bonusFields.length > 0 ? main.pick : ballCount;
  const hasPackedDigits = allowsRepeats && main.max <= MAX_DIGIT && numberFields.length === 1;
  const digitCount = hasPackedDigits ? leadingCount : 0;
  // A number has occurred in the current group when its entry equals `groupId`.
  const groupIdsByNumber = new Array(MAX_BALL_NUMBER + 1).fill(0);
  let groupId = 0;

  function findPoolProblem(numbers, { min, max, pick, offset }, isBonus) {
    if (!isBonus || !isBonusFromMainPool) groupId += 1;
    for (let index = offset; index < offset + pick; index += 1) {
      const number = numbers[index];
      if (number < min || number > max || number % 1 !== 0) {
        return { reason: 'outsidePool', isBonus, number, min, max };
      }
      if (!allowsRepeats && groupIdsByNumber[number] === groupId)
        return { reason: 'repeat', isBonus, number };
      groupIdsByNumber[number] = groupId;
    }
    return null;
  }

  return function readRow(position) {
    const numbers = [];
    appendFieldNumbers(numberFields, position, numbers, digitCount);
    if (numbers.length !== leadingCount) {
      return { reason: 'wrongCount', isBonus: false, count: numbers.length, expectedCount: leadingCount };
    }
    appendFieldNumbers(bonusFields, position, numbers, 0);
    if (numbers.length !== ballCount) {
      const count = numbers.length - leadingCount;
      return { reason: 'wrongCount', isBonus: true, count, expectedCount: game.bonusPick };
    }
    return (
      findPoolProblem(numbers, main, false) ?? (bonus && findPoolProblem(numbers, bonus, true)) ?? numbers
    );
  };
}
