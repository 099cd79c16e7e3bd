import { expect, test } from 'vitest';
import { fileForm } from '../../../../../test/support/sample-files';
import { clientFor } from '../../../../../test/support/signing-in';
import { BECAUSE, buttons, ids, outcome, startStory, told } from '../../../../../test/support/stories';

async function startWarehouse() {
  const company = await startStory();
  const receiver = await company.hire('Wim Warehouse', ['receiver'], { department: 'Stores' });
  const expected = async (query) => ids((await receiver.goodsIn.list(query)).items);
  return { ...company, receiver, expected };
}

/** So many vices and jaws, of the 3 and 5 that were ordered. */
const arrival = ({ lines }, status, quantities, fields) => ({
  deliveredOn: '2031-03-10',
  status,
  lines: quantities.map((receivedQty, index) => ({ lineId: lines[index].id, receivedQty })),
  ...fields,
});
const vicesBack = ({ lines }, quantity, replacement) => ({
  returnedOn: '2031-03-10',
  lines: [{ lineId: lines[0].id, quantity }],
  replacement,
  comment: 'Cracked',
});

test('a receiver records and voids deliveries and returns on anyone’s order, and the requester is told', async () => {
  const { receiver, requester, approved, expected } = await startWarehouse();
  const { goodsIn } = receiver;
  const { id, number, version } = await approved();
  let [order] = (await goodsIn.list()).items;
  expect(order).toMatchObject({
    ...{ id, number, version, supplier: { name: 'Birch Supplies' }, requester: { name: 'Rita Requester' } },
    lines: [{ description: 'Vice', quantity: '3', outstandingQty: '3' }, { quantity: '5' }],
  });
  expect([await goodsIn.get(id), buttons(order)]).toEqual([order, ['record_delivery']]);

  order = await goodsIn.recordDelivery(order, arrival(order, 'partial', ['2']));
  expect([await expected(), await expected({ arrived: true })]).toEqual([[id], [id]]);
  order = await goodsIn.voidEntry(order, 'deliveries', order.deliveries[0].id, BECAUSE);
  expect(await expected({ arrived: true })).toEqual([]);
  order = await goodsIn.recordDelivery(order, arrival(order, 'complete', ['3', '5']));
  expect([await expected(), await expected({ arrived: true }), buttons(order)]).toEqual([[], [id], ['return_goods']]);
  expect((await told(requester, order)).at(-1)).toBe('Your goods are in');

  order = await goodsIn.returnGoods(order, vicesBack(order, '2', true));
  expect(order.lines[0]).toMatchObject({ receivedQty: '1', returnedQty: '2', outstandingQty: '2' });
  expect(await expected()).toEqual([id]);
  order = await goodsIn.voidEntry(order, 'returns', order.returns[0].id, BECAUSE);
  expect([await expected(), order]).toEqual([[], await goodsIn.get(id)]);
});

test('the list pages through the approved orders whose goods may come, newest first', async () => {
  const { receiver, buyer, admin, url, selected, approved, delivered, deliver, expected, passDays } =
    await startWarehouse();
  const placed = await buyer.requests.markOrdered(await approved(), {});
  const unapproved = await selected();
  const unplaced = await approved();
  const complete = await delivered();
  await buyer.requests.endOrder(await approved(), BECAUSE);
  await approved().then((request) => deliver(request, arrival(request, 'complete', ['0', '0'], BECAUSE)));
  await passDays(8);
  const newest = await buyer.requests.markOrdered(await approved(), {});

  const first = await receiver.goodsIn.list({ limit: 2 });
  const second = await receiver.goodsIn.list({ limit: 2, cursor: first.nextCursor });
  expect(first.items).toMatchObject([
    { id: newest.id, orderState: 'on_its_way' },
    { id: unplaced.id, orderState: 'not_ordered' },
  ]);
  expect(second).toMatchObject({ items: [{ id: placed.id, orderState: 'late' }], nextCursor: null });
  expect(await expected({ arrived: true })).toEqual([complete.id]);

  for (const person of [receiver, buyer])
    expect(await outcome(person.goodsIn.get(unapproved.id))).toBe('404 not_found');
  const tooEarly = receiver.goodsIn.recordDelivery(unapproved, arrival(unapproved, 'partial', ['1']));
  expect(await outcome(tooEarly)).toBe('404 not_found');

  const program = clientFor(url, (await admin.integrations.createKey({ name: 'Stock' })).key);
  expect((await program.goodsIn.list()).items).toHaveLength(3);
  expect(await program.goodsIn.get(placed.id)).toMatchObject({ number: placed.number, actions: [] });
});

