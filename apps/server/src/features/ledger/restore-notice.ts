import { toTimestamp, type Instant } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import type { Administration } from '../administration/administer';

/** A backup that still has the notice of an earlier restore keeps that, since it reaches further back. */
export async function noteRestoreForLedger(db: Database, takenAt: Instant): Promise<void> {
  await db.query
    .insertInto('ledgerRestoreNotice')
    .values({ id: 1, takenAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function restoredBackupOf(db: Database): Promise<string | null> {
  const notice = await db.query.selectFrom('ledgerRestoreNotice').select('takenAt').executeTakeFirst();
  return notice ? toTimestamp(notice.takenAt) : null;
}

export async function dismissLedgerNotice({ services: { db }, company, audit }: Administration): Promise<void> {
  if (!(await db.query.deleteFrom('ledgerRestoreNotice').returning('id').executeTakeFirst())) return;
  const change = { before: { ledgerCheckedAfterRestore: false }, after: { ledgerCheckedAfterRestore: true } };
  await audit({ subject: 'company', subjectId: 'company', subjectName: company.name, ...change });
}
