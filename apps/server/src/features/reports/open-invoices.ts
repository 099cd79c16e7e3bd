import {
  dayIn,
  fold,
  referenceKey,
  sumBy,
  toAmount,
  totalsPerCurrency,
  type Day,
  type HoldCause,
  type OpenInvoice,
  type OpenInvoiceFilter,
} from '@countersign/core';
import { sql } from 'kysely';
import { toDispute } from '../../company/suppliers';
import type { Database } from '../../platform/database/database';
import { contains } from '../../platform/database/dialects/dialect';
import type { Row } from '../../platform/database/tables';
import { isVisibleTo } from '../../purchases/listing/visibility-sql';
import { rowCount, sumOf, type Asked, type Window } from './report-query';

type InvoiceKey = Pick<Row<'openInvoices'>, 'requestSeq' | 'invoiceId'>;

const SORT_COLUMNS = {
  dueDate: 'invoices.dueDate',
  supplier: 'suppliers.sortKey',
  number: 'invoices.numberKey',
} as const;

function matching(db: Database, asked: Asked<OpenInvoiceFilter>) {
  const { q, dueBy } = asked.query;
  let found = db.query
    .selectFrom('openInvoices as open')
    .crossJoin('invoices')
    .crossJoin('requests')
    .crossJoin('suppliers')
    .whereRef('invoices.requestSeq', '=', 'open.requestSeq')
    .whereRef('invoices.id', '=', 'open.invoiceId')
    .whereRef('requests.seq', '=', 'open.requestSeq')
    .whereRef('suppliers.id', '=', 'invoices.supplierId')
    .where(isVisibleTo(asked));
  if (dueBy) found = found.where('invoices.dueDate', '<=', dueBy);
  if (!q) return found;
  return found.where((eb) =>
    eb.or([
      contains('invoices.numberKey', referenceKey(q)),
      contains('suppliers.sortKey', fold(q)),
      contains('requests.search', fold(q)),
    ]),
  );
}

export function findOpenInvoices(
  db: Database,
  asked: Asked<OpenInvoiceFilter & Partial<Window>>,
): Promise<InvoiceKey[]> {
  const { sort = 'dueDate', order = 'asc', offset = 0, limit } = asked.query;
  const found = matching(db, asked)
    .select(['open.requestSeq', 'invoiceId'])
    .orderBy(SORT_COLUMNS[sort], order)
    .orderBy('invoices.dueDate')
    .orderBy('open.requestSeq')
    .orderBy('invoices.position');
  return (limit === undefined ? found : found.limit(limit).offset(offset)).execute();
}

function excessHolding(row: Row<'openInvoices'> & Pick<Row<'invoices'>, 'directDebit'>): HoldCause | null {
  if (row.directDebit || row.bankFileId || row.outstanding <= row.payable) return null;
  return row.overrun ? 'overrun' : 'goods';
}

export async function describeOpenInvoices(db: Database, asked: Asked<InvoiceKey[]>): Promise<OpenInvoice[]> {
  const requests = asked.query.map(({ requestSeq }) => requestSeq);
  if (requests.length === 0) return [];
  const rows = await matching(db, { ...asked, query: {} })
    .selectAll('open')
    .select(['invoices.id', 'invoices.number', 'invoices.amount', 'invoices.issuedOn', 'invoices.dueDate'])
    .select(['invoices.supplierId', 'suppliers.name', 'totalCurrency as currency'])
    .select(['requests.id as requestId', 'requests.number as requestNumber', 'title'])
    .select(['directDebit', 'discountPercent', 'discountUntil', 'invoices.holdReason', 'invoices.heldOn'])
    .select(['suppliers.holdReason as supplierHoldReason', 'suppliers.heldOn as supplierHeldOn'])
    .select(['requests.version', 'requests.createdAt'])
    .where('open.requestSeq', 'in', requests)
    .orderBy('open.requestSeq')
    .orderBy('invoices.dueDate')
    .orderBy('invoices.position')
    .execute();

  const byId = new Map(rows.map((row, index) => [row.id, { ...row, earlier: rows[index - 1] }]));
  return asked.query
    .flatMap(({ invoiceId }) => byId.get(invoiceId) ?? [])
    .map(({ id, number, issuedOn, dueDate, currency, earlier, ...row }): OpenInvoice => {
      const amountOf = (minor: number) => toAmount({ minor, currency });
      const { discountPercent: percent, discountUntil: until } = row;
      const dispute = toDispute(row);
      const supplierDispute = toDispute({ holdReason: row.supplierHoldReason, heldOn: row.supplierHeldOn });
      const heldBy = (dispute ?? supplierDispute) ? 'dispute' : excessHolding(row);
      return {
        id,
        number,
        issuedOn,
        dueDate,
        supplier: { id: row.supplierId, name: row.name },
        request: {
          id: row.requestId,
          number: row.requestNumber,
          title: row.title,
          version: row.version,
          submittedOn: dayIn(asked.company.timeZone, row.createdAt),
          payable: amountOf(row.payable),
          uninvoiced: amountOf(row.uninvoiced),
        },
        amount: amountOf(row.amount),
        outstanding: amountOf(row.outstanding),
        held: heldBy !== null,
        heldBy,
        dispute,
        supplierDispute,
        directDebit: row.directDebit === 1,
        bankFileId: row.bankFileId,
        discount: row.discount > 0 && percent && until ? { amount: amountOf(row.discount), percent, until } : null,
        follows:
          earlier?.requestSeq === row.requestSeq && !earlier.bankFileId
            ? { id: earlier.id, number: earlier.number }
            : null,
      };
    });
}

async function heldSuppliers(db: Database) {
  const rows = await db.query
    .selectFrom('suppliers')
    .select(['id', 'name', 'holdReason', 'heldOn'])
    .where('heldOn', 'is not', null)
    .orderBy('heldOn')
    .orderBy('sortKey')
    .execute();
  return rows.flatMap(({ id, name, ...columns }) => {
    const dispute = toDispute(columns);
    return dispute ? { id, name, dispute } : [];
  });
}

const discountsToTake = (today: Day) =>
  sql<number>`sum(case when "discountUntil" >= ${today} and outstanding <= payable and "directDebit" = 0
    and invoices."heldOn" is null then discount else 0 end)`;

export async function openInvoicesReport(db: Database, asked: Asked<OpenInvoiceFilter & Window>) {
  const sums = await matching(db, asked)
    .select(['totalCurrency as currency', sumOf('outstanding').as('minor'), rowCount.as('count')])
    .select(discountsToTake(asked.company.today).as('discount'))
    .groupBy('totalCurrency')
    .execute();
  return {
    total: sumBy(sums, ({ count }) => count),
    outstanding: totalsPerCurrency(sums),
    discounts: totalsPerCurrency(
      sums.flatMap(({ currency, discount }) => (discount > 0 ? { currency, minor: discount } : [])),
    ),
    heldSuppliers: await heldSuppliers(db),
    items: await describeOpenInvoices(db, { ...asked, query: await findOpenInvoices(db, asked) }),
  };
}
