import { REACHES, type Instant, type Scope, type Stage, type Status } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Bindable } from '../../platform/database/prepared';
import { canBeDoneFrom, type WorkQueue } from '../tasks/work-queues';
import { textMatches, type Search } from './search';
import { SEARCH_INDEXES } from './search-index';
import { isRoutedTo, isVisible, type Recipient } from './visibility-sql';

// A person sees a request for one of several reasons: it is their own, their department's, was routed to them, or has come
// far enough for their role. Each reason has its own index. A list scans each index until it has one page, and merges the
// results, so its cost does not grow with the company.

export interface State {
  status: Status;
  stage: Stage;
}

/** Which requests are wanted, and which indexes to scan for them. `planListQuery` makes one. */
export interface ListQuery extends Partial<State> {
  scope: Scope;
  search?: Search;
  /** Only requests with files. `search` then only finds candidates, also by file name, for the caller to check. */
  withFiles?: boolean;
  /** Only requests older than this `seq`. */
  before?: number;
  /** Only requests changed after this `updatedAt` and `seq` and before `syncCursor`, in the order of their changes. */
  changed?: { after: [Instant, number]; syncCursor: Instant };
  limit: number;

  /** Scans the tasks in these queues. Whoever has a task sees its request. */
  workQueues?: WorkQueue[];
  /** Keeps only those of the tasks' requests that are in `scope`. */
  onlyOwn?: boolean;
  /** Scans the indexes of `scope` once for each of these. `{}` stands for every state. */
  states: Partial<State>[];
  /** Scans the search index, for the states that `states` leaves out. */
  useSearchIndex?: boolean;
  /** For a sample: the search index need not be scanned further back than this `seq`. */
  sampleAfter?: number;
  /** Routings have no index by time of change, so where a person has many, the changed requests are scanned instead. */
  manyRouted?: boolean;
}

/** The rows that one index holds in the list's order. `from` includes `requests`. */
interface Scan {
  from: RawBuilder<unknown>;
  where: RawBuilder<unknown>;
  seqColumn: string;
  /** The index's first column, where `order by` has to name it. */
  firstColumn?: string;
  /** A request can have several rows, which must count as one towards the page. */
  repeats?: boolean;
  /** Its rows are likely to match the search, so their text is checked last. Otherwise it is checked before `requests` is read. */
  isSearchIndex?: boolean;
}

type Query = Bindable<ListQuery>;
type StateFilter = Partial<Bindable<State>>;

const allOf = (...conditions: unknown[]) => sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);
const unionOf = (selects: RawBuilder<unknown>[]) => sql.join(selects, sql` union all `);

/** With a bare parameter, SQLite plans the query anew on every run, to see if the index of approved requests fits. */
const isIn = ({ status, stage }: StateFilter, table = 'requests') =>
  allOf(
    status !== undefined && sql`${sql.table(table)}.status = cast(${status} as text)`,
    stage !== undefined && sql`${sql.table(table)}.stage = ${stage}`,
  );

/** With `=`, or ordered by `seq` alone, PostgreSQL may scan all requests in the hope of an early match. */
const byColumn = (column: string, value: Bindable<string>, state: StateFilter): Scan => ({
  from: sql`requests`,
  where: sql`${sql.ref(column)} in (${value}, ${value}) and ${isIn(state)}`,
  seqColumn: 'requests.seq',
  firstColumn: column,
});

const routedTo = (to: Recipient, state: StateFilter): Scan => ({
  from: sql`routings cross join requests`,
  where: sql`seq = "requestSeq" and ${isRoutedTo(to)} and "fromElsewhere" = 1 and ${isIn(state, 'routings')}`,
  seqColumn: 'requestSeq',
});

const changedAndRoutedTo = (to: Recipient, state: StateFilter): Scan[] =>
  REACHES.map((reach) => ({
    from: sql`requests`,
    where: sql`reach = ${reach} and (select count(*) from routings where ${routedTo(to, state).where}) > 0`,
    seqColumn: 'requests.seq',
  }));

const scopeScans = ({ scope, manyRouted }: Query, state: StateFilter): Scan[] => [
  byColumn('requesterId', scope.personId, state),
  ...scope.reaches.map((reach) => byColumn('reach', reach, state)),
  ...scope.departmentKeys.map((departmentKey) => byColumn('departmentKey', departmentKey, state)),
  ...scope.routedTo.flatMap((to) => (manyRouted ? changedAndRoutedTo(to, state) : routedTo(to, state))),
];

