import { requestRow, type Page, type RequestQuery, type RequestRow } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { readCursor, sequence, toPage } from '../platform/http/paging';
import type { Caller } from '../sign-in/caller';
import { newestMatches } from './finding';

export async function listRequests(db: Database, caller: Caller, query: RequestQuery): Promise<Page<RequestRow>> {
  const limit = query.limit + 1;
  const rows = await db.query
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requesterId')
    .select(['seq', 'requests.id', 'number', 'title', 'requesterId', 'users.name as requesterName', 'costCentre'])
    .select(['requests.currency', 'estimatedTotal', 'total', 'totalCurrency', 'selectedOfferId', 'neededBy'])
    .select(['stage', 'status', 'requests.version', 'createdAt', 'updatedAt'])
    .where('seq', 'in', await newestMatches(db, caller, { ...query, limit, before: readCursor(query, sequence) }))
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();

  return toPage(
    rows,
    query,
    ({ seq }) => seq,
    (row) =>
      requestRow(
        { ...row, estimatedTotal: { minor: row.estimatedTotal, currency: row.currency } },
        { id: row.requesterId, name: row.requesterName },
        { minor: row.total, currency: row.totalCurrency },
      ),
  );
}
