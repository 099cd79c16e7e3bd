import { REACHES, type Instant, type Scope, type Stage, type Status } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import { matches, type TokenSearch } from '../platform/database/dialect';
import type { Bindable } from '../platform/database/prepared';
import { isVisible } from './visible';
import { canBeDoneAt, type Desk } from './waiting';

/** Which requests are wanted, and through which indexes they are reached. */
export interface Walk {
  scope: Scope;
  /** Only what waits at these. */
  desks?: Desk[];
  /** Only what the search index proposes. */
  candidates?: TokenSearch;
  /** With `desks`, which otherwise need no scope. */
  onlyOwn?: boolean;
  /** Routings have no index by time of change, so where there are many, the changes are walked instead. */
  manyRouted?: boolean;
  status?: Status;
  stage?: Stage;
  /** A pattern that the number or title must match. */
  like?: string;
  withFiles?: boolean;
  /** Only requests older than this `seq`. */
  before?: number;
  /** Only requests changed after this `updatedAt` and `seq` and before `horizon`, taken in the order of their changes. */
  changed?: { after: [Instant, number]; horizon: Instant };
  limit: number;
}

/** One index that can be walked newest first, over rows that include `requests`. */
interface Path {
  from: RawBuilder<unknown>;
  seq: string;
  where: RawBuilder<unknown>;
  /** The columns to filter by, where the index has its own. */
  stage?: string;
  status?: string;
}

const byColumn = (column: string, value: Bindable<string>): Path => ({
  from: sql`requests`,
  seq: 'requests.seq',
  where: sql`${sql.ref(column)} = ${value}`,
});

const routedTo = (userId: Bindable<string>): Path => ({
  from: sql`routings cross join requests`,
  seq: 'requestSeq',
  where: sql`seq = "requestSeq" and "userId" = ${userId} and "fromElsewhere" = 1`,
  stage: 'routings.stage',
  status: 'routings.status',
});

const changedAndRoutedTo = (userId: Bindable<string>): Path[] =>
  REACHES.map((reach) => ({
    from: sql`requests cross join routings`,
    seq: 'requests.seq',
    where: sql`reach = ${reach} and ${routedTo(userId).where}`,
  }));

const waitingAt = (desk: Bindable<Desk>): Path[] =>
  desk.queues.map((queue) => ({
    from: sql`tasks cross join requests`,
    seq: 'requestSeq',
    where: sql`seq = "requestSeq" and queue = ${queue} and ${canBeDoneAt(desk)}`,
    stage: 'tasks.stage',
  }));

function pathsOf({ scope, desks, candidates, manyRouted }: Bindable<Walk>): Path[] {
  if (desks) return desks.flatMap(waitingAt);
  if (candidates) {
    const from = sql`${candidates.select(candidates.terms)} as candidates cross join requests`;
    return [{ from, seq: 'candidates.seq', where: sql`requests.seq = candidates.seq and ${isVisible(scope)}` }];
  }
  return [
    byColumn('requesterId', scope.personId),
    ...scope.reaches.map((reach) => byColumn('reach', reach)),
    ...scope.preApprovers.flatMap(({ id, departmentKey }) => [
      byColumn('departmentKey', departmentKey),
      ...(manyRouted ? changedAndRoutedTo(id) : [routedTo(id)]),
    ]),
  ];
}

/**
 * A list of `seq` that includes the first `limit` wanted requests. Each path is walked on its own and stops at the limit,
 * so the cost does not grow with the company.
 */
export function reachedBy(walk: Bindable<Walk>, condition?: RawBuilder<unknown>): RawBuilder<number> {
  const { scope, onlyOwn, status, stage, like, withFiles, before, changed, limit } = walk;
  const walks = pathsOf(walk).map((path) => {
    const seq = sql.ref(path.seq);
    const filters = [
      path.where,
      before !== undefined && sql`${seq} < ${before}`,
      changed && sql`(requests."updatedAt", requests.seq) > (${sql.join<unknown>(changed.after)})`,
      changed && sql`requests."updatedAt" < ${changed.horizon}`,
      status && sql`${sql.ref(path.status ?? 'requests.status')} = ${status}`,
      stage && sql`${sql.ref(path.stage ?? 'requests.stage')} = ${stage}`,
      onlyOwn && isVisible(scope),
      withFiles && sql`"hasFiles" = 1`,
      like && matches('requests.search', like),
      condition,
    ];
    const where = sql.join(filters.filter(Boolean), sql` and `);
    const order = changed ? sql`requests."updatedAt", requests.seq` : sql`${seq} desc`;
    return sql`select seq from (select ${seq} as seq from ${path.from} where ${where} order by ${order} limit ${limit}) as walk`;
  });
  return sql`(${sql.join(walks, sql` union all `)})`;
}
