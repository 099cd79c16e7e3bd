import { mailingUnderWay, orderOf, withdrawMailing, type Mailing, type TimelineEntry } from '@countersign/core';
import { announce } from '../../notifications/announcements';
import { sendNotices } from '../../notifications/notify';
import type { MailFailure, MailOutcome } from '../../platform/mail/mailer';
import { LOST_MAIL } from '../../platform/mail/tracking';
import { changeUnattended, commitChange } from '../../requests/changing';
import type { Loaded } from '../../requests/loading';
import { updatePurchase } from '../../requests/saving';
import { readTimeline } from '../../requests/timeline';
import type { Services } from '../../services';

interface Ordered extends Loaded {
  timeline: TimelineEntry[];
}

async function confirm({ db }: Services, { seq, purchase, facts }: Loaded, { to }: Mailing): Promise<void> {
  const order = { ...orderOf(purchase, facts), mailedTo: to };
  await updatePurchase(db, seq, purchase, { purchase: { ...purchase, order, updatedAt: facts.now } });
  announce(db, { type: 'request', requestId: purchase.id });
}

async function withdraw(services: Services, request: Ordered, mailing: Mailing, failure: MailFailure): Promise<void> {
  const { change, notices } = withdrawMailing(request, request.timeline, mailing, failure);
  await commitChange(services, request, change);
  await sendNotices(services, request, notices);
}

export function recordOutcome(services: Services, requestId: string, mailing: Mailing, outcome: MailOutcome) {
  return changeUnattended(services, requestId, async (request) => {
    const timeline = await readTimeline(services.db, request.seq);
    const isLatest = mailingUnderWay(request, timeline)?.position === mailing.position;
    if (outcome.state !== 'sent') await withdraw(services, { ...request, timeline }, mailing, outcome);
    else if (isLatest) await confirm(services, request, mailing);
  });
}

export async function withdrawLostOrder(services: Services, request: Loaded): Promise<void> {
  const timeline = await readTimeline(services.db, request.seq);
  const mailing = mailingUnderWay(request, timeline);
  if (mailing) await withdraw(services, { ...request, timeline }, mailing, LOST_MAIL);
}
