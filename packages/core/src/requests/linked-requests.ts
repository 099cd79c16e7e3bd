import type { ActionContext } from '../model/action-context';
import { actionResult, applyResult, type ActionResult, type Change } from '../model/action-result';
import type { Purchase } from '../model/purchase';
import { sealedRenewalTerms, sealedReviews, toAskedReviews, type TimelineEntry } from '../model/timeline';
import { toAmount } from '../money/money';
import { aboutCategory } from './category';
import { estimatedTotal } from './estimate';
import { newPurchase } from './new-purchase';

/** What the server looks up for an action that starts linked requests. */
export interface Linking {
  /** One for each new request. */
  numbers: readonly string[];
  timeline: readonly TimelineEntry[];
}

function preApprovalOf(
  { preApproval: stored }: Purchase,
  timeline: readonly TimelineEntry[],
): TimelineEntry['preApproval'] {
  const entry = timeline.findLast(({ kind, preApproval }) => kind === 'pre_approved' || preApproval);
  if (!entry) return undefined;
  const { actor, onBehalfOf, at } = entry.preApproval ?? entry;
  return { actor, onBehalfOf, at, ...(stored && { amount: toAmount(stored.amount) }) };
}

export const groupIdOf = ({ id, groupId }: Purchase) => groupId ?? id;

export const aboutRequests = (requests: readonly Purchase[]) => ({
  subject: requests.map(({ number }) => number).join(', '),
  requests: requests.map(({ id, number }) => ({ id, number })),
});

/** A request that keeps this one's requester, pre-approval, reviews and renewal terms, and starts at Offer. */
export function startLinkedRequest(
  context: ActionContext,
  { number, lines, offers }: Pick<Purchase, 'number' | 'lines' | 'offers'>,
  event: Pick<ActionResult['event'], 'kind' | 'offers'>,
  timeline: readonly TimelineEntry[],
): Change {
  const { purchase: origin, data } = context;
  const { requesterId, title, department, costCentre, categoryId, neededBy, justification, preApproval, reviews } =
    origin;
  const estimate = estimatedTotal(lines, origin.estimatedTotal.currency);
  const header = { requesterId, title, department, costCentre, categoryId, neededBy, justification };
  const draft = newPurchase({ ...header, id: data.newId(), number, lines, estimatedTotal: estimate }, data);
  const kept = {
    preApproval: preApprovalOf(origin, timeline),
    ...aboutCategory(categoryId, data),
    ...sealedReviews(reviews),
    ...sealedRenewalTerms(origin),
    ...(reviews.length > 0 && { askedReviews: toAskedReviews(reviews) }),
  };
  const { enteredById } = origin;
  const alreadyInvoiced = event.kind === 'split_off' && timeline[0]?.alreadyInvoiced;
  const fromInvoice = { ...(enteredById && { enteredById }), ...(alreadyInvoiced && { alreadyInvoiced }) };
  return applyResult(
    { ...context, purchase: { ...draft, ...sealedRenewalTerms(origin), stage: 'offer' } },
    actionResult(
      { ...event, ...aboutRequests([origin]), amount: toAmount(estimate), ...kept, ...fromInvoice },
      { status: 'pending', reachedOffer: true, enteredById, preApproval, reviews, groupId: groupIdOf(origin), offers },
    ),
  );
}
