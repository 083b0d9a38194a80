import {
  createColumnOverrides,
  createRowConverter,
  createRowDescriber,
  matchColumns,
} from '../../analysis/columnMatching';
import { deleteDataset } from '../../database/datasetRepository';
import { AppError } from '../../utils/AppError';
import { MAX_COLUMN_COUNT } from '../../utils/limits';
import { scaleProgress } from '../../utils/scaleProgress';
import { getExcludedRowIndex } from '../createViewService';
import { readRowCells } from '../data/readRecords';
import { forEachRow } from '../rowBatches';
import { readHiddenDataset } from './readHiddenDataset';

// The dataset's own sheet and header choice are the defaults for reading the newer file.
async function previewLikeDataset(imports, dataset, file, choices, signal) {
  const options = { hasHeader: dataset.hasHeader, ...choices };
  const { sheets } = await imports.previewFile(file, options, { signal });
  options.sheetName ??= sheets.find(({ name, isEmpty }) => name === dataset.sheetName && !isEmpty)?.name;
  return { options, preview: await imports.previewFile(file, options, { signal }) };
}

// The import needs two rows above a totals row, and a newer export may have only one.
async function findTotalsRowIndex(database, dataset, fileDataset, match) {
  const totalsRowIndex = getExcludedRowIndex(dataset);
  if (fileDataset.totalsRowIndex !== null || totalsRowIndex === null || fileDataset.rowCount === 0)
    return fileDataset.totalsRowIndex;
  const lastRowIndex = fileDataset.rowCount - 1;
  const totalsCells = await readRowCells(database, dataset.id, totalsRowIndex);
  const lastCells = createRowConverter(match)(await readRowCells(database, fileDataset.id, lastRowIndex));
  const getLabel = (cells) =>
    dataset.columns.flatMap(({ type, index }) => (type === 'number' ? [] : cells[index].trim())).join('');
  return getLabel(totalsCells) !== '' && getLabel(lastCells) === getLabel(totalsCells) ? lastRowIndex : null;
}

// Each stored row accounts for one row of the file, so a row that really occurs twice is kept twice.
async function compareRows(database, dataset, fileDataset, match, options) {
  const sharedColumns = dataset.columns.filter(({ index }) => match.sources[index]);
  const describeRow = createRowDescriber(sharedColumns);
  const countsByKey = new Map();
  function countStoredRow({ cells }) {
    const { key } = describeRow(cells);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  await forEachRow(database, dataset, countStoredRow, scaleProgress(options, 0, 0.5));

  const convertCells = createRowConverter(match);
  const knownRowIndexes = new Set();
  let mismatchCount = 0;
  function checkFileRow({ index, cells }) {
    if (index === fileDataset.totalsRowIndex) return;
    const description = describeRow(convertCells(cells));
    const storedCount = countsByKey.get(description.key);
    if (storedCount > 0) {
      countsByKey.set(description.key, storedCount - 1);
      knownRowIndexes.add(index);
    }
    mismatchCount += description.mismatchCount;
  }
  await forEachRow(database, fileDataset, checkFileRow, scaleProgress(options, 0.5, 1));
  return { knownRowIndexes, mismatchCount };
}

async function listAffectedChartNames(charts, datasetId, missingColumns) {
  const missingIds = new Set(missingColumns.map(({ id }) => id));
  const listColumnIds = ({ datasetId: ownerId, config, filter, comparedSeries }) => [
    ...(ownerId === datasetId
      ? [...Object.values(config).flat(), ...(filter?.conditions ?? []).map(({ columnId }) => columnId)]
      : []),
    ...comparedSeries
      .filter((series) => series.datasetId === datasetId)
      .flatMap(({ xColumnId, yColumnId }) => [xColumnId, yColumnId]),
  ];
  return (await charts.listCharts())
    .filter((chart) => listColumnIds(chart).some((id) => missingIds.has(id)))
    .map(({ name }) => name);
}

/**
 * Imports `file` as a hidden dataset and compares it with the dataset `datasetId`. `choices` are
 * import options. Returns `{ preview, options, error }` if the sheet cannot be used, and otherwise
 * the update: `{ preview, options, dataset, fileDataset, match, knownRowIndexes, mismatchCount,
 * affectedChartNames, questions, notices }`.
 */
export async function stageUpdate({ database, services }, datasetId, file, choices = {}, taskOptions = {}) {
  const dataset = await services.datasets.getDataset(datasetId);
  const { options, preview } = await previewLikeDataset(
    services.imports,
    dataset,
    file,
    choices,
    taskOptions.signal,
  );
  const overview = { preview, options };
  if (preview.error) return { ...overview, error: preview.error };
  const columnOverrides = createColumnOverrides(dataset.columns, preview);
  if (Object.keys(columnOverrides).length === 0) {
    return {
      ...overview,
      error: new AppError('NO_MATCHING_COLUMNS', `no column of ${file.name} is in dataset ${datasetId}`),
    };
  }

  const importOptions = { ...options, columnOverrides, isHidden: true };
  const {
    datasetId: fileDatasetId,
    questions,
    notices,
  } = await services.imports.importFile(file, importOptions, scaleProgress(taskOptions, 0, 0.5));
  try {
    const importedDataset = await readHiddenDataset(database, fileDatasetId);
    const match = matchColumns(dataset.columns, importedDataset.columns);
    if (match.columns.length > MAX_COLUMN_COUNT) {
      throw new AppError(
        'UPDATE_TOO_WIDE',
        `columnCount ${match.columns.length} exceeds MAX_COLUMN_COUNT ${MAX_COLUMN_COUNT}`,
      );
    }
    const totalsRowIndex = await findTotalsRowIndex(database, dataset, importedDataset, match);
    const fileDataset = { ...importedDataset, totalsRowIndex };
    const comparison = await compareRows(
      database,
      dataset,
      fileDataset,
      match,
      scaleProgress(taskOptions, 0.5, 1),
    );
    const affectedChartNames = await listAffectedChartNames(services.charts, datasetId, match.missingColumns);
    return {
      ...overview,
      ...comparison,
      dataset,
      fileDataset,
      match,
      affectedChartNames,
      questions,
      notices,
    };
  } catch (stagingError) {
    await deleteDataset(database, fileDatasetId);
    throw stagingError;
  }
}
