import { expect, test } from 'vitest';
import { importing } from '../../../../../test/support/spreadsheets';
import { outcome, startStory } from '../../../../../test/support/stories';

const ADDRESS = { street: 'Birkenweg 4', postcode: '01067', town: 'Dresden', country: 'Germany' };

test('a supplier’s address is changed part by part, and the audit log names each part', async () => {
  const { admin, supplier } = await startStory();
  expect(supplier).toMatchObject({ address: { street: '', postcode: '', town: '', country: '' }, paymentDays: null });

  await admin.suppliers.update(supplier.id, { address: ADDRESS, paymentDays: 30 });
  const misnamed = admin.suppliers.update(supplier.id, { address: { city: 'Leipzig' } });
  expect(await outcome(misnamed)).toBe('422 invalid address.city');
  await admin.suppliers.update(supplier.id, { address: { street: 'Ulmenweg 9', country: '' } });
  expect(await admin.suppliers.get(supplier.id)).toMatchObject({
    address: { ...ADDRESS, street: 'Ulmenweg 9', country: '' },
    paymentDays: 30,
    version: 3,
  });
  const [{ before, after }] = (await admin.company.audit({ subjectId: supplier.id })).items;
  expect([before, after]).toEqual([
    { street: 'Birkenweg 4', country: 'Germany' },
    { street: 'Ulmenweg 9', country: '' },
  ]);
});

test('payment days run from 0 to 365, can be cleared, and come with the supplier’s offers', async () => {
  const { admin, supplier, offered } = await startStory();
  const set = (paymentDays) => admin.suppliers.update(supplier.id, { paymentDays });
  for (const days of [-1, 366, 1.5, 'soon']) expect(await outcome(set(days))).toBe('422 invalid paymentDays');
  for (const days of [365, null, 0]) expect(await set(days)).toMatchObject({ paymentDays: days });
  expect((await offered()).offers).toMatchObject([{ supplier: { paymentDays: 0 } }]);
});

test('an import sets the columns that it has, and leaves the rest of the address alone', async () => {
  const { admin, supplier } = await startStory();
  await admin.suppliers.update(supplier.id, { address: ADDRESS, paymentDays: 30 });
  const file = 'Vendor,City,Terms\nBirch Supplies,Leipzig,Net 30\nElm,Leeds,Due on receipt';
  expect(await importing(admin, 'suppliers', file)).toMatchObject({ created: 1, updated: 1 });
  expect(await importing(admin, 'suppliers', file)).toMatchObject({ unchanged: 2 });
  expect((await admin.suppliers.list()).items).toMatchObject([
    { address: { ...ADDRESS, town: 'Leipzig' }, paymentDays: 30 },
    { address: { street: '', town: 'Leeds' }, paymentDays: 0 },
  ]);

  await importing(admin, 'suppliers', 'Name,Postcode,Payment days\nBirch Supplies,,');
  const [{ after }] = (await admin.company.audit({ subjectId: supplier.id })).items;
  expect(after).toEqual({ postcode: '', paymentDays: null });
});

test('the company has a tax number', async () => {
  const { admin, buyer } = await startStory();
  await admin.company.update({ taxNumber: ' DE811907980 ' });
  expect(await buyer.company.get()).toMatchObject({ taxNumber: 'DE811907980' });
  expect((await admin.company.audit()).items[0]).toMatchObject({ after: { taxNumber: 'DE811907980' } });
});
