import { screen, waitFor } from '@testing-library/react-native';

import { darkTheme } from '../../theme/tokens';
import { launchApp, press } from '../support/app';

test('"Try sample data" fills Home with datasets that are labelled as samples', async () => {
  await launchApp();

  await press('Try sample data');

  expect(await screen.findByRole('button', { name: /^Café sales, Sample · / })).toBeOnTheScreen();
});

test('Settings removes the sample data again', async () => {
  const { services } = await launchApp({ prepare: (context) => context.services.samples.addSamples() });

  await press('Settings');
  await press('Remove sample data');
  await press('Remove');

  await screen.findByRole('button', { name: 'Try sample data' });
  expect(await services.datasets.listDatasets()).toEqual([]);
});

test('the dark theme applies at once', async () => {
  await launchApp();

  await press('Settings');
  await press('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: darkTheme.colors.text });
});

test('Clear exports deletes the exported files', async () => {
  async function exportCsv({ services }) {
    const [{ id }] = await services.datasets.listDatasets();
    await services.exports.startExport({ kind: 'table', format: 'csv', datasetId: id });
  }
  const { fileSystem } = (await launchApp({ files: { 'a.csv': 'n\n1\n' }, prepare: exportCsv })).adapters;

  await press('Settings');
  await press('Clear exports');
  await press('Clear');

  await waitFor(() => expect(fileSystem.listUris(fileSystem.getDocumentUri('exports'))).toEqual([]));
});

test('the licences credit the map outlines', async () => {
  await launchApp();

  await press('Settings');
  await press('Open-source licences');

  expect(await screen.findByText('Natural Earth country outlines')).toBeOnTheScreen();
});
