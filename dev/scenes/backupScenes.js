import fs from 'node:fs';

import { PRICES_FILE, SALES_FILE } from './fixtures';

const LONG_NAME_FILE = {
  name: 'Regional budget forecast with quarterly adjustments, second revision.csv',
  content: 'Quarter,Budget\nQ1,1200\nQ2,1350\n',
};
const LARGE_FILE = {
  name: 'Sensor readings.csv',
  content: [
    'Sample,Reading',
    ...Array.from({ length: 60_000 }, (_, index) => `${index},${index % 997}`),
  ].join('\n'),
};

async function importFiles(app, ...files) {
  for (const file of files) {
    await app.importFile(file);
    await app.press('Back');
  }
}

const waitForSnackbarToClose = (app, message) => app.page.getByText(message).waitFor({ state: 'detached' });

// In the preview, sharing downloads the file.
async function shareSavedFile(app) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Share')]);
  await app.press('Close');
  return { name: download.suggestedFilename(), content: fs.readFileSync(await download.path()) };
}

// Work yields to the event loop through zero-delay timers, so holding those pauses it between batches.
async function capturePausedWork(app, capture, stateName, startWork) {
  await app.page.evaluate(() => {
    const { setTimeout } = globalThis;
    const heldCallbacks = [];
    globalThis.setTimeout = (callback, delayMs, ...parameters) => {
      const percent = document.querySelector('[role=progressbar][aria-valuenow]')?.ariaValueNow;
      return delayMs === 0 && percent > 40
        ? heldCallbacks.push(callback)
        : setTimeout(callback, delayMs, ...parameters);
    };
    globalThis.resumeWork = () => {
      globalThis.setTimeout = setTimeout;
      heldCallbacks.forEach((callback) => callback());
    };
  });
  await startWork();
  await app.waitForText(/^[4-9]\d%$/);
  await capture(stateName);
  await app.page.evaluate(() => globalThis.resumeWork());
}

export async function captureDatabases(app, capture) {
  await app.press('Databases', 'tab');
  await app.waitForText('Nothing to save yet');
  await capture('databases-empty');

  await app.press('Files', 'tab');
  await importFiles(app, PRICES_FILE, SALES_FILE, LONG_NAME_FILE);
  await app.press('Databases', 'tab');
  await app.press('Save database');
  await app.waitForText('Database saved');
  await capture('databases-saved');
  const file = await shareSavedFile(app);
  await capture('databases-tab');

  await app.pickFiles('Open database', { ...file, content: file.content.subarray(0, 9_000) });
  await app.waitForText('This file cannot be opened');
  await capture('databases-open-error');
  await app.press('Back');

  await app.press('Files', 'tab');
  await app.press('Actions for Shop sales');
  await app.press('Rename');
  await app.enterText('Name', 'Shop sales 2022');
  await app.press('Rename');
  await app.press('Actions for Index fund');
  await app.press('Delete');
  await app.waitForText('Delete “Index fund”?');
  await app.press('Delete');
  await app.press('Databases', 'tab');
  await app.pickFiles('Open database', file);
  await app.waitForText('Compared with this device');
  await waitForSnackbarToClose(app, 'Deleted “Index fund”');
  await capture('databases-open-merge');
  await app.press('Replace', 'radio');
  await app.page.getByText('Already here').scrollIntoViewIfNeeded();
  await capture('databases-open-replace');

  await app.press('Replace my data');
  await app.waitForText('Restore points');
  await app.getControl(/^Actions for Restore point/).scrollIntoViewIfNeeded();
  await capture('databases-restored');
  await waitForSnackbarToClose(app, 'Database restored');
  await app.press(/^Actions for Restore point/);
  await capture('databases-file-menu');
  await app.press('Delete');
  await capture('databases-file-delete');
}

export async function captureDatabaseProgress(app, capture) {
  await importFiles(app, LARGE_FILE);
  await app.press('Databases', 'tab');
  await capturePausedWork(app, capture, 'databases-saving', () => app.press('Save database'));
  const file = await shareSavedFile(app);
  await capturePausedWork(app, capture, 'databases-checking', () => app.pickFiles('Open database', file));
  await app.press('Replace', 'radio');
  await capturePausedWork(app, capture, 'databases-replacing', () => app.press('Replace my data'));
}

export async function captureDatabaseFailures(app, capture) {
  await importFiles(app, SALES_FILE);
  await app.press('Databases', 'tab');
  await app.press('Save database');
  await app.waitForText('Database saved');
  await app.press('Close');
  // The preview's file system cannot fill up, so the id that each new file needs fails instead.
  await app.page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error('ENOSPC');
    };
  });

  await app.press('Save database');
  await app.waitForText('out of storage');
  await capture('databases-save-error');
  await app.press('Close');

  await app.press(/^Plotsheet .*1 dataset/);
  await app.press('Replace', 'radio');
  await app.press('Replace my data');
  await app.waitForText('out of storage');
  await capture('databases-replace-error');
}
