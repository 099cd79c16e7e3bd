import { mailingUnderWay, orderOf, withdrawMailing, type Mailing, type TimelineEntry } from '@countersign/core';
import { announce } from '../../company/announcements';
import type { MailFailure, MailOutcome } from '../../platform/mail/mail-types';
import { LOST_MAIL } from '../../platform/mail/tracking';
import { changeUnattended, commitChange } from '../../purchases/actions/transactions';
import type { LoadedRequest, Services } from '../../purchases/services';
import { updatePurchase } from '../../purchases/store/save-purchase';
import { readTimeline } from '../../purchases/store/timeline';
import { sendNotifications } from '../notifications/notify';

interface Ordered extends LoadedRequest {
  timeline: TimelineEntry[];
}

async function confirm({ db }: Services, { seq, purchase, data }: LoadedRequest, { to }: Mailing): Promise<void> {
  const order = { ...orderOf(purchase, data), mailedTo: to };
  await updatePurchase(db, seq, purchase, { purchase: { ...purchase, order, updatedAt: data.now } });
  announce(db, { type: 'request', requestId: purchase.id });
}

async function withdraw(services: Services, request: Ordered, mailing: Mailing, failure: MailFailure): Promise<void> {
  const { change, notifications } = withdrawMailing(request, request.timeline, mailing, failure);
  await commitChange(services, request, change);
  await sendNotifications(services, request, notifications);
}

export function recordOutcome(services: Services, requestId: string, mailing: Mailing, outcome: MailOutcome) {
  return changeUnattended(services, requestId, async (request) => {
    const timeline = await readTimeline(services.db, request.seq);
    const isLatest = mailingUnderWay(request, timeline)?.position === mailing.position;
    if (outcome.state !== 'sent') await withdraw(services, { ...request, timeline }, mailing, outcome);
    else if (isLatest) await confirm(services, request, mailing);
  });
}

export async function withdrawLostOrder(services: Services, request: LoadedRequest): Promise<void> {
  const timeline = await readTimeline(services.db, request.seq);
  const mailing = mailingUnderWay(request, timeline);
  // If the request has left Delivery since the mail, the goods prove that it arrived. Any other mail is in doubt.
  const isInDoubt =
    request.purchase.stage === 'delivery' || timeline[(mailing?.position ?? 0) - 1]?.stage !== 'delivery';
  if (mailing && isInDoubt) await withdraw(services, { ...request, timeline }, mailing, LOST_MAIL);
}
