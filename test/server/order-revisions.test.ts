import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { verifyRequests } from '../../apps/server/src/operations/verify/requests';
import { openInstallation } from '../../apps/server/src/wiring/installation';
import { readDocument } from '../support/documents';
import { FIRST_MIGRATIONS, restored } from '../support/first-release';
import { approvedWithPrices } from '../support/priced-order';
import { startInstallation } from '../support/server';
import { withSession } from '../support/signing-in';
import { BECAUSE, startStory } from '../support/stories';

async function faultsOf(services) {
  const faults = [];
  await verifyRequests({ ...services, report: (_, fault) => faults.push(fault), progress() {} }, []);
  return faults;
}

const edit = (revision, from, to) =>
  `update "orderRevisions" set document = replace(document, '${from}', '${to}') where revision = ${revision}`;

const TAMPERINGS = {
  [edit(1, '952.00', '9.00')]: 'revision 1 of its order has another total than the timeline says',
  [edit(2, '"25.5"', '"2"')]: 'revision 2 of its order has other lines or prices than the timeline says',
  [edit(2, 'Birch', 'Eve')]: 'revision 2 of its order has a name that its supplier or the company never had',
  [edit(1, '03-17', '03-19')]: 'revision 1 of its order has other terms than were recorded',
  [edit(3, 'Gate 2', 'Gate 9')]: 'revision 3 of its order has other terms than were recorded',
  'delete from "orderRevisions" where revision = 2':
    'revision 2 of its order is in the timeline, but its document is missing',
  'insert into "orderRevisions" select "requestSeq", 4, document from "orderRevisions" where revision = 3':
    'revision 4 of its order is not in the timeline',
};

test('verify compares each revision of an order with the timeline', async () => {
  const story = await startStory();
  const { admin, buyer, supplier, services, day } = story;
  const { db } = services;
  let request = await buyer.requests.markOrdered(await approvedWithPrices(story), { deliverTo: 'Gate 2' });
  await admin.suppliers.update(supplier.id, { name: 'Birch Group' });
  await admin.company.update({ name: 'Newgate' });
  request = await buyer.requests.updateOrder(request, { deliverBy: day(9) });
  await buyer.requests.changeOrder(request, { amount: '900', ...BECAUSE });
  expect(await faultsOf(services)).toEqual([]);

  const intact = await db.query.selectFrom('orderRevisions').selectAll().execute();
  for (const [statement, fault] of Object.entries(TAMPERINGS)) {
    await db.write(() => sql.raw(statement).execute(db.query));
    expect(await faultsOf(services)).toEqual([fault]);
    await db.write(async () => {
      await db.query.deleteFrom('orderRevisions').execute();
      await db.query.insertInto('orderRevisions').values(intact).execute();
    });
  }
});

test('orders that the first release placed are fixed as they stand at the upgrade', async () => {
  const { settings } = await restored(FIRST_MIGRATIONS);
  const { db, fileStore, secretKey } = await openInstallation(settings, pino({ level: 'error' }));
  const installation = await startInstallation({ db, fileStore, secretKey });
  const admins = db.query.selectFrom('users').selectAll().where('roles', 'like', '%admin%');
  const admin = await withSession(installation, await admins.executeTakeFirst());
  const placed = await db.query
    .selectFrom('orders')
    .innerJoin('requests', 'seq', 'requestSeq')
    .select('id')
    .where('placedOn', 'is not', null)
    .executeTakeFirstOrThrow();
  const { supplier, lines, timeline } = await admin.requests.get(placed.id);

  await admin.suppliers.update(supplier.id, { name: 'Renamed Supplies' });
  await admin.company.update({ name: 'Renamed Works' });
  const { text } = await readDocument(admin, placed, 'order');
  const buyer = timeline.findLast(({ kind }) => kind === 'order_sent' || kind === 'order_placed').actor;
  for (const part of [supplier.name, `Your contact ${buyer.name}`, lines[0].description]) expect(text).toContain(part);
  expect(text).not.toMatch(/Renamed|Not sent/);
  expect(await faultsOf(installation.services)).toEqual([]);
});
