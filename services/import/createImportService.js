import { openSource } from '../../formats/read/openSource';
import { AppError } from '../../utils/AppError';
import { isCancellation } from '../../utils/cancellation';
import { truncateName } from '../../utils/names';
import { listNotices } from './listNotices';
import { formatRow, planTable, selectSheet } from './planTable';
import { createCellFormatter } from './scanTable';
import { storeTable } from './storeTable';

const PREVIEW_ROW_COUNT = 20;
const START_ROW_CHOICE_COUNT = 50;
// Where expo-document-picker puts its copies on both platforms.
const PICKER_DIRECTORY = 'DocumentPicker';

const getDatasetName = (fileName) => truncateName(fileName.replace(/\.\w{1,5}$/, '')) || 'Untitled';

function createPreview(plan) {
  const { sample, layout, dataRows } = plan;
  const formatCells = createCellFormatter(layout, plan.source);
  return {
    ...layout,
    encoding: sample.encoding,
    rowCount: sample.isComplete ? layout.rowCount : null,
    estimatedRowCount: sample.estimatedRowCount,
    rows: dataRows.slice(0, PREVIEW_ROW_COUNT).map(({ cells }) => formatCells(cells)),
    startRowIndex: plan.startRowIndex,
    startRowChoices: sample.rows.slice(0, START_ROW_CHOICE_COUNT).map(formatRow),
    notices: listNotices(plan, { ...layout, hasInvalidBytes: sample.hasInvalidBytes }),
  };
}

/**
 * A `file` is `{ uri, name }`. `options` override what is detected: `sheetName`, `encoding`,
 * `delimiter`, `startRowIndex`, `hasHeader`, `columnOverrides` by the column's index in the sheet,
 * and `decimalSeparator` and `dateOrder` for the columns that fit several. `isHidden` leaves the dataset
 * incomplete, for a caller that stages it.
 */
export function createImportService({ adapters, database, changes }) {
  const { fileSystem, createId } = adapters;
  // Reading a workbook is slow, and each change in the preview needs it again.
  const workbooksByFile = new WeakMap();

  /** Holds no handle between reads, so a source needs no closing. */
  function createReader(uri) {
    const info = fileSystem.getFileInfo(uri);
    if (!info) throw new AppError('FILE_NOT_FOUND', `no file at ${uri}`);
    function readBytes(offset, length) {
      const reader = fileSystem.openReader(uri);
      try {
        return reader.readBytes(offset, length);
      } finally {
        reader.close();
      }
    }
    return { size: info.size, readBytes };
  }

  async function openFile(file, options, signal) {
    const source = workbooksByFile.get(file) ?? (await openSource(createReader(file.uri), options, signal));
    if (source.sourceType !== 'csv') workbooksByFile.set(file, source);
    return source;
  }

  const planSheet = (source, options, signal) =>
    planTable(source, { ...options, regionCode: adapters.getRegionCode() }, signal);

  /**
   * Describes the start of the file. A failure that another sheet, delimiter or encoding could
   * avoid is returned as `error`, in place of the table's fields.
   */
  async function previewFile(file, options = {}, { signal } = {}) {
    const source = await openFile(file, options, signal);
    const { sourceType, sheets, delimiter } = source;
    const overview = {
      sourceType,
      sheets,
      delimiter,
      sheetName: selectSheet(source, options.sheetName).name,
    };
    try {
      return { ...overview, ...createPreview(await planSheet(source, options, signal)) };
    } catch (error) {
      if (!(error instanceof AppError) || isCancellation(error) || error.code === 'EMPTY_FILE') throw error;
      return { ...overview, error };
    }
  }

  /**
   * Stores the file as a dataset and returns `{ datasetId, name, rowCount, notices, questions }`.
   * `askQuestions(questions)` resolves to the options that answer what only the whole file raised.
   */
  async function importFile(file, options = {}, taskOptions = {}) {
    const plan = await planSheet(
      await openFile(file, options, taskOptions.signal),
      options,
      taskOptions.signal,
    );
    const name = getDatasetName(file.name);
    const { datasetId, layout } = await storeTable({ database, createId }, plan, name, taskOptions);
    changes.reportChange('datasets');
    return {
      datasetId,
      name,
      rowCount: layout.rowCount,
      questions: layout.questions,
      notices: listNotices(plan, layout),
    };
  }

  return {
    previewFile,
    importFile,

    /** Deletes the picker's copy of `file`. */
    discardFile(file) {
      workbooksByFile.delete(file);
      fileSystem.deletePath(file.uri);
    },

    /** Deletes the copies that an interrupted run left behind. */
    deletePickedFiles: () => fileSystem.deletePath(fileSystem.getCacheUri(PICKER_DIRECTORY)),
  };
}
