import type { Day } from '../calendar';
import type { TimelineEntry } from '../schemas/timeline';
import { supplierOf } from './comparison';
import { isStopped, type Invitation, type Offer, type Purchase } from './purchase';
import type { Facts } from './situation';

function stands(invitation: Invitation, facts: Facts): boolean {
  return !invitation.closed && invitation.status !== 'revoked' && supplierOf(invitation, facts).active;
}

/** Whether its link still works, so that the supplier can quote, correct or decline. */
export function isLive(invitation: Invitation, purchase: Purchase, facts: Facts): boolean {
  return stands(invitation, facts) && invitation.replyBy >= facts.today && !isStopped(purchase);
}

/** Its mail failed or was never confirmed. Nobody waits for such a supplier, though a link that did arrive works. */
export const isUndelivered = ({ mail }: Pick<Invitation, 'mail'>) => mail === 'failed' || mail === 'unconfirmed';

const expectsAnswer = (invitation: Invitation) => invitation.status === 'invited' && !isUndelivered(invitation);

/** The last day on which a supplier that is still silent may answer. It can lie in the past. */
export function lastReplyDay({ invitations }: Purchase, facts: Facts): Day | undefined {
  return invitations
    .filter((invitation) => expectsAnswer(invitation) && stands(invitation, facts))
    .map(({ replyBy }) => replyBy)
    .sort()
    .at(-1);
}

export function awaitedInvitations(purchase: Purchase, facts: Facts): Invitation[] {
  return purchase.invitations.filter((each) => expectsAnswer(each) && isLive(each, purchase, facts));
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
