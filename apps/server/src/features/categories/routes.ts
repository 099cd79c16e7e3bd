import { Category, CategoryChange, CategoryInput, CategoryQuery, countedPageOf } from '@countersign/core';
import { IdempotencyHeader } from '../../company/idempotency';
import { ById } from '../../platform/http/params';
import { found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { addOnce } from '../administration/add-once';
import { administer } from '../administration/administer';
import { listCategories } from './list';
import { changeCategory, createCategory } from './save';

export function categoryRoutes(app: Http, services: Services): void {
  const { db } = services;
  const response = { 200: Category };

  app.get(
    '/categories',
    { schema: { querystring: CategoryQuery, response: { 200: countedPageOf(Category) } } },
    ({ query }) => listCategories(db, query),
  );

  app.get('/categories/:id', { schema: { params: ById, response } }, ({ caller, params }) =>
    found(caller.company.categories.get(params.id)),
  );

  app.post('/categories', { schema: { headers: IdempotencyHeader, body: CategoryInput, response } }, (call) =>
    administer(services, call.caller, (administration) =>
      addOnce(db, call, {
        operation: 'add category',
        add: () => createCategory(administration, call.body),
        find: (id) => administration.company.categories.get(id),
      }),
    ),
  );

  app.patch(
    '/categories/:id',
    { schema: { params: ById, body: CategoryChange, response } },
    ({ caller, params, body }) =>
      administer(services, caller, (administration) => changeCategory(administration, params.id, body)),
  );
}
