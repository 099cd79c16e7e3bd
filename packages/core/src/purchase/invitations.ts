import { supplierOf } from './comparison';
import { isStopped, type Invitation, type Purchase } from './purchase';
import type { Facts } from './situation';

/** Whether its link still works, so that the supplier can quote, correct or decline. */
export function isLive(invitation: Invitation, purchase: Purchase, facts: Facts): boolean {
  const { closed, status, replyBy } = invitation;
  if (closed || status === 'revoked' || replyBy < facts.today || isStopped(purchase)) return false;
  return supplierOf(invitation, facts).active;
}

export function awaitedInvitations(purchase: Purchase, facts: Facts): Invitation[] {
  return purchase.invitations.filter((each) => each.status === 'invited' && isLive(each, purchase, facts));
}

export function closedInvitations({ invitations }: Purchase): Invitation[] {
  return invitations.map((invitation) => (invitation.closed ? invitation : { ...invitation, closed: true }));
}
