import { checkSeesReports, refuse, reminderNotices, waitingFor, type Reminded } from '@countersign/core';
import { sendNotices } from '../notifications/notify';
import { enforce } from '../platform/http/refused';
import { openForChange, writeAs } from '../requests/changing';
import type { Services } from '../services';
import type { Caller } from '../sign-in/caller';
import { wasJustReminded } from './waiting';

export function remind(services: Services, asked: Caller, requestId: string): Promise<Reminded> {
  const { db } = services;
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
    await sendNotices(services, request, notices);
    return { people: notices.map(({ person: { id, name } }) => ({ id, name })) };
  });
}
