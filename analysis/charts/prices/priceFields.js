import { formatDay } from '../../../utils/formatDate';
import { findPriceColumns } from '../../prices/priceColumns';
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

/** Returns the column ids of a price chart for the profiled dataset. */
export function mapPriceColumns({ columns, valueColumns, categoryColumns }) {
  const filledColumns = columns.filter(({ sampleValues }) => sampleValues.length > 0);
  const { date, price, open, high, low, asset } = findPriceColumns(filledColumns, valueColumns);
  return {
    xColumnId: date?.id,
    yColumnIds: price ? [price.id] : [],
    openColumnId: open?.id,
    highColumnId: high?.id,
    lowColumnId: low?.id,
    groupColumnId: categoryColumns.includes(asset) ? asset.id : undefined,
  };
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
