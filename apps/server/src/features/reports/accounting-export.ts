import { dayIn, toDecimal, type PeriodQuery } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { openPeriod, seenFigures, within, type Asked } from './report-query';

type EntryTable = 'invoices' | 'payments';
type Batch = PeriodQuery & { requests: number[] };

function countsInPeriod(table: EntryTable, query: PeriodQuery) {
  return sql<boolean>`"voidedAt" is null and ${within(table === 'payments' ? 'paidOn' : 'issuedOn', openPeriod(query))}`;
}

export async function findRequestsWithEntries(
  db: Database,
  asked: Asked<PeriodQuery & { table: EntryTable }>,
): Promise<number[]> {
  const { table } = asked.query;
  const rows = await db.query
    .selectFrom(table)
    .select('requestSeq')
    .distinct()
    .where(countsInPeriod(table, asked.query))
    .orderBy('requestSeq')
    .execute();
  return rows.map(({ requestSeq }) => requestSeq);
}

function purchases(db: Database, asked: Asked<Batch>) {
  return seenFigures(db, asked)
    .innerJoin('suppliers', 'suppliers.id', 'figures.supplierId')
    .leftJoin('categories', 'categories.id', 'requests.categoryId')
    .select(['requests.number as request', 'title', 'costCentre', 'department', 'figures.currency', 'rate'])
    .select(['suppliers.name as supplier', 'taxNumber', 'categories.name as category'])
    .where('figures.requestSeq', 'in', asked.query.requests)
    .orderBy('figures.requestSeq');
}

function kindOfDocument(amount: number, paymentId: string | null): 'invoice' | 'creditNote' | 'discount' {
  if (paymentId) return 'discount';
  return amount < 0 ? 'creditNote' : 'invoice';
}

export async function bookedInvoices(db: Database, asked: Asked<Batch>) {
  const rows = await purchases(db, asked)
    .innerJoin('invoices', 'invoices.requestSeq', 'seq')
    .select(['invoices.number', 'amount', 'recoverableTax', 'issuedOn', 'dueDate', 'recordedAt', 'paymentId'])
    .where(countsInPeriod('invoices', asked.query))
    .orderBy('position')
    .execute();
  return rows.map(({ amount, recoverableTax, recordedAt, paymentId, ...row }) => ({
    ...row,
    kind: kindOfDocument(amount, paymentId),
    recordedOn: dayIn(asked.company.timeZone, recordedAt),
    amount: toDecimal({ minor: amount, currency: row.currency }),
    tax: toDecimal({ minor: recoverableTax ?? 0, currency: row.currency }),
    net: toDecimal({ minor: amount - (recoverableTax ?? 0), currency: row.currency }),
  }));
}

export async function bookedPayments(db: Database, asked: Asked<Batch>) {
  const rows = await purchases(db, asked)
    .innerJoin('payments', 'payments.requestSeq', 'seq')
    .select(['paidOn', 'amount', 'reference'])
    .where(countsInPeriod('payments', asked.query))
    .orderBy('position')
    .execute();
  return rows.map((row) => ({ ...row, amount: toDecimal({ minor: row.amount, currency: row.currency }) }));
}

export type BookedInvoice = Awaited<ReturnType<typeof bookedInvoices>>[number];
export type BookedPayment = Awaited<ReturnType<typeof bookedPayments>>[number];
