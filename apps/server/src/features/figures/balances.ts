import {
  balancePeriods,
  discountsOffered,
  isApproved,
  payableOf,
  uninvoicedRest,
  unpaidInvoices,
} from '@countersign/core';
import type { Database } from '../../platform/database/database';
import { bit, type Row } from '../../platform/database/tables';
import type { LoadedRequest, StoredPurchase } from '../../purchases/services';
import { replaceDerivedRows } from '../../purchases/store/derived-rows';

/** What the month-end reports read. */
export function balanceRowsOf({ seq, purchase }: StoredPurchase): Row<'balanceSpells'>[] {
  return isApproved(purchase) ? balancePeriods(purchase).map((period) => ({ ...period, requestSeq: seq })) : [];
}

/** What the Open invoices report and the reminders read. */
export function openInvoiceRowsOf({ seq, purchase, data }: LoadedRequest): Row<'openInvoices'>[] {
  const unpaid = purchase.invoices.length > 0 ? unpaidInvoices(purchase) : [];
  if (unpaid.length === 0) return [];
  const { amount, excesses } = payableOf(purchase, data);
  const discounts = discountsOffered(purchase);
  const ofRequest = {
    requestSeq: seq,
    payable: amount.minor,
    overrun: bit(excesses.some(({ kind }) => kind === 'overrun')),
    uninvoiced: uninvoicedRest(purchase).minor,
  };
  return unpaid.map(({ invoice, outstanding, atBank }) => ({
    ...ofRequest,
    invoiceId: invoice.id,
    outstanding: outstanding.minor,
    discount: discounts.get(invoice.id)?.minor ?? 0,
    bankFileId: atBank?.fileId ?? null,
  }));
}

export async function storeBalances(db: Database, request: LoadedRequest): Promise<void> {
  await replaceDerivedRows(db, 'balanceSpells', request.seq, balanceRowsOf(request));
  if (request.purchase.invoices.length > 0)
    await replaceDerivedRows(db, 'openInvoices', request.seq, openInvoiceRowsOf(request));
}
