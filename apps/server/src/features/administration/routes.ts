import {
  BANK_ACCOUNT_ROLES,
  checkAdministrator,
  Company,
  CompanyChange,
  Installation,
  MailHealth,
  mayRead,
  RestoreNotice,
} from '@countersign/core';
import { ownAccountOf } from '../../company/bank-accounts';
import { loadLogo, readLogo } from '../../company/logo';
import { sendTestMail } from '../../company/mail-health';
import { companyName } from '../../company/snapshot';
import { enforce, found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { administer } from './administer';
import { changePolicy, settingsOf } from './policy';
import { dismissRestoreNotice, readRestoreNotice } from './restore-notice';

export function installationRoutes(app: Http, { db, publicUrl }: Services): void {
  app.get('/installation', { schema: { response: { 200: Installation } } }, async () => ({
    product: 'countersign' as const,
    company: (await companyName(db)) ?? null,
    url: publicUrl,
  }));
}

export function companyRoutes(app: Http, services: Services): void {
  app.get('/company', { schema: { response: { 200: Company } } }, ({ caller: { person, company } }) => ({
    ...settingsOf(company),
    bankAccount: mayRead(person, BANK_ACCOUNT_ROLES) ? ownAccountOf(company) : null,
  }));

  app.patch('/company', { schema: { body: CompanyChange, response: { 200: Company } } }, async ({ caller, body }) => {
    enforce(checkAdministrator(caller.person));
    const logo = typeof body.logo === 'string' ? await readLogo(body.logo) : body.logo;
    return administer(services, caller, (administration) => changePolicy(administration, { ...body, logo }));
  });

  app.get('/company/logo', async (_, reply) => {
    const { mimeType, content } = found(await loadLogo(services.db));
    return reply.type(mimeType).header('content-security-policy', "sandbox; default-src 'none'").send(content);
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
}
