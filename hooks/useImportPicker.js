import { useNavigation } from '@react-navigation/native';

import { useAdapters } from './contexts';
import { useTask } from './useTask';

/**
 * Returns `{ pickFiles, error }`. `pickFiles` opens the system picker, then the Import screen, which
 * ends on `nextRoute` with the new `datasetId`.
 */
export function useImportPicker({ nextRoute = 'Dataset', allowsMultiple = false } = {}) {
  const { filePicker } = useAdapters();
  const navigation = useNavigation();
  const task = useTask();

  const pickFiles = () =>
    task.run(async () => {
      const files = await filePicker.pickFiles({ allowsMultiple });
      if (files.length > 0) navigation.navigate('Import', { files, nextRoute });
    });

  return { pickFiles, error: task.error };
}
