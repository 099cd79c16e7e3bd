import type { Day } from '../calendar';
import type { Decimal } from '../money/money';
import type { Entry } from './entry';
import type { DeliveryStatus } from './vocabulary';

export interface ReceivedLine {
  lineId: string;
  receivedQty: Decimal;
}

export interface Delivery extends Entry {
  deliveredOn: Day;
  noteNumber: string;
  status: DeliveryStatus;
  lines: readonly ReceivedLine[];
  comment: string | null;
  /** It replaced returned goods after the order was complete, so it does not make the order late. */
  isReplacement: boolean;
}

export interface ReturnedLine {
  lineId: string;
  quantity: Decimal;
  /** How many replacements are still to come. */
  awaitedQty: Decimal;
}

export interface GoodsReturn extends Entry {
  returnedOn: Day;
  lines: readonly ReturnedLine[];
  replacement: boolean;
  comment: string;
}
