import * as core from '@countersign/core';
import type { Caller } from '../../company/caller';
import { ById } from '../../platform/http/params';
import { enforce, found } from '../../platform/http/refused';
import type { Http } from '../../platform/http/server';
import { translatorFor } from '../../platform/messages';
import { actionRouter, CommentBody, onItem, onRequest, version } from '../../purchases/actions/action-route';
import type { Services } from '../../purchases/services';
import { loadForGoodsIn } from '../../purchases/store/load-purchase';
import { listExpectedDeliveries } from './list';

const checkGoodsIn = ({ person }: Caller) => (core.seesGoodsIn(person) ? undefined : core.refuse('not_allowed'));

export function goodsInRoutes(app: Http, services: Services): void {
  const { db } = services;

  app.get(
    '/expected-deliveries',
    { schema: { querystring: core.ExpectedDeliveryQuery, response: { 200: core.pageOf(core.ExpectedDelivery) } } },
    ({ caller, query }) => {
      enforce(checkGoodsIn(caller));
      return listExpectedDeliveries(db, caller, query);
    },
  );

  app.get(
    '/expected-deliveries/:id',
    { schema: { params: ById, response: { 200: core.ExpectedDelivery } } },
    async ({ caller, params }) => {
      enforce(checkGoodsIn(caller));
      const request = await loadForGoodsIn(db, caller, params.id);
      return core.expectedDelivery({
        ...found(core.isApproved(request.purchase) ? request : undefined),
        t: translatorFor(caller),
      });
    },
  );

  const route = actionRouter(app, services);
  const options = { openToReceivers: true };
  route('POST', '/deliveries', core.DeliveryInput.extend(version), onRequest('record_delivery'), options);
  route('POST', '/deliveries/:itemId/void', CommentBody, onItem('void_delivery'), options);
  route('POST', '/returns', core.ReturnInput.extend(version), onRequest('return_goods'), options);
  route('POST', '/returns/:itemId/void', CommentBody, onItem('void_return'), options);
}
