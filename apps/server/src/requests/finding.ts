import { fold, scopeOf, type RequestQuery } from '@countersign/core';
import { sql } from 'kysely';
import type { Database } from '../platform/database/database';
import { containing } from '../platform/database/dialect';
import { prepared, type Given } from '../platform/database/prepared';
import type { Caller } from '../sign-in/caller';
import { searchCandidates } from './search-index';
import { desksOf } from './waiting';
import { reachedBy, type Walk } from './walking';

export { isVisible, isVisibleTo } from './visible';

export type Search = Omit<RequestQuery, 'cursor'> & Pick<Walk, 'before' | 'changed' | 'withFiles'>;

/** Reading this many requests is quicker than asking the search index. */
const FEW = 500;

const beyondFew = prepared(
  (_, walk: Given<Walk>) => sql`select 1 from ${reachedBy(walk)} as reached limit 1 offset ${sql.lit(FEW)}`,
);

const routedBeyondFew = prepared(
  (_, userIds: Given<string[]>) => sql`select 1 from routings
    where "userId" in (${sql.join(userIds)}) and "fromElsewhere" = 1 limit 1 offset ${sql.lit(FEW)}`,
);

/** Chooses the quickest way to the requests that the caller sees and the search matches. */
export async function planWalk(db: Database, caller: Caller, search: Search): Promise<Walk> {
  const { waiting, mine, status, stage, before, changed, withFiles, limit } = search;
  const scope = { ...scopeOf(caller.person, caller.company), ...(mine && { preApprovers: [], reaches: [] }) };
  const walk: Walk = { scope, status, stage, before, changed, withFiles, limit };
  const term = fold(search.q ?? '');
  const like = term && !withFiles ? containing(term) : undefined;
  if (waiting) return { ...walk, like, desks: desksOf(caller), onlyOwn: mine };

  const routedIds = changed ? scope.preApprovers.map(({ id }) => id) : [];
  if (routedIds.length > 0) walk.manyRouted = (await routedBeyondFew(db, routedIds)).length > 0;
  if (term && (await beyondFew(db, { ...walk, limit: FEW + 1 })).length > 0)
    walk.candidates = searchCandidates(db, withFiles ? 'files' : 'request', term, scope);
  return { ...walk, like };
}
