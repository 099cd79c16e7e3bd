import {
  Company,
  CompanyChange,
  CurrencyParameter,
  ExchangeRate,
  Installation,
  pageOf,
  PageQuery,
  RateInput,
} from '@countersign/core';
import type { Http } from '../platform/http/server';
import type { Services } from '../services';
import { administer } from './administration';
import { listRates, setRate } from './exchange-rates';
import { changePolicy } from './policy';
import { companyName } from './standing';

export function installationRoutes(app: Http, { db, publicUrl }: Services): void {
  app.get('/health', async () => ({ status: 'ok', setUp: (await companyName(db)) !== undefined }));

  app.get('/installation', { schema: { response: { 200: Installation } } }, async () => ({
    product: 'countersign' as const,
    company: (await companyName(db)) ?? null,
    url: publicUrl,
  }));
}

export function companyRoutes(app: Http, services: Services): void {
  app.get('/company', { schema: { response: { 200: Company } } }, ({ caller }) => caller.company);

  app.patch('/company', { schema: { body: CompanyChange, response: { 200: Company } } }, ({ caller, body }) =>
    administer(services, caller, (administration) => changePolicy(administration, body)),
  );

  app.get(
    '/exchange-rates',
    { schema: { querystring: PageQuery, response: { 200: pageOf(ExchangeRate) } } },
    ({ query }) => listRates(services.db, query),
  );

  app.put(
    '/exchange-rates/:currency',
    { schema: { params: CurrencyParameter, body: RateInput, response: { 200: ExchangeRate } } },
    ({ caller, params, body }) =>
      administer(services, caller, (administration) => setRate(administration, params.currency, body.rate)),
  );
}
