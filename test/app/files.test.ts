import { readFile } from 'node:fs/promises';
import { MAX_FILE_BYTES } from '@countersign/core';
import { expect } from '@playwright/test';
import { pathOf, test } from '../support/app';
import { fileForm, pdfOfSize, SAMPLES, UNSAFE_SAMPLES } from '../support/sample-files';
import { fillInvoice } from './steps';

test('a bad file is refused before it is sent, and a failed upload waits for Retry', async ({ company, openApp }) => {
  const request = await company.submitted();
  const rita = await openApp(company.requester, pathOf(request));
  let uploads = 0;
  await rita.page.route(`${company.url}/files`, (route) =>
    route.request().method() === 'POST' && ++uploads === 1 ? route.abort() : route.continue(),
  );
  await rita.press(/^Files/);

  await rita.press('Attach a file');
  await rita.sheet.pickFiles('Pick a file', {
    'setup.exe': UNSAFE_SAMPLES.exe,
    'catalogue.pdf': pdfOfSize(MAX_FILE_BYTES + 1),
  });
  await expect(rita.page.getByRole('alert')).toContainText(/setup\.exe: .*PDF.*catalogue\.pdf: .*25 MB/s);
  expect(uploads).toBe(0);

  await rita.press('Attach a file');
  await rita.sheet.pickFiles('Pick a file', { 'drawing.pdf': SAMPLES.pdf });
  await rita.sees('Upload failed');
  await rita.press('Retry drawing.pdf');
  await expect(rita.timeline.filter({ hasText: 'File attached' })).toContainText('drawing.pdf');
  await rita.seesNo('Upload failed');
  expect((await company.requester.requests.get(request.id)).files).toMatchObject([{ name: 'drawing.pdf' }]);
});

test('Files uploads, previews and downloads, and deletes only one’s own', async ({ company, openApp }) => {
  const request = await company.submitted();
  await company.head.files.upload(fileForm({ name: 'Floor plan.pdf', requestId: request.id }));
  const rita = await openApp(company.requester);
  await rita.press('Files');

  await rita.press(/^Floor plan\.pdf/);
  await expect(rita.sheet.button('Preview')).toBeVisible();
  await expect(rita.sheet.button('Delete')).toHaveCount(0);
  const [download] = await Promise.all([rita.page.waitForEvent('download'), rita.finish('Download')]);
  expect(download.suggestedFilename()).toBe('Floor plan.pdf');
  expect(await readFile(await download.path())).toEqual(SAMPLES.pdf);

  await rita.press('Upload');
  await rita.sheet.pickFiles('Pick a file', { 'Ölçü.png': SAMPLES.png });
  await rita.sees('My own files', request.number);
  await rita.press(/^Ölçü\.png/);
  await rita.sheet.press('Preview');
  await expect(rita.sheet.locator.locator('img')).toHaveJSProperty('naturalWidth', 1);
  await rita.finish('Close');

  await rita.press(/^Ölçü\.png/);
  await rita.sheet.press('Delete');
  await rita.sheet.sees('cannot be brought back');
  await rita.finish('Delete');
  await rita.seesNo('Ölçü.png');
  expect((await company.requester.files.list()).items).toMatchObject([{ name: 'Floor plan.pdf' }]);
});

test('an offer, a delivery and an invoice each keep their file, and a photo is shrunk', async ({
  company,
  openApp,
}) => {
  const { id } = await company.preApproved();
  const read = () => company.admin.requests.get(id);
  const clerk = await openApp(await company.hire('Cleo Clerk', ['buyer', 'finance']), pathOf({ id }, '/offer'));
  await clerk.pick('Supplier', 'Birch Supplies');
  await clerk.fill({ Amount: '1000', 'Lead time': '7', 'Valid until': company.day(10) });
  await clerk.press('Attach the quotation');
  await clerk.sheet.pickFiles('Pick a file', { 'quotation.docx': SAMPLES.docx });
  await clerk.sees('quotation.docx');
  await clerk.press('Save offer');
  await clerk.sees('Offer added');

  const offered = await read();
  const selected = await company.approver.requests.selectOffer(offered, { offerId: offered.offers[0].id });
  await company.approver.requests.decide(selected, { outcome: 'approved' });
  await clerk.page.reload();
  await clerk.press('Record delivery');
  const photo = await clerk.page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 3000, height: 1500 }).toDataURL('image/jpeg'),
  );
  await clerk.pickFiles('Take photo', { 'pallet.jpeg': Buffer.from(photo.split(',')[1], 'base64') });
  await clerk.sees('pallet.jpg');
  await clerk.press('Save delivery');
  await clerk.press(/^Delivery Complete/);
  await clerk.press('pallet.jpg');
  await clerk.sheet.press('Preview');
  await expect(clerk.sheet.locator.locator('img')).toHaveJSProperty('naturalWidth', 2000);
  await clerk.finish('Close');

  await fillInvoice(clerk, 'BS-1', '1000', company.day(14));
  await clerk.sheet.press('Attach the invoice to fill this in');
  await clerk.sheet.pickFiles('Pick a file', { 'invoice.pdf': SAMPLES.pdf });
  await clerk.sees('invoice.pdf');
  await clerk.finish('Save invoice');

  const { files, offers, deliveries, finance } = await read();
  expect(Object.fromEntries(files.map(({ name, attachedTo }) => [name, attachedTo]))).toEqual({
    'quotation.docx': offers[0].id,
    'pallet.jpg': deliveries[0].id,
    'invoice.pdf': finance.invoices[0].id,
  });
});

test('a picture that is chosen as a photo keeps its transparent parts', async ({ company, openApp }) => {
  const rita = await openApp(company.requester, '/files');
  const clear = await rita.page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 3000, height: 30 }).toDataURL(),
  );
  await rita.press('Upload');
  await rita.sheet.pickFiles('Choose a photo', { 'sketch.png': Buffer.from(clear.split(',')[1], 'base64') });
  await rita.sees('My own files');
  await rita.press(/^sketch\.png.*You/);
  await rita.sheet.press('Preview');

  const picture = rita.sheet.locator.locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 2000);
  const opacity = await picture.evaluate((image) => {
    const canvas = document.createElement('canvas').getContext('2d');
    canvas.drawImage(image, 0, 0);
    return canvas.getImageData(5, 5, 1, 1).data[3];
  });
  expect(opacity).toBe(0);
});
