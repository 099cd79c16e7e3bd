import { readFile } from 'node:fs/promises';
import { DAY } from '@countersign/core';
import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { readPdf } from '../support/documents';
import { inspect, openSheet } from './inspection';

const BUSY = { status: 503, code: 'overloaded', detail: 'The server is busy' };

/** Presses Preview on a document's sheet, and gives the text of the PDF on show. */
async function previewedText({ page, sheet }) {
  await sheet.press('Preview');
  const address = await sheet.locator.locator('iframe').getAttribute('src');
  const bytes = await page.evaluate(
    async (url) => [...new Uint8Array(await (await fetch(url)).arrayBuffer())],
    address,
  );
  await sheet.press('Close');
  await expect(sheet.button('Preview')).toBeVisible();
  return (await readPdf(bytes)).text;
}

test('a buyer looks at the order, mails it, and moves its date when it is late', async ({ company, openApp }) => {
  await company.admin.company.update({ address: 'Kaistraße 4, Kiel', paymentTerms: '30 days net' });
  const request = await company.approved({ offer: { reference: 'Q-77', leadTimeDays: 1 } });
  const bea = await openApp(company.buyer, pathOf(request), SMALL);
  await bea.sees('Not ordered yet');
  await bea.press('Place order');
  await expect(bea.field('Delivery address')).toHaveValue('Kaistraße 4, Kiel');
  await expect(bea.field('Delivery date')).toHaveValue(company.day(1));
  await inspect(bea, 'Order');

  await bea.fill({ 'Payment terms': '14 days net' });
  await openSheet(bea, 'Save and preview the PDF', 'Purchase order');
  expect(await previewedText(bea)).toContain('14 days net');
  await bea.finish('Close');
  expect(company.mail.to('sales@birch.test')).toEqual([]);

  await bea.fill({ 'Delivery address': 'Gate 2, Kiel' });
  await bea.page.context().setOffline(true);
  await expect(bea.button('Mark as ordered')).toBeDisabled();
  await bea.page.context().setOffline(false);
  await bea.press('Mail to supplier');
  await expect(bea.timeline.filter({ hasText: 'Order mailed' })).toBeVisible();
  const { attachments } = await company.mail.waitFor('sales@birch.test');
  const { text } = await readPdf(attachments.find(({ filename }) => filename?.endsWith('.pdf')).content);
  for (const term of ['Gate 2, Kiel', '14 days net', 'Q-77']) expect(text).toContain(term);

  await bea.sees('Mailed to sales@birch.test');
  company.clock.advance(3 * DAY);
  await bea.press(/Mailed to sales@birch\.test/);
  await bea.sees('2 days late');
  await bea.fill({ 'Delivery date': company.day(5) });
  await bea.press('Save changes');
  await expect(bea.timeline.filter({ hasText: 'Order updated' })).toHaveCount(2);
  await bea.sees('2 days late', 'before the date was moved');
  expect(company.mail.to('sales@birch.test')).toHaveLength(1);
});

test('a requester comments, opens both documents and orders again', async ({ company, openApp }) => {
  company.clock.advance(-3 * DAY);
  let request = await company.approved({ request: { neededBy: company.day(2) } });
  company.clock.advance(3 * DAY);
  await company.buyer.requests.comment(request, { text: 'Which gate?' });
  for (const days of [8, 9, 10, 11, 12, 13])
    request = await company.buyer.requests.updateOrder(request, { deliverBy: company.day(days) });
  await company.buyer.requests.markOrdered(request, {});
  const rita = await openApp(company.requester, pathOf(request), SMALL);

  await openSheet(rita, 'Add comment', 'Add a comment');
  await rita.confirm('Send comment', 'Gate 2, <b>please</b>');
  await rita.sees('Show all 14 entries', 'Which gate?');
  await expect(rita.timeline.filter({ hasText: 'Rita Requester commented' })).toContainText('Gate 2, <b>please</b>');

  await rita.press(/^Ordered on/);
  await rita.press('Preview the PDF');
  const [download] = await Promise.all([rita.page.waitForEvent('download'), rita.finish('Download')]);
  expect(download.suggestedFilename()).toBe(`Purchase order ${request.number}.pdf`);
  expect((await readPdf(await readFile(await download.path()))).text).toContain('Soft jaws');
  await rita.press('Back');

  await rita.page.route('**/dossier.pdf', (route) => route.fulfill({ status: 503, json: BUSY }), { times: 1 });
  await rita.press('More actions');
  await rita.sheet.press(/^Dossier/);
  await rita.sheet.sees(BUSY.detail);
  await rita.sheet.press('Retry');
  expect(await previewedText(rita)).toContain('The old ones slip');
  await rita.finish('Close');

  await rita.press('More actions');
  await rita.finish(/^Order again/);
  await rita.press('Submit');
  await rita.isAtStage('Pre-approval');
  const [again, first] = (await company.requester.requests.list()).items;
  expect(first.id).toBe(request.id);
  expect(again).toMatchObject({ title: request.title, neededBy: company.day(2), estimatedTotal: '1000.00' });
});
