import { Problem, WEBHOOK_TYPES, WebhookEvent, type WebhookType } from '@countersign/core';
import type { StaticDocumentSpec } from '@fastify/swagger';
import * as z from 'zod';
import { SUBJECTS } from './descriptions';
import { answerSchema, componentSchemas } from './json-schemas';
import { content, json } from './media';
import { operationOf, pathOf, type ServedRoute } from './operation';

const INTRODUCTION = `The app and the console use nothing but this API. Another system reads with an API key, which an
administrator creates in the [console](/console/integrations).

- Decimals go out as strings. Dates are \`YYYY-MM-DD\`, and times ISO 8601 in UTC.
- Lists answer \`{items, nextCursor}\`. Send \`nextCursor\` as \`cursor\` until it is null.
- A write to a request carries the \`version\` last seen, and answers with the whole request.`;

const SENT_WHEN: Record<WebhookType, string> = {
  'request.submitted': 'A request was submitted, or submitted again',
  'request.approved': 'Final approval is complete',
  'request.rejected': 'A request was rejected',
  'request.cancelled': 'A request was cancelled',
  'request.split': 'Lines were moved from this request into linked requests',
  'request.split_off': 'This request was started by a split',
  'request.reordered': 'This request was started for what an ended order left missing',
  'request.order_changed': 'A change to the order’s quantities, prices or total took effect',
  'request.order_ended': 'The order was ended, so its outstanding goods will not come',
  'request.delivered': 'The delivery is complete. It is never sent for an ended order',
  'request.goods_returned': 'Goods were sent back to the supplier',
  'request.invoice_held': 'Finance put an invoice on hold',
  'request.invoice_released': 'Finance released an invoice',
  'request.paid': 'The finance step has ended and nothing is owed',
  'request.closed': 'The supplier was evaluated',
};

function webhookOf(type: WebhookType) {
  return {
    summary: SENT_WHEN[type],
    parameters: ['webhook-id', 'webhook-timestamp', 'webhook-signature'].map((name) => ({
      name,
      in: 'header',
      required: true,
      description: 'As Standard Webhooks defines it',
      schema: { type: 'string' },
    })),
    requestBody: { required: true, ...json(answerSchema(WebhookEvent.extend({ type: z.literal(type) }))) },
    responses: { '2XX': { description: 'Received. After any other answer it is tried again, for a day' } },
  };
}

export function openApiDocument(routes: ServedRoute[], publicUrl: string): StaticDocumentSpec['document'] {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes.filter(({ method }) => method !== 'HEAD')) {
    const operation = operationOf(route);
    if (operation) (paths[pathOf(route)] ??= {})[route.method.toLowerCase()] = operation;
  }
  const bearer = (description: string) => ({ type: 'http', scheme: 'bearer', description });
  const document = {
    openapi: '3.1.0',
    info: { title: 'Countersign API', version: '1', description: INTRODUCTION },
    servers: [{ url: publicUrl }],
    tags: SUBJECTS.map(({ name, description }) => ({ name, description })),
    paths,
    webhooks: Object.fromEntries(WEBHOOK_TYPES.map((type) => [type, { post: webhookOf(type) }])),
    components: {
      schemas: componentSchemas(),
      responses: {
        Problem: {
          description: 'RFC 9457 problem details. `code` is stable, and `detail` is fit to show',
          ...content('application/problem+json', answerSchema(Problem)),
        },
      },
      securitySchemes: {
        apiKey: bearer(
          'An API key. It either adds incoming invoices, or reads requests, expected deliveries, files, reports, exports and the company’s lists',
        ),
        session: bearer('A person’s session token, from `POST /auth/session`'),
      },
    },
  };
  // As plain JSON no object occurs twice, which YAML would turn into anchors.
  return JSON.parse(JSON.stringify(document)) as StaticDocumentSpec['document'];
}
