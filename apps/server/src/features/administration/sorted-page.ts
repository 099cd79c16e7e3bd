import { field, fold, type CountedPage, type PageQuery } from '@countersign/core';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { containsWords } from '../../platform/database/dialects/dialect';
import { bit } from '../../platform/database/tables';
import { readCursor, sortText, toPage } from '../../platform/http/paging';

/** A value, never null, by which a list is sorted ahead of its usual order. */
export interface Ranking {
  value: RawBuilder<string | number>;
  shape: z.ZodType<string | number>;
}

/** The column holds folded text, since the databases know the case of ASCII letters only. */
export const byText = (column: `${string}SortKey`): Ranking => ({ value: sql.ref(column), shape: sortText });

export const byNumber = (value: RawBuilder<unknown>): Ranking => ({
  value: sql`cast(coalesce(${value}, -1) as double precision)`,
  shape: z.number(),
});

type TableQuery = PageQuery & { q?: string; active?: boolean; order?: 'asc' | 'desc'; total?: boolean };

/** One page of people, suppliers or cost centres. */
export async function sortedPage<
  Schema,
  Table extends keyof Schema,
  Found extends { sortKey: string; id: string },
  Item,
>(
  all: SelectQueryBuilder<Schema, Table, Found>,
  query: TableQuery,
  ranking: Ranking | undefined,
  toItem: (row: Found) => Item,
): Promise<CountedPage<Item>> {
  let matching = all;
  if (query.q) matching = matching.where(containsWords('search', fold(query.q)));
  if (query.active !== undefined) matching = matching.where(sql<boolean>`active = ${bit(query.active)}`);

  const keys = [...(ranking ? [ranking.value] : []), sql.ref('sortKey'), sql.ref('id')];
  const after = readCursor<unknown[]>(
    query,
    ranking ? z.tuple([ranking.shape, sortText, field.id()]) : z.tuple([sortText, field.id()]),
  );

  let some = keys.reduce((sorted, key) => sorted.orderBy(key, query.order ?? 'asc'), matching).limit(query.limit + 1);
  if (after)
    some = some.where(
      sql<boolean>`(${sql.join(keys)}) ${query.order === 'desc' ? sql`<` : sql`>`} (${sql.join(after)})`,
    );
  const rows = (await some.select((ranking?.value ?? sql.lit(0)).as('ranked')).execute()) as (Found & {
    ranked: unknown;
  })[];
  const page = toPage(rows, query, ({ ranked, sortKey, id }) => [...(ranking ? [ranked] : []), sortKey, id], toItem);

  if (!query.total) return page;
  const { total } = await matching
    .clearSelect()
    .select(sql`count(*)`.as('total'))
    .$castTo<{ total: number }>()
    .executeTakeFirstOrThrow();
  return { ...page, total };
}
