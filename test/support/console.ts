import { expect } from '@playwright/test';
import { findViolations } from './browser';

/** Opens a page of the console with a signed-in person's session as its cookie. */
export async function openConsole(page, { url }, person, path = '/') {
  await page.context().addCookies([{ name: 'countersign', value: person.token, url, httpOnly: true }]);
  await page.goto(`${url}/console${path}`);
}

/** The two modes differ in nothing but colour. */
const RULES = { dark: { runOnly: ['color-contrast', 'link-in-text-block'] }, light: {} };

/** Motion is off, because axe would otherwise measure colours halfway through a fade. */
export async function expectAccessibleInBothModes(page) {
  for (const [colorScheme, rules] of Object.entries(RULES)) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
    await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
    expect(await findViolations(page, rules), colorScheme).toEqual([]);
  }
}

/** Picks from a searchable list. */
export async function choose(page, label, words) {
  await page.getByRole('combobox', { name: label }).fill(words);
  await page.getByRole('option', { name: words }).first().click();
}

export const rowsOf = (page, table) => page.getByRole('table', { name: table }).locator('tbody tr');

export const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
