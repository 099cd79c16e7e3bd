import * as core from '@countersign/core';
import { ById, pathId } from '../platform/http/params';
import { enforce } from '../platform/http/refused';
import type { Http } from '../platform/http/server';
import { IdempotencyHeader } from '../requests/idempotency';
import type { Services } from '../services';
import { createApiKey, listApiKeys, resumeApiKey, revokeApiKey } from './api-keys';
import { listDeliveries, retry, sendTest } from './webhook-history';
import { createWebhook, deleteWebhook, listWebhooks, resumeWebhook } from './webhooks';

/** There are never more keys or webhooks than fit one page. */
const onePage = <Item>(items: Item[]): core.Page<Item> => ({ items, nextCursor: null });

export function integrationRoutes(app: Http, services: Services): void {
  const { db } = services;

  app.addHook('preHandler', ({ caller }, _, done) => {
    enforce(core.checkAdministrator(caller.person));
    done();
  });

  app.get('/api-keys', { schema: { response: { 200: core.pageOf(core.ApiKey) } } }, async () =>
    onePage(await listApiKeys(db)),
  );

  app.post(
    '/api-keys',
    { schema: { headers: IdempotencyHeader, body: core.ApiKeyInput, response: { 200: core.NewApiKey } } },
    (call) => createApiKey(services, call, call.body.name),
  );

  app.delete('/api-keys/:id', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await revokeApiKey(services, caller, params.id);
    return reply.code(204).send();
  });

  app.post('/api-keys/:id/resume', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await resumeApiKey(services, caller, params.id);
    return reply.code(204).send();
  });

  app.get('/webhooks', { schema: { response: { 200: core.pageOf(core.Webhook) } } }, async () =>
    onePage(await listWebhooks(services)),
  );

  app.post(
    '/webhooks',
    { schema: { headers: IdempotencyHeader, body: core.WebhookInput, response: { 200: core.NewWebhook } } },
    (call) => createWebhook(services, call, call.body.url),
  );

  app.delete('/webhooks/:id', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await deleteWebhook(services, caller, params.id);
    return reply.code(204).send();
  });

  app.post('/webhooks/:id/resume', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await resumeWebhook(services, caller, params.id);
    return reply.code(204).send();
  });

  app.post('/webhooks/:id/test', { schema: { params: ById, response: { 200: core.WebhookDelivery } } }, ({ params }) =>
    sendTest(services, params.id),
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
    ({ params, query }) => listDeliveries(db, params.id, query),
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
