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

/** What approvers last signed for. It leaves out the changes that applied at once. */
export function signedContent(purchase: Purchase, day?: Day): OrderContent {
  return orderContent({ ...purchase, orderChanges: purchase.orderChanges.filter((each) => each.needsApproval) }, day);
}

/** The lines if each has a price, and otherwise nothing. */
export function pricedLines(lines: readonly OrderLine[]): readonly OfferLine[] | undefined {
  return lines.every((line): line is OfferLine => line.unitPrice !== null) ? lines : undefined;
}
