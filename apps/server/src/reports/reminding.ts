import { checkSeesReports, refuse, reminderNotices, waitingFor, type Reminded } from '@countersign/core';
import { announce } from '../notifications/announcements';
import { enforce } from '../platform/http/refused';
import { newId } from '../platform/ids';
import { openForChange, writeAs } from '../requests/changing';
import type { Services } from '../services';
import type { Caller } from '../sign-in/caller';
import { wasJustReminded } from './waiting';

export function remind(services: Services, asked: Caller, requestId: string): Promise<Reminded> {
  const { db, mailer, publicUrl } = services;
  return writeAs(services, asked, async (caller) => {
    enforce(checkSeesReports(caller.person));
    const request = await openForChange(db, caller, requestId);
    const { seq, purchase, facts } = request;
    const { since, stuck } = waitingFor(purchase, facts);
    const notices = reminderNotices(request);
    if (notices.length === 0)
      enforce(refuse('wrong_stage', { message: stuck ?? 'This request waits for nobody else' }));
    if (await wasJustReminded(db, seq, since, facts.now)) return { people: [] };

    await db.query
      .insertInto('manualReminders')
      .values({ requestSeq: seq, remindedAt: facts.now })
      .onConflict((conflict) => conflict.column('requestSeq').doUpdateSet({ remindedAt: facts.now }))
      .execute();
    const about = { requestId, requestNumber: purchase.number, read: 0, createdAt: facts.now } as const;
    await db.query
      .insertInto('notifications')
      .values(notices.map(({ person, ...notice }) => ({ ...notice, ...about, id: newId(), userId: person.id })))
      .execute();
    for (const { person, title, body } of notices) {
      announce(db, { type: 'notifications', userId: person.id });
      db.afterCommit(() =>
        mailer?.send({
          to: { name: person.name, email: person.email },
          subject: `Reminder: ${purchase.number} ${purchase.title}`,
          sender: facts.name,
          heading: title,
          paragraphs: body.split('\n'),
          link: { label: 'Open the request', url: `${publicUrl}/app/requests/${requestId}` },
          footnote: 'You get this mail because the request still waits for you.',
        }),
      );
    }
    return { people: notices.map(({ person: { id, name } }) => ({ id, name })) };
  });
}
