import { createColumnProfile, DATE_ORDERS, isTextCertain, MIN_MATCH_RATIO } from './columnProfile';
import { createCellScanner } from './createCellScanner';
import { isTotalLabel } from './createTotalsDetector';

const MONTH_FIRST_REGIONS = new Set(['US', 'PH', 'FM', 'MH', 'PW', 'PR', 'GU', 'AS', 'VI', 'MP']);

const getNumberCount = ({ pointCount, commaCount }) => Math.max(pointCount, commaCount);

function getDateCount({ fixedDateCount, datesByOrder }) {
  return fixedDateCount + Math.max(...DATE_ORDERS.map((order) => datesByOrder[order].count));
}

const endsWithTotalLabel = ({ lastText, lastTextOrdinal, filledCount }) =>
  lastText !== null && lastTextOrdinal === filledCount && isTotalLabel(lastText);

function detectType(profile) {
  const isMatch = (count, cellCount = profile.filledCount) =>
    count > 0 && count / cellCount >= MIN_MATCH_RATIO;
  if (isTextCertain(profile)) return 'text';
  if (profile.coordinateType && isMatch(profile.coordinateCount)) return profile.coordinateType;
  if (isMatch(getNumberCount(profile))) {
    const isIntegerColumn = isMatch(getNumberCount(profile) - profile.fractionCount);
    return profile.hasCode && isIntegerColumn ? 'text' : 'number';
  }
  const dateCount = getDateCount(profile);
  // A week of dates above "Total" would miss the ratio.
  const cellCount = profile.filledCount - (endsWithTotalLabel(profile) ? 1 : 0);
  return isMatch(dateCount, cellCount) && profile.fiscalYearCount < dateCount ? 'date' : 'text';
}

/** Returns the decimal separator that more of the column's cells fit, or undefined. */
function detectSeparator({ pointCount, commaCount }) {
  if (pointCount === commaCount) return undefined;
  return pointCount > commaCount ? '.' : ',';
}

/** Returns the orders that fit the most cells. More than one makes the column ambiguous. */
function listDateOrders({ datesByOrder, dateStyle }, expectedOrder) {
  const bestCount = Math.max(...DATE_ORDERS.map((order) => datesByOrder[order].count));
  if (bestCount === 0) return [dateStyle?.order ?? 'ymd'];
  const orders = DATE_ORDERS.filter((order) => datesByOrder[order].count === bestCount);
  // Nearly every date with a two-digit year fits year first, which counts only if it spans less time.
  const getSpan = (order) => datesByOrder[order].max - datesByOrder[order].min;
  return orders.filter(
    (order, index) =>
      order !== 'ymd' || index === 0 || order === expectedOrder || getSpan(order) < getSpan(orders[0]),
  );
}

function createNumberFormat(profile, decimalSeparator) {
  const isPercent = profile.percentCount > getNumberCount(profile) / 2;
  return {
    decimalSeparator,
    ...(isPercent && { isPercent }),
    ...(!profile.hasMixedCurrencies && profile.currency),
  };
}

function createDateFormat({ dateStyle, hasOffsets }, dateOrder) {
  const { order, separator = '-', hasMonthName } = dateStyle ?? { order: 'ymd' };
  const isIso = order === 'ymd' && separator === '-' && !hasMonthName;
  return {
    dateOrder,
    ...(!isIso && { dateSeparator: separator || '-' }),
    ...(hasMonthName && { hasMonthNames: true }),
    ...(hasOffsets && { hasOffsets }),
  };
}

/** Chooses the separator of columns that fit both: the other columns decide, then the delimiter. */
function chooseDefaultSeparator(entries, { decimalSeparator, delimiter }) {
  const separators = entries
    .filter(({ type }) => type !== 'text')
    .map(({ profile }) => detectSeparator(profile));
  const commaLead = separators.reduce((lead, separator) => lead + ({ ',': 1, '.': -1 }[separator] ?? 0), 0);
  const reason = commaLead !== 0 ? 'columns' : delimiter === ';' ? 'delimiter' : 'default';
  return { value: decimalSeparator ?? (commaLead > 0 || reason === 'delimiter' ? ',' : '.'), reason };
}

