import { REACHES, type Instant } from '@countersign/core';
import { sql } from 'kysely';
import { COMPANY_LOCK } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import type { Given } from '../../platform/database/prepared';

// Changes commit out of order and clocks differ, so a connected system cannot simply ask for changes since its last call.
// The sync cursor is a safe time to ask from: every change stamped before it is committed, and no later one will be
// stamped before it.

/** The `updatedAt` to store, in a write that shares the company's lock. */
export function notBeforeSyncCursor(at: Given<Instant>) {
  return sql<Instant>`coalesce((select at from "changeHorizon" where at > ${at}), ${at})`;
}

/**
 * The same for a change to a stored request. After a clock that ran ahead, the cursor stays in the future, and the app
 * must still be able to tell each change from the last by its `updatedAt`.
 */
export function nextUpdatedAt(at: Given<Instant>) {
  return sql<Instant>`coalesce(
    (select case when at > "updatedAt" then at else "updatedAt" + 1 end from "changeHorizon" where at > ${at}), ${at})`;
}

export async function readSyncCursor(db: Database): Promise<Instant> {
  return (await db.query.selectFrom('changeHorizon').select('at').executeTakeFirst())?.at ?? 0;
}

async function afterLastChange(db: Database): Promise<Instant> {
  const latest = REACHES.map((reach) => sql`select max("updatedAt") + 1 as at from requests where reach = ${reach}`);
  const { rows } = await sql<{ at: Instant | null }>`${sql.join(latest, sql` union all `)}`.execute(db.query);
  return Math.max(...rows.map(({ at }) => at ?? 0));
}

/** Moves the cursor past every committed change. It waits for the writes under way, unless nothing has changed. */
export async function advanceSyncCursor(db: Database, known: Instant): Promise<Instant> {
  if ((await afterLastChange(db)) <= known) return known;
  return db.write(async () => {
    await db.lock(COMPANY_LOCK);
    const at = Math.max(await readSyncCursor(db), await afterLastChange(db));
    await db.query
      .insertInto('changeHorizon')
      .values({ id: 1, at })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ at }))
      .execute();
    return at;
  });
}
