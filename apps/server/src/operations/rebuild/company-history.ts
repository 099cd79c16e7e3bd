import { dayIn, isTimeZone, toTimestamp, type AuditEntry, type Day, type Instant } from '@countersign/core';
import type { CompanySnapshot } from '../../company/snapshot';
import type { Database } from '../../platform/database/database';
import { contains } from '../../platform/database/dialects/dialect';

/** The audit log's entries about one kind of subject. Unreadable ones are left out; `verify` reports their seals. */
export async function auditEntriesAbout(db: Database, subject: AuditEntry['subject']): Promise<AuditEntry[]> {
  const about = contains('text', `"subject":"${subject}"`);
  const rows = await db.query.selectFrom('audit').select('text').where(about).orderBy('position').execute();
  return rows.flatMap(({ text }) => {
    try {
      return JSON.parse(text) as AuditEntry;
    } catch {
      return [];
    }
  });
}

/** The day on which an instant fell, in the time zone that the company had then. */
export type DayAt = (at: Instant) => Day;

export async function readCalendar(db: Database, { timeZone }: CompanySnapshot): Promise<DayAt> {
  const changes = (await auditEntriesAbout(db, 'company')).flatMap(({ at, after: { timeZone: zone } }) =>
    typeof zone === 'string' && isTimeZone(zone) ? { at, zone } : [],
  );
  const [first, ...later] = changes;
  return (instant) =>
    dayIn((later.findLast(({ at }) => at <= toTimestamp(instant)) ?? first)?.zone ?? timeZone, instant);
}
