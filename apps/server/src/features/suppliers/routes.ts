import {
  checkMayRead,
  countedPageOf,
  Supplier,
  SupplierChange,
  SupplierInput,
  SupplierQuery,
  SupplierScores,
} from '@countersign/core';
import { IdempotencyHeader } from '../../company/idempotency';
import { loadSuppliers } from '../../company/suppliers';
import { ById } from '../../platform/http/params';
import { enforce, found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import type { Services } from '../../purchases/services';
import { addOnce } from '../administration/add-once';
import { administer } from '../administration/administer';
import { listSuppliers } from './list';
import { changeSupplier, createSupplier } from './save';
import { scoresOf } from './scores';

export function supplierRoutes(app: Http, services: Services): void {
  const { db } = services;
  const response = { 200: Supplier };

  app.get(
    '/suppliers',
    { schema: { querystring: SupplierQuery, response: { 200: countedPageOf(Supplier) } } },
    ({ query }) => listSuppliers(db, query),
  );

  app.get('/suppliers/:id', { schema: { params: ById, response } }, async ({ params }) =>
    found((await loadSuppliers(db, [params.id]))[0]),
  );

  app.get(
    '/suppliers/:id/scores',
    { schema: { params: ById, response: { 200: SupplierScores } } },
    async ({ caller, params }) => {
      enforce(checkMayRead(caller.person, ['admin', 'finance']));
      return found(await scoresOf(db, params.id));
    },
  );

  app.post('/suppliers', { schema: { headers: IdempotencyHeader, body: SupplierInput, response } }, (call) =>
    administer(services, call.caller, (administration) =>
      addOnce(db, call, {
        operation: 'add supplier',
        add: () => createSupplier(administration, call.body),
        find: async (id) => (await loadSuppliers(db, [id]))[0],
      }),
    ),
  );

  app.patch(
    '/suppliers/:id',
    { schema: { params: ById, body: SupplierChange, response } },
    ({ caller, params, body }) =>
      administer(services, caller, (administration) => changeSupplier(administration, params.id, body)),
  );
}
