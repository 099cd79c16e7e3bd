import { msg, type Translate } from '@countersign/messages';
import type { ActionContext } from '../model/action-context';
import { actionResult, applyResult, THE_SERVER, type Change } from '../model/action-result';
import { aboutRequest, type NewNotification } from '../model/notification';
import { isStopped, type Invitation } from '../model/purchase';
import { supplierOf } from './compare-offers';
import { invitersOf } from './invitations';

/** A restore ends every supplier's link, so the request must stop waiting for answers, and its buyers must hear why. */
export function revokeInvitationsAfterRestore(
  { purchase, data }: Omit<ActionContext, 'actor'>,
  t: Translate,
): (Change & { notifications: NewNotification[] }) | undefined {
  // An inactive supplier's counts too, because it would be awaited again if the supplier were reactivated.
  const open = purchase.invitations.filter(
    ({ closed, status, replyBy }) => !closed && status !== 'revoked' && replyBy >= data.today,
  );
  if (open.length === 0 || isStopped(purchase)) return undefined;

  const subject = open.map((invitation) => supplierOf(invitation, data).name).join(', ');
  const commentWording = msg('quote.endedByRestore');
  const invitations = purchase.invitations.map((each): Invitation =>
    open.includes(each) ? { ...each, status: 'revoked' } : each,
  );
  const title = msg('notification.linksEnded.title');
  const body = aboutRequest(purchase, msg('notification.linksEnded.advice', { suppliers: subject }));
  return {
    ...applyResult(
      { purchase, data, actor: THE_SERVER },
      actionResult(
        { kind: 'invitation_revoked', subject, comment: t(commentWording), commentWording },
        { invitations },
      ),
    ),
    notifications: invitersOf(open, data).map((person) => ({
      person,
      kind: 'action_needed',
      topic: 'offer',
      title,
      body,
    })),
  };
}
