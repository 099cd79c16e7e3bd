// Each screen and sheet is visited once, in the worst case: a small phone, large text, the longest title, and a
// language that is 40% longer than English.
import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { PSEUDO_LANGUAGE } from '../support/pseudo-language';
import { chooseElsewhere, expectTranslatedAndWhole, servePseudoLanguage } from '../support/pseudo-screens';
import { fileForm, SAMPLES } from '../support/sample-files';
import { enter, inspect, inspectInEnglish, openSheet, peek } from './inspection';
import { score } from './steps';

const TITLE =
  'Replacement of the Hochregallagerbediengerätesteuerungssoftware and conveyor lines in halls three, four and five in Kiel';
const AMOUNT = '987654321.09';
const LARGE = {
  request: { title: TITLE, lines: [{ description: TITLE, quantity: '1', unit: 'pcs', estUnitPrice: AMOUNT }] },
  offer: { amount: AMOUNT },
};
const ALL_ROLES = ['requester', 'pre_approver', 'buyer', 'final_approver', 'finance', 'admin'];

test.describe.configure({ timeout: 480_000 });

const hireChief = (company) =>
  company.hire('Maximiliane Featherstonehaugh-Cholmondeley', ALL_ROLES, { approvalLimit: '9000000000' });

async function approveLarge(company, chief) {
  return chief.requests.decide(await company.selected({ ...LARGE, offer: { ...LARGE.offer, advancePercent: '100' } }), {
    outcome: 'approved',
  });
}

test('Sign-in, the tabs and the screens behind Profile', async ({ company, openApp }) => {
  const chief = await hireChief(company);
  const request = await company.submitted(LARGE);
  const picture = 'Hochregallagerbediengerätesteuerung_hall_3.png';
  await chief.requests.submit(company.draft(LARGE.request));
  await chief.files.upload(fileForm({ name: picture, content: SAMPLES.png, requestId: request.id }));
  const app = await openApp(chief, '/', SMALL);
  await app.sees(TITLE);
  await expect(app.page).toHaveURL(`${company.url}/app/`);
  await inspect(app, 'Home');

  await enter(app, () => app.openTab('Requests'), '/requests', /^Requests/);
  await enter(app, () => app.openTab('Notifications'), '/notifications', 'Notifications');
  await app.sees(/^\d unread$/);
  await expect(app.text('Pre-approval needed')).toHaveCSS('font-weight', '700');
  await app.press('Mark all read');
  await expect(app.text('Pre-approval needed')).toHaveCSS('font-weight', '400');
  await enter(app, () => app.openTab('Profile'), '/profile', chief.name);

  async function backToProfile() {
    await app.press('Back');
    await app.openTab('Profile');
  }
  await enter(app, () => app.press(/^Sessions/), '/sessions', 'Sessions');
  await peek(app, 'Revoke Test phone', 'Revoke Test phone?');
  await backToProfile();
  await enter(app, () => app.press(/^Theme/), '/theme', 'Theme');
  await backToProfile();
  await peek(app, /^Language/, 'Language');
  await peek(app, /^Mail/, 'Mail');
  await peek(app, /^I’m away/, 'I’m away');
  await enter(app, () => app.press(/^Company/), '/company', 'Aldergate Works');
  await app.sees('Approval limit: €5,000.00');
  await app.choose('Suppliers');
  await app.sees('Birch Supplies');
  await inspect(app, 'Suppliers');

  await backToProfile();
  await enter(app, () => app.press('Files'), '/files', 'Files');
  await peek(app, 'Upload', 'Upload a file');
  await openSheet(app, /^Hochregal/, picture);
  await peek(app, 'Delete', 'Delete this file?');
  await app.press(/^Hochregal/);
  await app.sheet.press('Preview');
  await expect(app.sheet.locator.locator('img')).toBeAttached();
  await inspect(app, 'Preview');
  await app.finish('Close');

  await backToProfile();
  await app.press('Sign out');
  await app.sees('Aldergate Works');
  await inspectInEnglish(app, 'Sign-in');

  const abroad = await openApp(null, '/', { ...SMALL, locale: PSEUDO_LANGUAGE });
  await servePseudoLanguage(abroad.page.context());
  await abroad.page.reload();
  await expectTranslatedAndWhole(abroad.page, company, 'Sign-in');
});

