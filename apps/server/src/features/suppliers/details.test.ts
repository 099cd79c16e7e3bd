import { expect, test } from 'vitest';
import { outcome, startStory } from '../../../../../test/support/stories';

const ADDRESS = { street: 'Birkenweg 4', postcode: '01067', town: 'Dresden', country: 'Germany' };

test('a supplier’s address is changed part by part, and the audit log names each part', async () => {
  const { admin, supplier } = await startStory();
  expect(supplier).toMatchObject({ address: { street: '', postcode: '', town: '', country: '' }, paymentDays: null });

  await admin.suppliers.update(supplier.id, { address: ADDRESS, paymentDays: 30 });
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

test('the company has a tax number', async () => {
  const { admin, buyer } = await startStory();
  await admin.company.update({ taxNumber: ' DE811907980 ' });
  expect(await buyer.company.get()).toMatchObject({ taxNumber: 'DE811907980' });
  expect((await admin.company.audit()).items[0]).toMatchObject({ after: { taxNumber: 'DE811907980' } });
});
