import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';

import { openPreviewApp } from '../../dev/preview/openPreviewApp';
import { launchChromium, startPreview } from '../../dev/preview/startPreview';
import { PRICES_FILE } from '../../dev/scenes/fixtures';

let preview;
let browser;
let app;

before(async () => {
  preview = await startPreview();
  browser = await launchChromium();
});

after(async () => {
  await browser?.close();
  preview?.stop();
});

beforeEach(async () => {
  app = await openPreviewApp(browser, preview.url);
});

afterEach(async () => {
  await app.close();
  assert.deepEqual(app.consoleErrors, []);
});

test('an imported file and its saved chart survive a reload', async () => {
  await app.importFile(PRICES_FILE);
  await app.press('Chart');
  await app.press('Save');
  await app.waitForText('Saved to Charts');

  await app.page.reload();

  assert.match(await app.getControl(/^Index fund, /).innerText(), /1,090 rows/);
  await app.press('Charts', 'tab');
  await app.press(/^Close by Date, /);
  await app.getControl('Saved').waitFor();
  assert.ok(await app.page.getByTestId('series-line').last().getAttribute('d'));
});

test('the chosen theme survives a reload', async () => {
  await app.press('Settings');
  await app.press('Dark', 'radio');

  await app.page.reload();

  const titleColor = await app
    .getControl('Plotsheet', 'heading')
    .evaluate((element) => getComputedStyle(element).color);
  assert.equal(titleColor, 'rgb(249, 250, 251)');
});

test('dragging across a line moves the readout to an earlier date', async () => {
  await app.importFile(PRICES_FILE);
  await app.press(/^Suggested Single chart/);
  await app.getControl('View as table').waitFor();
  const { x, y, width, height } = await app.page.getByTestId('series-line').last().boundingBox();

  await app.page.mouse.move(x + width / 2, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 10, y + height / 2, { steps: 8 });
  await app.page.mouse.up();

  await app.waitForText(/^\d+ Apr 2022$/);
});

test('a chart exports as a JPG at least 1,600 pixels wide', async () => {
  await app.importFile(PRICES_FILE);
  await app.press(/^Suggested Single chart/);
  await app.press('Export chart');
  await app.press('Export JPG');
  await app.getControl('Save to a folder').waitFor();

  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Share')]);

  const measureWidth = async (url) => (await createImageBitmap(await (await fetch(url)).blob())).width;
  assert.ok((await app.page.evaluate(measureWidth, download.url())) >= 1600);
});
