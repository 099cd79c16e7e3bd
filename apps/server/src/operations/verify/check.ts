import type { Purchase, TimelineEntry, TimelineKind } from '@countersign/core';
import type { Message } from '@countersign/messages';
import type { Row } from '../../platform/database/tables';
import { msg } from '../../platform/messages';
import type { PurchaseRows } from '../../purchases/store/to-purchase';
import type { DayAt } from '../rebuild/company-history';

/** What the audit log knows about the company's past. */
export interface CompanyHistory {
  currency: string;
  dayAt: DayAt;
  /** With null: whether the currency has no rate now. */
  hadRate: (currency: string, rate: string | null) => boolean;
  /** For a supplier's id, or for `company`. */
  hadName: (id: string, name: string) => boolean;
}

export type RequestRecords = PurchaseRows & {
  purchase: Purchase;
  decisions: Row<'decisions'>[];
  orderRevisions: Row<'orderRevisions'>[];
};

/** Says where a request's records differ from its timeline, whose seals have been checked. */
export type Check = (records: RequestRecords, entries: TimelineEntry[], company: CompanyHistory) => Iterable<Message>;

export const lastOf = (entries: TimelineEntry[], ...kinds: TimelineKind[]) =>
  entries.findLast(({ kind }) => kinds.includes(kind));

/** The timeline with an entry for each offer that a split brought along or gave a new total. */
export function withSplitOffers(entries: TimelineEntry[]): TimelineEntry[] {
  return entries.flatMap<TimelineEntry>((entry) => {
    const { kind, stage, actor, at, offers } = entry;
    const about = { kind: kind === 'split_off' ? 'offer_added' : 'offer_corrected', stage, actor, at } as const;
    return offers?.map(({ id, ...terms }) => ({ ...about, ...terms, itemId: id })) ?? entry;
  });
}

/** The timeline with an entry for each payment that came with its invoice, and each discount that came with its payment. */
export function withJointEntries(entries: TimelineEntry[]): TimelineEntry[] {
  return entries.flatMap<TimelineEntry>((entry) => {
    const {
      kind,
      stage,
      actor,
      at,
      itemId = '',
      payment,
      beyondApproval,
      discounts = [],
      discountsPassedOn = [],
    } = entry;
    const about = { stage, actor, at };
    if (payment) {
      const { id, amount } = payment;
      return [entry, { ...about, kind: 'payment_recorded', itemId: id, amount, invoiceIds: [itemId], beyondApproval }];
    }
    const credits = [...discounts, ...discountsPassedOn].map(
      ({ id, invoiceId, number, amount }, index): TimelineEntry => ({
        ...about,
        kind: kind === 'payment_voided' && index < discounts.length ? 'invoice_voided' : 'credit_note_recorded',
        itemId: id,
        subject: number,
        amount,
        invoiceIds: [invoiceId],
      }),
    );
    return [entry, ...credits];
  });
}

export type ItemType = 'offer' | 'change' | 'delivery' | 'return' | 'invoice' | 'payment';

/** As in "invoice 2 (R-17)". */
export function itemName(type: ItemType, index: number, subject?: string): Message {
  const item = msg(`verify.item.${type}`, { position: index + 1 });
  return subject ? msg('verify.item.withSubject', { item, subject }) : item;
}
