import { msg } from '@countersign/messages';
import type { Day } from '../calendar';
import type { CompanyData } from '../model/action-context';
import type { Order } from '../model/order';
import { itemOf, selectedOffer, type Line, type Purchase } from '../model/purchase';
import type { Supplier } from '../model/supplier';
import type { TimelineEntry } from '../model/timeline';
import { toAmount, type Amount, type Decimal } from '../money/money';
import type { Person } from '../people/person';
import { refuse, type Refusal } from '../refusal';
import { isNotOrderedYet, orderOf } from './order';

/** All that a supplier may learn of a purchase. The order and its mail are made from this alone. */
export interface PurchaseOrder extends Pick<Order, 'deliverTo' | 'deliverBy' | 'paymentTerms' | 'quoteReference'> {
  number: string;
  title: string;
  date: Day;
  company: { name: string; address: string };
  supplier: Pick<Supplier, 'name' | 'email' | 'taxNumber'>;
  /** The buyer who last confirmed the terms. */
  contact: Pick<Person, 'name' | 'email'> | undefined;
  lines: Pick<Line, 'description' | 'quantity' | 'unit'>[];
  total: Amount;
  advancePercent: Decimal;
}

export function purchaseOrder(
  purchase: Purchase,
  data: CompanyData & { name: string; suppliers: readonly Supplier[] },
  timeline: readonly TimelineEntry[],
): { ok: true; order: PurchaseOrder } | Refusal {
  if (!purchase.approvedOn) return refuse('wrong_stage', { message: msg('ordering.notApprovedYet') });
  const offer = selectedOffer(purchase);
  const { name, email, taxNumber } = itemOf(data.suppliers, offer.supplierId);
  const { deliverTo, deliverBy, paymentTerms, quoteReference, placedOn } = orderOf(purchase, data);
  const confirmed = timeline.findLast(({ kind, dueOn }) => kind.startsWith('order_') && dueOn);
  const buyer = data.roleHolders.find(({ id, active }) => active && id === confirmed?.actor.id);
  const order = {
    number: purchase.number,
    title: purchase.title,
    date: placedOn ?? (isNotOrderedYet(purchase) ? data.today : purchase.approvedOn),
    company: { name: data.name, address: data.address },
    supplier: { name, email, taxNumber },
    contact: buyer && { name: buyer.name, email: buyer.email },
    lines: purchase.lines.map(({ description, quantity, unit }) => ({ description, quantity, unit })),
    total: toAmount(offer.amount),
    advancePercent: offer.advancePercent,
    deliverTo,
    deliverBy,
    paymentTerms,
    quoteReference,
  };
  return { ok: true, order };
}
