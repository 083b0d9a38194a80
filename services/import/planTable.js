import { findHeaderRow } from '../../analysis/detection/findHeaderRow';
import { formatWorkbookCell } from '../../formats/read/workbookCells';
import { AppError } from '../../utils/AppError';
import { yieldIfDue } from '../../utils/yieldIfDue';
import { mapRows } from '../rowBatches';
import { createTableProfiler } from './createTableProfiler';

// The sample ends once it has both, which keeps the preview of any file quick.
const MIN_SAMPLE_ROW_COUNT = 60;
const MIN_SAMPLE_CELL_COUNT = 3_000;

/** Returns the sheet that is named `sheetName`, or else the first visible one with data. */
export function selectSheet({ sheets }, sheetName) {
  if (sheetName !== undefined && sheetName !== null && sheets[0]?.name !== null) {
    const sheet = sheets.find(({ name }) => name === sheetName);
    if (!sheet) throw new AppError('SHEET_NOT_FOUND', `no sheet is named ${sheetName}`, { sheetName });
    return sheet;
  }
  const filledSheets = sheets.filter(({ isEmpty }) => !isEmpty);
  if (filledSheets.length === 0) throw new AppError('EMPTY_FILE', `all ${sheets.length} sheets are empty`);
  return filledSheets.find(({ visibility }) => visibility === 'visible') ?? filledSheets[0];
}

async function readSample(source, sheet, signal) {
  const sample = { rows: [], estimatedRowCount: 0, isComplete: true, hasInvalidBytes: false };
  let cellCount = 0;
  for (const { rows, progress, encoding, hasInvalidBytes } of source.readBatches(sheet.index)) {
    sample.encoding = encoding;
    sample.hasInvalidBytes ||= hasInvalidBytes;
    sample.estimatedRowCount = Math.round((sample.rows.length + rows.length) / progress);
    for (const row of rows) {
      if (sample.rows.length >= MIN_SAMPLE_ROW_COUNT && cellCount >= MIN_SAMPLE_CELL_COUNT) {
        return { ...sample, isComplete: false };
      }
      sample.rows.push(row);
      cellCount += row.cells.length;
    }
    await yieldIfDue(signal);
  }
  return sample;
}

export const formatRow = ({ index, cells }) => ({
  index,
  cells: cells.map((cell) => formatWorkbookCell(cell)),
});

async function detectHeaderPosition(rows) {
  const textRows = await mapRows(rows, rows.at(-1).cells.length, formatRow);
  return findHeaderRow(textRows);
}

/**
 * Reads the start of the chosen sheet and returns the provisional plan of its import:
 * `{ source, sheet, options, sample, titleRows, headerRow, startRowIndex, layout }`.
 */
export async function planTable(source, chosenOptions, signal) {
  const { hasHeader = true, columnOverrides = {} } = chosenOptions;
  const options = { ...chosenOptions, hasHeader, columnOverrides };
  const sheet = selectSheet(source, options.sheetName);
  const sample = await readSample(source, sheet, signal);
  if (sample.rows.length === 0) {
    throw new AppError(
      sheet.name === null ? 'EMPTY_FILE' : 'EMPTY_SHEET',
      `sheet ${sheet.index} has no rows`,
    );
  }
  const chosenPosition = sample.rows.findIndex(({ index }) => index >= options.startRowIndex);
  const position = chosenPosition === -1 ? await detectHeaderPosition(sample.rows) : chosenPosition;
  const plan = {
    source,
    sheet,
    options,
    sample,
    titleRows: sample.rows.slice(0, position),
    headerRow: options.hasHeader ? formatRow(sample.rows[position]) : null,
    startRowIndex: sample.rows[position].index,
  };
  await yieldIfDue(signal);
  const profiler = createTableProfiler(plan);
  const { dataRows } = await profiler.addRows(sample.rows);
  await yieldIfDue(signal);
  return { ...plan, dataRows, layout: profiler.resolveLayout(options) };
}
