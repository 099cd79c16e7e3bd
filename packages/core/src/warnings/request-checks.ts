import { msg } from '@countersign/messages';
import { checkLimit } from '../approval/approval-limit';
import { needsTwoSignatures } from '../approval/second-signature';
import { DAY } from '../calendar';
import type { ActionContext } from '../model/action-context';
import { isApproved } from '../model/purchase';
import { offerAuthors } from '../model/timeline';
import { SIGNINGS, type TimelineKind } from '../model/vocabulary';
import { convert, isOldRate } from '../money/exchange';
import { money, negate, sum, type Money } from '../money/money';
import { holds, type Person } from '../people/person';
import { offeredActions, permission } from '../workflow/check-action';
import { nextToSign } from '../workflow/next-to-sign';
import { competingOffers, RELATED_WITHIN_DAYS, type Check, type WarningContext } from './warning-context';

export const overBudget: Check = ({ budget }) => {
  if (!budget) return undefined;
  const over = negate(money(budget.leftAfter ?? budget.left, budget.currency));
  if (over.minor <= 0) return undefined;
  const text = budget.withdrawn === null ? 'warning.over_budget.text' : 'warning.over_budget.deactivated';
  return {
    title: msg('warning.over_budget.title'),
    message: msg(text, { name: budget.name, over, year: budget.yearName }),
  };
};

/** The viewer as they would sign, as themselves or as a deputy. Undefined if that is not as a final approver. */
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
  const text = isApproved(purchase) ? 'warning.old_rate.usedForLimit' : 'warning.old_rate.text';
  for (const used of currenciesAtTodaysRate(context)) {
    const updatedAt = data.ratesUpdatedAt[used];
    if (updatedAt === undefined || !isOldRate(updatedAt, data.now)) continue;
    const days = Math.floor((data.now - updatedAt) / DAY);
    return { title: msg('warning.old_rate.title'), message: msg(text, { currency: used, days }) };
  }
  return undefined;
};

const DECIDED: Partial<Record<TimelineKind, 'preApproved' | 'selected' | 'signedFirst' | 'approved'>> = {
  pre_approved: 'preApproved',
  offer_selected: 'selected',
  first_signed: 'signedFirst',
  approved: 'approved',
};

/**
 * Warns if someone who entered the offer also raised the request, decided on it or is about to. Requester and decider
 * need no comparing, since nobody can decide on their own request.
 */
export const samePerson: Check = (context) => {
  const { offer, purchase, actor, timeline } = context;
  const decisions = timeline.map(({ kind, actor: by, preApproval }) =>
    preApproval ? { by: preApproval.actor, what: DECIDED.pre_approved } : { by, what: DECIDED[kind] },
  );
  const title = msg('warning.same_person.title');

  for (const { id, name } of offerAuthors(offer?.id, timeline)) {
    const decided = decisions.find(({ by, what }) => what && by.id === id)?.what;
    const other = id === purchase.requesterId || id === purchase.enteredById ? 'requested' : decided;
    if (other) return { title, message: msg(`warning.same_person.${other}`, { name }) };
    if (
      id === actor.id &&
      offeredActions(['select_offer', ...Object.values(SIGNINGS).map(({ action }) => action)], context).length > 0
    )
      return { title, message: msg('warning.same_person.deciding', { name }) };
  }
  return undefined;
};

export const possibleDuplicate: Check = ({ duplicate, purchase }) => {
  if (!duplicate) return undefined;
  const apart = Math.round((purchase.submittedAt - duplicate.submittedAt) / DAY);
  const when = apart === 0 ? 'sameDay' : apart > 0 ? 'earlier' : 'later';
  return {
    title: msg('warning.possible_duplicate.title'),
    message: msg(`warning.possible_duplicate.${when}`, { count: Math.abs(apart) }),
    request: { id: duplicate.id, number: duplicate.number },
  };
};

interface Threshold {
  amount: Money;
  isExceededBy: (total: Money) => boolean;
  kind: 'limit' | 'secondSignature';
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
      kind: 'limit',
    });
  }
  if (data.secondApprovalAbove !== null) {
    thresholds.push({
      amount: money(data.secondApprovalAbove, data.currency),
      isExceededBy: (total) => needsTwoSignatures(total, data),
      kind: 'secondSignature',
    });
  }
  return thresholds;
}

export const possibleSplit: Check = (context) => {
  const { offer, rates } = context;
  const relatedOrders = context.relatedOrders.filter(({ supplierId }) => supplierId === offer?.supplierId);
  if (!offer || relatedOrders.length === 0) return undefined;

  for (const { amount, isExceededBy, kind } of splitThresholds(context)) {
    const parts = relatedOrders.filter(({ total }) => !isExceededBy(total));
    const totals = [offer.amount, ...parts.map(({ total }) => total)];
    const converted = totals.flatMap((total) => convert(total, amount.currency, rates) ?? []);
    const together = sum(converted, amount.currency);
    const latest = parts.at(-1);
    if (!latest || isExceededBy(offer.amount) || together.minor <= amount.minor) continue;
    return {
      title: msg('warning.possible_split.title'),
      message: msg(`warning.possible_split.${kind}`, {
        orders: totals.length,
        days: RELATED_WITHIN_DAYS,
        together,
        amount,
      }),
      request: { id: latest.id, number: latest.number },
    };
  }
  return undefined;
};

export const alreadyInvoiced: Check = ({ purchase, timeline: [first] }) => {
  if (!first?.alreadyInvoiced || purchase.status !== 'pending') return undefined;
  const { seller, total } = first.alreadyInvoiced;
  return {
    title: msg('warning.already_invoiced.title'),
    message: seller
      ? msg('warning.already_invoiced.text', { seller, total })
      : msg('warning.already_invoiced.unknownSeller', { total }),
  };
};
