import * as core from '@countersign/core';
import { loadSuppliers } from '../../company/suppliers';
import { ById } from '../../platform/http/params';
import { enforce, found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import {
  actionRouter,
  CommentBody,
  onItem,
  onRequest,
  version,
  versionAndWarnings,
} from '../../purchases/actions/action-route';
import type { Services } from '../../purchases/services';
import { administer } from '../administration/administer';
import { lastCodingOfSupplier } from '../coding/last-coding';
import { similarInvoices } from './find-similar-invoices';
import { holdSupplier, releaseSupplier } from './supplier-hold';

export function invoiceRoutes(app: Http, services: Services): void {
  const route = actionRouter(app, services);

  route('POST', '/invoices', core.InvoiceInput.extend(version), async (input, _, request) => ({
    name: 'record_invoice',
    input: {
      ...input,
      similar: await similarInvoices(services.db, request, input.invoiceNumber),
      ofSupplier: await lastCodingOfSupplier(services.db, request),
    },
  }));
  route('POST', '/invoices/:itemId/void', CommentBody, onItem('void_invoice'));
  route('POST', '/invoices/:itemId/hold', CommentBody, onItem('hold_invoice'));
  route('POST', '/invoices/:itemId/release', CommentBody, onItem('release_invoice'));
  route('POST', '/close-finance', CommentBody, onRequest('close_finance'));

  route('POST', '/accept-overrun', core.AcceptanceInput.extend(versionAndWarnings), (input) => ({
    name: core.SIGNINGS[input.kind].action,
    input,
  }));
  route('POST', '/ask-approver', CommentBody, onRequest('ask_approver'));
  route('POST', '/withdraw-ask', CommentBody, onRequest('withdraw_ask'));
  route('POST', '/decline-ask', CommentBody.extend(versionAndWarnings), onRequest('decline_ask'));

  const reading = { params: ById, response: { 200: core.SupplierHold } };
  app.get('/suppliers/:id/hold', { schema: reading }, async ({ caller, params }) => {
    enforce(core.checkMayRead(caller.person, core.REPORT_ROLES));
    return found((await loadSuppliers(services.db, [params.id]))[0]);
  });

  const schema = { ...reading, body: core.CommentInput };
  for (const [path, change] of Object.entries({ hold: holdSupplier, release: releaseSupplier }))
    app.post(`/suppliers/:id/${path}`, { schema }, ({ caller, params, body }) =>
      administer(
        services,
        caller,
        (administration) => change(administration, params.id, body),
        core.checkMayHoldSupplier,
      ),
    );
}
