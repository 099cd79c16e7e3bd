import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { STAGES, STATUSES } from '../model/stages-and-statuses';
import { ORDER_STATES } from '../model/vocabulary';
import { AmountSchema, flagParameter, Named, pageOf, PageQuery, parameter, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';

const TIMESTAMPS = fieldError('field.timestamp');

export const RequestQuery = PageQuery.extend({
  status: parameter(z.enum(STATUSES)),
  stage: parameter(z.enum(STAGES)),
  q: searchParameter,
  waiting: flagParameter,
  mine: flagParameter,
  updatedSince: parameter(z.iso.datetime({ offset: true, error: TIMESTAMPS }).max(40, TIMESTAMPS)).describe(
    'Lists what changed at or after this time, oldest change first. Next time, send the last page’s `nextUpdatedSince`.',
  ),
});
export type RequestQuery = z.infer<typeof RequestQuery>;

export const NewCommentInput = z.object({ text: field.paragraph().min(1, fieldError('request.writeComment')) });
export type NewCommentInput = z.infer<typeof NewCommentInput>;

export const RequestRow = z.object({
  id: z.string(),
  number: z.string(),
  title: z.string(),
  requesterId: z.string(),
  requester: Named,
  costCentre: z.string(),
  currency: z.string(),
  neededBy: z.string(),
  stage: z.enum(STAGES),
  status: z.enum(STATUSES),
  estimatedTotal: z.string(),
  /** The estimate until an offer is selected, then that offer's amount. */
  total: AmountSchema,
  selectedOfferId: z.string().nullable(),
  version: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type RequestRow = z.infer<typeof RequestRow>;

export const ListedRequest = RequestRow.extend({
  /** Of the selected offer. */
  supplier: Named.nullable(),
  /** Null before final approval, and once the goods have come. */
  orderState: z.enum(ORDER_STATES).nullable(),
});
export type ListedRequest = z.infer<typeof ListedRequest>;

export const LineView = z.object({
  id: z.string(),
  requestId: z.string(),
  description: z.string(),
  quantity: z.string(),
  unit: z.string(),
  estUnitPrice: z.string(),
  link: z.string().nullable(),
  total: z.string(),
  /** It differs from `quantity` where the selected offer or a change to the order says so. */
  orderedQty: z.string(),
  /** The agreed price, in the order's currency. Null where only a total was agreed. */
  unitPrice: z.string().nullable(),
  /** What was delivered, less what was returned. */
  receivedQty: z.string(),
  returnedQty: z.string(),
  /** How many should be here in the end: what was ordered, less what was returned for good or will not come. */
  expectedQty: z.string(),
  outstandingQty: z.string(),
});
export type LineView = z.infer<typeof LineView>;

export const RequestPage = pageOf(ListedRequest).extend({
  nextUpdatedSince: z.string().optional().describe('On the last page of a call with `updatedSince`.'),
});
export type RequestPage = z.infer<typeof RequestPage>;
