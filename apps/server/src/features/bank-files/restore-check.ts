import { toTimestamp, type Instant } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import type { Administration } from '../administration/administer';

/** Since the backup was taken, files may have been made and paid, and those that it holds may have been downloaded. */
export async function requireBankCheck(db: Database, takenAt: Instant): Promise<void> {
  await db.query
    .insertInto('uncheckedRestore')
    .values({ id: 1, takenAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db.query
    .updateTable('bankFiles')
    .set({ downloadedAt: takenAt })
    .where('status', '=', 'open')
    .where('downloadedAt', 'is', null)
    .execute();
}

export async function uncheckedSince(db: Database): Promise<string | null> {
  const row = await db.query.selectFrom('uncheckedRestore').select('takenAt').executeTakeFirst();
  return row ? toTimestamp(row.takenAt) : null;
}

export async function recordBankCheck({ services: { db }, company, audit }: Administration): Promise<void> {
  if (!(await db.query.deleteFrom('uncheckedRestore').returning('id').executeTakeFirst())) return;
  const change = { before: { bankCheckedAfterRestore: false }, after: { bankCheckedAfterRestore: true } };
  await audit({ subject: 'company', subjectId: 'company', subjectName: company.name, ...change });
}
