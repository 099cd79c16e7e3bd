import { toTimestamp, type RestoreNotice } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import type { Administration } from './administer';

export async function saveRestoreNotice(db: Database, notice: Omit<Row<'restoreNotice'>, 'id'>): Promise<void> {
  await db.query
    .insertInto('restoreNotice')
    .values({ id: 1, ...notice })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(notice))
    .execute();
}

export async function readRestoreNotice(db: Database): Promise<RestoreNotice> {
  const row = await db.query.selectFrom('restoreNotice').selectAll().executeTakeFirst();
  if (!row) return { restore: null };
  const { takenAt, restoredAt, skippedNumbers } = row;
  return { restore: { takenAt: toTimestamp(takenAt), restoredAt: toTimestamp(restoredAt), skippedNumbers } };
}

export async function dismissRestoreNotice({ services: { db }, company, audit }: Administration): Promise<void> {
  if (!(await db.query.deleteFrom('restoreNotice').returning('id').executeTakeFirst())) return;
  const change = { before: { checkedAfterRestore: false }, after: { checkedAfterRestore: true } };
  await audit({ subject: 'company', subjectId: 'company', subjectName: company.name, ...change });
}
