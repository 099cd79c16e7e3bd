import { Home, RemarkInput, RequestDetail, RequestInput, RequestPage, RequestQuery } from '@countersign/core';
import { departmentBudget } from '../budgets/standing';
import { countUnread } from '../notifications/inbox';
import { ById } from '../platform/http/params';
import type { Http } from '../platform/http/server';
import type { Services } from '../services';
import { submitRequest } from './act';
import { detailOf } from './changing';
import { comment } from './commenting';
import { FingerprintedHeaders, IdempotencyHeader, onceOf } from './idempotency';
import { listRequests } from './listing';
import { loadVisible } from './loading';
import { countWaiting } from './waiting-counts';

const RECENT_REQUESTS = 5;

export function requestRoutes(app: Http, services: Services): void {
  const { db } = services;

  app.get('/home', { schema: { response: { 200: Home } } }, async ({ caller }) => ({
    ...(await countWaiting(db, caller)),
    recent: (await listRequests(db, caller, { mine: true, limit: RECENT_REQUESTS })).items,
    unread: await countUnread(db, caller.person.id),
    budget: await departmentBudget(db, caller),
  }));

  app.get('/requests', { schema: { querystring: RequestQuery, response: { 200: RequestPage } } }, ({ caller, query }) =>
    listRequests(db, caller, query),
  );

  app.get('/requests/:id', { schema: { params: ById, response: { 200: RequestDetail } } }, async ({ caller, params }) =>
    detailOf(db, await loadVisible(db, caller, params.id)),
  );

  app.post(
    '/requests',
    { schema: { headers: IdempotencyHeader, body: RequestInput, response: { 200: RequestDetail } } },
    ({ caller, body, headers }) => submitRequest(services, caller, body, headers['idempotency-key']),
  );

  app.post(
    '/requests/:id/comments',
    { schema: { params: ById, headers: FingerprintedHeaders, body: RemarkInput, response: { 200: RequestDetail } } },
    ({ caller, params, body, headers }) =>
      comment(services, caller, { requestId: params.id, text: body.text, ...onceOf(headers, `${params.id}/comments`) }),
  );
}
