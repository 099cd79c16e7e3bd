import Big from 'big.js';
import type { Decimal } from '../money/money';
import type { ReadInvoice } from './read-invoice';

/**
 * The part of the payable amount that the total, the prepaid amount and rounding do not explain, or null if there is none.
 * It is mostly money that the seller collects for others.
 */
export function otherSumsOf({ total, prepaid, rounding, payable }: ReadInvoice): Decimal | null {
  if (total === null || payable === null) return null;
  const rest = new Big(payable)
    .minus(total)
    .plus(prepaid ?? 0)
    .minus(rounding ?? 0);
  return rest.eq(0) ? null : rest.toFixed();
}
