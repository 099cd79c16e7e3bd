import { expect } from '@playwright/test';
import { drive, pathOf, test } from '../support/app';
import { expectAccessible } from '../support/browser';
import { linkMailedTo, post, visit } from '../support/quoting';
import { fileForm, SAMPLES } from '../support/sample-files';

test('a buyer invites, a supplier quotes without script, and an approver selects', async ({
  browser,
  page,
  company,
  openApp,
}) => {
  const { admin, requester, buyer, supplier: birch, day } = company;
  const cedar = await admin.suppliers.create({ name: 'Cedar Tools', email: 'bids@cedar.test' });
  const dogwood = await admin.suppliers.create({ name: 'Dogwood & Sons', email: 'hi@dogwood.test' });
  await admin.suppliers.create({ name: 'Elm Hardware' });
  const drawing = await requester.files.upload(fileForm({ name: 'Bench drawing.pdf' }));
  const request = await company.preApproved({ request: { fileIds: [drawing.id] } });

  const bea = await openApp(buyer, pathOf(request));
  const box = (name) => bea.page.getByRole('checkbox', { name });
  await bea.press('Invite suppliers');
  await expect(bea.button('Next')).toBeDisabled();
  await expect(box(/Elm Hardware.*No e-mail address/)).toBeDisabled();
  await box(birch.name).click();
  await box(cedar.name).click();
  await expectAccessible(bea.page);
  await bea.page.getByRole('searchbox').fill('dog');
  await expect(box(birch.name)).toHaveCount(0);
  await box(dogwood.name).click();
  await bea.press('Next');
  await bea.sheet.fill({ 'Message (optional)': 'Please include delivery to gate 2.' });
  await box(drawing.name).click();
  await expectAccessible(bea.page);
  await bea.finish('Invite');
  await bea.sees('0 of 3 answered');

  const link = await linkMailedTo(company, birch);
  const phone = await browser.newContext({ javaScriptEnabled: false, viewport: { width: 320, height: 640 } });
  const sam = drive(await phone.newPage(), company);
  await sam.page.goto(link);
  await sam.sees('Please include delivery to gate 2.', 'Soft jaws', drawing.name);
  await sam.fill({
    'Total amount': '1,234',
    'Lead time in days': '7',
    'Valid until': day(20),
    'Your quotation number (optional)': 'Q-77',
  });
  await sam.press('Send quote');
  await expect(sam.field('Total amount')).toHaveAccessibleDescription(/could be read two ways/);
  await expect(sam.field('Total amount')).toBeFocused();
  await sam.fill({ 'Total amount': '950,50' });
  await sam.field(/^Quotation file/).setInputFiles({ name: 'Q-77.pdf', mimeType: '', buffer: SAMPLES.pdf });
  await sam.press('Send quote');
  await expect(sam.page.getByRole('status')).toContainText(/€950\.50.*Q-77\.pdf/);
  expect(await sam.page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await phone.close();

  // axe itself needs script.
  await page.goto(link);
  await page.getByText('Withdraw your quote').click();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }

  await bea.sees('1 of 3 answered', 'no. Q-77', 'Q-77.pdf');
  await bea.press('Actions for the invitation to Cedar Tools');
  await bea.finish('Send a reminder');
  await company.mail.waitFor(cedar.email, ({ subject }) => subject.startsWith('Reminder'));
  await bea.press('Actions for the invitation to Cedar Tools');
  await bea.sheet.press('Give more time');
  await bea.finish('Send date');
  await company.mail.waitFor(cedar.email, ({ subject }) => subject.startsWith('More time'));
  await bea.press('Actions for the invitation to Dogwood & Sons');
  await bea.sheet.press('Revoke invitation');
  await bea.sees('Revoke this invitation?');
  await bea.finish('Revoke invitation');
  await bea.sees('1 of 2 answered');
  await expectAccessible(bea.page);
  expect((await visit(await linkMailedTo(company, dogwood))).status).toBe(404);

  await bea.press('Actions for Birch Supplies');
  await bea.finish('Correct offer');
  await expect(bea.field('Quotation number')).toHaveValue('Q-77');
  await bea.fill({ 'Quotation number': 'Q-77b' });
  await bea.press('Save offer');
  await bea.sees('no. Q-77b');

  await company.offer(await buyer.requests.get(request.id), { supplierId: dogwood.id, amount: '900' });
  const approver = await company.hire('Aron Allround', ['buyer', 'final_approver']);
  const aron = await openApp(approver, pathOf(request, '/offers'));
  await aron.sees('1 of 2 answered');
  await expect(aron.button(/invit/i)).toHaveCount(0);
  await aron.choose(/Birch Supplies/);
  await aron.press('Select offer');
  await expect(aron.field('Reason for this choice')).toHaveAccessibleDescription('Say why you chose this offer');
  await aron.fill({ 'Reason for this choice': 'Longer warranty' });
  await aron.press('Select offer');
  await aron.sheet.sees('Cedar Tools has not answered yet', '€950.50');
  await expectAccessible(aron.page);
  await post(link, { amount: '990', currency: 'EUR', leadTimeDays: '7', validUntil: day(20) });
  await aron.finish('Select now');
  await aron.sees('Changed by someone else', '€990.00');
  await aron.press('Select offer');
  await aron.finish('Select now');
  await aron.isAtStage('Final approval');
  await page.goto(link);
  await expect(page.getByRole('heading')).toHaveText('This link does not work');
});

test('a buyer sees that an invitation was not sent, and sends it again', async ({ company, openApp }) => {
  const { buyer, supplier, mail, day } = company;
  const request = await company.preApproved();
  const bea = await openApp(buyer, pathOf(request));
  mail.refuse(supplier.email, 550);
  await buyer.requests.inviteSuppliers(request, { supplierIds: [supplier.id], replyBy: day(3) });
  await bea.sees('Not sent', 'Supplier could not be mailed');
  await expectAccessible(bea.page);

  await bea.press(/the invitation to/);
  await bea.page.getByText('Send again').click();
  await bea.sees('Awaiting answer');
  await expect.poll(() => mail.to(supplier.email)).toHaveLength(1);
});
