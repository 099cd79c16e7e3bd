import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { backdated, comment, fileIds, MAX_LINES, tooManyLines } from '../model/action-inputs';
import { DELIVERY_STATUSES, ITEM_ACTIONS } from '../model/vocabulary';
import { buttonsNamed } from '../schemas/buttons';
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
