import { crc32 } from 'node:zlib';
import type { Audience, Scope } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { prepared, type Given } from '../platform/database/prepared';
import { only } from '../platform/database/rows';
import { routedTo } from './routings';
import type { Reaction } from './saved';

// A request is filed under every run of one to three characters in its text, so that any part of a word is found in
// any script, and under the people who see it from the start. Tokens are hashes: they yield candidates, not matches.

export const SEARCH_INDEX = 'requestSearch';
const LONGEST_RUN = 3;

type Subject = 'request' | 'files';

const token = (kind: Subject | 'person' | 'department', text: string) => crc32(`${kind} ${text}`) >>> 8;

function runs(subject: Subject, text: string, length: number): number[] {
  const characters = Array.from(text);
  return characters
    .slice(length - 1)
    .map((_, start) => token(subject, characters.slice(start, start + length).join('')));
}

interface Filed extends Omit<Audience, 'reach'> {
  search: string;
  files: readonly { search: string }[];
}

export function tokensOf({ search, requesterId, departmentKey, routedTo, files }: Filed): number[] {
  const allRuns = (subject: Subject, text: string) =>
    [1, 2, LONGEST_RUN].flatMap((length) => runs(subject, text, length));
  const tokens = new Set([
    ...allRuns('request', search),
    ...(files.length > 0 ? [{ search }, ...files] : []).flatMap((each) => allRuns('files', each.search)),
    ...[requesterId, ...routedTo].map((id) => token('person', id)),
    token('department', departmentKey),
  ]);
  return [...tokens];
}

const requestText = prepared((query, seq: Given<number>) =>
  query.selectFrom('requests').select(['search', 'requesterId', 'departmentKey']).where('seq', '=', seq),
);
const fileTexts = prepared((query, seq: Given<number>) =>
  query.selectFrom('files').select('search').where('requestSeq', '=', seq),
);

export async function indexRequest(db: Database, seq: number): Promise<void> {
  const request = only(await requestText(db, seq));
  const tokens = tokensOf({ ...request, routedTo: await routedTo(db, seq), files: await fileTexts(db, seq) });
  await db.dialect.tokenIndex.put(SEARCH_INDEX, seq, tokens).execute(db.query);
}

/** Only submitting, routing, a deputy's decision and a change of files alter what a request is filed under. */
export const indexForSearch: Reaction = async ({ db }, { seq, event, tasks }) => {
  if (event?.files || event?.onBehalfOf || tasks.some(({ action }) => action === 'pre_approve'))
    await indexRequest(db, seq);
};

/** For those whose role shows them most requests, narrowing by person would gain nothing. */
export function searchCandidates(
  db: Database,
  subject: Subject,
  term: string,
  { personId, preApprovers, reaches }: Scope,
) {
  const viewer = [
    token('person', personId),
    ...preApprovers.flatMap(({ id, departmentKey }) => [token('person', id), token('department', departmentKey)]),
  ];
  // Runs that cover the term once narrow it down nearly as well as all of them, in a third of the time.
  const overlapping = runs(subject, term, Math.min(Array.from(term).length, LONGEST_RUN));
  return db.dialect.tokenIndex.find(SEARCH_INDEX, {
    all: overlapping.filter((_, start) => start % LONGEST_RUN === 0 || start === overlapping.length - 1),
    any: reaches.length > 0 ? [] : [...new Set(viewer)],
  });
}
