import { fold, searchWords } from '@countersign/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import {
  containsWords,
  likePatterns,
  matchesAll,
  type Patterns,
  type TrigramIndex,
} from '../../platform/database/dialects/dialect';
import { trigramTerms } from '../../platform/database/dialects/trigram-text';
import type { Bindable } from '../../platform/database/prepared';

/** What someone typed, in the forms that SQL needs. The index finds candidates, and the search text decides. */
export interface Search {
  textPatterns: Patterns;
  indexPatterns: Patterns;
  /** It uses the index of the rejected and cancelled requests. */
  amongStopped: boolean;
  findCandidates: TrigramIndex['find'];
}

/** Undefined if the query has no words. */
export function searchFor(
  { dialect: { trigramIndex } }: Database,
  query = '',
  tags: string[] = [],
): Search | undefined {
  const words = searchWords(fold(query));
  if (words.length === 0) return undefined;
  return {
    textPatterns: likePatterns(words),
    indexPatterns: trigramIndex.patterns([...tags.map((tag) => [tag]), ...trigramTerms(words)]),
    amongStopped: tags.length > 0,
    findCandidates: trigramIndex.find,
  };
}

/** Core's `matchesSearch` as a condition on `requests`. It uses no index, so it suits rows that were found some other way. */
export function textMatches({ textPatterns }: Bindable<Search>, seqColumn = 'requests.seq'): RawBuilder<boolean> {
  return sql`(select ${matchesAll('texts.text', textPatterns)}
    from "requestSearchTexts" as texts where texts.seq = ${sql.ref(seqColumn)})`;
}

/** A condition on `requests` for a report, which counts and sorts all its matches. It does not check who sees them. */
export function isFoundBy(query: string): RawBuilder<boolean> {
  return sql`requests.seq in (select seq from "requestSearchTexts" where ${containsWords('text', fold(query))})`;
}
