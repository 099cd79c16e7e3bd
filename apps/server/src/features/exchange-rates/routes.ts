import { countedPageOf, CurrencyParameter, ExchangeRate, RateChange, RateQuery, refuse } from '@countersign/core';
import { enforce } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { administer } from '../administration/administer';
import { listRates } from './list';
import { removeRate, setRate } from './save';

export function exchangeRateRoutes(app: Http, services: Services): void {
  app.get(
    '/exchange-rates',
    { schema: { querystring: RateQuery, response: { 200: countedPageOf(ExchangeRate) } } },
    ({ query }) => listRates(services.db, query),
  );

  app.put(
    '/exchange-rates/:currency',
    { schema: { params: CurrencyParameter, body: RateChange, response: { 200: ExchangeRate } } },
    ({ caller, params, body }) =>
      administer(services, caller, (administration) => {
        const stored = administration.company.rates[params.currency] ?? null;
        if (body.replaces !== undefined && body.replaces !== stored) enforce(refuse('stale_version'));
        return setRate(administration, params.currency, body.rate);
      }),
  );

  app.delete(
    '/exchange-rates/:currency',
    { schema: { params: CurrencyParameter } },
    async ({ caller, params }, reply) => {
      await administer(services, caller, (administration) => removeRate(administration, params.currency));
      return reply.code(204).send();
    },
  );
}
