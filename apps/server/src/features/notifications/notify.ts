import { isMailed, notificationsFor, type NewNotification, type Purchase } from '@countersign/core';
import { announce } from '../../company/announcements';
import { newId } from '../../platform/ids';
import type { Mail } from '../../platform/mail/mailer';
import type { Reaction, SavedChange, WriteServices } from '../../purchases/services';
import { readTimeline } from '../../purchases/store/timeline';
import { dailyReadersAmong } from './mail-choice';
import { storeNotifications } from './unread-counts';

function whyMailed({ person, kind, topic }: NewNotification, { requesterId }: Purchase): string {
  if (kind === 'action_needed' && topic !== 'comment') return 'the request needs you';
  return person.id === requesterId ? 'you raised the request' : 'you have a part in the request';
}

function toMail(notification: NewNotification, purchase: Purchase, company: string, publicUrl: string): Mail {
  const { person, title, body } = notification;
  return {
    to: { name: person.name, email: person.email },
    subject: `${title}: ${purchase.number} ${purchase.title}`,
    sender: company,
    heading: title,
    paragraphs: body.split('\n'),
    link: { label: 'Open the request', url: `${publicUrl}/app/requests/${purchase.id}` },
    footnote: `You get this mail because ${whyMailed(notification, purchase)}. On Profile you can choose one mail a day instead.`,
  };
}

async function storeAndMail(
  { db, mailer, publicUrl }: WriteServices,
  { purchase, data }: Pick<SavedChange, 'purchase' | 'data'>,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;

  const about = { requestId: purchase.id, requestNumber: purchase.number, read: 0, createdAt: data.now } as const;
  const rows = notifications.map(({ person, ...notification }) => ({
    ...notification,
    ...about,
    id: newId(),
    userId: person.id,
  }));
  await storeNotifications(db, rows);

  const mailed = notifications.filter(isMailed);
  const toldDaily = await dailyReadersAmong(
    db,
    mailed.map(({ person }) => person.id),
  );
  db.afterCommit(() => {
    for (const notification of mailed)
      if (!toldDaily.has(notification.person.id)) mailer?.send(toMail(notification, purchase, data.name, publicUrl));
  });
}

/** Stores notices about a request, mails those that are mailed, and tells open screens that it has news. */
export const sendNotifications: typeof storeAndMail = (services, request, notifications) => {
  announce(services.db, { type: 'request', requestId: request.purchase.id });
  return storeAndMail(services, request, notifications);
};

/** With no event it is the company that changed, which open screens hear of once for all requests. */
export const notify: Reaction = async (services, saved) => {
  const timeline = saved.event?.kind === 'payment_voided' ? await readTimeline(services.db, saved.seq) : [];
  await (saved.event ? sendNotifications : storeAndMail)(services, saved, notificationsFor(saved, timeline));
};
