import type { Rates } from '../money/exchange';
import type { Decimal } from '../money/money';
import type { CompanyData } from './action-context';
import { isApproved, type ApprovalRate, type Purchase } from './purchase';

/** The currencies of the estimate and of all offers, besides the company's own. */
export function foreignCurrencies({ estimatedTotal, offers }: Purchase, companyCurrency: string): string[] {
  const currencies = new Set([estimatedTotal.currency, ...offers.map(({ amount }) => amount.currency)]);
  return [...currencies].filter((currency) => currency !== companyCurrency).sort();
}

export function ratesToKeep(purchase: Purchase, data: CompanyData): ApprovalRate[] {
  return foreignCurrencies(purchase, data.currency).map((currency) => ({
    currency,
    rate: data.rates[currency] ?? null,
  }));
}

/** Null before final approval, and while the currency has never had a rate since. */
export function approvedRate(purchase: Purchase, currency: string, data: CompanyData): Decimal | null {
  if (!isApproved(purchase)) return null;
  if (currency === data.currency) return '1';
  return purchase.approvalRates.find((kept) => kept.currency === currency)?.rate ?? null;
}

/** The rates at which a purchase is shown: today's, and from final approval on those of the approval. */
export function ratesOf({ approvalRates }: Purchase, data: CompanyData): Rates {
  if (approvalRates.length === 0) return data.rates;
  const rates = { ...data.rates };
  for (const { currency, rate } of approvalRates) if (rate !== null) rates[currency] = rate;
  return rates;
}
