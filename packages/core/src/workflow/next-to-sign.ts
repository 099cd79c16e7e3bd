import { selectionToSign } from '../approval/second-signature';
import { excessesOf } from '../finance/excesses';
import { isApproved, isStopped, waitingChange, type Purchase, type ToSign } from '../model/purchase';
import { changeToSign } from '../order-changes/change-actions';

/** What final approvers are being asked to sign first: the selected offer, a change, or an excess. */
export function nextToSign(purchase: Purchase): ToSign | undefined {
  const change = waitingChange(purchase);
  if (change) return changeToSign(change);
  if (isApproved(purchase)) return excessesOf(purchase).find(({ waitsForApprover }) => waitsForApprover);
  return purchase.stage === 'final_approval' && !isStopped(purchase) ? selectionToSign(purchase) : undefined;
}
