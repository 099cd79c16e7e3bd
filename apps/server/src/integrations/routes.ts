import { ApiKey, ApiKeyInput, checkAdministrator, NewApiKey, pageOf } from '@countersign/core';
import { ById } from '../platform/http/params';
import { enforce } from '../platform/http/refused';
import type { Http } from '../platform/http/server';
import type { Services } from '../services';
import { createApiKey, listApiKeys, revokeApiKey } from './api-keys';

export function integrationRoutes(app: Http, services: Services): void {
  const { db } = services;

  app.addHook('preHandler', ({ caller }, _, done) => {
    enforce(checkAdministrator(caller.person));
    done();
  });

  app.get('/api-keys', { schema: { response: { 200: pageOf(ApiKey) } } }, async () => ({
    items: await listApiKeys(db),
    nextCursor: null,
  }));

  app.post('/api-keys', { schema: { body: ApiKeyInput, response: { 200: NewApiKey } } }, ({ caller, body }) =>
    createApiKey(services, caller, body.name),
  );

  app.delete('/api-keys/:id', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await revokeApiKey(services, caller, params.id);
    return reply.code(204).send();
  });
}
