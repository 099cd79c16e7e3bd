import * as core from '@countersign/core';
import { ById } from '../../platform/http/params';
import { enforce } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { translatorFor } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { administer } from '../administration/administer';
import { confirmMany, decideOne } from './decide';
import { enterOne } from './enter';
import { listAccounts } from './list';
import { accountView, supplierAccountViews } from './views';
import { accountSummary } from './waiting';

export function bankAccountRoutes(app: Http, services: Services): void {
  const { db } = services;
  const onSupplier = { params: ById, response: { 200: core.SupplierAccountView } };

  app.get(
    '/bank-accounts',
    { schema: { querystring: core.BankAccountQuery, response: { 200: core.countedPageOf(core.SupplierAccountView) } } },
    ({ caller, query }) => {
      enforce(core.checkMayRead(caller.person, core.CONFIRMING_ROLES));
      return listAccounts(db, caller, query);
    },
  );

  app.get('/bank-accounts/summary', { schema: { response: { 200: core.BankAccountSummary } } }, ({ caller }) => {
    enforce(core.checkMayRead(caller.person, core.CONFIRMING_ROLES));
    return accountSummary(db, caller);
  });

  app.post(
    '/bank-accounts/confirm',
    { schema: { body: core.ConfirmAccountsInput, response: { 200: core.ConfirmedAccounts } } },
    ({ caller, body }) =>
      administer(
        services,
        caller,
        (work) => confirmMany(work, body.accountIds, translatorFor(caller)),
        core.checkMayConfirmBankAccounts,
      ),
  );

  app.get(
    '/suppliers/:id/bank-account',
    { schema: { params: ById, response: { 200: core.SupplierAccounts } } },
    ({ caller, params }) => {
      enforce(core.checkMayRead(caller.person, core.BANK_ACCOUNT_ROLES));
      return supplierAccountViews(db, caller, params.id);
    },
  );

  app.put(
    '/suppliers/:id/bank-account',
    { schema: { ...onSupplier, body: core.SupplierAccountInput } },
    ({ caller, params, body }) =>
      administer(services, caller, (work) => enterOne(work, params.id, body), core.checkMayEnterBankAccounts).then(
        (account) => accountView(db, caller, account),
      ),
  );

  app.delete(
    '/suppliers/:id/bank-account',
    { schema: { params: ById, querystring: core.RemoveAccountQuery } },
    async ({ caller, params, query }, reply) => {
      await administer(
        services,
        caller,
        (work) => decideOne(work, params.id, 'removed', (context) => core.removeAccount(context, query.accountId)),
        core.checkMayEnterBankAccounts,
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/suppliers/:id/bank-account/confirm',
    { schema: { ...onSupplier, body: core.SeenAccount } },
    ({ caller, params, body }) =>
      administer(
        services,
        caller,
        (work) => decideOne(work, params.id, 'confirmed', (context) => core.confirmAccount(context, body)),
        core.checkMayConfirmBankAccounts,
      ).then((account) => accountView(db, caller, account)),
  );

  app.post(
    '/suppliers/:id/bank-account/refuse',
    { schema: { ...onSupplier, body: core.AccountRefusalInput } },
    ({ caller, params, body }) =>
      administer(
        services,
        caller,
        (work) => decideOne(work, params.id, 'refused', (context) => core.refuseAccount(context, body)),
        core.checkMayConfirmBankAccounts,
      ).then((account) => accountView(db, caller, account)),
  );
}
