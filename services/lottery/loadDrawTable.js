import { yieldToEventLoop } from '../../utils/cancellation';
import { getExcludedRowIndex } from '../createViewService';

/** Loads the columns that `config` names as the `table` of `collectDraws`. */
export async function loadDrawTable(views, dataset, config, { signal, onProgress } = {}) {
  const { numberColumnIds, bonusColumnIds, dateColumnId, isNewestFirst } = config;
  const getColumn = (columnId) => dataset.columns.find(({ id }) => id === columnId);
  // Sorting in the file's own direction keeps the order of draws that share a date.
  const sort = dateColumnId ? { columnId: dateColumnId, isDescending: isNewestFirst } : undefined;
  const view = { sort, excludedRowIndex: getExcludedRowIndex(dataset) };
  const arrayCount = 2 + numberColumnIds.length + bonusColumnIds.length;
  let loadedArrayCount = 0;

  async function loadArray(load, columnId) {
    const array = await load(dataset, view, getColumn(columnId));
    loadedArrayCount += 1;
    onProgress?.(loadedArrayCount / arrayCount);
    await yieldToEventLoop(signal);
    return array;
  }

  async function loadFields(columnIds, pick) {
    const fields = [];
    for (const columnId of columnIds) {
      // A cell with several balls can be typed as a number, such as "042" or "2,11".
      const holdsOneBall = columnIds.length >= pick && getColumn(columnId).type === 'number';
      fields.push(await loadArray(holdsOneBall ? views.loadColumnValues : views.loadColumnCells, columnId));
    }
    return fields;
  }

  return {
    isNewestFirst,
    rowIndexes: await loadArray(views.loadRowIndexes),
    dates: dateColumnId ? await loadArray(views.loadColumnValues, dateColumnId) : null,
    numberFields: await loadFields(numberColumnIds, config.mainPick),
    bonusFields: await loadFields(bonusColumnIds, config.bonusPick),
  };
}
