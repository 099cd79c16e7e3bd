import * as core from '@countersign/core';
import { administratorsOnly } from '../../company/administrators-only';
import { IdempotencyHeader } from '../../company/idempotency';
import { onePage } from '../../platform/http/paging';
import { ById, pathId } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import { translatorFor } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { listDeliveries, retry, sendTest } from './history';
import { createWebhook, deleteWebhook, listWebhooks, resumeWebhook, webhookSeenBy } from './webhooks';

export function webhookRoutes(app: Http, services: Services): void {
  const { db } = services;

  administratorsOnly(app);

  app.get('/webhooks', { schema: { response: { 200: core.pageOf(core.Webhook) } } }, async ({ caller }) =>
    onePage(
      (await listWebhooks(translatorFor(caller), services)).map((webhook) => webhookSeenBy(caller.person, webhook)),
    ),
  );

  app.post(
    '/webhooks',
    { schema: { headers: IdempotencyHeader, body: core.WebhookInput, response: { 200: core.NewWebhook } } },
    (call) => createWebhook(translatorFor(call.caller), services, call, call.body.url),
  );

  app.delete('/webhooks/:id', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await deleteWebhook(services, caller, params.id);
    return reply.code(204).send();
  });

  app.post('/webhooks/:id/resume', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await resumeWebhook(services, caller, params.id);
    return reply.code(204).send();
  });

  app.post(
    '/webhooks/:id/test',
    { schema: { params: ById, response: { 200: core.WebhookDelivery } } },
    ({ caller, params }) => sendTest(translatorFor(caller), services, params.id),
  );

  app.get(
    '/webhooks/:id/deliveries',
    {
      schema: {
        params: ById,
        querystring: core.WebhookDeliveryQuery,
        response: { 200: core.pageOf(core.WebhookDelivery) },
      },
    },
    ({ caller, params, query }) => listDeliveries(translatorFor(caller), db, params.id, query),
  );

  app.post('/webhooks/:id/retry', { schema: { params: ById } }, async ({ params }, reply) => {
    await retry(services, params.id);
    return reply.code(204).send();
  });

  app.post(
    '/webhooks/:id/deliveries/:deliveryId/retry',
    { schema: { params: ById.extend({ deliveryId: pathId }) } },
    async ({ params }, reply) => {
      await retry(services, params.id, params.deliveryId);
      return reply.code(204).send();
    },
  );
}
