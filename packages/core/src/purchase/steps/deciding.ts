import { toAmount } from '../../money/money';
import { authorityUsed } from '../../people/authority';
import type { Verdict } from '../../refusal';
import type { CommentInput, DecisionInput } from '../../schemas/request-inputs';
import { closedInvitations } from '../invitations';
import { selectedOffer, totalOf } from '../purchase';
import { ratesToKeep } from '../rates';
import { selectionToSign } from '../signatures';
import { step, type Effect, type Guard } from '../situation';
import { requireComment } from './checks';
import { aboutOffer, checkUsable, declined, offersAfterChoosing } from './offering';
import { checkMaySign, firstOfTwo } from './signing';

export function checkDecisionComment({ outcome, comment }: DecisionInput): Verdict {
  if (outcome === 'approved') return undefined;
  return requireComment(comment, outcome === 'rejected' ? 'Add a comment to reject' : 'Add a comment to return');
}

export const preApprove: Effect<CommentInput> = ({ purchase }, { comment }) =>
  step(
    { kind: 'pre_approved', comment, amount: toAmount(purchase.estimatedTotal) },
    { stage: 'offer', reachedOffer: true },
  );

export const reject: Effect<CommentInput> = ({ purchase }, { comment }) =>
  checkDecisionComment({ outcome: 'rejected', comment }) ??
  step({ kind: 'rejected', comment, amount: toAmount(totalOf(purchase)) }, { status: 'rejected' });

export const sendBack: Effect<CommentInput> = ({ purchase }, { comment }) =>
  checkDecisionComment({ outcome: 'returned', comment }) ??
  step(
    { kind: 'returned', comment, amount: toAmount(totalOf(purchase)) },
    {
      stage: 'request',
      status: 'draft',
      selectedOfferId: null,
      firstSignatures: [],
      offers: purchase.offers.map(declined),
      invitations: closedInvitations(purchase),
    },
  );

export const maySignSelection: Guard = (situation) => checkMaySign(situation, selectionToSign(situation.purchase));

export const selectionStillUsable: Guard = ({ purchase, facts }) => checkUsable(selectedOffer(purchase), facts);

export const finalApprove: Effect<CommentInput> = (situation, { comment }) => {
  const { purchase, actor, facts } = situation;
  const offer = selectedOffer(purchase);
  const signed = { comment, authority: authorityUsed(actor, offer.amount, facts), ...aboutOffer(offer, facts) };
  const firstSignature = firstOfTwo(situation, selectionToSign(purchase));
  if (firstSignature) return step({ kind: 'first_signed', ...signed }, { firstSignatures: [firstSignature] });

  const tolerancePercent = facts.invoiceTolerancePercent;
  return step(
    { kind: 'approved', ...signed, tolerancePercent },
    {
      stage: 'delivery',
      status: 'approved',
      firstSignatures: [],
      approvedOn: facts.today,
      tolerancePercent,
      financeId: facts.newId(),
      offers: offersAfterChoosing(offer, purchase, facts),
      approvalRates: ratesToKeep(purchase, facts),
    },
  );
};