/** Chooses the order of columns that fit several: as in another column, or else as in the region. */
function chooseDefaultOrder(entries, { dateOrder, regionCode }) {
  const profiles = entries
    .filter(({ type, profile }) => type === 'date' && profile.dateStyle?.order === null)
    .map(({ profile }) => profile);
  const decidedOrders = profiles
    .map((profile) => listDateOrders(profile))
    .find((orders) => orders.length === 1);
  // No region writes the month first with points.
  const hasPoints = profiles.some(({ dateStyle }) => dateStyle.separator === '.');
  return (
    dateOrder ?? decidedOrders?.[0] ?? (MONTH_FIRST_REGIONS.has(regionCode) && !hasPoints ? 'mdy' : 'dmy')
  );
}

function resolveFormat({ type, profile, override }, defaultSeparator, defaultOrder, context) {
  if (type === 'text') return { format: {} };
  const { expectedFormat = {} } = override;
  if (type === 'date') {
    const choices = override.dateOrder
      ? [override.dateOrder]
      : listDateOrders(profile, expectedFormat.dateOrder);
    const preferredOrders = [context.dateOrder, expectedFormat.dateOrder, defaultOrder];
    const value = preferredOrders.find((order) => choices.includes(order)) ?? choices[0];
    const isAmbiguous = choices.length > 1 && profile.dateExample !== null;
    const question = isAmbiguous && { key: 'dateOrder', choices, value, example: profile.dateExample };
    return { format: createDateFormat(profile, value), question };
  }
  const decidedSeparator = override.decimalSeparator ?? detectSeparator(profile);
  const example = profile.separatorExample;
  // The typed numbers of a workbook keep the point, whatever its text columns use.
  const preferredSeparator =
    context.decimalSeparator ?? expectedFormat.decimalSeparator ?? defaultSeparator.value;
  const value =
    decidedSeparator ?? (example !== null || defaultSeparator.isShared ? preferredSeparator : '.');
  if (type !== 'number') return { format: { decimalSeparator: value } };
  const isAmbiguous = !decidedSeparator && example !== null;
  const { reason } = defaultSeparator;
  const question = isAmbiguous && { key: 'decimalSeparator', choices: ['.', ','], value, example, reason };
  return { format: createNumberFormat(profile, value), question };
}

/**
 * Returns `{ columns, questions }` for `inputs`, each `{ name, profile, override }`. An override
 * `{ type, decimalSeparator, dateOrder }` binds its column, and its `expectedFormat` is the
 * default if the column fits several. `context` is `{ delimiter, regionCode,
 * decimalSeparator, dateOrder }`; the last two answer the questions about columns that fit several.
 * A question is `{ key, choices, value, example, reason, columnNames }`.
 */
export function resolveColumns(inputs, context) {
  const entries = inputs.map(({ override = {}, ...input }) => ({
    ...input,
    override,
    type: override.type ?? detectType(input.profile),
  }));
  const defaultSeparator = {
    ...chooseDefaultSeparator(entries, context),
    isShared: Boolean(context.delimiter),
  };
  const defaultOrder = chooseDefaultOrder(entries, context);
  const questionsByKey = new Map();
  const columns = entries.map((entry, index) => {
    const { format, question } = resolveFormat(entry, defaultSeparator, defaultOrder, context);
    if (question) {
      if (!questionsByKey.has(question.key))
        questionsByKey.set(question.key, { ...question, columnNames: [] });
      questionsByKey.get(question.key).columnNames.push(entry.name);
    }
    return { index, name: entry.name, type: entry.type, format };
  });
  return { columns, questions: [...questionsByKey.values()] };
}

/**
 * Returns `{ addCell(cell), getFormat() }`, which finds the format of a stored column whose
 * `override` `{ type, decimalSeparator, dateOrder }` the user has chosen. Only `type` is required.
 */
export function createFormatDetector(override, regionCode) {
  const profile = createColumnProfile({ isTypeFixed: true });
  return {
    addCell: createCellScanner(profile),
    getFormat: () => resolveColumns([{ profile, override }], { regionCode }).columns[0].format,
  };
}
