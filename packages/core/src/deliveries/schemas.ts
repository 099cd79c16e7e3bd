import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { backdated, comment, fileIds, MAX_LINES, tooManyLines } from '../model/action-inputs';
import { DELIVERY_STATUSES, ITEM_ACTIONS, ORDER_STATES } from '../model/vocabulary';
import { FileItem } from '../requests/file-schemas';
import { LineView } from '../requests/schemas';
import { buttonsNamed } from '../schemas/buttons';
import { flagParameter, Named, PageQuery, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';

const ReceivedLineInput = z.object({
  lineId: field.id(),
  receivedQty: field.fine(field.notNegative(fieldError('field.enterQuantity'))),
});

export const DeliveryInput = z.object({
  deliveredOn: field.day(),
  noteNumber: field.line(80).default(''),
  status: z.enum(DELIVERY_STATUSES, fieldError('receiving.chooseStatus')),
  lines: field.list(ReceivedLineInput, MAX_LINES, {
    missing: fieldError('receiving.listQuantities'),
    tooMany: tooManyLines,
  }),
  comment,
  backdated,
  fileIds,
});
export type DeliveryInput = z.infer<typeof DeliveryInput>;

export const DeliveryView = z.object({
  id: z.string(),
  requestId: z.string(),
  deliveredOn: z.string(),
  noteNumber: z.string(),
  status: z.enum(DELIVERY_STATUSES),
  lines: z.array(z.object({ lineId: z.string(), receivedQty: z.string() })),
  comment: z.string().nullable(),
  recordedBy: z.string(),
  voided: z.boolean(),
  actions: buttonsNamed(ITEM_ACTIONS.deliveries),
});
export type DeliveryView = z.infer<typeof DeliveryView>;

const ReturnedLineInput = z.object({
  lineId: field.id(),
  quantity: field.fine(field.notNegative(fieldError('field.enterQuantity'))),
});

export const ReturnInput = z.object({
  returnedOn: field.day(),
  lines: field.list(ReturnedLineInput, MAX_LINES, {
    missing: fieldError('receiving.nothingReturned'),
    tooMany: tooManyLines,
  }),
  replacement: field.flag.describe('Whether the supplier will send the goods again.'),
  comment,
  fileIds,
});
export type ReturnInput = z.infer<typeof ReturnInput>;

export const ReturnView = z.object({
  id: z.string(),
  returnedOn: z.string(),
  lines: z.array(
    z.object({
      lineId: z.string(),
      quantity: z.string(),
      awaitedQty: z.string().describe('How many replacements are still to come.'),
    }),
  ),
  replacement: z.boolean(),
  comment: z.string(),
  recordedBy: z.string(),
  voided: z.boolean(),
  actions: buttonsNamed(ITEM_ACTIONS.returns),
});
export type ReturnView = z.infer<typeof ReturnView>;

/** An order as goods-in sees it. It holds no price, offer, justification or other people's file. */
export const ExpectedDelivery = z.object({
  id: z.string(),
  number: z.string(),
  version: z.number(),
  supplier: Named,
  requester: Named,
  createdAt: z.string().describe('When the request was made. A delivery long before that needs `backdated`.'),
  deliverTo: z.string(),
  dueOn: z.string().nullable(),
  orderState: z.enum(ORDER_STATES).nullable().describe('Null once the delivery is complete.'),
  lines: z
    .array(
      LineView.pick({
        id: true,
        description: true,
        quantity: true,
        unit: true,
        receivedQty: true,
        returnedQty: true,
        expectedQty: true,
        outstandingQty: true,
      }),
    )
    .describe('Here `quantity` is what was ordered.'),
  deliveries: z.array(DeliveryView),
  returns: z.array(ReturnView),
  files: z.array(FileItem).describe('Those that the caller attached to its deliveries and returns.'),
  actions: buttonsNamed(['record_delivery', 'return_goods']),
});
export type ExpectedDelivery = z.infer<typeof ExpectedDelivery>;

export const ExpectedDeliveryQuery = PageQuery.extend({
  q: searchParameter,
  arrived: flagParameter.describe('Lists the orders of which goods have arrived instead, as for a return.'),
});
export type ExpectedDeliveryQuery = z.infer<typeof ExpectedDeliveryQuery>;
