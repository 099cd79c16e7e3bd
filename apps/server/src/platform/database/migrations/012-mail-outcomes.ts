import type { Kysely } from 'kysely';
import type { Migration } from './tools';

interface Schema {
  requests: { seq: number; stage: string; mailingAt: number | null };
  orders: { requestSeq: number; placedOn: string | null; mailedTo: string | null };
}

/** An order that the earlier release lost while mailing it must still be found. */
async function markUnconfirmedOrders(db: Kysely<Schema>): Promise<void> {
  const unconfirmed = db
    .selectFrom('orders')
    .select('requestSeq')
    .where('placedOn', 'is not', null)
    .where('mailedTo', 'is', null);
  await db
    .updateTable('requests')
    .set({ mailingAt: 0 })
    .where('stage', '=', 'delivery')
    .where('seq', 'in', unconfirmed)
    .execute();
}

export const mailOutcomes: Migration = async ({ addColumn, addIndex, rebuildTable, convert }) => {
  await addColumn('requests', 'mailingAt', 'number?');
  await addColumn('invitations', 'mail', 'text', 'sent');
  await rebuildTable('welcomes', {
    columns: { userId: 'text -> users.id', sentAt: 'number?', mailingAt: 'number?', problem: 'text?' },
    key: ['userId'],
  });
  await convert(markUnconfirmedOrders);
  await addIndex('requests', 'mailingAt where "mailingAt" is not null');
};
