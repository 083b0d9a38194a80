import { AppError } from './AppError';
import { formatInteger } from './formatNumber';
import { MAX_NAME_LENGTH } from './limits';

/** Returns the trimmed name of a dataset, column or chart, or throws `INVALID_NAME`. */
export function validateName(name) {
  const trimmedName = name.trim();
  const length = [...trimmedName].length;
  if (length < 1 || length > MAX_NAME_LENGTH) {
    throw new AppError('INVALID_NAME', `name length ${length} is outside 1 to ${MAX_NAME_LENGTH}`);
  }
  return trimmedName;
}

/** Shortens a generated name to `MAX_NAME_LENGTH` code points. */
export function truncateName(name) {
  return [...name.trim()].slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns “a”, “b” and “c”, counting the names past `maxCount` instead of listing them. */
export function formatNameList(names, maxCount) {
  const items = names.slice(0, maxCount).map((name) => `“${name}”`);
  if (names.length > maxCount) items.push(`${formatInteger(names.length - maxCount)} more`);
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items[0];
}
