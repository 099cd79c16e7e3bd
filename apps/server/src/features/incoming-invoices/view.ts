import {
  accountToEnter,
  checkIncomingInvoice,
  matchedOrderView,
  money,
  proposedCodingOf,
  recordingCurrency,
  toAmount,
  toTimestamp,
  type IncomingInvoice,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { translatorFor } from '../../platform/messages';
import { lookUpContext, suggestOrders, type Known } from './look-up';
import { entriesOf, type StoredInvoice } from './stored-invoices';

/** Only what the file itself says, and nothing of the company's. */
export function viewOfFile({ id, source, read, name, mimeType, sizeBytes, addedAt }: StoredInvoice) {
  return {
    id,
    source,
    read,
    file: { name, mimeType, sizeBytes },
    addedAt: toTimestamp(addedAt),
    addedBy: null,
    requestId: null,
    findings: [],
    supplier: null,
    order: null,
    accountToEnter: null,
    matchedByHand: false,
    suggestions: [],
    values: {},
    coding: null,
    entries: [],
    startedRequest: null,
    closed: null,
  };
}

const entryViews = (entries: Awaited<ReturnType<typeof entriesOf>>) =>
  entries.map(({ requestId, requestNumber, number, amount }) => ({
    requestId,
    requestNumber,
    number,
    amount: toAmount(amount),
  }));

/** An open invoice is matched and checked anew each time, since goods arrive and orders change. */
export async function viewOf(
  db: Database,
  caller: Pick<Caller, 'company' | 'language'>,
  invoice: StoredInvoice,
  known?: Known,
): Promise<IncomingInvoice> {
  const t = translatorFor(caller);
  const { status, addedBy, closedAt, closedBy, comment } = invoice;
  const view = { ...viewOfFile(invoice), status, addedBy };
  if (status !== 'open') {
    const entries = entryViews(await entriesOf(db, invoice.id));
    const closed = { by: closedBy ?? '', at: toTimestamp(closedAt ?? 0), comment };
    return { ...view, requestId: entries[0]?.requestId ?? null, entries, closed };
  }

  const context = await lookUpContext(db, caller.company, invoice, known);
  const { order, supplier, started } = context;
  const { values, findings } = checkIncomingInvoice(context);
  const amount = money(values.invoiceAmount ?? '0', recordingCurrency(context));
  return {
    ...view,
    requestId: order?.purchase.id ?? null,
    findings: findings.map(({ code, message }) => ({ code, message: t(message) })),
    supplier: supplier ? { id: supplier.id, name: supplier.name } : null,
    order: order ? matchedOrderView(order) : null,
    accountToEnter: accountToEnter(context) ?? null,
    matchedByHand: Boolean(order) && ![...context.orderNumbers, started?.number].includes(order?.purchase.number),
    suggestions: supplier && !order ? await suggestOrders(db, invoice.read, supplier.id, amount) : [],
    values,
    coding: proposedCodingOf(context, values),
    entries: entryViews(context.shares),
    startedRequest: started ? { number: started.number, stage: started.stage, status: started.status } : null,
  };
}
