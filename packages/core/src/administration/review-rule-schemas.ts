import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { money } from '../money/money';
import type { RuleConditions } from '../reviews/review-rules';
import { Named, PageQuery, searchParameter } from '../schemas/common';
import * as field from '../schemas/fields';
import { sortedBy } from '../schemas/lists';
import { caseless } from '../text-matching';

export const MAX_REVIEW_RULES = 1000;
export const MAX_REVIEWERS = 50;

export const Reviewer = Named.extend({ email: z.string(), active: z.boolean() });
export type Reviewer = z.infer<typeof Reviewer>;

export const ReviewRuleView = z.object({
  id: z.string(),
  name: z.string(),
  reviewerIds: z.array(z.string()),
  reviewers: z.array(Reviewer),
  categoryId: z.string().nullable(),
  category: Named.nullable(),
  costCentre: z.string().nullable(),
  above: z.string().nullable(),
  version: z.number(),
});
export type ReviewRuleView = z.infer<typeof ReviewRuleView>;

export const ReviewRuleQuery = PageQuery.extend({ q: searchParameter, ...sortedBy('name', 'above') });
export type ReviewRuleQuery = z.infer<typeof ReviewRuleQuery>;

const chooseReviewers = fieldError('review.chooseReviewers');

export const ReviewRuleInput = z.object({
  name: field.requiredLine(120, fieldError('field.enterName')),
  reviewerIds: field
    .list(field.id(), MAX_REVIEWERS, {
      missing: chooseReviewers,
      tooMany: fieldError('adminField.tooManyPeople', { max: MAX_REVIEWERS }),
    })
    .refine((ids) => ids.length > 0, chooseReviewers)
    .describe('Any one of them can give the review. They need no role for it.'),
  categoryId: field.id().nullish().describe('Without one, the rule holds for every category.'),
  costCentre: field.clearable(field.line(60)).describe('A code. Without one, the rule holds for every cost centre.'),
  above: field
    .notNegative(fieldError('field.notANumber'))
    .nullish()
    .describe('In the company’s currency. Without one, the rule holds for every amount.'),
});
export type ReviewRuleInput = z.infer<typeof ReviewRuleInput>;

export const ReviewRuleChange = ReviewRuleInput.extend({ version: field.version }).partial();
export type ReviewRuleChange = z.infer<typeof ReviewRuleChange>;

export const conditionsOf = (
  { categoryId, costCentre, above }: Pick<ReviewRuleInput, 'categoryId' | 'costCentre' | 'above'>,
  currency: string,
): RuleConditions => ({
  categoryId: categoryId ?? null,
  costCentreKey: costCentre ? caseless(costCentre) : null,
  above: above ? money(above, currency) : null,
});
