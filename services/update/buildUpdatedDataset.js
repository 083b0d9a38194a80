import { createRowConverter } from '../../analysis/columnMatching';
import { createRowParser } from '../../analysis/values';
import { saveColumns } from '../../database/columnRepository';
import { insertDataset, updateDataset } from '../../database/datasetRepository';
import { saveRows, updateRows } from '../../database/rowRepository';
import { AppError } from '../../utils/AppError';
import { MAX_ROW_COUNT } from '../../utils/limits';
import { scaleProgress } from '../../utils/scaleProgress';
import { openTotalsRow } from '../data/openTotalsRow';
import { forEachRowBatch, mapRows } from '../rowBatches';

/**
 * Returns `{ addedRowCount, rowCount, refusal }` for applying `update` with `settings`, which are
 * `{ mode: 'replace' | 'append', skipsKnownRows }`. `refusal` is an AppError or null.
 */
export function summarizeUpdate({ dataset, fileDataset, knownRowIndexes }, { mode, skipsKnownRows }) {
  if (mode === 'replace')
    return { addedRowCount: fileDataset.rowCount, rowCount: fileDataset.rowCount, refusal: null };
  const totalsRowCount = fileDataset.totalsRowIndex === null ? 0 : 1;
  const addedRowCount = fileDataset.rowCount - totalsRowCount - (skipsKnownRows ? knownRowIndexes.size : 0);
  const rowCount = dataset.rowCount + addedRowCount;
  const message = `rowCount ${rowCount} exceeds MAX_ROW_COUNT ${MAX_ROW_COUNT}`;
  return {
    addedRowCount,
    rowCount,
    refusal: rowCount > MAX_ROW_COUNT ? new AppError('UPDATE_TOO_LONG', message, { rowCount }) : null,
  };
}

/** Stores what the dataset will hold after `update` as the hidden dataset `id`. */
export async function buildUpdatedDataset(database, id, update, settings, options) {
  const { dataset, fileDataset, match, knownRowIndexes } = update;
  const { rowCount, refusal } = summarizeUpdate(update, settings);
  if (refusal) throw refusal;
  const isAppending = settings.mode === 'append';
  const { sourceType, sheetName, hasEdits } = isAppending ? dataset : fileDataset;
  const parseRow = createRowParser(match.columns);
  const convertCells = createRowConverter(match);
  const columnCount = match.columns.length;
  const padding = match.newColumns.map(() => '');
  const totalsRow = isAppending ? await openTotalsRow(database, dataset) : null;
  let { totalsRowIndex } = isAppending ? dataset : fileDataset;
  let nextRowIndex = isAppending ? dataset.nextRowIndex : 0;

  function toKeptRow({ index, cells }) {
    const paddedCells = cells.concat(padding);
    return [index, paddedCells, parseRow(paddedCells)];
  }

  async function copyStoredRows(rows) {
    const keptRows = rows.filter(({ index }) => index !== totalsRow?.index);
    await updateRows(database, id, await mapRows(keptRows, columnCount, toKeptRow));
  }

  async function addRows(rows) {
    const pairs = await mapRows(rows, columnCount, (cells) => [cells, parseRow(cells)]);
    await saveRows(database, id, nextRowIndex, pairs);
    nextRowIndex += rows.length;
  }

  // Appended, the file's totals row would count as data.
  const isSkipped = ({ index }) =>
    isAppending &&
    (index === fileDataset.totalsRowIndex || (settings.skipsKnownRows && knownRowIndexes.has(index)));
  async function copyFileRows(rows) {
    const newRows = rows.filter((row) => !isSkipped(row));
    const addedRows = await mapRows(newRows, columnCount, (row) => convertCells(row.cells));
    if (totalsRow) addedRows.forEach(totalsRow.addRow);
    await addRows(addedRows);
  }

  // A sample that holds the user's rows must not be deleted with the samples.
  await insertDataset(database, { ...dataset, id, sourceType, sheetName, isSample: false });
  await saveColumns(database, id, match.columns);
  const keptFraction = isAppending ? 0.5 : 0;
  if (isAppending)
    await forEachRowBatch(database, dataset, copyStoredRows, scaleProgress(options, 0, keptFraction));
  await forEachRowBatch(database, fileDataset, copyFileRows, scaleProgress(options, keptFraction, 1));
  if (totalsRow) {
    totalsRowIndex = nextRowIndex;
    await addRows([[...totalsRow.getCells(), ...padding]]);
  }
  await updateDataset(database, id, { rowCount, nextRowIndex, totalsRowIndex, hasEdits });
}
