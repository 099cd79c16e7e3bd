import type { ActionContext } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import type { Change } from '../model/action-result';
import type { Offer } from '../model/purchase';
import type { Refusal } from '../refusal';
import { permission, type Permission } from './check-action';
import { perform } from './perform-action';
import type { SeenState } from './version-conflict';

/** Whether this person may give the final approval once they have selected the offer. Undefined if they cannot select it. */
export function approvalAfterSelecting(context: ActionContext, offer: Offer): Permission | undefined {
  const { purchase, actor, data } = context;
  // Only a dearer offer needs a reason, and any will do.
  const input = { reason: '…' };
  const selected = perform(context, { name: 'select_offer', itemId: offer.id, input, version: purchase.version });
  return selected.ok ? permission('final_approve', { purchase: selected.purchase, actor, data }) : undefined;
}

/** The final approval that follows a selection at once. It records the warnings that the selection was made under. */
export function approveAfter(
  { actor, data }: ActionContext,
  { purchase }: Change,
  { offerWarnings: warnings }: SeenState,
  input: CommentInput,
): Change | Refusal {
  return perform({ purchase, actor, data }, { name: 'final_approve', input, warnings, version: purchase.version });
}
