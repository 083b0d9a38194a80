import { describeFilter } from '../../analysis/describeFilter';
import { AppError } from '../../utils/AppError';
import { yieldIfDue } from '../../utils/yieldIfDue';
import { getBatchRowCount } from '../rowBatches';

function openInlineTable({ name, columns, rows }) {
  return {
    name,
    columns: columns.map((column, index) => ({ format: {}, ...column, id: String(index), index })),
    rowCount: rows.length,
    readCells: async (start, end) => rows.slice(start, end),
  };
}

function checkColumnIds(columns, columnIds) {
  const knownIds = new Set(columns.map(({ id }) => id));
  const unknownId = columnIds.find((id) => !knownIds.has(id));
  if (unknownId) throw new AppError('EXPORT_SELECTION_OUTDATED', `no column has id ${unknownId}`);
}

async function openDatasetView({ datasets, views }, { datasetId, filter, sort }) {
  const dataset = await datasets.getDataset(datasetId);
  const { name, columns, sourceType } = dataset;
  checkColumnIds(
    columns,
    [sort, ...(filter?.conditions ?? [])].flatMap((part) => part?.columnId ?? []),
  );
  const rowIndexes = await views.loadRowIndexes(dataset, { filter, sort });
  const filterText = filter && describeFilter(columns, filter);
  const sortColumn = sort && columns.find(({ id }) => id === sort.columnId);
  return {
    name,
    sourceType,
    columns,
    rowCount: rowIndexes.length,
    filterText: filterText && `Where ${filterText}`,
    sortText: sort && `Sorted by ${sortColumn.name}${sort.isDescending ? ', descending' : ''}`,
    readCells: async (start, end) =>
      (await views.loadRows(dataset, rowIndexes.slice(start, end))).map(({ cells }) => cells),
  };
}

/**
 * Opens the rows and columns that `selection` names. It is `{ datasetId, filter, sort }` or `{ table }`,
 * narrowed by `columnIds` and by `rowRange`, `{ first, last }` counted from 1 and inclusive.
 */
export async function openTable(services, selection) {
  const { readCells, ...source } = selection.table
    ? openInlineTable(selection.table)
    : await openDatasetView(services, selection);
  const { columnIds, rowRange = { first: 1, last: source.rowCount } } = selection;
  if (columnIds) checkColumnIds(source.columns, columnIds);
  if (rowRange.last > source.rowCount) {
    throw new AppError(
      'EXPORT_SELECTION_OUTDATED',
      `rowRange.last ${rowRange.last} exceeds rowCount ${source.rowCount}`,
    );
  }
  const selectedIds = columnIds && new Set(columnIds);
  const columns = selectedIds ? source.columns.filter(({ id }) => selectedIds.has(id)) : source.columns;
  const rowCount = rowRange.last - rowRange.first + 1;
  const batchRowCount = getBatchRowCount(source.columns.length);

  /** Yields the cells of the selected rows from position `start` up to `end`, in batches. */
  async function* readRowBatches({ start = 0, end = rowCount, signal, onProgress } = {}) {
    const lastEnd = Math.min(end, rowCount);
    for (let offset = start; offset < lastEnd; offset += batchRowCount) {
      const batchEnd = Math.min(offset + batchRowCount, lastEnd);
      const rows = await readCells(rowRange.first - 1 + offset, rowRange.first - 1 + batchEnd);
      await yieldIfDue(signal);
      yield selectedIds ? rows.map((cells) => columns.map(({ index }) => cells[index])) : rows;
      onProgress?.((batchEnd - start) / (lastEnd - start));
    }
  }

  async function readRows(options) {
    const rows = [];
    for await (const batch of readRowBatches(options)) for (const cells of batch) rows.push(cells);
    return rows;
  }

  return {
    ...source,
    columns,
    rowCount,
    totalRowCount: source.rowCount,
    firstRowNumber: rowRange.first,
    readRowBatches,
    readRows,
  };
}
