import * as core from '@countersign/core';
import { ById } from '../../platform/http/params';
import type { Http } from '../../platform/http/server';
import {
  actionRouter,
  CommentBody,
  onRequest,
  version,
  versionAndWarnings,
} from '../../purchases/actions/action-route';
import { prepareLinking } from '../../purchases/actions/linking';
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

  route('POST', '/send-order', OrderBody, onRequest('send_order'), { followUp: orderMailing(app, services) });
  route('POST', '/mark-ordered', OrderBody, onRequest('mark_ordered'));
  route('PATCH', '/order', OrderBody, onRequest('update_order'));
  route('POST', '/confirm-order', core.ConfirmationInput.extend(version), onRequest('confirm_order'));

  route('POST', '/change-order', core.OrderChangeInput.extend(version), onRequest('change_order'));
  route('POST', '/withdraw-change', CommentBody, onRequest('withdraw_change'));
  route('POST', '/decide-change', core.ChangeDecisionInput.extend(versionAndWarnings), (input) => ({
    name: input.outcome === 'approved' ? 'approve_change' : 'reject_change',
    input,
  }));
  route('POST', '/end-order', core.EndOrderInput.extend(version), onRequest('end_order'));
  route(
    'POST',
    '/reorder',
    core.Versioned,
    async (_input, _, request) => ({ name: 'reorder', input: await prepareLinking(services.db, request, 1) }),
    { startsRequests: true },
  );

  route('POST', '/evaluation', core.EvaluationInput.extend(version), onRequest('evaluate'));

  app.get('/requests/:id/order.pdf', { schema: { params: ById } }, ({ caller, params }, reply) =>
    sendPdf(services, reply, drawContent, async () => {
      const order = await readOrder(services.db, await loadVisible(services.db, caller, params.id));
      return orderDocument(order, caller.company.now);
    }),
  );
}
