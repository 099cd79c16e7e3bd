import { expect } from '@playwright/test';
import { test } from '../support/app';
import { countEffort } from '../support/effort';
import { score } from './steps';

/** Notes each mail as the server queues it, so that one still on its way is counted too. */
function watchMails({ services: { mailer } }) {
  const mails = [];
  for (const method of ['send', 'deliver']) {
    const queue = mailer[method].bind(mailer);
    mailer[method] = (mail, options) => {
      mails.push(`${mail.to.name}: ${mail.heading}`);
      return queue(mail, options);
    };
  }
  return mails;
}

test('a €40 book passes all seven stages with at most 30 taps, 4 typed fields and 8 mails', async ({
  company,
  openApp,
}) => {
  const { admin, requester, head, buyer, approver, finance, hire } = company;
  for (const name of ['Workshop', 'Marketing', 'Sales'])
    await admin.costCentres.create({ code: name.slice(0, 3).toUpperCase(), name, department: name, budget: '50000' });
  await admin.company.update({ address: '1 Aldergate, Berlin' });
  const alder = await admin.suppliers.create({ name: 'Alder Books', email: 'orders@alder.test' });
  await hire('Sia Senior', ['final_approver'], { approvalLimit: null });
  await hire('Bob Buyer', ['buyer']);

  const effort = countEffort();
  const apps = [];
  for (const person of [requester, head, buyer, approver, finance])
    apps.push(await effort.watch(await openApp(person)));
  const [rita, hugo, bea, aron, fay] = apps;
  const mails = watchMails(company);
  async function openFromHome(app) {
    await app.visit('/');
    await app.press(/^Oldest.*Machinery handbook/);
  }

  await rita.press('New request');
  await rita.press('Add line');
  await rita.sheet.fill({ Description: 'Machinery handbook', 'Estimated unit price': '40' });
  await rita.finish('Save line');
  await rita.press('Name a supplier');
  await rita.finish(/^Alder Books/);
  await rita.press('Submit');
  await rita.isAtStage('Pre-approval');

  await openFromHome(hugo);
  await hugo.decide('Pre-approve');

  // This supplier has made no offer before, so its lead time has to be typed.
  await openFromHome(bea);
  await bea.press('Add offer');
  await bea.fill({ 'Lead time': '2' });
  await bea.press('Save offer');
  await bea.sees('One offer so far');

  await openFromHome(aron);
  await aron.decide('Select and approve');

  await openFromHome(bea);
  await bea.press('Place order');
  await bea.press('Mail to supplier');
  await bea.sees('Order mailed');
  await company.mail.waitFor(alder.email);

  await openFromHome(rita);
  await rita.press('Record delivery');
  await rita.press('Save delivery');
  await rita.isAtStage('Finance');

  await openFromHome(fay);
  await fay.press('Record invoice');
  await fay.sheet.fill({ 'Invoice number': 'AB-1041' });
  for (const name of ['Same as the order', 'Already paid']) await fay.page.getByRole('checkbox', { name }).click();
  await fay.finish('Save invoice');

  await openFromHome(bea);
  await bea.press('Evaluate');
  await score(bea, { 'All four': 5 });
  await bea.press('Save and close request');
  await bea.sees('5.0 out of 5');

  expect((await requester.requests.list()).items).toMatchObject([
    { status: 'closed', costCentre: 'WOR', total: { amount: '40.00' }, supplier: { name: 'Alder Books' } },
  ]);
  expect(await effort.total()).toEqual({ taps: 30, fields: 4 });
  expect(mails).toEqual([
    'Hugo Head: Pre-approval needed',
    'Rita Requester: Your request was pre-approved',
    'Bea Buyer: Offers needed',
    'Bob Buyer: Offers needed',
    'Aron Approver: Offer selection needed',
    'Rita Requester: Your request was approved',
    'Bea Buyer: Approved and awaiting delivery',
    expect.stringMatching(/^Alder Books: /),
  ]);
});
