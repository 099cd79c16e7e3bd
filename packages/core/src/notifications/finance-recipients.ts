import { msg, type Message } from '@countersign/messages';
import { findExcess } from '../finance/excesses';
import { aboutRequest, type NewNotification } from '../model/notification';
import type { Purchase } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import { SIGNINGS, type TimelineKind } from '../model/vocabulary';
import { representedIds } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { scopeOf } from '../workflow/visibility';
import { callsToAct } from './mailed-at-once';
import type { PurchaseUpdate } from './purchase-update';
import { quotedWithAuthor } from './quoted-comment';

const ANSWERS: Partial<Record<TimelineKind, Message>> = {
  released_early: msg('notification.news.released_early'),
  release_declined: msg('notification.news.release_declined'),
  loss_accepted: msg('notification.news.loss_accepted'),
  loss_declined: msg('notification.news.loss_declined'),
};

const SIGNATURES: TimelineKind[] = Object.values(SIGNINGS).flatMap(({ first, last }) => [first, last]);

/** The goods may be there already, with nobody having recorded them. */
export function toReceivers(update: PurchaseUpdate, timeline: readonly TimelineEntry[]): NewNotification[] {
  const { purchase, event, after } = update;
  const excess = event?.kind === 'invoice_recorded' && findExcess(purchase, 'early');
  const receiving = after.find(({ task }) => task.action === 'record_delivery');
  if (!excess || !receiving) return [];
  const wording = { title: msg('notification.invoiceWaitsForGoods'), body: aboutRequest(purchase, excess.reason) };
  return callsToAct(receiving, wording, update, timeline);
}

function tell(people: readonly Person[], title: Message, purchase: Purchase, event: TimelineEntry): NewNotification[] {
  const comment = quotedWithAuthor(event);
  const body = aboutRequest(
    purchase,
    event.amount ? msg('notification.body.amountAndComment', { amount: event.amount, comment }) : comment,
  );
  return people.map((person) => ({ person, kind: 'decided', topic: 'finance', title, body }));
}

/** An approver's answer need not give finance a new task, so they are told of it. */
export function toFinance({ purchase, data, event }: PurchaseUpdate): NewNotification[] {
  const answer = event && ANSWERS[event.kind];
  if (!answer) return [];
  const people = data.roleHolders.filter((holder) => holds(holder, 'finance'));
  return tell(people, answer, purchase, event);
}

/** A voided payment can be paid again, so those who signed hear of it. If they voided it, the other final approvers do. */
export function toApprovers(
  { purchase, data, event }: PurchaseUpdate,
  timeline: readonly TimelineEntry[],
): NewNotification[] {
  if (event?.kind !== 'payment_voided') return [];
  const signerIds = timeline
    .filter(({ kind }) => SIGNATURES.includes(kind))
    .flatMap(({ actor, onBehalfOf }) => representedIds({ ...actor, onBehalfOf }));
  const others = data.roleHolders.filter(({ id }) => id !== event.actor.id);
  const signers = others.filter(
    (holder) => signerIds.includes(holder.id) && scopeOf(holder, data).reaches.includes('approved'),
  );
  const people = signers.length > 0 ? signers : others.filter((holder) => holds(holder, 'final_approver'));
  return tell(people, msg('notification.news.payment_voided'), purchase, event);
}
