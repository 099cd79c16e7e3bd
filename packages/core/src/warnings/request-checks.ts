import { DAY } from '../calendar';
import { convert, isOldRate } from '../money/exchange';
import { formatMoney } from '../money/format';
import { money, negate, sum, type Money } from '../money/money';
import { checkLimit } from '../people/authority';
import { holds, type Person } from '../people/person';
import { buttons, permission } from '../purchase/permission';
import { isApproved } from '../purchase/purchase';
import { needsTwoSignatures, nextToSign } from '../purchase/signatures';
import type { Situation } from '../purchase/situation';
import { SIGNINGS, type TimelineKind } from '../purchase/vocabulary';
import { inDays, RELATED_WITHIN_DAYS, rivalsOf, type Check, type Scrutiny } from './scrutiny';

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
function signerOf(situation: Situation): Person | undefined {
  const { action } = SIGNINGS[nextToSign(situation.purchase)?.kind ?? 'approval'];
  const { actor } = permission(action, situation).situation;
  return holds(actor, 'final_approver') ? actor : undefined;
}

/**
 * Today's rates decide which offer is the cheapest, and how one stands to the estimate, the budget and the limit.
 * After final approval they only decide whether a limit in another currency covers what is to be signed.
 */
function currenciesAtTodaysRate(scrutiny: Scrutiny): string[] {
  const { offer, purchase } = scrutiny;
  const limit = offer && signerOf(scrutiny)?.approvalLimit;
  if (isApproved(purchase))
    return limit && limit.currency !== offer.amount.currency ? [offer.amount.currency, limit.currency] : [];
  const rivals = rivalsOf(scrutiny).map(({ amount }) => amount);
  return [offer?.amount, ...rivals, purchase.estimatedTotal, limit].flatMap((amount) => amount?.currency ?? []);
}

export const oldRate: Check = (scrutiny) => {
  const { purchase, facts } = scrutiny;
  const effect = isApproved(purchase) ? ' The approval limit is compared at that rate.' : '';
  for (const used of currenciesAtTodaysRate(scrutiny)) {
    const updatedAt = facts.ratesUpdatedAt[used];
    if (updatedAt === undefined || !isOldRate(updatedAt, facts.now)) continue;
    const age = inDays(Math.floor((facts.now - updatedAt) / DAY));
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
export const samePerson: Check = (scrutiny) => {
  const { offer, purchase, actor, timeline } = scrutiny;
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
      buttons(['select_offer', ...Object.values(SIGNINGS).map(({ action }) => action)], scrutiny).length > 0
    )
      return { title, message: `${name} entered the offer and is also deciding on it.` };
  }
  return undefined;
};

export const possibleDuplicate: Check = ({ twin, purchase }) => {
  if (!twin) return undefined;
  const apart = Math.round((purchase.submittedAt - twin.submittedAt) / DAY);
  const when =
    apart === 0 ? 'within a day of this one' : `${inDays(Math.abs(apart))} ${apart > 0 ? 'earlier' : 'later'}`;
  return {
    title: 'Possible duplicate',
    message: `A request with the same cost centre, title and total was submitted ${when}.`,
    request: { id: twin.id, number: twin.number },
  };
};

interface Threshold {
  amount: Money;
  isExceededBy: (total: Money) => boolean;
  wording: string;
}

/** The amounts that an order could be split to stay under: the viewer's limit, and that for a second signature. */
export function splitThresholds(situation: Situation): Threshold[] {
  const { facts } = situation;
  const signer = signerOf(situation);
  const thresholds: Threshold[] = [];
  if (signer?.approvalLimit) {
    thresholds.push({
      amount: signer.approvalLimit,
      isExceededBy: (total) => checkLimit(signer, total, facts.rates) !== undefined,
      wording: 'more than the limit of',
    });
  }
  if (facts.secondApprovalAbove !== null) {
    thresholds.push({
      amount: money(facts.secondApprovalAbove, facts.currency),
      isExceededBy: (total) => needsTwoSignatures(total, facts),
      wording: 'one order would need a second signature above',
    });
  }
  return thresholds;
}

export const possibleSplit: Check = (scrutiny) => {
  const { offer, rates } = scrutiny;
  const siblings = scrutiny.siblings.filter(({ supplierId }) => supplierId === offer?.supplierId);
  if (!offer || siblings.length === 0) return undefined;

  for (const { amount, isExceededBy, wording } of splitThresholds(scrutiny)) {
    const parts = siblings.filter(({ total }) => !isExceededBy(total));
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
