import {
  decisionAction,
  DecisionInput,
  NewCommentInput,
  RequestDetail,
  RequestInput,
  RequestPage,
  RequestQuery,
} from '@countersign/core';
import { lookUpCostCentre } from '../../company/cost-centres';
import { FingerprintedHeaders, IdempotencyHeader, onceOf } from '../../company/idempotency';
import { ById } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import {
  actionRouter,
  CommentBody,
  onRequest,
  version,
  versionAndWarnings,
} from '../../purchases/actions/action-route';
import { submitRequest } from '../../purchases/actions/save-new-request';
import { detailOf } from '../../purchases/actions/transactions';
import { listRequests } from '../../purchases/listing/list-requests';
import type { Services } from '../../purchases/services';
import { loadVisible } from '../../purchases/store/load-purchase';
import { comment } from './comments';

export function requestRoutes(app: Http, services: Services): void {
  const { db } = services;
  const route = actionRouter(app, services);

  app.get('/requests', { schema: { querystring: RequestQuery, response: { 200: RequestPage } } }, ({ caller, query }) =>
    listRequests(db, caller, query),
  );

  app.get('/requests/:id', { schema: { params: ById, response: { 200: RequestDetail } } }, async ({ caller, params }) =>
    detailOf(services, await loadVisible(db, caller, params.id)),
  );

  app.post(
    '/requests',
    { schema: { headers: IdempotencyHeader, body: RequestInput, response: { 200: RequestDetail } } },
    ({ caller, body, headers }) => submitRequest(services, caller, body, headers['idempotency-key']),
  );

  route('PUT', '', RequestInput.safeExtend(version), async (input) => ({
    name: 'edit',
    input: { ...input, costCentres: await lookUpCostCentre(db, input.costCentre) },
  }));
  route('POST', '/cancel', CommentBody, onRequest('cancel'));
  route('POST', '/decisions', DecisionInput.extend(versionAndWarnings), (input, _, request) => ({
    name: decisionAction(request, input.outcome),
    input,
  }));

  app.post(
    '/requests/:id/comments',
    {
      schema: { params: ById, headers: FingerprintedHeaders, body: NewCommentInput, response: { 200: RequestDetail } },
    },
    ({ caller, params, body, headers }) =>
      comment(services, caller, { requestId: params.id, text: body.text, ...onceOf(headers, `${params.id}/comments`) }),
  );
}
