import { givesFirstSignature } from '../approval/second-signature';
import type { Assessment } from '../budgets/schemas';
import type { ActionContext } from '../model/action-context';
import { findSelectedOffer, isApproved } from '../model/purchase';
import { totalOf } from '../model/purchase-total';
import { supplierOf } from '../sourcing/compare-offers';
import { soleOffer } from '../sourcing/sole-offer';
import { permission, type Permission } from '../workflow/check-action';
import { linkedTotalView } from '../workflow/detail/linked-view';
import { requestRow } from '../workflow/detail/request-detail';
import { approvalAfterSelecting } from '../workflow/select-and-approve';
import { BATCH_APPROVALS, type BatchApproval, type WaitingApproval } from './schemas';

export const isFinalApproval = (action: BatchApproval) => action === 'select_offer' || action === 'final_approve';

function permissionTo(action: BatchApproval, context: ActionContext): Permission | undefined {
  if (action !== 'select_offer') return permission(action, context);
  const offer = soleOffer(context.purchase, context.data);
  return offer && approvalAfterSelecting(context, offer);
}

/** The approval that this person can give now with nothing to compare. A changed order's review is never one. */
export function waitingApproval(viewer: ActionContext): Omit<WaitingApproval, keyof Assessment> | undefined {
  if (isApproved(viewer.purchase)) return undefined;
  for (const action of BATCH_APPROVALS) {
    const allowed = permissionTo(action, viewer);
    if (!allowed || allowed.refusal) continue;

    // For a sole offer, this is the purchase as it will be once that is selected.
    const { purchase, actor, data } = allowed.context;
    const offer = findSelectedOffer(purchase);
    return {
      ...requestRow(viewer.purchase, data.requester, totalOf(purchase)),
      action,
      linkedTotal: linkedTotalView(allowed.context, totalOf(purchase)),
      offer: offer ? { supplier: supplierOf(offer, data), advancePercent: offer.advancePercent } : null,
      firstOfTwo: isFinalApproval(action) && givesFirstSignature(allowed.context),
      onBehalfOf: actor.onBehalfOf ?? null,
    };
  }
  return undefined;
}
