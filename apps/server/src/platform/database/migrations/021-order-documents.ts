import { toAmount, toDecimal } from '@countersign/core';
import type { Kysely } from 'kysely';
import { groupBy } from '../../collections';
import { batchesOf } from '../tables/batches';
import type { Migration } from './tools';

interface Part {
  requestSeq: number;
  position: number;
}

interface Schema {
  company: { name: string; address: string };
  users: { id: string; name: string; email: string; officer: number; active: number };
  suppliers: { id: string; name: string; email: string | null; taxNumber: string };
  requests: { seq: number; number: string; title: string; selectedOfferId: string | null };
  requestLines: Part & { id: string; description: string; quantity: string; unit: string };
  offers: Part & {
    id: string;
    supplierId: string;
    amount: number;
    currency: string;
    recoverableTax: number | null;
    advancePercent: string;
  };
  orders: Part & {
    deliverTo: string;
    deliverBy: string;
    paymentTerms: string;
    quoteReference: string;
    placedOn: string | null;
  };
  timeline: Part & { text: string };
  orderRevisions: { requestSeq: number; revision: number; document: string };
}

/** By request, the id of the buyer who last confirmed the terms. Users' text has its quotes escaped, so it cannot match. */
async function readBuyerIds(db: Kysely<Schema>, seqs: number[]): Promise<Map<number, string>> {
  const kinds = ['order_sent', 'order_placed', 'order_updated'];
  const rows = await db
    .selectFrom('timeline')
    .select(['requestSeq', 'text'])
    .where('requestSeq', 'in', seqs)
    .where((eb) => eb.or(kinds.map((kind) => eb('text', 'like', `%"kind":"${kind}"%`))))
    .orderBy('position')
    .execute();
  return new Map(
    rows.map(({ requestSeq, text }) => [requestSeq, (JSON.parse(text) as { actor: { id: string } }).actor.id]),
  );
}

function readOrders(db: Kysely<Schema>, seqs: number[]) {
  return db
    .selectFrom('orders')
    .innerJoin('requests', 'seq', 'orders.requestSeq')
    .innerJoin('offers', (join) =>
      join.onRef('offers.requestSeq', '=', 'seq').onRef('offers.id', '=', 'selectedOfferId'),
    )
    .innerJoin('suppliers', 'suppliers.id', 'supplierId')
    .select(['seq', 'number', 'title', 'deliverTo', 'deliverBy', 'paymentTerms', 'quoteReference', 'placedOn'])
    .select(['amount', 'offers.currency', 'recoverableTax', 'advancePercent', 'name', 'email', 'taxNumber'])
    .where('orders.requestSeq', 'in', seqs)
    .execute();
}

/** Gives each placed order the document that the earlier release would have drawn for it now. */
async function fixPlacedOrders(db: Kysely<Schema>): Promise<void> {
  const company = await db.selectFrom('company').select(['name', 'address']).executeTakeFirst();
  const roleHolders = db.selectFrom('users').where('officer', '=', 1).where('active', '=', 1);
  const people = await roleHolders.select(['id', 'name', 'email']).execute();
  const contacts = new Map(people.map(({ id, ...contact }) => [id, contact]));

  for await (const batch of batchesOf(db, 'orders', ['requestSeq'])) {
    const seqs = batch.filter(({ placedOn }) => placedOn).map(({ requestSeq }) => requestSeq);
    if (seqs.length === 0) continue;
    const buyerIds = await readBuyerIds(db, seqs);
    const lines = groupBy(
      await db.selectFrom('requestLines').selectAll().where('requestSeq', 'in', seqs).orderBy('position').execute(),
      ({ requestSeq }) => requestSeq,
    );
    const rows = (await readOrders(db, seqs)).map((order) => {
      const { seq, placedOn, amount, currency, recoverableTax, name, email, taxNumber, ...terms } = order;
      const document = {
        ...terms,
        date: placedOn,
        revision: 1,
        revisedOn: placedOn,
        replaces: null,
        company: { ...company, taxNumber: '' },
        supplier: { name, email, taxNumber, address: { street: '', postcode: '', town: '', country: '' } },
        contact: contacts.get(buyerIds.get(seq) ?? ''),
        lines: lines.get(seq)?.map(({ id, description, quantity, unit }) => ({
          lineId: id,
          description,
          quantity,
          unit,
          unitPrice: null,
        })),
        total: toAmount({ minor: amount, currency }),
        recoverableTax: recoverableTax === null ? null : toDecimal({ minor: recoverableTax, currency }),
      };
      return { requestSeq: seq, revision: 1, document: JSON.stringify(document) };
    });
    await db.insertInto('orderRevisions').values(rows).execute();
  }
}

export const orderDocuments: Migration = async ({ createTable, convert }) => {
  const requestSeq = 'number -> requests.seq';
  const revisionKey = ['requestSeq', 'revision'];
  await createTable('orderRevisions', {
    columns: { requestSeq, revision: 'number', document: 'text' },
    key: revisionKey,
  });
  await createTable('orderLinks', {
    columns: { digest: 'text', requestSeq, revision: 'number', mailedTo: 'text' },
    key: ['digest'],
    references: [{ columns: revisionKey, table: 'orderRevisions', key: revisionKey }],
    indexes: ['requestSeq, revision'],
  });
  await createTable('orderPosts', {
    columns: { requestId: 'text -> requests.id', id: 'text', at: 'number' },
    key: ['requestId', 'id'],
  });
  await createTable('cancellationMails', {
    columns: { requestSeq, id: 'text', buyerId: 'text -> users.id', mailedTo: 'text' },
    key: ['requestSeq', 'id'],
  });
  await convert(fixPlacedOrders);
};
