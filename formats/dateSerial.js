import { DAY_MS } from '../utils/formatDate';

const UNIX_EPOCH_SERIAL = 25_569;
// The 1900 system counts a 29 February 1900 that never was, so earlier serials are one day off.
const FIRST_TRUE_SERIAL = 61;

/** The number of days to add to a serial of the 1904 system to get one of the 1900 system. */
export const DATE_1904_OFFSET = 1_462;

/** Returns the date value of a `serial` of the 1900 system, to the millisecond. */
export function convertSerialToEpochMs(serial) {
  const trueSerial = serial < FIRST_TRUE_SERIAL ? serial + 1 : serial;
  return Math.round(trueSerial * DAY_MS) - UNIX_EPOCH_SERIAL * DAY_MS;
}

/** The inverse of `convertSerialToEpochMs`. A date before 1900 gives less than 1, which no workbook holds. */
export function convertEpochMsToSerial(epochMs) {
  const trueSerial = (epochMs + UNIX_EPOCH_SERIAL * DAY_MS) / DAY_MS;
  return trueSerial < FIRST_TRUE_SERIAL ? trueSerial - 1 : trueSerial;
}
