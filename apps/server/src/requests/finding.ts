import { fold, scopeOf, type RequestQuery, type Scope } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database/database';
import { contains } from '../platform/database/dialect';
import type { Caller } from '../sign-in/caller';
import { canBeDoneBy, queuesOf } from './waiting';

export interface Search extends Omit<RequestQuery, 'cursor'> {
  /** Only requests older than this `seq`. */
  before?: number;
  /** A further condition on `requests`. */
  where?: RawBuilder<boolean>;
}

/** One index that can be walked newest first, over rows that include `requests`. */
interface Path {
  from: RawBuilder<unknown>;
  seq: string;
  where: RawBuilder<unknown>;
}

const SHORTEST_INDEXED_TERM = 3;

const byColumn = (column: string, value: string): Path => ({
  from: sql`requests`,
  seq: 'requests.seq',
  where: sql`${sql.ref(column)} = ${value}`,
});

function visiblePaths({ personId, preApprovesFor, reaches }: Scope): Path[] {
  const paths = [byColumn('requesterId', personId), ...reaches.map((reach) => byColumn('reach', reach))];
  if (preApprovesFor === null) return paths;
  const routed = {
    from: sql`routings cross join requests`,
    seq: 'requestSeq',
    where: sql`seq = "requestSeq" and "userId" = ${personId} and "fromElsewhere" = 1`,
  };
  return [...paths, byColumn('departmentKey', preApprovesFor), routed];
}

/** Core's `isInScope` as a condition on `requests`. It uses no index, so it suits rows that were found some other way. */
export function isVisible({ personId, preApprovesFor, reaches }: Scope): RawBuilder<boolean> {
  const ways = [sql`requests."requesterId" = ${personId}`, ...reaches.map((reach) => sql`requests.reach = ${reach}`)];
  if (preApprovesFor !== null) {
    ways.push(
      sql`requests."departmentKey" = ${preApprovesFor}`,
      sql`exists (select 1 from routings where routings."requestSeq" = requests.seq and "userId" = ${personId})`,
    );
  }
  return sql`(${sql.join(ways, sql` or `)})`;
}

function pathsFor(db: Database, caller: Caller, { waiting, mine }: Search, term: string): Path[] {
  const scope = scopeOf(caller.person);
  if (waiting) {
    const doable = canBeDoneBy(caller);
    return queuesOf(caller).map((queue) => ({
      from: sql`tasks cross join requests`,
      seq: 'requestSeq',
      where: sql`seq = "requestSeq" and queue = ${queue} and ${doable}`,
    }));
  }
  const paths = visiblePaths(mine ? { ...scope, preApprovesFor: null, reaches: [] } : scope);
  // One person's own requests are fewer than the matches of a common word.
  if (paths.length === 1 || Array.from(term).length < SHORTEST_INDEXED_TERM) return paths;
  return [
    {
      from: sql`${db.dialect.matching('requests', term)} as matches cross join requests`,
      seq: 'matches.seq',
      where: sql`requests.seq = matches.seq and ${isVisible(scope)}`,
    },
  ];
}

/**
 * A list of `seq` that includes the newest `limit` requests which the caller sees and the search matches.
 * Each way of seeing them is walked on its own and stops at the limit, so the cost does not grow with the company.
 */
export function newestMatches(db: Database, caller: Caller, search: Search): RawBuilder<number> {
  const { status, stage, waiting, mine, before = Number.MAX_SAFE_INTEGER, where, limit } = search;
  const term = fold(search.q ?? '');
  const filters = [
    status && sql`status = ${status}`,
    stage && sql`${sql.ref(waiting ? 'tasks.stage' : 'requests.stage')} = ${stage}`,
    mine && sql`"requesterId" = ${caller.person.id}`,
    term && contains('requests.search', term),
    where,
  ].filter(Boolean);

  const walks = pathsFor(db, caller, search, term).map((path) => {
    const seq = sql.ref(path.seq);
    const conditions = sql.join([path.where, sql`${seq} < ${before}`, ...filters], sql` and `);
    return sql`select seq from (select ${seq} as seq from ${path.from} where ${conditions} order by ${seq} desc limit ${limit}) as walk`;
  });
  return sql`(${sql.join(walks, sql` union all `)})`;
}
