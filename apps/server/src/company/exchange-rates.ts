import { invalid, toTimestamp, type Decimal, type ExchangeRate } from '@countersign/core';
import { rateWaitingAmounts } from '../budgets/rating';
import type { Administration } from './administration';
import { saveOne, type Edit, type OpenRegister } from './register';

type Quote = Pick<ExchangeRate, 'currency' | 'rate'>;

async function save(
  { services: { db }, company, audit }: Administration,
  edits: readonly Edit<Quote>[],
): Promise<void> {
  for (const { before, after } of edits) {
    const { currency, rate } = after;
    const row = { currency, rate, updatedAt: company.now };
    await db.query
      .insertInto('exchangeRates')
      .values(row)
      .onConflict((conflict) => conflict.column('currency').doUpdateSet(row))
      .execute();
    await rateWaitingAmounts(db, currency, rate);
    await audit({
      subject: 'exchange_rate',
      subjectId: currency,
      subjectName: currency,
      before: before && { rate: before.rate },
      after: { rate },
    });
  }
}

export const rateRegister: OpenRegister<Quote, Quote> = ({ company }) => {
  const quotes = new Map(Object.entries(company.rates).map(([currency, rate]) => [currency, { currency, rate }]));
  return {
    save,
    load: () => Promise.resolve(),
    find: ({ currency }) => quotes.get(currency) ?? null,
    propose(before, after) {
      if (after.currency === company.currency)
        return invalid('currency', `${after.currency} is the company’s own currency`);
      quotes.set(after.currency, after);
      return { ok: true, before, after };
    },
  };
};

export async function setRate(administration: Administration, currency: string, rate: Decimal): Promise<ExchangeRate> {
  const { rates, now } = administration.company;
  const former = rates[currency];
  await saveOne(administration, rateRegister, former ? { currency, rate: former } : null, { currency, rate });
  return { currency, rate, updatedAt: toTimestamp(now) };
}
