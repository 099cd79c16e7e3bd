import { setImmediate as letOthersRun } from 'node:timers/promises';
import { fold, type AuditEntry, type AuditQuery, type Page } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { readCursor, sequence, toPage } from '../platform/http/paging';
import { ITEMS_PER_TURN } from '../platform/turns';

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

const ESCAPE_OR_BEYOND_ASCII = /[^ -[\]-~]/;

/** Rules most entries out without parsing them. In plain ASCII, folding a word only lowers its case. */
function sieve({ q = '', subjectId = '' }: AuditQuery) {
  const words = fold(q).split(/[ ·]/).filter(Boolean);
  return (text: string) =>
    text.includes(subjectId) &&
    (words.every((word) => text.toLowerCase().includes(word)) || ESCAPE_OR_BEYOND_ASCII.test(text));
}

/** Newest first. It sifts the sealed text itself, because an index beside it could be altered to hide an entry. */
export async function listAudit(db: Database, query: AuditQuery): Promise<Page<AuditEntry>> {
  const [mayMatch, matches] = [sieve(query), matcher(query)];
  const found: { position: number; entry: AuditEntry }[] = [];
  let before: number | undefined = readCursor(query, sequence) ?? Number.MAX_SAFE_INTEGER;

  while (before !== undefined && found.length <= query.limit) {
    const rows: { position: number; text: string }[] = await db.query
      .selectFrom('audit')
      .select(['position', 'text'])
      .where('position', '<', before)
      .orderBy('position', 'desc')
      .limit(ITEMS_PER_TURN)
      .execute();
    for (const { position, text } of rows) {
      if (found.length > query.limit) break;
      if (!mayMatch(text)) continue;
      const entry = JSON.parse(text) as AuditEntry;
      if (matches(entry)) found.push({ position, entry });
    }
    before = rows[ITEMS_PER_TURN - 1]?.position;
    await letOthersRun();
  }
  return toPage(
    found,
    query,
    ({ position }) => position,
    ({ entry }) => entry,
  );
}
