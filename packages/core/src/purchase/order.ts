import { addDays, daysBetween, type Day } from '../calendar';
import { selectedOffer, standing, type Order, type Purchase } from './purchase';
import type { CompanyFacts } from './situation';

/** The order's date once a buyer has confirmed one, and until then the offer's lead time from final approval. */
export function deliveryDueOn(purchase: Purchase): Day | null {
  const { order, approvedOn } = purchase;
  return order?.deliverBy ?? (approvedOn && addDays(approvedOn, selectedOffer(purchase).leadTimeDays));
}

export function deliveredOn({ deliveries }: Purchase): Day | null {
  return standing(deliveries).find(({ status }) => status === 'complete')?.deliveredOn ?? null;
}

/** Until the delivery is complete, lateness grows by the day. */
export function daysLate(delivery: { dueOn: Day | null; deliveredOn: Day | null }, today: Day): number {
  return delivery.dueOn === null ? 0 : Math.max(0, daysBetween(delivery.dueOn, delivery.deliveredOn ?? today));
}

/** An approved purchase's order as it was confirmed, or else as the company and the offer suggest it. */
export function orderOf(purchase: Purchase, facts: CompanyFacts): Order {
  const { leadTimeDays, reference } = selectedOffer(purchase);
  const leadTimeFrom = (!isNotOrderedYet(purchase) && purchase.approvedOn) || facts.today;
  return (
    purchase.order ?? {
      deliverTo: facts.address,
      deliverBy: addDays(leadTimeFrom, leadTimeDays),
      paymentTerms: facts.paymentTerms,
      quoteReference: reference ?? '',
      placedOn: null,
      mailedTo: null,
    }
  );
}

export function isNotOrderedYet({ stage, order, deliveries }: Purchase): boolean {
  return stage === 'delivery' && !order?.placedOn && standing(deliveries).length === 0;
}
