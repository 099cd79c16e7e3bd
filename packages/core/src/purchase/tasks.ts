import { addDays, startOfDay, type Day, type Instant } from '../calendar';
import { invoiceRecorders } from '../finance/acceptances';
import { ledgerOf } from '../finance/ledger';
import { unpaidInvoices } from '../finance/open-invoices';
import { payableOf } from '../finance/payable';
import { uninvoicedRest } from '../finance/uninvoiced';
import type { Money } from '../money/money';
import type { Role } from '../people/person';
import { isOpenOffer, supplierOf } from './comparison';
import { lastReplyDay } from './invitations';
import { isApproved, isStopped, selectedOffer, type Purchase, type ToSign } from './purchase';
import { goodsReceived } from './receipts';
import { preApprovingDepartment } from './routing';
import { selectionToSign, signedBy } from './signatures';
import type { Facts } from './situation';
import { TRANSITIONS } from './transitions';
import { SIGNINGS, type RequestAction, type WorkingStage } from './vocabulary';

/** `ask_approver` stands for chasing a loss, which a credit note ends too. */
export type TaskAction = Exclude<
  RequestAction,
  'reject' | 'return' | 'cancel' | 'withdraw_ask' | 'decline_ask' | 'close_finance'
>;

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
  /** Those who may not sign, because they recorded an invoice. */
  recordedBy: string[];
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

const signing = (purchase: Purchase, toSign: ToSign, facts: Facts) =>
  ({ role: 'final_approver', amount: toSign.total, signedBy: signedBy(purchase, toSign, facts) }) as const;

/** Once the selected offer lapses or loses its supplier, sourcing opens again within the stage. */
function finalApproval(purchase: Purchase, facts: Facts): Terms[] {
  const offer = selectedOffer(purchase);
  if (!supplierOf(offer, facts).active) return [{ action: 'add_offer', role: 'buyer' }, ...selection(purchase, facts)];

  const lapse = openingAfter(offer.validUntil, facts);
  return [
    { action: 'final_approve', ...signing(purchase, selectionToSign(purchase), facts), closesAfter: offer.validUntil },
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
    case 'evaluation':
      return [{ action: 'evaluate', role: 'buyer' }];
    case 'delivery':
    case 'finance':
    case 'done':
      return [];
  }
}

/** Goods that are outstanding wait for their receivers at any stage after approval. */
function deliveryWork(purchase: Purchase): Terms[] {
  if (!goodsReceived(purchase).moreMayCome) return [];
  const receiving = { action: 'record_delivery', stage: 'delivery', since: 0 } as const;
  return [
    { ...receiving, personId: purchase.requesterId },
    { ...receiving, role: 'buyer' },
  ];
}

/** So does money that is not settled. A change of stage does not start its wait again. */
function financeWork(purchase: Purchase, facts: Facts): Terms[] {
  const { outstanding } = ledgerOf(purchase);
  const { amount: payable, excesses } = payableOf(purchase);
  const work = excesses
    .filter(({ waitsForApprover }) => waitsForApprover)
    .map((excess): Terms => ({
      action: SIGNINGS[excess.kind].action,
      ...signing(purchase, excess, facts),
      recordedBy: invoiceRecorders(purchase),
    }));

  if (outstanding.minor < 0) work.push({ action: 'record_payment' });
  if (payable.minor > 0) {
    const since = Math.min(...unpaidInvoices(purchase).map(({ invoice }) => invoice.recordedAt));
    work.push({ action: 'record_payment', since });
  }
  if (excesses.some(({ kind }) => kind === 'loss')) work.push({ action: 'ask_approver' });
  else if (outstanding.minor === 0 && (purchase.stage === 'finance' || uninvoicedRest(purchase).minor > 0))
    work.push({ action: 'record_invoice' });
  return work.map((terms) => ({ stage: 'finance', role: 'finance', since: 0, ...terms }));
}

/** Work that was not due before has not waited yet. A further invoice changes a total to sign, but not how long it has waited. */
function dated(task: Task, { storedTasks, today, now }: Facts): Task {
  const continues = (stored: Task) =>
    isSameWork(task.stage === 'finance' ? { ...stored, amount: task.amount } : stored, task);
  const earlier = storedTasks.find((stored) => continues(stored) && isDue(stored, today));
  // Only work that opens on a later day starts in the future. Any other such start came from a clock that ran ahead.
  const start = task.opensOn === null && task.since > now ? 0 : task.since;
  return { ...task, since: Math.max(start, earlier?.since ?? now) };
}

export function openTasks(purchase: Purchase, facts: Facts): Task[] {
  if (isStopped(purchase)) return [];
  const fulfilment = isApproved(purchase) ? [...deliveryWork(purchase), ...financeWork(purchase, facts)] : [];
  const tasks = [...stageWork(purchase, facts), ...fulfilment].map((terms): Task => ({
    stage: purchase.stage === 'done' ? 'finance' : purchase.stage,
    role: null,
    personId: null,
    department: null,
    excludedId: TRANSITIONS[terms.action].decides ? purchase.requesterId : null,
    signedBy: [],
    recordedBy: [],
    amount: null,
    opensOn: null,
    closesAfter: null,
    since: purchase.stageSince,
    ...terms,
  }));
  return tasks.map((task) => dated(task, facts));
}
