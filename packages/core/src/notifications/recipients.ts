import { msg, type Message } from '@countersign/messages';
import { isPaidBeyondApproval } from '../finance/excesses';
import { invoiceBalance } from '../finance/outstanding-balance';
import { THE_SERVER } from '../model/action-result';
import { aboutRequest, type NewNotification } from '../model/notification';
import { itemOf, type Invitation, type Purchase } from '../model/purchase';
import { totalOf } from '../model/purchase-total';
import type { Stage } from '../model/stages-and-statuses';
import { isSameWork, type Task } from '../model/task';
import type { TimelineEntry } from '../model/timeline';
import type { TimelineKind } from '../model/vocabulary';
import { holds } from '../people/person';
import { isValidOffer, supplierOf } from '../sourcing/compare-offers';
import { invitersOf } from '../sourcing/invitations';
import { coversAllLines } from '../sourcing/offer-lines';
import { canDo, changesHands, possibleAssignees, type Assignment } from '../workflow/assignment';
import { nextToSign } from '../workflow/next-to-sign';
import { newlyStuckTask, whyStuck } from '../workflow/stuck';
import { reviewComment } from './comment-recipients';
import { oversteps, toApprovers, toFinance, toReceivers } from './finance-recipients';
import { callsToAct } from './mailed-at-once';
import { orderNotifications } from './order-recipients';
import type { PurchaseUpdate } from './purchase-update';
import { quoted, quotedWithAuthor } from './quoted-comment';
import { toRenewalPeople } from './renewal-notifications';

type Headline = Pick<NewNotification, 'kind' | 'topic' | 'title' | 'action' | 'forDailyMail'>;

const EVENT_NEWS: Partial<Record<TimelineKind, Headline>> = {
  // Nobody is told of their own action, so this is only for a request that finance entered for them.
  submitted: { kind: 'decided', topic: 'pre_approval', title: msg('notification.news.submitted') },
  pre_approved: { kind: 'decided', topic: 'approved', title: msg('notification.news.pre_approved') },
  offer_selected: {
    kind: 'decided',
    topic: 'offer',
    title: msg('notification.news.offer_selected'),
    action: 'final_approve',
    forDailyMail: true,
  },
  first_signed: { kind: 'decided', topic: 'final_approval', title: msg('notification.news.first_signed') },
  approved: { kind: 'decided', topic: 'approved', title: msg('notification.news.approved') },
  overrun_accepted: { kind: 'decided', topic: 'finance', title: msg('notification.news.overrun_accepted') },
  split: { kind: 'stage_changed', topic: 'offer', title: msg('notification.news.split') },
  order_ended: { kind: 'decided', topic: 'cancelled', title: msg('notification.news.order_ended') },
  reordered: { kind: 'stage_changed', topic: 'offer', title: msg('notification.news.reordered') },
  goods_returned: { kind: 'decided', topic: 'delivery', title: msg('notification.news.goods_returned') },
  rejected: { kind: 'decided', topic: 'rejected', title: msg('notification.news.rejected') },
  returned: { kind: 'decided', topic: 'returned', title: msg('notification.news.returned') },
  cancelled: { kind: 'decided', topic: 'cancelled', title: msg('notification.news.cancelled') },
};

const STAGE_NEWS: Partial<Record<Stage, Message>> = {
  finance: msg('notification.movedTo.finance'),
  evaluation: msg('notification.movedTo.evaluation'),
  done: msg('notification.movedTo.done'),
};

const SUPPLIER_ANSWERS = ['offer_added', 'offer_corrected', 'quote_declined'] as const;

export function isMailed({ kind }: NewNotification): boolean {
  return kind !== 'stage_changed';
}

