import { createTotalsDetector } from '../../analysis/detection/createTotalsDetector';
import { formatWorkbookCell } from '../../formats/read/workbookCells';
import { MAX_ROW_COUNT } from '../../utils/limits';
import { checkRowCount, createDataRowTest, createTableProfiler } from './createTableProfiler';
import { forEachBatch } from './forEachBatch';

// An estimate this far above the limit is checked by counting, before anything is stored.
const MAX_ESTIMATED_ROW_COUNT = 1.5 * MAX_ROW_COUNT;

/** Returns `formatCells(cells)`, which gives the text of each column of `layout` for a row of the source. */
export function createCellFormatter({ columns, firstColumnIndex }, { sourceType }) {
  const canReuseCells = sourceType === 'csv' && firstColumnIndex === 0;
  const separators = columns.map(({ format }) => format.decimalSeparator);
  return (cells) => {
    if (canReuseCells && cells.length === columns.length) return cells;
    return separators.map((separator, index) =>
      formatWorkbookCell(cells[firstColumnIndex + index], separator),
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
  const columnCount = plan.layout.columns.length;
  await forEachBatch(plan.source, plan.sheet, { columnCount, signal }, ({ rows }) => {
    rowCount += rows.filter(isDataRow).length;
    checkRowCount(rowCount);
  });
}

/** Reads every row under `layout`, and profiles it too, which shows whether `layout` was right. */
async function readRows(plan, layout, storeRows, { signal, onProgress }) {
  const profiler = createTableProfiler(plan, layout);
  const formatCells = createCellFormatter(layout, plan.source);
  const totals = createTotalsDetector(layout.columns);
  let rowCount = 0;
  let hasInvalidBytes = false;

  function convertRows(rows, parsedRows) {
    const pairs = rows.map(({ cells }, position) => [formatCells(cells), parsedRows[position]]);
    totals.addRows(rows, pairs);
    return pairs;
  }

  await forEachBatch(
    plan.source,
    plan.sheet,
    { columnCount: layout.columns.length, signal },
    async (batch) => {
      const { dataRows, parsedRows } = await profiler.addRows(batch.rows);
      if (dataRows.length > 0) await storeRows(rowCount, convertRows(dataRows, parsedRows));
      rowCount += dataRows.length;
      hasInvalidBytes = batch.hasInvalidBytes;
      onProgress?.(batch.progress);
    },
  );
  return { profiler, hasInvalidBytes, totalsRowIndex: totals.findTotalsRowIndex() };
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
