import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, press, rowsOf } from '../support/console';
import { dropReply } from '../support/form-trials';

const tick = (page, number) => page.getByRole('checkbox', { name: `Paid: ${number} from` });
const tickAll = (page) => page.getByRole('checkbox', { name: 'Tick all on this page' }).check();

const billing =
  ({ invoice, day }) =>
  async (request, invoiceNumber, amount, due) =>
    invoice(await request, amount, { invoiceNumber, dueDate: day(due), differentInvoice: true });

test('any invoice can be ticked, up to what may be paid, and the run says what it refused', async ({
  page,
  company,
}) => {
  const { finance, approved, deliver, delivered, pay, day } = company;
  const billed = billing(company);
  const inTwo = await billed(billed(delivered(), 'A-1', '600', -2), 'A-2', '400', 9);
  await billed(delivered(), 'Dear', '1200', 2);
  const changing = await billed(delivered(), 'C-3', '1000', 3);
  await billed(approved(), 'Early', '1000', 4);
  const ordered = await approved();
  const partly = deliver(ordered, { status: 'partial', lines: [{ lineId: ordered.lines[0].id, receivedQty: '2' }] });
  await billed(billed(partly, 'P-4', '300', 5), 'P-5', '350', 6);

  await openConsole(page, company, finance, '/invoices');
  const rows = rowsOf(page, 'Open invoices');
  await expect(rows).toContainText([
    /A-1.*2 days overdue/,
    'Dear HeldUntil the overrun is accepted',
    'Early HeldUntil the goods arrive',
  ]);
  await tickAll(page);
  await tick(page, 'A-1').uncheck();
  for (const number of ['Dear', 'Early', 'P-5']) await expect(tick(page, number)).toBeDisabled();
  await expect(rows).toContainText(['P-5 Only €525.00 may be paid on this request until more goods arrive']);
  await tick(page, 'P-4').uncheck();
  await tick(page, 'P-5').check();
  await expect(page.getByText('3 invoices ticked · €1,750.00')).toBeVisible();
  await expectAccessibleInBothModes(page);

  await pay(changing, '250');
  await press(page, 'Record payments');
  await page.getByLabel('Reference').fill('Run 12');
  await page.getByLabel('Paid on').fill(day(1));
  await press(page, 'Record as paid');
  await expect(page.getByText('The date cannot be in the future')).toBeVisible();
  await page.getByLabel('Paid on').fill(day(-1));
  await press(page, 'Record as paid');

  await expect(page.getByText('Recorded €750.00 for 2 invoices: A-2 and P-5.')).toBeVisible();
  await expect(page.getByText(`Not recorded: C-3 on ${changing.number}. Changed by someone else.`)).toBeVisible();
  await expect(rows).toHaveText([/A-1/, /Dear/, /C-3.*€750.00of €1,000.00/, /Early/, /P-4 HeldOnly €175.00/]);
  expect((await finance.requests.get(inTwo.id)).finance.payments).toMatchObject([
    { amount: '400.00', paidOn: day(-1), reference: 'Run 12' },
  ]);
});

test('the run asks whether more invoices will come, and whether an early date is right', async ({ page, company }) => {
  const { finance, delivered, day } = company;
  const billed = billing(company);
  const [kept, closed] = [await billed(delivered(), 'K-1', '400', 1), await billed(delivered(), 'L-2', '700', 2)];
  await billed(delivered(), 'W-3', '1000', 3);

  await openConsole(page, company, finance, '/invoices');
  await tickAll(page);
  await press(page, 'Record payments');
  const question = ({ number }) => page.getByRole('radiogroup', { name: `Will more invoices come for ${number}?` });
  await expect(page.getByRole('radiogroup')).toHaveCount(2);
  await expect(page.getByText('€600.00 is received and not yet invoiced')).toBeVisible();
  await expect(question(kept).getByLabel('Yes')).toBeChecked();
  await question(closed).getByLabel('No,').check();
  await expectAccessibleInBothModes(page);

  await page.getByLabel('Paid on').fill(day(-61));
  await press(page, 'Record as paid');
  await press(page, 'Correct it');
  expect(await finance.reports.openInvoices()).toMatchObject({ total: 3 });
  await press(page, 'Record as paid');
  await press(page, 'The date is right');

  await expect(page.getByText('Recorded €2,100.00 for 3 invoices')).toBeVisible();
  expect((await finance.requests.get(closed.id)).finance.payments).toMatchObject([{ paidOn: day(-61) }]);
  const { items } = await finance.reports.receivedNotInvoiced();
  expect(JSON.stringify(items).match(/PR-[\d-]+/g)).toEqual([kept.number]);
});

