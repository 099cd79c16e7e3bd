import { formatDay } from '@countersign/core';
import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { BECAUSE } from '../support/stories';
import { inspect, openSheet } from './inspection';
import { pullSheetDown, storedText } from './steps';

const group = ({ page }, name) => page.getByRole('group', { name });

test('someone who is away names a deputy, who then decides for them', async ({ company, openApp }) => {
  const deputy = await company.hire('Dana Deputy', ['pre_approver'], { department: 'Office' });
  const request = await company.submitted();
  const hugo = await openApp(company.head, '/profile', SMALL);
  await hugo.press(/^I’m away/);
  await hugo.sheet.press('Save absence');
  await hugo.sheet.sees('Choose the last day', 'Choose a deputy');
  await hugo.sheet.fill({ 'Last day': company.day(7) });
  await openSheet(hugo, 'Deputy');
  await expect(hugo.sheet.button(/ · /)).toHaveText(['Dana DeputyOffice · Pre-approver']);
  await hugo.sheet.press(/^Dana/);
  await inspect(hugo, 'I’m away');
  await hugo.finish('Save absence');
  await hugo.sees('Dana Deputy stands in for you');

  await openSheet(hugo, /^Mail/, 'Mail');
  await hugo.sheet.choose('Daily only');
  await hugo.finish('Save');
  expect(await company.head.notifications.mailChoice()).toEqual({ timing: 'daily' });
  await inspect(hugo, 'Profile with a deputy');

  const dana = await openApp(deputy, pathOf(request));
  await dana.sees('With you for Hugo Head');
  await dana.press('Pre-approve');
  await dana.sheet.sees('recorded as “Dana Deputy for Hugo Head”');
  await dana.confirm('Pre-approve');
  await expect(dana.timeline.filter({ hasText: 'Pre-approved' })).toContainText('Dana Deputy for Hugo Head');
  await dana.press('Back');
  await dana.openTab('Profile');
  await dana.sees('You stand in for Hugo Head');

  await hugo.press(/^End Dana/);
  await hugo.finish('End cover');
  await hugo.seesNo('stands in for you');
  await dana.seesNo('You stand in for Hugo Head');
});

test('a request names who can act, and says until when the only one of them is away', async ({ company, openApp }) => {
  const { approver, hire, selected, day } = company;
  const signer = (name, approvalLimit) => hire(name, ['final_approver'], { approvalLimit });
  const [junior] = [await signer('Jo Junior', '500'), await signer('Kim Low', '100'), await signer('Lee Low', '100')];
  const request = await selected({ offer: { amount: '100' } });
  const rita = await openApp(company.requester, pathOf(request), SMALL);
  await rita.sees('With Aron Approver, Jo Junior or 2 others');

  await company.admin.users.update(junior.id, { active: false });
  await rita.sees('With Aron Approver, Kim Low or Lee Low');

  await company.admin.users.update(junior.id, { active: true });
  await approver.delegations.create({ toUserId: junior.id, startsOn: day(), endsOn: day(3) });
  const aron = await openApp(approver, pathOf(await selected()), SMALL);
  await aron.sees(`Aron Approver is away until ${formatDay(day(3))}`, 'With you');
  await inspect(aron, 'A request that waits for someone who is away');
});

