import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { Assessment } from '../budgets/schemas';
import { STAGES } from '../model/stages-and-statuses';
import { RequestRow } from '../requests/schemas';
import { BatchItem, batchOf, BatchRefusal } from '../schemas/batches';
import { AmountSchema, Named, PageQuery, parameter } from '../schemas/common';

/** In the order in which they come up. */
export const BATCH_APPROVALS = ['pre_approve', 'approve_review', 'select_offer', 'final_approve'] as const;
export type BatchApproval = (typeof BATCH_APPROVALS)[number];

const action = z
  .enum(BATCH_APPROVALS, fieldError('field.useOneOf', { values: BATCH_APPROVALS }))
  .describe('`select_offer` selects the sole offer and gives the final approval too.');

export const ApprovalQuery = PageQuery.extend({ stage: parameter(z.enum(STAGES)) });
export type ApprovalQuery = z.infer<typeof ApprovalQuery>;

/** An approval that waits for the viewer. Those without warnings can be given together. */
export const WaitingApproval = RequestRow.pick({
  id: true,
  number: true,
  title: true,
  requester: true,
  costCentre: true,
  version: true,
}).extend({
  ...Assessment.shape,
  action,
  /** What would be approved: the offer, or the estimate while none is chosen. */
  total: AmountSchema,
  /** Together with the linked requests. Null if they add nothing. */
  linkedTotal: AmountSchema.nullable(),
  offer: z.object({ supplier: Named, advancePercent: z.string() }).nullable(),
  firstOfTwo: z.boolean(),
  onBehalfOf: Named.nullable(),
});
export type WaitingApproval = z.infer<typeof WaitingApproval>;

export const ApprovalsInput = z.object({ requests: batchOf(BatchItem.extend({ action })) });
export type ApprovalsInput = z.infer<typeof ApprovalsInput>;

export const ApprovalsResult = z.object({
  approved: z.array(z.object({ requestId: z.string(), awaitsSecondSignature: z.boolean() })),
  refused: z.array(BatchRefusal),
});
export type ApprovalsResult = z.infer<typeof ApprovalsResult>;
