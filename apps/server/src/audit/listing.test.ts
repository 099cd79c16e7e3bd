import { expect, test } from 'vitest';
import { startCompany } from '../../../../test/support/server';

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

  for (const q of ['BURO', '%']) expect(departments(await admin.company.audit({ q }))).toEqual(['Stores', 'Büro 100%']);
  expect((await admin.company.audit({ q: 'VENDOR  2099' })).items).toMatchObject([{ subjectName: 'Vendor 2099' }]);
  expect((await admin.company.audit({ q: 'department' })).items).toEqual([]);
  expect((await admin.company.audit({ subject: 'company' })).items).toMatchObject([{ before: null }]);

  const first = await admin.company.audit({ subjectId: buyer.id, limit: 2 });
  const second = await admin.company.audit({ subjectId: buyer.id, limit: 2, cursor: first.nextCursor });
  expect([departments(first), departments(second), second.nextCursor]).toEqual([
    ['Stores', 'Büro 100%'],
    ['Workshop'],
    null,
  ]);
});
