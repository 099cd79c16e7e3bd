import { fromFieldError, msg, type Message } from '@countersign/messages';
import type { ZodError } from 'zod';

type Issue = ZodError['issues'][number];

/** Where a schema names no message, Zod words the error in English. This gives a sentence of ours for its kind instead. */
export function issueMessage(issue: Issue): Message {
  const named = fromFieldError(issue.message);
  if (named.code !== 'general.verbatim') return named;
  if (issue.code === 'invalid_value') return msg('field.useOneOf', { values: issue.values.map(String) });
  if (issue.code === 'too_small') return msg('field.tooSmall', { min: String(issue.minimum) });
  if (issue.code === 'too_big') return msg('field.tooBig', { max: String(issue.maximum) });
  return msg('field.notValid');
}
