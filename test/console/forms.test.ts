import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { choose, openConsole, press } from '../support/console';
import { doubleTap, dropReply, fieldsIn, findForms, typeJunk } from '../support/form-trials';
import { FORMS, roundsIn } from './form-list';

test.use({ reducedMotion: 'reduce' });

test('every form in the source is on the list', () => {
  const inSource = findForms('apps/console/src', /useSavingForm[(<]|useImport\(|<form\b|component="form"/);
  const listed = Object.keys(FORMS).map((name) => name.split(',')[0]);
  expect(inSource).toEqual([...new Set([...listed, 'FormDrawer'])].sort());
});

const isSaving = (request) => request.method() !== 'GET' && !/preview/.test(request.url());

/** The steps of which the trials are made. */
function driver(page, company, form) {
  const scope = form.opener ? page.getByRole('dialog').filter({ has: page.locator('form') }) : page.getByRole('main');
  const button = (within, name) => within.getByRole('button', { name, exact: true });
  const stored = form.stored ?? (() => roundsIn(form.edits()));
  let saved = [];
  let confirm;

  return {
    scope,
    async open(round, click = (target) => target.click()) {
      await (form.open?.(round) ?? openConsole(page, company, company.admin, form.path));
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
      await expect(page.locator('#root')).toContainText(form.shown?.(round) ?? Object.values(form.typed(round))[0]);
      await expect(page.getByText(/It is not known|Changed by someone else|Not recorded/)).toHaveCount(0);
      expect(await stored()).toEqual(saved);
    },
    expectNothingNew: async () => expect(await stored()).toEqual(saved),
  };
}

for (const [name, describe] of Object.entries(FORMS)) {
  test(`${name}: junk, a double click, a lost reply and a conflict`, async ({ page, company }) => {
    const other = await company.hire('Otto Other', ['admin']);
    const form = await describe({ ...company, other, page });
    const { scope, open, fill, submit, expectSaved, expectNothingNew } = driver(page, company, form);
    const writes = [];
    page.on('request', (request) => isSaving(request) && writes.push(request));
    page.on('dialog', (leaving) => leaving.accept());

    async function loseReply(round) {
      await open(round);
      await fill(round);
      expect(await dropReply(page, submit, isSaving)).toBe(200);
      if (!form.once) await expect(page.getByText('It is not known whether')).toBeVisible();
    }

    await open(1, doubleTap);
    const hasFields = (await fieldsIn(scope).count()) > 0;

    if (hasFields) {
      await test.step('emptied fields and junk', async () => {
        // Once it has been submitted, a form checks every keystroke against its schema.
        const fields = await fieldsIn(scope).all();
        const before = await Promise.all(fields.map((field) => field.inputValue()));
        for (const field of fields) await field.clear();
        await fields.at(-1).blur();
        await press(scope, form.submit);
        await expect(scope.locator('[aria-invalid=true]').first()).toBeVisible();
        await typeJunk(scope);
        for (const [at, field] of fields.entries()) await field.fill(before[at]);
        expect(writes).toEqual([]);
      });
    }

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
