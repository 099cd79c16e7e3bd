import { isInDepartment, preApprovingDepartment } from '../approval/pre-approvers';
import type { CompanyData } from '../model/action-context';
import type { Purchase } from '../model/purchase';
import { approvalView } from '../model/timeline';
import type { Money } from '../money/money';
import { actingName } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { currentReviews } from './current-reviews';
import { reviewerIdsOf, reviewsCalledFor } from './review-rules';
import type { ApprovalPreview, ReviewView } from './schemas';

const namedReviewers = (ids: readonly string[], { reviewers }: CompanyData) =>
  ids.flatMap((id) => reviewers.get(id) ?? []).map(actingName);

export function reviewViews(purchase: Purchase, data: CompanyData): ReviewView[] {
  return currentReviews(purchase, data).map(({ review: { ruleId, name, approval }, reviewerIds, open }) => ({
    ruleId,
    name,
    reviewers: namedReviewers(reviewerIds, data),
    status: open ? 'open' : 'approved',
    approval: approval && approvalView(approval),
  }));
}

export function approvalPreview(
  requester: Person,
  draft: Pick<Purchase, 'costCentre' | 'categoryId'> & { estimate: Money },
  data: CompanyData,
): ApprovalPreview {
  const request = { ...draft, requesterId: requester.id, enteredById: null, department: requester.department };
  const department = preApprovingDepartment(request, data.roleHolders);
  return {
    preApprovers: data.roleHolders
      .filter((holder) => holder.id !== requester.id && holds(holder, 'pre_approver'))
      .filter((holder) => isInDepartment(holder, department))
      .map(actingName),
    reviews: reviewsCalledFor(request, draft.estimate, data)
      .map((review) => ({ ...review, reviewers: namedReviewers(reviewerIdsOf(review, request, data), data) }))
      .filter(({ reviewers }) => reviewers.length > 0),
  };
}
