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

export type ItemType = 'offer' | 'change' | 'delivery' | 'return' | 'invoice' | 'payment';

/** As in "invoice 2 (R-17)". */
export function itemName(type: ItemType, index: number, subject?: string): Message {
  const item = msg(`verify.item.${type}`, { position: index + 1 });
  return subject ? msg('verify.item.withSubject', { item, subject }) : item;
}