const taskScans = ({ status, stage, scope, onlyOwn }: Query, workQueue: Bindable<WorkQueue>): Scan[] =>
  workQueue.queues.map((queue) => ({
    from: sql`tasks cross join requests`,
    where: allOf(
      sql`seq = "requestSeq" and queue = ${queue}`,
      isIn({ stage }, 'tasks'),
      canBeDoneFrom(workQueue),
      isIn({ status }),
      onlyOwn && isVisible(scope),
    ),
    seqColumn: 'requestSeq',
    repeats: true,
  }));

/** The `seq` of the first `limit` wanted requests in one scan. */
function firstPageOf(scan: Scan, query: Query, condition?: RawBuilder<unknown>) {
  const { search, withFiles, before, changed, limit } = query;
  const seq = sql.ref(scan.seqColumn);
  const where = allOf(
    scan.where,
    // SQLite's search index would ignore the bound as a floating-point number.
    before !== undefined && sql`${seq} < cast(${before} as bigint)`,
    changed && sql`(requests."updatedAt", requests.seq) > (${changed.after[0]}, ${changed.after[1]})`,
    changed && sql`requests."updatedAt" < ${changed.syncCursor}`,
    // PostgreSQL drops `= 1` because the partial index implies it. The second condition lets it still seek to `before`.
    withFiles && sql`"hasFiles" = 1 and "hasFiles" <= (select 1)`,
    search && !withFiles && textMatches(search, scan.isSearchIndex ? 'requests.seq' : scan.seqColumn),
    condition,
  );
  const columns = [scan.firstColumn ?? [], changed ? ['requests.updatedAt', 'requests.seq'] : scan.seqColumn].flat();
  const order = sql.join(columns.map((column) => sql`${sql.ref(column)} ${sql.raw(changed ? 'asc' : 'desc')}`));
  const once = scan.repeats
    ? sql`group by ${sql.join([...new Set([...columns, scan.seqColumn])].map((column) => sql.ref(column)))}`
    : sql``;
  return sql`select seq from (select ${seq} as seq from ${scan.from} where ${where} ${once} order by ${order} limit ${limit}) as page`;
}

function firstPagesOfSearch(query: Query, condition?: RawBuilder<unknown>) {
  const { search, useSearchIndex, scope, withFiles, sampleAfter: after, before, changed, limit } = query;
  if (!search || !useSearchIndex) return [];
  const where = allOf(sql`requests.seq = candidates.seq`, isIn(query), isVisible(scope));
  const ofTexts = search.amongStopped ? SEARCH_INDEXES.stopped : SEARCH_INDEXES.requests;
  return (withFiles ? [ofTexts, SEARCH_INDEXES.fileNames] : [ofTexts]).map((index) => {
    const pages = search.findCandidates(index, search.indexPatterns, { after, before }).map((candidates) => {
      const from = sql`${candidates} as candidates cross join requests`;
      return firstPageOf({ from, where, seqColumn: 'candidates.seq', isSearchIndex: true }, query, condition);
    });
    // With the limit, older candidates are looked up only if the newer ones do not fill the page.
    return changed ? unionOf(pages) : sql`select seq from (${unionOf(pages)} limit ${limit}) as pages`;
  });
}

/** A list of `seq`, in no order and with repeats, that includes the first `limit` wanted requests. */
export function listedSeqs(query: Query, condition?: RawBuilder<unknown>): RawBuilder<number> {
  const scans = [
    ...(query.workQueues ?? []).flatMap((workQueue) => taskScans(query, workQueue)),
    ...query.states.flatMap((state) => scopeScans(query, state)),
  ];
  const pages = [...scans.map((scan) => firstPageOf(scan, query, condition)), ...firstPagesOfSearch(query, condition)];
  return sql`(${unionOf(pages)})`;
}

/** Only the newest `limit` of them. A limit further out would tempt PostgreSQL to scan all requests and look each up here. */
export function newestSeqs(query: Query, condition?: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(select distinct seq from ${listedSeqs(query, condition)} as listed order by seq desc limit ${query.limit})`;
}
