import { invoiceBalance } from '../finance/invoice-balance';
import { THE_SERVER } from '../model/action-result';
import type { NewNotification } from '../model/notification';
import { itemOf, totalOf, type Invitation, type Purchase } from '../model/purchase';
import { isSameWork, type Task, type TaskAction } from '../model/task';
import type { TimelineEntry } from '../model/timeline';
import type { Stage, TimelineKind } from '../model/vocabulary';
import { formatAmount, formatMoney } from '../money/format';
import { holds } from '../people/person';
import { isValidOffer, supplierOf } from '../sourcing/compare-offers';
import { invitersOf } from '../sourcing/invitations';
import { canDo, changesHands, possibleAssignees, type Assignment } from '../workflow/assignment';
import { newlyStuckTask, whyStuck } from '../workflow/stuck';
import { toApprovers, toFinance, toReceivers } from './finance-recipients';
import type { PurchaseUpdate } from './purchase-update';

type Headline = Pick<NewNotification, 'kind' | 'topic' | 'title'>;

const EVENT_NEWS: Partial<Record<TimelineKind, Headline>> = {
  pre_approved: { kind: 'decided', topic: 'approved', title: 'Your request was pre-approved' },
  offer_selected: { kind: 'decided', topic: 'offer', title: 'An offer was selected' },
  first_signed: { kind: 'decided', topic: 'final_approval', title: 'Your request has the first of two signatures' },
  approved: { kind: 'decided', topic: 'approved', title: 'Your request was approved' },
  overrun_accepted: { kind: 'decided', topic: 'finance', title: 'The overrun was accepted' },
  rejected: { kind: 'decided', topic: 'rejected', title: 'Your request was rejected' },
  returned: { kind: 'decided', topic: 'returned', title: 'Returned for changes' },
  cancelled: { kind: 'decided', topic: 'cancelled', title: 'Your request was cancelled' },
};

const STAGE_NEWS: Partial<Record<Stage, string>> = {
  finance: 'Delivered and moved to Finance',
  evaluation: 'Settled and moved to Evaluation',
  done: 'Your request is done',
};

const SUPPLIER_DEEDS: Partial<Record<TimelineKind, string>> = {
  offer_added: 'sent a quote',
  offer_corrected: 'changed its quote',
  quote_declined: 'declined to quote',
};

const CALLS_TO_ACTION: Record<TaskAction, string> = {
  edit: 'Changes needed',
  pre_approve: 'Pre-approval needed',
  add_offer: 'Offers needed',
  select_offer: 'Offer selection needed',
  final_approve: 'Final approval needed',
  record_delivery: 'Approved and awaiting delivery',
  record_invoice: 'Invoice needed',
  accept_overrun: 'Overrun decision needed',
  release_early: 'Early release asked for',
  accept_loss: 'Loss decision needed',
  ask_approver: 'Paid for goods that did not come',
  record_payment: 'Payment needed',
  evaluate: 'Evaluation needed',
};

export function isMailed({ kind }: NewNotification): boolean {
  return kind !== 'stage_changed';
}

function summary(purchase: Purchase, task?: Task): string {
  return `${purchase.title} · ${formatMoney(task?.amount ?? totalOf(purchase))}`;
}

function callToAction({ action, stage, signedBy }: Task, purchase: Purchase): string {
  if (signedBy.length > 0) return 'Second signature needed';
  if (action === 'add_offer' && stage === 'final_approval') return 'The selected offer is no longer valid';
  if (action === 'record_delivery' && purchase.deliveryReopened)
    return 'A delivery was voided, and goods are outstanding';
  if (action === 'record_payment' && invoiceBalance(purchase).outstanding.minor < 0) return 'Refund due';
  return CALLS_TO_ACTION[action];
}

function toRequester({ purchase, data, event }: PurchaseUpdate): NewNotification[] {
  if (!event) return [];
  const moved = event.stage === purchase.stage ? undefined : STAGE_NEWS[purchase.stage];
  const headline = moved
    ? { kind: 'stage_changed' as const, topic: purchase.stage, title: moved }
    : EVENT_NEWS[event.kind];
  if (!headline) return [];

  const body =
    event.comment && !moved
      ? `${event.actor.name}: “${event.comment.replace(/\s+/g, ' ')}”\n${purchase.number} · ${purchase.title}`
      : `${summary(purchase)}\n${purchase.number} by ${event.actor.name}`;
  return [{ ...headline, person: data.requester, body }];
}

