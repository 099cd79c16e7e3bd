import { mailingUnderWay, MINUTE, orderOf, withdrawMailing, type Mailing, type TimelineEntry } from '@countersign/core';
import { currentStanding } from '../../company/standing';
import { announce } from '../../notifications/announcements';
import { sendNotices } from '../../notifications/notify';
import type { MailOutcome } from '../../platform/mail/mailer';
import { commitChange, writeOn } from '../../requests/changing';
import { loadPurchase, type Loaded } from '../../requests/loading';
import { updatePurchase } from '../../requests/saving';
import { readTimeline } from '../../requests/timeline';
import type { Services } from '../../services';

/** Well beyond all its tries and pauses. */
export const LONGEST_MAILING = 5 * MINUTE;

interface Ordered extends Loaded {
  timeline: TimelineEntry[];
}

function changeOrder(services: Services, requestId: string, work: (request: Ordered) => Promise<void>): Promise<void> {
  const { db } = services;
  return writeOn(db, requestId, async () => {
    const row = await db.query.selectFrom('requests').selectAll().where('id', '=', requestId).executeTakeFirstOrThrow();
    const request = await loadPurchase(db, row, await currentStanding(services));
    await work({ ...request, timeline: await readTimeline(db, row.seq) });
  });
}

async function confirm({ db }: Services, { seq, purchase, facts }: Ordered, { to }: Mailing): Promise<void> {
  const order = { ...orderOf(purchase, facts), mailedTo: to };
  await updatePurchase(db, seq, purchase, { purchase: { ...purchase, order, updatedAt: facts.now } });
  announce(db, { type: 'request', requestId: purchase.id });
}

async function withdraw(services: Services, request: Ordered, mailing: Mailing, complaint?: string): Promise<void> {
  const { change, notices } = withdrawMailing(request, request.timeline, mailing, complaint);
  await commitChange(services, request, change);
  await sendNotices(services, request, notices);
}

export function recordOutcome(services: Services, requestId: string, mailing: Mailing, complaint: MailOutcome) {
  return changeOrder(services, requestId, async (request) => {
    const isLatest = mailingUnderWay(request, request.timeline)?.position === mailing.position;
    if (complaint !== null) await withdraw(services, request, mailing, complaint);
    else if (isLatest) await confirm(services, request, mailing);
  });
}

/** A process that is killed while sending records no outcome, and its buyer must not go on waiting for the goods. */
export async function withdrawLostMailings(services: Services): Promise<void> {
  const { db, now } = services;
  const unconfirmed = await db.query
    .selectFrom('requests')
    .innerJoin('orders', 'orders.requestSeq', 'seq')
    .select('id')
    .where('reach', '=', 'approved')
    .where('stage', '=', 'delivery')
    .where('placedOn', 'is not', null)
    .where('mailedTo', 'is', null)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('timeline')
          .select('timeline.position')
          .whereRef('timeline.requestSeq', '=', 'orders.requestSeq')
          .where('text', 'like', '%"order_sent"%'),
      ),
    )
    .execute();

  for (const { id } of unconfirmed)
    await changeOrder(services, id, async (request) => {
      const mailing = mailingUnderWay(request, request.timeline);
      if (mailing && now() - mailing.startedAt > LONGEST_MAILING) await withdraw(services, request, mailing);
    });
}
