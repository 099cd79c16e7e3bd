import * as core from '@countersign/core';
import { IdempotencyHeader } from '../../company/idempotency';
import type { Http } from '../../platform/http/server';
import { actionRouter, CommentBody, onItem, onRequest, version } from '../../purchases/actions/action-route';
import type { Services } from '../../purchases/services';
import { recordPaymentRun } from './payment-run';

export function paymentRoutes(app: Http, services: Services): void {
  const route = actionRouter(app, services);

  route('POST', '/payments', core.PaymentInput.extend(version), onRequest('record_payment'));
  route('POST', '/payments/:itemId/void', CommentBody, onItem('void_payment'));

  app.post(
    '/payment-runs',
    { schema: { headers: IdempotencyHeader, body: core.PaymentRunInput, response: { 200: core.PaymentRunResult } } },
    ({ caller, body, headers }) => recordPaymentRun(services, caller, body, headers['idempotency-key']),
  );
}
