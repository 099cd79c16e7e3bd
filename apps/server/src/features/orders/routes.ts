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
import { mailCancellation } from './cancellation-mail';
import { orderDocument } from './order-pdf';
import { readOrder } from './revisions';
import { mailOrder } from './send-order';
import { supplierMailer } from './supplier-mailer';

export function orderRoutes(app: Http, services: Services): void {
  const route = actionRouter(app, services);
  const mailSupplier = supplierMailer(app, services);
  const OrderBody = core.OrderInput.extend(version);

  route('POST', '/send-order', OrderBody, onRequest('send_order'), {
    followUp: (request) => mailOrder(services, mailSupplier, request),
  });
  route('POST', '/mark-ordered', OrderBody, onRequest('mark_ordered'));
  route('PATCH', '/order', OrderBody, onRequest('update_order'));
  route('POST', '/confirm-order', core.ConfirmationInput.extend(version), onRequest('confirm_order'));

  route('POST', '/change-order', core.OrderChangeInput.extend(version), onRequest('change_order'));
  route('POST', '/withdraw-change', CommentBody, onRequest('withdraw_change'));
  route('POST', '/decide-change', core.ChangeDecisionInput.extend(versionAndWarnings), (input) => ({
    name: input.outcome === 'approved' ? 'approve_change' : 'reject_change',
    input,
  }));
  route('POST', '/end-order', core.EndOrderInput.extend(version), onRequest('end_order'), {
    followUp: (request) => mailCancellation(services, mailSupplier, request),
  });
  route(
    'POST',
    '/reorder',
    core.Versioned,
    async (_input, _, request) => ({ name: 'reorder', input: await prepareLinking(services.db, request, 1) }),
    { startsRequests: true },
  );

  app.get(
    '/requests/:id/order.pdf',
    { schema: { params: ById, querystring: core.OrderDocumentQuery } },
    ({ caller, params, query }, reply) =>
      sendPdf(services, reply, drawContent, async () => {
        const order = await readOrder(services.db, await loadVisible(services.db, caller, params.id), query.revision);
        return orderDocument(order, caller.company.now);
      }),
  );
}
