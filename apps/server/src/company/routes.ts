import {
  checkAdministrator,
  Company,
  CompanyChange,
  CompanySummary,
  countedPageOf,
  CurrencyParameter,
  ExchangeRate,
  Installation,
  MailHealth,
  RateChange,
  RateQuery,
  refuse,
  RestoreNotice,
} from '@countersign/core';
import { enforce, found } from '../platform/http/refused';
import type { Http } from '../platform/http/server';
import type { Services } from '../services';
import { administer } from './administration';
import { removeRate, setRate } from './exchange-rates';
import { loadLogo, readLogo } from './logo';
import { sendTestMail } from './mail-health';
import { changePolicy } from './policy';
import { listRates } from './rate-listing';
import { dismissRestoreNotice, readRestoreNotice } from './restore-notice';
import { companyName } from './standing';
import { summarise } from './summary';

export function installationRoutes(app: Http, { db, publicUrl }: Services): void {
  app.get('/installation', { schema: { response: { 200: Installation } } }, async () => ({
    product: 'countersign' as const,
    company: (await companyName(db)) ?? null,
    url: publicUrl,
  }));
}

export function companyRoutes(app: Http, services: Services): void {
  app.get('/company', { schema: { response: { 200: Company } } }, ({ caller }) => caller.company);

  app.patch('/company', { schema: { body: CompanyChange, response: { 200: Company } } }, async ({ caller, body }) => {
    enforce(checkAdministrator(caller.person));
    const logo = typeof body.logo === 'string' ? await readLogo(body.logo) : body.logo;
    return administer(services, caller, (administration) => changePolicy(administration, { ...body, logo }));
  });

  app.get('/company/logo', async (_, reply) => {
    const { mimeType, content } = found(await loadLogo(services.db));
    return reply.type(mimeType).header('content-security-policy', "sandbox; default-src 'none'").send(content);
  });

  app.get('/company/summary', { schema: { response: { 200: CompanySummary } } }, ({ caller }) => {
    enforce(checkAdministrator(caller.person));
    return summarise(services, caller.company);
  });

  app.get('/company/restore-notice', { schema: { response: { 200: RestoreNotice } } }, () =>
    readRestoreNotice(services.db),
  );

  app.delete('/company/restore-notice', async ({ caller }, reply) => {
    await administer(services, caller, dismissRestoreNotice);
    return reply.code(204).send();
  });

  app.post('/company/test-mail', { schema: { response: { 200: MailHealth } } }, ({ caller }) => {
    enforce(checkAdministrator(caller.person));
    return sendTestMail(services, caller);
  });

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
