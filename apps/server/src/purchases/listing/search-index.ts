import type { Audience, Scope, Stage, Status } from '@countersign/core';
import type { Database } from '../../platform/database/database';
import type { Dialect, TokenSearch } from '../../platform/database/dialects/dialect';
import { prepared, type Given } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Reaction } from '../services';
import { routedTo } from '../store/routings';

// A request is filed under every run of one, two, three and six characters in its text, so that any part of a word is
// found in any script, and under the people who see it from the start. Short runs are all common in a large company, and
// the long ones keep a number or a rare word rare. Tokens are hashes: they yield candidates, not matches.

export const SEARCH_INDEX = 'requestSearch';
const RUNS = [1, 2, 3, 6];
const LONGEST_RUN = Math.max(...RUNS);
/** Every third run of a term narrows it down nearly as well as all of them, in a third of the time. */
const STRIDE = 3;
/** A word with the ends of its neighbours. "Laptops for" and "for support" may both be common, and yet never meet. */
const BRIDGES = /(?=(... [^ ]+ ...))/g;

/** Each kind of token starts from a hash of its own. */
const SEEDS = {
  request: 1 << 24,
  files: 2 << 24,
  dropped: 3 << 24,
  person: 4 << 24,
  department: 5 << 24,
  end: 6 << 24,
};

type Subject = 'request' | 'files' | 'dropped';

/** A hash that grows by one character at a time, so that each run starts from the one that is shorter. */
function extended(hash: number, code: number): number {
  const mixed = Math.imul(hash ^ code, 0x9e3779b1);
  return mixed ^ (mixed >>> 15);
}

const toToken = (hash: number) => hash >>> 8;

function token(kind: keyof typeof SEEDS, text: string): number {
  let hash = SEEDS[kind];
  for (let index = 0; index < text.length; index++) hash = extended(hash, text.charCodeAt(index));
  return toToken(hash);
}

const bridgesIn = (text: string) => Array.from(text.matchAll(BRIDGES), ([, bridge = '']) => bridge);

function addRuns(tokens: Set<number>, subject: Subject, text: string): void {
  for (const bridge of bridgesIn(text)) tokens.add(token(subject, bridge));
  for (let start = 0; start < text.length; start++) {
    let hash = SEEDS[subject];
    for (let length = 1; length <= LONGEST_RUN && start + length <= text.length; length++) {
      hash = extended(hash, text.charCodeAt(start + length - 1));
      if (RUNS.includes(length)) tokens.add(toToken(hash));
    }
  }
}

/** Few requests are dropped, and those never change again, so they are filed once more by themselves, with their status and stage. */
const isDropped = (status: Status) => status === 'rejected' || status === 'cancelled';

interface Filed extends Omit<Audience, 'reach'> {
  search: string;
  status: Status;
  stage: Stage;
  files: readonly { search: string }[];
}

export function tokensOf({ search, status, stage, requesterId, departmentKey, routedTo, files }: Filed): number[] {
  const people = [requesterId, ...routedTo].map((id) => token('person', id));
  const tokens = new Set([...people, token('department', departmentKey)]);
  addRuns(tokens, 'request', search);
  for (const file of files) addRuns(tokens, 'files', file.search);
  if (isDropped(status)) {
    addRuns(tokens, 'dropped', search);
    tokens.add(token('end', status)).add(token('end', stage));
  }
  return [...tokens];
}

const requestText = prepared((query, seq: Given<number>) =>
  query
    .selectFrom('requests')
    .select(['search', 'status', 'stage', 'requesterId', 'departmentKey'])
    .where('seq', '=', seq),
);
const fileTexts = prepared((query, seq: Given<number>) =>
  query.selectFrom('files').select('search').where('requestSeq', '=', seq),
);
const putTokens = prepared((_, put: Given<Dialect['tokenIndex']['put']>, seq: Given<number>, encoded: Given<string>) =>
  put(SEARCH_INDEX, seq, encoded),
);

export async function indexRequest(db: Database, seq: number): Promise<void> {
  const request = only(await requestText(db, seq));
  const tokens = tokensOf({ ...request, routedTo: await routedTo(db, seq), files: await fileTexts(db, seq) });
  const { put, encode } = db.dialect.tokenIndex;
  await putTokens(db, put, seq, encode(tokens));
}

/** Only submitting, routing, a deputy's decision, a change of files and dropping alter what a request is filed under. */
export const indexForSearch: Reaction = async ({ db }, { seq, purchase, event, tasks }) => {
  const isRouted = tasks.some(({ action }) => action === 'pre_approve');
  if (event?.files || event?.onBehalfOf || isRouted || isDropped(purchase.status)) await indexRequest(db, seq);
};

interface Wanted {
  scope: Scope;
  /** Then narrowing by person would cost more than it gains. */
  seesMost: boolean;
  status?: Status;
  stage?: Stage;
}

/** With a status or a stage, open requests may be left out. */
export function searchCandidates(db: Database, subject: Subject, term: string, wanted: Wanted): TokenSearch {
  const { personId, preApprovers } = wanted.scope;
  const ends = [wanted.status, wanted.stage].flatMap((end) => (end && end !== 'closed' && end !== 'done' ? end : []));
  const viewer = [
    token('person', personId),
    ...preApprovers.flatMap(({ id, departmentKey }) => [token('person', id), token('department', departmentKey)]),
  ];
  const length = RUNS.findLast((run) => run <= term.length) ?? 0;
  const last = term.length - length;
  const starts = Array.from({ length: Math.ceil(last / STRIDE) + 1 }, (_, nth) => Math.min(nth * STRIDE, last));
  // The rarest come first, since PostgreSQL looks at a token only where all before it have matched.
  const runs = [...bridgesIn(term), ...starts.map((start) => term.slice(start, start + length))];
  const among = subject === 'request' && ends.length > 0 ? 'dropped' : subject;
  return db.dialect.tokenIndex.find(SEARCH_INDEX, {
    all: [...runs.map((run) => token(among, run)), ...ends.map((end) => token('end', end))],
    any: wanted.seesMost ? [] : [...new Set(viewer)],
  });
}
