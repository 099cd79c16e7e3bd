import * as core from '@countersign/core';
import { ById } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import { actionRouter, CommentBody, onItem, onRequest, version } from '../../purchases/actions/action-route';
import type { Services } from '../../purchases/services';
import { loadVisible } from '../../purchases/store/load-purchase';
import { drawContent } from '../documents/pdf-jobs';
import { sendPdf } from '../documents/send-pdf';
import { readOrder } from './load-order';
import { orderDocument } from './order-pdf';
import { orderMailing } from './send-order';

export function orderRoutes(app: Http, services: Services): void {
  const route = actionRouter(app, services);
  const OrderBody = core.OrderInput.extend(version);

  route('POST', '/send-order', OrderBody, onRequest('send_order'), orderMailing(app, services));
  route('POST', '/mark-ordered', OrderBody, onRequest('mark_ordered'));
  route('PATCH', '/order', OrderBody, onRequest('update_order'));

  route('POST', '/deliveries', core.DeliveryInput.extend(version), onRequest('record_delivery'));
  route('POST', '/deliveries/:itemId/void', CommentBody, onItem('void_delivery'));

  route('POST', '/evaluation', core.EvaluationInput.extend(version), onRequest('evaluate'));

  app.get('/requests/:id/order.pdf', { schema: { params: ById } }, ({ caller, params }, reply) =>
    sendPdf(services, reply, drawContent, async () => {
      const order = await readOrder(services.db, await loadVisible(services.db, caller, params.id));
      return orderDocument(order, caller.company.now);
    }),
  );
}
