import { formatDay } from '../../../utils/formatDate';
import { findPriceColumns, isCloseColumn } from '../../prices/priceColumns';
import { PRICE_RANGES } from '../../prices/priceRanges';
import { buildPriceSeries, selectRows } from '../../prices/priceSeries';
import { describeSkippedRows } from '../notices';
import { forEachSlice } from '../standard/slices';

// What the live and the comparison chart share: their roles, options and way from fields to series.

export const PRICE_ROLES = [
  { key: 'xColumnId', label: 'Date', accepts: ['date'] },
  { key: 'yColumnIds', label: 'Price', accepts: ['number'], maxCount: 1 },
];
export const ASSET_ROLE = { key: 'groupColumnId', label: 'Asset', accepts: ['text'], isOptional: true };
export const RANGE_OPTION = {
  key: 'range',
  label: 'Range',
  defaultValue: 'All',
  choices: PRICE_RANGES.map(({ value }) => ({ value, label: value })),
};
export const LOG_SCALE_OPTION = { key: 'isLogScale', label: 'Log scale', defaultValue: false };
export const LOG_SCALE_NOTICE =
  'A log scale needs prices above zero, so this range is drawn on a linear scale.';

export const NO_PRICES_MESSAGE = 'No row has both a date and a price.';

export const getDateSort = ({ config }) => ({ columnId: config.xColumnId });
export const describeDates = (startDate, endDate) => `${formatDay(startDate)} – ${formatDay(endDate)}`;

// An asset column counts only if it names several assets, each more than once.
function findProfiledColumns({ columns, valueColumns, categoryColumns }, excludedIds = []) {
  const isUsable = ({ id, sampleValues }) => sampleValues.length > 0 && !excludedIds.includes(id);
  const { asset, ...priceColumns } = findPriceColumns(
    columns.filter(isUsable),
    valueColumns.filter(isUsable),
  );
  return { ...priceColumns, asset: categoryColumns.includes(asset) ? asset : undefined };
}

/** Returns the column ids of a price chart for the profiled dataset. */
export function mapPriceColumns(profile) {
  const { date, price, open, high, low, asset } = findProfiledColumns(profile);
  return {
    xColumnId: date?.id,
    yColumnIds: price ? [price.id] : [],
    openColumnId: open?.id,
    highColumnId: high?.id,
    lowColumnId: low?.id,
    groupColumnId: asset?.id,
  };
}

/**
 * Returns the `{ date, price }` that the profiled dataset can add to a comparison, or null. Once
 * some of its columns are used, only a table with a column for each asset has another price.
 */
export function findComparableColumns(profile, usedColumnIds) {
  const { date, price: mainPrice, open, asset } = findProfiledColumns(profile);
  if (!date || !mainPrice || asset) return null;
  if (usedColumnIds.length > 0 && (open || isCloseColumn(mainPrice))) return null;
  const { price } = findProfiledColumns(profile, usedColumnIds);
  return price ? { date, price } : null;
}

/**
 * Returns a Map from each asset in `assetField` to a function that builds its price series from
 * `columns`. Without that field, the only key is null.
 */
export async function groupSeriesByAsset(columns, rowIndexes, assetField) {
  if (!assetField) return new Map([[null, () => buildPriceSeries(columns, rowIndexes)]]);
  const indexesByAsset = new Map();
  await forEachSlice(columns.dates.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const asset = assetField.values[index].trim();
      if (!indexesByAsset.has(asset)) indexesByAsset.set(asset, []);
      indexesByAsset.get(asset).push(index);
    }
  });

  async function buildAssetSeries(asset) {
    const { rowIndexes: assetRowIndexes, ...assetColumns } = await selectRows(
      { ...columns, rowIndexes },
      indexesByAsset.get(asset),
    );
    return buildPriceSeries(assetColumns, assetRowIndexes);
  }
  return new Map([...indexesByAsset.keys()].sort().map((asset) => [asset, () => buildAssetSeries(asset)]));
}

/** Returns the notices for the counts that `buildPriceSeries` reports. */
export function describeSkippedPrices({ missingCount, repeatedCount }) {
  return [
    ...describeSkippedRows(missingCount, 'without a date or a price'),
    ...describeSkippedRows(repeatedCount, 'with the same date as a newer row'),
  ];
}
