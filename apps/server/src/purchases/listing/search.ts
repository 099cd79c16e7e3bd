import { fold, scopeOf, STAGES_BY_STATUS, STATUSES, type RequestQuery } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { containing } from '../../platform/database/dialects/dialect';
import { prepared, type Given } from '../../platform/database/prepared';
import { workQueuesOf } from '../tasks/work-queues';
import { reachedBy, type ListQuery, type State } from './list-query';
import { searchCandidates } from './search-index';

export type Search = Omit<RequestQuery, 'cursor'> & Pick<ListQuery, 'before' | 'changed' | 'withFiles'>;

/** Reading this many requests is quicker than asking the search index. */
const FEW = 500;

/** The request after the first few, with how many the whole company has had since. */
const beyondFew = prepared(
  (_, walk: Given<ListQuery>) => sql<{ since: number }>`select (select max(seq) from requests) - seq as since
    from ${reachedBy(walk)} as reached limit 1 offset ${sql.lit(FEW)}`,
);

const routedBeyondFew = prepared(
  (_, userIds: Given<string[]>) => sql`select 1 from routings
    where "userId" in (${sql.join(userIds)}) and "fromElsewhere" = 1 limit 1 offset ${sql.lit(FEW)}`,
);

/** Only these pile up over the years. */
const hasEnded = ({ status }: State) => status === 'rejected' || status === 'cancelled' || status === 'closed';

const STATES = STATUSES.flatMap((status) => STAGES_BY_STATUS[status].map((stage) => ({ status, stage })));

function statesFor({ status, stage }: Search): State[] | undefined {
  if (status && stage) return [{ status, stage }];
  return (status ?? stage) && STATES.filter((state) => state.status === status || state.stage === stage);
}

/** Roughly what share of the latest requests a walk reaches. Undefined if it reaches little history at all. */
async function shareReached(db: Database, walk: ListQuery): Promise<number | undefined> {
  const states = walk.states?.filter(hasEnded);
  const [next] = states?.length === 0 ? [] : await beyondFew(db, { ...walk, states, limit: FEW + 1 });
  return next && FEW / next.since;
}

/** Chooses the quickest way to the requests that the caller sees and the search matches. */
export async function planListQuery(db: Database, caller: Caller, search: Search): Promise<ListQuery> {
  const { waiting, mine, status, stage, before, changed, withFiles, limit } = search;
  const scope = { ...scopeOf(caller.person, caller.company), ...(mine && { preApprovers: [], reaches: [] }) };
  const walk: ListQuery = { scope, status, stage, before, changed, withFiles, limit };
  const term = fold(search.q ?? '');
  const like = term && !withFiles ? containing(term) : undefined;
  if (waiting) return { ...walk, like, workQueues: workQueuesOf(caller), onlyOwn: mine };

  if (!changed) walk.states = statesFor(search);
  const routedIds = changed ? scope.preApprovers.map(({ id }) => id) : [];
  if (routedIds.length > 0) walk.manyRouted = (await routedBeyondFew(db, routedIds)).length > 0;
  const share = term ? await shareReached(db, walk) : undefined;
  if (share) {
    const wanted = { scope, seesMost: share > 0.5 || scope.reaches.length > 0, ...(!changed && { status, stage }) };
    const subjects = withFiles ? (['request', 'files'] as const) : (['request'] as const);
    walk.candidates = subjects.map((subject) => searchCandidates(db, subject, term, wanted));
    // The index cannot tell open requests from their many closed namesakes, so when only those are wanted they are read.
    walk.states = walk.states?.filter((state) => !hasEnded(state)) ?? [];
  }
  return { ...walk, like };
}
