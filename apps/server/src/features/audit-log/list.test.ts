import { expect, test } from 'vitest';
import { startCompany } from '../../../../../test/support/server';

test('the log is filtered by kind, record and words, however far back the match lies', async () => {
  const { admin, buyer } = await startCompany();
  await admin.users.update(buyer.id, { department: 'Büro 100%' });
  const file = new FormData();
  file.append(
    'file',
    new File([['Name', ...Array.from({ length: 2100 }, (_, each) => `Vendor ${each}`)].join('\n')], 'suppliers.csv'),
  );
  expect(await (await admin.fetch('POST', '/imports/suppliers', file)).json()).toMatchObject({ created: 2100 });
  await admin.users.update(buyer.id, { department: 'Stores' });
  const departments = ({ items }) => items.map(({ after }) => after.department);

  for (const q of ['BURO', '0%'])
    expect(departments(await admin.company.audit({ q }))).toEqual(['Stores', 'Büro 100%']);
  expect((await admin.company.audit({ q: 'VENDOR  2099' })).items).toMatchObject([{ subjectName: 'Vendor 2099' }]);
  expect((await admin.company.audit({ q: 'subjectName' })).items).toEqual([]);
  expect((await admin.company.audit({ subject: 'company' })).items).toMatchObject([{ before: null }]);

  const first = await admin.company.audit({ subjectId: buyer.id, limit: 2 });
  const second = await admin.company.audit({ subjectId: buyer.id, limit: 2, cursor: first.nextCursor });
  expect([departments(first), departments(second), second.nextCursor]).toEqual([
    ['Stores', 'Büro 100%'],
    ['Workshop'],
    null,
  ]);
});

test('a search finds the words that the console shows', async () => {
  const { admin, approver, buyer, finance, supplier, head, requester } = await startCompany();
  await admin.users.update(approver.id, { approvalLimit: '35000' });
  await admin.users.update(buyer.id, { approvalLimit: null });
  await admin.users.update(finance.id, { roles: ['finance', 'admin'] });
  await admin.suppliers.update(supplier.id, { active: false });
  await admin.company.update({ financialYearStartMonth: 9 });
  const days = { startsOn: '2190-03-09', endsOn: '2190-03-09' };
  await admin.delegations.create({ ...days, fromUserId: head.id, toUserId: requester.id, lendsAuthority: true });
  const found = async (q, locale) =>
    (await admin.company.audit({ q, locale })).items.map(({ subjectName }) => subjectName);

  for (const q of ['35,000', '€35,000.00', '35000', 'Approval limit: €5,000.00 → €35,000.00'])
    expect(await found(q), q).toEqual([approver.name]);
  expect(await found('35.000,00 €', 'de-DE')).toEqual([approver.name]);
  expect(await found('Unlimited')).toEqual([buyer.name]);
  expect(await found('user Administrator')).toEqual([finance.name, admin.name]);
  expect(await found('supplier deactivated')).toEqual([supplier.name]);
  expect(await found('September')).toEqual(['Aldergate Works']);
  expect(await found('9 Mar 2190')).toEqual([head.name]);
  await expect(found('35', 'not a locale')).rejects.toMatchObject({ status: 422 });
});
