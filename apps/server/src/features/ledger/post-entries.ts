import { missingPostings, type Day } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import { bit, type Row } from '../../platform/database/tables';
import { batchesOf } from '../../platform/event-loop-turns';
import { readMoneyEntries } from '../../purchases/store/money-entries';

const REQUESTS_PER_BATCH = 100;
/** A batch looks this far for requests with work, so that it is short even where there are none. */
const REQUESTS_LOOKED_AT = 2000;

/** A condition on `requests`: its entries may have changed since they were last posted, or exported. */
export const mayLack = (what: 'postings' | 'exports') =>
  sql<boolean>`not exists (select 1 from "postedRequests" as done where done."requestSeq" = requests.seq
    and done."timelineLength" = requests."timelineLength" ${what === 'exports' ? sql`and exported = 1` : sql``})`;

/** The next approved requests that meet a condition. `reachedSeq` is null if no request comes after them. */
export async function nextRequests(db: Database, after: number, condition: RawBuilder<boolean>) {
  const end = after + REQUESTS_LOOKED_AT;
  const requests = await db.query
    .selectFrom('requests')
    .crossJoin('figures')
    .crossJoin('suppliers')
    .whereRef('figures.requestSeq', '=', 'seq')
    .whereRef('suppliers.id', '=', 'figures.supplierId')
    .where('seq', '>', after)
    .where('seq', '<=', end)
    .where('figures.approvedOn', 'is not', null)
    .where(condition)
    .select(['seq', 'number', 'title', 'costCentre', 'timelineLength', 'figures.currency', 'rate'])
    .select(['suppliers.id as supplierId', 'suppliers.name as supplierName', 'creditorNumber'])
    .orderBy('seq')
    .limit(REQUESTS_PER_BATCH)
    .execute();
  const lastOfFullBatch = requests[REQUESTS_PER_BATCH - 1];
  if (lastOfFullBatch) return { requests, reachedSeq: lastOfFullBatch.seq };
  const later = await db.query.selectFrom('requests').select('seq').where('seq', '>', end).limit(1).execute();
  return { requests, reachedSeq: later.length > 0 ? end : null };
}

export type BatchedRequest = Awaited<ReturnType<typeof nextRequests>>['requests'][number];

/** Posts whatever is missing up to a day, and gives each request with its entries and all its postings. */
export async function postEntries(db: Database, requests: BatchedRequest[], through: Day, closedThrough: Day | null) {
  if (requests.length === 0) return [];
  const entriesOf = await readMoneyEntries(
    db,
    requests.map(({ seq }) => seq),
  );
  const added: Row<'postings'>[] = [];
  const results = requests.map((request) => {
    const { invoices, payments, posted } = entriesOf(request);
    const missing = [...invoices, ...payments].flatMap((entry) => missingPostings(entry, posted, closedThrough));
    const due = missing.filter(({ postedOn }) => postedOn <= through);
    for (const [index, posting] of due.entries())
      added.push({
        ...posting,
        reversal: bit(posting.reversal),
        requestSeq: request.seq,
        position: posted.length + index,
      });
    return { ...request, invoices, payments, posted: [...posted, ...due], allPosted: due.length === missing.length };
  });
  for (const rows of batchesOf(added)) await db.query.insertInto('postings').values(rows).execute();
  return results;
}

export type PostedRequest = Awaited<ReturnType<typeof postEntries>>[number];

/** Lets later batches pass over the requests that have nothing left to post, until they change. */
export async function notePosted(db: Database, requests: (PostedRequest & { exported: boolean })[]): Promise<void> {
  const rows = requests
    .filter(({ allPosted }) => allPosted)
    .map(({ seq, timelineLength, exported }) => ({ requestSeq: seq, timelineLength, exported: bit(exported) }));
  if (rows.length === 0) return;
  await db.query
    .insertInto('postedRequests')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('requestSeq')
        .doUpdateSet((eb) => ({
          timelineLength: eb.ref('excluded.timelineLength'),
          exported: eb.ref('excluded.exported'),
        }))
        // A closing does not undo the note that an unchanged request was exported.
        .where(sql<boolean>`excluded.exported = 1 or excluded."timelineLength" <> "postedRequests"."timelineLength"`),
    )
    .execute();
}
