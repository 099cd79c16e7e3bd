import { field, fold, refuse, type Page, type PageQuery, type Verdict } from '@countersign/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { contains } from '../platform/database/dialect';
import { bit } from '../platform/database/tables';
import { readCursor, toPage } from '../platform/http/paging';

// What people, suppliers and cost centres have in common: they are listed, searched and edited alike.

interface Listed {
  id: string;
  name: string;
  active: boolean;
  version: number;
}

/** It sorts by the first of its words, and is found by any. */
export function listedColumns({ id, name, active, version }: Listed, words: [string, ...string[]]) {
  return { id, name, version, active: bit(active), sortKey: fold(words[0]), search: words.map(fold).join('\n') };
}

const Position = z.tuple([z.string().refine((key) => !key.includes('\0')), field.id()]);

export const filtered =
  ({ q, active }: { q?: string; active?: boolean }) =>
  <Schema, Table extends keyof Schema, Found>(all: SelectQueryBuilder<Schema, Table, Found>) => {
    const some = q ? all.where(contains('search', fold(q))) : all;
    return active === undefined ? some : some.where(sql<boolean>`active = ${bit(active)}`);
  };

export const listed =
  (query: PageQuery & { q?: string; active?: boolean }) =>
  <Schema, Table extends keyof Schema, Found>(all: SelectQueryBuilder<Schema, Table, Found>) => {
    const after = readCursor(query, Position);
    let some = all
      .orderBy(sql.ref('sortKey'))
      .orderBy(sql.ref('id'))
      .limit(query.limit + 1);
    if (after) some = some.where(sql<boolean>`("sortKey", id) > (${sql.join(after)})`);
    return some.$call(filtered(query));
  };

export function toListedPage<Found extends { sortKey: string; id: string }, Item>(
  rows: Found[],
  query: PageQuery,
  toItem: (row: Found) => Item,
): Page<Item> {
  return toPage(rows, query, ({ sortKey, id }) => [sortKey, id], toItem);
}

/** A change that names no version overwrites on purpose. */
export function checkVersion(stored: { version: number }, { version = stored.version }: { version?: number }): Verdict {
  return version === stored.version ? undefined : refuse('stale_version');
}
