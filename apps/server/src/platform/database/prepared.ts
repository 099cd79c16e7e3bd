import {
  CompiledQuery,
  sql,
  type Compilable,
  type Expression,
  type Insertable,
  type Kysely,
  type RawBuilder,
} from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

type Blanked<Value> = [Value] extends [string | number | null | undefined]
  ? Expression<Exclude<Value, undefined>> | Extract<Value, undefined>
  : Value extends boolean | undefined | ((...args: never) => unknown)
    ? Value
    : { [Key in keyof Value]: Blanked<Value[Key]> };

declare const standsFor: unique symbol;

/** An argument as the query's builder sees it: the same shape, with a blank for each text, number and null. */
export type Given<Value> = Blanked<Value> & { [standsFor]?: Value };

/** For a piece of SQL that serves prepared queries and others. */
export type Bindable<Value> = Value | Blanked<Value>;

type Arguments<Givens> = {
  [Index in keyof Givens]: Givens[Index] extends { [standsFor]?: infer Value } ? Value : never;
};

const MOST_SHAPES = 200;

class Blank {
  constructor(readonly index: number) {}
}

const isBound = (value: unknown) => typeof value === 'string' || typeof value === 'number' || value === null;

/** Describes all that a query's text may depend on, and gathers the rest in `bound`. */
function shapeOf(value: unknown, bound: unknown[]): string {
  if (isBound(value)) {
    bound.push(value);
    return '?';
  }
  if (typeof value !== 'object') return value ? '+' : '-';
  let shape = '(';
  if (Array.isArray(value)) for (const item of value) shape += shapeOf(item, bound);
  else for (const key in value) shape += key + shapeOf(value[key as keyof object], bound);
  return `${shape})`;
}

function withBlanks(value: unknown, blanks: Blank[]): unknown {
  if (isBound(value)) {
    blanks.push(new Blank(blanks.length));
    return sql.val(blanks.at(-1));
  }
  if (typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((item) => withBlanks(item, blanks));
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, withBlanks(inner, blanks)]));
}

/**
 * Building a query takes longer than running it, so one that many calls make is built only once for each shape of its
 * arguments: their keys, lengths and flags. No result is kept.
 */
export function prepared<Givens extends unknown[], Found>(
  build: (query: Kysely<Tables>, ...given: Givens) => Compilable<Found> | RawBuilder<Found>,
) {
  const built = new Map<string, CompiledQuery<Found>>();

  function buildFor({ query }: Database, shape: string, values: unknown) {
    const compiled = build(query, ...(withBlanks(values, []) as Givens)).compile(query);
    const withoutTree = CompiledQuery.raw(compiled.sql, [...compiled.parameters]) as CompiledQuery<Found>;
    if (built.size >= MOST_SHAPES) built.clear();
    built.set(shape, withoutTree);
    return withoutTree;
  }

  return (db: Database, ...values: Arguments<Givens>): Promise<Found[]> => {
    const bound: unknown[] = [];
    const shape = db.dialect.name + shapeOf(values, bound);
    const query = built.get(shape) ?? buildFor(db, shape, values);
    const parameters = query.parameters.map((each) => (each instanceof Blank ? bound[each.index] : each));
    return db.run({ ...query, parameters });
  };
}

export function insertInto<Table extends keyof Tables>(table: Table) {
  const insert = prepared((query, rows: Given<readonly object[]>) => query.insertInto(table).values(rows as never));
  return async (db: Database, ...rows: Insertable<Tables[Table]>[]): Promise<void> => {
    if (rows.length > 0) await insert(db, rows);
  };
}
