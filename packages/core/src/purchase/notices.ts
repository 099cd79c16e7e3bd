import { ledgerOf } from '../finance/ledger';
import { toApprovers, toFinance, toReceivers } from '../finance/notices';
import { formatAmount, formatMoney } from '../money/format';
import { holds, type Person } from '../people/person';
import type { NotificationKind, NotificationTopic } from '../schemas/notifications';
import type { TimelineEntry } from '../schemas/timeline';
import { canDo, changesHands, possibleTakers, type Assignment } from './assignment';
import { THE_SERVER } from './change';
import { isContender, supplierOf } from './comparison';
import { itemOf, totalOf, type Invitation, type Purchase } from './purchase';
import type { Facts } from './situation';
import { newlyStuckStep, whyStuck } from './stuck';
import { isSameWork, type Task, type TaskAction } from './tasks';
import type { Stage, TimelineKind } from './vocabulary';

export interface Notice {
  person: Person;
  kind: NotificationKind;
  topic: NotificationTopic;
  title: string;
  body: string;
}

/** A purchase before and after it changed, or after the company changed around it, in which case there is no event. */
export interface Handover {
  purchase: Purchase;
  facts: Facts;
  event?: TimelineEntry;
  before: readonly Assignment[];
  after: readonly Assignment[];
}

type Headline = Pick<Notice, 'kind' | 'topic' | 'title'>;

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

export function isMailed({ kind }: Notice): boolean {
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
  if (action === 'record_payment' && ledgerOf(purchase).outstanding.minor < 0) return 'Refund due';
  return CALLS_TO_ACTION[action];
}

function toRequester({ purchase, facts, event }: Handover): Notice[] {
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
  return [{ ...headline, person: facts.requester, body }];
}

/** Only when work is new or changes hands altogether, so that a new colleague is not sent the whole backlog. */
function toNewAssignees({ purchase, facts, before, after }: Handover): Notice[] {
  return after.flatMap(({ task, people }) => {
    const earlier = before.find((assignment) => isSameWork(assignment.task, task))?.people ?? [];
    if (!changesHands(earlier, people)) return [];
    const title = callToAction(task, purchase);
    const body = `${summary(purchase, task)}\n${purchase.number} from ${facts.requester.name}`;
    return people.map((person) => ({ person, kind: 'action_needed' as const, topic: task.stage, title, body }));
  });
}

/** A rival to the selected offer concerns those who are about to sign or, if nobody can, all who may select it. */
function toSigners({ purchase, facts, event, after }: Handover): Notice[] {
  if (event?.kind !== 'offer_added' && event?.kind !== 'offer_reinstated') return [];
  const rival = itemOf(purchase.offers, event.itemId);
  const signing = after.find(({ task }) => task.action === 'final_approve');
  if (!signing || !isContender(rival, facts.today)) return [];

  const selecting = { ...signing.task, amount: null, signedBy: [] };
  const people =
    signing.people.length > 0
      ? signing.people
      : possibleTakers(facts).filter((actor) => canDo(actor, selecting, facts));
  const body = `${supplierOf(rival, facts).name} · ${formatMoney(rival.amount)}\n${purchase.number} · ${purchase.title}`;
  const headline = { kind: 'action_needed', topic: 'final_approval', title: 'Another offer to consider' } as const;
  return people.map((person) => ({ ...headline, person, body }));
}

/** Those who sent the invitations or, if none of them is still a buyer, all buyers. */
export function invitersOf(invitations: readonly Invitation[], { officers }: Facts): Person[] {
  const buyers = officers.filter((officer) => holds(officer, 'buyer'));
  const inviters = buyers.filter(({ id }) => invitations.some(({ invitedBy }) => invitedBy === id));
  return inviters.length > 0 ? inviters : buyers;
}

const awaitsQuotes = (assignments: readonly Assignment[]) =>
  assignments.some(({ task }) => task.action === 'add_offer' && task.closesAfter !== null);

/** The last supplier has declined, withdrawn or run out of time, and there is no offer to select. */
function endsWithoutQuotes({ event, before, after }: Handover): boolean {
  // A mail that went astray, and a restore, each have a notice of their own.
  if (event?.actor.id === THE_SERVER.id) return false;
  const ends = (awaitsQuotes(before) || event?.kind === 'quote_declined') && !awaitsQuotes(after);
  return ends && after.length > 0 && after.every(({ task }) => task.action === 'add_offer');
}

function toInviters(handover: Handover): Notice[] {
  const { purchase, facts, event } = handover;
  const round = purchase.invitations.filter(({ closed }) => !closed);
  const answered = round.filter(({ supplierId }) => supplierId === event?.actor.id).slice(-1);
  const deed = event && answered.length > 0 ? SUPPLIER_DEEDS[event.kind] : undefined;
  const news = event && deed && `${event.actor.name} ${deed}`;
  const tell = (invitations: Invitation[], title: string, text: string) =>
    invitersOf(invitations, facts).map((person): Notice => {
      const body = `${text}\n${purchase.number} · ${purchase.title}`;
      return { person, kind: 'action_needed', topic: 'offer', title, body };
    });

  if (endsWithoutQuotes(handover)) {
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

function toAdministrators({ purchase, facts, before, after }: Handover): Notice[] {
  const stuck = newlyStuckStep(before, after);
  if (!stuck) return [];
  const title = STUCK_TITLES[stuck.obstacle.kind];
  const body = `${whyStuck(stuck, facts)}\n${purchase.number} · ${purchase.title}`;
  return facts.officers
    .filter((officer) => holds(officer, 'admin'))
    .map((person) => ({ person, kind: 'action_needed', topic: 'stuck', title, body }));
}

/** People hear of one change once, and not of what they did themselves, unless it left the request with nobody. */
export function noticesFor(handover: Handover, timeline: readonly TimelineEntry[] = []): Notice[] {
  const told = new Set([handover.event?.actor.id]);
  const news = toRequester(handover);
  const calls = [toNewAssignees, toSigners, toInviters, toReceivers, toFinance].flatMap((address) => address(handover));
  // News that is not mailed gives way to a call to act, which is.
  const personal = [...news.filter(isMailed), ...calls, ...news].filter(
    ({ person }) => person.active && !told.has(person.id) && told.add(person.id),
  );
  return [...personal, ...toApprovers(handover, timeline), ...toAdministrators(handover)];
}
