import fs from 'node:fs';
import path from 'node:path';

const ACTION_TIMEOUT_MS = 45_000;
const LOAD_TIMEOUT_MS = 300_000;

/**
 * Opens the preview with empty storage and returns a driver for it. `consoleErrors` collects the
 * page's errors, and `page` is the Playwright page.
 */
export async function openPreviewApp(
  browser,
  url,
  { width = 390, height = 844, colorScheme = 'light', deviceScaleFactor = 1 } = {},
) {
  const context = await browser.newContext({
    viewport: { width, height },
    colorScheme,
    deviceScaleFactor,
    reducedMotion: 'reduce',
    locale: 'en-US',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const consoleErrors = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });

  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last();
  const press = (name, role) => getControl(name, role).click();

  /** Presses `buttonName` and picks `files`, each a path or `{ name, content }`. */
  async function pickFiles(buttonName, ...files) {
    const toPayload = (file) =>
      typeof file === 'string'
        ? toPayload({ name: path.basename(file), content: fs.readFileSync(file) })
        : { name: file.name, mimeType: 'application/octet-stream', buffer: Buffer.from(file.content) };
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(buttonName)]);
    await chooser.setFiles(files.map(toPayload));
  }

  return {
    page,
    consoleErrors,
    getControl,
    press,
    pickFiles,
    close: () => context.close(),
    enterText: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).last().waitFor(),

    async selectOption(fieldLabel, optionLabel) {
      await press(new RegExp(`^${fieldLabel}: `));
      await press(optionLabel, 'radio');
    },

    /** Imports `file` from Home and waits for its Dataset screen. */
    async importFile(file) {
      await pickFiles('Import', file);
      await press('Import file');
      await getControl('Chart').waitFor();
    },
  };
}
