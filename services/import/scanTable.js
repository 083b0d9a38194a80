import { createTotalsDetector } from '../../analysis/detection/createTotalsDetector';
import { createRowParser } from '../../analysis/values';
import { formatWorkbookCell } from '../../formats/read/workbookCells';
import { yieldToEventLoop } from '../../utils/cancellation';
import { MAX_ROW_COUNT } from '../../utils/limits';
import { getBatchRowCount } from '../rowBatches';
import { checkRowCount, createDataRowTest, createTableProfiler } from './createTableProfiler';

// An estimate this far above the limit is checked by counting, before anything is stored.
const MAX_ESTIMATED_ROW_COUNT = 1.5 * MAX_ROW_COUNT;

/** Returns `formatCells(cells)`, which gives the text of each column of `layout` for a row of the source. */
export function createCellFormatter({ columns, firstColumnIndex }, { sourceType }) {
  const canReuseCells = sourceType === 'csv' && firstColumnIndex === 0;
  return (cells) => {
    if (canReuseCells && cells.length === columns.length) return cells;
    return columns.map(({ index, format }) =>
      formatWorkbookCell(cells[firstColumnIndex + index], format.decimalSeparator),
    );
  };
}

/** What decides the stored cells and values. The rest of a format only affects how they are shown. */
function getLayoutKey({ columns, firstColumnIndex }) {
  const keys = columns.map(({ type, format }) => [
    type,
    format.decimalSeparator,
    format.dateOrder,
    format.hasOffsets,
  ]);
  return JSON.stringify([firstColumnIndex, keys]);
}

async function countRows(plan, signal) {
  const isDataRow = createDataRowTest(plan);
  let rowCount = 0;
  for (const { rows } of plan.source.readBatches(plan.sheet.index)) {
    rowCount += rows.filter(isDataRow).length;
    checkRowCount(rowCount);
    await yieldToEventLoop(signal);
  }
}

/** Reads every row under `layout`, and profiles it too, which shows whether `layout` was right. */
async function readRows(plan, layout, storeRows, { signal, onProgress }) {
  const profiler = createTableProfiler(plan);
  const formatCells = createCellFormatter(layout, plan.source);
  const parseRow = createRowParser(layout.columns);
  const batchRowCount = getBatchRowCount(layout.columns.length);
  const totals = createTotalsDetector(layout.columns);
  let rowCount = 0;
  let hasInvalidBytes = false;

  function convertRows(rows) {
    const pairs = rows.map((row) => {
      const cells = formatCells(row.cells);
      return [cells, parseRow(cells)];
    });
    totals.addRows(rows, pairs);
    return pairs;
  }

  for (const batch of plan.source.readBatches(plan.sheet.index)) {
    hasInvalidBytes ||= batch.hasInvalidBytes;
    let offset = 0;
    do {
      const rows = profiler.addRows(batch.rows.slice(offset, offset + batchRowCount));
      if (rows.length > 0) await storeRows(rowCount, convertRows(rows));
      rowCount += rows.length;
      offset += batchRowCount;
      await yieldToEventLoop(signal);
    } while (offset < batch.rows.length);
    onProgress?.(batch.progress);
  }
  return { profiler, hasInvalidBytes, totalsRowIndex: totals.endsWithTotalsRow() ? rowCount - 1 : null };
}

/** Asks the questions that the preview did not raise, and returns the options with their answers. */
async function askNewQuestions(plan, { questions }, askQuestions) {
  const isKnown = ({ key, value, columnNames }) =>
    plan.options[key] !== undefined ||
    plan.layout.questions.some(
      (known) =>
        known.key === key &&
        known.value === value &&
        columnNames.every((name) => known.columnNames.includes(name)),
    );
  const newQuestions = questions.filter((question) => !isKnown(question));
  return { ...plan.options, ...(newQuestions.length > 0 && (await askQuestions?.(newQuestions))) };
}

/**
 * Reads the table of `plan`, awaits `storeRows(firstRowIndex, rows)` for each batch of `[cells,
 * parsedValues]` pairs, and returns the final layout with `totalsRowIndex` and `hasInvalidBytes`.
 * Rows are stored under the provisional layout, and all stored again if the whole table contradicts it.
 */
export async function scanTable(plan, storeRows, { signal, onProgress, askQuestions } = {}) {
  if (plan.sample.estimatedRowCount > MAX_ESTIMATED_ROW_COUNT) await countRows(plan, signal);
  let pass = await readRows(plan, plan.layout, storeRows, { signal, onProgress });
  const options = await askNewQuestions(plan, pass.profiler.resolveLayout(plan.options), askQuestions);
  const layout = pass.profiler.resolveLayout(options);
  if (getLayoutKey(layout) !== getLayoutKey(plan.layout)) {
    pass = await readRows(plan, layout, storeRows, { signal, onProgress });
  }
  return { ...layout, totalsRowIndex: pass.totalsRowIndex, hasInvalidBytes: pass.hasInvalidBytes };
}
