import { screen } from '@testing-library/react-native';

import { launchApp, press, queuePickedFile } from '../support/app';
import { fillEveryTable } from '../support/backups';
import { readAllTables } from '../support/databaseSnapshot';

async function deleteDataset(name) {
  await press(`Actions for ${name}`);
  await press('Delete');
  await screen.findByText(`Delete “${name}”?`);
  await press('Delete');
}

test('a saved database restores two deleted datasets and their chart with Replace', async () => {
  const { adapters } = await launchApp({ prepare: fillEveryTable });
  const connection = await adapters.openConnection();
  const savedTables = await readAllTables(connection);

  await press('Databases', 'tab');
  await press('Save database');
  await press('Share');
  await press('Close');
  const [sharedUri] = adapters.sharing.shareFile.mock.lastCall;

  await press('Files', 'tab');
  await deleteDataset('Sales');
  await deleteDataset('Prices');
  await screen.findByText('No data yet');

  await press('Databases', 'tab');
  queuePickedFile(adapters, 'Backup.json', adapters.fileSystem.readFile(sharedUri));
  await press('Open database');
  await press('Replace', 'radio');
  await press('Replace my data');
  await screen.findByText('Database restored');

  expect(await readAllTables(connection)).toEqual(savedTables);
  await press('Files', 'tab');
  expect(await screen.findByRole('button', { name: /^Sales, CSV · 3 rows/ })).toBeOnTheScreen();
  await press('Charts', 'tab');
  expect(await screen.findByText('Sales by city')).toBeOnTheScreen();
});
