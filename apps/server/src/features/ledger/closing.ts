import { checkClosing, periodsToClose, toTimestamp, type ClosedPeriod, type Day } from '@countersign/core';
import { sql } from 'kysely';
import { audit } from '../../company/audit-log';
import type { Caller } from '../../company/caller';
import { loadPerson } from '../../company/people';
import { currentSnapshot, type CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { batchesOf } from '../../platform/event-loop-turns';
import { enforce } from '../../platform/http/refused';
import type { WriteServices } from '../../purchases/services';
import { readPartsOfMany } from '../../purchases/store/read-parts';
import { administer } from '../administration/administer';
import { describeRequests } from '../reports/request-list';
import { digestAfter } from './closed-digest';
import { mayLack, nextRequests, notePosted, postEntries, type BatchedRequest } from './post-entries';

type ClosingRow = Row<'closings'>;

/** Closing through the same day again does nothing, so a call whose answer was lost can be repeated. */
export async function beginClosing(db: Database, { person, company }: Caller, through: Day): Promise<void> {
  enforce(checkClosing(through, company));
  if (through === company.closedThrough) return;
  await db.query
    .insertInto('closings')
    .values({ through, closedById: person.id, closedAt: company.now, reachedSeq: 0, digest: '' })
    .execute();
}

/** Stores what the month-end reports show of these requests, and gives the closing's digest with them. */
async function storeClosedBalances(
  db: Database,
  company: CompanySnapshot,
  closing: ClosingRow,
  batch: BatchedRequest[],
) {
  const { through } = closing;
  if (batch.length === 0) return closing.digest;
  const seqs = batch.map(({ seq }) => seq);
  const periodsOf = await readPartsOfMany(db, 'balanceSpells', seqs);
  const balances = seqs.flatMap((requestSeq) =>
    periodsToClose(periodsOf(requestSeq), company.closedThrough, through).map((period) => ({
      ...period,
      through,
      requestSeq,
    })),
  );
  if (balances.length === 0) return closing.digest;

  // The closing must finish even if the person who began it has since left finance.
  const person = { ...(await loadPerson(db, closing.closedById)), active: true, roles: ['finance' as const] };
  const query = [...new Set(balances.map(({ requestSeq }) => requestSeq))];
  const described = await describeRequests(db, { person, company, language: company.language, query });
  const requests = batch.flatMap(({ seq, supplierId, supplierName, currency, rate }) => {
    const description = described.has(seq) && JSON.stringify(described.get(seq));
    return description ? { through, requestSeq: seq, supplierId, supplierName, currency, rate, description } : [];
  });
  await db.query.insertInto('closedRequests').values(requests).execute();
  for (const rows of batchesOf(balances)) await db.query.insertInto('closedBalances').values(rows).execute();
  return digestAfter(closing.digest, requests, balances);
}

function finish(services: WriteServices, { through, closedById, digest }: ClosingRow): Promise<void> {
  const { db } = services;
  return administer(services, null, async ({ company }) => {
    await db.query.updateTable('company').set({ closedThrough: through }).execute();
    await audit(services, await loadPerson(db, closedById), {
      subject: 'company',
      subjectId: 'company',
      subjectName: company.name,
      before: { closedThrough: company.closedThrough },
      after: { closedThrough: through, closedDigest: digest },
    });
  });
}

/**
 * Closes the next batch of requests. Each one's balances and postings are fixed together, so an entry that is recorded
 * meanwhile is either in both, or late for both.
 */
export async function continueClosing(services: WriteServices, closing: ClosingRow): Promise<void> {
  const { db } = services;
  const { through } = closing;
  const company = await currentSnapshot(services);
  const hasBalance = sql`exists (select 1 from "balanceSpells" as periods where periods."requestSeq" = requests.seq
    and since <= ${through} and (until is null or until > ${company.closedThrough ?? ''}))`;
  const hasWork = sql<boolean>`(${hasBalance} or ${mayLack('postings')})`;
  const { requests, reachedSeq } = await nextRequests(db, closing.reachedSeq ?? 0, hasWork);

  const posted = await postEntries(db, requests, through, company.closedThrough);
  await notePosted(
    db,
    posted.map((request) => ({ ...request, exported: false })),
  );
  const digest = await storeClosedBalances(db, company, closing, requests);
  await db.query.updateTable('closings').set({ reachedSeq, digest }).where('through', '=', through).execute();
  if (reachedSeq === null) await finish(services, { ...closing, digest });
}

export async function readClosedPeriod(db: Database): Promise<ClosedPeriod> {
  const rows = await db.query
    .selectFrom('closings')
    .innerJoin('users', 'users.id', 'closedById')
    .select(['through', 'closedAt', 'users.id', 'users.name'])
    .where('reachedSeq', 'is', null)
    .orderBy('through', 'desc')
    .execute();
  return {
    through: rows[0]?.through ?? null,
    closings: rows.map(({ through, closedAt, ...closedBy }) => ({
      through,
      closedBy,
      closedAt: toTimestamp(closedAt),
    })),
  };
}
