import { extent, greatest, median } from 'd3-array';

import { DAY_MS } from '../../../utils/formatDate';
import { findColumnByName, findMainValueColumn } from '../datasetProfile';

// Each function chooses among the columns of a profile from `profileDataset`.

export const MAX_SERIES_COUNT = 6;
const MAX_READABLE_CATEGORY_COUNT = 12;
const MIN_UNIQUE_RATIO = 0.9;
const MIN_NAMED_RATIO = 0.7;
const MAX_COMPARABLE_RATIO = 5;
const TIME_OF_DAY_PATTERN = /^\d\d?[:.]\d\d([:.]\d\d)?( ?[ap]m)?$/i;

export const listColumnIds = (...columns) => columns.filter(Boolean).map(({ id }) => id);

export const isMostlyUnique = ({ distinctCount, sampleValues }) =>
  distinctCount >= sampleValues.length * MIN_UNIQUE_RATIO;

const isDescriptive = ({ isIdentifier, sampleValues }) =>
  !isIdentifier && !TIME_OF_DAY_PATTERN.test(sampleValues[0]);

export function countSpannedDays({ sampleValues }) {
  const [min, max] = extent(sampleValues);
  return (max - min) / DAY_MS;
}

/** Returns the column of dates or of years that the rows advance along, or undefined. */
export function findTimeColumn({ dateColumns, columns }) {
  return [...dateColumns, ...columns.filter(({ isYear }) => isYear)].find(
    ({ distinctCount }) => distinctCount > 1,
  );
}

/** Returns the text column that best divides the rows into at most `maxCount` groups, or undefined. */
export function findCategoryColumn({ categoryColumns }, maxCount = MAX_READABLE_CATEGORY_COUNT) {
  const candidates = categoryColumns.filter(
    (column) => column.distinctCount <= maxCount && isDescriptive(column),
  );
  return (
    findColumnByName(candidates, /category|product|group|phase/i, /region|country|city|department|team/i) ??
    greatest(candidates, ({ distinctCount }) => distinctCount)
  );
}

/** Returns the text column that names each row, or undefined. */
export function findNameColumn({ textColumns }) {
  const candidates = textColumns.filter(
    (column) => column.filledRatio >= MIN_NAMED_RATIO && isMostlyUnique(column) && isDescriptive(column),
  );
  return findColumnByName(candidates, /task|name|title|event/i) ?? candidates[0];
}

/** Whether the rows are named things with several dates, such as tasks, and so no time series. */
export function isSchedule(profile) {
  return profile.dateColumns.length > 1 && Boolean(findNameColumn(profile));
}

/** Returns the column to group by, even where none suits well. */
export function findGroupColumn(profile, maxCount) {
  return (
    findCategoryColumn(profile, maxCount) ??
    findNameColumn(profile) ??
    findCategoryColumn(profile, Infinity) ??
    findTimeColumn(profile) ??
    profile.textColumns[0] ??
    profile.columns[0]
  );
}

/** Returns the column for an x axis, even where none suits well. */
export function findXColumn(profile) {
  const valueColumn = findMainValueColumn(profile);
  const column = findTimeColumn(profile) ?? findGroupColumn(profile);
  return column === valueColumn ? (profile.columns.find((other) => other !== column) ?? column) : column;
}

/** Returns the main value column and those of a similar size, which can share its axis. */
export function listComparableColumns(profile) {
  const mainColumn = findMainValueColumn(profile);
  if (!mainColumn) return [];
  const getMagnitude = ({ sampleValues }) => median(sampleValues, Math.abs);
  const mainMagnitude = getMagnitude(mainColumn);
  const candidates = profile.valueColumns.filter((column) => {
    const magnitudes = [getMagnitude(column), mainMagnitude];
    const isSimilar = Math.max(...magnitudes) <= Math.min(...magnitudes) * MAX_COMPARABLE_RATIO;
    return (
      column !== mainColumn && isSimilar && column.filledRatio >= mainColumn.filledRatio * MIN_UNIQUE_RATIO
    );
  });
  // "temp_min" belongs with "temp_max" more than "wind" does.
  const getStem = ({ name }) => name.toLowerCase().split(/[\s_]/)[0];
  const relatedColumns = candidates.filter((column) => getStem(column) === getStem(mainColumn));
  const getDistanceFromMain = ({ index }) => Math.abs(index - mainColumn.index);
  const otherColumns = (relatedColumns.length > 0 ? relatedColumns : candidates)
    .sort((first, second) => getDistanceFromMain(first) - getDistanceFromMain(second))
    .slice(0, 3);
  return [mainColumn, ...otherColumns].sort((first, second) => first.index - second.index);
}
