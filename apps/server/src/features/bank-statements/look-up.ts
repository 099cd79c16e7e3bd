import {
  groupBy,
  type Day,
  type InvoiceToMatch,
  type KnownTransfer,
  type NamedInvoice,
  type PaymentToMatch,
  type TransferToMatch,
} from '@countersign/core';
import { confirmedAccounts } from '../../company/bank-accounts';
import type { Database } from '../../platform/database/database';
import { batchesOf } from '../../platform/event-loop-turns';

export interface Days {
  from: Day;
  to: Day;
}

const INVOICE_COLUMNS = [
  'invoices.id',
  'invoices.number',
  'requests.id as requestId',
  'requests.number as requestNumber',
] as const;

const toNamed = ({
  id,
  number,
  requestId,
  requestNumber,
}: Record<'id' | 'number' | 'requestId' | 'requestNumber', string>): NamedInvoice => ({
  id,
  number,
  request: { id: requestId, number: requestNumber },
});

/** All transfers of the files with these ids. With `days`, also of those that are open or were to be paid then. */
export async function knownTransfers(
  db: Database,
  messageIds: Iterable<string>,
  days?: Days,
): Promise<KnownTransfer[]> {
  const selectFiles = db.query.selectFrom('bankFiles').select(['id', 'messageId', 'iban', 'executeOn']);
  const found = days
    ? await selectFiles
        .where((eb) => eb('status', '=', 'open').or(eb.between('executeOn', days.from, days.to)))
        .execute()
    : [];
  for (const ids of batchesOf(new Set(messageIds)))
    found.push(...(await selectFiles.where('messageId', 'in', ids).execute()));

  const transfers: KnownTransfer[] = [];
  for (const [fileId, [{ messageId, iban: fromIban, executeOn }]] of groupBy(found, ({ id }) => id)) {
    const rows = await db.query
      .selectFrom('bankTransfers')
      .innerJoin('suppliers', 'suppliers.id', 'supplierId')
      .select([
        'endToEndId',
        'supplierId',
        'name',
        'holder',
        'iban',
        'amount',
        'currency',
        'reference',
        'byHand',
        'status',
        'paidOn',
        'debitedOn',
      ])
      .where('fileId', '=', fileId)
      .orderBy('position')
      .execute();
    for (const { supplierId, name, amount, currency, byHand, ...row } of rows)
      transfers.push({
        ...row,
        fileId,
        messageId,
        fromIban,
        executeOn,
        supplier: { id: supplierId, name },
        amount: { minor: amount, currency },
        byHand: byHand !== null,
      });
  }
  return transfers;
}

export async function withInvoices(db: Database, transfers: readonly KnownTransfer[]): Promise<TransferToMatch[]> {
  const items = [];
  for (const ids of batchesOf(transfers.map(({ endToEndId }) => endToEndId)))
    items.push(
      ...(await db.query
        .selectFrom('transferItems as items')
        .crossJoin('invoices')
        .crossJoin('requests')
        .whereRef('invoices.requestSeq', '=', 'items.requestSeq')
        .whereRef('invoices.id', '=', 'items.invoiceId')
        .whereRef('requests.seq', '=', 'items.requestSeq')
        .select(['endToEndId', ...INVOICE_COLUMNS])
        .where('endToEndId', 'in', ids)
        .orderBy('items.requestSeq')
        .orderBy('items.position')
        .execute()),
    );
  const byTransfer = groupBy(items, ({ endToEndId }) => endToEndId);
  return transfers.map((transfer) => ({
    ...transfer,
    invoices: byTransfer.get(transfer.endToEndId)?.map(toNamed) ?? [],
  }));
}

async function supplierFinder(db: Database, rows: readonly { supplierId: string }[]) {
  const accounts = new Map<string, { iban: string; holder: string }>();
  for (const ids of batchesOf(new Set(rows.map(({ supplierId }) => supplierId))))
    for (const [id, { iban, holder }] of await confirmedAccounts(db, ids)) accounts.set(id, { iban, holder });
  return ({ supplierId: id, name }: { supplierId: string; name: string }) => ({
    supplier: { id, name },
    account: accounts.get(id) ?? null,
  });
}

/** The open invoices that are in no bank file. */
export async function invoicesToMatch(db: Database): Promise<InvoiceToMatch[]> {
  const rows = await db.query
    .selectFrom('openInvoices as open')
    .crossJoin('invoices')
    .crossJoin('requests')
    .crossJoin('suppliers')
    .whereRef('invoices.requestSeq', '=', 'open.requestSeq')
    .whereRef('invoices.id', '=', 'open.invoiceId')
    .whereRef('requests.seq', '=', 'open.requestSeq')
    .whereRef('suppliers.id', '=', 'invoices.supplierId')
    .select([...INVOICE_COLUMNS, 'suppliers.id as supplierId', 'suppliers.name', 'totalCurrency as currency'])
    .select(['issuedOn', 'outstanding', 'payable', 'open.discount', 'discountUntil', 'directDebit'])
    .select(['invoices.heldOn', 'suppliers.heldOn as supplierHeldOn'])
    .where('bankFileId', 'is', null)
    .orderBy('open.requestSeq')
    .orderBy('invoices.position')
    .execute();
  const supplierOf = await supplierFinder(db, rows);
  return rows.map(({ issuedOn, outstanding, currency, discount, discountUntil, directDebit, ...row }) => ({
    ...toNamed(row),
    ...supplierOf(row),
    issuedOn,
    outstanding: { minor: outstanding, currency },
    discount: discount > 0 && discountUntil ? { minor: discount, until: discountUntil } : null,
    held: (row.heldOn ?? row.supplierHeldOn) !== null || (!directDebit && outstanding > row.payable),
  }));
}

/** The payments of these days that no bank file made. */
export async function paymentsToMatch(
  db: Database,
  { from, to }: Days,
  fromStatements: ReadonlySet<string>,
): Promise<PaymentToMatch[]> {
  const rows = await db.query
    .selectFrom('payments')
    .crossJoin('paymentInvoices as named')
    .crossJoin('invoices')
    .crossJoin('requests')
    .crossJoin('suppliers')
    .whereRef('named.requestSeq', '=', 'payments.requestSeq')
    .whereRef('named.paymentId', '=', 'payments.id')
    .whereRef('invoices.requestSeq', '=', 'named.requestSeq')
    .whereRef('invoices.id', '=', 'named.invoiceId')
    .whereRef('requests.seq', '=', 'payments.requestSeq')
    .whereRef('suppliers.id', '=', 'invoices.supplierId')
    .select([...INVOICE_COLUMNS, 'suppliers.id as supplierId', 'suppliers.name', 'totalCurrency as currency'])
    .select(['payments.id as paymentId', 'paidOn', 'payments.amount', 'payments.voidedAt'])
    .where((eb) => eb.between('paidOn', from, to))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('transferItems as items')
            .select('items.position')
            .whereRef('items.requestSeq', '=', 'payments.requestSeq')
            .whereRef('items.paymentId', '=', 'payments.id'),
        ),
      ),
    )
    .execute();
  const supplierOf = await supplierFinder(db, rows);
  return [...groupBy(rows, ({ paymentId }) => paymentId)].map(([id, all]) => {
    const [{ requestId, paidOn, amount, currency, voidedAt, ...row }] = all;
    return {
      id,
      requestId,
      paidOn,
      ...supplierOf(row),
      amount: { minor: amount, currency },
      voided: voidedAt !== null,
      fromStatement: fromStatements.has(id),
      invoices: all.map(toNamed),
    };
  });
}
