import { useEffect, useState } from 'react';

import { throwIfAborted } from '../utils/cancellation';
import { useAdapters, useServices } from './contexts';
import { useTask } from './useTask';

/**
 * Picks a newer file for the dataset and stages it. Returns `{ file, update, task, pickFile,
 * changeChoices }`. What was staged is discarded when it is replaced and when the screen closes.
 */
export function useStagedUpdate(datasetId) {
  const { filePicker } = useAdapters();
  const { imports, updates } = useServices();
  const [{ file, choices, update }, setStaged] = useState({});
  const task = useTask();

  useEffect(() => () => file && imports.discardFile(file), [imports, file]);
  useEffect(() => () => update && updates.discardUpdate(update), [updates, update]);

  async function stageFile(nextFile, nextChoices, options) {
    const nextUpdate = await updates.stageUpdate(datasetId, nextFile, nextChoices, options);
    if (options.signal.aborted) await updates.discardUpdate(nextUpdate);
    throwIfAborted(options.signal);
    setStaged({ file: nextFile, choices: nextChoices, update: nextUpdate });
  }

  const pickFile = () =>
    task.run(async (options) => {
      const [pickedFile] = await filePicker.pickFiles();
      if (!pickedFile) return;
      setStaged({ file: pickedFile });
      await stageFile(pickedFile, {}, options);
    });

  const changeChoices = (fields) =>
    task.run((options) => stageFile(file, { ...choices, ...fields }, options));

  return { file, update, task, pickFile, changeChoices };
}
