import { setImmediate as letOthersRun } from 'node:timers/promises';
import { fold, type AuditEntry, type AuditQuery, type Page } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { readCursor, sequence, toPage } from '../platform/http/paging';

const BATCH = 1000;

function matcher({ q, subject, subjectId }: AuditQuery) {
  const term = q && fold(q);
  const wordsOf = ({ subjectName, actor, before, after }: AuditEntry) =>
    [subjectName, actor?.name, ...Object.values(before ?? {}), ...Object.values(after)].filter(
      (value) => typeof value === 'string',
    );
  return (entry: AuditEntry) =>
    (!subject || entry.subject === subject) &&
    (!subjectId || entry.subjectId === subjectId) &&
    (!term || fold(wordsOf(entry).join(' · ')).includes(term));
}

/** Newest first. It sifts the sealed text itself, because an index beside it could be altered to hide an entry. */
export async function listAudit(db: Database, query: AuditQuery): Promise<Page<AuditEntry>> {
  const matches = matcher(query);
  const found: { position: number; entry: AuditEntry }[] = [];
  let before: number | undefined = readCursor(query, sequence) ?? Number.MAX_SAFE_INTEGER;

  for (let size = query.limit + 1; before !== undefined && found.length <= query.limit; size = BATCH) {
    const rows: { position: number; text: string }[] = await db.query
      .selectFrom('audit')
      .select(['position', 'text'])
      .where('position', '<', before)
      .orderBy('position', 'desc')
      .limit(size)
      .execute();
    for (const { position, text } of rows) {
      if (query.subjectId && !text.includes(query.subjectId)) continue;
      const entry = JSON.parse(text) as AuditEntry;
      if (matches(entry)) found.push({ position, entry });
    }
    before = rows[size - 1]?.position;
    await letOthersRun();
  }
  return toPage(
    found,
    query,
    ({ position }) => position,
    ({ entry }) => entry,
  );
}
