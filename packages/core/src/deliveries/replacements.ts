import type { GoodsReturn, ReceivedLine, ReturnedLine } from '../model/delivery-records';
import type { Decimal } from '../money/money';
import { outstandingQty, surplusQty } from '../orders/line-progress';

function withAwaited(goodsReturn: GoodsReturn, awaitedOf: (line: ReturnedLine) => Decimal): GoodsReturn {
  if (goodsReturn.voidedAt !== null || goodsReturn.lines.every(({ awaitedQty }) => awaitedQty === '0'))
    return goodsReturn;
  return { ...goodsReturn, lines: goodsReturn.lines.map((line) => ({ ...line, awaitedQty: awaitedOf(line) })) };
}

export const awaitingNothing = (returns: readonly GoodsReturn[]) => returns.map((each) => withAwaited(each, () => '0'));

/** What arrives replaces returned goods first, oldest return first. */
export function afterReplacing(returns: readonly GoodsReturn[], receipts: readonly ReceivedLine[]): GoodsReturn[] {
  const left = new Map(receipts.map(({ lineId, receivedQty }) => [lineId, receivedQty]));
  return returns.map((each) =>
    withAwaited(each, ({ lineId, awaitedQty }) => {
      const progress = { id: lineId, quantity: awaitedQty, receivedQty: left.get(lineId) ?? '0' };
      left.set(lineId, surplusQty(progress));
      return outstandingQty(progress);
    }),
  );
}
