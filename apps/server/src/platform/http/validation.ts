import { invalid, type Verdict } from '@countersign/core';
import type { ZodType } from 'zod';
import { Refused } from './refused';

/** JSON can spell half of a character, which UTF-8 cannot, so a database would store something other than what was checked. */
function checkWellFormed(value: unknown, path: string[] = []): Verdict {
  if (typeof value === 'string')
    return /\p{Cs}/u.test(value) ? invalid(path.join('.'), 'Remove the broken character') : undefined;
  if (typeof value !== 'object' || value === null) return undefined;
  return Object.entries(value)
    .map(([key, inner]) => checkWellFormed(inner, [...path, key]))
    .find(Boolean);
}

export function validate(schema: ZodType, input: unknown) {
  const { data, error } = schema.safeParse(input ?? {});
  if (error) return { error };
  const refusal = checkWellFormed(data);
  return refusal ? { error: new Refused(refusal) } : { value: data };
}
