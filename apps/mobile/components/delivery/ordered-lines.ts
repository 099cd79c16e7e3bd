import type { Decimal, ExpectedDelivery, ReturnView } from '@countersign/core';
import { isDetail, type ShownRequest } from '@/context/shown-request';
import { notVoided } from '@/queries/request-selectors';

/** A line whose `quantity` is what was ordered, which may not be what was requested. */
export type GoodsLine = ExpectedDelivery['lines'][number];

export interface LineQuantity {
  lineId: string;
  quantity: Decimal;
}

export function orderedLines(request: ShownRequest): GoodsLine[] {
  return isDetail(request) ? request.lines.map((line) => ({ ...line, quantity: line.orderedQty })) : request.lines;
}

export function awaitedReplacements(returns: ReturnView[]): LineQuantity[] {
  return notVoided(returns)
    .flatMap(({ lines }) => lines)
    .flatMap(({ lineId, awaitedQty }) => (awaitedQty === '0' ? [] : { lineId, quantity: awaitedQty }));
}

/** False once the delivery is complete or the order is ended, even if lines are still short. */
export const expectsGoods = ({ orderState }: ShownRequest) => orderState !== null && orderState !== 'ended';
