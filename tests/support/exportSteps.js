import { screen } from '@testing-library/react-native';

import { press } from './app';
import { getSharedFile } from './exportedFiles';

/** On an export screen, exports to the format `label`, shares the file, and returns to the form with it. */
export async function exportAndShare(adapters, label) {
  await press(label, 'radio');
  await press(`Export ${label}`);
  await screen.findByText('Your file is ready');
  await press('Share');
  await press('Close');
  return getSharedFile(adapters);
}
