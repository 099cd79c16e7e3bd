import { text } from 'node:stream/consumers';
import { DAY } from '@countersign/core';
import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { expectAccessibleInBothModes, openConsole, rowsOf } from '../support/console';

const barsOf = (page, chart) => page.getByRole('list', { name: chart }).getByRole('link');

async function pick(page, menu, item) {
  await page.getByRole('button', { name: menu, exact: true }).click();
  await page.getByRole('menuitem', { name: item, exact: true }).click();
}

async function exported(page, button = 'Export') {
  const [download] = await Promise.all([page.waitForEvent('download'), pick(page, button, 'CSV')]);
  return text(await download.createReadStream());
}

test('the overview shows budgets and what needs attention, reminds, and leads to the requests', async ({
  page,
  company,
}) => {
  const { admin, head, mail } = company;
  await admin.costCentres.create({ code: 'WS', name: 'Workshop', budget: '1500' });
  const waiting = await company.submitted({ request: { title: 'Dollar drills', currency: 'USD' } });
  await company.selected({ request: { title: 'Lathe' }, offer: { amount: '9000' } });
  const paid = await company.paid();
  await company.approved({ request: { title: 'Gloves' }, offer: { amount: '400' } });

  await openConsole(page, company, admin);
  await expect(page.getByText('67% of €1,500')).toBeVisible();
  await expect(barsOf(page, 'Spend by cost centre')).toHaveText([/Workshop€1,400 of €1,50093%/]);
  await expect(page.getByRole('list', { name: 'Needs attention' }).getByRole('listitem')).toHaveText([
    /Lathe.*No final approver’s limit covers €9,000.00/,
    /USD has no exchange rate/,
  ]);
  await expect(rowsOf(page, 'Waiting longest')).toHaveCount(4);
  await expect(rowsOf(page, 'Waiting longest').filter({ hasText: 'Gloves' })).toContainText('Requester, Buyer');
  await expectAccessibleInBothModes(page);

  await page.getByRole('button', { name: `Remind about ${waiting.number}` }).click();
  await expect(rowsOf(page, 'Waiting longest').first()).toContainText(/Hugo Head.*Reminded/);
  await mail.waitFor(head.email, ({ subject }) => subject.startsWith('Reminder'));

  await barsOf(page, 'Spend by cost centre').click();
  const rows = rowsOf(page, 'Requests');
  await expect(rows).toHaveText([/Gloves/, /Bench vices/]);
  await expect(page.getByText('2 requests · €1,000 spent · €400 committed')).toBeVisible();
  await expectAccessibleInBothModes(page);
  expect((await exported(page)).match(/Gloves|Bench vices|Lathe/g)).toEqual(['Gloves', 'Bench vices']);

  await page.getByRole('searchbox').fill('lathe');
  await page.getByRole('link', { name: 'Clear the filters' }).click();
  await expect(rows).toHaveCount(4);
  await page.getByRole('button', { name: 'Title' }).click();
  await expect(rows).toHaveText([/Bench vices/, /Dollar drills/, /Gloves/, /Lathe/]);
  await pick(page, 'Any order state', 'Not ordered');
  await expect(rows).toHaveText([/Gloves.*Birch Supplies.*Not ordered/]);
  await pick(page, 'Not ordered', 'Any order state');
  await pick(page, 'Any stage', 'Evaluation');
  await expect(rows).toHaveCount(1);

  await rows.getByText('Bench vices').click();
  await expect(page).toHaveURL(`${company.url}/app/requests/${paid.id}`);
  await expect(page.getByText(paid.number).first()).toBeVisible();
});

test('on a laptop the figures share one row, and a long name keeps its words whole', async ({ page, company }) => {
  const name = 'Qualitätssicherungsabteilung';
  await company.admin.costCentres.create({ code: 'WS', name, budget: '99000000' });
  await company.admin.users.update(company.approver.id, { approvalLimit: null });
  await company.approved({ offer: { amount: '12345678' } });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openConsole(page, company, company.admin);
  await expect(page.getByText(name)).toBeVisible();
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);

  const [first, last, figure, label] = await Promise.all(
    ['Spent', 'Submitted to approved', '€12,345,678', name].map((words) =>
      page.getByText(words, { exact: true }).first().boundingBox(),
    ),
  );
  const card = await page.locator('section', { hasText: 'Approved, not yet paid' }).boundingBox();
  expect(last.y).toBe(first.y);
  expect(figure.x + figure.width).toBeLessThan(card.x + card.width);
  expect(label.height).toBeLessThan(24);
});

