import { expect } from '@playwright/test';
import { collectErrors, completeSignInPage, test as withCompany } from './browser';
import { receiveCode } from './signing-in';

/** The worst case for a layout: a small phone with large text. */
export const SMALL = { viewport: { width: 320, height: 568 }, preferences: { textSize: 'large' } };

export const test = withCompany.extend({
  /**
   * `openApp(person, '/requests', options)` opens the app in a browser of that person's own, signed in unless the
   * person is null. The options are a browser context's, `preferences` as the Theme screen would store them, and
   * `liveUpdates: false`, which stalls the event stream so that a screen can fall behind the server.
   */
  openApp: async ({ browser, company }, run) => {
    const opened = [];
    await run(async (person, path = '/', { preferences, liveUpdates = true, ...options } = {}) => {
      const context = await browser.newContext(options);
      opened.push({ context, errors: collectErrors(context) });
      if (preferences) await seed(context, company, 'localStorage', 'preferences', preferences);
      if (!liveUpdates) await context.route('**/events', () => undefined);
      const app = drive(await context.newPage(), company);
      await (person ? arriveSignedIn(app.page, company, person, path) : app.visit(path));
      return app;
    });
    await Promise.all(opened.map(({ context }) => context.close()));
    expect(opened.flatMap(({ errors }) => errors)).toEqual([]);
  },
});

/** Stores a value before the first page loads, and leaves it to the app from then on. */
function seed(context, { url }, storage, key, value) {
  return context.addInitScript(
    (seeded) => {
      const mark = `seeded-${seeded.key}`;
      if (window !== top || location.origin !== seeded.url || localStorage.getItem(mark)) return;
      localStorage.setItem(mark, 'true');
      window[seeded.storage].setItem(seeded.key, JSON.stringify(seeded.value));
    },
    { url, storage, key, value },
  );
}

/** Fills in the sign-in page over HTTP and gives the browser only the way back, which spares it three page loads. */
async function arriveSignedIn(page, company, { email }, path) {
  const { enter, code, verifier } = await receiveCode(company, email, { redirect_uri: `${company.url}/app/signed-in` });
  const attempt = { state: 'state', codeVerifier: verifier, from: `/app${path}` };
  await seed(page.context(), company, 'sessionStorage', 'sign-in-attempt', attempt);
  await page.goto((await enter(code)).headers.get('location'));
  await page.getByRole('main').first().waitFor();
}

const typed = new WeakMap();

/** All that `fill` has entered in a page, saved or not. */
export const typedInto = (page) => typed.get(page) ?? [];

/** Verbs for one part of the page. A name given as a string must match whole; a text may be part of a longer one. */
function verbsIn(scope, page) {
  const role = (kind) => (name) => scope.getByRole(kind, { name, exact: true });
  const [button, heading, radio] = ['button', 'heading', 'radio'].map(role);
  const text = (words) => scope.getByText(words).filter({ visible: true });
  const field = (label) => scope.getByLabel(label, { exact: true }).and(page.locator(':is(input, textarea):visible'));
  return {
    locator: scope,
    button,
    heading,
    radio,
    text,
    field,
    press: (name) => button(name).click(),
    choose: (name) => radio(name).click(),
    async fill(values) {
      typed.set(page, [...typedInto(page), ...Object.values(values)]);
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    async sees(...texts) {
      for (const words of texts) await expect(text(words).first()).toBeVisible();
    },
    seesNo: (words) => expect(text(words)).toHaveCount(0),
    /** Presses a button that opens the system's file picker, and picks `{ 'name.pdf': content }`. */
    async pickFiles(name, files) {
      const [picker] = await Promise.all([page.waitForEvent('filechooser'), button(name).click()]);
      await picker.setFiles(Object.entries(files).map(([file, buffer]) => ({ name: file, mimeType: '', buffer })));
    },
  };
}

/** The verbs for the whole page, those for the open sheet under `sheet`, and the steps that many tests share. */
export function drive(page, company) {
  const screen = verbsIn(page, page);
  const sheet = verbsIn(page.getByRole('dialog'), page);

  /** Presses a button of the open sheet, which must then close. */
  async function finish(name) {
    await sheet.press(name);
    await expect(sheet.locator).toHaveCount(0);
  }
  async function confirm(name, comment) {
    if (comment) await sheet.field(/^Comment/).fill(comment);
    await finish(name);
  }
  return {
    ...screen,
    page,
    company,
    sheet,
    finish,
    confirm,
    within: (scope) => verbsIn(scope, page),
    visit: (path) => page.goto(`${company.url}/app${path}`),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    timeline: page.getByRole('list', { name: 'Timeline' }).getByRole('listitem'),
    async signIn({ email }) {
      await screen.press('Sign in');
      await completeSignInPage(page, company, email);
    },
    /** Presses an action, and then its namesake on the sheet that opens. */
    async decide(name, comment) {
      await screen.press(name);
      await confirm(name, comment);
    },
    /** Fills a field whose values are listed in a sheet. */
    async pick(label, option) {
      await screen.press(new RegExp(`^${label}(:|$)`));
      await finish(new RegExp(`^${option}`));
    },
    /** The open request's timeline must stand at this stage. */
    isAtStage: (stage) => expect(page.getByRole('listitem').filter({ hasText: `${stage}Now` })).toBeVisible(),
  };
}

/** The address of a request, or of one of its screens. */
export const pathOf = ({ id }, screen = '') => `/requests/${id}${screen}`;