test('ticks outlast a look at the request, and paying the last page leads to the one before', async ({
  page,
  company,
}) => {
  let request = await company.delivered();
  for (let each = 1; each <= 33; each++) request = await billing(company)(request, `N-${each}`, '30', each);

  await openConsole(page, company, company.finance, '/invoices');
  await tick(page, 'N-1').check();
  await press(page, 'Record payments');
  await dropReply(page, () => press(page, 'Record as paid'));
  await expect(page.getByText('It is not known whether')).toBeVisible();
  await press(page, 'Cancel');
  await press(page, 'Record payments');
  await press(page, 'Record as paid');
  await expect(page.getByRole('alert')).toHaveText(
    /^Already recorded: N-1\. A payment was made on .* with no reference/,
  );

  await press(page, 'Next page');
  await expect(page.getByText('26–32 of 32')).toBeVisible();
  await tickAll(page);
  await page.getByRole('link', { name: request.number }).first().click();
  await expect(page).toHaveURL(`${company.url}/app/requests/${request.id}`);
  await page.goBack();
  await press(page, 'Record payments');
  await press(page, 'Record as paid');
  await expect(
    page.getByText('Recorded €210.00 for 7 invoices: N-27, N-28, N-29, N-30, N-31 and 2 more.'),
  ).toBeVisible();
  await expect(page.getByText('1–25 of 25')).toBeVisible();
});

test('closing the tab or signing out asks about ticks, also from another page', async ({ page, company }) => {
  const request = await billing(company)(company.delivered(), 'N-1', '1000', 1);
  const questions = [];
  page.on('dialog', (question) => question.dismiss().then(() => questions.push(question.type())));
  await openConsole(page, company, company.finance, '/invoices');
  await tick(page, 'N-1').check();
  await page.getByRole('link', { name: request.number }).click();
  await expect(page).toHaveURL(/\/app\//);
  await page.goBack();

  await page.getByRole('link', { name: 'Overview' }).click();
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('You have ticked invoices');
  await press(page, 'Stay');
  await page.close({ runBeforeUnload: true });
  await expect.poll(() => questions).toEqual(['beforeunload']);

  await page.goBack();
  await press(page, 'Clear');
  await page.close({ runBeforeUnload: true });
  await expect.poll(() => page.isClosed()).toBe(true);
});

test('a run takes discounts, and leaves out direct debits and what is on hold', async ({ page, company }) => {
  const { finance, delivered, invoice, day } = company;
  const billed = async (invoiceNumber, terms) => invoice(await delivered(), '1000', { invoiceNumber, ...terms });
  const discount = { discountPercent: '2', discountUntil: day(3) };
  const early = await billed('Early', discount);
  await billed('Full', discount);
  await billed('Debit', { directDebit: true });

  await openConsole(page, company, finance, '/invoices');
  await expect(page.getByText('Paying early can still save €40.00.')).toBeVisible();
  await tickAll(page);
  await expect(tick(page, 'Debit')).toBeDisabled();
  await expect(page.getByText('2 invoices ticked · €1,960.00 after discounts')).toBeVisible();

  await press(page, 'Hold Early');
  await page.getByRole('radio', { name: /^All invoices from/ }).check();
  await page.getByLabel('Reason').fill('New bank details in doubt');
  await press(page, 'Put on hold');
  await expect(page.getByRole('alert')).toContainText('“New bank details in doubt”');
  await expect(tick(page, 'Full')).toBeDisabled();
  await expectAccessibleInBothModes(page);
  await press(page, /^Release Birch/);
  await press(page.getByRole('dialog'), 'Release');
  await expect(tick(page, 'Full')).toBeChecked();

  await press(page, 'Record payments');
  await page.getByLabel('Discount of €20.00 taken on Full').uncheck();
  await press(page, 'Record as paid');
  await expect(page.getByText('Recorded €1,980.00 for 2 invoices:')).toBeVisible();
  await expect(rowsOf(page, 'Open invoices')).toContainText(['Debit Direct debit']);
  expect((await finance.requests.get(early.id)).finance).toMatchObject({ paid: '980.00', outstanding: '0.00' });
});

test('finance holds a supplier from its page before any invoice, and an administrator sees it', async ({
  page,
  company,
}) => {
  const { finance, admin, supplier } = company;
  await openConsole(page, company, finance, '/suppliers');
  await page.getByText(supplier.name).click();
  await press(page, 'Hold payments');
  await page.getByLabel('Reason').fill('New bank details in doubt');
  await press(page, 'Put on hold');
  await expect(page.getByRole('alert').getByRole('button')).toHaveText(['Release']);
  await expect(page.getByRole('button', { name: /^(Edit|Hold payments)$/ })).toHaveCount(0);

  await openConsole(page, company, admin, `/suppliers/${supplier.id}`);
  await expect(page.getByRole('alert')).toContainText('“New bank details in doubt”');
  await expect(page.getByRole('alert').getByRole('button')).toHaveCount(0);
});
