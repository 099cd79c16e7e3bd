import { checkAdministrator, lostOversightNotice, type Person, type Verdict } from '@countersign/core';
import { audit, type Audited } from '../audit/log';
import { announce } from '../notifications/announcements';
import { accessLetters, type AccessChange } from '../people/access-mail';
import { loadPerson } from '../people/users';
import { enforce } from '../platform/http/refused';
import { newId } from '../platform/ids';
import type { Letter } from '../platform/mail/mailer';
import { batchesOf, inTurns } from '../platform/turns';
import { reroute, type Changed } from '../requests/rerouting';
import type { Recording } from '../services';
import { controlLetters } from './control-mail';
import { currentStanding, COMPANY_LOCK, type Standing } from './standing';

export interface Circumstances {
  services: Recording;
  /** Null for the server's own commands and jobs. */
  actor: Person | null;
  /** As it stood before. */
  company: Standing;
}

export interface Administration extends Circumstances {
  audit: (...changes: Audited[]) => Promise<void>;
  changed: Changed;
  /** Mailed after the commit. */
  accessChanges: AccessChange[];
  /** A sentence for each control that was loosened. Mailed after the commit. */
  controlNotices: string[];
}

async function post({ mailer }: Recording, ...groups: Iterable<Letter>[]): Promise<void> {
  for (const letters of groups)
    for await (const batch of inTurns(batchesOf(letters))) for (const letter of batch) mailer?.send(letter);
}

/** The one way to change people, deputies, suppliers, rates or policy. Waiting work follows the change in the same transaction. */
export async function administer<Result>(
  services: Recording,
  caller: { person: Person } | null,
  work: (administration: Administration) => Promise<Result>,
  checkActor: (actor: Person) => Verdict = checkAdministrator,
): Promise<Result> {
  const { db } = services;
  let posting: Promise<void> | undefined;
  const outcome = await db.write(async () => {
    await db.lock(COMPANY_LOCK);
    const actor = caller && (await loadPerson(db, caller.person.id));
    if (actor) enforce(checkActor(actor));

    const before = await currentStanding(services);
    const changed: Changed = { people: [], supplierIds: [] };
    const accessChanges: AccessChange[] = [];
    const controlNotices: string[] = [];
    const result = await work({
      services,
      actor,
      company: before,
      changed,
      accessChanges,
      controlNotices,
      audit: (...changes) => audit(services, actor, ...changes),
    });

    await db.query.updateTable('company').set({ revision: newId() }).execute();
    const after = await currentStanding(services);
    const unwatched = lostOversightNotice(actor?.id, before, after);
    if (unwatched) controlNotices.push(unwatched);
    db.afterCommit(() => {
      posting = post(
        services,
        controlLetters(controlNotices, actor, after),
        accessLetters(accessChanges, actor, before),
      );
    });

    const { day } = await db.query.selectFrom('routedDay').select('day').executeTakeFirstOrThrow();
    await reroute(services, { ...before, today: day }, after, changed);
    await db.query.updateTable('routedDay').set({ day: after.today }).execute();
    announce(db, { type: 'everything' });
    return result;
  });
  await posting;
  return outcome;
}