test('the request editor, the detail and the first decisions', async ({ company, openApp }) => {
  expect(TITLE).toHaveLength(120);
  await company.admin.costCentres.create({ code: 'WS', name: 'Workshop and maintenance of the conveyor lines' });
  const chief = await hireChief(company);
  const own = await chief.requests.submit(company.draft(LARGE.request));
  await company.head.requests.decide(own, { outcome: 'returned', comment: TITLE });
  const request = await company.submitted(LARGE);
  const app = await openApp(chief, '/', SMALL);

  await enter(app, () => app.press('New request'), '/requests/new', 'New request');
  await peek(app, 'Cost centre');
  await peek(app, /^Currency/, 'Currency');
  await app.press('Add line');
  await app.sheet.fill({ Description: TITLE, 'Estimated unit price': AMOUNT });
  await inspect(app, 'Add line');
  await openSheet(app, 'Go back', 'Discard what you entered?');
  await app.sheet.press('Keep editing');
  await app.finish('Save line');
  await app.press('Submit');
  await app.sees('Check the marked field');
  await inspect(app, 'The editor with faults');

  await app.visit(pathOf(own));
  await enter(app, () => app.press('Edit request'), pathOf(own, '/edit'), 'Edit request');

  await app.press('Back');
  await expect(app.heading(own.number)).toBeVisible();
  await app.press('Back');
  await app.openTab('Requests');
  await enter(app, () => app.press(new RegExp(request.number)), pathOf(request), request.number);
  await peek(app, 'Pre-approve', 'Pre-approve this request?');
  await peek(app, 'Return', 'Return this request?');
  await peek(app, 'Reject', 'Reject this request?');
  await openSheet(app, 'More actions', request.number);
  await peek(app, 'Cancel request', 'Cancel this request?');
  await app.page.context().setOffline(true);
  await app.sees('Last updated');
  await inspectInEnglish(app, 'Offline');
  await app.page.context().setOffline(false);
  await chooseElsewhere(app.page, PSEUDO_LANGUAGE);
  await expectTranslatedAndWhole(app.page, company, 'Online again');
  await app.page.context().setOffline(true);
  await app.sees('⟦Offlineñ');
  await expectTranslatedAndWhole(app.page, company, 'Offline');
});

test('offers, final approval and delivery', async ({ company, openApp }) => {
  await company.admin.exchangeRates.set('USD', { rate: '1.1' });
  const other = await company.admin.suppliers.create({ name: 'Norddeutsche Fördertechnikgesellschaft' });
  const dollars = { supplierId: other.id, amount: AMOUNT, currency: 'USD', notes: TITLE };
  const request = await company.offer(await company.offered(LARGE), dollars);
  const app = await openApp(await hireChief(company), pathOf(request), SMALL);

  await enter(app, () => app.press('Add offer'), pathOf(request, '/offer'), 'Add offer');
  await peek(app, 'Supplier');
  await peek(app, 'Attach the quotation', 'Attach a file');
  await app.fill({ Amount: AMOUNT });
  await openSheet(app, 'Back', 'Discard what you entered?');
  await app.finish('Discard');

  await enter(app, () => app.press('Select offer'), pathOf(request, '/offers'), 'Compare offers');
  await expect(app.text('Cheapest')).toBeInViewport();
  await app.choose(/Norddeutsche/);
  await inspect(app, 'An offer picked');
  await app.press('Select offer');
  await peek(app, 'Final approve', 'Approve this purchase?');
  await inspect(app, 'The detail with offers');
  await openSheet(app, `Actions for ${other.name}`, other.name);
  await peek(app, 'Extend validity');
  await app.decide('Final approve');

  await enter(app, () => app.press('Record delivery'), pathOf(request, '/delivery'), 'Record delivery');
});

