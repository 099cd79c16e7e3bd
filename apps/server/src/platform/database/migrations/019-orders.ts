import { sql, type Kysely } from 'kysely';
import type { Migration, Reference } from './tools';

const ofRequest = { requestSeq: 'number -> requests.seq', position: 'number' } as const;
const keyedById = { key: ['requestSeq', 'id'], unique: ['id'] };

const inSameRequest = (column: string, table: string): Reference => ({
  columns: ['requestSeq', column],
  table,
  key: keyedById.key,
});

/** A table with a row for some of the request's lines under each row of its parent. */
const linesOf = (parent: string, parentId: string) => ({
  key: ['requestSeq', parentId, 'lineId'],
  references: [inSameRequest(parentId, parent), inSameRequest('lineId', 'requestLines')],
});

/** Orders that were placed are at their first revision. Their suppliers were never asked to confirm. */
async function describeStoredOrders(db: Kysely<unknown>): Promise<void> {
  const statements = [
    sql`update signatures set "linkedTotal" = amount`,
    sql`update orders set revision = 1, "sentRevision" = 1 where "placedOn" is not null`,
    sql`update requests set "goodsDueOn" = figures."dueOn", "orderProgress" = case
        when stage <> 'delivery'
          or exists (select 1 from orders where orders."requestSeq" = seq and "placedOn" is not null)
          or exists (select 1 from deliveries where deliveries."requestSeq" = seq and "voidedAt" is null)
        then 'on_its_way' else 'not_ordered' end
      from figures where figures."requestSeq" = seq
        and (stage = 'delivery' or "deliveryReopened" = 1 and figures."deliveredOn" is null)`,
  ];
  for (const statement of statements) await statement.execute(db);
}

export const orders: Migration = async ({ addColumn, addIndex, createTable, convert }) => {
  await addColumn('offers', 'hasLines', 'bit', 0);
  await createTable('offerLines', {
    columns: { ...ofRequest, offerId: 'text', lineId: 'text', quantity: 'text', unitPrice: 'text' },
    ...linesOf('offers', 'offerId'),
    indexes: ['requestSeq, lineId'],
  });

  await createTable('orderChanges', {
    columns: {
      ...ofRequest,
      id: 'text',
      amount: 'number',
      recoverableTax: 'number?',
      comment: 'text',
      proposedBy: 'text -> users.id',
      proposedAt: 'number',
      needsApproval: 'bit',
      status: 'text',
      appliedOn: 'text?',
    },
    ...keyedById,
    checks: ['amount > 0'],
  });
  await createTable('orderChangeLines', {
    columns: { ...ofRequest, changeId: 'text', lineId: 'text', quantity: 'text', unitPrice: 'text?' },
    ...linesOf('orderChanges', 'changeId'),
  });

  await createTable('returns', {
    columns: {
      ...ofRequest,
      id: 'text',
      recordedBy: 'text -> users.id',
      recordedAt: 'number',
      voidedAt: 'number?',
      returnedOn: 'text',
      replacement: 'bit',
      comment: 'text',
    },
    ...keyedById,
  });
  await createTable('returnLines', {
    columns: { ...ofRequest, returnId: 'text', lineId: 'text', quantity: 'text', awaitedQty: 'text' },
    ...linesOf('returns', 'returnId'),
  });
  await addColumn('deliveries', 'isReplacement', 'bit', 0);
  await addColumn('signatures', 'linkedTotal', 'number', 0);

  for (const column of ['revision', 'sentRevision']) await addColumn('orders', column, 'number', 0);
  for (const column of ['confirmationAskedOn', 'confirmedDeliveryOn', 'supplierProblem'])
    await addColumn('orders', column, 'text?');

  for (const column of ['hasOrderChanges', 'hasReturns']) await addColumn('requests', column, 'bit', 0);
  for (const column of ['groupId', 'countsAs', 'reorderId', 'orderEndedOn', 'orderProgress', 'goodsDueOn'])
    await addColumn('requests', column, 'text?');
  await convert(describeStoredOrders);
  await addIndex('requests', 'groupId where "groupId" is not null');
  await addIndex('requests', 'orderProgress, seq where "orderProgress" is not null');
};
