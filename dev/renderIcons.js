// Draws assets/*.png from style/mark.js. Run `node dev/renderIcons.js` after changing the mark.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { MARK_PATH, MARK_VIEW_BOX } from '../style/mark.js';
import { BRAND_GRADIENT, createPalette } from '../style/theme.js';
import { getChromiumLaunchOptions } from './chromium.js';

const GRADIENT = 'url(#brand)';

// `scale` is the mark's share of the side. Android crops launcher and splash icons to a circle.
const ICONS = {
  icon: { size: 1024, scale: 0.66, fill: GRADIENT, background: createPalette('dark').page },
  'adaptive-icon': { size: 1024, scale: 0.46, fill: GRADIENT },
  'monochrome-icon': { size: 1024, scale: 0.46, fill: 'white' },
  'notification-icon': { size: 96, scale: 1, fill: 'white' },
  'splash-icon': { size: 1024, scale: 0.7, fill: GRADIENT },
};

function renderIconPage({ size, scale, fill, background = 'transparent' }) {
  const [startColor, endColor] = BRAND_GRADIENT;
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg width="${size * scale}" viewBox="${MARK_VIEW_BOX}">
      <linearGradient id="brand" x2="0.7" y2="1">
        <stop offset="0.25" stop-color="${startColor}" /><stop offset="1" stop-color="${endColor}" />
      </linearGradient>
      <path d="${MARK_PATH}" fill="${fill}" fill-rule="evenodd" />
    </svg>
  </body>`;
}

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const [name, icon] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(renderIconPage(icon));
  await page.screenshot({
    path: path.join(import.meta.dirname, '..', 'assets', `${name}.png`),
    omitBackground: true,
  });
}
await browser.close();
