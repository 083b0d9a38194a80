import { AppError } from '../../utils/AppError';

// The address may hold an API key, so no error of this module quotes it.

export const PRICE_ADDRESS_KEY = 'priceAddress';
// Some iOS versions refuse keychain values above 2,048 bytes.
const MAX_ADDRESS_LENGTH = 2000;

// Browsers percent-encode the braces when an address is copied from them.
const PLACEHOLDER_PATTERN = /(?:\{|%7B)(asset|from|to)(?:\}|%7D)/gi;
const AUTHORITY_PATTERN = /^https:\/\/([^/?#]*)/i;
const HOST_PATTERN = /^([^:@{}%\\[\]]+|\[[\da-f:]+\])(:\d{1,5})?$/i;

function findAddressProblem(address) {
  if (address.length > MAX_ADDRESS_LENGTH) return 'tooLong';
  const authority = AUTHORITY_PATTERN.exec(address)?.[1];
  if (authority === undefined) return 'notHttps';
  if (/\s/.test(address)) return 'hasSpace';
  // A placeholder in the host would let an asset id send the key to another server.
  if (!HOST_PATTERN.test(authority)) return 'invalidHost';
  if (/[{}]/.test(address.replace(PLACEHOLDER_PATTERN, ''))) return 'unknownPlaceholder';
  const requestedPart = address.split('#')[0];
  return requestedPart.match(PLACEHOLDER_PATTERN)?.some((match) => /asset/i.test(match)) ? null : 'noAsset';
}

/** Returns the trimmed address, or throws `PRICE_ADDRESS_INVALID` with the `problem`. */
export function validatePriceAddress(text) {
  const address = text.trim();
  const problem = findAddressProblem(address);
  if (problem)
    throw new AppError('PRICE_ADDRESS_INVALID', `price address is invalid: ${problem}`, { problem });
  return address;
}

/** Replaces `{asset}`, `{from}` and `{to}` in `address` with the percent-encoded `values`. */
export function fillPlaceholders(address, values) {
  return address.replace(PLACEHOLDER_PATTERN, (_, name) => encodeURIComponent(values[name.toLowerCase()]));
}

/** Returns the host and path of `address`, without the query, where a key usually is. */
export function getHostAndPath(address) {
  return address.replace(/^https:\/\//i, '').split(/[?#]/)[0];
}
