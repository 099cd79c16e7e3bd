import { fieldError } from '@countersign/messages';
import { CategoryInput } from '../administration/category-schemas';
import { CostCentreInput, type CostCentre } from '../administration/cost-centre-schemas';
import { ReviewRuleInput, type Reviewer, type ReviewRuleView } from '../administration/review-rule-schemas';
import * as field from '../schemas/fields';

// A sheet names people and categories in words where the API takes their ids. The server looks them up.

/** A Year column is text, and is read for the sheet as a whole. */
export const CostCentreRow = CostCentreInput.omit({ year: true, ownerId: true }).extend({
  owner: field.clearable(field.line(400)),
});

export const CategoryRow = CategoryInput.omit({ ledgerAccountId: true }).extend({
  ledgerAccount: field.clearable(field.line(40)),
});

export const ReviewRuleRow = ReviewRuleInput.omit({ reviewerIds: true, categoryId: true }).extend({
  reviewers: field.paragraph(20_000).min(1, fieldError('review.chooseReviewers')),
  category: field.clearable(field.line(80)),
});

export const peopleCell = (people: readonly Pick<Reviewer, 'email'>[]) =>
  people.map(({ email }) => email).join(', ') || null;

export const costCentreToRow = (centre: CostCentre) => ({ ...centre, owner: centre.owner?.email ?? null });

export const ruleToRow = (rule: ReviewRuleView) => ({
  ...rule,
  reviewers: peopleCell(rule.reviewers),
  category: rule.category?.name ?? null,
});
