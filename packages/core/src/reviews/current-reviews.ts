import { amountToCover, linkedTotal } from '../approval/linked-total';
import type { CompanyData } from '../model/action-context';
import type { Change } from '../model/action-result';
import { findSelectedOffer, isStopped, netOf, waitingChange, type Purchase } from '../model/purchase';
import type { Review, ReviewApproval } from '../model/review';
import { toAskedReviews } from '../model/timeline';
import { convert } from '../money/exchange';
import type { Money } from '../money/money';
import { representedIds } from '../people/deputies';
import { reviewerIdsOf, reviewsCalledFor } from './review-rules';

export const REVIEW_AGAIN_ABOVE_PERCENT = 10;
/** Above the usual rates of VAT. Without a bound, any rise could be entered as tax. */
const MOST_TAX_PERCENT = 30;

export interface CurrentReview {
  review: Review;
  /** Any one of them can give it. The requester is never among them. */
  reviewerIds: readonly string[];
  open: boolean;
}

/** The estimate, the selected offer or a waiting change. At any other time there is nothing to review. */
export function priceUnderReview(purchase: Purchase) {
  if (isStopped(purchase)) return undefined;
  if (purchase.stage === 'offer') return { amount: purchase.estimatedTotal, recoverableTax: null };
  return purchase.stage === 'final_approval' ? findSelectedOffer(purchase) : waitingChange(purchase);
}

type Price = NonNullable<ReturnType<typeof priceUnderReview>>;

/** Estimates leave recoverable tax out, so an offer that only adds the tax is no rise. */
function withoutTax(price: Price): Money {
  const least = Math.floor(price.amount.minor / (1 + MOST_TAX_PERCENT / 100));
  return { ...price.amount, minor: Math.max(netOf(price).minor, least) };
}

type Cost = Pick<ReviewApproval, 'amount' | 'ownAmount'>;

export function costToReview(price: Price, purchase: Purchase, data: CompanyData): Cost {
  const ownAmount = withoutTax(price);
  const amount = linkedTotal(ownAmount, purchase, data).total;
  return amount.minor > ownAmount.minor ? { amount, ownAmount } : { amount };
}

const ownPartOf = ({ amount, ownAmount = amount }: Cost) => ownAmount;

/** The request's own rise counts in full. It could otherwise grow into the room that a cancelled linked request leaves. */
function covers(approval: ReviewApproval, cost: Cost, { rates }: CompanyData): boolean {
  const approved = convert(approval.amount, cost.amount.currency, rates);
  const approvedOwn = convert(ownPartOf(approval), cost.amount.currency, rates);
  if (!approved || !approvedOwn) return false;
  const rise = Math.max(cost.amount.minor - approved.minor, ownPartOf(cost).minor - approvedOwn.minor);
  return rise <= (approved.minor * REVIEW_AGAIN_ABOVE_PERCENT) / 100;
}

/**
 * The reviews that were asked earlier, and those that the rules call for now. A new rule, or a linked request that costs
 * more, therefore holds up a final approval without any change to this purchase.
 */
export function currentReviews(purchase: Purchase, data: CompanyData): CurrentReview[] {
  const { reviews: asked, preApproval } = purchase;
  const price = priceUnderReview(purchase);
  if (!price)
    return asked
      .filter(({ approval }) => approval)
      .map((review) => ({ review, reviewerIds: reviewerIdsOf(review, purchase, data), open: false }));

  const calledFor = reviewsCalledFor(purchase, amountToCover(price.amount, purchase, data), data);
  const reviews = [...asked, ...calledFor.filter(({ ruleId }) => asked.every((review) => review.ruleId !== ruleId))];
  if (reviews.length === 0) return [];

  const cost = costToReview(price, purchase, data);
  const approvals = [...asked.map(({ approval }) => approval), preApproval].filter((approval) => approval !== null);
  return reviews.flatMap((review) => {
    const reviewerIds = reviewerIdsOf(review, purchase, data);
    // A person approves the purchase once, however many reviews they can give.
    const byItsReviewers = approvals.filter(({ by }) => representedIds(by).some((id) => reviewerIds.includes(id)));
    const candidates = review.approval ? [review.approval, ...byItsReviewers] : byItsReviewers;
    const covering = candidates.find((approval) => covers(approval, cost, data));
    const approval = covering ?? candidates[0] ?? null;
    const open = !covering && reviewerIds.length > 0;
    if (!open && !approval) return [];
    return { review: approval === review.approval ? review : { ...review, approval }, reviewerIds, open };
  });
}

export const openReviews = (purchase: Purchase, data: CompanyData) =>
  currentReviews(purchase, data).filter(({ open }) => open);

const areSame = (some: readonly Review[], others: readonly Review[]) =>
  some.length === others.length && some.every((review, index) => review === others[index]);

/** Keeps the current reviews on the purchase, so that a lower amount or another category cannot remove them. */
export function withReviewsKept(purchase: Purchase, data: CompanyData): Purchase {
  const reviews = currentReviews(purchase, data).map(({ review }) => review);
  return areSame(reviews, purchase.reviews) ? purchase : { ...purchase, reviews };
}

/** Keeps the reviews after an action. Its timeline entry lists them if they have changed, so that `verify` can check them. */
export function withReviewsSealed(change: Change, stored: Purchase, data: CompanyData): Change {
  const purchase = withReviewsKept(change.purchase, data);
  if (areSame(purchase.reviews, stored.reviews)) return { ...change, purchase };
  return { ...change, purchase, event: { ...change.event, askedReviews: toAskedReviews(purchase.reviews) } };
}
