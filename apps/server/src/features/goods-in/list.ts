import {
  expectedDelivery,
  fold,
  type ExpectedDelivery,
  type ExpectedDeliveryQuery,
  type Page,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import { groupBy } from '../../platform/collections';
import type { Database } from '../../platform/database/database';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { t } from '../../platform/messages';
import { inTurns, ITEMS_PER_TURN } from '../../platform/turns';
import { readPurchases } from '../../purchases/store/load-many';

const hasArrivals = sql<boolean>`(select count(*) from deliveries join "deliveryLines" as lines
  on lines."requestSeq" = deliveries."requestSeq" and "deliveryId" = deliveries.id
  where deliveries."requestSeq" = requests.seq and "voidedAt" is null and "receivedQty" <> '0') > 0`;

interface Batch {
  arrived?: boolean;
  before: number;
  limit: number;
}

/** The `seq` of the newest orders. Each scan follows one index and stops at the limit. */
async function nextOrders(db: Database, { arrived, before, limit }: Batch): Promise<number[]> {
  // With `=`, or ordered by `seq` alone, PostgreSQL may scan all requests in the hope of an early match.
  const scan = (column: 'reach' | 'orderProgress', value: string) =>
    db.query
      .selectFrom('requests')
      .select('seq')
      .where(sql.ref(column), 'in', [value, value])
      .where('seq', '<', before)
      .orderBy(column, 'desc')
      .orderBy('seq', 'desc')
      .limit(limit);
  const rows = arrived
    ? await scan('reach', 'approved').where(hasArrivals).execute()
    : [
        ...(await scan('orderProgress', 'not_ordered').execute()),
        ...(await scan('orderProgress', 'on_its_way').execute()),
      ];
  return rows
    .map(({ seq }) => seq)
    .sort((a, b) => b - a)
    .slice(0, limit);
}

/** Looks only at what the list shows, so that a search gives away no title or invoice number. */
async function keepMatches(db: Database, seqs: number[], query: string): Promise<number[]> {
  const orders = await db.query
    .selectFrom('requests')
    .innerJoin('suppliers', 'suppliers.id', 'selectedSupplierId')
    .select(['seq', sql<string>`number || ' ' || name`.as('text')])
    .where('seq', 'in', seqs)
    .execute();
  const lines = await db.query
    .selectFrom('requestLines')
    .select(['requestSeq as seq', 'description as text'])
    .where('requestSeq', 'in', seqs)
    .execute();
  const parts = groupBy([...orders, ...lines], ({ seq }) => seq);
  const textOf = (seq: number) => fold((parts.get(seq) ?? []).map(({ text }) => text).join(' '));
  const words = fold(query).split(' ');
  return seqs.filter((seq) => words.every((word) => textOf(seq).includes(word)));
}

async function* allBatches(db: Database, first: Batch): AsyncGenerator<number[]> {
  let before: number | undefined = first.before;
  while (before !== undefined) {
    const seqs = await nextOrders(db, { ...first, before });
    if (seqs.length > 0) yield seqs;
    before = seqs[first.limit - 1];
  }
}

/** More than the page holds, if there are more. */
async function findOrders(db: Database, query: ExpectedDeliveryQuery): Promise<number[]> {
  const { q, arrived, limit } = query;
  const before = readCursor(query, sequence) ?? Number.MAX_SAFE_INTEGER;
  if (!q) return nextOrders(db, { arrived, before, limit: limit + 1 });

  const matches: number[] = [];
  for await (const seqs of inTurns(allBatches(db, { arrived, before, limit: ITEMS_PER_TURN }))) {
    matches.push(...(await keepMatches(db, seqs, q)));
    if (matches.length > limit) break;
  }
  return matches;
}

export async function listExpectedDeliveries(
  db: Database,
  { person, company }: Caller,
  query: ExpectedDeliveryQuery,
): Promise<Page<ExpectedDelivery>> {
  const { items: seqs, nextCursor } = toPage(
    await findOrders(db, query),
    query,
    (seq) => seq,
    (seq) => seq,
  );
  if (seqs.length === 0) return { items: [], nextCursor };

  const rows = await db.query
    .selectFrom('requests')
    .selectAll()
    .where('seq', 'in', seqs)
    .orderBy('seq', 'desc')
    .execute();
  const items: ExpectedDelivery[] = [];
  for await (const { load } of inTurns(await readPurchases(db, rows, company)))
    items.push(expectedDelivery({ ...load(), actor: person, t }));
  return { items, nextCursor };
}
