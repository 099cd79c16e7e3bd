import {
  checkAmount,
  holds,
  invalid,
  invoiceValuesOf,
  isStopped,
  money,
  recordingCurrency,
  refuse,
  RequestInput,
  requestLinesFrom,
  toAmount,
  type CheckResult,
  type IncomingInvoice,
  type InvoiceContext,
  type StartRequestInput,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { claimKey } from '../../company/idempotency';
import { findUser, toPerson } from '../../company/people';
import type { Database } from '../../platform/database/database';
import { enforce, Refused } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg } from '../../platform/messages';
import { saveNewRequest } from '../../purchases/actions/save-new-request';
import type { Services } from '../../purchases/services';
import { changeInvoice } from './change-status';
import { withAttachableCopy } from './document';
import { lookUpContext } from './look-up';
import { checkOpen, loadInvoice, updateInvoice } from './stored-invoices';

function checkNeedsRequest({ order, started, read }: InvoiceContext): CheckResult {
  const number = started && !isStopped(started) ? started.number : order?.purchase.number;
  if (number) return refuse('already_exists', { message: msg('incomingInvoice.hasOrder', { number }) });
  return Number(read.total) < 0 ? refuse('invalid', { message: msg('incomingInvoice.noRequestForCredit') }) : undefined;
}

async function loadRequester(db: Database, id: string) {
  const user = await findUser(db, 'id', id);
  if (user && holds(toPerson(user), 'requester')) return toPerson(user);
  const message = user?.active ? msg('incoming.notARequester', { name: user.name }) : msg('incoming.chooseRequester');
  throw new Refused(invalid('requesterId', message));
}

/** Submits a request for what the invoice bills, in the name of whoever made the purchase. */
export async function startRequest(
  services: Services,
  signedIn: Caller,
  id: string,
  input: StartRequestInput,
  key?: string,
): Promise<IncomingInvoice> {
  const { db } = services;
  return withAttachableCopy(services, signedIn, await loadInvoice(db, id), (document) =>
    changeInvoice(services, signedIn, id, async (invoice, caller) => {
      if (await claimKey(db, caller, { key, operation: `${id}/start-request` }, id)) return invoice;
      const { company } = caller;
      const context = await lookUpContext(db, company, invoice);
      enforce(checkOpen(invoice) ?? checkNeedsRequest(context));

      const { read, supplier } = context;
      const { amount = invoiceValuesOf(context).invoiceAmount, currency = recordingCurrency(context) } = input;
      if (!amount) throw new Refused(invalid('amount', msg('field.enterAmount')));
      enforce(checkAmount('amount', amount, currency));
      const content = RequestInput.parse({
        ...input,
        currency,
        neededBy: company.today,
        lines: requestLinesFrom(read, input.title, amount, currency),
        suggestedSupplierId: supplier?.active ? supplier.id : null,
      });
      const fromInvoice = {
        by: caller.person,
        original: { id, name: invoice.name, sha256: invoice.sha256 },
        alreadyInvoiced: { seller: supplier?.name ?? read.sellerName, total: toAmount(money(amount, currency)) },
      };
      const requester = { person: await loadRequester(db, input.requesterId), company };
      const { purchase } = await saveNewRequest(services, requester, content, {
        id: newId(),
        attachments: [document],
        fromInvoice,
      });
      return updateInvoice(db, invoice, { startedRequestId: purchase.id, orderNumber: purchase.number });
    }),
  );
}
