import Big from 'big.js';
import { appliedChange, selectedOffer, type Purchase } from '../model/purchase';
import { scale, sum, type Money } from '../money/money';
import { goodsExpected } from '../orders/goods-received';
import { lineProgress } from '../orders/line-progress';
import { lineTotal } from '../requests/estimate';

/**
 * The estimate for the goods that are bought in the end, so that buying fewer is no saving and buying more no overspend.
 * Each line moves in proportion to the selected offer's quantity, since a larger pack meets the same need.
 */
export function comparedEstimate(purchase: Purchase): Money {
  const { share, canBeValued } = goodsExpected(purchase);
  if (!appliedChange(purchase) && share.eq(1)) return purchase.estimatedTotal;

  const { currency } = purchase.estimatedTotal;
  const offered = new Map(selectedOffer(purchase).lines?.map(({ lineId, quantity }) => [lineId, quantity]));
  const lines = lineProgress(purchase);
  const estimateFor = (quantity: 'orderedQty' | 'expectedQty') =>
    sum(
      lines.map((line) =>
        scale(lineTotal(line, currency), new Big(line[quantity]).div(offered.get(line.id) ?? line.quantity)),
      ),
      currency,
    );
  // Where nobody knows what the missing goods were worth, the estimate falls by the same share as the cost.
  return canBeValued ? estimateFor('expectedQty') : scale(estimateFor('orderedQty'), share);
}
