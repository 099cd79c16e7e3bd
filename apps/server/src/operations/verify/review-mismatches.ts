import { approvalView, toAskedReviews, type TimelineEntry } from '@countersign/core';
import { msg } from '../../platform/messages';
import { lastOf, type Check } from './check';

type Reviews = NonNullable<TimelineEntry['askedReviews']>;
type Approval = Partial<NonNullable<Reviews[number]['approval']>>;

const approvalKey = ({ by, amount, ownAmount: own, isPreApproval }: Approval) =>
  JSON.stringify([by?.id, by?.name, by?.onBehalfOf?.id, amount?.amount, amount?.currency, own?.amount, isPreApproval]);

const reviewsKey = (reviews: Reviews) =>
  JSON.stringify(reviews.map(({ ruleId, name, approval }) => [ruleId, name, approval && approvalKey(approval)]));

const checkReviews: Check = function* ({ purchase }, entries) {
  const sealed = entries.findLast(({ askedReviews }) => askedReviews)?.askedReviews ?? [];
  if (reviewsKey(toAskedReviews(purchase.reviews)) !== reviewsKey(sealed)) yield msg('verify.request.otherReviews');
};

/** Requests from before the upgrade to reviews may have none stored, which can only call for more reviews. */
const checkPreApproval: Check = function* ({ purchase: { preApproval } }, entries) {
  if (!preApproval) return;
  const sinceReturn = entries.slice(entries.findLastIndex(({ kind }) => kind === 'returned') + 1);
  const sealed = lastOf(sinceReturn, 'pre_approved') ?? sinceReturn[0]?.preApproval;
  const by = sealed && { ...sealed.actor, onBehalfOf: sealed.onBehalfOf };
  // The upgrade took the estimate as it was then, which a split may have lowered.
  const amounts = [sealed, ...sinceReturn.filter(({ kind }) => kind === 'split')].map((entry) => entry?.amount);
  const stored = approvalKey(approvalView(preApproval));
  if (amounts.every((amount) => approvalKey({ by, amount, isPreApproval: true }) !== stored))
    yield msg('verify.request.otherPreApproval');
};

const checkCategory: Check = function* ({ request }, entries) {
  const sealed = lastOf(entries, 'submitted', 'resubmitted', 'split_off', 'reordered', 'category_corrected');
  if ((sealed?.category?.id ?? null) !== request.categoryId) yield msg('verify.request.otherCategory');
};

export const REVIEW_CHECKS = [checkReviews, checkPreApproval, checkCategory];
