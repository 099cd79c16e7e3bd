import type { Instant } from '../calendar';
import type { TimelineEntry } from '../schemas/timeline';
import { applyStep, type Change } from './change';
import type { Notice } from './notices';
import { orderOf } from './order';
import { itemOf, selectedOffer } from './purchase';
import { step, type Situation } from './situation';

export interface Mailing {
  /** Of its `order_sent` in the timeline, from 1. */
  position: number;
  buyerId: string;
  to: string;
  startedAt: Instant;
}

const THE_SERVER = { id: 'countersign', name: 'Countersign' };

const mailingId = (position: number) => `mailing ${position}`;

/** The last sending, while it is known neither to have left nor to have failed. */
export function mailingUnderWay(
  { purchase, facts }: Omit<Situation, 'actor'>,
  timeline: readonly TimelineEntry[],
): Mailing | undefined {
  const position = timeline.findLastIndex(({ kind }) => kind === 'order_sent') + 1;
  const sent = timeline[position - 1];
  if (!sent || purchase.order?.mailedTo || timeline.some(({ itemId }) => itemId === mailingId(position))) return;
  const { email } = itemOf(facts.suppliers, selectedOffer(purchase).supplierId);
  return { position, buyerId: sent.actor.id, to: email ?? '', startedAt: Date.parse(sent.at) };
}

/** There is no complaint when the process that was sending has vanished. */
function explain(to: string, complaint: string | undefined) {
  if (complaint === undefined)
    return {
      comment: 'The server stopped while sending it, so it may not have left',
      title: 'The order may not have been mailed',
      advice: 'Send it again, or ask the supplier whether it came',
    };
  return {
    comment: complaint.replace(/[\p{Cc}\s]+/gu, ' ').slice(0, 300),
    title: 'The order was not mailed',
    advice: `Check the address ${to}, then send it again or share the PDF yourself`,
  };
}

/** Takes back what a mail that never left had claimed, and no more: other sendings and markings still count. */
export function withdrawMailing(
  { purchase, facts }: Omit<Situation, 'actor'>,
  timeline: readonly TimelineEntry[],
  { position, buyerId, to }: Mailing,
  complaint?: string,
): { change: Change; notices: Notice[] } {
  const itemId = mailingId(position);
  const withdrawn = new Set([itemId, ...timeline.map((entry) => entry.itemId)]);
  const kinds = timeline.map(({ kind }, index) => (withdrawn.has(mailingId(index + 1)) ? undefined : kind));
  const sentSince = timeline.slice(position).some(({ kind }) => kind === 'order_sent');
  const placed = kinds.includes('order_sent') || kinds.includes('order_placed');

  const claimed = orderOf(purchase, facts);
  const order = { ...claimed, placedOn: placed ? claimed.placedOn : null };
  const { comment, title, advice } = explain(to, complaint);
  const done = step({ kind: 'order_not_sent', itemId, subject: to, comment }, { order });

  const body = `${advice}\n${purchase.number} · ${purchase.title}`;
  const told = sentSince ? [] : facts.officers.filter(({ id, active }) => active && id === buyerId);
  return {
    change: applyStep({ purchase, facts, actor: THE_SERVER }, done),
    notices: told.map((person) => ({ person, kind: 'action_needed', topic: 'stuck', title, body })),
  };
}
