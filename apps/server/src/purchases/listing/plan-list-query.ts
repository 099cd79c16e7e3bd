import { REACHES, scopeOf, searchTagsFor, STAGES_BY_STATUS, STATUSES, type RequestQuery } from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { prepared, type Given } from '../../platform/database/prepared';
import { workQueuesOf } from '../tasks/work-queues';
import { newestSeqs, type ListQuery, type State } from './list-query';
import { searchFor, type Search } from './search';

export type ListFilter = Omit<RequestQuery, 'cursor'> & Pick<ListQuery, 'before' | 'changed' | 'withFiles'>;

/** Reading this many requests takes about as long as asking the search index. */
const FEW_REQUESTS = 500;
const FEW_ROUTINGS = 500;
/** Checking one of the index's candidates takes as long as reading this many requests of a list. */
const CANDIDATE_COST = 4;
const SAMPLED_MATCHES = 20;
/**
 * `sampled` is how many of a person's requests are read to measure their list. For someone whose list has `largeShare`
 * of all requests, a few hundred matches are enough to fill a page.
 */
const AMONG_ALL = { sampled: 200, largeShare: 0.1 };
/** Their index holds about a tenth of all requests. Choosing it wrongly costs little, so a rougher guess will do. */
const AMONG_STOPPED = { sampled: 40, largeShare: 0.01 };

const STATES = STATUSES.flatMap((status) => STAGES_BY_STATUS[status].map((stage) => ({ status, stage })));

/** Only these pile up over the years. */
const includesEnded = ({ status }: Partial<State>) => !status || ['rejected', 'cancelled', 'closed'].includes(status);

function statesFor({ status, stage, changed }: ListFilter): Partial<State>[] {
  const byOneOfThem = !changed && Boolean(status) !== Boolean(stage);
  return byOneOfThem ? STATES.filter((state) => state.status === status || state.stage === stage) : [{ status, stage }];
}

const routingAfterFew = prepared(
  (_, userIds: Given<string[]>) => sql`select 1 from routings
    where "userId" in (${sql.join(userIds)}) and "fromElsewhere" = 1 limit 1 offset ${sql.lit(FEW_ROUTINGS)}`,
);

const sampleOf = prepared(
  (_, list: Given<ListQuery>) => sql<Record<'newest' | 'oldest', number>>`
    select max(seq) as newest, min(seq) as oldest from ${newestSeqs(list)} as sample having count(*) = ${list.limit}`,
);

/** Guesses a list's length, and its share of all requests, from how close together its newest `limit` are. */
async function estimate(db: Database, list: ListQuery) {
  const [sample] = await sampleOf(db, { ...list, changed: undefined });
  if (!sample) return { length: 0, share: 0, newest: 0 };
  const share = list.limit / (sample.newest - sample.oldest + 1);
  return { length: share * sample.newest, share, newest: sample.newest };
}

/** A search can read the person's list and keep the matches, or ask the index for all matches and keep the visible. */
async function isIndexQuicker(db: Database, list: ListQuery, search: Search): Promise<boolean> {
  const states = list.states.filter(includesEnded);
  if (states.length === 0) return false;
  // A buyer, for one, sees most requests but few of the rejected ones.
  const seesMost = list.scope.reaches.length >= (searchTagsFor(list).length > 0 ? REACHES.length : 1);
  if (seesMost && !(list.changed && (list.status ?? list.stage))) return true;
  const { sampled, largeShare } = search.amongStopped ? AMONG_STOPPED : AMONG_ALL;
  const listed = await estimate(db, { ...list, states, limit: sampled });
  if (listed.length <= FEW_REQUESTS) return false;
  if (listed.share >= largeShare) return true;

  const { before, withFiles } = list;
  const scope = { ...list.scope, departmentKeys: [], routedTo: [], reaches: REACHES };
  // If the sample is not full by this far back, the matches are rare enough whatever comes before.
  const sampleAfter = Math.max(0, Math.floor(listed.newest - (SAMPLED_MATCHES * CANDIDATE_COST) / listed.share));
  const sample = { search, scope, sampleAfter, before, withFiles, limit: SAMPLED_MATCHES };
  const matches = await estimate(db, { ...sample, useSearchIndex: true, states: [] });
  return matches.share * CANDIDATE_COST < listed.share;
}

/** Chooses the quickest way to the requests that the caller sees and the filter matches. */
export async function planListQuery(db: Database, caller: Caller, filter: ListFilter): Promise<ListQuery> {
  const { q, waiting, mine, status, stage, before, changed, withFiles, limit } = filter;
  const scope = {
    ...scopeOf(caller.person, caller.company),
    ...(mine && { departmentKeys: [], routedTo: [], reaches: [] }),
  };
  const list: ListQuery = { scope, status, stage, before, changed, withFiles, limit, states: statesFor(filter) };
  const tags = changed ? [] : searchTagsFor(filter);
  const search = searchFor(db, q, tags);
  if (waiting) return { ...list, search, states: [], workQueues: workQueuesOf(caller), onlyOwn: mine };
  if (search && (await isIndexQuicker(db, list, search))) {
    const untagged = tags.length > 0 ? list.states.filter((state) => !includesEnded(state)) : [];
    return { ...list, useSearchIndex: true, states: untagged, search };
  }

  const routedIds = changed ? scope.routedTo.map(({ userId }) => userId) : [];
  const manyRouted = routedIds.length > 0 && (await routingAfterFew(db, routedIds)).length > 0;
  return { ...list, search, manyRouted };
}
