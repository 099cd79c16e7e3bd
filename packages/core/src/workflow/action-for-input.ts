import type { ActionContext } from '../model/action-context';
import type { Outcome } from '../model/vocabulary';
import { holds } from '../people/person';
import type { OfferChange } from '../sourcing/offer-schemas';

/**
 * Which action a decision means. An approval outside the two approval stages will be refused. It maps to the action of
 * the person's role, so that the refusal gives the right reason.
 */
export function decisionAction({ purchase, actor }: ActionContext, outcome: Outcome) {
  if (outcome === 'rejected') return 'reject';
  if (outcome === 'returned') return 'return';
  if (purchase.stage === 'pre_approval') return 'pre_approve';
  return purchase.stage === 'final_approval' || holds(actor, 'final_approver') ? 'final_approve' : 'pre_approve';
}

/** Which action a change to an offer means. */
export function offerAction({ purchase }: ActionContext, offerId: string, { status }: OfferChange) {
  const current = purchase.offers.find(({ id }) => id === offerId)?.status;
  if (status === undefined || status === current) return current === 'selected' ? 'extend_offer' : 'correct_offer';
  if (status === 'declined') return 'decline_offer';
  if (current === 'declined') return 'reinstate_offer';
  return status === 'shortlisted' ? 'shortlist_offer' : 'unshortlist_offer';
}
