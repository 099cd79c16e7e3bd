import { toAmount } from '../../money/money';
import { authorityUsed, checkLimit } from '../../people/authority';
import type { Verdict } from '../../refusal';
import type { CommentInput, DecisionInput } from '../../schemas/request-inputs';
import { selectedOffer } from '../purchase';
import { step, type Effect, type Guard } from '../situation';
import { requireComment } from './checks';
import { aboutOffer, checkUsable, declined } from './offering';

export function checkDecisionComment({ outcome, comment }: DecisionInput): Verdict {
  if (outcome === 'approved') return undefined;
  return requireComment(comment, outcome === 'rejected' ? 'Add a comment to reject' : 'Add a comment to return');
}

export const preApprove: Effect<CommentInput> = ({ purchase }, { comment }) =>
  step(
    { kind: 'pre_approved', comment, amount: toAmount(purchase.estimatedTotal) },
    { stage: 'offer', reachedOffer: true },
  );

export const reject: Effect<CommentInput> = (_, { comment }) =>
  checkDecisionComment({ outcome: 'rejected', comment }) ?? step({ kind: 'rejected', comment }, { status: 'rejected' });

export const sendBack: Effect<CommentInput> = ({ purchase }, { comment }) =>
  checkDecisionComment({ outcome: 'returned', comment }) ??
  step(
    { kind: 'returned', comment },
    { stage: 'request', status: 'draft', selectedOfferId: null, offers: purchase.offers.map(declined) },
  );

export const selectionWithinLimit: Guard = ({ purchase, actor, facts }) =>
  checkLimit(actor, selectedOffer(purchase).amount, facts.rates);

export const selectionStillUsable: Guard = ({ purchase, facts }) => checkUsable(selectedOffer(purchase), facts);

export const finalApprove: Effect<CommentInput> = ({ purchase, actor, facts }, { comment }) => {
  const offer = selectedOffer(purchase);
  const authority = authorityUsed(actor, offer.amount, facts.rates);
  const offers = purchase.offers.map((each) => (each === offer ? each : declined(each)));
  return step(
    { kind: 'approved', comment, authority, ...aboutOffer(offer, facts) },
    { stage: 'delivery', status: 'approved', financeId: facts.newId(), offers },
  );
};
