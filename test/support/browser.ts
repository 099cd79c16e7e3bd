import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { openTestInstallation, withCompany } from './installation';

/** Marks a test as part of a sweep over every form. Like every-screen.test.ts, only `npm test -- --all` runs it. */
export const SWEEP = { tag: '@sweep' };

/** Each test gets a server and a company of its own, and fails if a page logs an error. */
export const test = base.extend({
  company: async ({ browserName: _ }, run) => {
    const installation = await openTestInstallation();
    await run(await withCompany(installation));
    installation.app.server.closeAllConnections();
    await installation.close();
  },
  context: async ({ context }, run) => {
    const errors = collectErrors(context);
    await run(context);
    expect(errors).toEqual([]);
  },
});

export function collectErrors(context) {
  const errors = [];
  context.on('weberror', (failure) => errors.push(failure.error().message));
  context.on('console', (message) => {
    // The browser itself logs every refused or failed call, which is no fault of the page.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      errors.push(message.text());
  });
  return errors;
}

/** Fills in the company's sign-in page, which must be open, with the mailed code. */
export async function completeSignInPage(page, { mail }, email) {
  const earlier = mail.to(email);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const { code } = await mail.waitFor(email, (each) => each.code && !earlier.includes(each));
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** The legacy mode differs only for frames from other origins, which no page has, and saves opening a second page. */
export async function findViolations(page, options = {}) {
  // Left to itself, the builder sends and compiles axe's 1.3 MB twice for every run.
  const loaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: loaded ? 'undefined' : undefined })
    .options({ resultTypes: ['violations'], ...options })
    .setLegacyMode()
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' | ')}`);
}

export async function expectAccessible(page) {
  expect(await findViolations(page)).toEqual([]);
}
