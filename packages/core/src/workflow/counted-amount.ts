import { coveredBy, isPaidBeyondApproval } from '../finance/excesses';
import type { CountedAmount } from '../model/linked-request';
import { isApproved, isStopped, type Acceptance, type Purchase } from '../model/purchase';
import { totalOf } from '../model/purchase-total';
import { scale, type Money } from '../money/money';
import { shareExpected } from '../orders/goods-received';
import { isOpenOffer } from '../sourcing/compare-offers';
import { coversAllLines } from '../sourcing/offer-lines';

/**
 * Includes accepted overruns. Otherwise an approver could use what is left of their limit once for each linked request.
 */
function approvedAmount(purchase: Purchase): Money {
  const total = totalOf(purchase);
  // After a reorder, the missing goods count on the new request, so they are left out here.
  const ordered = purchase.reorderId ? scale(total, shareExpected(purchase)) : total;
  // An overrun that was already paid is accepted as a loss.
  const isPaidOverrun = (each: Acceptance) =>
    each.kind === 'loss' && coveredBy(each) > total.minor && isPaidBeyondApproval(purchase);
  const overruns = purchase.acceptances.filter((each) => each.kind === 'overrun' || isPaidOverrun(each)).map(coveredBy);
  return { ...total, minor: Math.max(ordered.minor, ...overruns) };
}

/** What a request adds to the total on which its group's approvals are tested. */
export function countedAmount(purchase: Purchase): CountedAmount | null {
  if (isStopped(purchase)) return null;
  if (isApproved(purchase)) return { amount: approvedAmount(purchase), offers: [] };
  const open = purchase.selectedOfferId
    ? []
    : purchase.offers.filter((offer) => isOpenOffer(offer) && coversAllLines(offer, purchase));
  return { amount: totalOf(purchase), offers: open.map(({ amount }) => amount) };
}
