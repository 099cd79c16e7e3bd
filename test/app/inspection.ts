import { expect } from '@playwright/test';
import { typedInto } from '../support/app';
import { findViolations } from '../support/browser';
import { findCutOff, tryPseudoLanguage } from '../support/pseudo-screens';

/** The two modes differ in nothing but colour. */
const RULES = { dark: { runOnly: ['color-contrast', 'link-in-text-block'] }, light: {} };

/** Holds what is on show to axe in light and dark, and finds nothing cut off. One fault does not hide the next. */
export async function inspectInEnglish({ page }, name) {
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(0);
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findCutOff), { message: name })
    .toEqual([]);

  // axe judges the contrast only of what is in sight.
  const size = page.viewportSize();
  await page.setViewportSize({ ...size, height: 2400 });
  for (const [colorScheme, rules] of Object.entries(RULES)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    expect.soft(await findViolations(page, rules), `${name}, ${colorScheme}`).toEqual([]);
  }
  await page.setViewportSize(size);
}

/** `answered` is what the server said to an earlier write, which stays in the language that it came in. */
export async function inspect(app, name, { answered = [] } = {}) {
  await inspectInEnglish(app, name);
  await tryPseudoLanguage(app.page, app.company, name, { typed: [...typedInto(app.page), ...answered] });
}

/**
 * Opens a screen with `open`, and stays on it. It must have an address of its own, which the browser's Back leaves
 * and its Forward and Reload find again.
 */
export async function enter(app, open, address, title) {
  const { page } = app;
  const heading = page.getByRole('main').getByRole('heading').first();
  const isHere = ({ pathname }) => pathname === `/app${address}`;
  await open();
  await expect(heading).toHaveText(title);
  await expect(page).toHaveURL(isHere);

  await page.goBack();
  await expect(page).not.toHaveURL(isHere);
  await expect(heading).not.toHaveText(title);
  await page.goForward();
  await expect(heading).toHaveText(title);
  await page.reload();
  await expect(heading).toHaveText(title);
  await inspect(app, await page.title());
}

/** Presses the button that opens a sheet, and inspects that. */
export async function openSheet(app, button, title = button) {
  await app.button(button).last().click();
  await expect(app.sheet.locator).toHaveAccessibleName(title);
  await inspect(app, title);
}

/** As `openSheet`, after which Escape must close it. */
export async function peek(app, button, title) {
  await openSheet(app, button, title);
  await app.page.keyboard.press('Escape');
  await expect(app.sheet.locator).toHaveCount(0);
}
