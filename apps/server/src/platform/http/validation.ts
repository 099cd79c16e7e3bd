import { invalid, type CheckResult } from '@countersign/core';
import type { FastifyServerOptions } from 'fastify';
import type { ZodType } from 'zod';
import { Refused } from './refused';

/** JSON can spell half of a character, which UTF-8 cannot, so a database would store something other than what was checked. */
function checkWellFormed(value: unknown, path: string[] = []): CheckResult {
  if (typeof value === 'string')
    return /\p{Cs}/u.test(value) ? invalid(path.join('.'), 'Remove the broken character') : undefined;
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

/** Parsing drops whatever a reply's schema does not declare. */
const serializerFor =
  ({ schema }: { schema: ZodType }) =>
  (reply: unknown) =>
    JSON.stringify(schema.parse(reply));

/** With these, Fastify never loads its own compilers for JSON Schema, though its types know no others. */
export const schemaController = {
  compilersFactory: { buildValidator: () => validatorFor, buildSerializer: () => serializerFor },
} as unknown as FastifyServerOptions['schemaController'];
