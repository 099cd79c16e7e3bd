import { isMailed, noticesFor, type Notice, type Purchase } from '@countersign/core';
import { newId } from '../platform/ids';
import type { Letter } from '../platform/mail/mailer';
import { dailyReadersAmong } from '../reminders/mail-choice';
import type { Reaction, Saved } from '../requests/saved';
import { readTimeline } from '../requests/timeline';
import type { Recording } from '../services';
import { announce } from './announcements';
import { addToInboxes } from './inbox';

function whyMailed({ person, kind, topic }: Notice, { requesterId }: Purchase): string {
  if (kind === 'action_needed' && topic !== 'comment') return 'the request needs you';
  return person.id === requesterId ? 'you raised the request' : 'you have a part in the request';
}

function toLetter(notice: Notice, purchase: Purchase, company: string, publicUrl: string): Letter {
  const { person, title, body } = notice;
  return {
    to: { name: person.name, email: person.email },
    subject: `${title}: ${purchase.number} ${purchase.title}`,
    sender: company,
    heading: title,
    paragraphs: body.split('\n'),
    link: { label: 'Open the request', url: `${publicUrl}/app/requests/${purchase.id}` },
    footnote: `You get this mail because ${whyMailed(notice, purchase)}. On Profile you can choose one mail a day instead.`,
  };
}

async function storeAndMail(
  { db, mailer, publicUrl }: Recording,
  { purchase, facts }: Pick<Saved, 'purchase' | 'facts'>,
  notices: Notice[],
): Promise<void> {
  if (notices.length === 0) return;

  const about = { requestId: purchase.id, requestNumber: purchase.number, read: 0, createdAt: facts.now } as const;
  const rows = notices.map(({ person, ...notice }) => ({ ...notice, ...about, id: newId(), userId: person.id }));
  await addToInboxes(db, rows);

  const mailed = notices.filter(isMailed);
  const toldDaily = await dailyReadersAmong(
    db,
    mailed.map(({ person }) => person.id),
  );
  db.afterCommit(() => {
    for (const notice of mailed)
      if (!toldDaily.has(notice.person.id)) mailer?.send(toLetter(notice, purchase, facts.name, publicUrl));
  });
}

/** Stores notices about a request, mails those that are mailed, and tells open screens that it has news. */
export const sendNotices: typeof storeAndMail = (services, request, notices) => {
  announce(services.db, { type: 'request', requestId: request.purchase.id });
  return storeAndMail(services, request, notices);
};

/** With no event it is the company that changed, which open screens hear of once for all requests. */
export const notify: Reaction = async (services, saved) => {
  const timeline = saved.event?.kind === 'payment_voided' ? await readTimeline(services.db, saved.seq) : [];
  await (saved.event ? sendNotices : storeAndMail)(services, saved, noticesFor(saved, timeline));
};
