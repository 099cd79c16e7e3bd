import { msg } from '@countersign/messages';
import type { ActionContext } from '../model/action-context';
import { refuse, type CheckResult } from '../refusal';

/** Nobody decides on their own request, or on one that they entered for someone else. Neither does their deputy. */
export function checkNotOwn({ purchase: { requesterId, enteredById }, actor }: ActionContext): CheckResult {
  if (actor.id === requesterId) return refuse('own_request');
  if (actor.id === enteredById) return refuse('own_request', { message: msg('incoming.enteredByYou') });
  if (actor.onBehalfOf && actor.onBehalfOf.id === enteredById)
    return refuse('own_request', { message: msg('incoming.enteredByAbsent') });
  if (actor.onBehalfOf?.id !== requesterId) return undefined;
  return refuse('own_request', { message: msg('deputy.absentsOwnRequest') });
}
