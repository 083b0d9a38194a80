import { formatByteCount } from '../formatNumber';

const ADDRESS_PROBLEMS = {
  tooLong: 'This address is too long.',
  notHttps: 'Enter an address that starts with https://.',
  hasSpace: 'Remove the spaces and line breaks from the address.',
  invalidHost: 'After https:// comes the server’s name alone, without a placeholder or a password.',
  unknownPlaceholder: 'Only {asset}, {from} and {to} can stand in braces.',
  noAsset: 'Put {asset} where the asset ID belongs.',
};

const STATUS_ADVICE = {
  401: 'Check the key in your price address.',
  403: 'Check the key in your price address.',
  404: 'Check the asset ID.',
  429: 'Wait a while before you try again.',
};

const REPLY_PROBLEMS = {
  empty: 'The server’s reply was empty.',
  html: 'The server sent a web page instead of a CSV file.',
  json: 'The server sent JSON instead of a CSV file.',
  notCsv: 'The server sent a web page or a workbook instead of a CSV file.',
  malformed: 'The server’s reply is not a readable CSV file.',
  noColumns: 'The server’s reply has no date column or no price column.',
  severalAssets: 'The server’s reply holds the prices of several assets.',
  ambiguousDates:
    'The dates in the server’s reply could be day-first or month-first. Ask your provider for dates such as 2024-01-31.',
};

const OFFLINE_CODES = ['PRICE_SOURCE_UNREACHABLE', 'PRICE_SOURCE_TIMEOUT', 'PRICE_SOURCE_REFUSED'];

/** Whether `error` says that the price source was unreachable or refused, and not that its reply was bad. */
export function isOfflineFailure(error) {
  return OFFLINE_CODES.includes(error.code);
}

export const priceMessages = {
  PRICE_ADDRESS_MISSING: () => 'Add a price address in Settings first.',
  PRICE_ADDRESS_INVALID: ({ problem }) => ADDRESS_PROBLEMS[problem],
  PRICE_ASSET_INVALID: () => 'Enter the ID that your price source uses for the asset.',
  PRICE_DATES_REVERSED: () => 'Choose a day on or after the “From” day.',
  PRICE_SOURCE_UNREACHABLE: () => 'The price source could not be reached.',
  PRICE_SOURCE_TIMEOUT: ({ timeoutMs }) =>
    `The price source did not answer within ${timeoutMs / 1000} seconds.`,
  PRICE_SOURCE_REFUSED: ({ status }) =>
    `The price source refused the request (status ${status}). ${STATUS_ADVICE[status] ?? ''}`.trim(),
  PRICE_REPLY_TOO_LARGE: ({ maxByteCount }) =>
    `The server’s reply is larger than ${formatByteCount(maxByteCount)}. Choose a shorter range.`,
  PRICE_REPLY_INVALID: ({ problem }) => REPLY_PROBLEMS[problem],
  PRICE_REPLY_EMPTY: () => 'The price source has no prices for this asset and these dates.',
};
