import { msg } from '@countersign/messages';
import type { Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import { requireComment } from '../model/input-checks';
import { isPastFinance, type Purchase } from '../model/purchase';
import { goodsReceived } from '../orders/goods-received';
import { refuse, type CheckResult } from '../refusal';
import { withLapsedDecisions } from './acceptances';
import { invoiceBalance } from './outstanding-balance';
import { findExcess } from './excesses';
import { isInvoicedInFull, uninvoicedRest } from './uninvoiced';

function checkSettled(purchase: Purchase): CheckResult {
  if (invoiceBalance(purchase).outstanding.minor !== 0) return refuse('balance_open');
  const loss = findExcess(purchase, 'loss');
  return loss && refuse('balance_open', { message: msg('excess.loss.settleFirst', { reason: loss.reason }) });
}

/**
 * A change that settles the invoices ends the Finance stage. Voiding does not, because a corrected entry will follow.
 */
export function withSettlement(purchase: Purchase, change: Partial<Purchase>): Partial<Purchase> {
  const set = withLapsedDecisions(purchase, change);
  const after = { ...purchase, ...set };
  const awaitsInvoice = invoiceBalance(after).status === 'awaiting_invoice' && !after.invoicingClosedOn;
  const ends = purchase.stage === 'finance' && !awaitsInvoice && !checkSettled(after);
  return ends ? { ...set, stage: 'evaluation' } : set;
}

export const canBeClosed: Guard = ({ purchase }) => {
  if (!isPastFinance(purchase)) return checkSettled(purchase);
  if (uninvoicedRest(purchase).minor > 0) return undefined;
  return refuse('wrong_stage', { message: msg('invoicing.noneExpected') });
};

/** Whether the goods have come, and nothing is left to invoice or to pay for them. */
export function isPaidInFull(purchase: Purchase): boolean {
  const { status, outstanding } = invoiceBalance(purchase);
  if (status !== 'paid' || outstanding.minor !== 0) return false;
  const { value, moreMayCome } = goodsReceived(purchase);
  return !moreMayCome && isInvoicedInFull(value, purchase);
}

export function checkClosingReason({ comment }: CommentInput, paidInFull: boolean): CheckResult {
  return paidInFull ? undefined : requireComment(comment, msg('invoicing.sayWhyNoMore'));
}

export const closeFinance: Effect<CommentInput> = ({ purchase, data }, { comment }) =>
  checkClosingReason({ comment }, isPaidInFull(purchase)) ??
  actionResult(
    { kind: 'finance_closed', comment },
    {
      stage: isPastFinance(purchase) ? purchase.stage : 'evaluation',
      invoicingClosedOn: purchase.invoicingClosedOn ?? data.today,
    },
  );
