import { msg } from '@countersign/messages';
import Big from 'big.js';
import type { Authority } from '../model/timeline';
import { currencyDigits } from '../money/currency';
import { convert, exchange, rateBetween, type Rates } from '../money/exchange';
import { toAmount, type Money } from '../money/money';
import type { Person } from '../people/person';
import { refuse, type CheckResult } from '../refusal';

/**
 * The most that a person may approve in a currency, in its minor units: the largest amount
 * that converts and rounds to no more than their limit. Null when a rate is missing.
 */
export function approvalCeiling({ approvalLimit }: Person, currency: string, rates: Rates): number | null {
  if (approvalLimit === null) return Number.MAX_SAFE_INTEGER;
  if (approvalLimit.currency === currency) return approvalLimit.minor;

  const firstTooMuch = new Big(approvalLimit.minor)
    .plus(0.5)
    .times(`1e${currencyDigits(currency) - currencyDigits(approvalLimit.currency)}`);
  const converted = exchange(firstTooMuch, approvalLimit.currency, currency, rates);
  if (!converted) return null;
  if (approvalLimit.minor === 0) return 0;
  return Math.min(converted.round(0, Big.roundUp).toNumber() - 1, Number.MAX_SAFE_INTEGER);
}

/** The currency whose missing rate keeps an amount from being compared with a person's limit. */
export function currencyWithoutRate({ approvalLimit }: Person, amount: Money, rates: Rates): string {
  return approvalLimit && amount.currency in rates ? approvalLimit.currency : amount.currency;
}

export function checkLimit(person: Person, amount: Money, rates: Rates): CheckResult {
  const ceiling = approvalCeiling(person, amount.currency, rates);
  if (ceiling !== null) return amount.minor > ceiling ? refuse('above_limit') : undefined;
  return refuse('no_exchange_rate', {
    message: msg('approval.noRate', { currency: currencyWithoutRate(person, amount, rates) }),
  });
}

/**
 * The limit, rate and converted amount to record with a decision. The amount is converted to the limit's currency, or
 * to the company's if the person has no limit.
 */
export function authorityUsed(
  person: Person,
  amount: Money,
  { currency, rates }: { currency: string; rates: Rates },
): Authority {
  const limitCurrency = person.approvalLimit?.currency ?? currency;
  const converted = convert(amount, limitCurrency, rates);
  return {
    limit: person.approvalLimit && toAmount(person.approvalLimit),
    rate: rateBetween(limitCurrency, amount.currency, rates),
    converted: converted && toAmount(converted),
  };
}
