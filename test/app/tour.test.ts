import { readFileSync } from 'node:fs';
import { addDays, dayIn } from '@countersign/core';
import { expect } from '@playwright/test';
import { COMPANY } from '../../dev/sample/company';
import { startThrowawaySample } from '../../dev/throwaway-sample';
import { test as appTest } from '../support/app';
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

const day = (daysFromToday) => addDays(dayIn(COMPANY.timeZone, Date.now()), daysFromToday);

test('the sample company’s tour takes a purchase through all seven stages', async ({ company, openApp }) => {
  // The one story in which screens and sheets move as they do for most people.
  const open = () => openApp(null, '/', { reducedMotion: 'no-preference' });
  const [noor, maya] = [await open(), await open()];
  const step = (number, follow) => test.step(`Step ${number}`, () => follow(...TOUR[number - 1]));
  expect(TOUR).toHaveLength(8);

  await step(1, (email) => company.signIn(noor.page, email));

  await step(2, async (newRequest, addLine, submit) => {
    await noor.press(newRequest);
    await noor.fill({ Title: 'Torque screwdrivers', 'Needed by': day(30), Justification: 'For the new bench' });
    await expect(noor.button('Cost centre: CC-110 Operations')).toBeVisible();
    await noor.pick('Category', 'Tooling');
    await noor.press(addLine);
    await expect(noor.sheet.field('Description')).toBeFocused();
    await noor.sheet.fill({ Description: 'Screwdriver', Quantity: '3', 'Estimated unit price': '250' });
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

  await step(4, async (addOffer) => {
    for (const [supplier, amount] of Object.entries({ 'Calloway Tools': '720', 'Alder & Finch': '810' })) {
      await noor.press(addOffer);
      await noor.pick('Supplier', supplier);
      await noor.fill({ Amount: amount, 'Lead time': '5', 'Valid until': day(14) });
      await noor.press('Save offer');
      await noor.sees(`${supplier} · €${amount}.00`);
    }
  });

  await step(5, async (selectOffer, finalApprove) => {
    await maya.sees('Alder & Finch');
    await maya.press(selectOffer);
    await expect(maya.radio(/Calloway Tools/)).toContainText('Cheapest');
    await maya.choose(/Calloway Tools/);
    await maya.press(selectOffer);
    await maya.isAtStage('Final approval');
    await maya.decide(finalApprove);
    await maya.isAtStage('Delivery');
  });

  await step(6, async (recordDelivery, complete) => {
    await noor.press(recordDelivery);
    await noor.choose(complete);
    await noor.press('Save delivery');
    await noor.isAtStage('Finance');
  });

  await step(7, async (recordInvoice, recordPayment) => {
    await noor.press(recordInvoice);
    await noor.sheet.fill({ 'Invoice number': 'CT-1', 'Invoice amount': '720', 'Due date': day(14) });
    await noor.finish('Save invoice');
    await noor.press(recordPayment);
    await noor.sheet.press('Save payment');
    await noor.finish('Confirm payment');
  });

  await step(8, async (evaluate) => {
    await noor.press(evaluate);
    await score(noor, { Quality: 5, 'Delivery time': 4, Price: 4, Communication: 4 });
    await noor.press(/^Save and close/);
    await noor.sees(/^Done$/, /^Closed$/, /^€720\.00$/);
    await expect(noor.timeline).toHaveText([
      /Submitted.*Noor Haddad/,
      /Pre-approved.*Maya Lindqvist/,
      /Offer added.*Noor Haddad.*Calloway Tools/,
      /Offer added.*Noor Haddad.*Alder & Finch/,
      /Offer selected.*Maya Lindqvist.*Calloway Tools/,
      /Final approval given.*Maya Lindqvist/,
      /Delivered.*Noor Haddad/,
      /Invoice recorded.*Noor Haddad.*€720\.00/,
      /Payment recorded.*Noor Haddad.*€720\.00/,
      /Supplier evaluated.*Noor Haddad.*4\.3 out of 5/,
    ]);
  });
});
