import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { comment } from '../model/action-inputs';
import { ReviewApprovalView } from '../model/timeline';
import { Named, parameter } from '../schemas/common';
import * as field from '../schemas/fields';

const REVIEW_OUTCOMES = ['approved', 'returned'] as const;

export const ReviewInput = z.object({
  outcome: z
    .enum(REVIEW_OUTCOMES, fieldError('field.useOneOf', { values: REVIEW_OUTCOMES }))
    .describe('`returned` needs a comment. On a change to an order, it rejects only the change.'),
  comment,
});
export type ReviewInput = z.infer<typeof ReviewInput>;

const AskedReview = z.object({
  ruleId: z.string().nullable().describe('Null for the review by the cost centre’s owner.'),
  name: z.string().describe('The rule’s name, or the cost centre’s code.'),
  reviewers: z.array(Named).describe('Any one of them can give it.'),
});

export const ReviewView = AskedReview.extend({
  status: z.enum(['open', 'approved']),
  approval: ReviewApprovalView.nullable().describe('An open review has one if the amount has outgrown it.'),
});
export type ReviewView = z.infer<typeof ReviewView>;

export const ApprovalPreviewQuery = z.object({
  costCentre: parameter(field.line(60)),
  categoryId: parameter(field.id()),
  amount: parameter(field.notNegative(fieldError('field.notANumber'))),
  currency: parameter(field.currency),
});
export type ApprovalPreviewQuery = z.infer<typeof ApprovalPreviewQuery>;

/** Who would be asked about a request that has not been submitted yet. */
export const ApprovalPreview = z.object({ preApprovers: z.array(Named), reviews: z.array(AskedReview) });
export type ApprovalPreview = z.infer<typeof ApprovalPreview>;
