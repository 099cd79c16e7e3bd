import { afterReceiving, field, outstandingQty, type Day, type Decimal, type DeliveryStatus } from '@countersign/core';
import { fromTyped } from '@/i18n/format';
import type { GoodsLine } from './ordered-lines';

export interface DeliveryValues {
  deliveredOn: Day;
  backdated: boolean;
  noteNumber: string;
  /** Null until the person chooses. Meanwhile the status is worked out from the quantities. */
  status: DeliveryStatus | null;
  lines: { lineId: string; receivedQty: string }[];
  comment: string;
}

const Quantity = field.notNegative('').catch('0');

/** Text that is not a valid number counts as 0. */
export const typedQuantity = (typed: string): Decimal => Quantity.parse(fromTyped(typed));

export function progressWith(lines: GoodsLine[], typed: DeliveryValues['lines']): GoodsLine[] {
  return afterReceiving(
    lines,
    typed.map(({ lineId, receivedQty }) => ({ lineId, receivedQty: typedQuantity(receivedQty) })),
  );
}

export function countFullLines(lines: GoodsLine[], typed: DeliveryValues['lines']): number {
  return progressWith(lines, typed).filter((line) => outstandingQty(line) === '0').length;
}

export function suggestedStatus(lines: GoodsLine[], typed: DeliveryValues['lines']): DeliveryStatus {
  return countFullLines(lines, typed) === lines.length ? 'complete' : 'partial';
}
