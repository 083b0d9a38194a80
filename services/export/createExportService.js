import { sum } from 'd3-array';

import * as jobRepository from '../../database/exportJobRepository';
import { AppError } from '../../utils/AppError';
import { isCancellation, throwIfAborted } from '../../utils/cancellation';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { getUserMessage } from '../../utils/messages';
import { toSafeFileName } from '../../utils/toSafeFileName';
import { createExportFileStore } from './createExportFileStore';
import { createJobOutput } from './createJobOutput';
import { inspectTable } from './inspectTable';
import { EXPORTERS_BY_KIND } from './jobKinds';
import { openTable } from './openTable';

const INTERRUPTION_MESSAGE = getUserMessage(new AppError('EXPORT_INTERRUPTED', 'job did not finish'));

/**
 * A request is `{ kind, format, name, datasetId, chartId }` with the fields of its kind; see
 * `jobKinds.js`. `name` defaults to the dataset's. A job is `{ id, state, format, fileName, datasetName, error, createdAt, file }`,
 * where `file` is `{ uri, size, mimeType }`, or null if it is not done or its file is gone.
 */
export function createExportService(context) {
  const { adapters, database, changes, services } = context;
  const fileStore = createExportFileStore(adapters);
  const enqueueJob = createTaskQueue();

  function toJob(record) {
    // A job that was unfinished when a database was saved is restored as failed, without a text.
    const error = record.state === 'failed' ? (record.error ?? INTERRUPTION_MESSAGE) : null;
    return { ...record, error, file: record.state === 'done' ? fileStore.findFile(record) : null };
  }

  async function getJob(jobId) {
    const record = await jobRepository.findExportJob(database, jobId);
    if (!record) throw new AppError('EXPORT_NOT_FOUND', `no export job has id ${jobId}`);
    return toJob(record);
  }

  const listJobs = async () => (await jobRepository.listExportJobs(database)).map(toJob);

  async function updateJob(jobId, outcome) {
    await jobRepository.updateExportJob(database, jobId, outcome);
    changes.reportChange('exports');
  }

  const deleteOrphanedFiles = () =>
    fileStore.deleteOrphanedFiles(() => jobRepository.listExportJobs(database));

  async function deleteJob(jobId) {
    await jobRepository.deleteExportJob(database, jobId);
    await deleteOrphanedFiles();
    changes.reportChange('exports');
  }

  async function writeJob(jobId, request, options) {
    throwIfAborted(options.signal);
    await updateJob(jobId, { state: 'writing' });
    return fileStore.writeDirectory(async (directoryPath) => {
      const output = createJobOutput(adapters, { ...options, directoryPath, request });
      const details = await EXPORTERS_BY_KIND[request.kind](context, request, { ...options, output });
      const { fileName, filePath, partCount } = output.getResult();
      await updateJob(jobId, { state: 'done', fileName, filePath });
      return { ...details, partCount };
    });
  }

  /** Resolves to the job once it is done or failed. Cancellation rejects, after `handleCancellation`. */
  async function runJob(jobId, request, options, handleCancellation) {
    changes.reportChange('exports');
    let details;
    try {
      details = await enqueueJob(() => writeJob(jobId, request, options));
    } catch (error) {
      if (isCancellation(error)) {
        await handleCancellation();
        throw error;
      }
      await updateJob(jobId, { state: 'failed', error: getUserMessage(error) });
    }
    return { ...(await getJob(jobId)), ...details };
  }

  /** `options` is `{ signal, onProgress, imageCapture }`. A cancelled job leaves nothing behind. */
  async function startExport(request, options = {}) {
    const { datasetId, chartId, ...storedRequest } = request;
    const dataset = datasetId && (await services.datasets.getDataset(datasetId));
    const name = request.name ?? dataset.name;
    const id = adapters.createId();
    const { format } = request;
    const fileName = toSafeFileName(name, format);
    await jobRepository.insertExportJob(database, {
      id,
      datasetId,
      chartId,
      format,
      fileName,
      request: { ...storedRequest, name },
    });
    return runJob(id, { ...request, name }, options, () => deleteJob(id));
  }

  /** Runs the stored request of a job again, on the data as it is now. Cancelling restores the job. */
  async function retryExport(jobId, options = {}) {
    const job = await getJob(jobId);
    const storedRequest = await jobRepository.findExportJobRequest(database, jobId);
    await jobRepository.restartExportJob(database, jobId);
    const request = { ...storedRequest, datasetId: job.datasetId, chartId: job.chartId };
    return runJob(jobId, request, options, () => updateJob(jobId, job));
  }

  async function recoverInterruptedJobs() {
    const records = await jobRepository.listExportJobs(database);
    // Writing only when needed lets the app open on a full disk.
    if (records.some(({ state }) => state === 'pending' || state === 'writing')) {
      await jobRepository.failUnfinishedExportJobs(database, INTERRUPTION_MESSAGE);
    }
    await deleteOrphanedFiles();
  }

  async function clearExports() {
    await jobRepository.deleteFinishedExportJobs(database);
    await deleteOrphanedFiles();
    changes.reportChange('exports');
  }

  return {
    startExport,
    retryExport,
    listJobs,
    deleteJob,
    clearExports,
    recoverInterruptedJobs,
    deleteOrphanedFiles,
    getStoredByteCount: async () => sum(await listJobs(), ({ file }) => file?.size),
    openTable: (selection) => openTable(services, selection),
    inspectTable: async (format, selection, options) =>
      inspectTable(format, await openTable(services, selection), options),
  };
}
