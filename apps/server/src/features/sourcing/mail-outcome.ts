import { assign, openTasks, recordInvitationMail, type InvitationMailing } from '@countersign/core';
import type { MailOutcome } from '../../platform/mail/mail-types';
import { LOST_MAIL } from '../../platform/mail/tracking';
import { react } from '../../purchases/actions/run-reactions';
import { loadById } from '../../purchases/actions/transactions';
import type { LoadedRequest, Services } from '../../purchases/services';
import { updatePurchase } from '../../purchases/store/save-purchase';
import { sendNotifications } from '../notifications/notify';

export async function recordInvitationOutcome(
  services: Services,
  request: LoadedRequest,
  mailing: InvitationMailing,
  outcome: MailOutcome,
): Promise<void> {
  const recorded = recordInvitationMail(request, mailing, outcome);
  if (!recorded) return;
  const { seq, data } = request;
  const { purchase, event, notifications } = recorded;
  await updatePurchase(services.db, seq, request.purchase, { purchase, event });
  await react(services, { seq, data, purchase, event, before: assign(openTasks(request.purchase, data), data) });
  await sendNotifications(services, request, notifications);
}

export async function recordLostInvitations(services: Services, { purchase }: LoadedRequest): Promise<void> {
  for (const { id, replyBy, invitedBy } of purchase.invitations.filter(({ mail }) => mail === 'sending')) {
    const mailing = { invitationId: id, replyBy, isReminder: false, buyerId: invitedBy };
    await recordInvitationOutcome(services, await loadById(services, purchase.id), mailing, LOST_MAIL);
  }
}
