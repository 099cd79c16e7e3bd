import { requestRow, toTimestamp, type Instant, type RequestPage, type RequestQuery } from '@countersign/core';
import * as z from 'zod';
import type { Database } from '../platform/database/database';
import { prepared, type Given } from '../platform/database/prepared';
import { readCursor, sequence, toPage } from '../platform/http/paging';
import type { Caller } from '../sign-in/caller';
import { planWalk, type Search } from './finding';
import { advanceHorizon, readHorizon } from './horizon';
import { newestOn, reachedBy, type Walk } from './walking';

const rowsOf = prepared((query, walk: Given<Walk>) => {
  const rows = query
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requesterId')
    .select(['seq', 'requests.id', 'number', 'title', 'requesterId', 'users.name as requesterName', 'costCentre'])
    .select(['requests.currency', 'estimatedTotal', 'total', 'totalCurrency', 'selectedOfferId', 'neededBy'])
    .select(['stage', 'status', 'requests.version', 'createdAt', 'updatedAt']);
  return walk.changed
    ? rows.where('seq', 'in', reachedBy(walk)).orderBy('updatedAt').orderBy('seq').limit(walk.limit)
    : rows.where('seq', 'in', newestOn(walk)).orderBy('seq', 'desc');
});

async function findPage(db: Database, caller: Caller, search: Search): Promise<RequestPage> {
  return toPage(
    await rowsOf(db, await planWalk(db, caller, { ...search, limit: search.limit + 1 })),
    search,
    ({ updatedAt, seq }) => (search.changed ? [updatedAt, seq] : seq),
    (row) =>
      requestRow(
        { ...row, estimatedTotal: { minor: row.estimatedTotal, currency: row.currency } },
        { id: row.requesterId, name: row.requesterName },
        { minor: row.total, currency: row.totalCurrency },
      ),
  );
}

const ChangePosition = z.tuple([sequence, sequence]);

/** A request that changes meanwhile moves to the end, so paging skips none. Only the last page needs a new horizon. */
async function listChanges(db: Database, caller: Caller, query: RequestQuery, since: Instant): Promise<RequestPage> {
  const after = readCursor(query, ChangePosition) ?? [since, 0];
  const upTo = (horizon: Instant) => findPage(db, caller, { ...query, changed: { after, horizon } });

  const known = await readHorizon(db);
  const settled = await upTo(known);
  if (settled.nextCursor) return settled;

  const horizon = await advanceHorizon(db, known);
  const page = horizon === known ? settled : await upTo(horizon);
  return page.nextCursor ? page : { ...page, nextUpdatedSince: toTimestamp(horizon) };
}

export function listRequests(db: Database, caller: Caller, query: RequestQuery): Promise<RequestPage> {
  return query.updatedSince
    ? listChanges(db, caller, query, Date.parse(query.updatedSince))
    : findPage(db, caller, { ...query, before: readCursor(query, sequence) });
}
