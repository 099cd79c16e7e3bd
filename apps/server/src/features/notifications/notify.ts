import { isMailed, notificationsFor, type NewNotification, type Purchase } from '@countersign/core';
import { announce } from '../../company/announcements';
import { newId } from '../../platform/ids';
import type { Mail } from '../../platform/mail/mail-types';
import { t } from '../../platform/messages';
import type { Reaction, SavedChange, WriteServices } from '../../purchases/services';
import { readTimeline } from '../../purchases/store/timeline';
import { dailyReadersAmong } from './mail-choice';
import { toStoredWording } from './stored-wording';
import { storeNotifications } from './unread-counts';

function whyMailed({ person, kind, topic }: NewNotification, { requesterId }: Purchase) {
  if (kind === 'action_needed' && topic !== 'comment') return 'needed';
  return person.id === requesterId ? 'requester' : 'involved';
}

function toMail(notification: NewNotification, purchase: Purchase, company: string, publicUrl: string): Mail {
  const { person } = notification;
  const title = t(notification.title);
  return {
    to: { name: person.name, email: person.email },
    subject: t('notificationMail.subject', { title, number: purchase.number, request: purchase.title }),
    sender: company,
    heading: title,
    paragraphs: t(notification.body).split('\n'),
    link: { label: t('notificationMail.open'), url: `${publicUrl}/app/requests/${purchase.id}` },
    footnote: t(`notificationMail.footnote.${whyMailed(notification, purchase)}`),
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
    ...toStoredWording(notification),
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

/** Stores notifications about a request, mails those that go by mail too, and tells open screens that it changed. */
export const sendNotifications: typeof storeAndMail = (services, request, notifications) => {
  announce(services.db, { type: 'request', requestId: request.purchase.id });
  return storeAndMail(services, request, notifications);
};

/** Without an event, the company changed and not the request. Open screens are told of that once, not for each request. */
export const notify: Reaction = async (services, saved) => {
  const timeline = saved.event?.kind === 'payment_voided' ? await readTimeline(services.db, saved.seq) : [];
  await (saved.event ? sendNotifications : storeAndMail)(services, saved, notificationsFor(saved, timeline));
};
