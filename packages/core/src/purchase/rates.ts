import type { Rates } from '../money/exchange';
import type { ApprovalRate, Purchase } from './purchase';
import type { CompanyFacts } from './situation';

/** The currencies of the estimate and of all offers, besides the company's own. */
export function foreignCurrencies({ estimatedTotal, offers }: Purchase, companyCurrency: string): string[] {
  const currencies = new Set([estimatedTotal.currency, ...offers.map(({ amount }) => amount.currency)]);
  return [...currencies].filter((currency) => currency !== companyCurrency).sort();
}

export function ratesToKeep(purchase: Purchase, facts: CompanyFacts): ApprovalRate[] {
  return foreignCurrencies(purchase, facts.currency).map((currency) => ({
    currency,
    rate: facts.rates[currency] ?? null,
  }));
}

/** The rates at which a purchase is shown: today's, and from final approval on those of the approval. */
export function ratesOf({ approvalRates }: Purchase, facts: CompanyFacts): Rates {
  if (approvalRates.length === 0) return facts.rates;
  const rates = { ...facts.rates };
  for (const { currency, rate } of approvalRates) if (rate !== null) rates[currency] = rate;
  return rates;
}
