// What a form needs in order to show a change before it is sent.
import Big from 'big.js';
import type { OrderContent, OrderLine } from '../model/order';
import { netOf, type Line } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import { money, scale, toBig, type Amount, type Decimal, type Money } from '../money/money';
import { pricedLines } from '../orders/order-content';
import type { OrderView } from '../orders/schemas';
import type { LineView } from '../requests/schemas';
import { freightOf, linesTotal } from '../sourcing/offer-lines';
import type { OfferView } from '../sourcing/offer-schemas';
import { changeNeedsApproval, costUnder, somethingRises } from './change-rules';

type Price = Pick<OrderContent, 'amount' | 'recoverableTax'>;

function priceIn({ amount, currency, recoverableTax }: Amount & { recoverableTax?: Decimal | null }): Price {
  return { amount: money(amount, currency), recoverableTax: recoverableTax ? money(recoverableTax, currency) : null };
}

/** What is ordered now, read from a request's detail. */
export function orderedIn(lines: readonly LineView[], { price }: Pick<OrderView, 'price'>): OrderContent {
  return {
    ...priceIn(price),
    lines: lines.map(({ id, orderedQty, unitPrice }) => ({ lineId: id, quantity: orderedQty, unitPrice })),
  };
}

/** The order after one of its changes, without its tax, or else as its offer was approved. */
export function orderedAfter(
  change: Pick<TimelineEntry, 'amount' | 'lines'> | undefined,
  offer: Pick<OfferView, 'amount' | 'currency' | 'lines'>,
  requested: readonly Line[],
): OrderContent {
  if (change?.amount && change.lines) return { ...priceIn(change.amount), lines: change.lines };
  const unpriced = requested.map(({ id, quantity }) => ({ lineId: id, quantity, unitPrice: null }));
  return { ...priceIn(offer), lines: offer.lines.length > 0 ? offer.lines : unpriced };
}

/** The lines whose quantity or price differs. Both lists are in the order of the request's lines. */
export function changedLines<Requested>(
  requested: readonly Requested[],
  before: readonly OrderLine[],
  after: readonly OrderLine[],
): { line: Requested; before: OrderLine; after: OrderLine }[] {
  return requested.flatMap((line, index) => {
    const [old, now] = [before[index], after[index]];
    const differs = old && now && (old.quantity !== now.quantity || old.unitPrice !== now.unitPrice);
    return differs ? { line, before: old, after: now } : [];
  });
}

/** The factor by which the changed lines move the total: 1.1 means 10% more. */
function growthOf(before: OrderContent, lines: readonly OrderLine[], requested: readonly Line[]): Big {
  const [oldPrices, newPrices] = [pricedLines(before.lines), pricedLines(lines)];
  const ratio = (now: Big, old: Big) => (old.eq(0) ? new Big(1) : now.div(old));
  const freight = oldPrices ? toBig(freightOf(before, oldPrices)) : new Big(0);
  if (newPrices && (!oldPrices || freight.gt(0)))
    return ratio(toBig(linesTotal(newPrices, before.amount.currency)).plus(freight), toBig(netOf(before)));

  const weigh = (weighed: readonly OrderLine[]) =>
    weighed.reduce((total, { quantity, unitPrice }, index) => {
      const weight = newPrices ? unitPrice : requested[index]?.estUnitPrice;
      return total.plus(new Big(quantity).times(weight ?? 0));
    }, new Big(0));
  return ratio(weigh(lines), weigh(before.lines));
}

/**
 * The total that goes with changed lines. Freight stays the same, while a discount and the tax keep their shares.
 * Where only a total was agreed, it moves with the lines' estimates.
 */
export function suggestedPrice(before: OrderContent, lines: readonly OrderLine[], requested: readonly Line[]): Price {
  const growth = growthOf(before, lines, requested);
  return {
    amount: scale(before.amount, growth),
    recoverableTax: before.recoverableTax && scale(before.recoverableTax, growth),
  };
}

export type ChangeOutlook =
  | { needsApproval: false }
  /** `highestTotal` is the largest total that would need no approval. It is missing if a quantity or a price rises. */
  | { needsApproval: true; highestTotal?: Money };

/** `earlier` are the order as it stands and as approvers last signed it. */
export function changeOutlook(
  earlier: readonly OrderContent[],
  after: OrderContent,
  lines: readonly Line[],
): ChangeOutlook {
  if (!earlier.some((old) => changeNeedsApproval(old, after, { lines }))) return { needsApproval: false };
  if (earlier.some((old) => somethingRises(old, after))) return { needsApproval: true };
  const minor = Math.min(...earlier.map((old) => costUnder(old, after, { lines }).minor));
  return { needsApproval: true, highestTotal: { ...after.amount, minor } };
}
