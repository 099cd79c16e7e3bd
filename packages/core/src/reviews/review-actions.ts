import { msg } from '@countersign/messages';
import { sendBack } from '../approval/decisions';
import type { ActionContext, Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import { waitingChange } from '../model/purchase';
import type { Review } from '../model/review';
import { sealedReviews } from '../model/timeline';
import { toAmount } from '../money/money';
import { rejectChange } from '../order-changes/change-actions';
import { actingName, isReviewer, principalId } from '../people/deputies';
import { refuse } from '../refusal';
import { costToReview, currentReviews, openReviews, priceUnderReview } from './current-reviews';

const reviewName = ({ ruleId, name }: Pick<Review, 'ruleId' | 'name'>) =>
  msg(ruleId ? 'review.byRule' : 'review.byOwner', { name });

const reviewsBy = ({ purchase, actor, data }: ActionContext) =>
  isReviewer(principalId(actor), data)
    ? currentReviews(purchase, data).filter(({ reviewerIds }) => reviewerIds.includes(principalId(actor)))
    : [];

export const isItsReviewer = (context: ActionContext) => reviewsBy(context).length > 0;

export const theirReviewIsOpen: Guard = (context) =>
  reviewsBy(context).some(({ open }) => open) ? undefined : refuse('no_review');

export const noReviewIsOpen: Guard = ({ purchase, data }) => {
  const reviews = openReviews(purchase, data).map(({ review }) => reviewName(review));
  if (reviews.length === 0) return undefined;
  return refuse('review_open', { message: msg('review.waiting', { count: reviews.length, reviews }) });
};

export const approveReview: Effect<CommentInput> = (context, { comment }) => {
  const { purchase, actor, data } = context;
  const price = priceUnderReview(purchase);
  if (!price) return refuse('no_review');

  const approval = { by: actingName(actor), ...costToReview(price, purchase, data), isPreApproval: false };
  const given = reviewsBy(context).flatMap(({ review, open }) => (open ? { ...review, approval } : []));
  return actionResult(
    { kind: 'reviewed', comment, amount: toAmount(price.amount), ...sealedReviews(given) },
    { reviews: purchase.reviews.map((review) => given.find(({ ruleId }) => ruleId === review.ruleId) ?? review) },
  );
};

/** The order that was approved stays as it is, so refusing a change rejects only the change. */
export const refuseReview: Effect<CommentInput> = (context, input) =>
  waitingChange(context.purchase) ? rejectChange(context, input) : sendBack(context, input);