function callToAction({ action, stage, signedBy, opensOn }: Task, purchase: Purchase, cause?: TimelineKind): Message {
  if (signedBy.length > 0) return msg('notification.needed.secondSignature');
  if (action === 'add_offer' && stage === 'final_approval') return msg('notification.needed.validOffer');
  if (action === 'record_delivery' && purchase.deliveryReopened)
    return msg(`notification.needed.${cause === 'delivery_voided' ? 'correctedDelivery' : 'moreGoods'}`);
  if (action === 'record_payment' && invoiceBalance(purchase).outstanding.minor < 0)
    return msg('notification.needed.refund');
  if (action === 'record_payment' && opensOn) return msg('notification.needed.directDebit');
  if (
    action === 'ask_approver' &&
    invoiceBalance(purchase).paid.minor > totalOf(purchase).minor &&
    isPaidBeyondApproval(purchase)
  )
    return msg('notification.needed.paidOverrun');
  if (action === 'ask_approver' && purchase.returns.length > 0) return msg('notification.needed.refundForReturn');
  return msg(`notification.needed.${action}`);
}

function goodsAreIn({ kind, itemId }: TimelineEntry, { deliveries }: Purchase): Headline | undefined {
  if (kind !== 'delivered' && kind !== 'part_delivered') return undefined;
  if (itemOf(deliveries, itemId).lines.every(({ receivedQty }) => receivedQty === '0')) return undefined;
  return {
    kind: 'decided',
    topic: 'delivery',
    title: msg(kind === 'delivered' ? 'notification.news.delivered' : 'notification.news.part_delivered'),
  };
}

function toRequester({ purchase, data, event }: PurchaseUpdate): NewNotification[] {
  if (!event) return [];
  const news = goodsAreIn(event, purchase) ?? EVENT_NEWS[event.kind];
  const moved = news || event.stage === purchase.stage ? undefined : STAGE_NEWS[purchase.stage];
  const headline = moved ? { kind: 'stage_changed' as const, topic: purchase.stage, title: moved } : news;
  if (!headline) return [];

  const { title, number } = purchase;
  const body =
    event.comment && !moved
      ? aboutRequest(purchase, quotedWithAuthor(event))
      : msg('notification.body.doneBy', { title, amount: totalOf(purchase), number, name: event.actor.name });
  return [{ ...headline, person: data.requester, body }];
}

/**
 * An assignment is new if its task is, or none of its people had it before. Someone who joins a team is therefore not
 * notified of its whole backlog.
 */
function newAssignments({ event, before, after }: PurchaseUpdate): Assignment[] {
  return after.filter(({ task, people }) => {
    // Without an event, the amount changed only through linked requests, which does not make the task new.
    const earlier = before.find((old) => isSameWork(event ? old.task : { ...old.task, amount: task.amount }, task));
    return changesHands(earlier?.people ?? [], people);
  });
}

function toNewAssignees(update: PurchaseUpdate, timeline: readonly TimelineEntry[]): NewNotification[] {
  const { purchase, data, event } = update;
  return newAssignments(update).flatMap(({ task, people }) => {
    const title = callToAction(task, purchase, event?.kind);
    const body = msg('notification.body.requestedBy', {
      title: purchase.title,
      amount: (task.amount && purchase.groupId ? nextToSign(purchase)?.total : task.amount) ?? totalOf(purchase),
      number: purchase.number,
      name: data.requester.name,
    });
    return callsToAct({ task, people }, { title, body }, update, timeline);
  });
}

/** Tells those who are about to sign of a competing offer. If nobody can sign, it tells all who may select an offer. */
function toSigners(update: PurchaseUpdate, timeline: readonly TimelineEntry[]): NewNotification[] {
  const { purchase, data, event, after } = update;
  if (event?.kind !== 'offer_added' && event?.kind !== 'offer_reinstated') return [];
  const competitor = itemOf(purchase.offers, event.itemId);
  const signing = after.find(({ task }) => task.action === 'final_approve');
  if (!signing || !isValidOffer(competitor, data.today) || !coversAllLines(competitor, purchase)) return [];

  const selecting = { ...signing.task, amount: null, signedBy: [] };
  const people =
    signing.people.length > 0
      ? signing.people
      : possibleAssignees(data).filter((actor) => canDo(actor, selecting, data));
  const offer = { supplier: supplierOf(competitor, data).name, amount: competitor.amount };
  const body = aboutRequest(purchase, msg('notification.body.offer', offer));
  return callsToAct(
    { task: signing.task, people },
    { title: msg('notification.anotherOffer'), body },
    update,
    timeline,
  );
}

const awaitsQuotes = (assignments: readonly Assignment[]) =>
  assignments.some(({ task }) => task.action === 'add_offer' && task.closesAfter !== null);

