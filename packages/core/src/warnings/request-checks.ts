import { DAY } from '../calendar';
import { convert, isOldRate } from '../money/exchange';
import { money, negate, sum, type Money } from '../money/money';
import { checkLimit } from '../people/authority';
import { holds, type Person } from '../people/person';
import { buttons, permission } from '../purchase/permission';
import { isApproved } from '../purchase/purchase';
import type { Situation } from '../purchase/situation';
import type { TimelineKind } from '../purchase/vocabulary';
import { inDays, RELATED_WITHIN_DAYS, rivalsOf, spoken, type Check } from './scrutiny';

export const overBudget: Check = ({ budget }) => {
  if (!budget) return undefined;
  const over = negate(money(budget.leftAfter ?? budget.left, budget.currency));
  if (over.minor <= 0) return undefined;
  return {
    title: 'Over budget',
    message: `With this purchase, ${budget.name} is ${spoken(over)} over its budget for ${budget.yearName}.`,
  };
};

/** The viewer in the capacity in which they would sign, if they are a final approver in any. */
export function signerOf(situation: Situation): Person | undefined {
  const action = isApproved(situation.purchase) ? 'accept_overrun' : 'final_approve';
  const { actor } = permission(action, situation).situation;
  return holds(actor, 'final_approver') ? actor : undefined;
}

/** Rates decide which offer is the cheapest, and how one stands to the estimate, the budget and the limit. */
export const oldRate: Check = (scrutiny) => {
  const { offer, purchase, facts } = scrutiny;
  const rivals = rivalsOf(scrutiny).map(({ amount }) => amount);
  const compared = [offer?.amount, ...rivals, purchase.estimatedTotal, offer && signerOf(scrutiny)?.approvalLimit];
  for (const used of compared.flatMap((amount) => amount?.currency ?? [])) {
    const updatedAt = facts.ratesUpdatedAt[used];
    if (updatedAt === undefined || !isOldRate(updatedAt, facts.now)) continue;
    const age = inDays(Math.floor((facts.now - updatedAt) / DAY));
    return { title: 'Old exchange rate', message: `The rate for ${used} was last updated ${age} ago.` };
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
    if (id === actor.id && buttons(['select_offer', 'final_approve', 'accept_overrun'], scrutiny).length > 0)
      return { title, message: `${name} entered the offer and is also deciding on it.` };
  }
  return undefined;
};

export const possibleDuplicate: Check = ({ twin, purchase }) => {
  if (!twin) return undefined;
  const apart = Math.round((purchase.createdAt - twin.createdAt) / DAY);
  const when =
    apart === 0 ? 'within a day of this one' : `${inDays(Math.abs(apart))} ${apart > 0 ? 'earlier' : 'later'}`;
  return {
    title: 'Possible duplicate',
    message: `A request with the same cost centre, title and total was submitted ${when}.`,
    request: { id: twin.id, number: twin.number },
  };
};

export const possibleSplit: Check = (scrutiny) => {
  const { offer, siblings, facts } = scrutiny;
  const signer = signerOf(scrutiny);
  const limit = signer?.approvalLimit;
  if (!offer || !limit || checkLimit(signer, offer.amount, facts.rates)) return undefined;

  const parts = siblings.filter(({ total }) => !checkLimit(signer, total, facts.rates));
  const inLimitCurrency = (amount: Money) => convert(amount, limit.currency, facts.rates) ?? [];
  const together = sum([offer.amount, ...parts.map(({ total }) => total)].flatMap(inLimitCurrency), limit.currency);
  const latest = parts.at(-1);
  if (!latest || together.minor <= limit.minor) return undefined;
  return {
    title: 'Possible split',
    message: `${parts.length + 1} orders to this supplier within ${RELATED_WITHIN_DAYS} days, from one requester or cost centre, come to ${spoken(together)}: more than the limit of ${spoken(limit)}.`,
    request: { id: latest.id, number: latest.number },
  };
};
