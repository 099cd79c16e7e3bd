import type { Day } from '../calendar';
import type { RuleData } from '../model/action-context';
import { isStopped, type Invitation, type Offer, type Purchase } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import { holds, type Person } from '../people/person';
import { supplierOf } from './compare-offers';

function stands(invitation: Invitation, data: RuleData): boolean {
  return !invitation.closed && invitation.status !== 'revoked' && supplierOf(invitation, data).active;
}

/** Whether its link still works, so that the supplier can quote, correct or decline. */
export function isLive(invitation: Invitation, purchase: Purchase, data: RuleData): boolean {
  return stands(invitation, data) && invitation.replyBy >= data.today && !isStopped(purchase);
}

/** Its mail failed or was never confirmed. Nobody waits for such a supplier, though a link that did arrive works. */
export const isUndelivered = ({ mail }: Pick<Invitation, 'mail'>) => mail === 'failed' || mail === 'unconfirmed';

const expectsAnswer = (invitation: Invitation) => invitation.status === 'invited' && !isUndelivered(invitation);

/** The last day on which a supplier that is still silent may answer. It can lie in the past. */
export function lastReplyDay({ invitations }: Purchase, data: RuleData): Day | undefined {
  return invitations
    .filter((invitation) => expectsAnswer(invitation) && stands(invitation, data))
    .map(({ replyBy }) => replyBy)
    .sort()
    .at(-1);
}

export function awaitedInvitations(purchase: Purchase, data: RuleData): Invitation[] {
  return purchase.invitations.filter((each) => expectsAnswer(each) && isLive(each, purchase, data));
}

export function closedInvitations({ invitations }: Purchase): Invitation[] {
  return invitations.map((invitation) => (invitation.closed ? invitation : { ...invitation, closed: true }));
}

/** Whether the supplier's last answer was to take this quote back. Reinstating the offer does not change that. */
export function isWithdrawn(offer: Offer, { invitations }: Purchase, timeline: readonly TimelineEntry[]): boolean {
  const invitationIds = invitations.filter(({ offerId }) => offerId === offer.id).map(({ id }) => id);
  if (invitationIds.length === 0) return false;
  const lastAnswer = timeline.findLast(
    ({ actor, itemId = '' }) =>
      actor.id === offer.supplierId && (itemId === offer.id || invitationIds.includes(itemId)),
  );
  return lastAnswer?.kind === 'quote_declined';
}

/** Those who sent the invitations or, if none of them is still a buyer, all buyers. */
export function invitersOf(invitations: readonly Invitation[], { roleHolders }: RuleData): Person[] {
  const buyers = roleHolders.filter((holder) => holds(holder, 'buyer'));
  const inviters = buyers.filter(({ id }) => invitations.some(({ invitedBy }) => invitedBy === id));
  return inviters.length > 0 ? inviters : buyers;
}
