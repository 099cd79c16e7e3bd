import { expect, test } from 'vitest';
import { startCompany } from '../../../../../test/support/server';

/** Two at a time, in both directions, so that every tie straddles a page somewhere. */
async function expectOrder(records, query, field, expected) {
  for (const order of ['asc', 'desc']) {
    const seen = [];
    let cursor;
    do {
      const page = await records.list({ ...query, order, cursor, limit: 2, total: true });
      expect(page.total).toBe(expected.length);
      seen.push(...page.items.map((item) => item[field]));
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen, `${query.sort} ${order}`).toEqual(order === 'asc' ? expected : expected.toReversed());
  }
}

test('people sort by name, department and the worth of their limit', async () => {
  const { admin } = await startCompany();
  await admin.exchangeRates.set('JPY', { rate: '163.7' });
  const people = [
    ['Åsa', 'sales', null, 'EUR'],
    ['Bo', 'études', '1000000', 'JPY'],
    ['cy', 'Sales', '7000', 'EUR'],
    ['Di', '', '6000', 'EUR'],
    ['Ed', 'ÉTUDES', '9000', 'CHF'],
  ];
  for (const [index, [name, department, approvalLimit, currency]] of people.entries())
    await admin.users.create({
      name,
      department,
      approvalLimit,
      currency,
      email: `${index}@sorted.test`,
      roles: ['final_approver'],
    });
  await admin.users.create({ name: 'Flo', email: 'flo@sorted.test', approvalLimit: null, active: false });

  const q = 'sorted.test';
  await expectOrder(admin.users, { q }, 'name', ['Åsa', 'Bo', 'cy', 'Di', 'Ed', 'Flo']);
  await expectOrder(admin.users, { q, sort: 'department', active: true }, 'name', ['Di', 'Bo', 'Ed', 'Åsa', 'cy']);
  await expectOrder(admin.users, { q, sort: 'approvalLimit' }, 'name', ['Flo', 'Ed', 'Di', 'Bo', 'cy', 'Åsa']);

  const { nextCursor } = await admin.users.list({ sort: 'department', limit: 1 });
  for (const query of [{ sort: 'phone' }, { sort: 'approvalLimit', cursor: nextCursor }, { cursor: nextCursor }])
    await expect(admin.users.list(query)).rejects.toMatchObject({ status: 422 });
});

test('suppliers sort by score, and each has its means by criterion', async () => {
  const { admin, buyer, supplier, paid } = await startCompany();
  const [ash, cedar] = [
    await admin.suppliers.create({ name: 'Ash', category: 'Wood' }),
    await admin.suppliers.create({ name: 'Cedar', category: 'Öle' }),
  ];
  const evaluate = async ({ id }, [quality, timeliness, price, communication]) =>
    buyer.requests.evaluate(await paid({ offer: { supplierId: id } }), { quality, timeliness, price, communication });
  await evaluate(supplier, [5, 1, 3, 2]);
  await evaluate(supplier, [4, 1, 4, 2]);
  await evaluate(ash, [4, 4, 4, 5]);
  await admin.suppliers.update(supplier.id, { taxNumber: 'DE999' });

  await expectOrder(admin.suppliers, { sort: 'avgScore' }, 'name', ['Cedar', supplier.name, 'Ash']);
  await expectOrder(admin.suppliers, { sort: 'category' }, 'name', [supplier.name, 'Cedar', 'Ash']);
  expect(await admin.suppliers.scores(supplier.id)).toEqual({
    quality: '4.5',
    timeliness: '1.0',
    price: '3.5',
    communication: '2.0',
  });
  expect(Object.values(await admin.suppliers.scores(cedar.id))).toEqual([null, null, null, null]);
});

test('cost centres and rates sort, and the order gives no budget away', async () => {
  const { admin, requester } = await startCompany();
  for (const [code, name, budget, department] of [
    ['A', 'Yard', '900', 'бюро'],
    ['B', 'stores', null, 'Склад'],
    ['C', 'Łódź', '80', null],
  ])
    await admin.costCentres.create({ code, name, budget, department });
  await expectOrder(admin.costCentres, { sort: 'department' }, 'code', ['C', 'A', 'B']);
  await expectOrder(admin.costCentres, { sort: 'budget' }, 'code', ['B', 'C', 'A']);
  await expectOrder(admin.costCentres, { sort: 'name' }, 'code', ['C', 'B', 'A']);
  await expectOrder(requester.costCentres, { sort: 'budget' }, 'code', ['A', 'B', 'C']);
  const [{ id }] = (await admin.costCentres.list()).items;
  expect(await admin.costCentres.get(id)).toMatchObject({ budget: '900.00' });
  expect(await requester.costCentres.get(id)).toMatchObject({ budget: null });

  for (const [currency, rate] of Object.entries({ USD: '1.1', JPY: '163', CAD: '1.5', DKK: '7.46' }))
    await admin.exchangeRates.set(currency, { rate });
  await expectOrder(admin.exchangeRates, { sort: 'rate' }, 'currency', ['USD', 'CAD', 'DKK', 'JPY']);
  await expectOrder(admin.exchangeRates, { q: 'dollar' }, 'currency', ['CAD', 'USD']);
});
