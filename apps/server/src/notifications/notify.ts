import { isMailed, noticesFor, type Notice, type Purchase } from '@countersign/core';
import { newId } from '../platform/ids';
import type { Letter } from '../platform/mail/mailer';
import type { Reaction } from '../requests/saved';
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

export const notify: Reaction = async ({ db, mailer, publicUrl }, saved) => {
  const { purchase, facts } = saved;
  announce(db, { type: 'request', requestId: purchase.id });
  const notices = noticesFor(saved);
  if (notices.length === 0) return;

  const about = { requestId: purchase.id, requestNumber: purchase.number, read: 0, createdAt: facts.now } as const;
  const rows = notices.map(({ person, ...notice }) => ({ ...notice, ...about, id: newId(), userId: person.id }));
  await db.query.insertInto('notifications').values(rows).execute();
  db.afterCommit(() => {
    for (const notice of notices.filter(isMailed)) mailer?.send(toLetter(notice, purchase, facts.name, publicUrl));
  });
};
