import { issueMessage } from '@countersign/core';
import { fromFieldError } from '@countersign/messages';
import type { ZodError } from 'zod';
import type { Translator } from '../messages';

/** Where a schema names no message, English keeps Zod's wording, which tells a script's author the most. */
export function issueText(t: Translator, issue: ZodError['issues'][number]): string {
  const named = fromFieldError(issue.message);
  if (t.language === 'en' || named.code !== 'general.verbatim') return t(named);
  return issue.code === 'invalid_type' ? t('httpProblem.wrongType', { type: issue.expected }) : t(issueMessage(issue));
}
