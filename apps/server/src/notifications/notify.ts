import { isMailed, noticesFor, type Notice, type Purchase } from '@countersign/core';
import { newId } from '../platform/ids';
import type { Letter } from '../platform/mail/mailer';
import type { Reaction, Saved } from '../requests/saved';
import type { Recording } from '../services';
import { announce } from './announcements';

function toLetter(
  { person, kind, title, body }: Notice,
  purchase: Purchase,
  company: string,
  publicUrl: string,
): Letter {
  return {
    to: { name: person.name, email: person.email },
    subject: `${title}: ${purchase.number} ${purchase.title}`,
    sender: company,
    heading: title,
    paragraphs: body.split('\n'),
    link: { label: 'Open the request', url: `${publicUrl}/app/requests/${purchase.id}` },
    footnote:
      kind === 'action_needed'
        ? 'You get this mail because the request needs you.'
        : 'You get this mail because you raised the request.',
  };
}

/** Stores notices about a request, mails those that are mailed, and tells open screens that it has news. */
export async function sendNotices(
  { db, mailer, publicUrl }: Recording,
  { purchase, facts }: Pick<Saved, 'purchase' | 'facts'>,
  notices: Notice[],
): Promise<void> {
  announce(db, { type: 'request', requestId: purchase.id });
  if (notices.length === 0) return;

  const about = { requestId: purchase.id, requestNumber: purchase.number, read: 0, createdAt: facts.now } as const;
  const rows = notices.map(({ person, ...notice }) => ({ ...notice, ...about, id: newId(), userId: person.id }));
  await db.query.insertInto('notifications').values(rows).execute();
  db.afterCommit(() => {
    for (const notice of notices.filter(isMailed)) mailer?.send(toLetter(notice, purchase, facts.name, publicUrl));
  });
}

export const notify: Reaction = (services, saved) => sendNotices(services, saved, noticesFor(saved));
