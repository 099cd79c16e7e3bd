import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  auditActorName,
  auditEventName,
  auditVocabulary,
  changesInWords,
  fold,
  type AuditEntry,
  type AuditQuery,
  type AuditReader,
  type Page,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { ITEMS_PER_TURN } from '../../platform/event-loop-turns';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { translatorFor } from '../../platform/messages';

const storedWords = ({ subjectName, before, after }: AuditEntry) =>
  [subjectName, ...Object.values(before ?? {}), ...Object.values(after)].filter((value) => typeof value === 'string');

const shownWords = (entry: AuditEntry, reader: AuditReader) => [
  auditActorName(entry, reader.t),
  reader.t(auditEventName(entry)),
  ...changesInWords(entry, reader).map(({ label, was, now }) => `${label}: ${was ? `${was} → ` : ''}${now}`),
];

function matcher({ q = '', subject, subjectId }: AuditQuery, reader: AuditReader) {
  const words = fold(q).split(' ').filter(Boolean);
  function hasWords(entry: AuditEntry) {
    const text = fold([...storedWords(entry), ...shownWords(entry, reader)].join(' '));
    return words.every((word) => text.includes(word));
  }
  return (entry: AuditEntry) =>
    (!subject || entry.subject === subject) &&
    (!subjectId || entry.subjectId === subjectId) &&
    (words.length === 0 || hasWords(entry));
}

const ESCAPE_OR_BEYOND_ASCII = /[^ -[\]-~]/;

/** Formatting adds zeros, separators and short currency signs such as "US$", but leaves these runs as they are stored. */
const LETTERS_OR_DIGITS = /\p{L}{3,}|[1-9](\d*[1-9])?/gu;

/** Rules most entries out without parsing them. In plain ASCII, folding a word only lowers its case. */
function prefilter({ q = '', subjectId = '' }: AuditQuery, reader: AuditReader) {
  const vocabulary = fold(auditVocabulary(reader).join(' '));
  const runs = (fold(q).match(LETTERS_OR_DIGITS) ?? []).filter((run) => !vocabulary.includes(run));
  return (text: string) =>
    text.includes(subjectId) &&
    (runs.every((run) => text.toLowerCase().includes(run)) || ESCAPE_OR_BEYOND_ASCII.test(text));
}

/** Newest first. It searches the sealed text itself, because an index beside it could be altered to hide an entry. */
export async function listAudit(db: Database, caller: Caller, query: AuditQuery): Promise<Page<AuditEntry>> {
  const t = translatorFor(caller);
  const reader = { t, currency: caller.company.currency, locale: query.locale ?? t.locale };
  const [mayMatch, matches] = [prefilter(query, reader), matcher(query, reader)];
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
