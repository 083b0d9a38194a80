import { findColumnByName } from '../charts/datasetProfile';

const CLOSE_PATTERN = /(^|[^a-z])(clos(e|ing)|schluss|cl[oô]ture|cierre)/i;
const PRICE_PATTERN = /price|(^|[^a-z])(last|settle|nav|kurs|rate|value)([^a-z]|$)/i;
const OPEN_PATTERN = /(^|[^a-z])(open(?!.?int)|er[oö]ffnung|ouverture|apertura)/i;
const HIGH_PATTERN = /(^|[^a-z])(high|hoch)/i;
const LOW_PATTERN = /(^|[^a-z])(low|tief)/i;
const DERIVED_PATTERN = /adj|prev/i;
const NON_PRICE_PATTERN = /(^|[^a-z])(vol|change|quantity|qty)|%/i;
const ASSET_PATTERN = /^(symbol|ticker|asset|stock|fund|currency|commodity|instrument|name|code|isin)$/i;

/**
 * Chooses `{ date, price, open, high, low, asset }` among `columns` by type and name. Any may be
 * undefined. `fallbackColumns` are preferred as the price when no name says which it is.
 */
export function findPriceColumns(columns, fallbackColumns = []) {
  const filterByType = (type) => columns.filter((column) => column.type === type);
  const numberColumns = filterByType('number');
  const quotedColumns = numberColumns.filter(({ name }) => !DERIVED_PATTERN.test(name));
  const [open, high, low] = [OPEN_PATTERN, HIGH_PATTERN, LOW_PATTERN].map((pattern) =>
    findColumnByName(quotedColumns, pattern),
  );
  const isCandidate = ({ name }) =>
    ![open, high, low].some((column) => column?.name === name) && !NON_PRICE_PATTERN.test(name);
  const price =
    findColumnByName(quotedColumns, CLOSE_PATTERN) ??
    findColumnByName(quotedColumns.filter(isCandidate), PRICE_PATTERN) ??
    findColumnByName(numberColumns, CLOSE_PATTERN) ??
    [...fallbackColumns, ...numberColumns].find(isCandidate) ??
    numberColumns[0];
  return {
    date: filterByType('date')[0],
    price,
    ...(open && high && low && { open, high, low }),
    asset: findColumnByName(filterByType('text'), ASSET_PATTERN),
  };
}

/** Whether the name of `column` says that it holds closing prices. */
export function isCloseColumn(column) {
  return CLOSE_PATTERN.test(column.name);
}
