import { range } from 'd3-array';

import { writeInChunks } from '../../formats/write/writeTexts';
import { AppError } from '../../utils/AppError';
import { MAX_PART_COUNT } from './tableParts';

// The printer holds every image of a PDF in memory.
const PART_PAGE_COUNTS = { jpg: 1, pdf: 25 };

export const countChartParts = (format, pageCount) => Math.ceil(pageCount / PART_PAGE_COUNTS[format]);

/** Returns the AppError that refuses a chart of `pageCount` pages in `format`, or null. */
export function findChartRefusal(format, pageCount) {
  const partCount = countChartParts(format, pageCount);
  if (partCount <= MAX_PART_COUNT) return null;
  const message = `partCount ${partCount} exceeds MAX_PART_COUNT ${MAX_PART_COUNT}`;
  return new AppError('TOO_MANY_CHART_PARTS', message, { format, limit: MAX_PART_COUNT });
}

function listPartPageIndexes(format, pageCount) {
  const refusal = findChartRefusal(format, pageCount);
  if (refusal) throw refusal;
  const step = PART_PAGE_COUNTS[format];
  return range(0, pageCount, step).map((start) => range(start, Math.min(pageCount, start + step)));
}

/** Resolves to one image block of a document for each of `pageIndexes`, which default to every page. */
export async function captureChartImages(imageCapture, model, { pageIndexes, signal, onProgress } = {}) {
  const indexes = pageIndexes ?? range(imageCapture.countChartPages(model));
  const images = [];
  for (const pageIndex of indexes) {
    const image = await imageCapture.captureChartPage(model, pageIndex, { signal });
    images.push({ type: 'image', ...image, description: model.summary ?? model.title });
    onProgress?.(images.length / indexes.length);
  }
  return images;
}

/** Returns the fields of a request for a saved or draft `chart`. Its own ids stay out of the stored part. */
export function createChartRequest({ id, datasetId, type, config, filter, comparedSeries = [] }) {
  const storedSeries = comparedSeries.map((series) =>
    series.datasetId === datasetId ? { ...series, datasetId: null } : series,
  );
  return {
    kind: 'chart',
    datasetId,
    chartId: id,
    chart: { type, config, filter, comparedSeries: storedSeries },
  };
}

/** Loads the model of a request from `createChartRequest`. */
export function loadRequestedModel(services, { datasetId, chart }, signal) {
  const comparedSeries = chart.comparedSeries.map((series) => ({
    ...series,
    datasetId: series.datasetId ?? datasetId,
  }));
  return services.charts.loadChartModel({ ...chart, datasetId, comparedSeries }, { signal });
}

/** Exports the `chart` of `createChartRequest`, or a ready `model`, as JPG or PDF. */
export async function exportChart({ database, services }, request, { output, imageCapture, signal }) {
  const model =
    request.model ?? (await database.holdWrites(() => loadRequestedModel(services, request, signal)));
  const parts = listPartPageIndexes(request.format, imageCapture.countChartPages(model));

  const createImageWriter = (pageIndexes) => async (writeBytes) => {
    const [{ bytes }] = await captureChartImages(imageCapture, model, { pageIndexes, signal });
    await writeInChunks(writeBytes, bytes, signal);
  };
  const createDocumentBuilder = (pageIndexes) => async (options) => {
    const blocks = await captureChartImages(imageCapture, model, { ...options, pageIndexes });
    return { title: model.title, blocks, isLandscape: blocks.every(({ width, height }) => width > height) };
  };

  if (request.format === 'jpg') await output.writeParts(parts.map(createImageWriter));
  else await output.writeDocuments(parts.map(createDocumentBuilder));
}
