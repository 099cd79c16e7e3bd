import { isDeepStrictEqual } from 'node:util';
import { toTimestamp, type AuditEntry, type Named } from '@countersign/core';
import type { Services } from '../services';
import { ADMINISTRATION_CHAIN, nextLink } from './chain';

/** A record's values, whole, on either side of a change. */
export type Audited = Omit<AuditEntry, 'at' | 'actor'>;

/** Keeps only the fields that differ, and nothing if none does. Call it while holding the company's lock. */
export async function audit({ db, now, secretKey }: Services, actor: Named | null, change: Audited): Promise<void> {
  const { before, after } = change;
  const fields = Object.keys(after).filter(
    (field) => field !== 'id' && field !== 'version' && !isDeepStrictEqual(before?.[field], after[field]),
  );
  if (fields.length === 0) return;

  const pick = (values: Audited['after']) => Object.fromEntries(fields.map((field) => [field, values[field] ?? null]));
  const entry: AuditEntry = {
    ...change,
    at: toTimestamp(now()),
    actor: actor && { id: actor.id, name: actor.name },
    before: before && pick(before),
    after: pick(after),
  };
  const last = await db.query.selectFrom('audit').selectAll().orderBy('position', 'desc').limit(1).executeTakeFirst();
  await db.query
    .insertInto('audit')
    .values(nextLink(secretKey, ADMINISTRATION_CHAIN, last, entry))
    .execute();
}
