import { REACHES, type Instant, type Scope, type Stage, type Status } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import { matches, type TokenSearch } from '../../platform/database/dialects/dialect';
import type { Bindable } from '../../platform/database/prepared';
import { canBeDoneFrom, type WorkQueue } from '../tasks/work-queues';
import { isVisible } from './visibility';

export interface State {
  status: Status;
  stage: Stage;
}

/** Which requests are wanted, and through which indexes they are reached. */
export interface ListQuery {
  scope: Scope;
  /** Only what waits at these. */
  workQueues?: WorkQueue[];
  /** Searches of the index, which stand in for whatever `states` leaves out. */
  candidates?: TokenSearch[];
  /** With `workQueues`, which otherwise need no scope. */
  onlyOwn?: boolean;
  /** Routings have no index by time of change, so where there are many, the changes are walked instead. */
  manyRouted?: boolean;
  status?: Status;
  stage?: Stage;
  /** Only the requests in these are walked. An index holds those of each state in order. */
  states?: State[];
  /** A pattern that the number or title must match. */
  like?: string;
  withFiles?: boolean;
  /** Only requests older than this `seq`. */
  before?: number;
  /** Only requests changed after this `updatedAt` and `seq` and before `syncCursor`, taken in the order of their changes. */
  changed?: { after: [Instant, number]; syncCursor: Instant };
  limit: number;
}

/** One index that can be walked newest first, over rows that include `requests`. */
interface Path {
  from: RawBuilder<unknown>;
  seq: string;
  where: RawBuilder<unknown>;
  /** The index's first column, if it is to be named in the order. */
  leading?: string;
}

type Filter = Partial<Bindable<State>>;

const allOf = (...conditions: unknown[]) => sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);

const isIn = ({ status, stage }: Filter, table = 'requests') =>
  allOf(status && sql`${sql.table(table)}.status = ${status}`, stage && sql`${sql.table(table)}.stage = ${stage}`);

/** With `=`, or ordered by `seq` alone, PostgreSQL may walk all requests in the hope of an early match. */
const byColumn = (column: string, value: Bindable<string>, filter: Filter): Path => ({
  from: sql`requests`,
  seq: 'requests.seq',
  where: sql`${sql.ref(column)} in (${value}, ${value}) and ${isIn(filter)}`,
  leading: column,
});

const routedTo = (userId: Bindable<string>, filter: Filter): Path => ({
  from: sql`routings cross join requests`,
  seq: 'requestSeq',
  where: sql`seq = "requestSeq" and "userId" = ${userId} and "fromElsewhere" = 1 and ${isIn(filter, 'routings')}`,
});

const changedAndRoutedTo = (userId: Bindable<string>, filter: Filter): Path[] =>
  REACHES.map((reach) => ({
    from: sql`requests`,
    seq: 'requests.seq',
    where: sql`reach = ${reach} and (select count(*) from routings where ${routedTo(userId, filter).where}) > 0`,
  }));

const waitingAt = (workQueue: Bindable<WorkQueue>, { status, stage }: Filter): Path[] =>
  workQueue.queues.map((queue) => ({
    from: sql`tasks cross join requests`,
    seq: 'requestSeq',
    where: allOf(
      sql`seq = "requestSeq" and queue = ${queue}`,
      isIn({ stage }, 'tasks'),
      canBeDoneFrom(workQueue),
      isIn({ status }),
    ),
  }));

function visiblePaths({ scope, manyRouted }: Bindable<ListQuery>, filter: Filter): Path[] {
  return [
    byColumn('requesterId', scope.personId, filter),
    ...scope.reaches.map((reach) => byColumn('reach', reach, filter)),
    ...scope.preApprovers.flatMap(({ id, departmentKey }) => [
      byColumn('departmentKey', departmentKey, filter),
      ...(manyRouted ? changedAndRoutedTo(id, filter) : [routedTo(id, filter)]),
    ]),
  ];
}

const inTurn = (walks: RawBuilder<unknown>[]) => sql.join(walks, sql` union all `);

/**
 * A list of `seq` that includes the first `limit` wanted requests. Each path is walked on its own and stops at the limit,
 * so the cost does not grow with the company.
 */
export function reachedBy(walk: Bindable<ListQuery>, condition?: RawBuilder<unknown>): RawBuilder<number> {
  const { scope, workQueues, candidates = [], states, onlyOwn, like, withFiles, before, changed, limit } = walk;

  function along(path: Path) {
    const seq = sql.ref(path.seq);
    const where = allOf(
      path.where,
      // SQLite's search index would ignore the bound as a floating-point number.
      before !== undefined && sql`${seq} < cast(${before} as bigint)`,
      changed && sql`(requests."updatedAt", requests.seq) > (${changed.after[0]}, ${changed.after[1]})`,
      changed && sql`requests."updatedAt" < ${changed.syncCursor}`,
      onlyOwn && isVisible(scope),
      // PostgreSQL drops what a partial index implies, and could then not seek `before` without the second half.
      withFiles && sql`"hasFiles" = 1 and "hasFiles" <= (select 1)`,
      like && matches('requests.search', like),
      condition,
    );
    const columns = [path.leading ?? [], changed ? ['requests.updatedAt', 'requests.seq'] : path.seq].flat();
    const order = sql.join(columns.map((column) => sql`${sql.ref(column)} ${sql.raw(changed ? 'asc' : 'desc')}`));
    return sql`select seq from (select ${seq} as seq from ${path.from} where ${where} order by ${order} limit ${limit}) as walk`;
  }

  /** An older span is searched only if the newer ones have not reached the limit. */
  function among({ spans, terms }: Bindable<TokenSearch>) {
    const where = allOf(sql`requests.seq = candidates.seq`, isIn(walk), isVisible(scope));
    const walks = spans(terms, before).map((span) =>
      along({ from: sql`${span} as candidates cross join requests`, seq: 'candidates.seq', where }),
    );
    return changed ? inTurn(walks) : sql`select seq from (${inTurn(walks)} limit ${limit}) as spans`;
  }

  const paths = workQueues
    ? workQueues.flatMap((workQueue) => waitingAt(workQueue, walk))
    : (states ?? [walk]).flatMap((filter) => visiblePaths(walk, filter));
  return sql`(${inTurn([...paths.map(along), ...candidates.map(among)])})`;
}

/** Only the newest `limit` of them. A limit further out would tempt PostgreSQL to walk all requests and look each up here. */
export function newestOn(walk: Bindable<ListQuery>, condition?: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(select distinct seq from ${reachedBy(walk, condition)} as reached order by seq desc limit ${walk.limit})`;
}
