import type { RefusalCode } from '@countersign/core';
import * as z from 'zod';
import type { Translator } from '../messages';
import type { FormState } from '../pages/form';
import { issueText } from './issue-text';
import { Refused } from './refused';

const FILE_STATUSES: Partial<Record<RefusalCode, number>> = { file_too_large: 413, file_type_not_allowed: 415 };

/**
 * Turns a validation error or a refusal into problems to show on a page's form, and throws anything else again.
 * `fields` maps an error's path to its form field, where the two differ.
 */
export function formProblems(
  t: Translator,
  failure: unknown,
  fields: Partial<Record<string, string>> = {},
): { status: number } & Pick<FormState, 'problems' | 'formProblem'> {
  const fieldFor = (path: string) => fields[path] ?? path;
  if (failure instanceof z.ZodError) {
    const problems: FormState['problems'] = {};
    for (const issue of failure.issues) problems[fieldFor(String(issue.path[0]))] ??= issueText(t, issue);
    return { status: 422, problems };
  }
  if (!(failure instanceof Refused)) throw failure;
  const { code, path } = failure.refusal;
  const message = t(failure.refusal.message);
  return {
    status: FILE_STATUSES[code] ?? 422,
    ...(path ? { problems: { [fieldFor(path)]: message } } : { formProblem: message }),
  };
}
