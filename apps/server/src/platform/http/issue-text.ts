import { fromFieldError, type Message } from '@countersign/messages';
import type { ZodError } from 'zod';
import { msg, type Translator } from '../messages';

type Issue = ZodError['issues'][number];

function describe(issue: Issue): Message {
  if (issue.code === 'invalid_type') return msg('httpProblem.value.wrongType', { type: issue.expected });
  if (issue.code === 'invalid_value') return msg('field.useOneOf', { values: issue.values.map(String) });
  if (issue.code === 'too_small') return msg('httpProblem.value.tooSmall', { min: String(issue.minimum) });
  if (issue.code === 'too_big') return msg('httpProblem.value.tooBig', { max: String(issue.maximum) });
  return msg('httpProblem.value.other');
}

/** Where a schema names no message, Zod words the error in English. Other readers get a sentence of ours for its kind. */
export function issueText(t: Translator, issue: Issue): string {
  const message = fromFieldError(issue.message);
  return t(message.code === 'general.verbatim' && t.language !== 'en' ? describe(issue) : message);
}
