import {
  expectedDelivery,
  fold,
  groupBy,
  matchesSearch,
  type ExpectedDelivery,
  type ExpectedDeliveryQuery,
  type Page,
  type Scope,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { inTurns, ITEMS_PER_TURN } from '../../platform/event-loop-turns';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { translatorFor } from '../../platform/messages';
import { newestSeqs } from '../../purchases/listing/list-query';
import { searchFor, textMatches, type Search } from '../../purchases/listing/search';
import { readPurchases } from '../../purchases/store/load-many';

const hasArrivals = sql<boolean>`(select count(*) from deliveries join "deliveryLines" as lines
  on lines."requestSeq" = deliveries."requestSeq" and "deliveryId" = deliveries.id
  where deliveries."requestSeq" = requests.seq and "voidedAt" is null and "receivedQty" <> '0') > 0`;

const ALL_APPROVED: Scope = { personId: '', departmentKeys: [], routedTo: [], reaches: ['approved'] };

interface Batch {
  arrived?: boolean;
  search?: Search;
  before: number;
  limit: number;
}

/** These pile up over the years, so a search goes through the index. */
function arrivedOrders(db: Database, { search, before, limit }: Batch) {
  const scans = search ? { search, useSearchIndex: true, states: [] } : { states: [{}] };
  const newest = newestSeqs({ ...scans, scope: ALL_APPROVED, before, limit }, hasArrivals);
  return db.query.selectFrom('requests').select('seq').where('seq', 'in', newest).execute();
}

async function openOrders(db: Database, { search, before, limit }: Batch) {
  // With `=`, or ordered by `seq` alone, PostgreSQL may scan all requests in the hope of an early match.
  const scan = (progress: 'not_ordered' | 'on_its_way') =>
    db.query
      .selectFrom('requests')
      .select('seq')
      .where('orderProgress', 'in', [progress, progress])
      .where('seq', '<', before)
      .where(search ? textMatches(search) : sql<boolean>`true`)
      .orderBy('orderProgress', 'desc')
      .orderBy('seq', 'desc')
      .limit(limit)
      .execute();
  return [...(await scan('not_ordered')), ...(await scan('on_its_way'))];
}

/** The `seq` of the newest orders. */
async function nextOrders(db: Database, batch: Batch): Promise<number[]> {
  const rows = await (batch.arrived ? arrivedOrders : openOrders)(db, batch);
  return rows
    .map(({ seq }) => seq)
    .sort((a, b) => b - a)
    .slice(0, batch.limit);
}

/** A request's search text has its title and invoice numbers too. Only what the list shows may count as a match. */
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
  return seqs.filter((seq) => matchesSearch(textOf(seq), query));
}

async function* allBatches(db: Database, first: Batch): AsyncGenerator<number[]> {
  let before: number | undefined = first.before;
  while (before !== undefined) {
    const seqs = await nextOrders(db, { ...first, before });
    if (seqs.length > 0) yield seqs;
    before = seqs[first.limit - 1];
  }
}

/** The `seq` of the orders for one page. It returns more than `limit` if there is a next page. */
async function findOrders(db: Database, query: ExpectedDeliveryQuery): Promise<number[]> {
  const { q, arrived, limit } = query;
  const before = readCursor(query, sequence) ?? Number.MAX_SAFE_INTEGER;
  if (!q) return nextOrders(db, { arrived, before, limit: limit + 1 });

  const first = { arrived, before, limit: ITEMS_PER_TURN, search: searchFor(db, q) };
  const matches: number[] = [];
  for await (const seqs of inTurns(allBatches(db, first))) {
    matches.push(...(await keepMatches(db, seqs, q)));
    if (matches.length > limit) break;
  }
  return matches;
}

export async function listExpectedDeliveries(
  db: Database,
  { person, company, language }: Caller,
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
    items.push(expectedDelivery({ ...load(), actor: person, t: translatorFor({ language }) }));
  return { items, nextCursor };
}
