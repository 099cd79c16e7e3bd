import { toTimestamp, type Day, type LedgerExport, type Page, type PageQuery } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { ROWS_PER_BATCH } from '../../platform/database/tables/batches';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { found } from '../../platform/http/refused';
import type { ExportedEntry } from './invoice-documents';

const finishedExports = (db: Database) =>
  db.query
    .selectFrom('ledgerExports')
    .innerJoin('users', 'users.id', 'madeById')
    .select(['ledgerExports.id', 'number', 'through', 'entries', 'documents', 'madeAt', 'madeById', 'users.name'])
    .where('reachedSeq', 'is', null);

type ExportRow = Awaited<ReturnType<ReturnType<typeof finishedExports>['executeTakeFirstOrThrow']>>;

function toExport({ madeAt, madeById, name, ...row }: ExportRow): LedgerExport {
  return { ...row, madeBy: { id: madeById, name }, madeAt: toTimestamp(madeAt) };
}

export async function loadExport(db: Database, id: string): Promise<LedgerExport> {
  return toExport(found(await finishedExports(db).where('ledgerExports.id', '=', id).executeTakeFirst()));
}

/** Newest first, and without those that found nothing new. */
export async function listExports(db: Database, query: PageQuery): Promise<Page<LedgerExport>> {
  const rows = await finishedExports(db)
    .where('number', '<', readCursor(query, sequence) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('number', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, ({ number }) => number, toExport);
}

export type DatedEntry = ExportedEntry & { postedOn: Day };

/** An export's entries by date, in constant memory. */
export async function* entriesIn(db: Database, exportId: string): AsyncGenerator<DatedEntry> {
  const ofExport = db.query
    .selectFrom('journalEntries')
    .selectAll()
    .where('exportId', '=', exportId)
    .orderBy('postedOn')
    .orderBy('requestSeq')
    .orderBy('position')
    .limit(ROWS_PER_BATCH);
  const after = ({ postedOn, requestSeq, position }: Row<'journalEntries'>) =>
    ofExport.where(sql<boolean>`("postedOn", "requestSeq", position) > (${postedOn}, ${requestSeq}, ${position})`);

  let last: Row<'journalEntries'> | undefined;
  do {
    const rows = await (last ? after(last) : ofExport).execute();
    for (const { postedOn, content } of rows) yield { ...(JSON.parse(content) as ExportedEntry), postedOn };
    last = rows[ROWS_PER_BATCH - 1];
  } while (last);
}
