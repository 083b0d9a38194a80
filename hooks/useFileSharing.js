import { useAdapters, useSnackbar } from './contexts';
import { useTask } from './useTask';

/** Returns `{ shareFile, saveFile, error }`. Both functions take `{ uri, mimeType }`. */
export function useFileSharing() {
  const { sharing } = useAdapters();
  const showSnackbar = useSnackbar();
  const task = useTask();
  return {
    error: task.error,
    shareFile: ({ uri, mimeType }) => task.run(() => sharing.shareFile(uri, { mimeType })),
    saveFile: ({ uri, mimeType }) =>
      task.run(async () => {
        if (await sharing.saveFileToDirectory(uri, { mimeType }))
          showSnackbar({ message: 'Saved to your folder' });
      }),
  };
}
