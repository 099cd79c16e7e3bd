import { msg } from '@countersign/messages';
import type { ActionContext } from '../model/action-context';
import { refuse, type CheckResult } from '../refusal';

/** Nobody decides on their own request, or as the deputy of its requester. */
export function checkNotOwn({ purchase: { requesterId }, actor }: ActionContext): CheckResult {
  if (actor.id === requesterId) return refuse('own_request');
  if (actor.onBehalfOf?.id !== requesterId) return undefined;
  return refuse('own_request', { message: msg('deputy.absentsOwnRequest') });
}
