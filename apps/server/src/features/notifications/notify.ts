import { isMailed, needsTimeline, notificationsFor, type NewNotification, type Purchase } from '@countersign/core';
import { announce } from '../../company/announcements';
import type { CompanySnapshot } from '../../company/snapshot';
import { bit } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import type { Mail } from '../../platform/mail/mail-types';
import { translatorFor, type Translator } from '../../platform/messages';
import type { Reaction, SavedChange, WriteServices } from '../../purchases/services';
import { readTimeline } from '../../purchases/store/timeline';
import { dailyReadersAmong } from './mail-choice';
import { toStoredWording } from './stored-wording';
import { storeNotifications } from './unread-counts';

function whyMailed({ person, kind, topic }: NewNotification, { requesterId }: Purchase) {
  if (kind === 'action_needed' && topic !== 'comment') return 'needed';
  return person.id === requesterId ? 'requester' : 'involved';
}

/** Administrators answer a proposed supplier in the console. */
function linkFor(t: Translator, { kind, topic }: NewNotification, { id }: Purchase, publicUrl: string): Mail['link'] {
  return kind === 'action_needed' && topic === 'supplier_proposal'
    ? { label: t('notificationMail.openConsole'), url: `${publicUrl}/console/suppliers` }
    : { label: t('notificationMail.open'), url: `${publicUrl}/app/requests/${id}` };
}

function toMail(notification: NewNotification, purchase: Purchase, company: CompanySnapshot, publicUrl: string): Mail {
  const { person } = notification;
  const t = translatorFor(person, company);
  const title = t(notification.title);
  return {
    to: { name: person.name, email: person.email },
    locale: t.locale,
    subject: t('notificationMail.subject', { title, number: purchase.number, request: purchase.title }),
    sender: company.name,
    heading: title,
    paragraphs: t(notification.body).split('\n'),
    link: linkFor(t, notification, purchase, publicUrl),
    footnote: t(`notificationMail.footnote.${whyMailed(notification, purchase)}`),
  };
}

async function storeAndMail(
  { db, mailer, publicUrl }: WriteServices,
  { purchase, data }: Pick<SavedChange, 'purchase' | 'data'>,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;

  const urgent = notifications.filter((each) => isMailed(each) && !each.forDailyMail);
  const dailyReaders = await dailyReadersAmong(
    db,
    urgent.map(({ person }) => person.id),
  );
  const atOnce = new Set(urgent.filter(({ person }) => !dailyReaders.has(person.id)));

  const about = { requestId: purchase.id, requestNumber: purchase.number, read: 0, createdAt: data.now } as const;
  const rows = notifications.map((notification) => ({
    ...about,
    ...toStoredWording(notification),
    id: newId(),
    userId: notification.person.id,
    kind: notification.kind,
    topic: notification.topic,
    action: notification.action ?? null,
    forDailyMail: bit(isMailed(notification) && !atOnce.has(notification)),
  }));
  await storeNotifications(db, rows);
  db.afterCommit(() => {
    for (const notification of atOnce) mailer?.send(toMail(notification, purchase, data, publicUrl));
  });
}

/** Stores notifications about a request, mails those that cannot wait, and tells open screens that it changed. */
export const sendNotifications: typeof storeAndMail = (services, request, notifications) => {
  announce(services.db, { type: 'request', requestId: request.purchase.id });
  return storeAndMail(services, request, notifications);
};

/** Without an event, the company changed and not the request. Open screens are told of that once, not for each request. */
export const notify: Reaction = async (services, saved) => {
  const timeline = needsTimeline(saved) ? await readTimeline(services.db, saved.seq) : [];
  await (saved.event ? sendNotifications : storeAndMail)(services, saved, notificationsFor(saved, timeline));
};
