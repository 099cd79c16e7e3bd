import { addDays, startOfDay, type Day, type Instant } from '../calendar';
import type { Money } from '../money/money';
import type { Role } from '../people/person';
import { isOpenOffer, supplierOf } from './comparison';
import { lastReplyDay } from './invitations';
import { isHeld, ledgerOf } from './ledger';
import { isApproved, isStopped, selectedOffer, type Purchase } from './purchase';
import { preApprovingDepartment } from './routing';
import { signedBy } from './signatures';
import type { Facts } from './situation';
import { TRANSITIONS } from './transitions';
import type { RequestAction, WorkingStage } from './vocabulary';

export type TaskAction = Exclude<RequestAction, 'reject' | 'return' | 'cancel' | 'close_finance'>;

/**
 * A way to move a purchase on, and who may take it. It names no limit, rate or role holder,
 * so it can be stored and still follow changes to those at once.
 */
export interface Task {
  action: TaskAction;
  stage: WorkingStage;
  role: Role | null;
  personId: string | null;
  department: string | null;
  excludedId: string | null;
  /** Those whose signature it has, while it needs a second. */
  signedBy: string[];
  /** What the person's limit must cover. */
  amount: Money | null;
  opensOn: Day | null;
  closesAfter: Day | null;
  /** When it came up, or will. */
  since: Instant;
}

export function isDue({ opensOn, closesAfter }: Task, today: Day): boolean {
  return (opensOn ?? today) <= today && today <= (closesAfter ?? today);
}

/** A second signature is new work, and so is a signature for another amount. */
export function isSameWork(one: Task, other: Task): boolean {
  return (
    one.action === other.action &&
    one.signedBy.length === other.signedBy.length &&
    one.amount?.minor === other.amount?.minor
  );
}

type Terms = Pick<Task, 'action'> & Partial<Task>;

function selection(purchase: Purchase, facts: Facts, from: Partial<Task> = {}): Terms[] {
  const offers = purchase.offers.filter((offer) => isOpenOffer(offer) && supplierOf(offer, facts).active);
  const closesAfter = offers
    .map(({ validUntil }) => validUntil)
    .sort()
    .at(-1);
  return closesAfter ? [{ action: 'select_offer', role: 'final_approver', ...from, closesAfter }] : [];
}

function openingAfter(day: Day, { timeZone }: Facts) {
  const opensOn = addDays(day, 1);
  return { opensOn, since: startOfDay(timeZone, opensOn) };
}

/** Approvers are not called while invited suppliers may still answer, unless a buyer recommends an offer already. */
function sourcing(purchase: Purchase, facts: Facts): Terms[] {
  const buying = { action: 'add_offer', role: 'buyer' } as const;
  const lastReply = lastReplyDay(purchase, facts);
  if (!lastReply) return [buying, ...selection(purchase, facts)];

  const afterwards = openingAfter(lastReply, facts);
  const recommended = purchase.offers.some(({ status }) => status === 'shortlisted');
  // The buyers' task is cut at the reply date, so that the next day looks at the request even if no offer came.
  return [
    { ...buying, closesAfter: lastReply },
    { ...buying, opensOn: afterwards.opensOn },
    ...selection(purchase, facts, recommended ? {} : afterwards),
  ];
}

const signing = (purchase: Purchase, amount: Money, facts: Facts) =>
  ({ role: 'final_approver', amount, signedBy: signedBy(purchase, amount, facts) }) as const;

/** Once the selected offer lapses or loses its supplier, sourcing opens again within the stage. */
function finalApproval(purchase: Purchase, facts: Facts): Terms[] {
  const offer = selectedOffer(purchase);
  if (!supplierOf(offer, facts).active) return [{ action: 'add_offer', role: 'buyer' }, ...selection(purchase, facts)];

  const lapse = openingAfter(offer.validUntil, facts);
  return [
    { action: 'final_approve', ...signing(purchase, offer.amount, facts), closesAfter: offer.validUntil },
    { action: 'add_offer', role: 'buyer', ...lapse },
    ...selection(purchase, facts, lapse),
  ];
}

function stageWork(purchase: Purchase, facts: Facts): Terms[] {
  switch (purchase.stage) {
    case 'request':
      return [{ action: 'edit', role: 'requester', personId: purchase.requesterId }];
    case 'pre_approval':
      return [
        { action: 'pre_approve', role: 'pre_approver', department: preApprovingDepartment(purchase, facts.officers) },
      ];
    case 'offer':
      return sourcing(purchase, facts);
    case 'final_approval':
      return finalApproval(purchase, facts);
    case 'delivery':
      return [
        { action: 'record_delivery', personId: purchase.requesterId },
        { action: 'record_delivery', role: 'buyer' },
      ];
    case 'evaluation':
      return [{ action: 'evaluate', role: 'buyer' }];
    case 'finance':
    case 'done':
      return [];
  }
}

/** An open balance is finance's work at any stage after approval. */
function financeWork(purchase: Purchase, facts: Facts): Terms[] {
  if (!isApproved(purchase)) return [];
  const { outstanding, invoiced } = ledgerOf(purchase);
  if (outstanding.minor === 0)
    return purchase.stage === 'finance' ? [{ action: 'record_invoice', role: 'finance' }] : [];

  const since = Math.max(
    ...purchase.invoices.map(({ recordedAt, voidedAt }) => voidedAt ?? recordedAt),
    ...purchase.payments.map(({ voidedAt }) => voidedAt ?? 0),
  );
  if (outstanding.minor > 0 && isHeld(purchase, facts.invoiceTolerancePercent)) {
    return [{ action: 'accept_overrun', stage: 'finance', ...signing(purchase, invoiced, facts), since }];
  }
  return [{ action: 'record_payment', stage: 'finance', role: 'finance', since }];
}

/** Work that was not due before has not waited yet, however long the request has been in its stage. */
function dated(task: Task, { storedTasks, today, now }: Facts): Task {
  const earlier = storedTasks.find((stored) => isSameWork(stored, task) && isDue(stored, today));
  return { ...task, since: Math.max(task.since, earlier?.since ?? now) };
}

export function openTasks(purchase: Purchase, facts: Facts): Task[] {
  if (isStopped(purchase)) return [];
  const tasks = [...stageWork(purchase, facts), ...financeWork(purchase, facts)].map((terms): Task => ({
    stage: purchase.stage === 'done' ? 'finance' : purchase.stage,
    role: null,
    personId: null,
    department: null,
    excludedId: TRANSITIONS[terms.action].decides ? purchase.requesterId : null,
    signedBy: [],
    amount: null,
    opensOn: null,
    closesAfter: null,
    since: purchase.stageSince,
    ...terms,
  }));
  return tasks.map((task) => dated(task, facts));
}
