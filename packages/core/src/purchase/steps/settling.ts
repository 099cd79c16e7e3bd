import { toAmount } from '../../money/money';
import { authorityUsed } from '../../people/authority';
import { refuse, type Verdict } from '../../refusal';
import type { CommentInput } from '../../schemas/request-inputs';
import { isHeld, ledgerOf } from '../ledger';
import type { Purchase } from '../purchase';
import { step, type Effect, type Guard } from '../situation';
import { requireComment } from './checks';
import { checkMaySign, firstOfTwo } from './signing';

/** A new entry that brings the balance to 0 ends the finance stage. Voiding never does: the right entry is yet to come. */
export function withEntry(
  purchase: Purchase,
  set: Pick<Purchase, 'invoices'> | Pick<Purchase, 'payments'>,
): Partial<Purchase> {
  const settled = purchase.stage === 'finance' && ledgerOf({ ...purchase, ...set }).outstanding.minor === 0;
  return settled ? { ...set, stage: 'evaluation' } : set;
}

export const hasOverrun: Guard = ({ purchase, facts }) =>
  isHeld(purchase, facts.invoiceTolerancePercent) ? undefined : refuse('no_overrun');

export const maySignOverrun: Guard = (situation) => checkMaySign(situation, ledgerOf(situation.purchase).invoiced);

export function checkOverrunReason({ comment }: CommentInput): Verdict {
  return requireComment(comment, 'Say why the higher total is right');
}

export const acceptOverrun: Effect<CommentInput> = (situation, { comment }) => {
  const { purchase, actor, facts } = situation;
  const { invoiced } = ledgerOf(purchase);
  const signed = { comment, amount: toAmount(invoiced), authority: authorityUsed(actor, invoiced, facts) };
  const firstSignature = firstOfTwo(situation, invoiced);
  return (
    checkOverrunReason({ comment }) ??
    (firstSignature
      ? step({ kind: 'overrun_first_signed', ...signed }, { firstSignature })
      : step({ kind: 'overrun_accepted', ...signed }, { acceptedTotal: invoiced, firstSignature: null }))
  );
};

export const nothingOutstanding: Guard = ({ purchase }) =>
  ledgerOf(purchase).outstanding.minor === 0 ? undefined : refuse('balance_open');

export function checkClosingReason({ comment }: CommentInput): Verdict {
  return requireComment(comment, 'Say why no further invoice will come');
}

export const closeFinance: Effect<CommentInput> = (_, { comment }) =>
  checkClosingReason({ comment }) ?? step({ kind: 'finance_closed', comment }, { stage: 'evaluation' });
