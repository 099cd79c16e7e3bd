import * as core from '@countersign/core';
import { administratorsOnly } from '../../company/administrators-only';
import { IdempotencyHeader } from '../../company/idempotency';
import { onePage } from '../../platform/http/paging';
import { ById } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { createApiKey, listApiKeys, resumeApiKey, revokeApiKey } from './api-keys';

export function apiKeyRoutes(app: Http, services: Services): void {
  administratorsOnly(app);

  app.get('/api-keys', { schema: { response: { 200: core.pageOf(core.ApiKey) } } }, async () =>
    onePage(await listApiKeys(services.db)),
  );

  app.post(
    '/api-keys',
    { schema: { headers: IdempotencyHeader, body: core.ApiKeyInput, response: { 200: core.NewApiKey } } },
    (call) => createApiKey(services, call, call.body),
  );

  app.delete('/api-keys/:id', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await revokeApiKey(services, caller, params.id);
    return reply.code(204).send();
  });

  app.post('/api-keys/:id/resume', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await resumeApiKey(services, caller, params.id);
    return reply.code(204).send();
  });
}
