import { msg, type Message } from '@countersign/messages';
import { dayIn, type Instant } from '../calendar';
import type { ActionContext } from '../model/action-context';
import { actionResult, applyResult, THE_SERVER, type Change } from '../model/action-result';
import type { MailProblem } from '../model/mail-problem';
import { aboutRequest, type NewNotification } from '../model/notification';
import type { Order } from '../model/order';
import { itemOf, selectedOffer } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import type { MailState, TimelineKind } from '../model/vocabulary';
import { orderOf } from './order-state';

export interface Mailing {
  /** The position of its `order_sent` entry in the timeline, counting from 1. */
  position: number;
  buyerId: string;
  to: string;
  startedAt: Instant;
}

const mailingId = (position: number) => `mailing ${position}`;

export const isPlacing = ({ kind }: TimelineEntry) => kind === 'order_sent' || kind === 'order_placed';

export const isOrderAnswer = ({ kind }: TimelineEntry) => kind === 'supplier_confirmed' || kind === 'supplier_objected';

/**
 * The timeline entries that show a revision was sent: a mail that has not been withdrawn as failed or lost, a buyer
 * marking it as ordered, or the supplier's answer.
 */
function proofsOfSending(timeline: readonly TimelineEntry[], withdrawnIds = timeline.map(({ itemId }) => itemId)) {
  const withdrawn = new Set(withdrawnIds);
  return timeline.filter(
    (entry, index) => isOrderAnswer(entry) || (isPlacing(entry) && !withdrawn.has(mailingId(index + 1))),
  );
}

/** In ascending order. */
export function sentRevisions(timeline: readonly TimelineEntry[]): number[] {
  return proofsOfSending(timeline)
    .map(({ revision = 1 }) => revision)
    .sort((a, b) => a - b);
}

/** A mail that was never confirmed does not count as sent, but it may have arrived. */
export function supplierMayHave(revision: number, timeline: readonly TimelineEntry[]): boolean {
  const failedIds = timeline.filter(({ kind }) => kind === 'order_not_sent').map(({ itemId }) => itemId);
  return proofsOfSending(timeline, failedIds).some((entry) => (entry.revision ?? 1) === revision);
}

/** Works out the last sent revision, and the supplier's answer to it, from the `proofsOfSending`. */
function sentState(proofs: readonly TimelineEntry[], timeZone: string) {
  const sentRevision = Math.max(0, ...proofs.map(({ revision = 1 }) => revision));
  const ofRevision = proofs.filter(({ revision = 1 }) => revision === sentRevision);
  const mailed = ofRevision.find(({ kind }) => kind === 'order_sent');
  const answer = ofRevision.findLast(isOrderAnswer);
  return {
    sentRevision,
    confirmationAskedOn: mailed ? dayIn(timeZone, Date.parse(mailed.at)) : null,
    confirmedDeliveryOn: answer?.dueOn ?? null,
    supplierProblem: (answer?.kind === 'supplier_objected' && answer.comment) || null,
  } satisfies Partial<Order>;
}

/** The last sending, while it is known neither to have left nor to have failed. */
export function mailingUnderWay(
  { purchase, data }: Omit<ActionContext, 'actor'>,
  timeline: readonly TimelineEntry[],
): Mailing | undefined {
  const position = timeline.findLastIndex(isPlacing) + 1;
  const sent = timeline[position - 1];
  if (sent?.kind !== 'order_sent' || purchase.order?.mailedTo) return;
  if (timeline.some(({ itemId }) => itemId === mailingId(position))) return;
  const { email } = itemOf(data.suppliers, selectedOffer(purchase).supplierId);
  return { position, buyerId: sent.actor.id, to: email ?? '', startedAt: Date.parse(sent.at) };
}

/** What became of the last sending. It no longer matters once the buyer has marked the order as placed, or the supplier has answered. */
export function orderMailState(mailedTo: string | null, timeline: readonly TimelineEntry[]): MailState | undefined {
  if (mailedTo) return 'sent';
  const position = timeline.findLastIndex(isPlacing) + 1;
  if (timeline[position - 1]?.kind !== 'order_sent') return undefined;
  const outcome = timeline.find(({ itemId }) => itemId === mailingId(position));
  if (!outcome) return 'sending';
  if (timeline.slice(position).some(isOrderAnswer)) return undefined;
  return outcome.kind === 'order_unconfirmed' ? 'unconfirmed' : 'failed';
}

/** An order's mail must not reach the supplier after newer terms, or after the order has ended. */
export function isOvertaken(position: number, timeline: readonly TimelineEntry[]): boolean {
  return timeline.slice(position).some((entry) => isPlacing(entry) || entry.kind === 'order_ended');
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

/**
 * Stops counting a failed or unconfirmed mail as sent. The order stays placed if it was also sent by another mail,
 * marked as ordered or answered.
 */
export function withdrawMailing(
  { purchase, data }: Omit<ActionContext, 'actor'>,
  timeline: readonly TimelineEntry[],
  { position, buyerId, to }: Mailing,
  { state, reason, wording }: MailProblem,
): { change: Change; notifications: NewNotification[] } {
  const itemId = mailingId(position);
  const proofs = proofsOfSending(timeline, [itemId, ...timeline.map((entry) => entry.itemId)]);
  const claimed = orderOf(purchase, data);
  const order = {
    ...claimed,
    ...sentState(proofs, data.timeZone),
    placedOn: proofs.length > 0 ? claimed.placedOn : null,
  };
  const isSettled = isOvertaken(position, timeline) || timeline.slice(position).some(isOrderAnswer);
  const { kind, title, advice } = explain(to, state);
  const done = actionResult({ kind, itemId, subject: to, comment: reason, commentWording: wording }, { order });

  const body = aboutRequest(purchase, advice);
  const told = isSettled ? [] : data.roleHolders.filter(({ id, active }) => active && id === buyerId);
  return {
    change: applyResult({ purchase, data, actor: THE_SERVER }, done),
    notifications: told.map((person) => ({ person, kind: 'action_needed', topic: 'stuck', title, body })),
  };
}

/** The order stays ended when the mail that says so goes astray, and its buyer has to tell the supplier another way. */
export function reportLostCancellation(
  { purchase, data }: Omit<ActionContext, 'actor'>,
  { buyerId, to }: Pick<Mailing, 'buyerId' | 'to'>,
  { state, reason, wording }: MailProblem,
): { change: Change; notifications: NewNotification[] } {
  const done = actionResult(
    { kind: 'cancellation_not_sent', subject: to, comment: reason, commentWording: wording },
    {},
  );
  const title = msg(`orderRevision.cancellation.${state}`);
  const body = aboutRequest(purchase, msg(`orderRevision.cancellation.advice.${state}`, { to }));
  const told = data.roleHolders.filter(({ id, active }) => active && id === buyerId);
  return {
    change: applyResult({ purchase, data, actor: THE_SERVER }, done),
    notifications: told.map((person) => ({ person, kind: 'action_needed', topic: 'stuck', title, body })),
  };
}
