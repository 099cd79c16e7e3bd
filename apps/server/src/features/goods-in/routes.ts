import * as core from '@countersign/core';
import type { Http } from '../../platform/http/server';
import { actionRouter, CommentBody, onItem, onRequest, version } from '../../purchases/actions/action-route';
import type { Services } from '../../purchases/services';

export function goodsInRoutes(app: Http, services: Services): void {
  const route = actionRouter(app, services);

  route('POST', '/deliveries', core.DeliveryInput.extend(version), onRequest('record_delivery'));
  route('POST', '/deliveries/:itemId/void', CommentBody, onItem('void_delivery'));
  route('POST', '/returns', core.ReturnInput.extend(version), onRequest('return_goods'));
  route('POST', '/returns/:itemId/void', CommentBody, onItem('void_return'));
}
