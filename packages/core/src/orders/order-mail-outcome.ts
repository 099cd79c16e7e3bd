import { msg, type Message } from '@countersign/messages';
import type { Instant } from '../calendar';
import type { ActionContext } from '../model/action-context';
import { actionResult, applyResult, THE_SERVER, type Change } from '../model/action-result';
import type { MailProblem } from '../model/mail-problem';
import { aboutRequest, type NewNotification } from '../model/notification';
import { itemOf, selectedOffer } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import type { MailState, TimelineKind } from '../model/vocabulary';
import { NOT_CONFIRMED, orderOf } from './order';

export interface Mailing {
  /** Of its `order_sent` in the timeline, from 1. */
  position: number;
  buyerId: string;
  to: string;
  startedAt: Instant;
}

const mailingId = (position: number) => `mailing ${position}`;

/** The last sending, while it is known neither to have left nor to have failed. */
export function mailingUnderWay(
  { purchase, data }: Omit<ActionContext, 'actor'>,
  timeline: readonly TimelineEntry[],
): Mailing | undefined {
  const position = timeline.findLastIndex(({ kind }) => kind === 'order_sent') + 1;
  const sent = timeline[position - 1];
  if (!sent || purchase.order?.mailedTo || timeline.some(({ itemId }) => itemId === mailingId(position))) return;
  const { email } = itemOf(data.suppliers, selectedOffer(purchase).supplierId);
  return { position, buyerId: sent.actor.id, to: email ?? '', startedAt: Date.parse(sent.at) };
}

/** What became of the last sending. It no longer matters once the buyer has marked the order as placed. */
export function orderMailState(mailedTo: string | null, timeline: readonly TimelineEntry[]): MailState | undefined {
  if (mailedTo) return 'sent';
  const position = timeline.findLastIndex(({ kind }) => kind === 'order_sent' || kind === 'order_placed') + 1;
  if (timeline[position - 1]?.kind !== 'order_sent') return undefined;
  const outcome = timeline.find(({ itemId }) => itemId === mailingId(position));
  if (!outcome) return 'sending';
  return outcome.kind === 'order_unconfirmed' ? 'unconfirmed' : 'failed';
}

function explain(to: string, state: MailProblem['state']): { kind: TimelineKind; title: Message; advice: Message } {
  if (state === 'unconfirmed')
    return {
      kind: 'order_unconfirmed',
      title: msg('notification.orderMail.unconfirmed'),
      advice: msg('notification.orderMail.advice.unconfirmed'),
    };
  return {
    kind: 'order_not_sent',
    title: msg('notification.orderMail.failed'),
    advice: msg('notification.orderMail.advice.failed', { to }),
  };
}

/** Takes back what a mail that is not known to have left had claimed, and no more: other sendings and markings still count. */
export function withdrawMailing(
  { purchase, data }: Omit<ActionContext, 'actor'>,
  timeline: readonly TimelineEntry[],
  { position, buyerId, to }: Mailing,
  { state, reason }: MailProblem,
): { change: Change; notifications: NewNotification[] } {
  const itemId = mailingId(position);
  const withdrawn = new Set([itemId, ...timeline.map((entry) => entry.itemId)]);
  const sentSince = timeline.slice(position).some(({ kind }) => kind === 'order_sent');
  const placings = timeline.filter(
    ({ kind }, index) => (kind === 'order_sent' || kind === 'order_placed') && !withdrawn.has(mailingId(index + 1)),
  );
  const sentRevision = Math.max(0, ...placings.map(({ revision = 1 }) => revision));

  const claimed = orderOf(purchase, data);
  const order =
    sentRevision === claimed.sentRevision
      ? claimed
      : { ...claimed, ...NOT_CONFIRMED, sentRevision, placedOn: sentRevision > 0 ? claimed.placedOn : null };
  const { kind, title, advice } = explain(to, state);
  const done = actionResult({ kind, itemId, subject: to, comment: reason }, { order });

  const body = aboutRequest(purchase, advice);
  const told = sentSince ? [] : data.roleHolders.filter(({ id, active }) => active && id === buyerId);
  return {
    change: applyResult({ purchase, data, actor: THE_SERVER }, done),
    notifications: told.map((person) => ({ person, kind: 'action_needed', topic: 'stuck', title, body })),
  };
}
