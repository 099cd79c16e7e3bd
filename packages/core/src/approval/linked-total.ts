import { msg } from '@countersign/messages';
import type { ActionContext, CompanyData } from '../model/action-context';
import type { Purchase } from '../model/purchase';
import { unknownAmount } from '../model/task';
import { convert } from '../money/exchange';
import { toAmount, type Money } from '../money/money';
import { refuse, type CheckResult } from '../refusal';
import { authorityUsed, checkLimit } from './approval-limit';

// Limits and the second signature are checked against the total of all linked requests, so that splitting a purchase
// cannot get around them.

export interface LinkedTotal {
  /** In the currency of the amount to be signed. It leaves out what has no rate. */
  total: Money;
  /** An amount that could not be added, because its currency has no rate. */
  unrated?: Money;
}

export function linkedTotal(
  own: Money,
  { linked }: Pick<Purchase, 'linked'>,
  { rates }: Pick<CompanyData, 'rates'>,
): LinkedTotal {
  let unrated: Money | undefined;
  function inOwnCurrency(amount: Money): number {
    const converted = convert(amount, own.currency, rates);
    if (!converted) unrated = own.currency in rates ? amount : own;
    return converted?.minor ?? 0;
  }
  let { minor } = own;
  for (const { countsAs } of linked) {
    if (!countsAs) continue;
    const cheapestOffer = countsAs.offers.length > 0 ? Math.min(...countsAs.offers.map(inOwnCurrency)) : 0;
    minor += Math.max(inOwnCurrency(countsAs.amount), cheapestOffer);
  }
  return { total: { minor, currency: own.currency }, unrated };
}

/**
 * The amount that the approval limit and the second-signature threshold are compared with. If an exchange rate is
 * missing, it counts as above both.
 */
export function amountToCover(own: Money, purchase: Pick<Purchase, 'linked'>, data: CompanyData): Money {
  const { total, unrated } = linkedTotal(own, purchase, data);
  return unrated ? unknownAmount(unrated.currency) : total;
}

export function checkLimitWithLinked({ purchase, actor, data }: ActionContext, own: Money): CheckResult {
  const { total, unrated } = linkedTotal(own, purchase, data);
  if (!unrated || actor.approvalLimit === null) return checkLimit(actor, total, data.rates);
  return refuse('no_exchange_rate', { message: msg('approval.noRate', { currency: unrated.currency }) });
}

/** The limit, the rate and the total that were tested, as a signature's timeline entry keeps them. */
export function aboutAuthority({ purchase, actor, data }: ActionContext, own: Money) {
  const { total } = linkedTotal(own, purchase, data);
  return {
    authority: authorityUsed(actor, total, data),
    ...(total.minor !== own.minor && { linkedTotal: toAmount(total) }),
  };
}
