// `npm run pictures`: takes the README's pictures from the running product, with a new sample company.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, expect, type Browser, type Page } from '@playwright/test';
import { findChromium } from '../test/support/programs';
import { COMPANY } from './sample/company';
import { ADMINISTRATOR, MAYA, NOOR } from './sample/people';
import { startThrowawaySample, type ThrowawaySample } from './throwaway-sample';

const FOLDER = join(import.meta.dirname, '../docs/pictures');
const PHONE = { width: 390, height: 800 };
const SETTING = { locale: 'en-GB', timezoneId: COMPANY.timeZone, reducedMotion: 'reduce' } as const;

const press = (page: Page, name: RegExp) => page.getByRole('button', { name }).first().click();

async function shoot(page: Page, onceShowing: string): Promise<Buffer> {
  await page.getByText(onceShowing).filter({ visible: true }).first().waitFor();
  // A long list always ends in a skeleton, out of sight.
  await expect(page.getByLabel('Loading').filter({ visible: true }).first()).not.toBeInViewport({ timeout: 30_000 });
  await page.evaluate(() => document.fonts.ready);
  await page.mouse.move(0, 0);
  return page.screenshot({ animations: 'disabled' });
}

async function shootPhones(browser: Browser, { url, signIn }: ThrowawaySample): Promise<Buffer[]> {
  async function open(email: string, path: string) {
    const page = await browser.newPage({ ...SETTING, viewport: PHONE, deviceScaleFactor: 2 });
    await page.goto(`${url}/app${path}`);
    await signIn(page, email);
    return page;
  }

  const maya = await open(MAYA.email, '/');
  const home = await shoot(maya, 'My recent requests');
  await maya.getByRole('tab', { name: 'Requests' }).click();
  const list = await shoot(maya, 'Rejected');
  await maya.goto(`${url}/app/requests?waiting=true&stage=final_approval`);
  await press(maya, /Laptops for the design team/);
  const detail = await shoot(maya, 'Timeline');
  await maya.goto(`${url}/app/requests?waiting=true&stage=offer`);
  await press(maya, /^PR-/);
  await press(maya, /^Select offer/);
  await maya.getByRole('radio', { name: 'Cheapest' }).click();
  const comparison = await shoot(maya, 'Reason for this choice');

  const noor = await open(NOOR.email, '/requests?stage=finance');
  await noor.emulateMedia({ colorScheme: 'dark' });
  await noor.getByRole('button', { name: /^PR-/ }).last().click();
  await press(noor, /^Invoices and payments/);
  return [home, list, comparison, detail, await shoot(noor, 'Ordered')];
}

async function saveStrip(browser: Browser, shots: Buffer[]): Promise<void> {
  const page = await browser.newPage({ viewport: { width: 2000, height: 800 } });
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 20px; padding: 24px; background: #f1ecfb }
      img { width: 330px; border-radius: 26px; outline: 1px solid #d5cce8 }
    </style>
    <main>${shots.map((shot) => `<img src="data:image/png;base64,${shot.toString('base64')}">`).join('')}</main>`);
  await page.getByRole('main').screenshot({ path: join(FOLDER, 'app.png') });
}

async function saveOverview(browser: Browser, { url, signIn }: ThrowawaySample): Promise<void> {
  const page = await browser.newPage({ ...SETTING, viewport: { width: 1440, height: 900 } });
  await page.goto(`${url}/console/`);
  await signIn(page, ADMINISTRATOR.email);
  await writeFile(join(FOLDER, 'console.png'), await shoot(page, 'Test lab'));
}

await mkdir(FOLDER, { recursive: true });
const sample = await startThrowawaySample();
const browser = await chromium.launch({
  executablePath: findChromium(chromium.executablePath()),
  args: ['--disable-lcd-text', '--font-render-hinting=none'],
});
try {
  await saveStrip(browser, await shootPhones(browser, sample));
  await saveOverview(browser, sample);
  console.log(`The pictures are in ${FOLDER}`);
} finally {
  await browser.close();
  await sample.close();
}