test('finance, the evaluation and a finished purchase', async ({ company, openApp }) => {
  const chief = await hireChief(company);
  const delivered = await company.deliver(await approveLarge(company, chief));
  const partPaid = await company.pay(await company.invoice(delivered, AMOUNT), '123456789');
  const request = await company.invoice(partPaid, '111111111');
  const app = await openApp(chief, pathOf(request), SMALL);

  await enter(app, () => app.press('Invoices and payments'), pathOf(request, '/finance'), 'Finance');
  await openSheet(app, 'Accept overrun', 'Accept the higher total?');
  await app.confirm('Accept overrun', 'Agreed');
  await peek(app, /^Void payment/, 'Void this payment?');
  await peek(app, 'Record invoice');
  await openSheet(app, 'Record payment');
  for (const invoice of await app.sheet.locator.getByRole('checkbox').all()) await invoice.check();
  await openSheet(app, 'Save payment', 'Settle the balance?');
  await app.finish('Confirm payment');
  await app.press('Back');

  await enter(app, () => app.press('Evaluate'), pathOf(request, '/evaluation'), 'Rate the supplier');
  await score(app, { Quality: 5, 'Delivery time': 4, Price: 3, Communication: 4 });
  await app.press('Save and close request');
  await app.sees(/^Closed$/);
  for (const fold of ['Lines', 'Offers', 'Delivery', 'Finance', 'Files']) await app.press(new RegExp(`^${fold} `));
  await inspect(app, 'The detail, unfolded');

  const prepaid = await company.pay(await company.invoice(await approveLarge(company, chief), AMOUNT), AMOUNT);
  await app.visit(pathOf(await company.deliver(prepaid)));
  await peek(app, 'Close finance', 'Close the finance step?');
});

test('inviting suppliers, importing lines and signing out with a draft', async ({ company, openApp }) => {
  const app = await openApp(await hireChief(company), pathOf(await company.offered(LARGE)), SMALL);
  await app.button('Invite suppliers').last().click();
  await app.page.getByRole('checkbox', { name: 'Birch Supplies' }).click();
  await inspect(app, 'Choosing suppliers');
  await openSheet(app, 'Next', 'Invite suppliers');
  await app.finish('Invite');
  await app.press('Actions for the invitation to Birch Supplies');
  await peek(app, 'Give more time');

  await app.visit('/requests/new');
  await app.press('Import from a spreadsheet');
  await app.sheet.fill({ 'Or paste cells': `${TITLE}\t1\tpcs\t${AMOUNT}` });
  await inspect(app, 'Pasting cells');
  await app.sheet.press('Continue');
  await app.sheet.sees('Add 1 line');
  await inspect(app, 'The lines that were read');
  await app.finish('Add 1 line');
  await app.press('Save draft');
  await app.openTab('Profile');
  await openSheet(app, 'Sign out', /^Sign out/);
});

test('counts in the thousands', async ({ company, openApp }) => {
  const home = await company.head.home();
  const json = { ...home, unread: 20_000, waitingTotal: 5000, waiting: { ...home.waiting, pre_approval: 5000 } };
  await company.head.chooseLanguage({ language: 'en' });
  const app = await openApp(company.head, '/', { ...SMALL, locale: 'de-DE' });
  await app.page.route(`${company.url}/home`, (route) => route.fulfill({ json }));
  await app.page.reload();

  await app.sees('5.000 requests need you', /^5\.000$/, '99+');
  await expect(app.button('New request')).toBeInViewport();
  await app.openTab('Notifications');
  await app.sees('20.000 unread');
});
