import {
  orderStateOn,
  requestRow,
  toTimestamp,
  type Day,
  type Instant,
  type ListedRequest,
  type RequestPage,
  type RequestQuery,
} from '@countersign/core';
import type { InferResult } from 'kysely';
import * as z from 'zod';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { readCursor, sequence, toPage } from '../../platform/http/paging';
import { advanceSyncCursor, readSyncCursor } from '../store/sync-cursor';
import { listedSeqs, newestSeqs, type ListQuery } from './list-query';
import { planListQuery, type ListFilter } from './plan-list-query';

const selectListed = (query: Database['query']) =>
  query
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requesterId')
    .leftJoin('suppliers', 'suppliers.id', 'selectedSupplierId')
    .select(['selectedSupplierId as supplierId', 'suppliers.name as supplierName', 'orderProgress', 'goodsDueOn'])
    .select(['seq', 'requests.id', 'number', 'title', 'requesterId', 'users.name as requesterName', 'costCentre'])
    .select(['requests.currency', 'estimatedTotal', 'total', 'totalCurrency', 'selectedOfferId', 'neededBy'])
    .select(['stage', 'status', 'requests.version', 'createdAt', 'updatedAt']);

const rowsOf = prepared((query, list: Given<ListQuery>) => {
  const rows = selectListed(query);
  return list.changed
    ? rows.where('seq', 'in', listedSeqs(list)).orderBy('updatedAt').orderBy('seq').limit(list.limit)
    : rows.where('seq', 'in', newestSeqs(list)).orderBy('seq', 'desc');
});

const rowOf = prepared((query, seq: Given<number>) => selectListed(query).where('seq', '=', seq));

function toListed(row: InferResult<ReturnType<typeof selectListed>>[number], today: Day): ListedRequest {
  return {
    ...requestRow(
      { ...row, estimatedTotal: { minor: row.estimatedTotal, currency: row.currency } },
      { id: row.requesterId, name: row.requesterName },
      { minor: row.total, currency: row.totalCurrency },
    ),
    supplier: row.supplierId && row.supplierName ? { id: row.supplierId, name: row.supplierName } : null,
    orderState: orderStateOn(today, row),
  };
}

/** One request as a list shows it. It does not check who may see it. */
export async function listedRequest(db: Database, seq: number, today: Day): Promise<ListedRequest> {
  return toListed(only(await rowOf(db, seq)), today);
}

async function findPage(db: Database, caller: Caller, filter: ListFilter): Promise<RequestPage> {
  return toPage(
    await rowsOf(db, await planListQuery(db, caller, { ...filter, limit: filter.limit + 1 })),
    filter,
    ({ updatedAt, seq }) => (filter.changed ? [updatedAt, seq] : seq),
    (row) => toListed(row, caller.company.today),
  );
}

const ChangePosition = z.tuple([sequence, sequence]);

/** A request that changes meanwhile moves to the end, so paging skips none. Only the last page needs a new sync cursor. */
async function listChanges(db: Database, caller: Caller, query: RequestQuery, since: Instant): Promise<RequestPage> {
  const after = readCursor(query, ChangePosition) ?? [since, 0];
  const upTo = (syncCursor: Instant) => findPage(db, caller, { ...query, changed: { after, syncCursor } });

  const known = await readSyncCursor(db);
  const settled = await upTo(known);
  if (settled.nextCursor) return settled;

  const syncCursor = await advanceSyncCursor(db, known);
  const page = syncCursor === known ? settled : await upTo(syncCursor);
  return page.nextCursor ? page : { ...page, nextUpdatedSince: toTimestamp(syncCursor) };
}

export function listRequests(db: Database, caller: Caller, query: RequestQuery): Promise<RequestPage> {
  return query.updatedSince
    ? listChanges(db, caller, query, Date.parse(query.updatedSince))
    : findPage(db, caller, { ...query, before: readCursor(query, sequence) });
}
