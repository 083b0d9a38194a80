const ZERO_CODE = '0'.charCodeAt(0);
const DIGITS_PATTERN = /^\d+$/;

/** Appends every run of digits in `cell` to `numbers`. "-5-6-16-" holds 5, 6 and 16. */
export function appendCellNumbers(cell, numbers) {
  let number = -1;
  for (let index = 0; index < cell.length; index += 1) {
    const digit = cell.charCodeAt(index) - ZERO_CODE;
    if (digit >= 0 && digit <= 9) {
      number = number < 0 ? digit : number * 10 + digit;
    } else if (number >= 0) {
      numbers.push(number);
      number = -1;
    }
  }
  if (number >= 0) numbers.push(number);
}

/**
 * Appends the draw of a digit game to `numbers`. "407" and "4-0-7" hold the same digits, and "7"
 * is "007" after a spreadsheet has dropped its zeros.
 */
export function appendCellDigits(cell, numbers, digitCount) {
  const isPacked = DIGITS_PATTERN.test(cell);
  appendCellNumbers(isPacked ? cell.padStart(digitCount, '0').split('').join(' ') : cell, numbers);
}
