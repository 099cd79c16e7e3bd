import { fold, REACHES, scopeOf, type Instant, type RequestQuery, type Scope } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database/database';
import { contains } from '../platform/database/dialect';
import type { Caller } from '../sign-in/caller';
import { searchCandidates } from './search-index';
import { canBeDoneAt, desksOf } from './waiting';

export interface Search extends Omit<RequestQuery, 'cursor'> {
  /** Only requests older than this `seq`. */
  before?: number;
  /** Only requests changed after this `updatedAt` and `seq` and before `horizon`, taken in the order of their changes. */
  changed?: { after: [Instant, number]; horizon: Instant };
  /** Only requests with a file that meets this condition, which then stands in for matching `q`. */
  withFile?: RawBuilder<boolean>;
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

/** Reading this many requests is quicker than asking the search index. */
const FEW = 500;

const byColumn = (column: string, value: string): Path => ({
  from: sql`requests`,
  seq: 'requests.seq',
  where: sql`${sql.ref(column)} = ${value}`,
});

const routedTo = (userId: string): Path => ({
  from: sql`routings cross join requests`,
  seq: 'requestSeq',
  where: sql`seq = "requestSeq" and "userId" = ${userId} and "fromElsewhere" = 1`,
  stage: 'routings.stage',
  status: 'routings.status',
});

/** Routings have no index by time of change, so where there are many, the changes are walked instead. */
const changedAndRoutedTo = (userId: string): Path[] =>
  REACHES.map((reach) => ({
    from: sql`requests cross join routings`,
    seq: 'requests.seq',
    where: sql`reach = ${reach} and ${routedTo(userId).where}`,
  }));

function visiblePaths({ personId, preApprovers, reaches }: Scope, routed: (userId: string) => Path | Path[]): Path[] {
  return [
    byColumn('requesterId', personId),
    ...reaches.map((reach) => byColumn('reach', reach)),
    ...preApprovers.flatMap(({ id, departmentKey }) => [byColumn('departmentKey', departmentKey), routed(id)].flat()),
  ];
}

function waitingPaths(caller: Caller): Path[] {
  return desksOf(caller).flatMap((desk) =>
    desk.queues.map((queue) => ({
      from: sql`tasks cross join requests`,
      seq: 'requestSeq',
      where: sql`seq = "requestSeq" and queue = ${queue} and ${canBeDoneAt(desk)}`,
      stage: 'tasks.stage',
    })),
  );
}

/** Core's `isInScope` as a condition on `requests`. It uses no index, so it suits rows that were found some other way. */
export function isVisible({ personId, preApprovers, reaches }: Scope): RawBuilder<boolean> {
  const ways = [
    sql`requests."requesterId" = ${personId}`,
    ...reaches.map((reach) => sql`requests.reach = ${reach}`),
    ...preApprovers.flatMap(({ id, departmentKey }) => [
      sql`requests."departmentKey" = ${departmentKey}`,
      sql`exists (select 1 from routings where routings."requestSeq" = requests.seq and "userId" = ${id})`,
    ]),
  ];
  return sql`(${sql.join(ways, sql` or `)})`;
}

export const isVisibleTo = ({ person, company }: Caller) => isVisible(scopeOf(person, company));

/** Each path is walked on its own and stops at the limit, so the cost does not grow with the company. */
function walk(
  paths: Path[],
  { status, stage, before, changed, limit }: Search,
  conditions: RawBuilder<unknown>[],
): RawBuilder<number> {
  const walks = paths.map((path) => {
    const seq = sql.ref(path.seq);
    const filters = [
      before !== undefined && sql`${seq} < ${before}`,
      changed && sql`(requests."updatedAt", requests.seq) > (${sql.join(changed.after)})`,
      changed && sql`requests."updatedAt" < ${changed.horizon}`,
      status && sql`${sql.ref(path.status ?? 'requests.status')} = ${status}`,
      stage && sql`${sql.ref(path.stage ?? 'requests.stage')} = ${stage}`,
    ].filter(Boolean);
    const where = sql.join([path.where, ...filters, ...conditions], sql` and `);
    const order = changed ? sql`requests."updatedAt", requests.seq` : sql`${seq} desc`;
    return sql`select seq from (select ${seq} as seq from ${path.from} where ${where} order by ${order} limit ${limit}) as walk`;
  });
  return sql.join<RawBuilder<unknown>>(walks, sql` union all `).$castTo<number>();
}

async function holdFew(
  db: Database,
  paths: Path[],
  search: Search,
  conditions: RawBuilder<unknown>[],
): Promise<boolean> {
  const beyond = sql`${walk(paths, { ...search, limit: FEW + 1 }, conditions)} limit 1 offset ${FEW}`;
  return (await beyond.execute(db.query)).rows.length === 0;
}

/** A list of `seq` that includes the first `limit` requests, usually the newest, which the caller sees and the search matches. */
export async function newestMatches(db: Database, caller: Caller, search: Search): Promise<RawBuilder<number>> {
  const { waiting, mine, withFile } = search;
  const scope = { ...scopeOf(caller.person, caller.company), ...(mine && { preApprovers: [], reaches: [] }) };
  const routings = search.changed ? scope.preApprovers.map(({ id }) => routedTo(id)) : [];
  const manyRouted = routings.length > 0 && !(await holdFew(db, routings, { limit: FEW }, []));
  const paths = waiting ? waitingPaths(caller) : visiblePaths(scope, manyRouted ? changedAndRoutedTo : routedTo);
  const conditions = [...(mine && waiting ? [isVisible(scope)] : []), ...(withFile ? [sql`"hasFiles" = 1`] : [])];

  const term = fold(search.q ?? '');
  const indexed = term &&
    !waiting &&
    !(await holdFew(db, paths, search, conditions)) && {
      from: sql`${searchCandidates(db, withFile ? 'files' : 'request', term, scope)} as candidates cross join requests`,
      seq: 'candidates.seq',
      where: sql`requests.seq = candidates.seq and ${isVisible(scope)}`,
    };
  if (withFile)
    conditions.push(sql`exists (select 1 from files where files."requestSeq" = requests.seq and ${withFile})`);
  else if (term) conditions.push(contains('requests.search', term));
  return sql`(${walk(indexed ? [indexed] : paths, search, conditions)})`;
}
