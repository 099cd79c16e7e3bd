import { expect } from '@playwright/test';
import { pathOf, SMALL, test } from '../support/app';
import { inspect, openSheet, peek } from './inspection';
import { addLine } from './steps';

const APPROVE = { outcome: 'approved' };

test('software waits for the budget’s owner and for IT, who are asked again when it costs more', async ({
  company,
  openApp,
}) => {
  const { admin, requester, head, buyer, approver, hire, day } = company;
  const mona = await hire('Mona Marsh', ['requester'], { department: 'Marketing' });
  const ivo = await hire('Ivo Ito', ['buyer', 'final_approver'], { department: 'IT', approvalLimit: null });
  await admin.costCentres.create({ code: 'MKT', name: 'Marketing', ownerId: mona.id });
  const software = await admin.categories.create({ name: 'Software' });
  await admin.reviewRules.create({ name: 'IT check', reviewerIds: [ivo.id], categoryId: software.id, above: '500' });

  const rita = await openApp(requester, '/requests/new');
  await rita.pick('Cost centre', 'MKT');
  await addLine(rita, 'Design suite', '3', '300');
  await rita.press('Submit');
  await rita.sees('Choose a category', 'It goes to Hugo Head. It is then reviewed by Mona Marsh (MKT).');
  await rita.pick('Category', 'Software');
  await rita.sees('reviewed by Mona Marsh (MKT) and Ivo Ito (IT check).');
  await rita.press('Submit');
  await rita.sees('cost centre MKT · Software');

  const [submitted] = (await requester.requests.list()).items;
  const latest = () => admin.requests.get(submitted.id);
  await head.requests.decide(submitted, APPROVE);
  await rita.sees('Waits for Mona Marsh', '2 reviews are open');

  const owner = await openApp(mona, pathOf(submitted), SMALL);
  await owner.sees('your review is needed', '3 pcs × €300.00');
  await openSheet(owner, 'Approve review', 'Approve this review?');
  await owner.confirm('Approve review');
  await owner.sees('Approved by Mona Marsh at €900.00', 'Mona Marsh · Owner of MKT · €900.00');

  const it = await openApp(ivo, pathOf(submitted));
  await expect(it.button(/^(Approve review|Return|Reject|Add offer)$/)).toHaveText([/Return/, /Approve review/]);
  await it.press('More actions');
  await expect(it.sheet.button(/^(Return|Add offer)/)).toHaveText([/Add offer/]);
  await it.finish('Close');
  await it.decide('Approve review');

  const offered = await company.offer(await latest(), { amount: '1000' });
  await approver.requests.selectOffer(offered, { offerId: offered.offers[0].id });
  await owner.sees('Asked again, since it now costs over 10% more than the €900.00 that Mona Marsh approved.');
  await inspect(owner, 'A review that is asked again');
  for (const reviewer of [mona, ivo]) await reviewer.requests.review(await latest(), APPROVE);
  const approved = await approver.requests.decide(await latest(), APPROVE);

  await buyer.requests.changeOrder(approved, { amount: '1300', comment: 'The price went up' });
  await it.sees('The price went up');
  await it.press('Approve review');
  await it.sheet.sees('Agree to this change?', '€300.00 more');
  await it.finish('Go back');
  await it.decide('Reject change', 'Stay with the old plan');
  await it.sees('Change rejected');
  expect(await latest()).toMatchObject({ status: 'approved', total: { amount: '1000.00' } });

  await owner.visit('/profile');
  await owner.press(/^I’m away/);
  await owner.sheet.fill({ 'Last day': day(5) });
  await owner.sheet.press('Deputy');
  await owner.sheet.press(/^Fay Finance/);
  await owner.sheet.sees('Stands in as Reviewer');
  await owner.finish('Save absence');
  await owner.sees('Fay Finance stands in for you');
  await owner.press(/^Company/);
  await peek(owner, 'Who reviews what');
});
