// The trials that every form in `list.ts` goes through.
import { expect } from '@playwright/test';
import { pathOf } from '../../support/app';
import { doubleTap, dropReply, holdCall, typeJunk } from '../../support/form-trials';

const COLLEAGUE = 'Cleo Colleague';
const MISTAKE = { comment: 'Entered by mistake' };
const REFUSAL = { status: 422, code: 'invalid', detail: 'Refused for the trial' };

/** For each stage, something that a colleague can do which changes the request and leaves it at that stage. */
const CHANGES = {
  async request(colleague, request, { requester, draft }) {
    await colleague.requests.decide(await requester.requests.resubmit(request, draft()), {
      ...MISTAKE,
      outcome: 'returned',
    });
  },
  async pre_approval(colleague, request, { requester, draft }) {
    await requester.requests.resubmit(
      await colleague.requests.decide(request, { ...MISTAKE, outcome: 'returned' }),
      draft(),
    );
  },
  offer: (colleague, request) => colleague.requests.changeOffer(request, request.offers[0].id, { notes: 'Ex works' }),
  final_approval: (colleague, request, { day }) =>
    colleague.requests.changeOffer(request, request.selectedOfferId, { validUntil: day(15) }),
  delivery: (colleague, request, { day }) => colleague.requests.updateOrder(request, { deliverBy: day(20) }),
  async finance(colleague, request, { day }) {
    const invoice = { invoiceNumber: 'X-1', invoiceAmount: '1', dueDate: day(20) };
    const changed = await colleague.requests.recordInvoice(request, invoice);
    const { id } = changed.finance.invoices.find(({ invoiceNumber }) => invoiceNumber === 'X-1');
    await colleague.requests.voidInvoice(changed, id, MISTAKE);
  },
};

/** Goes to a screen as a link in the app would, which spares a page load. */
function navigate({ page }, path) {
  return page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app${path}`);
}

const asksBeforeReload = ({ page }) =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

export function trialsOf(form, company, openApp) {
  const { by, prepare, path, screen, choose, fill = {}, submit, removes, race } = form;
  const hasFields = Object.keys(fill).length > 0;
  let app, subject;

  const read = () => (form.read ? form.read(subject, app) : company.admin.requests.get(subject.id));
  const scope = async () => ((await app.sheet.locator.count()) > 0 ? app.sheet : app);
  const send = async (name = submit) => (typeof name === 'function' ? name(app) : (await scope()).press(name));

  /** Each trial that saves gets a subject of its own, in the same page. Returns what is stored before. */
  async function fillIn(open = form.open ?? []) {
    subject = await prepare?.();
    const address = path?.(subject) ?? pathOf(subject, screen);
    if (app) await navigate(app, address);
    else app = await openApp(by, address);
    for (const name of open) await app.button(name).last().click();
    await choose?.(app);
    await app.fill(fill);
    return read();
  }

  async function expectFields(values) {
    for (const [label, value] of Object.entries(values)) await expect(app.field(label)).toHaveValue(value);
  }

  async function expectSavedOnce(
    before,
    { stored = form.stored, shows = form.shows ?? [] } = {},
    steps = form.steps ?? 1,
  ) {
    await expect(app.sheet.locator).toHaveCount(0);
    if (removes) await app.seesNo(removes);
    for (const label of Object.keys(fill)) await expect(app.field(label)).toHaveCount(0);
    await app.sees(...shows);
    await expect.poll(read).toMatchObject(stored);
    if (before.timeline) expect((await read()).timeline).toHaveLength(before.timeline.length + steps);
    await expect(app.page.getByRole('alert').filter({ hasText: /Changed|Already saved|Upload failed/ })).toHaveCount(0);
  }

  /** Some junk is fine in some fields, so whatever passes the form's own checks is refused on its way. */
  async function survivesJunk() {
    let refusing = true;
    await app.page.route(
      () => refusing,
      (route) =>
        route.request().method() === 'GET' ? route.fallback() : route.fulfill({ status: 422, json: REFUSAL }),
    );
    const { locator, button } = await scope();
    const typeBack = await typeJunk(locator, async () => {
      await expect(button(submit)).not.toHaveAttribute('aria-busy', 'true');
      await button(submit).press('Enter');
    });
    await expect(button(submit)).not.toHaveAttribute('aria-busy', 'true');
    await typeBack();
    refusing = false;
  }

  async function meetsConflict() {
    const roles = ['pre_approver', 'buyer', 'finance'];
    const { change = CHANGES[subject.stage], fields = {}, notes = [] } = form.conflict ?? {};
    await change(await company.hire(COLLEAGUE, roles), subject, company);
    const changed = await read();
    // The live update alone brings the news and the new values.
    if (hasFields) await app.sees('Changed since you opened this');
    await expectFields({ ...fill, ...fields });

    await send(form.conflict?.submit);
    const banner = (await scope()).locator.getByRole('alert').filter({ hasText: 'Changed by someone else' });
    await expect(banner).toContainText(hasFields || form.chooseTypes ? COLLEAGUE : 'reloaded');
    await app.sees(...notes);
    await expectFields({ ...fill, ...fields });
    expect(await read()).toEqual(changed);
    return changed;
  }

  return {
    async 'junk, a conflict and a double tap'() {
      let before = await fillIn();
      if (hasFields) {
        await survivesJunk();
        await expect.poll(() => asksBeforeReload(app)).toBe(!form.keptAsDraft);
      }
      if (!race && !form.noConflict) {
        expect(before.timeline, 'A form about no request needs a `race` or `noConflict`').toBeDefined();
        before = await meetsConflict();
      }
      const name = form.conflict?.submit ?? submit;
      await (typeof name === 'function' ? send() : doubleTap((await scope()).button(name)));
      if (form.confirm) await doubleTap(app.sheet.button(form.confirm));
      await expectSavedOnce(before, form.conflict);
    },

    async 'a lost reply, then Retry'() {
      if (form.local) return;
      const before = await fillIn();
      expect(await dropReply(app.page, send)).toBeLessThan(300);
      if (hasFields) await app.sees('This may have been saved');
      // A sheet that removes its own row closes by itself once the app learns that the row is gone.
      if (!removes) await app.press(/^Retry/);
      await expectSavedOnce(before);
    },

    async 'a lost reply, an edit, then Retry'() {
      if (form.local || !hasFields) return;
      const before = await fillIn();
      expect(await dropReply(app.page, send)).toBeLessThan(300);
      await app.fill(form.edit);
      await app.press('Retry');
      await app.sees('Already saved');
      await expectFields(form.edit);
      await app.press(form.afterEdit?.submit ?? 'Show what was saved');
      await (form.afterEdit ? expectSavedOnce(before, form.afterEdit, 2) : expectSavedOnce(before));
    },

    async 'someone else gets there first'() {
      if (!race) return;
      await fillIn(race.open);
      const call = await holdCall(app.page, send);
      await race.change(subject);
      const changed = await read();
      await Promise.all([call.request().response(), call.continue()]);
      if (!race.refused) return expectSavedOnce(changed, race, removes ? 0 : 1);
      await app.sees(race.refused);
      for (const label of Object.keys(form.edit ?? {})) await expect(app.field(label)).toHaveValue(fill[label]);
      expect(await read()).toEqual(changed);
    },
  };
}
