import { isDeepStrictEqual } from 'node:util';
import { toTimestamp, type AuditEntry, type Named } from '@countersign/core';
import type { Platform } from '../platform/installation/platform';
import { ADMINISTRATION_CHAIN, nextLink } from './seal-chain';

/** A record's values, whole, on either side of a change. */
export type Audited = Omit<AuditEntry, 'at' | 'actor'>;

function onlyDifferences(change: Audited): Audited[] {
  const { before, after } = change;
  const fields = Object.keys(after).filter(
    (field) => field !== 'id' && field !== 'version' && !isDeepStrictEqual(before?.[field], after[field]),
  );
  // A limit means nothing without its currency.
  if (fields.includes('approvalLimit')) fields.push('currency');
  const pick = (values: Audited['after']) => Object.fromEntries(fields.map((field) => [field, values[field] ?? null]));
  return fields.length === 0 ? [] : [{ ...change, before: before && pick(before), after: pick(after) }];
}

/** Keeps only the fields that differ, and nothing if none does. Call it while holding the company's lock. */
export async function audit(
  { db, now, secretKey }: Pick<Platform, 'db' | 'now' | 'secretKey'>,
  actor: Named | null,
  ...changes: Audited[]
): Promise<void> {
  const stamp = { at: toTimestamp(now()), actor: actor && { id: actor.id, name: actor.name } };
  const entries = changes.flatMap(onlyDifferences).map((change): AuditEntry => ({ ...change, ...stamp }));
  if (entries.length === 0) return;

  let last = await db.query.selectFrom('audit').selectAll().orderBy('position', 'desc').limit(1).executeTakeFirst();
  const links = entries.map((entry) => (last = nextLink(secretKey, ADMINISTRATION_CHAIN, last, entry)));
  await db.query.insertInto('audit').values(links).execute();
}
