import { assign, openTasks, recordInvitationMail, type InvitationMailing } from '@countersign/core';
import { sendNotices } from '../notifications/notify';
import type { MailOutcome } from '../platform/mail/mailer';
import { LOST_MAIL } from '../platform/mail/tracking';
import { loadById } from '../requests/changing';
import type { Loaded } from '../requests/loading';
import { react } from '../requests/reactions';
import { updatePurchase } from '../requests/saving';
import type { Services } from '../services';

export async function recordInvitationOutcome(
  services: Services,
  request: Loaded,
  mailing: InvitationMailing,
  outcome: MailOutcome,
): Promise<void> {
  const recorded = recordInvitationMail(request, mailing, outcome);
  if (!recorded) return;
  const { seq, facts } = request;
  const { purchase, event, notices } = recorded;
  await updatePurchase(services.db, seq, request.purchase, { purchase, event });
  await react(services, { seq, facts, purchase, event, before: assign(openTasks(request.purchase, facts), facts) });
  await sendNotices(services, request, notices);
}

export async function recordLostInvitations(services: Services, { purchase }: Loaded): Promise<void> {
  for (const { id, replyBy, invitedBy } of purchase.invitations.filter(({ mail }) => mail === 'sending')) {
    const mailing = { invitationId: id, replyBy, isReminder: false, buyerId: invitedBy };
    await recordInvitationOutcome(services, await loadById(services, purchase.id), mailing, LOST_MAIL);
  }
}
