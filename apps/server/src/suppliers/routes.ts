import { pageOf, Supplier, SupplierChange, SupplierInput, SupplierQuery } from '@countersign/core';
import { administer } from '../company/administration';
import { listed, toListedPage } from '../company/records';
import { ById } from '../platform/http/params';
import { found } from '../platform/http/refused';
import type { Http } from '../platform/http/server';
import type { Services } from '../services';
import { changeSupplier, createSupplier } from './saving';
import { loadSuppliers, toSupplier } from './suppliers';

export function supplierRoutes(app: Http, services: Services): void {
  const { db } = services;
  const response = { 200: Supplier };

  app.get(
    '/suppliers',
    { schema: { querystring: SupplierQuery, response: { 200: pageOf(Supplier) } } },
    async ({ query }) =>
      toListedPage(
        await db.query.selectFrom('suppliers').selectAll().$call(listed(query)).execute(),
        query,
        toSupplier,
      ),
  );

  app.get('/suppliers/:id', { schema: { params: ById, response } }, async ({ params }) =>
    found((await loadSuppliers(db, [params.id]))[0]),
  );

  app.post('/suppliers', { schema: { body: SupplierInput, response } }, ({ caller, body }) =>
    administer(services, caller, (administration) => createSupplier(administration, body)),
  );

  app.patch(
    '/suppliers/:id',
    { schema: { params: ById, body: SupplierChange, response } },
    ({ caller, params, body }) =>
      administer(services, caller, (administration) => changeSupplier(administration, params.id, body)),
  );
}
