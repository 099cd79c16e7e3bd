import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { PEOPLE } from '../../dev/sample/people';
import { startThrowawaySample } from '../../dev/throwaway-sample';
import { test as appTest } from '../support/app';
import { press, rowsOf } from '../support/console';
import { owedInHledger } from '../support/hledger';
import { unpaidOn } from '../support/ledger';
import { findHledger } from '../support/programs';
import { signIn } from '../support/signing-in';
import { score } from './steps';

const test = appTest.extend({
  company: async ({ browserName: _ }, run) => {
    const sample = await startThrowawaySample();
    await run(sample);
    await sample.close();
  },
});
test.describe.configure({ timeout: 480_000 });

/** What each step of the tour puts in bold or as code. The test presses and types these very words. */
const TOUR = readFileSync(new URL('../../dev/README.md', import.meta.url), 'utf8')
  .match(/^1\. .*?(?=\n\n)/ms)[0]
  .split(/\n(?=\d+\. )/)
  .map((step) => [...step.matchAll(/(\*\*|`)(.+?)\1/g)].map((match) => match[2]));

async function expectHledgerToAgree({ url, printedCode }) {
  const mail = { to: () => [], waitFor: async (email) => ({ code: await printedCode(email) }) };
  const accountant = PEOPLE.findLast(({ roles }) => roles.includes('finance'));
  const finance = await signIn({ url, mail }, accountant.email);
  const { today } = (await finance.me()).company;
  await finance.ledger.export({ through: today });

  const { items: suppliers } = await finance.suppliers.list({ limit: 100 });
  const accountOf = (supplier) => suppliers.find(({ name }) => name === supplier).creditorNumber;
  const unpaid = await unpaidOn(finance, today, (row) => `${accountOf(row.Supplier)} ${row.Currency}`);
  expect(Object.keys(unpaid).length).toBeGreaterThan(2);
  expect(await owedInHledger(finance, '^7[0-9]{4}$')).toEqual(unpaid);
}

test('the sample company’s tour takes a purchase through all seven stages', async ({ company, openApp }) => {
  // The one story in which screens and sheets move as they do for most people.
  const open = () => openApp(null, '/', { reducedMotion: 'no-preference' });
  const [noor, maya] = [await open(), await open()];
  const desk = await noor.page.context().newPage();
  const step = (number, follow) => test.step(`Step ${number}`, () => follow(...TOUR[number - 1]));
  expect(TOUR).toHaveLength(10);

  await step(1, (email) => company.signIn(noor.page, email));

  await step(2, async (newRequest, category, addLine, submit) => {
    await noor.press(newRequest);
    await expect(noor.button('Cost centre: CC-110 Operations')).toBeVisible();
    await noor.pick('Category', category);
    await noor.press(addLine);
    await expect(noor.sheet.field('Description')).toBeFocused();
    await noor.sheet.fill({ Description: 'Torque screwdrivers', Quantity: '3', 'Estimated unit price': '250' });
    await noor.finish('Save line');
    await noor.press(submit);
    await noor.isAtStage('Pre-approval');
    await noor.sees(/^€750\.00$/, 'With Maya Lindqvist');
  });

  await step(3, async (email, count, preApprove) => {
    await company.signIn(maya.page, email);
    await maya.press(new RegExp(`^${count}: [1-9]`));
    await maya.press(/Torque screwdrivers/);
    await expect(maya.text('3 pcs × €250.00')).toBeInViewport();
    await maya.decide(preApprove);
    await maya.isAtStage('Offer');
  });

  await step(4, async (addOffer, supplier, amount) => {
    await noor.press(addOffer);
    await noor.pick('Supplier', supplier);
    await noor.fill({ Amount: amount, 'Lead time': '5' });
    await noor.press('Save offer');
    await noor.sees(`${supplier} · €${amount}.00`);
  });

  await step(5, async (warning, selectAndApprove) => {
    await maya.press(new RegExp(warning));
    await maya.sees('The offer costs €900.00, against an estimate of €750.00.');
    await expect(maya.page.getByRole('group', { name: 'Operations budget' })).toContainText('This request€900.00');
    await maya.decide(selectAndApprove);
    await maya.isAtStage('Delivery');
  });

  await step(6, async (recordDelivery, recordInvoice, sameAsOrder) => {
    await noor.press(recordDelivery);
    await noor.press('Save delivery');
    await noor.isAtStage('Finance');
    await noor.press(recordInvoice);
    await noor.sheet.fill({ 'Invoice number': 'CT-1' });
    await noor.page.getByRole('checkbox', { name: sameAsOrder }).click();
    await noor.finish('Save invoice');
  });

  await step(7, async (_app, consolePath, incomingInvoices, recordAll) => {
    await desk.setViewportSize({ width: 1440, height: 900 });
    await desk.goto(company.url + consolePath);
    await desk.getByRole('navigation').getByRole('link', { name: incomingInvoices }).click();
    await press(desk, recordAll);
    await expect(desk.getByText('3 invoices were recorded.')).toBeVisible();
  });

  await step(8, async (openInvoices, makeFile, downloadFile, confirmPayment) => {
    const drawer = desk.getByRole('dialog');
    await desk.getByRole('navigation').getByRole('link', { name: openInvoices }).click();
    await desk.getByRole('checkbox', { name: 'Tick all on this page' }).check();
    await press(desk, makeFile);
    await expect(drawer).toContainText('Calloway Tools');
    const [download] = await Promise.all([desk.waitForEvent('download'), press(drawer, downloadFile)]);
    expect(readFileSync(await download.path(), 'utf8')).toContain('CT-1');
    await press(desk, confirmPayment);
    await press(drawer, 'Confirm');
    await expect(rowsOf(desk, 'In the file').filter({ hasText: 'CT-1' })).toContainText('Paid');
  });

  await step(9, async (evaluate) => {
    await noor.press(evaluate);
    await score(noor, { 'All four': 4 });
    await noor.press(/^Save and close/);
    await noor.sees(/^Done$/, /^Closed$/, /^€900\.00$/);
    await expect(noor.timeline).toHaveText([
      /Submitted.*Noor Haddad/,
      /Pre-approved.*Maya Lindqvist/,
      /Offer added.*Noor Haddad.*Calloway Tools/,
      /Offer selected.*Maya Lindqvist.*Calloway Tools/,
      /Final approval given.*Maya Lindqvist/,
      /Delivered.*Noor Haddad/,
      /Invoice recorded.*Noor Haddad.*€900\.00/,
      /Sent to bank.*Noor Haddad/,
      /Payment recorded.*Noor Haddad.*€900\.00/,
      /Supplier evaluated.*Noor Haddad.*4\.0 out of 5/,
    ]);
  });

  await step(10, async (language, german) => {
    await press(desk, language);
    await desk.getByRole('menuitem', { name: german }).click();
    await expect(desk.getByRole('link', { name: 'Offene Rechnungen' })).toBeVisible();
    await noor.sees('Verlauf');
  });

  // Checked here, because the sample takes most of a minute to make.
  if (findHledger())
    await test.step('hledger reads its year, and agrees with “Invoiced, not paid”', () =>
      expectHledgerToAgree(company));
});
