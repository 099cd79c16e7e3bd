import { fieldError, type Language } from '@countersign/messages';
import * as z from 'zod';
import type { Day } from '../calendar';
import type { RuleData } from '../model/action-context';
import type { Order, OrderLine } from '../model/order';
import { itemOf, selectedOffer, type Line, type Purchase } from '../model/purchase';
import type { Supplier } from '../model/supplier';
import type { TimelineEntry } from '../model/timeline';
import { toAmount, toDecimal, type Amount, type Decimal } from '../money/money';
import type { Person } from '../people/person';
import { parameter } from '../schemas/common';
import { orderContent } from './order-content';
import { sentRevisions } from './order-mail-outcome';
import { isNotOrderedYet, orderOf } from './order-state';

/**
 * All that a supplier may learn of a purchase. The order's PDF, mail and page are made from this alone. Each revision
 * is stored in this shape, so a change to the shape needs a migration.
 */
export interface PurchaseOrder extends Pick<Order, 'deliverTo' | 'deliverBy' | 'paymentTerms' | 'quoteReference'> {
  number: string;
  title: string;
  date: Day;
  /** 0 for an order that was never mailed or marked, which is not stored. */
  revision: number;
  revisedOn: Day;
  /** The last earlier revision that the supplier was sent. */
  replaces: number | null;
  /** The supplier's when the revision was stored. Those of earlier releases have none, and are in English. */
  language?: Language;
  company: { name: string; address: string; taxNumber: string };
  supplier: Pick<Supplier, 'name' | 'email' | 'taxNumber' | 'address'>;
  /** The buyer who last confirmed the terms. */
  contact: Pick<Person, 'name' | 'email'> | undefined;
  lines: (OrderLine & Pick<Line, 'description' | 'unit'>)[];
  total: Amount;
  recoverableTax: Decimal | null;
  advancePercent: Decimal;
}

/** An approved purchase's order, from the records as they are now. */
export function purchaseOrder(
  purchase: Purchase,
  data: RuleData & PurchaseOrder['company'],
  { name, email, taxNumber, address, language }: Supplier,
  timeline: readonly TimelineEntry[],
): PurchaseOrder {
  const { amount, recoverableTax, lines } = orderContent(purchase);
  const { deliverTo, deliverBy, paymentTerms, quoteReference, placedOn, revision } = orderOf(purchase, data);
  const confirmed = timeline.findLast(({ kind, dueOn }) => kind.startsWith('order_') && dueOn);
  const buyer = data.roleHolders.find(({ id, active }) => active && id === confirmed?.actor.id);
  return {
    number: purchase.number,
    title: purchase.title,
    date: placedOn ?? (isNotOrderedYet(purchase) ? null : purchase.approvedOn) ?? data.today,
    revision,
    revisedOn: data.today,
    replaces: sentRevisions(timeline).findLast((sent) => sent < revision) ?? null,
    language: language ?? data.language,
    company: { name: data.name, address: data.address, taxNumber: data.taxNumber },
    supplier: { name, email, taxNumber, address },
    contact: buyer && { name: buyer.name, email: buyer.email },
    lines: lines.map(({ lineId, quantity, unitPrice }) => {
      const { description, unit } = itemOf(purchase.lines, lineId);
      return { lineId, description, quantity, unit, unitPrice };
    }),
    total: toAmount(amount),
    recoverableTax: recoverableTax && toDecimal(recoverableTax),
    advancePercent: selectedOffer(purchase).advancePercent,
    deliverTo,
    deliverBy,
    paymentTerms,
    quoteReference,
  };
}

const REVISIONS = fieldError('orderRevision.notANumber');

export const OrderDocumentQuery = z.object({
  revision: parameter(z.coerce.number(REVISIONS).int(REVISIONS).min(1, REVISIONS)).describe('The newest if left out.'),
});

/** As on an envelope. */
export function addressLines({ street, postcode, town, country }: Supplier['address']): string[] {
  return [street, `${postcode} ${town}`.trim(), country].filter(Boolean);
}
