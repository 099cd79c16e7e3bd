import { CostCentre, CostCentreChange, CostCentreInput, CostCentreQuery, pageOf, seesBudgets } from '@countersign/core';
import { ById } from '../platform/http/params';
import type { Http } from '../platform/http/server';
import type { Services } from '../services';
import { administer } from './administration';
import { changeCostCentre, createCostCentre, listCostCentres } from './cost-centres';

export function costCentreRoutes(app: Http, services: Services): void {
  const response = { 200: CostCentre };

  app.get(
    '/cost-centres',
    { schema: { querystring: CostCentreQuery, response: { 200: pageOf(CostCentre) } } },
    async ({ caller, query }) => {
      const page = await listCostCentres(services.db, caller.company, query);
      return seesBudgets(caller.person)
        ? page
        : { ...page, items: page.items.map((item) => ({ ...item, budget: null })) };
    },
  );

  app.post('/cost-centres', { schema: { body: CostCentreInput, response } }, ({ caller, body }) =>
    administer(services, caller, (administration) => createCostCentre(administration, body)),
  );

  app.patch(
    '/cost-centres/:id',
    { schema: { params: ById, body: CostCentreChange, response } },
    ({ caller, params, body }) =>
      administer(services, caller, (administration) => changeCostCentre(administration, params.id, body)),
  );
}
