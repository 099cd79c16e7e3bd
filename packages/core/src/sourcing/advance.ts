import { msg, type Message } from '@countersign/messages';
import Big from 'big.js';
import { money, toAmount, type Amount, type Decimal } from '../money/money';

interface AdvanceTerms extends Amount {
  advancePercent?: Decimal | null;
}

/** What may be paid on an offer before anything has arrived, if it states an advance. */
export function advanceOf({ amount, currency, advancePercent }: AdvanceTerms): Amount | undefined {
  if (!advancePercent || Number(advancePercent) === 0) return undefined;
  return toAmount(money(new Big(amount).times(advancePercent).div(100), currency));
}

/** As pages, mails and documents write it: "30% (€300.00)". */
export function advanceLabel(terms: AdvanceTerms): Message | undefined {
  const advance = advanceOf(terms);
  return advance && msg('sourcing.advance', { percent: terms.advancePercent ?? '0', advance });
}
