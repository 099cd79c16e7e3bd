import type { CountedAmount } from '../model/linked-request';
import { isStopped, totalOf, type Purchase } from '../model/purchase';
import { scale } from '../money/money';
import { shareExpected } from '../orders/goods-received';
import { isOpenOffer } from '../sourcing/compare-offers';
import { coversAllLines } from '../sourcing/offer-lines';

/** What a request adds to the total on which its group's approvals are tested. */
export function countedAmount(purchase: Purchase): CountedAmount | null {
  if (isStopped(purchase)) return null;
  // The request for the missing goods counts in their place.
  if (purchase.reorderId) return { amount: scale(totalOf(purchase), shareExpected(purchase)), offers: [] };
  const open = purchase.selectedOfferId
    ? []
    : purchase.offers.filter((offer) => isOpenOffer(offer) && coversAllLines(offer, purchase));
  return { amount: totalOf(purchase), offers: open.map(({ amount }) => amount) };
}
