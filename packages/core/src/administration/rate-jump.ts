import Big from 'big.js';
import type { Decimal } from '../money/money';

export const RATE_JUMP_PERCENT = 10;

/** A change this large is usually a typing mistake or an inverted rate. */
export function isRateJump(from: Decimal, to: Decimal): boolean {
  return new Big(to).minus(from).abs().times(100).gt(new Big(from).times(RATE_JUMP_PERCENT));
}
