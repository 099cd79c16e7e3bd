import {
  BudgetCopyInput,
  BudgetsCopied,
  CostCentre,
  CostCentreChange,
  CostCentreInput,
  CostCentreQuery,
  countedPageOf,
  ListedCostCentre,
  YearQuery,
} from '@countersign/core';
import { IdempotencyHeader } from '../../company/idempotency';
import { ById } from '../../platform/http/params';
import { enforce, found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { addOnce } from '../administration/add-once';
import { administer } from '../administration/administer';
import { copyBudgets } from './budgets';
import { checkCodeChange } from './code-change';
import { findCostCentre, listCostCentres } from './list';
import { changeCostCentre, createCostCentre } from './save';

export function costCentreRoutes(app: Http, services: Services): void {
  const response = { 200: CostCentre };

  app.get(
    '/cost-centres',
    { schema: { querystring: CostCentreQuery, response: { 200: countedPageOf(ListedCostCentre) } } },
    ({ caller, query }) => listCostCentres(services.db, caller, query),
  );

  app.get(
    '/cost-centres/:id',
    { schema: { params: ById, querystring: YearQuery, response } },
    async ({ caller, params, query }) => found(await findCostCentre(services.db, caller, params.id, query.year)),
  );

  app.post('/cost-centres', { schema: { headers: IdempotencyHeader, body: CostCentreInput, response } }, (call) =>
    administer(services, call.caller, (administration) =>
      addOnce(services.db, call, {
        operation: 'add cost centre',
        add: () => createCostCentre(administration, call.body),
        find: (id) => findCostCentre(services.db, call.caller, id, call.body.year),
      }),
    ),
  );

  app.patch(
    '/cost-centres/:id',
    { schema: { params: ById, body: CostCentreChange, response } },
    ({ caller, params, body }) =>
      administer(services, caller, async (administration) => {
        if (body.code) enforce(await checkCodeChange(services.db, params.id, body.code));
        return changeCostCentre(administration, params.id, body);
      }),
  );

  app.post(
    '/budgets/copy',
    { schema: { body: BudgetCopyInput, response: { 200: BudgetsCopied } } },
    ({ caller, body }) => administer(services, caller, (administration) => copyBudgets(administration, body)),
  );
}
