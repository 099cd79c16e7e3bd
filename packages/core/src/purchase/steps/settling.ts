import { withLapses } from '../../finance/acceptances';
import { ledgerOf } from '../../finance/ledger';
import { findExcess } from '../../finance/payable';
import { uninvoicedRest } from '../../finance/uninvoiced';
import { refuse, type Verdict } from '../../refusal';
import type { CommentInput } from '../../schemas/request-inputs';
import { isPastFinance, type Purchase } from '../purchase';
import { step, type Effect, type Guard } from '../situation';
import { requireComment } from './checks';

function checkSettled(purchase: Purchase): Verdict {
  if (ledgerOf(purchase).outstanding.minor !== 0) return refuse('balance_open');
  const loss = findExcess(purchase, 'loss');
  const remedy = 'Record a credit note and the refund, or ask a final approver to accept the loss';
  return loss && refuse('balance_open', { message: `${loss.reason} ${remedy}` });
}

/** A change that settles the invoices ends the Finance stage. Voiding never does: the right entry is yet to come. */
export function withSettlement(purchase: Purchase, change: Partial<Purchase>): Partial<Purchase> {
  const set = withLapses(purchase, change);
  const after = { ...purchase, ...set };
  const awaitsInvoice = ledgerOf(after).status === 'awaiting_invoice' && !after.invoicingClosedOn;
  const ends = purchase.stage === 'finance' && !awaitsInvoice && !checkSettled(after);
  return ends ? { ...set, stage: 'evaluation' } : set;
}

export const canBeClosed: Guard = ({ purchase }) => {
  if (!isPastFinance(purchase)) return checkSettled(purchase);
  if (uninvoicedRest(purchase).minor > 0) return undefined;
  return refuse('wrong_stage', { message: 'No further invoice is expected' });
};

export function checkClosingReason({ comment }: CommentInput): Verdict {
  return requireComment(comment, 'Say why no further invoice will come');
}

export const closeFinance: Effect<CommentInput> = ({ purchase, facts }, { comment }) =>
  checkClosingReason({ comment }) ??
  step(
    { kind: 'finance_closed', comment },
    {
      stage: isPastFinance(purchase) ? purchase.stage : 'evaluation',
      invoicingClosedOn: purchase.invoicingClosedOn ?? facts.today,
    },
  );
