import { toAmount } from '../../money/money';
import { authorityUsed } from '../../people/authority';
import type { Verdict } from '../../refusal';
import type { CommentInput, DecisionInput } from '../../schemas/request-inputs';
import { closedInvitations } from '../invitations';
import { selectedOffer, totalOf } from '../purchase';
import { ratesToKeep } from '../rates';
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
      firstSignature: null,
      offers: purchase.offers.map(declined),
      invitations: closedInvitations(purchase),
    },
  );

export const maySignSelection: Guard = (situation) => checkMaySign(situation, selectedOffer(situation.purchase).amount);

export const selectionStillUsable: Guard = ({ purchase, facts }) => checkUsable(selectedOffer(purchase), facts);

export const finalApprove: Effect<CommentInput> = (situation, { comment }) => {
  const { purchase, actor, facts } = situation;
  const offer = selectedOffer(purchase);
  const signed = { comment, authority: authorityUsed(actor, offer.amount, facts), ...aboutOffer(offer, facts) };
  const firstSignature = firstOfTwo(situation, offer.amount);
  if (firstSignature) return step({ kind: 'first_signed', ...signed }, { firstSignature });

  return step(
    { kind: 'approved', ...signed },
    {
      stage: 'delivery',
      status: 'approved',
      firstSignature: null,
      approvedOn: facts.today,
      financeId: facts.newId(),
      offers: offersAfterChoosing(offer, purchase, facts),
      approvalRates: ratesToKeep(purchase, facts),
    },
  );
};
