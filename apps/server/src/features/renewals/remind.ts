import { renewalReminders } from '@countersign/core';
import { companyName, currentSnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { inTurns } from '../../platform/event-loop-turns';
import { changeUnattended } from '../../purchases/actions/transactions';
import type { LoadedRequest, Services } from '../../purchases/services';
import { routeToOwner } from '../../purchases/store/routings';
import { sendNotifications } from '../notifications/notify';
import { dueRenewals } from './list';

/** Notes that everyone who is asked knows of a renewal that is due, and returns the reminders of those who did not. */
export async function claimReminders(db: Database, { seq, purchase, data }: LoadedRequest) {
  const reminders = renewalReminders(purchase, data);
  if (reminders.length === 0) return [];
  const claimed = await db.query
    .insertInto('renewalReminders')
    .values(reminders.map(({ person }) => ({ requestSeq: seq, userId: person.id, remindedOn: data.today })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .execute();
  return reminders.filter(({ person }) => claimed.some(({ userId }) => userId === person.id));
}

/** Notifies each person once of a renewal that is due. That includes someone who has just become its cost centre's owner. */
export async function remindOfRenewals(services: Services): Promise<void> {
  const { db } = services;
  if ((await companyName(db)) === undefined) return;
  const due = await dueRenewals(db, await currentSnapshot(services));
  const untold = due.filter(({ people, remindedOn }) => people.some(({ id }) => !remindedOn(id)));
  for await (const { id } of inTurns(untold)) {
    await changeUnattended(services, id, async (request) => {
      await routeToOwner(db, request);
      await sendNotifications(services, request, await claimReminders(db, request));
    });
  }
}
