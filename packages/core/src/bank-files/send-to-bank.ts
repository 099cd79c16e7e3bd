import { msg } from '@countersign/messages';
import type { Day } from '../calendar';
import { payableOf, proposePayment } from '../finance/payable';
import type { ActionContext, RuleData } from '../model/action-context';
import { actionResult, applyResult, type ActionResult, type Change } from '../model/action-result';
import type { Invoice, TransferItem } from '../model/finance-records';
import { isApproved, itemOf, type Purchase } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import { sum, toAmount, type Money } from '../money/money';
import { invalid, refuse, type CheckResult, type Refusal } from '../refusal';
import { shortened } from '../shortened';
import { checkNotPaidBefore, paidButNotRecorded, type VoidedPaidInvoice } from './paid-before';
import type { BankFilePayment } from './schemas';

export interface InvoiceToSend {
  invoice: Invoice;
  /** What is transferred: all that is outstanding on the invoice, less the discount. */
  amount: Money;
  discount: Money;
}

/** Voiding a payment brings no money back, so it makes no room for another invoice either. */
function checkRoomAfterVoiding(purchase: Purchase, data: RuleData, toSend: readonly InvoiceToSend[]): CheckResult {
  const minor = paidButNotRecorded(purchase);
  if (minor === 0) return undefined;
  const { amount } = payableOf(purchase, data);
  const settled = toSend.reduce((total, each) => total + each.amount.minor + each.discount.minor, minor);
  if (settled <= amount.minor) return undefined;
  return refuse('paid_by_bank', { message: msg('bankFile.paymentVoided', { amount: { ...amount, minor } }) });
}

/** What a bank file pays on these invoices. If one of them may not be paid, the whole request is refused. */
export function invoicesToSend(
  { purchase, data }: Pick<ActionContext, 'purchase' | 'data'>,
  { version, invoiceIds, executeOn }: Omit<BankFilePayment, 'requestId'> & { executeOn: Day },
  paidAndVoided: readonly VoidedPaidInvoice[],
): InvoiceToSend[] | Refusal {
  if (version !== purchase.version) return refuse('stale_version');
  if (!isApproved(purchase) || invoiceIds.length === 0) return invalid('invoiceIds', msg('paying.unknownInvoice'));
  const { transfers, discounts, leftOut } = proposePayment(purchase, data, { invoiceIds, paidOn: executeOn });
  if (leftOut[0]) return leftOut[0].refusal;

  const toSend = transfers.map(({ invoiceId, amount }) => ({
    invoice: itemOf(purchase.invoices, invoiceId),
    amount,
    discount: discounts.find((each) => each.invoiceId === invoiceId)?.amount ?? { ...amount, minor: 0 },
  }));
  const paidBefore = toSend.map(({ invoice }) => checkNotPaidBefore(purchase, invoice, paidAndVoided)).find(Boolean);
  return paidBefore ?? checkRoomAfterVoiding(purchase, data, toSend) ?? toSend;
}

export const totalSent = (items: readonly { amount: Money }[], { currency }: Money) =>
  sum(
    items.map(({ amount }) => amount),
    currency,
  );

/** What the timeline says of some of a purchase's invoices in a bank file. */
export function timelineDetailsOf({ invoices }: Purchase, items: readonly TransferItem[]) {
  const numbers = items.map(({ invoiceId }) => itemOf(invoices, invoiceId).number);
  return {
    subject: shortened(numbers.join(', '), 140),
    amount: items[0] && toAmount(totalSent(items, items[0].amount)),
  };
}

/** For a step that is taken on a whole file, and so has no button on the request. */
export const bankChange = (context: ActionContext, result: ActionResult): Change =>
  applyResult(context, { ...result, set: { ...result.set, version: context.purchase.version + 1 } });

/** Takes what `invoicesToSend` allowed, each with the transfer that carries it. */
export function sendToBank(
  context: ActionContext,
  { executeOn, ...bankFile }: NonNullable<TimelineEntry['bankFile']> & { executeOn: Day },
  sent: readonly (InvoiceToSend & { endToEndId: string })[],
): Change {
  const { purchase } = context;
  const items = sent.map(({ invoice, endToEndId, amount, discount }): TransferItem => ({
    invoiceId: invoice.id,
    fileId: bankFile.id,
    endToEndId,
    executeOn,
    amount,
    discount,
    status: 'sent',
    paymentId: null,
  }));
  const transferItems = items.map(({ invoiceId, endToEndId, amount, discount }) => ({
    invoiceId,
    endToEndId,
    amount: toAmount(amount),
    discount: toAmount(discount),
  }));
  return bankChange(
    context,
    actionResult(
      { kind: 'sent_to_bank', ...timelineDetailsOf(purchase, items), bankFile, transferItems },
      { transferItems: [...purchase.transferItems, ...items] },
    ),
  );
}
