import { dayIn, invoiceDigitsKey, shareOfOrder } from '@countersign/core';
import { sql, type Kysely } from 'kysely';
import { batchesOf } from '../tables/batches';

interface Entry {
  requestSeq: number;
  position: number;
  id: string;
  voidedAt: number | null;
}

interface Schema {
  company: { timeZone: string };
  requests: { seq: number; stage: string; reach: string; acceptedTotal: number | null };
  requestLines: { requestSeq: number; id: string; quantity: string; estUnitPrice: string };
  deliveries: Entry & { comment: string | null };
  deliveryLines: { requestSeq: number; deliveryId: string; lineId: string; receivedQty: string };
  invoices: Entry & { number: string; amount: number; recordedAt: number };
  payments: Entry & { amount: number };
  acceptances: {
    requestSeq: number;
    position: number;
    kind: string;
    total: number;
    orderShare: string;
    invoiceIds: string;
  };
}

/** A stored invoice takes the day on which it was recorded as its date. */
export async function convertInvoices(db: Kysely<Schema>): Promise<void> {
  const company = await db.selectFrom('company').select('timeZone').executeTakeFirst();
  if (!company) return;
  for await (const invoices of batchesOf(db, 'invoices', ['requestSeq', 'position'])) {
    const rows = invoices.map(
      ({ requestSeq, position, recordedAt, number }) => sql`(cast(${requestSeq} as bigint), cast(${position} as bigint),
        ${dayIn(company.timeZone, recordedAt)}, ${invoiceDigitsKey(number)})`,
    );
    await sql`update invoices set "issuedOn" = column3, "digitsKey" = column4 from (values ${sql.join(rows)}) as batch
      where "requestSeq" = column1 and position = column2`.execute(db);
  }
}

async function shareDelivered(db: Kysely<Schema>, seq: number): Promise<string> {
  const lines = await db.selectFrom('requestLines').selectAll().where('requestSeq', '=', seq).execute();
  const standing = db.selectFrom('deliveries').select('id').where('requestSeq', '=', seq).where('voidedAt', 'is', null);
  const receipts = db.selectFrom('deliveryLines').selectAll().where('requestSeq', '=', seq);
  return shareOfOrder(lines, await receipts.where('deliveryId', 'in', standing).execute()).toFixed();
}

const paid = sql<number>`(select coalesce(sum(amount), 0) from payments where "requestSeq" = seq and "voidedAt" is null)`;
const leftFinance = sql<boolean>`stage in ('evaluation', 'done')`;
/** A delivery could be completed short only with a comment. */
const mayBeShort = sql<boolean>`exists (select 1 from deliveries where "requestSeq" = seq and comment is not null)`;

/**
 * An accepted overrun covers the invoices that stand now, and what was prepaid counts as released.
 * A purchase that has left Finance stays as it is, so what it paid for a short delivery counts as an accepted loss.
 */
export async function convertAcceptances(db: Kysely<Schema>): Promise<void> {
  const requests = await db
    .selectFrom('requests')
    .select(['seq', 'stage', 'acceptedTotal', paid.as('paid')])
    .where('reach', '=', 'approved')
    .where(
      sql<boolean>`("acceptedTotal" is not null or (stage = 'delivery' or ${leftFinance} and ${mayBeShort}) and ${paid} > 0)`,
    )
    .execute();

  for (const { seq, stage, acceptedTotal, paid } of requests) {
    const orderShare = stage === 'delivery' ? '1' : await shareDelivered(db, seq);
    const invoices = await db
      .selectFrom('invoices')
      .select(['id', 'amount'])
      .where('requestSeq', '=', seq)
      .where('voidedAt', 'is', null)
      .orderBy('position')
      .execute();
    const totals = {
      overrun: acceptedTotal ?? 0,
      early: stage === 'delivery' ? paid : 0,
      loss: stage !== 'finance' && orderShare !== '1' ? paid : 0,
    };
    const invoiced = invoices.reduce((total, { amount }) => total + amount, 0);
    const invoiceIds = invoices.flatMap(({ id, amount }) => (amount > 0 ? id : [])).join(' ');
    const acceptances = Object.entries(totals)
      .map(([kind, total]) => ({ requestSeq: seq, kind, total: Math.min(total, invoiced), orderShare, invoiceIds }))
      .filter(({ total }) => total > 0)
      .map((acceptance, position) => ({ ...acceptance, position }));
    if (acceptances.length > 0) await db.insertInto('acceptances').values(acceptances).execute();
  }
}

export async function convertRequests(db: Kysely<Schema>): Promise<void> {
  const statements = [
    sql`update requests set
      "tolerancePercent" = (select "invoiceTolerancePercent" from company),
      "invoicingClosedOn" = (select "settledOn" from figures where "requestSeq" = seq)
      where reach = 'approved'`,
    sql`update requests set "hasAcceptances" = 1 where seq in (select "requestSeq" from acceptances)`,
    sql`update signatures set kind = 'overrun' where (select reach from requests where seq = "requestSeq") = 'approved'`,
    sql`insert into "outdatedRequests" select distinct "requestSeq" from tasks where stage in ('delivery', 'finance')`,
  ];
  for (const statement of statements) await statement.execute(db);
}
