import { formatInteger } from '../../../utils/formatNumber';
import { MAX_SERIES_COUNT } from './columnChoices';
import { formatKey } from './dimension';
import { groupRows } from './grouping';
import { forEachSlice } from './slices';
import { computeGroupStatistics } from './statistics';
import { selectTopIndexes } from './topIndexes';

/**
 * Splits the rows of `field` into the six groups whose `values` have the largest totals. Returns
 * `{ names, seriesIndexes, notices }`; a row of another group has index -1.
 */
export async function splitRows(field, values) {
  const { dimension, keys, groupIndexes } = await groupRows(field, { maxPeriodCount: MAX_SERIES_COUNT });
  const { sums } = await computeGroupStatistics(groupIndexes, keys.length, values);
  const topIndexes = await selectTopIndexes(sums.map(Math.abs), MAX_SERIES_COUNT);
  const isText = field.column.type === 'text';
  const keptIndexes = isText ? topIndexes : topIndexes.sort((first, second) => keys[first] - keys[second]);

  const seriesIndexByGroup = new Int8Array(keys.length).fill(-1);
  keptIndexes.forEach((groupIndex, seriesIndex) => (seriesIndexByGroup[groupIndex] = seriesIndex));
  const seriesIndexes = new Int8Array(groupIndexes.length);
  await forEachSlice(groupIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1)
      seriesIndexes[index] = seriesIndexByGroup[groupIndexes[index]];
  });

  const notice = `“${field.column.name}” has ${formatInteger(keys.length)} groups. The ${MAX_SERIES_COUNT} with the largest totals are drawn.`;
  return {
    names: keptIndexes.map((index) => formatKey(dimension, keys[index])),
    seriesIndexes,
    notices: keys.length > MAX_SERIES_COUNT ? [notice] : [],
  };
}
