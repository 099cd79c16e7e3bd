import { msg, type Message } from '@countersign/messages';
import { findExcess } from '../finance/excesses';
import { aboutRequest, type NewNotification } from '../model/notification';
import type { Purchase } from '../model/purchase';
import { totalOf } from '../model/purchase-total';
import type { TimelineEntry } from '../model/timeline';
import { SIGNINGS, type TimelineKind } from '../model/vocabulary';
import { representedIds } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { isRoutine } from '../warnings/routine';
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

/** Those who signed for the purchase. If that leaves only the actor, the other final approvers. */
function signersOf({ data, event }: PurchaseUpdate, timeline: readonly TimelineEntry[]): Person[] {
  const signerIds = timeline
    .filter(({ kind }) => SIGNATURES.includes(kind))
    .flatMap(({ actor, onBehalfOf }) => representedIds({ ...actor, onBehalfOf }));
  const others = data.roleHolders.filter(({ id }) => id !== event?.actor.id);
  const signers = others.filter(
    (holder) => signerIds.includes(holder.id) && scopeOf(holder, data).reaches.includes('approved'),
  );
  return signers.length > 0 ? signers : others.filter((holder) => holds(holder, 'final_approver'));
}

/** Whether the entry records money that had left although the rules would have refused it. */
export const oversteps = ({ despite, beyondApproval }: TimelineEntry) => Boolean(despite ?? beyondApproval);

/** Only a routine purchase that was merely paid ahead of its goods can wait for the daily mail. */
function aboutOverstep(update: PurchaseUpdate, event: TimelineEntry, signers: Person[]): NewNotification[] {
  const { purchase, data } = update;
  const { despite = [], actor } = event;
  const cause = despite.find((each) => each !== 'goods') ?? despite[0];
  const finance = data.roleHolders.filter((holder) => holds(holder, 'finance') && holder.id !== actor.id);
  const amount = event.payment?.amount ?? event.amount ?? totalOf(purchase);
  return [...new Set([...signers, ...(despite.includes('dispute') ? finance : [])])].map((person) => ({
    person,
    kind: 'decided',
    topic: 'finance',
    title: msg(cause ? `paying.despite.${cause}` : 'notification.news.paidAboveBalance'),
    body: msg('notification.body.doneBy', { title: purchase.title, amount, number: purchase.number, name: actor.name }),
    forDailyMail: cause === 'goods' && isRoutine(totalOf(purchase), data),
  }));
}

/** Those who signed hear of a payment that the rules would have refused, and of a voided one, which can be paid again. */
export function toApprovers(update: PurchaseUpdate, timeline: readonly TimelineEntry[]): NewNotification[] {
  const { purchase, event } = update;
  if (event && oversteps(event)) return aboutOverstep(update, event, signersOf(update, timeline));
  if (event?.kind !== 'payment_voided') return [];
  return tell(signersOf(update, timeline), msg('notification.news.payment_voided'), purchase, event);
}
