import { searchWords, type SearchWord } from '@countersign/core';
import {
  sql,
  type CompiledQuery,
  type CreateTableBuilder,
  type Dialect as KyselyDialect,
  type RawBuilder,
} from 'kysely';

/** A row matches if it matches at least one pattern of every group. */
export type Patterns<Pattern = string> = readonly (readonly Pattern[])[];

type SeqRange = Partial<Record<'after' | 'before', unknown>>;

/** The database's own index for finding part of a text. It holds a `trigramRow` for each text. */
export interface TrigramIndex {
  create: (table: string) => string[];
  /** Adds rows, or replaces them. */
  put: (table: string, rows: readonly Record<'seq' | 'text', unknown>[]) => RawBuilder<unknown>;
  /** Turns `trigramTerms` into what `find` takes. */
  patterns: (terms: Patterns) => Patterns;
  /** The matching rows as subqueries, each older than the one before. Those outside `range` may be left out. */
  find: (table: string, patterns: Patterns<unknown>, range: SeqRange) => RawBuilder<{ seq: number }>[];
}

/** What a channel's listeners hear in place of messages that may have been lost. */
export const ANYTHING_MAY_HAVE_CHANGED = JSON.stringify({ type: 'everything' });

/** Everything in which SQLite and PostgreSQL differ. Queries and migrations are written once against this. */
export interface Dialect {
  name: string;
  kysely: KyselyDialect;
  /** A second connection for what is outside a write, where one connection would make reads wait for a long one. */
  reader?: KyselyDialect;
  /** Runs a query without queueing for a connection. Gives undefined if the connection is busy with other work. */
  runAtOnce?: (query: CompiledQuery, writing: boolean) => unknown[] | undefined;
  /** `text` sorts by code point, and `serial` is a whole number that counts up by itself. */
  types: Record<'text' | 'serial', RawBuilder<unknown>>;
  /** Stores rows in the order of their primary key, where the database can. */
  clustered: (table: CreateTableBuilder<string, string>) => CreateTableBuilder<string, string>;
  appendOnly: (table: string) => string[];
  trigramIndex: TrigramIndex;
  /** One row if the table exists, and none otherwise. */
  findTable: (table: string) => RawBuilder<unknown>;
  rebuilding: {
    columns: (table: string) => RawBuilder<{ name: string }>;
    /** The statements that bring back what `drop` takes along: its triggers, and other tables' references to it. */
    attached: (table: string) => RawBuilder<{ statement: string }>;
    drop: (table: string) => RawBuilder<unknown>;
  };
  /** Where a table that others refer to can be dropped only with the checks off. Switch them outside a transaction. */
  referenceChecks?: Record<'off' | 'on', RawBuilder<unknown>> & {
    firstBroken: RawBuilder<{ table: string; parent: string }>;
  };
  /** Rows as one JSON list of lists. `gather` is an aggregate, and `spread` a table with each list as its `value`. */
  jsonRows: {
    gather: (columns: RawBuilder<unknown>) => RawBuilder<Buffer | string>;
    spread: (json: Buffer) => RawBuilder<unknown>;
  };
  /** Readies a database that nobody else has open for one write that fills it. Close it after that write. */
  beforeFilling?: () => void;
  /** What must follow when a table was filled at once, with the values of its `serial` columns given. */
  afterFilling: (table: string, serials: string[]) => RawBuilder<unknown>[];
  /** Whether a server has the database open. Ask before the first query. */
  isInUse: () => Promise<boolean>;
  /** Copies what is committed to a file beside the database. Left out where the database is not ours to copy. */
  keepCopy?: (label: string) => Promise<void>;
  /** Holds a named lock until the transaction ends. Left out where writers already take turns. */
  lock?: (name: string, mode: 'exclusive' | 'shared') => RawBuilder<unknown>;
  /**
   * A running count is the sum of up to `count` rows, its shards. A write changes only its connection's `own` shard, so
   * writes that run side by side seldom wait for the same row.
   */
  shards: { count: number; own: () => RawBuilder<number> };
  /** Kysely closes only a connection that it has used. */
  close?: () => void;
  /** Messages to every process on this database, this one included. */
  channel: {
    send: (message: string) => void;
    listen: (hear: (message: string) => void) => void;
    close: () => Promise<void>;
  };
}

/** Patterns for `matchesAll`. `%`, `_` and `\` in a word are ordinary characters. */
export const likePatterns = (words: readonly SearchWord[]): Patterns =>
  words.map((word) => word.map((spelling) => `%${spelling.replace(/[%_\\]/g, '\\$&')}%`));

export function matchesAll(column: string, patterns: Patterns<unknown>): RawBuilder<boolean> {
  // The `|| ''` keeps SQLite from planning the query again for each pattern.
  const matches = (pattern: unknown) => sql`${sql.ref(column)} like ${pattern} || '' escape '\\'`;
  const groups = patterns.map((choices) => sql`(${sql.join(choices.map(matches), sql` or `)})`);
  return groups.length > 0 ? sql`(${sql.join(groups, sql` and `)})` : sql`true`;
}

/** Whether a column holds every word of a query. Fold the query first, as the column is. */
export const containsWords = (column: string, query: string) => matchesAll(column, likePatterns(searchWords(query)));

export const contains = (column: string, part: string) => matchesAll(column, likePatterns([[part]]));

/** After such a statement, one that was prepared earlier may have other columns than it was prepared with. */
export const changesTable = (statement: string) => /^(alter|drop) table /.test(statement);

export const isBusy = (failure: Error) => 'code' in failure && String(failure.code).startsWith('SQLITE_BUSY');
