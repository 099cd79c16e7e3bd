import { approvalCeiling } from '../approval/approval-limit';
import { amountToCover } from '../approval/linked-total';
import type { CompanyData } from '../model/action-context';
import type { NewNotification } from '../model/notification';
import type { Task, TaskAction } from '../model/task';
import type { TimelineEntry } from '../model/timeline';
import type { TimelineKind } from '../model/vocabulary';
import type { Money } from '../money/money';
import { isAway, isInForce, representedIds, type Actor } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { compareOffers, isCheapest, isOpenOffer } from '../sourcing/compare-offers';
import { canDo, possibleAssignees, type Assignment } from '../workflow/assignment';
import { needsTwoPeople } from '../workflow/blockers';
import type { PurchaseUpdate } from './purchase-update';

// Everyone who can take a step is notified. These rules say which of them are also mailed at once.

const NEVER_URGENT: readonly TaskAction[] = ['record_invoice', 'release_invoice', 'close_finance', 'evaluate'];

/** The step that someone usually goes on to take themselves. */
const NEXT_STEP: Partial<Record<TimelineKind, TaskAction>> = {
  offer_selected: 'final_approve',
  invoice_recorded: 'record_payment',
};

const BUYERS_WORK: readonly TimelineKind[] = [
  'suppliers_invited',
  'supplier_proposed',
  'offer_added',
  'offer_corrected',
  'offer_extended',
  'offer_shortlisted',
  'offer_reinstated',
  'split',
  'split_off',
  'reordered',
  'order_updated',
  'order_placed',
  'order_sent',
  'order_changed',
  'change_proposed',
];

/** The buyer who last worked on the request, or their deputy. If there is none, all the buyers who are at work. */
export function buyersInCharge(timeline: readonly TimelineEntry[], data: CompanyData): Person[] {
  const buyers = data.roleHolders.filter((person) => holds(person, 'buyer'));
  const atWork = buyers.filter((buyer) => !isAway(buyer, data));
  const absences = data.delegations.filter((delegation) => isInForce(delegation, data.today));
  const selfOrDeputies = ({ actor }: TimelineEntry) =>
    atWork.filter(({ id }) => id === actor.id || absences.some(({ from, to }) => from.id === actor.id && to.id === id));

  const lastWork = timeline.findLast((entry) => BUYERS_WORK.includes(entry.kind) && selfOrDeputies(entry).length > 0);
  if (lastWork) return selfOrDeputies(lastWork);
  return atWork.length > 0 ? atWork : buyers;
}

/** What will probably have to be signed: the offer that a buyer shortlisted, or else the cheapest. */
function likelyAmount({ purchase, data }: PurchaseUpdate): Money | null {
  const comparison = compareOffers(purchase, data);
  const open = comparison.offers.filter(isOpenOffer);
  const shortlist = open.filter(({ status }) => status === 'shortlisted');
  const candidates = shortlist.length > 0 ? shortlist : open;
  const offer = candidates.find((each) => isCheapest(each, comparison)) ?? candidates[0];
  return offer ? amountToCover(offer.amount, purchase, data) : null;
}

/** Those at work with the lowest limit that suffices. A deputy takes the absent person's place among the limits. */
function lowestSigners(task: Task, update: PurchaseUpdate): Actor[] {
  const { data } = update;
  const amount = task.amount ?? likelyAmount(update);
  if (!amount) return [];
  const signers = possibleAssignees(data).filter((actor) => canDo(actor, { ...task, amount }, data));
  const ranked = signers
    .filter((signer) => !isAway(signer, data))
    .map((signer) => {
      const represented = signers.filter(({ id }) => representedIds(signer).includes(id));
      const ceilings = represented.flatMap((each) => approvalCeiling(each, amount.currency, data.rates) ?? []);
      return { signer, ceiling: Math.min(...ceilings) };
    });
  const lowest = Math.min(...ranked.map(({ ceiling }) => ceiling));
  return ranked.filter(({ ceiling }) => ceiling === lowest).map(({ signer }) => signer);
}

function firstInLine({ task, people }: Assignment, update: PurchaseUpdate, timeline: readonly TimelineEntry[]) {
  const { data } = update;
  if (task.role === 'final_approver') return lowestSigners(task, update);
  if (task.role !== 'buyer') return people;
  return [...(task.action === 'record_delivery' ? [data.requester] : []), ...buyersInCharge(timeline, data)];
}

function mailedAtOnce(assignment: Assignment, update: PurchaseUpdate, timeline: readonly TimelineEntry[]): Actor[] {
  const { task, people } = assignment;
  const { event, data } = update;
  if (NEVER_URGENT.includes(task.action)) return [];
  // Releasing a supplier frees many payments at once, and a direct debit only has to be recorded.
  if (task.action === 'record_payment' && (!event || task.opensOn)) return [];

  const firstIds = new Set(firstInLine(assignment, update, timeline).map(({ id }) => id));
  const actorGoesOn = event && NEXT_STEP[event.kind] === task.action && firstIds.has(event.actor.id);
  // They have it in hand, so only a second signer would have to be called.
  if (actorGoesOn)
    return needsTwoPeople(task, data)
      ? mailedAtOnce({ people, task: { ...task, signedBy: [event.actor.id] } }, update, timeline)
      : [];
  const first = people.filter(({ id }) => firstIds.has(id));
  return first.length > 0 ? first : people;
}

/** A notification for each of an assignment's people. Those who are not mailed at once find it in their daily mail. */
export function callsToAct(
  assignment: Assignment,
  wording: Pick<NewNotification, 'title' | 'body'>,
  update: PurchaseUpdate,
  timeline: readonly TimelineEntry[],
): NewNotification[] {
  const { stage: topic, action } = assignment.task;
  const atOnce = mailedAtOnce(assignment, update, timeline);
  return assignment.people.map((person) => ({
    ...wording,
    person,
    kind: 'action_needed',
    topic,
    action,
    forDailyMail: !atOnce.includes(person),
  }));
}
