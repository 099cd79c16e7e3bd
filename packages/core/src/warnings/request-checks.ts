import { checkLimit } from '../approval/approval-limit';
import { needsTwoSignatures } from '../approval/second-signature';
import { DAY } from '../calendar';
import type { ActionContext } from '../model/action-context';
import { isApproved } from '../model/purchase';
import { SIGNINGS, type TimelineKind } from '../model/vocabulary';
import { convert, isOldRate } from '../money/exchange';
import { formatMoney } from '../money/format';
import { money, negate, sum, type Money } from '../money/money';
import { holds, type Person } from '../people/person';
import { nextToSign } from '../workflow/next-to-sign';
import { buttons, permission } from '../workflow/permission';
import { competingOffers, inDays, RELATED_WITHIN_DAYS, type Check, type WarningContext } from './warning-context';

export const overBudget: Check = ({ budget }) => {
  if (!budget) return undefined;
  const over = negate(money(budget.leftAfter ?? budget.left, budget.currency));
  if (over.minor <= 0) return undefined;
  const why = budget.withdrawn === null ? '' : ' It is deactivated, so its unused budget no longer counts.';
  return {
    title: 'Over budget',
    message: `With this purchase, ${budget.name} is ${formatMoney(over)} over its budget for ${budget.yearName}.${why}`,
  };
};

/** The viewer in the capacity in which they would sign, if they are a final approver in any. */
function signerOf(context: ActionContext): Person | undefined {
  const { action } = SIGNINGS[nextToSign(context.purchase)?.kind ?? 'approval'];
  const { actor } = permission(action, context).context;
  return holds(actor, 'final_approver') ? actor : undefined;
}

/**
 * Today's rates decide which offer is the cheapest, and how one stands to the estimate, the budget and the limit.
 * After final approval they only decide whether a limit in another currency covers what is to be signed.
 */
function currenciesAtTodaysRate(context: WarningContext): string[] {
  const { offer, purchase } = context;
  const limit = offer && signerOf(context)?.approvalLimit;
  if (isApproved(purchase))
    return limit && limit.currency !== offer.amount.currency ? [offer.amount.currency, limit.currency] : [];
  const competitors = competingOffers(context).map(({ amount }) => amount);
  return [offer?.amount, ...competitors, purchase.estimatedTotal, limit].flatMap((amount) => amount?.currency ?? []);
}

export const oldRate: Check = (context) => {
  const { purchase, data } = context;
  const effect = isApproved(purchase) ? ' The approval limit is compared at that rate.' : '';
  for (const used of currenciesAtTodaysRate(context)) {
    const updatedAt = data.ratesUpdatedAt[used];
    if (updatedAt === undefined || !isOldRate(updatedAt, data.now)) continue;
    const age = inDays(Math.floor((data.now - updatedAt) / DAY));
    return { title: 'Old exchange rate', message: `The rate for ${used} was last updated ${age} ago.${effect}` };
  }
  return undefined;
};

const DECIDED: Partial<Record<TimelineKind, string>> = {
  pre_approved: 'pre-approved the request',
  offer_selected: 'made the selection',
  first_signed: 'gave the first signature',
  approved: 'gave final approval',
};

/** Nobody decides on their own request, so of any two parts one is always entering the offer. */
export const samePerson: Check = (context) => {
  const { offer, purchase, actor, timeline } = context;
  const authors = timeline
    .filter(({ kind, itemId }) => itemId === offer?.id && (kind === 'offer_added' || kind === 'offer_corrected'))
    .map((entry) => entry.actor);
  const title = 'One person in two roles';

  for (const { id, name } of authors) {
    const [decided] = timeline.flatMap((entry) => (entry.actor.id === id && DECIDED[entry.kind]) || []);
    const other = id === purchase.requesterId ? 'raised the request' : decided;
    if (other) return { title, message: `${name} entered the offer and also ${other}.` };
    if (
      id === actor.id &&
      buttons(['select_offer', ...Object.values(SIGNINGS).map(({ action }) => action)], context).length > 0
    )
      return { title, message: `${name} entered the offer and is also deciding on it.` };
  }
  return undefined;
};

export const possibleDuplicate: Check = ({ duplicate, purchase }) => {
  if (!duplicate) return undefined;
  const apart = Math.round((purchase.submittedAt - duplicate.submittedAt) / DAY);
  const when =
    apart === 0 ? 'within a day of this one' : `${inDays(Math.abs(apart))} ${apart > 0 ? 'earlier' : 'later'}`;
  return {
    title: 'Possible duplicate',
    message: `A request with the same cost centre, title and total was submitted ${when}.`,
    request: { id: duplicate.id, number: duplicate.number },
  };
};

interface Threshold {
  amount: Money;
  isExceededBy: (total: Money) => boolean;
  wording: string;
}

/** The amounts that an order could be split to stay under: the viewer's limit, and that for a second signature. */
export function splitThresholds(context: ActionContext): Threshold[] {
  const { data } = context;
  const signer = signerOf(context);
  const thresholds: Threshold[] = [];
  if (signer?.approvalLimit) {
    thresholds.push({
      amount: signer.approvalLimit,
      isExceededBy: (total) => checkLimit(signer, total, data.rates) !== undefined,
      wording: 'more than the limit of',
    });
  }
  if (data.secondApprovalAbove !== null) {
    thresholds.push({
      amount: money(data.secondApprovalAbove, data.currency),
      isExceededBy: (total) => needsTwoSignatures(total, data),
      wording: 'one order would need a second signature above',
    });
  }
  return thresholds;
}

export const possibleSplit: Check = (context) => {
  const { offer, rates } = context;
  const relatedOrders = context.relatedOrders.filter(({ supplierId }) => supplierId === offer?.supplierId);
  if (!offer || relatedOrders.length === 0) return undefined;

  for (const { amount, isExceededBy, wording } of splitThresholds(context)) {
    const parts = relatedOrders.filter(({ total }) => !isExceededBy(total));
    const totals = [offer.amount, ...parts.map(({ total }) => total)];
    const converted = totals.flatMap((total) => convert(total, amount.currency, rates) ?? []);
    const together = sum(converted, amount.currency);
    const latest = parts.at(-1);
    if (!latest || isExceededBy(offer.amount) || together.minor <= amount.minor) continue;
    return {
      title: 'Possible split',
      message: `${totals.length} orders to this supplier within ${RELATED_WITHIN_DAYS} days, from one requester or cost centre, come to ${formatMoney(together)}: ${wording} ${formatMoney(amount)}.`,
      request: { id: latest.id, number: latest.number },
    };
  }
  return undefined;
};
