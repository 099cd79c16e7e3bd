import { msg } from '@countersign/messages';
import type { ActionContext } from '../model/action-context';
import { actionResult, applyResult, type Change } from '../model/action-result';
import type { TimelineEntry } from '../model/timeline';
import { refuse, type Refusal } from '../refusal';

const MOST_COMMENTS = 500;

/** Anyone with a part in a request may comment. The version stays, so nobody's open form goes stale. */
export function addComment(context: ActionContext, timeline: readonly TimelineEntry[], text: string): Change | Refusal {
  if (timeline.filter(({ kind }) => kind === 'commented').length >= MOST_COMMENTS)
    return refuse('too_many_entries', { message: msg('request.tooManyComments', { max: MOST_COMMENTS }) });
  return applyResult(context, actionResult({ kind: 'commented', comment: text }, {}));
}
