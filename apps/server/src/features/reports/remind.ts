import { refuse, reminderNotifications, sendsReminders, waitingFor, type Reminded } from '@countersign/core';
import { verbatim } from '@countersign/messages';
import type { Caller } from '../../company/caller';
import { enforce } from '../../platform/http/refused';
import { msg, translatorFor } from '../../platform/messages';
import { openForChange, writeAs } from '../../purchases/actions/transactions';
import type { Services } from '../../purchases/services';
import { sendNotifications } from '../notifications/notify';
import { wasJustReminded } from './waiting';

export function remind(services: Services, asked: Caller, requestId: string): Promise<Reminded> {
  const { db } = services;
  return writeAs(services, asked, async (caller) => {
    const t = translatorFor(caller);
    if (!sendsReminders(caller.person)) enforce(refuse('not_allowed'));
    const request = await openForChange(db, caller, requestId);
    const { seq, purchase, data } = request;
    const { since, stuck } = waitingFor(purchase, data, t);
    const notifications = reminderNotifications(request);
    if (notifications.length === 0)
      enforce(refuse('wrong_stage', { message: stuck ? verbatim(stuck) : msg('manualReminder.nobodyToRemind') }));
    if (await wasJustReminded(db, seq, since, data.now)) return { people: [] };

    await db.query
      .insertInto('manualReminders')
      .values({ requestSeq: seq, remindedAt: data.now })
      .onConflict((conflict) => conflict.column('requestSeq').doUpdateSet({ remindedAt: data.now }))
      .execute();
    await sendNotifications(services, request, notifications);
    return { people: notifications.map(({ person: { id, name } }) => ({ id, name })) };
  });
}
