import { checkAdministrator, lostOversight, type CheckResult, type Person } from '@countersign/core';
import type { Message } from '@countersign/messages';
import { announce } from '../../company/announcements';
import { audit, type Audited } from '../../company/audit-log';
import { loadPerson } from '../../company/people';
import { COMPANY_LOCK, currentSnapshot, type CompanySnapshot } from '../../company/snapshot';
import { batchesOf, inTurns } from '../../platform/event-loop-turns';
import { enforce } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import type { Mail } from '../../platform/mail/mail-types';
import type { Reader } from '../../platform/messages';
import { reroute, type Changed } from '../../purchases/actions/reroute';
import type { WriteServices } from '../../purchases/services';
import { accessMails, type AccessChange } from './access-mail';
import { controlMails } from './control-mail';

export interface EditContext extends Reader {
  services: WriteServices;
  /** Null for the server's own commands and jobs. */
  actor: Person | null;
  /** The company before the change. */
  company: CompanySnapshot;
}

export interface Administration extends EditContext {
  audit: (...changes: Audited[]) => Promise<void>;
  changed: Changed;
  /** Mailed after the commit. */
  accessChanges: AccessChange[];
  /** A message for each control that was loosened. Mailed after the commit. */
  loosenedControls: Message[];
  /** Further mails. They are read and sent after the commit. */
  mails: Iterable<Mail>[];
}

async function sendMails({ mailer }: WriteServices, ...groups: Iterable<Mail>[]): Promise<void> {
  for (const mails of groups)
    for await (const batch of inTurns(batchesOf(mails))) for (const mail of batch) mailer?.send(mail);
}

/** The one way to change people, deputies, suppliers, rates or policy. Open tasks are reassigned in the same transaction. */
export async function administer<Result>(
  services: WriteServices,
  caller: ({ person: Person } & Reader) | null,
  work: (administration: Administration) => Promise<Result>,
  checkActor: (actor: Person) => CheckResult = checkAdministrator,
): Promise<Result> {
  const { db } = services;
  let sending: Promise<void> | undefined;
  const outcome = await db.write(async () => {
    await db.lock(COMPANY_LOCK);
    const actor = caller && (await loadPerson(db, caller.person.id));
    if (actor) enforce(checkActor(actor));

    const before = await currentSnapshot(services);
    const changed: Changed = { people: [], supplierIds: [] };
    const accessChanges: AccessChange[] = [];
    const loosenedControls: Message[] = [];
    const mails: Iterable<Mail>[] = [];
    const result = await work({
      services,
      actor,
      company: before,
      language: caller?.language ?? 'en',
      changed,
      accessChanges,
      loosenedControls,
      mails,
      audit: (...changes) => audit(services, actor, ...changes),
    });

    await db.query.updateTable('company').set({ revision: newId() }).execute();
    const after = await currentSnapshot(services);
    const oversightLost = lostOversight(actor?.id, before, after);
    if (oversightLost) loosenedControls.push(oversightLost);
    db.afterCommit(() => {
      sending = sendMails(
        services,
        controlMails(loosenedControls, actor, after),
        accessMails(accessChanges, actor, before),
        ...mails,
      );
    });

    const { day } = await db.query.selectFrom('routedDay').select('day').executeTakeFirstOrThrow();
    await reroute(services, { ...before, today: day }, after, changed);
    await db.query.updateTable('routedDay').set({ day: after.today }).execute();
    announce(db, { type: 'everything' });
    return result;
  });
  await sending;
  return outcome;
}
