import { useState } from 'react';

import { getUserMessage } from '../utils/messages';
import { useServices } from './contexts';
import { useImageCapture } from './useImageCapture';
import { useTask } from './useTask';

/**
 * Runs one export at a time for a screen, which must render `captureStage`. `finishedJob` is the job
 * once it is done, and `errorMessage` the reason that it failed or could not start.
 */
export function useExportJob() {
  const { exports } = useServices();
  const { imageCapture, captureStage } = useImageCapture();
  const task = useTask();
  const [{ job, runAgain }, setAttempt] = useState({});

  const runAttempt = (runJob) =>
    task.run(async (options) => {
      setAttempt({ runAgain: () => runAttempt(runJob) });
      const endedJob = await runJob({ ...options, imageCapture });
      setAttempt({ job: endedJob, runAgain: () => retryExport(endedJob.id) });
    });
  const startExport = (request) => runAttempt((options) => exports.startExport(request, options));
  const retryExport = (jobId) => runAttempt((options) => exports.retryExport(jobId, options));

  function clearOutcome() {
    setAttempt({});
    task.clearError();
  }

  return {
    captureStage,
    startExport,
    retryExport,
    runAgain,
    clearOutcome,
    cancel: task.cancel,
    isRunning: task.isRunning,
    progress: task.progress,
    finishedJob: job?.state === 'done' ? job : null,
    errorMessage: task.error ? getUserMessage(task.error) : job?.error,
  };
}
