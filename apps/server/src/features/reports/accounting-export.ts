import {
  countsOn,
  dayIn,
  daysCounted,
  negate,
  netOf,
  subtract,
  toDecimal,
  type Money,
  type MoneyEntry,
  type PeriodQuery,
  type Posting,
} from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { readMoneyEntries } from '../../purchases/store/money-entries';
import { openPeriod, seenFigures, within, type Asked } from './report-query';

type EntryTable = 'invoices' | 'payments';
type Batch = PeriodQuery & { requests: number[] };

/** The requests that may have an entry which counts in the period. */
export async function findRequestsWithEntries(
  db: Database,
  { company: { closedThrough }, query }: Asked<PeriodQuery & { table: EntryTable }>,
): Promise<number[]> {
  const { table } = query;
  const period = openPeriod(query);
  // Whatever is dated in the closed period may have been recorded or voided late.
  const allTime = openPeriod({ to: period.to });
  const hasFirstOpenDay = closedThrough && countsOn(allTime.from, closedThrough) >= period.from;
  const dated = db.query
    .selectFrom(table)
    .select('requestSeq')
    .where(within(table === 'payments' ? 'paidOn' : 'issuedOn', hasFirstOpenDay ? allTime : period));
  const posted = db.query.selectFrom('postings').select('requestSeq').where(within('postedOn', period));
  const rows = await dated.union(posted).orderBy('requestSeq').execute();
  return rows.map(({ requestSeq }) => requestSeq);
}

function purchases(db: Database, asked: Asked<Batch>) {
  return seenFigures(db, asked)
    .innerJoin('suppliers', 'suppliers.id', 'figures.supplierId')
    .leftJoin('categories', 'categories.id', 'requests.categoryId')
    .select(['seq', 'requests.number as request', 'title', 'costCentre', 'department', 'figures.currency', 'rate'])
    .select(['suppliers.name as supplier', 'taxNumber', 'categories.name as category'])
    .where('figures.requestSeq', 'in', asked.query.requests)
    .orderBy('figures.requestSeq');
}

async function withEntries(db: Database, asked: Asked<Batch>) {
  const entriesOf = await readMoneyEntries(db, asked.query.requests);
  return (await purchases(db, asked).execute()).map((purchase) => ({ purchase, ...entriesOf(purchase) }));
}

/** A row for each time that an entry counts in the period. A void of one in a closed month has the opposite sign. */
function counted<Entry extends MoneyEntry>(entries: Entry[], posted: Posting[], { company, query }: Asked<Batch>) {
  const { from, to } = openPeriod(query);
  return entries.flatMap((entry) =>
    daysCounted(entry, posted, company.closedThrough)
      .filter(({ countsOn: day }) => from <= day && day <= to)
      .map((row) => ({ ...row, entry, signed: (amount: Money) => toDecimal(row.reversal ? negate(amount) : amount) })),
  );
}

function kindOfDocument(amount: number, paymentId: string | null): 'invoice' | 'creditNote' | 'discount' {
  if (paymentId) return 'discount';
  return amount < 0 ? 'creditNote' : 'invoice';
}

export async function bookedInvoices(db: Database, asked: Asked<Batch>) {
  return (await withEntries(db, asked)).flatMap(({ purchase, invoices, posted }) =>
    counted(invoices, posted, asked).map(({ entry, signed, ...when }) => ({
      ...purchase,
      ...when,
      number: entry.number,
      issuedOn: entry.issuedOn,
      dueDate: entry.dueDate,
      kind: kindOfDocument(entry.amount.minor, entry.paymentId),
      recordedOn: dayIn(asked.company.timeZone, entry.recordedAt),
      amount: signed(entry.amount),
      tax: signed(subtract(entry.amount, netOf(entry))),
      net: signed(netOf(entry)),
    })),
  );
}

export async function bookedPayments(db: Database, asked: Asked<Batch>) {
  return (await withEntries(db, asked)).flatMap(({ purchase, payments, posted }) =>
    counted(payments, posted, asked).map(({ entry: { paidOn, reference, amount }, signed, ...when }) => ({
      ...purchase,
      ...when,
      paidOn,
      reference,
      amount: signed(amount),
    })),
  );
}

export type BookedInvoice = Awaited<ReturnType<typeof bookedInvoices>>[number];
export type BookedPayment = Awaited<ReturnType<typeof bookedPayments>>[number];
