// Usage: npm run screenshots -- [--scene NAME]… [--size 390x844]… [--theme light]… [--output DIRECTORY]
// Each export of a file in dev/scenes is `async (app, capture) => {}` and starts on an empty app.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { MIN_TARGET_SIZE } from '../../theme/tokens';
import { findControlFaults } from '../preview/findControlFaults';
import { openPreviewApp } from '../preview/openPreviewApp';
import { launchChromium, startPreview } from '../preview/startPreview';

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');
const SETTLE_DELAY_MS = 300;
const SETTLE_TIMEOUT_MS = 1500;

const { values: options } = parseArgs({
  options: {
    scene: { type: 'string', multiple: true },
    size: { type: 'string', multiple: true, default: ['320x568', '390x844', '768x1024'] },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    scale: { type: 'string', default: '1' },
    directory: { type: 'string', default: SCENE_DIRECTORY },
    output: { type: 'string', default: 'screenshots' },
  },
});

function listScenes() {
  return fs
    .readdirSync(options.directory)
    .filter((fileName) => fileName.endsWith('Scenes.js'))
    .flatMap((fileName) => Object.entries(require(path.resolve(options.directory, fileName))))
    .filter(([name]) => !options.scene || options.scene.some((pattern) => name.includes(pattern)));
}

// Resolves once the page has not changed for `delayMs`, or after `timeoutMs` if it keeps changing.
function waitUntilSettled([delayMs, timeoutMs]) {
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, delayMs);
    setTimeout(resolve, timeoutMs);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, delayMs);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
}

// Each state is captured in every theme and size without being reached again.
async function captureState(page, stateName) {
  const initialSize = page.viewportSize();
  for (const size of options.size) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    for (const colorScheme of options.theme) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(waitUntilSettled, [SETTLE_DELAY_MS, SETTLE_TIMEOUT_MS]);
      await page.screenshot({ path: path.join(options.output, `${stateName}-${size}-${colorScheme}.png`) });
    }
    const faults = await page.evaluate(findControlFaults, MIN_TARGET_SIZE);
    if (faults.length > 0)
      console.log(`${stateName} at ${size}: ${faults.length} control faults, such as ${faults[0]}`);
  }
  await page.setViewportSize(initialSize);
}

async function runScene(browser, url, [name, scene]) {
  const app = await openPreviewApp(browser, url, { deviceScaleFactor: Number(options.scale) });
  try {
    await scene(app, (stateName) => captureState(app.page, stateName));
  } catch (error) {
    await app.page.screenshot({ path: path.join(options.output, `failed-${name}.png`) });
    app.consoleErrors.push(error.stack);
  }
  console.log(`${name}: ${app.consoleErrors.join('\n') || 'captured'}`);
  if (app.consoleErrors.length > 0) process.exitCode = 1;
  await app.close();
}

async function captureScreenshots() {
  const preview = await startPreview();
  const browser = await launchChromium();
  for (const scene of listScenes()) await runScene(browser, preview.url, scene);
  await browser.close();
  preview.stop();
}

captureScreenshots();
