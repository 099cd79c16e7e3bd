import {
  checkMayRead,
  countedPageOf,
  ReviewRuleChange,
  ReviewRuleInput,
  ReviewRuleQuery,
  ReviewRuleView,
} from '@countersign/core';
import { IdempotencyHeader } from '../../company/idempotency';
import { ById } from '../../platform/http/params';
import { enforce, found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { addOnce } from '../administration/add-once';
import { administer } from '../administration/administer';
import { findRule, listRules } from './list-rules';
import { changeRule, createRule, removeRule } from './save-rule';

export function reviewRuleRoutes(app: Http, services: Services): void {
  const { db } = services;
  const response = { 200: ReviewRuleView };

  app.get(
    '/review-rules',
    { schema: { querystring: ReviewRuleQuery, response: { 200: countedPageOf(ReviewRuleView) } } },
    ({ caller, query }) => {
      enforce(checkMayRead(caller.person, ['admin']));
      return listRules(db, caller.company, query);
    },
  );

  app.get('/review-rules/:id', { schema: { params: ById, response } }, async ({ caller, params }) => {
    enforce(checkMayRead(caller.person, ['admin']));
    return found(await findRule(db, caller.company, params.id));
  });

  app.post('/review-rules', { schema: { headers: IdempotencyHeader, body: ReviewRuleInput, response } }, (call) =>
    administer(services, call.caller, (administration) =>
      addOnce(db, call, {
        operation: 'add review rule',
        add: () => createRule(administration, call.body),
        find: (id) => findRule(db, administration.company, id),
      }),
    ),
  );

  app.patch(
    '/review-rules/:id',
    { schema: { params: ById, body: ReviewRuleChange, response } },
    ({ caller, params, body }) =>
      administer(services, caller, (administration) => changeRule(administration, params.id, body)),
  );

  app.delete('/review-rules/:id', { schema: { params: ById } }, async ({ caller, params }, reply) => {
    await administer(services, caller, (administration) => removeRule(administration, params.id));
    return reply.code(204).send();
  });
}