/** The last supplier has declined, withdrawn or run out of time, and there is no offer to select. */
function endsWithoutQuotes({ event, before, after }: PurchaseUpdate): boolean {
  // A mail that went astray, and a restore, each have a notification of their own.
  if (event?.actor.id === THE_SERVER.id || event?.kind === 'split') return false;
  const ends = (awaitsQuotes(before) || event?.kind === 'quote_declined') && !awaitsQuotes(after);
  return ends && after.length > 0 && after.every(({ task }) => task.action === 'add_offer');
}

function toInviters(update: PurchaseUpdate): NewNotification[] {
  const { purchase, data, event } = update;
  const round = purchase.invitations.filter(({ closed }) => !closed);
  const answered = round.filter(({ supplierId }) => supplierId === event?.actor.id).slice(-1);
  const answer = SUPPLIER_ANSWERS.find((kind) => kind === event?.kind && answered.length > 0);
  const news = event && answer && msg(`notification.supplier.${answer}`, { name: event.actor.name });
  const tell = (invitations: Invitation[], title: Message, text: Message) =>
    invitersOf(invitations, data).map((person): NewNotification => {
      const body = aboutRequest(purchase, text);
      return { person, kind: 'action_needed', topic: 'offer', title, body };
    });

  if (endsWithoutQuotes(update)) {
    const cause = news ?? msg('notification.noQuote.noMoreAnswers');
    return tell(round, msg('notification.noQuote.title'), msg('notification.noQuote.advice', { cause }));
  }
  if (!news) return [];
  const reason = event.comment ? quoted(event.comment) : msg('notification.body.noReason');
  return tell(answered, news, event.amount ? msg('general.amount', { amount: event.amount }) : reason);
}

function toAdministrators({ purchase, data, before, after }: PurchaseUpdate): NewNotification[] {
  const stuck = newlyStuckTask(before, after);
  if (!stuck) return [];
  const title = msg(`notification.stuck.${stuck.blocker.kind}`);
  const body = aboutRequest(purchase, whyStuck(stuck, data));
  return data.roleHolders
    .filter((holder) => holds(holder, 'admin'))
    .map((person) => ({ person, kind: 'action_needed', topic: 'stuck', title, body }));
}

const NEED_TIMELINE: readonly TimelineKind[] = [
  'reviewed',
  'supplier_confirmed',
  'supplier_objected',
  'invoice_recorded',
  'payment_voided',
];

/** Whether `notificationsFor` reads the timeline, which says who signed and which buyer has the request. */
export function needsTimeline(update: PurchaseUpdate): boolean {
  return (
    NEED_TIMELINE.some((kind) => kind === update.event?.kind) ||
    (update.event !== undefined && oversteps(update.event)) ||
    newAssignments(update).some(({ task }) => task.role === 'buyer')
  );
}

const mailedAtOnceFirst = (a: NewNotification, b: NewNotification) =>
  Number(a.forDailyMail ?? false) - Number(b.forDailyMail ?? false);

/** Keeps each person's first notification, and none for the actor. */
function oneEach(notifications: NewNotification[], { event }: PurchaseUpdate): NewNotification[] {
  const told = new Set([event?.actor.id]);
  return notifications.filter(({ person }) => person.active && !told.has(person.id) && told.add(person.id));
}

/** The actor is not notified, unless nobody can act on the request now. */
export function notificationsFor(update: PurchaseUpdate, timeline: readonly TimelineEntry[] = []): NewNotification[] {
  const news = toRequester(update);
  const calls = [toNewAssignees, toSigners, toInviters, toReceivers, toFinance, toRenewalPeople]
    .flatMap((address) => address(update, timeline))
    .sort(mailedAtOnceFirst);
  // A requester whose goods are in may also have the next step, and neither notification implies the other.
  const personal =
    update.event?.kind === 'delivered'
      ? [...oneEach(news, update), ...oneEach(calls, update)]
      : oneEach([...news.filter(isMailed), ...calls, ...news], update);
  return [
    ...personal,
    ...reviewComment(update, timeline),
    ...orderNotifications(update, timeline),
    ...toApprovers(update, timeline),
    ...toAdministrators(update),
  ];
}