test('each report prints its figures, opens the requests behind them and exports', async ({ page, company }) => {
  const { buyer, approved, deliver, invoice, day, clock } = company;
  const late = await approved({ request: { title: 'Slow saws' }, offer: { amount: '900', leadTimeDays: 1 } });
  const approvedOn = day();
  clock.advance(4 * DAY);
  await invoice(await deliver(late, { deliveredOn: day(-1) }), '300', { invoiceNumber: 'R-7' });

  await openConsole(page, company, buyer, `/reports?year=${approvedOn.slice(0, 4)}`);
  await expect(rowsOf(page, 'Budgets')).toHaveText([/WS.*€900.00/, /Total.*€900.00/]);
  await expectAccessibleInBothModes(page);
  const show = (report) =>
    page.getByRole('navigation', { name: 'Reports' }).getByRole('link', { name: report }).click();
  await show('Spend');
  await expect(page.getByRole('heading', { name: 'Spend by month' })).toBeVisible();
  await pick(page, 'This year', 'Last 12 months');

  for (const [report, chart, printed, inExport] of [
    ['Spend', 'Spend by month', '€900', '"900.00"'],
    ['Savings', 'Savings by month', '€900 against €1,000€100', '"100.00"'],
    ['Cycle time', 'Median days in each stage', '4.0Delivery', '"delivery","1","4"'],
    ['Late deliveries', 'Most often late', '1 late', 'Slow saws'],
    ['Received, not invoiced', 'Largest by supplier', '€600.00', '"600.00"'],
    ['Invoiced, not paid', 'Largest by supplier', '€300.00', '"300.00"'],
  ]) {
    await show(report);
    const bar = barsOf(page, chart).filter({ hasText: printed });
    await expect(bar).toBeVisible();
    await expectAccessibleInBothModes(page);
    expect(await exported(page)).toContain(inExport);
    await bar.click();
    await expect(page).toHaveURL(/dated=|supplierId=/);
    await expect(page.locator('tbody tr')).toHaveText([/Slow saws/]);
    await page.goBack();
  }

  await page.getByLabel('As of').fill(day(-1));
  await expect(page.getByText('Nothing was open')).toBeVisible();
  await show('Received, not invoiced');
  await expect(rowsOf(page, 'Open balances')).toHaveText([/€900.00/]);

  await show('Waiting');
  await expect(rowsOf(page, 'Waiting longest')).toHaveText([/Slow saws.*Fay Finance/]);
  await expectAccessibleInBothModes(page);
  await show('For the books');
  await expect(page.getByRole('heading', { name: 'Payments and refunds' })).toBeVisible();
  await expectAccessibleInBothModes(page);
  expect(await exported(page, 'Export invoices')).toContain('"R-7"');

  await page.getByRole('link', { name: 'Open invoices' }).click();
  await expect(rowsOf(page, 'Open invoices')).toHaveText([/R-7/]);
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('the overview says who is away and until when, and where a second signer is missing', async ({
  page,
  company,
}) => {
  const { admin, approver, hire, selected, day } = company;
  const junior = await hire('Jo Junior', ['final_approver'], { approvalLimit: '100' });
  await admin.company.update({ secondApprovalAbove: '2000' });
  await selected({ request: { title: 'Drill' } });
  await selected({ request: { title: 'Lathe' }, offer: { amount: '3000' } });
  await approver.delegations.create({ toUserId: junior.id, startsOn: day(), endsOn: day(3) });

  await openConsole(page, company, admin);
  await expect(page.getByRole('list', { name: 'Needs attention' }).getByRole('listitem')).toHaveText([
    /Drill, waits for someone who is away.*Aron Approver is away until/,
    /Lathe, is stuck.*only Aron Approver can sign/,
  ]);
  await expect(rowsOf(page, 'Waiting longest')).toHaveText([
    /Drill.*Aron ApproverAway until/,
    /Lathe.*Needs an administrator/,
  ]);
});
