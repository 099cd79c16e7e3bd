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

type WithPlaceholders<Value> = [Value] extends [string | number | null | undefined]
  ? Expression<Exclude<Value, undefined>> | Extract<Value, undefined>
  : Value extends boolean | undefined | ((...args: never) => unknown)
    ? Value
    : { [Key in keyof Value]: WithPlaceholders<Value[Key]> };

declare const standsFor: unique symbol;

/**
 * An argument as the query's builder sees it: the same structure, with a placeholder for each text and number. An empty
 * text, 0 and null arrive as they are, so `if (value)` and `value ?? other` work as they do on the real value.
 */
export type Given<Value> = WithPlaceholders<Value> & { [standsFor]?: Value };

/** For a piece of SQL that serves both prepared queries and others. */
export type Bindable<Value> = Value | WithPlaceholders<Value>;

type Arguments<Givens> = {
  [Index in keyof Givens]: Givens[Index] extends { [standsFor]?: infer Value } ? Value : never;
};

type Builder<Givens extends unknown[], Found> = (
  query: Kysely<Tables>,
  ...given: Givens
) => Compilable<Found> | RawBuilder<Found>;

const MAX_SHAPES = 200;

class Placeholder {
  constructor(readonly index: number) {}
}

const isSqlValue = (value: unknown) => typeof value === 'string' || typeof value === 'number' || value === null;

function builtOncePerShape<Givens extends unknown[], Found>(
  build: Builder<Givens, Found>,
  getsPlaceholder: (value: unknown) => boolean,
) {
  const built = new Map<string, CompiledQuery<Found>>();

  /** Describes all that the builder can see of a value, and collects the rest in `bound`. */
  function shapeOf(value: unknown, bound: unknown[]): string {
    if (getsPlaceholder(value)) {
      bound.push(value);
      return '?';
    }
    if (!value) return `=${String(value)},`;
    if (typeof value !== 'object') return '+';
    let shape = '(';
    if (Array.isArray(value)) for (const item of value) shape += shapeOf(item, bound);
    else for (const key in value) shape += key + shapeOf(value[key as keyof object], bound);
    return `${shape})`;
  }

  function buildFor({ query }: Database, shape: string, values: unknown) {
    let count = 0;
    function withPlaceholders(value: unknown): unknown {
      if (getsPlaceholder(value)) return sql.val(new Placeholder(count++));
      if (!value || typeof value !== 'object') return value;
      if (Array.isArray(value)) return value.map(withPlaceholders);
      return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, withPlaceholders(inner)]));
    }
    const compiled = build(query, ...(withPlaceholders(values) as Givens)).compile(query);
    const withoutTree = CompiledQuery.raw(compiled.sql, [...compiled.parameters]) as CompiledQuery<Found>;
    if (built.size >= MAX_SHAPES) built.clear();
    built.set(shape, withoutTree);
    return withoutTree;
  }

  return (db: Database, ...values: Arguments<Givens>): Promise<Found[]> => {
    const bound: unknown[] = [];
    const shape = db.dialect.name + shapeOf(values, bound);
    const query = built.get(shape) ?? buildFor(db, shape, values);
    const parameters = query.parameters.map((each) => (each instanceof Placeholder ? bound[each.index] : each));
    return db.run({ ...query, parameters });
  };
}

/**
 * Building a query takes longer than running it, so one that many calls make is built only once for each shape of its
 * arguments: their keys, lengths and flags, and which of them are empty, 0 or null. No result is kept.
 */
export function prepared<Givens extends unknown[], Found>(build: Builder<Givens, Found>) {
  return builtOncePerShape(build, (value) => Boolean(value) && isSqlValue(value));
}

export function insertInto<Table extends keyof Tables>(table: Table) {
  // This builder never looks at a value, so rows with the same columns can share one shape.
  const insert = builtOncePerShape(
    (query, rows: Given<readonly object[]>) => query.insertInto(table).values(rows as never),
    isSqlValue,
  );
  return async (db: Database, ...rows: Insertable<Tables[Table]>[]): Promise<void> => {
    if (rows.length > 0) await insert(db, rows);
  };
}