/** Only when work is new or changes hands altogether, so that a new colleague is not sent the whole backlog. */
function toNewAssignees({ purchase, data, before, after }: PurchaseUpdate): NewNotification[] {
  return after.flatMap(({ task, people }) => {
    const earlier = before.find((assignment) => isSameWork(assignment.task, task))?.people ?? [];
    if (!changesHands(earlier, people)) return [];
    const title = callToAction(task, purchase);
    const body = `${summary(purchase, task)}\n${purchase.number} from ${data.requester.name}`;
    return people.map((person) => ({ person, kind: 'action_needed' as const, topic: task.stage, title, body }));
  });
}

/** A rival to the selected offer concerns those who are about to sign or, if nobody can, all who may select it. */
function toSigners({ purchase, data, event, after }: PurchaseUpdate): NewNotification[] {
  if (event?.kind !== 'offer_added' && event?.kind !== 'offer_reinstated') return [];
  const competitor = itemOf(purchase.offers, event.itemId);
  const signing = after.find(({ task }) => task.action === 'final_approve');
  if (!signing || !isValidOffer(competitor, data.today)) return [];

  const selecting = { ...signing.task, amount: null, signedBy: [] };
  const people =
    signing.people.length > 0
      ? signing.people
      : possibleAssignees(data).filter((actor) => canDo(actor, selecting, data));
  const body = `${supplierOf(competitor, data).name} · ${formatMoney(competitor.amount)}\n${purchase.number} · ${purchase.title}`;
  const headline = { kind: 'action_needed', topic: 'final_approval', title: 'Another offer to consider' } as const;
  return people.map((person) => ({ ...headline, person, body }));
}

const awaitsQuotes = (assignments: readonly Assignment[]) =>
  assignments.some(({ task }) => task.action === 'add_offer' && task.closesAfter !== null);

/** The last supplier has declined, withdrawn or run out of time, and there is no offer to select. */
function endsWithoutQuotes({ event, before, after }: PurchaseUpdate): boolean {
  // A mail that went astray, and a restore, each have a notice of their own.
  if (event?.actor.id === THE_SERVER.id) return false;
  const ends = (awaitsQuotes(before) || event?.kind === 'quote_declined') && !awaitsQuotes(after);
  return ends && after.length > 0 && after.every(({ task }) => task.action === 'add_offer');
}

function toInviters(update: PurchaseUpdate): NewNotification[] {
  const { purchase, data, event } = update;
  const round = purchase.invitations.filter(({ closed }) => !closed);
  const answered = round.filter(({ supplierId }) => supplierId === event?.actor.id).slice(-1);
  const deed = event && answered.length > 0 ? SUPPLIER_DEEDS[event.kind] : undefined;
  const news = event && deed && `${event.actor.name} ${deed}`;
  const tell = (invitations: Invitation[], title: string, text: string) =>
    invitersOf(invitations, data).map((person): NewNotification => {
      const body = `${text}\n${purchase.number} · ${purchase.title}`;
      return { person, kind: 'action_needed', topic: 'offer', title, body };
    });

  if (endsWithoutQuotes(update)) {
    const cause = news ?? 'No more answers can come';
    return tell(round, 'No quote to choose from', `${cause}. Invite other suppliers or add an offer.`);
  }
  if (!news) return [];
  const reason = event.comment ? `“${event.comment.replace(/\s+/g, ' ')}”` : 'No reason was given';
  return tell(answered, news, event.amount ? formatAmount(event.amount) : reason);
}

const STUCK_TITLES = {
  nobody: 'Nobody can act on a request',
  one_signer: 'A request lacks a second signer',
  away: 'A request waits for someone who is away',
};

function toAdministrators({ purchase, data, before, after }: PurchaseUpdate): NewNotification[] {
  const stuck = newlyStuckTask(before, after);
  if (!stuck) return [];
  const title = STUCK_TITLES[stuck.blocker.kind];
  const body = `${whyStuck(stuck, data)}\n${purchase.number} · ${purchase.title}`;
  return data.roleHolders
    .filter((holder) => holds(holder, 'admin'))
    .map((person) => ({ person, kind: 'action_needed', topic: 'stuck', title, body }));
}

/** People hear of one change once, and not of what they did themselves, unless it left the request with nobody. */
export function notificationsFor(update: PurchaseUpdate, timeline: readonly TimelineEntry[] = []): NewNotification[] {
  const told = new Set([update.event?.actor.id]);
  const news = toRequester(update);
  const calls = [toNewAssignees, toSigners, toInviters, toReceivers, toFinance].flatMap((address) => address(update));
  // News that is not mailed gives way to a call to act, which is.
  const personal = [...news.filter(isMailed), ...calls, ...news].filter(
    ({ person }) => person.active && !told.has(person.id) && told.add(person.id),
  );
  return [...personal, ...toApprovers(update, timeline), ...toAdministrators(update)];
}
