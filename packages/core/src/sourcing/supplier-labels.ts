import { msg, type Message } from '@countersign/messages';
import type { Line, OfferLine } from '../model/purchase';
import { money, type Amount, type Decimal, type Money } from '../money/money';
import { freightOf, linesTotal } from './offer-lines';

export const quantityOf = ({ quantity, unit }: Pick<Line, 'quantity' | 'unit'>) =>
  unit ? msg('sourcing.quantityWithUnit', { quantity, unit }) : msg('sourcing.quantity', { quantity });

/** The rows that lead from priced lines to their total, as a supplier reads them. There are none if the two are equal. */
export function priceBreakdown(
  { amount, currency }: Amount,
  tax: Decimal | null | undefined,
  lines: readonly Omit<OfferLine, 'lineId'>[],
): { label: Message; amount: Money }[] {
  const recoverableTax = money(tax ?? '0', currency);
  const freight = freightOf({ amount: money(amount, currency), recoverableTax }, lines);
  const additions = [
    { label: msg(freight.minor < 0 ? 'quote.sum.discount' : 'quote.sum.freight'), amount: freight },
    { label: msg('quote.sum.tax'), amount: recoverableTax },
  ].filter((row) => row.amount.minor !== 0);
  if (additions.length === 0) return [];
  return [{ label: msg('quote.sum.lines'), amount: linesTotal(lines, currency) }, ...additions];
}
