import { DAY, type AuditEntry, type Instant } from '@countersign/core';
import type { Database } from '../../platform/database/database';

const REMEMBERED_DAYS = 180;

/**
 * The mail addresses that each supplier has lost lately, by its id. Changing the address first must not keep the supplier
 * from hearing of a new account. They come from the audit log, where nobody can take them away.
 */
export async function formerAddresses(db: Database, now: Instant): Promise<Map<string, string[]>> {
  const rows = await db.query
    .selectFrom('audit')
    .select('text')
    .where('text', 'like', '%"subject":"supplier"%"before":{%"email":"%')
    .execute();
  const addresses = new Map<string, string[]>();
  for (const { text } of rows) {
    const { subjectId, at, before } = JSON.parse(text) as AuditEntry;
    if (typeof before?.email === 'string' && Date.parse(at) > now - REMEMBERED_DAYS * DAY)
      addresses.set(subjectId, [...(addresses.get(subjectId) ?? []), before.email]);
  }
  return addresses;
}
