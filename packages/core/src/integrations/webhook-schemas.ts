import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { DeliveryView, ReturnView } from '../deliveries/schemas';
import { FinanceView, InvoiceView, PaymentView } from '../finance/view-schemas';
import { Supplier } from '../model/supplier';
import { OrderView } from '../orders/schemas';
import { LineView, RequestRow } from '../requests/schemas';
import { Acting, PageQuery, parameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { OfferView } from '../sourcing/offer-schemas';
import { RequestDetail } from '../workflow/detail/schemas';

export const MAX_WEBHOOKS = 20;

export const WEBHOOK_TYPES = [
  'request.submitted',
  'request.approved',
  'request.rejected',
  'request.cancelled',
  'request.split',
  'request.split_off',
  'request.reordered',
  'request.order_changed',
  'request.order_ended',
  'request.delivered',
  'request.goods_returned',
  'request.invoice_held',
  'request.invoice_released',
  'request.paid',
  'request.closed',
] as const;
export type WebhookType = (typeof WEBHOOK_TYPES)[number];

/** What the Test button sends, with empty `data`. */
export const WEBHOOK_TEST = 'webhook.test';

const WEB_ADDRESS = fieldError('integration.fullAddress');

export const WebhookInput = z.object({
  url: field
    .requiredLine(2000, fieldError('integration.enterAddress'))
    .pipe(z.url({ protocol: /^https?$/, normalize: true, error: WEB_ADDRESS }))
    .refine((url) => !/^\w+:\/\/[^/]*@/.test(url), fieldError('integration.noCredentials')),
});
export type WebhookInput = z.infer<typeof WebhookInput>;

const deliveryStatus = z.enum(['waiting', 'delivered', 'failed'], fieldError('integration.statusValues'));

export const WebhookDeliveryQuery = PageQuery.extend({ status: parameter(deliveryStatus) });
export type WebhookDeliveryQuery = z.infer<typeof WebhookDeliveryQuery>;

export const WebhookDelivery = z.object({
  /** The message's `webhook-id`. */
  id: z.string(),
  type: z.enum([...WEBHOOK_TYPES, WEBHOOK_TEST]),
  requestNumber: z.string().nullable(),
  createdAt: z.string(),
  status: deliveryStatus,
  tries: z.number(),
  /** How the last try ended, as a sentence. */
  result: z.string().nullable(),
  lastTriedAt: z.string().nullable(),
  nextTryAt: z.string().nullable(),
});
export type WebhookDelivery = z.infer<typeof WebhookDelivery>;

export const Webhook = z.object({
  id: z.string(),
  url: z.string(),
  createdAt: z.string(),
  /** After a restore its messages wait until an administrator resumes it. */
  paused: z.boolean(),
  /** Messages that are waiting or were given up, tests aside. */
  undelivered: z.number(),
  /** The newest message that has been tried. */
  latest: WebhookDelivery.nullable(),
});
export type Webhook = z.infer<typeof Webhook>;

/** The only answer that holds the secret. */
export const NewWebhook = Webhook.extend({ secret: z.string() });
export type NewWebhook = z.infer<typeof NewWebhook>;

/** The request as it stood right after the event. Fields mean what they do in its detail. */
export const WebhookData = RequestRow.extend({
  url: z.string(),
  actor: Acting,
  department: z.string(),
  categoryId: RequestDetail.shape.categoryId,
  category: RequestDetail.shape.category,
  approvedOn: z.string().nullable(),
  lines: z.array(LineView.omit({ requestId: true, outstandingQty: true })),
  supplier: Supplier.pick({ id: true, name: true, taxNumber: true, address: true, paymentDays: true }).nullable(),
  offer: OfferView.pick({
    id: true,
    amount: true,
    currency: true,
    recoverableTax: true,
    advancePercent: true,
    reference: true,
  }).nullable(),
  order: OrderView.pick({ price: true, revision: true, placedOn: true, endedOn: true, reorderId: true })
    .nullable()
    .describe(
      'Null before final approval. Its `price` follows a changed order, while `offer` stays as it was selected.',
    ),
  linked: RequestDetail.shape.linked,
  deliveries: z.array(DeliveryView.omit({ requestId: true, actions: true })),
  returns: z.array(ReturnView.omit({ actions: true })),
  finance: FinanceView.omit({ excesses: true })
    .extend({
      invoices: z.array(InvoiceView.omit({ actions: true })),
      payments: z.array(PaymentView.omit({ actions: true })),
    })
    .nullable(),
});
export type WebhookData = z.infer<typeof WebhookData>;

export const WebhookEvent = z.object({ type: z.enum(WEBHOOK_TYPES), timestamp: z.string(), data: WebhookData });
export type WebhookEvent = z.infer<typeof WebhookEvent>;
