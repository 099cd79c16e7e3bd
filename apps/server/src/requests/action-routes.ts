import * as core from '@countersign/core';
import * as z from 'zod';
import { lookUpCostCentre } from '../company/cost-centres';
import { orderMailing } from '../documents/order/mailing';
import { pathId } from '../platform/http/params';
import type { Http } from '../platform/http/server';
import { repeatWhileServing } from '../platform/jobs';
import { invitationMailing } from '../quotes/inviting';
import type { Services } from '../services';
import { act, type ActionBody, type Intent } from './act';
import { similarInvoices } from './duplicate-invoices';
import { FingerprintedHeaders, onceOf } from './idempotency';
import type { OpenRequest } from './loading';
import { findLostMail } from './lost-mail';

const params = z.object({ id: pathId, itemId: pathId });
const version = core.Versioned.shape;
const informed = core.Informed.shape;
const Order = core.OrderInput.extend(version);
const Comment = core.CommentInput.extend(version);

export function actionRoutes(app: Http, services: Services): void {
  const { db } = services;
  const mailInvitations = invitationMailing(app, services);
  repeatWhileServing(app, core.MINUTE, () => findLostMail(services));

  function route<Body extends ActionBody, Name extends core.ActionName>(
    method: 'POST' | 'PUT' | 'PATCH',
    path: string,
    schema: z.ZodType<Body>,
    intent: (input: Body, itemId: string, request: OpenRequest) => Intent<Name> | Promise<Intent<Name>>,
    followUp?: (changed: OpenRequest) => Promise<void>,
  ) {
    app.route({
      method,
      url: `/requests/:id${path}`,
      schema: { params, headers: FingerprintedHeaders, body: schema, response: { 200: core.RequestDetail } },
      handler(call) {
        const { id, itemId } = call.params;
        const body = call.body as Body;
        return act(services, call.caller, {
          requestId: id,
          ...onceOf(call.headers, id + path.replace(':itemId', itemId)),
          body,
          intent: (request) => intent(body, itemId, request),
          followUp,
        });
      },
    });
  }

  const plain =
    <Name extends core.ActionName>(name: Name) =>
    (input: core.ActionInputs[Name]) => ({ name, input });
  const onItem =
    <Name extends core.ActionName>(name: Name) =>
    (input: core.ActionInputs[Name], itemId: string) => ({ name, input, itemId });

  route('PUT', '', core.RequestInput.safeExtend(version), async (input) => ({
    name: 'edit',
    input: { ...input, costCentres: await lookUpCostCentre(db, input.costCentre) },
  }));
  route('POST', '/cancel', Comment, plain('cancel'));
  route('POST', '/decisions', core.DecisionInput.extend(informed), (input, _, request) => ({
    name: core.decisionAction(request, input.outcome),
    input,
  }));

  route('POST', '/quote-invitations', core.InvitationInput.extend(version), plain('invite_suppliers'), mailInvitations);
  route('POST', '/quote-invitations/:itemId/remind', core.Versioned, onItem('remind_supplier'), mailInvitations);
  route('POST', '/quote-invitations/:itemId/revoke', core.Versioned, onItem('revoke_invitation'));
  route('POST', '/offers', core.OfferInput.safeExtend(version), plain('add_offer'));
  route('PATCH', '/offers/:itemId', core.OfferChange.extend(version), (input, itemId, request) => ({
    name: core.offerAction(request, itemId, input),
    input,
    itemId,
  }));
  route('POST', '/select-offer', core.SelectionInput.extend(informed), (input) =>
    onItem('select_offer')(input, input.offerId),
  );

  route('POST', '/send-order', Order, plain('send_order'), orderMailing(app, services));
  route('POST', '/mark-ordered', Order, plain('mark_ordered'));
  route('PATCH', '/order', Order, plain('update_order'));
  route('POST', '/deliveries', core.DeliveryInput.extend(version), plain('record_delivery'));
  route('POST', '/deliveries/:itemId/void', Comment, onItem('void_delivery'));

  route('POST', '/invoices', core.InvoiceInput.extend(version), async (input, _, request) => ({
    name: 'record_invoice',
    input: { ...input, similar: await similarInvoices(db, request, input.invoiceNumber) },
  }));
  route('POST', '/invoices/:itemId/void', Comment, onItem('void_invoice'));
  route('POST', '/accept-overrun', core.AcceptanceInput.extend(informed), (input) => ({
    name: core.SIGNINGS[input.kind].action,
    input,
  }));
  route('POST', '/ask-approver', Comment, plain('ask_approver'));
  route('POST', '/withdraw-ask', Comment, plain('withdraw_ask'));
  route('POST', '/decline-ask', Comment.extend(informed), plain('decline_ask'));
  route('POST', '/payments', core.PaymentInput.extend(version), plain('record_payment'));
  route('POST', '/payments/:itemId/void', Comment, onItem('void_payment'));
  route('POST', '/close-finance', Comment, plain('close_finance'));

  route('POST', '/evaluation', core.EvaluationInput.extend(version), plain('evaluate'));
}
