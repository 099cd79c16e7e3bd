import {
  checkHoldsAny,
  invalid,
  isApproved,
  requireComment,
  type CommentInput,
  type IncomingInvoice,
  type Person,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { enforce } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import { writeAs } from '../../purchases/actions/transactions';
import type { Reaction, Services } from '../../purchases/services';
import { loadVisible } from '../../purchases/store/load-purchase';
import { requestState } from './look-up';
import { checkOpen, lockInvoice, namedOrders, updateInvoice, type StoredInvoice } from './stored-invoices';
import { viewOf } from './view';

const OPEN = { status: 'open', closedAt: null, closedBy: null, comment: null } as const;

export const checkIsFinance = (person: Person) => checkHoldsAny(person, ['finance']);

export const closedNow = ({ person, company }: Caller) => ({ closedAt: company.now, closedBy: person.name });

/** Changes one incoming invoice in a transaction, and answers with it as it then is. */
export function changeInvoice(
  services: Services,
  signedIn: Caller,
  id: string,
  change: (invoice: StoredInvoice, caller: Caller) => Promise<StoredInvoice>,
): Promise<IncomingInvoice> {
  const { db } = services;
  return writeAs(services, signedIn, async (caller) => {
    enforce(checkIsFinance(caller.person));
    return viewOf(db, caller, await change(await lockInvoice(db, id), caller));
  });
}

export async function approvedNumber(db: Database, caller: Caller, requestId: string): Promise<string> {
  const { purchase } = await loadVisible(db, caller, requestId);
  if (!isApproved(purchase)) enforce(invalid('requestId', msg('incomingInvoice.notApproved')));
  return purchase.number;
}

export const matchInvoice = (services: Services, signedIn: Caller, id: string, requestId: string | null) =>
  changeInvoice(services, signedIn, id, async (invoice, caller) => {
    enforce(checkOpen(invoice));
    const [started] = await requestState(services.db, invoice.startedRequestId ?? '');
    const orderNumber = requestId
      ? await approvedNumber(services.db, caller, requestId)
      : (started?.number ?? namedOrders(invoice)[0]);
    return updateInvoice(services.db, invoice, { orderNumber: orderNumber ?? null });
  });

/** Sending the same reason again changes nothing, so that a call whose answer was lost can be repeated. */
export const dismissInvoice = (services: Services, signedIn: Caller, id: string, { comment }: CommentInput) =>
  changeInvoice(services, signedIn, id, async (invoice, caller) => {
    if (invoice.status === 'dismissed' && invoice.comment === comment) return invoice;
    enforce(checkOpen(invoice) ?? requireComment(comment, msg('incomingInvoice.sayWhyDismissed')));
    return updateInvoice(services.db, invoice, { status: 'dismissed', ...closedNow(caller), comment });
  });

export const reopenInvoice = (services: Services, signedIn: Caller, id: string) =>
  changeInvoice(services, signedIn, id, (invoice) => {
    if (invoice.status === 'recorded') enforce(checkOpen(invoice));
    return updateInvoice(services.db, invoice, OPEN);
  });

/** Voiding what was recorded from an incoming invoice puts that before finance again. */
export const reopenVoided: Reaction = async ({ db }, { seq, event, purchase }) => {
  if (event?.kind !== 'invoice_voided') return;
  const entry = await db.query
    .selectFrom('incomingEntries')
    .select('incomingId')
    .where('requestSeq', '=', seq)
    .where('invoiceId', '=', event.itemId ?? '')
    .executeTakeFirst();
  if (entry)
    await updateInvoice(db, await lockInvoice(db, entry.incomingId), { ...OPEN, orderNumber: purchase.number });
};
