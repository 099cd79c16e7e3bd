import * as z from 'zod';
import { fileIds, MAX_LINES, tooManyLines } from '../model/action-inputs';
import { STAGES, STATUSES } from '../model/vocabulary';
import { isCurrency } from '../money/currency';
import { AmountSchema, flagParameter, Named, pageOf, PageQuery, parameter, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { estimateFits } from './estimate';

const TIMESTAMPS = 'Give a time such as 2031-03-10T09:00:00Z';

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

export const LineInput = z.object({
  description: field.requiredLine(500, 'Describe the item'),
  quantity: field.fine(field.positive('Enter a quantity')),
  unit: field.line(30).default(''),
  estUnitPrice: field.fine(field.notNegative('Enter a price')),
});
export type LineInput = z.infer<typeof LineInput>;

export const RequestInput = z
  .object({
    title: field.line(120, 'Enter a title').min(3, 'Use at least 3 characters'),
    neededBy: field.day(),
    costCentre: field.requiredLine(60, 'Enter a cost centre'),
    currency: field.currency,
    justification: field.paragraph(4000).default(''),
    lines: field
      .list(LineInput, MAX_LINES, { missing: 'Add at least one line', tooMany: tooManyLines })
      .refine((lines) => lines.length > 0, 'Add at least one line'),
    fileIds,
  })
  .refine(({ lines, currency }) => !isCurrency(currency) || estimateFits(lines, currency), {
    path: ['lines'],
    error: 'The total is too large',
  });
export type RequestInput = z.infer<typeof RequestInput>;

export const NewCommentInput = z.object({ text: field.paragraph().min(1, 'Write a comment') });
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

export const LineView = z.object({
  id: z.string(),
  requestId: z.string(),
  description: z.string(),
  quantity: z.string(),
  unit: z.string(),
  estUnitPrice: z.string(),
  total: z.string(),
  receivedQty: z.string(),
  outstandingQty: z.string(),
});
export type LineView = z.infer<typeof LineView>;

export const RequestPage = pageOf(RequestRow).extend({
  nextUpdatedSince: z.string().optional().describe('On the last page of a call with `updatedSince`.'),
});
export type RequestPage = z.infer<typeof RequestPage>;
