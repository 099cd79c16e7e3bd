import { msg } from '@countersign/messages';
import type { Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import { requireComment } from '../model/input-checks';
import { isPastFinance, type Purchase } from '../model/purchase';
import { refuse, type CheckResult } from '../refusal';
import { withLapsedDecisions } from './acceptances';
import { invoiceBalance } from './outstanding-balance';
import { findExcess } from './excesses';
import { uninvoicedRest } from './uninvoiced';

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

export function checkClosingReason({ comment }: CommentInput): CheckResult {
  return requireComment(comment, msg('invoicing.sayWhyNoMore'));
}

export const closeFinance: Effect<CommentInput> = ({ purchase, data }, { comment }) =>
  checkClosingReason({ comment }) ??
  actionResult(
    { kind: 'finance_closed', comment },
    {
      stage: isPastFinance(purchase) ? purchase.stage : 'evaluation',
      invoicingClosedOn: purchase.invoicingClosedOn ?? data.today,
    },
  );
