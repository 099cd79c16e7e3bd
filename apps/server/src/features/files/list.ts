import {
  field,
  fileItem,
  holds,
  seesHiddenFiles,
  withoutAuditorRole,
  type FileQuery,
  type ListedFile,
  type Page,
} from '@countersign/core';
import { sql } from 'kysely';
import { MAX } from 'uuid';
import * as z from 'zod';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { matchesAll } from '../../platform/database/dialects/dialect';
import type { Bit } from '../../platform/database/tables/columns';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { newestSeqs } from '../../purchases/listing/list-query';
import { planListQuery } from '../../purchases/listing/plan-list-query';
import { searchFor, textMatches } from '../../purchases/listing/search';
import { isVisibleTo } from '../../purchases/listing/visibility-sql';
import { selectFiles, toStoredFile } from '../../purchases/store/file-records';
import { loadVisible } from '../../purchases/store/load-purchase';

/** Private files sort as if their request were newer than any other. */
const PRIVATE = Number.MAX_SAFE_INTEGER - 1;
const Position = z.tuple([sequence, field.id()]);

export async function listFiles(db: Database, caller: Caller, query: FileQuery): Promise<Page<ListedFile>> {
  const { person } = caller;
  const limit = query.limit + 1;
  const search = searchFor(db, query.q);
  const [afterSeq, afterId] = readCursor(query, Position) ?? [PRIVATE, MAX];
  const isWanted = sql<boolean>`(coalesce(files."requestSeq", ${PRIVATE}), files.id) < (${afterSeq}, ${afterId})
    and ${search ? sql`(${matchesAll('files.search', search.textPatterns)} or ${textMatches(search)})` : sql`true`}
    and ${seesHiddenFiles(person) ? sql`true` : sql`hidden = 0`}`;
  const hasPart = holds(person, 'auditor')
    ? isVisibleTo({ company: caller.company, person: withoutAuditorRole(person) })
    : sql`true`;

  const wanted = selectFiles(db)
    .select(['number', 'title'])
    .select(sql<Bit>`case when files."requestSeq" is null or ${hasPart} then 0 else 1 end`.as('readOnly'))
    .where(isWanted)
    // Adding 0 keeps PostgreSQL from scanning all files in this order.
    .orderBy(sql`files."requestSeq" + 0`, 'desc')
    .orderBy('files.id', 'desc')
    .limit(limit);
  const requests = query.requestId
    ? [(await loadVisible(db, caller, query.requestId)).seq]
    : newestSeqs(
        await planListQuery(db, caller, { limit, q: query.q, before: afterSeq + 1, withFiles: true }),
        sql`exists (select 1 from files where files."requestSeq" = requests.seq and ${isWanted})`,
      );
  const rows = [
    ...(query.requestId
      ? []
      : await wanted.where('files.requestSeq', 'is', null).where('ownerId', '=', person.id).execute()),
    ...(await wanted.where('files.requestSeq', 'in', requests).execute()),
  ];

  return toPage(
    rows,
    query,
    ({ requestSeq, id }) => [requestSeq ?? PRIVATE, id],
    ({ number, title, readOnly, ...row }) => ({
      ...fileItem(toStoredFile(row), person, { readOnly: readOnly === 1 }),
      request: row.requestId && number && title ? { id: row.requestId, number, title } : null,
    }),
  );
}
