import { amountToCover } from '../approval/linked-total';
import { preApprovingDepartment } from '../approval/pre-approvers';
import { selectionToSign, signedBy } from '../approval/second-signature';
import { addDays, startOfDay, type Day } from '../calendar';
import { invoiceRecorders } from '../finance/acceptances';
import { isPaidInFull } from '../finance/close-finance';
import { holdCheckDay, supplierDispute } from '../finance/disputes';
import { unpaidInvoices } from '../finance/open-invoices';
import { invoiceBalance } from '../finance/outstanding-balance';
import { payableOf } from '../finance/payable';
import { uninvoicedRest } from '../finance/uninvoiced';
import type { RuleData } from '../model/action-context';
import { isApproved, isStopped, selectedOffer, waitingChange, type Purchase, type ToSign } from '../model/purchase';
import { isDue, isSameWork, type Task } from '../model/task';
import { SIGNINGS } from '../model/vocabulary';
import type { Money } from '../money/money';
import { changeToSign } from '../order-changes/change-actions';
import { goodsMayCome } from '../orders/goods-received';
import { openReviews } from '../reviews/current-reviews';
import { isOpenOffer, supplierOf } from '../sourcing/compare-offers';
import { lastReplyDay } from '../sourcing/invitations';
import { coversAllLines } from '../sourcing/offer-lines';
import { TRANSITIONS } from './transitions-and-permissions';

type TaskFields = Pick<Task, 'action'> & Partial<Task>;

function selection(purchase: Purchase, data: RuleData, from: Partial<Task> = {}): TaskFields[] {
  const offers = purchase.offers.filter(
    (offer) => isOpenOffer(offer) && coversAllLines(offer, purchase) && supplierOf(offer, data).active,
  );
  const closesAfter = offers
    .map(({ validUntil }) => validUntil)
    .sort()
    .at(-1);
  return closesAfter ? [{ action: 'select_offer', role: 'final_approver', ...from, closesAfter }] : [];
}

function openingAfter(day: Day, { timeZone }: RuleData) {
  const opensOn = addDays(day, 1);
  return { opensOn, since: startOfDay(timeZone, opensOn) };
}

/** Approvers are not called while invited suppliers may still answer, unless a buyer recommends an offer already. */
function sourcing(purchase: Purchase, data: RuleData): TaskFields[] {
  const buying = { action: 'add_offer', role: 'buyer' } as const;
  const lastReply = lastReplyDay(purchase, data);
  if (!lastReply) return [buying, ...selection(purchase, data)];

  const afterwards = openingAfter(lastReply, data);
  const recommended = purchase.offers.some(({ status }) => status === 'shortlisted');
  // One buyers' task closes on the reply date and another opens the next day. That has the request looked at again
  // then, even if no offer came.
  return [
    { ...buying, closesAfter: lastReply },
    { ...buying, opensOn: afterwards.opensOn },
    ...selection(purchase, data, recommended ? {} : afterwards),
  ];
}

const signing = (purchase: Purchase, toSign: ToSign, data: RuleData) =>
  ({
    role: 'final_approver',
    amount: amountToCover(toSign.total, purchase, data),
    signedBy: signedBy(purchase, toSign, data),
  }) as const;

/** Once the selected offer lapses or loses its supplier, sourcing opens again within the stage. */
function finalApproval(purchase: Purchase, data: RuleData): TaskFields[] {
  const offer = selectedOffer(purchase);
  if (!supplierOf(offer, data).active) return [{ action: 'add_offer', role: 'buyer' }, ...selection(purchase, data)];

  const lapse = openingAfter(offer.validUntil, data);
  return [
    { action: 'final_approve', ...signing(purchase, selectionToSign(purchase), data), closesAfter: offer.validUntil },
    { action: 'add_offer', role: 'buyer', ...lapse },
    ...selection(purchase, data, lapse),
  ];
}

function stageWork(purchase: Purchase, data: RuleData): TaskFields[] {
  switch (purchase.stage) {
    case 'request':
      return [{ action: 'edit', role: 'requester', personId: purchase.requesterId }];
    case 'pre_approval':
      return [
        { action: 'pre_approve', role: 'pre_approver', department: preApprovingDepartment(purchase, data.roleHolders) },
      ];
    case 'offer':
      return sourcing(purchase, data);
    case 'final_approval':
      return finalApproval(purchase, data);
    case 'evaluation':
      return [{ action: 'evaluate', role: 'buyer' }];
    case 'delivery':
    case 'finance':
    case 'done':
      return [];
  }
}

function changeWork(purchase: Purchase, data: RuleData): TaskFields[] {
  const change = waitingChange(purchase);
  if (!change) return [];
  const signers = { ...signing(purchase, changeToSign(change), data), recordedBy: [change.proposedBy] };
  return [{ action: 'approve_change', stage: 'delivery', since: change.proposedAt, ...signers }];
}

function reviewWork(purchase: Purchase, data: RuleData): TaskFields[] {
  const reviewing = {
    action: 'approve_review',
    since: 0,
    ...(isApproved(purchase) && { stage: 'delivery' as const }),
  } as const;
  return openReviews(purchase, data).flatMap(({ review: { ruleId }, reviewerIds }) =>
    reviewerIds.map((personId) => ({ ...reviewing, ruleId, personId })),
  );
}

