import * as core from '@countersign/core';
import type { Caller } from '../../company/caller';
import { IdempotencyHeader } from '../../company/idempotency';
import { Refused } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { translatorFor } from '../../platform/messages';
import { actOnEach } from '../../purchases/actions/act-on-each';
import { actionRouter, onRequest, version } from '../../purchases/actions/action-route';
import { act } from '../../purchases/actions/run-action';
import type { Services } from '../../purchases/services';
import { listWaitingEvaluations } from './list';

async function evaluateTogether(
  services: Services,
  caller: Caller,
  { requests, ...input }: core.EvaluationsInput,
  batchKey: string | undefined,
): Promise<core.EvaluationsResult> {
  const t = translatorFor(caller);
  if (!core.holds(caller.person, 'buyer')) throw new Refused(core.refuse('not_allowed'));
  const { done, refused } = await actOnEach(t, requests, batchKey, async ({ requestId, ...body }, key) => {
    const operation = `${requestId}/evaluations/${body.version}`;
    await act(services, caller, { requestId, key, operation, body, intent: () => ({ name: 'evaluate', input }) });
    return { requestId };
  });
  return { evaluated: done, refused };
}

export function evaluationRoutes(app: Http, services: Services): void {
  const route = actionRouter(app, services);

  route('POST', '/evaluation', core.EvaluationInput.extend(version), onRequest('evaluate'));

  app.get(
    '/evaluations/waiting',
    { schema: { querystring: core.WaitingEvaluationQuery, response: { 200: core.pageOf(core.WaitingEvaluation) } } },
    ({ caller, query }) => listWaitingEvaluations(services.db, caller, query),
  );

  app.post(
    '/evaluations',
    { schema: { headers: IdempotencyHeader, body: core.EvaluationsInput, response: { 200: core.EvaluationsResult } } },
    ({ caller, body, headers }) => evaluateTogether(services, caller, body, headers['idempotency-key']),
  );
}
