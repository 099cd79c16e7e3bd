import { addDays, dayIn } from '@countersign/core';
import { sql, type Kysely } from 'kysely';
import { batchesOf } from '../tables/batches';
import type { Migration } from './tools';

interface Part {
  requestSeq: number;
  position: number;
}

interface Schema {
  company: { currency: string; timeZone: string };
  audit: { position: number; text: string };
  requests: { seq: number; createdAt: number; submittedAt: number };
  timeline: Part & { text: string };
  offers: Part & { currency: string; leadTimeDays: number; status: string };
  figures: {
    requestSeq: number;
    approvedOn: string | null;
    currency: string;
    rate: string | null;
    estimateCurrency: string;
    estimateRate: string | null;
  };
  approvalRates: Part & { currency: string; rate: string | null };
  missedDates: Part & { dueOn: string; movedOn: string };
}

interface Entry {
  kind: string;
  at: string;
  dueOn?: string;
}

interface RateChange {
  subject: string;
  subjectId: string;
  at: string;
  after: { rate?: string | null };
}

/** From the audit log: the rate that a currency had at a time, or else the first that it got afterwards. */
async function readRateHistory(db: Kysely<Schema>) {
  const changes = new Map<string, RateChange[]>();
  for await (const batch of batchesOf(db, 'audit', ['position'])) {
    for (const change of batch.map(({ text }) => JSON.parse(text) as RateChange)) {
      if (change.subject !== 'exchange_rate' || !change.after.rate) continue;
      if (!changes.get(change.subjectId)?.push(change)) changes.set(change.subjectId, [change]);
    }
  }
  return (currency: string, time: string) => {
    const history = changes.get(currency) ?? [];
    return (history.findLast(({ at }) => at <= time) ?? history[0])?.after.rate ?? null;
  };
}

/** The entries of these kinds, by request. Users' text has its quotes escaped, so it cannot match. */
async function readEntries(db: Kysely<Schema>, seqs: number[], kinds: string[]) {
  const rows = await db
    .selectFrom('timeline')
    .select(['requestSeq', 'text'])
    .where('requestSeq', 'in', seqs)
    .where((eb) => eb.or(kinds.map((kind) => eb('text', 'like', `%"kind":"${kind}"%`))))
    .orderBy('position')
    .execute();
  return (seq: number) =>
    rows.filter(({ requestSeq }) => requestSeq === seq).map(({ text }) => JSON.parse(text) as Entry);
}

function missedDatesIn(entries: Entry[], firstDueOn: string, timeZone: string) {
  const missed = [];
  let dueOn = firstDueOn;
  for (const entry of entries) {
    if (!entry.dueOn || entry.dueOn === dueOn) continue;
    const movedOn = dayIn(timeZone, Date.parse(entry.at));
    if (dueOn < movedOn) missed.push({ dueOn, movedOn });
    dueOn = entry.dueOn;
  }
  return missed;
}

const KINDS = ['resubmitted', 'approved', 'order_sent', 'order_placed', 'order_updated'];

export async function convertPurchases(db: Kysely<Schema>): Promise<void> {
  const company = await db.selectFrom('company').select(['currency', 'timeZone']).executeTakeFirst();
  if (!company) return;
  const rateAt = await readRateHistory(db);
  await db
    .updateTable('requests')
    .set({ submittedAt: sql.ref('createdAt') })
    .execute();

  for await (const batch of batchesOf(db, 'figures', ['requestSeq'])) {
    const seqs = batch.map(({ requestSeq }) => requestSeq);
    const entriesOf = await readEntries(db, seqs, KINDS);
    const allOffers = await db
      .selectFrom('offers')
      .select(['requestSeq', 'currency', 'leadTimeDays', 'status'])
      .where('requestSeq', 'in', seqs)
      .execute();

    for (const { requestSeq, approvedOn, ...figures } of batch) {
      const entries = entriesOf(requestSeq);
      const resubmitted = entries.findLast(({ kind }) => kind === 'resubmitted');
      if (resubmitted) {
        const submittedAt = Date.parse(resubmitted.at);
        await db.updateTable('requests').set({ submittedAt }).where('seq', '=', requestSeq).execute();
      }

      const offers = allOffers.filter((offer) => offer.requestSeq === requestSeq);
      const selected = offers.find(({ status }) => status === 'selected');
      const approval = entries.find(({ kind }) => kind === 'approved');
      if (!approvedOn || !approval || !selected) continue;

      const known = { [figures.estimateCurrency]: figures.estimateRate, [figures.currency]: figures.rate };
      const currencies = new Set([figures.estimateCurrency, ...offers.map(({ currency }) => currency)]);
      currencies.delete(company.currency);
      for (const [position, currency] of [...currencies].sort().entries()) {
        const rate = known[currency] ?? rateAt(currency, approval.at);
        await db.insertInto('approvalRates').values({ requestSeq, position, currency, rate }).execute();
      }

      const missed = missedDatesIn(entries, addDays(approvedOn, selected.leadTimeDays), company.timeZone);
      for (const [position, date] of missed.entries())
        await db
          .insertInto('missedDates')
          .values({ requestSeq, position, ...date })
          .execute();
    }
  }
}

const ofRequest = { requestSeq: 'number -> requests.seq', position: 'number' } as const;
const key = ['requestSeq', 'position'];

export const history: Migration = async ({ createTable, addColumn, addIndex, dropIndex, convert }) => {
  await addColumn('requests', 'submittedAt', 'number', 0);
  await createTable('approvalRates', {
    columns: { ...ofRequest, currency: 'text', rate: 'text?' },
    key,
    indexes: ['currency where rate is null'],
  });
  await createTable('missedDates', { columns: { ...ofRequest, dueOn: 'text', movedOn: 'text' }, key });
  await convert(convertPurchases);

  // Warnings now find related requests by their last submission.
  await dropIndex('requests_titleMatch_costCentreMatch_createdAt');
  await dropIndex('requests_selectedSupplierId_createdAt_requesterId_some');
  await addIndex('requests', 'titleMatch, costCentreMatch, submittedAt, estimatedTotal, total, createdAt');
  await addIndex(
    'requests',
    'selectedSupplierId, submittedAt, requesterId, costCentreMatch, createdAt, status where "selectedSupplierId" is not null',
  );
};
