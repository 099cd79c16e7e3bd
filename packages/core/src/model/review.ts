import type { Money } from '../money/money';
import type { Acting } from '../schemas/common';

/** Such as "Software above €500: also one of IT". A condition that is null holds for every purchase. */
export interface ReviewRule {
  id: string;
  name: string;
  reviewerIds: readonly string[];
  categoryId: string | null;
  /** The cost centre's code, in its caseless spelling. */
  costCentreKey: string | null;
  /** In the company's currency. */
  above: Money | null;
}

export interface ReviewApproval {
  by: Acting;
  /** What the purchase cost then, without recoverable tax and together with its linked requests. */
  amount: Money;
  /** The reviewed request's share of that, if linked requests added to it. */
  ownAmount?: Money;
  /** It was this person's pre-approval, which counts as their review of the estimate. */
  isPreApproval: boolean;
}

/** A review that was asked. It names no reviewers, so it follows when its rule or its cost centre gets other people. */
export interface Review {
  /** Null for the review by the cost centre's owner. */
  ruleId: string | null;
  /** The rule's name or the cost centre's code, as it was when the review was asked. */
  name: string;
  /** The last one. It may be for an amount that has since been outgrown. */
  approval: ReviewApproval | null;
}
