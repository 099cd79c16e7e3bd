import { msg } from '@countersign/messages';
import type { Day } from '../calendar';
import type { ActionContext } from '../model/action-context';
import { actionResult, applyResult, THE_SERVER } from '../model/action-result';
import type { MailProblem } from '../model/mail-problem';
import { aboutRequest, type NewNotification } from '../model/notification';
import { itemOf, replacing, type Invitation, type Purchase } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import { supplierOf } from './compare-offers';
import { invitersOf, isLive } from './invitations';

export interface InvitationMailing {
  invitationId: string;
  /** The date that the mail names. */
  replyBy: Day;
  isReminder: boolean;
  buyerId: string;
}

interface Recorded {
  purchase: Purchase;
  event?: TimelineEntry;
  notifications: NewNotification[];
}

/** What the outcome of a mail to an invited supplier changes, if anything. */
export function recordInvitationMail(
  { purchase, data }: Omit<ActionContext, 'actor'>,
  { invitationId, replyBy, isReminder, buyerId }: InvitationMailing,
  outcome: { state: 'sent' } | MailProblem,
): Recorded | undefined {
  const invitation = itemOf(purchase.invitations, invitationId);
  const changing = (change: Partial<Invitation>) => ({
    invitations: replacing(purchase.invitations, { ...invitation, ...change }),
  });
  const quietly = (change: Partial<Invitation>) => ({
    purchase: { ...purchase, ...changing(change), updatedAt: data.now },
    notifications: [],
  });
  // A mail with a later date has taken its place.
  if (replyBy !== invitation.replyBy) return undefined;
  if (outcome.state === 'sent') return invitation.mail === 'sent' ? undefined : quietly({ mail: 'sent' });
  if (!isReminder && invitation.mail !== 'sending') return undefined;

  // A failed reminder leaves the supplier with its invitation. Either way, the buyer may try again at once.
  const change = { remindedAt: null, mail: isReminder ? invitation.mail : outcome.state };
  if (!isLive(invitation, purchase, data)) return quietly(change);

  const { name } = supplierOf(invitation, data);
  const kind = outcome.state === 'failed' ? 'invitation_not_sent' : 'invitation_unconfirmed';
  const done = actionResult(
    { kind, itemId: invitationId, subject: name, comment: outcome.reason, commentWording: outcome.wording },
    changing(change),
  );
  const title = msg(`notification.${isReminder ? 'reminderMail' : 'invitationMail'}.${outcome.state}`, { name });
  const body = aboutRequest(purchase, msg(`notification.invitationMail.advice.${outcome.state}`));
  const buyers = invitersOf([{ ...invitation, invitedBy: buyerId }], data);
  return {
    ...applyResult({ purchase, data, actor: THE_SERVER }, done),
    notifications: buyers.map((person) => ({ person, kind: 'action_needed', topic: 'stuck', title, body })),
  };
}