/** Goods that are outstanding wait for their receivers at any stage after approval. */
function deliveryWork(purchase: Purchase): TaskFields[] {
  if (!goodsMayCome(purchase)) return [];
  const receiving = { action: 'record_delivery', stage: 'delivery', since: 0 } as const;
  return [
    { ...receiving, personId: purchase.requesterId },
    { ...receiving, role: 'buyer' },
  ];
}

/**
 * A direct debit waits for finance only once its due date has passed, and a dispute only once its check is due. An invoice
 * at the bank waits for nobody: finance is reminded of its whole file.
 */
function paymentWork(purchase: Purchase, payable: Money, data: RuleData): TaskFields[] {
  const unpaid = unpaidInvoices(purchase).flatMap(({ invoice, atBank }) => (atBank ? [] : invoice));
  if (unpaid.length === 0) return [];
  const ofSupplier = supplierDispute(purchase, data);
  const undisputed = ofSupplier ? [] : unpaid.filter(({ dispute }) => !dispute);
  const debit = undisputed.find(({ directDebit }) => directDebit);
  const disputes = [ofSupplier, ...unpaid.map(({ dispute }) => dispute)];
  const [checkOn] = disputes.flatMap((dispute) => (dispute ? holdCheckDay(dispute) : [])).sort();

  const work: TaskFields[] = [];
  if (payable.minor > 0)
    work.push({ action: 'record_payment', since: Math.min(...undisputed.map(({ recordedAt }) => recordedAt)) });
  else if (debit) work.push({ action: 'record_payment', ...openingAfter(debit.dueDate, data) });
  if (checkOn) work.push({ action: 'release_invoice', ...openingAfter(addDays(checkOn, -1), data) });
  return work;
}

/** Unsettled invoices and payments wait at any stage after approval. A new stage does not restart their waiting time. */
function financeWork(purchase: Purchase, data: RuleData): TaskFields[] {
  const { outstanding } = invoiceBalance(purchase);
  const { amount: payable, excesses } = payableOf(purchase, data);
  const work = excesses
    .filter(({ waitsForApprover }) => waitsForApprover)
    .map((excess): TaskFields => ({
      action: SIGNINGS[excess.kind].action,
      ...signing(purchase, excess, data),
      recordedBy: invoiceRecorders(purchase),
    }));

  if (outstanding.minor < 0) work.push({ action: 'record_payment' });
  if (outstanding.minor > 0) work.push(...paymentWork(purchase, payable, data));
  if (excesses.some(({ kind }) => kind === 'loss')) work.push({ action: 'ask_approver' });
  else if (outstanding.minor === 0 && (purchase.stage === 'finance' || uninvoicedRest(purchase).minor > 0))
    work.push({ action: isPaidInFull(purchase) ? 'close_finance' : 'record_invoice' });
  return work.map((terms) => ({ stage: 'finance', role: 'finance', since: 0, ...terms }));
}

/**
 * Sets when a task's wait started. A task that was already due keeps its start, even if a further invoice or a linked
 * request has changed its amount. Any other starts now, or when it opens.
 */
function withWaitingTime(task: Task, { groupId }: Purchase, { storedTasks, today, now }: RuleData): Task {
  const continues = (stored: Task) =>
    isSameWork(task.stage === 'finance' || groupId ? { ...stored, amount: task.amount } : stored, task);
  const earlier = storedTasks.find((stored) => continues(stored) && isDue(stored, today));
  // Only work that opens on a later day starts in the future. Any other such start came from a clock that ran ahead.
  const start = task.opensOn === null && task.since > now ? 0 : task.since;
  return { ...task, since: Math.max(start, earlier?.since ?? now) };
}

/** Whoever entered a request for someone else takes none of its decisions. */
export const barredAsEnterer = ({ action }: Pick<Task, 'action'>, { enteredById }: Pick<Purchase, 'enteredById'>) =>
  enteredById && TRANSITIONS[action].decides ? [enteredById] : [];

/** Includes the signatures that are not asked for yet, because a review is open. */
export function tasksWithSignatures(purchase: Purchase, data: RuleData): Task[] {
  if (isStopped(purchase)) return [];
  const fulfilment = isApproved(purchase)
    ? [...changeWork(purchase, data), ...deliveryWork(purchase), ...financeWork(purchase, data)]
    : [];
  const tasks = [...reviewWork(purchase, data), ...stageWork(purchase, data), ...fulfilment].map((terms): Task => ({
    stage: purchase.stage === 'done' ? 'finance' : purchase.stage,
    role: null,
    personId: null,
    ruleId: null,
    department: null,
    excludedId: TRANSITIONS[terms.action].decides ? purchase.requesterId : null,
    signedBy: [],
    amount: null,
    opensOn: null,
    closesAfter: null,
    since: purchase.stageSince,
    ...terms,
    recordedBy: [...(terms.recordedBy ?? []), ...barredAsEnterer(terms, purchase)],
  }));
  return tasks.map((task) => withWaitingTime(task, purchase, data));
}

export function openTasks(purchase: Purchase, data: RuleData): Task[] {
  const tasks = tasksWithSignatures(purchase, data);
  if (!tasks.some(({ action }) => action === 'approve_review')) return tasks;
  return tasks.filter(({ action }) => action !== 'final_approve' && action !== 'approve_change');
}
