// Draws the app's icons from the design's logo and colours. They are committed, so run it only when those change.
import { join } from 'node:path';
import { LOGO, palette } from '@countersign/design';
import { chromium } from '@playwright/test';
import { findChromium } from '../test/support/programs';

const { start, end } = palette('light');
const SQUARE = `background: linear-gradient(${start}, ${end})`;
const ROUNDED = `${SQUARE}; border-radius: 22%`;

/** `logo` is its share of the width. Android cuts icons to a shape of its own, so there it keeps to the middle. */
const ICONS = {
  'assets/images/icon.png': { size: 1024, logo: 0.64, ground: SQUARE },
  'assets/images/adaptive-foreground.png': { size: 1024, logo: 0.44 },
  'assets/images/adaptive-background.png': { size: 432, logo: 0, ground: SQUARE },
  'assets/images/splash.png': { size: 1024, logo: 1 },
  'assets/images/notification.png': { size: 96, logo: 1 },
  'assets/images/favicon.png': { size: 48, logo: 0.76, ground: ROUNDED },
  'public/icons/icon-192.png': { size: 192, logo: 0.64, ground: ROUNDED },
  'public/icons/icon-512.png': { size: 512, logo: 0.64, ground: ROUNDED },
  'public/icons/maskable-512.png': { size: 512, logo: 0.54, ground: SQUARE },
  'public/icons/apple-touch-icon.png': { size: 180, logo: 0.64, ground: SQUARE },
  'public/icons/badge.png': { size: 96, logo: 1 },
};

const browser = await chromium.launch({ executablePath: findChromium(chromium.executablePath()) });
const page = await browser.newPage();
for (const [file, { size, logo, ground = '' }] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <div style="position: fixed; inset: 0; display: grid; place-items: center; ${ground}">
      <svg width="${size * logo}" viewBox="${LOGO.viewBox}" fill="none" stroke="white">
        <path d="${LOGO.path}" stroke-width="${LOGO.strokeWidth}" stroke-linecap="round" stroke-linejoin="round" />
      </svg>
    </div>`);
  await page.screenshot({ path: join(import.meta.dirname, '../apps/mobile', file), omitBackground: true });
}
await browser.close();
