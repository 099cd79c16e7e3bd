import { invalid, type CheckResult } from '@countersign/core';
import type { FastifyServerOptions } from 'fastify';
import { compile, type ZodType } from 'zod';
import { msg } from '../messages';
import { Refused } from './refused';

/** JSON can hold a lone surrogate but UTF-8 cannot, so a database would store something other than what was checked. */
function checkWellFormed(value: unknown, path: string[] = []): CheckResult {
  if (typeof value === 'string')
    return /\p{Cs}/u.test(value) ? invalid(path.join('.'), msg('field.brokenCharacter')) : undefined;
  if (typeof value !== 'object' || value === null) return undefined;
  return Object.entries(value)
    .map(([key, inner]) => checkWellFormed(inner, [...path, key]))
    .find(Boolean);
}

function validate(schema: ZodType, input: unknown) {
  const { data, error } = schema.safeParse(input ?? {});
  if (error) return { error };
  const refusal = checkWellFormed(data);
  return refusal ? { error: new Refused(refusal) } : { value: data };
}

const validatorFor =
  ({ schema }: { schema: ZodType }) =>
  (input: unknown) =>
    validate(schema, input);

const compiledSchemas = new Map<ZodType, ZodType>();

/** Compiling waits for a schema's first use, so that the server starts sooner. Many routes share one. */
function compiled(schema: ZodType): ZodType {
  let fast = compiledSchemas.get(schema);
  if (!fast) compiledSchemas.set(schema, (fast = compile(schema)));
  return fast;
}

/** Parsing drops whatever a reply's schema does not declare. */
const serializerFor =
  ({ schema }: { schema: ZodType }) =>
  (reply: unknown) =>
    JSON.stringify(compiled(schema).parse(reply));

/** With these, Fastify never loads its JSON Schema compilers. The cast is needed because its types allow only those. */
export const schemaController = {
  compilersFactory: { buildValidator: () => validatorFor, buildSerializer: () => serializerFor },
} as unknown as FastifyServerOptions['schemaController'];
