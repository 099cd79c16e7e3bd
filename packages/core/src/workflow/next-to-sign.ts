import { selectionToSign } from '../approval/second-signature';
import { payableOf } from '../finance/payable';
import { isApproved, isStopped, type Purchase, type ToSign } from '../model/purchase';

/** What final approvers are being asked to sign first: the selected offer, or an excess. */
export function nextToSign(purchase: Purchase): ToSign | undefined {
  if (isApproved(purchase)) return payableOf(purchase).excesses.find(({ waitsForApprover }) => waitsForApprover);
  return purchase.stage === 'final_approval' && !isStopped(purchase) ? selectionToSign(purchase) : undefined;
}
