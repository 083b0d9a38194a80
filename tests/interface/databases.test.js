import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, press, queuePickedFile } from '../support/app';
import { createSquaresCsv, openBackupContext, saveAsText } from '../support/backups';
import { importContent } from '../support/testServices';

const FILES = { 'Scores.csv': 'name,score\nA,30\nB,70\n' };
const SAVED_FILE_MENU_LABEL = /^Actions for Plotsheet /;

const saveDatabase = ({ services }) => services.backups.saveDatabase();
const listNames = async ({ datasets }) => (await datasets.listDatasets()).map(({ name }) => name).sort();
const listFiles = async ({ backups }) => (await backups.getOverview()).files;

async function launchOnDatabases(options) {
  const context = await launchApp({ files: FILES, ...options });
  await press('Databases', 'tab');
  return context;
}

async function createOtherFile() {
  const source = await openBackupContext();
  await importContent(source, 'Squares.csv', createSquaresCsv(3));
  return saveAsText(source);
}

async function openContent({ adapters }, content) {
  queuePickedFile(adapters, 'Backup.json', content);
  await press('Open database');
}

async function replaceWithOtherFile(context) {
  await openContent(context, await createOtherFile());
  await press('Replace', 'radio');
  await press('Replace my data');
  await screen.findByText('Database restored');
}

/** Makes each call of the connection's `method` whose SQL has `text` wait for the returned function. */
async function pauseStatement({ adapters }, method, text) {
  const connection = await adapters.openConnection();
  const runStatement = connection[method];
  let resumeStatement;
  const resumption = new Promise((resolve) => (resumeStatement = resolve));
  connection[method] = async (sql, parameters) => {
    if (sql.includes(text)) await resumption;
    return runStatement(sql, parameters);
  };
  return resumeStatement;
}

describe('the tab', () => {
  test('shows what is stored', async () => {
    await launchOnDatabases();

    for (const label of ['Datasets: 1', 'Rows: 2', 'Charts: 0']) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('has nothing to save on an empty device', async () => {
    await launchOnDatabases({ files: {} });

    expect(await screen.findByRole('button', { name: 'Save database' })).toBeDisabled();
  });

  test('shares a saved file again', async () => {
    const { adapters, services } = await launchOnDatabases({ prepare: saveDatabase });

    await press(SAVED_FILE_MENU_LABEL);
    await press('Share');

    const [{ uri }] = await listFiles(services);
    expect(adapters.sharing.shareFile).toHaveBeenCalledWith(uri, { mimeType: 'application/json' });
  });

  test('deletes a saved file after a confirmation', async () => {
    await launchOnDatabases({ prepare: saveDatabase });

    await press(SAVED_FILE_MENU_LABEL);
    await press('Delete');
    await screen.findByText(/cannot be undone/);
    await press('Delete');

    expect(await screen.findByText(/^None yet/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('updates the time of the last save and the list of files', async () => {
    await launchOnDatabases();
    await screen.findByText('Not saved yet');

    await press('Save database');
    await screen.findByText('Database saved');
    await press('Close');

    expect(await screen.findByText(/^Last saved /)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SAVED_FILE_MENU_LABEL })).toBeOnTheScreen();
  });

  test('one dataset from its menu gives a file of its name', async () => {
    await launchApp({ files: { ...FILES, 'Other.csv': 'a\n1\n' } });

    await press(/^Scores, /);
    await press('More actions');
    await press('Save as database');

    expect(await screen.findByText('Scores.json')).toBeOnTheScreen();
    expect(screen.getByText(/^1 dataset · /)).toBeOnTheScreen();
  });

  test('on a full device names the cause and can be retried', async () => {
    const { adapters } = await launchOnDatabases();
    jest.spyOn(adapters.fileSystem, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await press('Save database');
    await screen.findByText(/out of storage/);
    await press('Retry');

    expect(await screen.findByText('Database saved')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const context = await launchOnDatabases();
    const { fileSystem } = context.adapters;
    const resumeStatement = await pauseStatement(context, 'getFirstAsync', 'recordsJson');

    await press('Save database');
    await press('Cancel');
    resumeStatement();

    await waitFor(() => expect(fileSystem.listUris(fileSystem.getDocumentUri('databases/'))).toEqual([]));
  });
});

describe('opening', () => {
  test('says what Merge and Replace will do', async () => {
    await openContent(await launchOnDatabases(), await createOtherFile());

    expect(await screen.findByText('Keeps everything on this device and adds 1 dataset.')).toBeOnTheScreen();
    expect(await screen.findByText(/^Removes the 1 dataset on this device/)).toBeOnTheScreen();
  });

  test('with Merge adds the datasets of the file', async () => {
    const context = await launchOnDatabases();

    await openContent(context, await createOtherFile());
    await press('Merge into my data');

    expect(await screen.findByLabelText('Datasets: 2')).toBeOnTheScreen();
  });

  test('a saved file marks the datasets that the device already has', async () => {
    await launchOnDatabases({ prepare: saveDatabase });

    await press(/^Plotsheet .*, 1 dataset/);

    expect(await screen.findByText('Already here')).toBeOnTheScreen();
  });

  test('a saved file keeps it on the device', async () => {
    const { services } = await launchOnDatabases({ prepare: saveDatabase });

    await press(/^Plotsheet .*, 1 dataset/);
    await press('Merge into my data');
    await screen.findByText(/^Nothing to add/);

    expect(await listFiles(services)).toHaveLength(1);
  });

  test('a truncated file names the cause', async () => {
    await openContent(await launchOnDatabases(), (await createOtherFile()).slice(0, -20));

    expect(await screen.findByText(/This file is incomplete/)).toBeOnTheScreen();
  });

  test('a picked file deletes the copy that the picker made', async () => {
    const context = await launchOnDatabases();
    const { fileSystem } = context.adapters;
    const listCacheUris = () => fileSystem.listUris(fileSystem.getCacheUri(''));
    const earlierUris = listCacheUris();

    await openContent(context, '{}');
    await press('Back to Databases');

    await waitFor(() => expect(listCacheUris()).toEqual(earlierUris));
  });

  test.each([
    ['the tab', /^Restore point .*, 1 dataset/],
    ['Undo', 'Undo'],
  ])('the restore point from %s reverses a Replace', async (_, label) => {
    const context = await launchOnDatabases();
    await replaceWithOtherFile(context);

    await press(label);
    await press('Replace my data');

    await waitFor(async () => expect(await listNames(context.services)).toEqual(['Scores']));
    await screen.findByRole('button', { name: 'Save database' });
  });

  test('with a cancelled Replace returns to the choice and keeps the data', async () => {
    const context = await launchOnDatabases();
    await openContent(context, await createOtherFile());
    const resumeStatement = await pauseStatement(context, 'runAsync', 'INTO dataset_rows');

    await press('Replace', 'radio');
    await press('Replace my data');
    await press('Cancel');
    resumeStatement();

    await screen.findByRole('button', { name: 'Replace my data' });
    expect(await listNames(context.services)).toEqual(['Scores']);
  });

  test('with a failed Replace says that the data is unchanged', async () => {
    const context = await launchOnDatabases();
    await openContent(context, await createOtherFile());
    jest.spyOn(context.adapters.fileSystem, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await press('Replace', 'radio');
    await press('Replace my data');

    expect(await screen.findByText(/out of storage.*Your data has not been changed/)).toBeOnTheScreen();
  });
});
