// Usage: npx tsx dev/commands/renderIcons.js
// Renders the app icons and the splash image in assets/ from assets/logo.svg.
import fs from 'node:fs';

import { BRAND_GRADIENT } from '../../theme/tokens';
import { launchChromium } from '../preview/startPreview';

const SIZE = 1024;
const GRADIENT = `linear-gradient(135deg, ${BRAND_GRADIENT.join(', ')})`;
// Android masks an adaptive icon and the splash image to a circle, so their logo is smaller.
const IMAGES = [
  { name: 'icon', background: GRADIENT, logoPercent: 58, radiusPercent: 0 },
  { name: 'adaptive-icon-foreground', background: 'none', logoPercent: 42, radiusPercent: 0 },
  { name: 'adaptive-icon-background', background: GRADIENT, logoPercent: 0, radiusPercent: 0 },
  { name: 'splash-icon', background: GRADIENT, logoPercent: 50, radiusPercent: 50 },
];

async function renderIcons() {
  const logo = fs.readFileSync('assets/logo.svg', 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const { name, background, logoPercent, radiusPercent } of IMAGES) {
    await page.setContent(`
      <style>body { margin: 0 } svg { width: ${logoPercent}% }</style>
      <div style="display: grid; place-items: center; height: ${SIZE}px; background: ${background}; border-radius: ${radiusPercent}%">${logo}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

renderIcons();