test('two people sign, with the budget and the warnings before them', async ({ company, openApp }) => {
  await company.admin.company.update({ secondApprovalAbove: '1100' });
  await company.admin.costCentres.create({ code: 'WS', name: 'Benches', department: 'Workshop', budget: '2000' });
  const second = await company.hire('Sam Second', ['final_approver'], { approvalLimit: '9000' });
  await company.pay(await company.invoiced(), '400');
  const request = await company.selected({ offer: { amount: '1200' } });

  const aron = await openApp(company.approver, '/', SMALL);
  await aron.sees('Workshop budget', '50% used', '€1,000.00 left of €2,000.00');
  await inspect(aron, 'Home with a budget');
  await aron.press('Final approval: 1 waiting');
  await aron.press(new RegExp(request.number));
  await expect(group(aron, 'Benches budget')).toContainText(
    'Spent€400.00Committed€600.00This request€1,200.00Over by€200.00',
  );
  await expect(group(aron, 'Two signatures needed')).toContainText('You, Sam Second');
  await aron.button(/20% above estimate.*Over budget/).press('Enter');
  await aron.sees('The offer costs €1,200.00, against an estimate of €1,000.00.');
  await inspect(aron, 'The detail with warnings');

  await openSheet(aron, 'Final approve', 'Give the first signature?');
  await aron.sheet.sees('Benches is €200.00 over its budget');
  await aron.sheet.seesNo(/approved/i);
  await aron.confirm('Sign');
  await aron.sees('It now waits for a second signature', 'With Sam Second');
  await expect(aron.button('Final approve')).toBeDisabled();
  const signed = (await second.requests.get(request.id)).timeline.at(-1);
  expect(signed.kind).toBe('first_signed');
  expect(signed.warnings.map(({ code }) => code)).toEqual(expect.arrayContaining(['above_estimate', 'over_budget']));

  const sam = await openApp(second, pathOf(request));
  await expect(group(sam, 'Two signatures needed')).toContainText(/1 of 2.*Aron ApproverSigned/);
  await sam.press('Final approve');
  await sam.sheet.sees('Aron Approver has signed');
  await sam.confirm('Final approve');
  await sam.isAtStage('Delivery');

  const overrun = await company.invoice(await second.requests.get(request.id), '1500');
  await sam.press('Accept overrun');
  await sam.sheet.sees('Payments stay held', 'Benches is €500.00 over its budget');
  await sam.confirm('Sign', 'Freight was agreed');
  await expect(group(sam, 'Two signatures needed')).toContainText('Aron ApproverCan give the second');
  await company.approver.requests.acceptOverrun(await second.requests.get(overrun.id), BECAUSE);
  await sam.seesNo('Two signatures needed');
});

test('a warning leads to the other request and back, and what has no rate is set apart', async ({
  company,
  openApp,
}) => {
  await company.admin.costCentres.create({ code: 'WS', name: 'Benches', budget: '2000' });
  const dollars = { request: { currency: 'USD' } };
  const twin = await company.preApproved(dollars);
  const hugo = await openApp(company.head, pathOf(await company.submitted(dollars)));
  await hugo.sees('USD has no exchange rate', 'for lack of a rate: US$2,000.00 undecided');

  await hugo.press('Reject');
  await hugo.sheet.fill({ 'Comment (required)': 'Ordered already' });
  await pullSheetDown(hugo);
  await hugo.sheet.press('Keep editing');
  await hugo.finish(`Open ${twin.number}`);
  await expect(hugo.heading(twin.number)).toBeVisible();
  await hugo.press('Back');
  await hugo.finish('Reject');
  await hugo.sees('Rejected by Hugo Head. Ordered already');
});

test('answers that a build with other shapes has stored are dropped', async ({ company, openApp }) => {
  const request = await company.submitted();
  const { page, ...hugo } = await openApp(company.head, pathOf(request));
  await expect.poll(() => storedText({ page })).toContain('The old ones slip');
  await page.route(`${company.url}${pathOf(request)}`, () => undefined);
  await page.reload();
  await hugo.sees('The old ones slip');

  await page.goto(`${company.url}/health`);
  await page.evaluate(async (key) => {
    const resultOf = (call) => new Promise((resolve) => (call.onsuccess = () => resolve(call.result)));
    const change = (await resultOf(indexedDB.open('countersign'))).transaction('records', 'readwrite');
    const records = change.objectStore('records');
    records.put((await resultOf(records.get(key))).replaceAll('warnings', 'cautions'), key);
    await new Promise((resolve) => (change.oncomplete = resolve));
  }, `cache/${company.head.id}`);
  await page.unrouteAll();
  await hugo.visit(pathOf(request));
  await hugo.sees('The old ones slip');
});
