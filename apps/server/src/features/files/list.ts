import {
  field,
  fileItem,
  holds,
  scopeOf,
  seesHiddenFiles,
  withoutAuditorRole,
  type FileQuery,
  type ListedFile,
  type Page,
  type Scope,
} from '@countersign/core';
import { sql } from 'kysely';
import { MAX } from 'uuid';
import * as z from 'zod';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { matchesAll } from '../../platform/database/dialects/dialect';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Bit } from '../../platform/database/tables/columns';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { newestSeqs, type ListQuery } from '../../purchases/listing/list-query';
import { planListQuery } from '../../purchases/listing/plan-list-query';
import { searchFor, textMatches, type Search } from '../../purchases/listing/search';
import { isVisible } from '../../purchases/listing/visibility-sql';
import { selectFiles, toStoredFile } from '../../purchases/store/file-records';
import { loadVisible } from '../../purchases/store/load-purchase';

/** Private files sort as if their request were newer than any other. */
const PRIVATE = Number.MAX_SAFE_INTEGER - 1;
const Position = z.tuple([sequence, field.id()]);

interface Filter {
  after: [seq: number, id: string];
  search: Search | undefined;
  withHidden: boolean;
  /** For an auditor: the requests in which they have a part. The files of all others are read-only. */
  ownScope: Scope | undefined;
  limit: number;
}

/** Exactly one of these is given. */
interface Source {
  /** Their private files. */
  ownerId?: string;
  requestSeq?: number;
  requests?: ListQuery;
}

const filesOf = prepared((query, filter: Given<Filter>, { ownerId, requestSeq, requests }: Given<Source>) => {
  const { after, search, withHidden, ownScope, limit } = filter;
  const isWanted = sql<boolean>`(coalesce(files."requestSeq", ${PRIVATE}), files.id) < (${after[0]}, ${after[1]})
    and ${search ? sql`(${matchesAll('files.search', search.textPatterns)} or ${textMatches(search)})` : sql`true`}
    and ${withHidden ? sql`true` : sql`hidden = 0`}`;
  const hasPart = ownScope ? isVisible(ownScope) : sql`true`;

  const wanted = selectFiles({ query })
    .select(['number', 'title'])
    .select(sql<Bit>`case when files."requestSeq" is null or ${hasPart} then 0 else 1 end`.as('readOnly'))
    .where(isWanted)
    // Adding 0 keeps PostgreSQL from scanning all files in this order.
    .orderBy(sql`files."requestSeq" + 0`, 'desc')
    .orderBy('files.id', 'desc')
    .limit(limit);
  if (ownerId) return wanted.where('files.requestSeq', 'is', null).where('ownerId', '=', ownerId);
  const hasWanted = sql`exists (select 1 from files where files."requestSeq" = requests.seq and ${isWanted})`;
  return wanted.where(
    'files.requestSeq',
    'in',
    requests ? newestSeqs(requests, hasWanted) : sql<number>`(${requestSeq})`,
  );
});

export async function listFiles(db: Database, caller: Caller, query: FileQuery): Promise<Page<ListedFile>> {
  const { person } = caller;
  const limit = query.limit + 1;
  const after = readCursor(query, Position) ?? [PRIVATE, MAX];
  const ownScope = holds(person, 'auditor') ? scopeOf(withoutAuditorRole(person), caller.company) : undefined;
  const filter = { after, search: searchFor(db, query.q), withHidden: seesHiddenFiles(person), ownScope, limit };
  const source = query.requestId
    ? { requestSeq: (await loadVisible(db, caller, query.requestId)).seq }
    : { requests: await planListQuery(db, caller, { limit, q: query.q, before: after[0] + 1, withFiles: true }) };
  const rows = [
    ...(query.requestId ? [] : await filesOf(db, filter, { ownerId: person.id })),
    ...(await filesOf(db, filter, source)),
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