test('a search finds supplier, number and items, and nothing that the role may not see', async () => {
  const { admin, approved, deliver, invoice, expected, receiver } = await startWarehouse();
  const other = await admin.suppliers.create({ name: 'Ölçü Lab' });
  const vices = await approved({ request: { title: 'Secret prototype' }, offer: { reference: 'Q-777' } });
  const lines = [{ description: 'Pipette 100%', quantity: '2', unit: 'pcs', estUnitPrice: '500' }];
  const pipettes = await approved({ request: { title: 'Not a vice', lines }, offer: { supplierId: other.id } });
  const billed = await invoice(vices, '1000', { invoiceNumber: 'RE-4711' });

  for (const q of ['birch', 'JAWS', 'vice', 'jaws birch', vices.number])
    expect(await expected({ q }), q).toEqual([vices.id]);
  for (const q of ['olcu', 'pipet', '%']) expect(await expected({ q }), q).toEqual([pipettes.id]);
  const hidden = ['secret', 'birch prototype', 'slip', 'Q-777', '4711', '1000'];
  for (const q of [...hidden, 'birch pipette']) expect(await expected({ q }), q).toEqual([]);

  const page = await receiver.goodsIn.list({ q: 'pr-', limit: 1 });
  expect([ids(page.items), await expected({ q: 'pr-', cursor: page.nextCursor })]).toEqual([[pipettes.id], [vices.id]]);

  await deliver(billed);
  expect(await expected({ q: 'jaws', arrived: true })).toEqual([vices.id]);
  for (const q of [...hidden, 'pipette']) expect(await expected({ q, arrived: true }), q).toEqual([]);
});

test('a receiver opens and deletes their own delivery note, and no other file', async () => {
  const { receiver, requester, admin, hire, approved } = await startWarehouse();
  const colleague = await hire('Cleo Colleague', ['buyer', 'receiver']);
  let order = await approved();
  const quotation = await colleague.files.upload(fileForm({ requestId: order.id }));
  await admin.users.update(colleague.id, { roles: ['receiver'] });

  const notes = [];
  for (const person of [colleague, receiver]) {
    const note = await person.files.upload(fileForm({ name: 'note.pdf' }));
    order = await person.goodsIn.recordDelivery(
      order,
      arrival(order, 'partial', ['1'], { fileIds: [note.id, quotation.id] }),
    );
    expect(order.files).toMatchObject([{ id: note.id, attachedTo: order.deliveries.at(-1).id }]);
    notes.push(note);
  }

  const statuses = (person, method) =>
    Promise.all([quotation, ...notes].map(async ({ id }) => (await person.fetch(method, `/files/${id}`)).status));
  expect(await statuses(requester, 'GET')).toEqual([200, 200, 200]);
  expect(await statuses(colleague, 'GET')).toEqual([404, 200, 404]);
  expect(await statuses(receiver, 'GET')).toEqual([404, 404, 200]);
  expect(await statuses(receiver, 'DELETE')).toEqual([404, 404, 204]);
  expect(await outcome(receiver.files.upload(fileForm({ requestId: order.id })))).toBe('404 not_found');

  await admin.users.update(colleague.id, { roles: ['requester'] });
  expect(await statuses(colleague, 'GET')).toEqual([404, 404, 404]);
});

test('a repeated call records once and shows no more, and the second of two receivers is told to reload', async () => {
  const { receiver, admin, hire, approved } = await startWarehouse();
  const order = await approved();
  const record = (person, key) => person.goodsIn.recordDelivery({ ...order, key }, arrival(order, 'partial', ['1']));

  await record(receiver, 'lost reply');
  const repeated = await record(receiver, 'lost reply');
  expect(repeated).toEqual(await receiver.goodsIn.get(order.id));
  expect(repeated.deliveries).toHaveLength(1);
  expect(await outcome(record(await hire('Cleo Colleague', ['receiver'])))).toBe('409 stale_version');

  await admin.users.update(receiver.id, { roles: ['requester'] });
  expect(await outcome(record(receiver, 'lost reply'))).toBe('404 not_found');
});

test('a receiver keeps what their other role shows, and no more', async () => {
  const { admin, requester, hire, approved } = await startWarehouse();
  await admin.users.update(requester.id, { roles: ['requester', 'receiver'] });
  const people = [
    requester,
    await hire('Fred Finance', ['finance', 'receiver']),
    await hire('Pia Pre-approver', ['pre_approver', 'receiver']),
    await hire('Olga Other', ['pre_approver', 'receiver'], { department: 'Sales' }),
    await hire('Remy Requester', ['requester', 'receiver']),
  ];

  let order = await approved();
  const totals = [];
  for (const person of people) {
    order = await person.goodsIn.recordDelivery(order, arrival(order, 'partial', ['0', '1']));
    totals.push(order.total?.amount);
  }
  expect(totals).toEqual(['1000.00', '1000.00', '1000.00', undefined, undefined]);
});
