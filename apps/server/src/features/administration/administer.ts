import { checkAdministrator, lostOversightNotice, type CheckResult, type Person } from '@countersign/core';
import { announce } from '../../company/announcements';
import { audit, type Audited } from '../../company/audit-log';
import { loadPerson } from '../../company/people';
import { COMPANY_LOCK, currentSnapshot, type CompanySnapshot } from '../../company/snapshot';
import { enforce } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import type { Mail } from '../../platform/mail/mailer';
import { batchesOf, inTurns } from '../../platform/turns';
import { reroute, type Changed } from '../../purchases/actions/reroute';
import type { WriteServices } from '../../purchases/services';
import { accessMails, type AccessChange } from './access-mail';
import { controlMails } from './control-mail';

export interface EditContext {
  services: WriteServices;
  /** Null for the server's own commands and jobs. */
  actor: Person | null;
  /** As it stood before. */
  company: CompanySnapshot;
}

export interface Administration extends EditContext {
  audit: (...changes: Audited[]) => Promise<void>;
  changed: Changed;
  /** Mailed after the commit. */
  accessChanges: AccessChange[];
  /** A sentence for each control that was loosened. Mailed after the commit. */
  controlNotices: string[];
}

async function post({ mailer }: WriteServices, ...groups: Iterable<Mail>[]): Promise<void> {
  for (const mails of groups)
    for await (const batch of inTurns(batchesOf(mails))) for (const mail of batch) mailer?.send(mail);
}

/** The one way to change people, deputies, suppliers, rates or policy. Waiting work follows the change in the same transaction. */
export async function administer<Result>(
  services: WriteServices,
  caller: { person: Person } | null,
  work: (administration: Administration) => Promise<Result>,
  checkActor: (actor: Person) => CheckResult = checkAdministrator,
): Promise<Result> {
  const { db } = services;
  let posting: Promise<void> | undefined;
  const outcome = await db.write(async () => {
    await db.lock(COMPANY_LOCK);
    const actor = caller && (await loadPerson(db, caller.person.id));
    if (actor) enforce(checkActor(actor));

    const before = await currentSnapshot(services);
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
    const after = await currentSnapshot(services);
    const unwatched = lostOversightNotice(actor?.id, before, after);
    if (unwatched) controlNotices.push(unwatched);
    db.afterCommit(() => {
      posting = post(services, controlMails(controlNotices, actor, after), accessMails(accessChanges, actor, before));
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
