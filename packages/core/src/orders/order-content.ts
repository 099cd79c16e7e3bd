import type { Day } from '../calendar';
import type { OrderContent, OrderLine } from '../model/order';
import { appliedChange, selectedOffer, type OfferLine, type Purchase } from '../model/purchase';

/** What is ordered: the selected offer's lines and total, or those of the last change up to a day. */
export function orderContent(purchase: Purchase, day?: Day): OrderContent {
  const { amount, recoverableTax, lines } = appliedChange(purchase, day) ?? selectedOffer(purchase);
  return {
    amount,
    recoverableTax,
    lines: lines ?? purchase.lines.map(({ id, quantity }) => ({ lineId: id, quantity, unitPrice: null })),
  };
}

/** The lines if each has a price, and otherwise nothing. */
export function pricedLines(lines: readonly OrderLine[]): readonly OfferLine[] | undefined {
  return lines.every((line): line is OfferLine => line.unitPrice !== null) ? lines : undefined;
}
