import { expect } from '@playwright/test';
import { SWEEP, test } from '../support/browser';
import { choose, openConsole, press } from '../support/console';
import { doubleTap, dropReply, fieldsIn, fillAll, findForms, JUNK_TEXTS, junkFor } from '../support/form-trials';
import { openTestInstallation, withCompany } from '../support/installation';
import { openProvider, signInAtProvider, verified } from '../support/provider';
import { FORMS, roundsIn } from './form-list';

/** The last kind is a button that changes a setting by itself. */
const SIGN_OF_A_FORM = /useSavingForm[(<]|useImport\(|<form\b|component="form"|useAction\([^;]*\.update\(/;

test('every form in the source is on the list', () => {
  const inSource = findForms('apps/console/src', SIGN_OF_A_FORM);
  const listed = Object.keys(FORMS).map((name) => name.split(',')[0]);
  // `Codes` has no fields, and goes through its trials at the end of this file.
  // The two for the ledger take only a day and cannot be corrected. Their trials are in ledger.test.ts.
  expect(inSource).toEqual([...new Set([...listed, 'ClosingDrawer', 'ExportDrawer', 'Codes', 'FormDrawer'])].sort());
});

/** A first visit also stores the browser's language, which is no form's doing. */
const isSaving = (request) => request.method() !== 'GET' && !/preview|me\/language/.test(request.url());

const expectShown = (page, { toast }, saved) =>
  expect(page.locator(toast ? 'body' : '#root')).toContainText(toast ?? saved);

/** The steps of which the trials are made. */
function driver(page, company, form) {
  const scope = form.opener ? page.getByRole('dialog').filter({ has: page.locator('form') }) : page.getByRole('main');
  const button = (within, name) => within.getByRole('button', { name, exact: true });
  const records = form.adds ?? form.edits ?? form.stored;
  const stored = form.stored ?? (() => roundsIn(records()));
  let saved = [];
  let confirm;

  /** A drawer that has closed is opened again on the same page, which spares a page load. */
  const canReopen = async () =>
    form.opener &&
    page.url() === `${company.url}/console${form.path}` &&
    (await page.getByRole('dialog').count()) === 0;

  return {
    scope,
    records,
    async open(round, click = (target) => target.click()) {
      if (form.open) await form.open(round);
      else if (!(await canReopen())) await openConsole(page, company, company.admin, form.path);
      if (form.opener) await click(button(page, form.opener));
      await scope.locator('input').first().waitFor();
    },
    async fill(round) {
      confirm = form.confirm?.(round);
      for (const [label, value] of Object.entries(form.typed(round))) {
        const field = scope.locator('input').and(scope.getByLabel(label, { exact: true }));
        if (Array.isArray(value)) await choose(page, label, value[0]);
        else if (value.csv)
          await field.setInputFiles({ name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.from(value.csv) });
        else await field.fill(value);
      }
      await button(scope, form.submit).waitFor();
    },
    async submit(click = (target) => target.click()) {
      await click(button(scope, form.submit));
      if (confirm) await click(button(page, confirm));
    },
    async expectSaved(round) {
      saved = form.edits ? [round] : [...saved, round];
      if (form.opener) await expect(scope).toHaveCount(0);
      await expect(page.locator('[data-loading]')).toHaveCount(0);
      await expectShown(page, form, form.shown?.(round) ?? Object.values(form.typed(round))[0]);
      await expect(page.getByText(/It is not known|Changed by someone else|Not recorded/)).toHaveCount(0);
      expect(await stored()).toEqual(saved);
    },
    expectNothingNew: async () => expect(await stored()).toEqual(saved),
  };
}

for (const [name, describe] of Object.entries(FORMS)) {
  test(`${name}: emptied fields and junk`, SWEEP, async ({ page, company }) => {
    const form = await describe({ ...company, other: company.admin, page });
    const { scope, records, open, fill } = driver(page, company, form);
    const [[label, usual]] = Object.entries(form.typed(1));
    const [markup] = JUNK_TEXTS;
    const faults = scope.locator('[aria-invalid=true], [role=alert]');
    await open(1);
    const before = await records();

    async function expectRefused() {
      // A figure that is possible but unlikely gets a question in place of an error.
      const question = page.getByRole('dialog').filter({ hasNot: page.locator('form') });
      await expect(faults.or(question).first()).toBeVisible();
      if (await question.isVisible()) await press(question, 'Cancel');
      await expect(page.locator('[data-loading]')).toHaveCount(0);
      expect(await records()).toEqual(before);
    }

    if (usual.csv) {
      await scope
        .locator('[type=file]')
        .setInputFiles({ name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.from(markup) });
      return expectRefused();
    }

    const fields = await fieldsIn(scope).elementHandles();
    const types = await page.evaluate((all) => all.map(({ type }) => type), fields);
    const shown = () => page.evaluate((all) => all.map(({ value }) => value), fields);
    // Among several fields one always refuses the junk. A lone name takes anything but nothing.
    const refused =
      (fields.length > 1 && !form.takesAnyText) || form.shown ? JUNK_TEXTS.keys() : [JUNK_TEXTS.length - 1];
    for (const kind of form.mayBeEmpty ? [] : refused) {
      await fillAll(
        page,
        fields.map((field, at) => [field, junkFor(types[at])[kind] ?? '']),
      );
      await page.locator(':focus').blur();
      const typed = await shown();
      // A click would first wait out the shield against double clicks.
      await scope.getByRole('button', { name: form.submit, exact: true }).press('Enter');
      await expectRefused();
      expect(await shown()).toEqual(typed);
    }

    if (usual !== 'Trial 1') return;
    // Where any text will do, junk is stored and shown exactly as it was typed.
    page.on('dialog', (leaving) => leaving.accept());
    await page.evaluate(() => sessionStorage.clear());
    await open(2);
    await fill(2);
    await scope
      .locator('input')
      .and(scope.getByLabel(label, { exact: true }))
      .fill(markup);
    await press(scope, form.submit);
    await expect.poll(async () => JSON.stringify(await records())).toContain(JSON.stringify(markup));
    await expectShown(page, form, form.shown?.(2) ?? markup);
  });

  test(`${name}: a double click, a lost reply and a conflict`, SWEEP, async ({ page, company }) => {
    const other = await company.hire('Otto Other', ['admin']);
    const form = await describe({ ...company, other, page });
    const { scope, open, fill, submit, expectSaved, expectNothingNew } = driver(page, company, form);
    const writes = [];
    page.on('request', (request) => isSaving(request) && writes.push(request));
    page.on('dialog', (leaving) => leaving.accept());

    async function loseReply(round) {
      await open(round);
      await fill(round);
      expect([200, 204]).toContain(await dropReply(page, submit, isSaving));
      if (!form.once) await expect(page.getByText('It is not known whether')).toBeVisible();
    }

    await open(1, doubleTap);
    const hasFields = (await fieldsIn(scope).count()) > 0;

    await test.step('a double click', async () => {
      await fill(1);
      await submit(doubleTap);
      await expectSaved(1);
      expect(writes).toHaveLength(1);
    });

    await test.step('a lost reply, and the same again', async () => {
      await loseReply(2);
      const logged = await other.company.audit();
      if (!form.once) await submit();
      await expectSaved(2);
      expect(await other.company.audit()).toEqual(logged);
    });

    if (hasFields && !form.once) {
      await test.step('a lost reply, and a correction', async () => {
        await loseReply(3);
        await fill(4);
        await submit();
        await expectSaved(form.keepsFirst ? 3 : 4);
        if (form.keepsFirst) await expect(page.getByRole('alert')).toContainText(form.keepsFirst);
      });
    }

    await test.step('a conflict', async () => {
      await open(5);
      await fill(5);
      await form.conflict(5);
      await submit();
      await expect(page.getByText(form.told)).toBeVisible();
      await expectNothingNew();
      if (!form.edits) return;
      await submit();
      await expectSaved(5);
      if (form.merged) expect(await form.edits()).toMatchObject(form.merged);
    });
  });
}

const withProvider = test.extend({
  company: async ({ browserName: _ }, run) => {
    const provider = await openProvider();
    const installation = await openTestInstallation({ oidc: provider.oidc });
    provider.register(installation);
    await run({ ...(await withCompany(installation)), provider });
    installation.app.server.closeAllConnections();
    for (const part of [installation, provider]) await part.close();
  },
});

withProvider('Codes: a double click, a lost reply and a conflict', SWEEP, async ({ page, company }) => {
  const { admin, provider, hire } = company;
  const other = await hire('Otto Other', ['admin']);
  provider.accounts = { ada: verified(admin.email), otto: verified(other.email) };
  for (const subject of ['ada', 'otto']) await signInAtProvider(company, subject);
  const switches = [];

  async function expectSwitchedOnce(codeSignIn) {
    switches.unshift(codeSignIn);
    await expect(page.getByRole('heading', { name: `Codes are ${codeSignIn ? 'on' : 'off'}` })).toBeVisible();
    await expect(page.locator('[data-loading], [role=dialog]')).toHaveCount(0);
    expect(await admin.signInMethods.get()).toMatchObject({ codeSignIn });
    const { items } = await admin.company.audit({ subject: 'company' });
    expect(items.flatMap(({ after }) => after?.codeSignIn ?? [])).toEqual(switches);
  }

  await openConsole(page, company, admin, '/settings');
  const button = (name) => page.getByRole('button', { name, exact: true });
  await doubleTap(button('Switch codes off'));
  await doubleTap(button('Switch off'));
  await expectSwitchedOnce(false);
  await doubleTap(button('Switch codes on'));
  await expectSwitchedOnce(true);

  await press(page, 'Switch codes off');
  await other.signInMethods.update({ codeSignIn: false });
  // The page learns of it while its question is open, as it does when the person comes back to the tab.
  await page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Codes are off')).toBeVisible();
  await Promise.all([page.waitForResponse((reply) => isSaving(reply.request())), press(page, 'Switch off')]);
  await expectSwitchedOnce(false);

  expect(await dropReply(page, () => press(page, 'Switch codes on'))).toBe(200);
  await expect(page.getByText('It is not known whether')).toBeVisible();
  await expectSwitchedOnce(true);
});
