import { msg } from '@countersign/messages';
import { usesLaterBudget } from '../budgets/budget-day';
import type { Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import { ratesToKeep } from '../model/approval-rates';
import { requireComment } from '../model/input-checks';
import { selectedOffer } from '../model/purchase';
import { totalOf } from '../model/purchase-total';
import { sealedReviews } from '../model/timeline';
import { toAmount } from '../money/money';
import { actingName } from '../people/deputies';
import type { CheckResult } from '../refusal';
import { closedInvitations } from '../sourcing/invitations';
import { aboutOffer, checkUsable, declined, offersAfterChoosing } from '../sourcing/offer-actions';
import { aboutAuthority } from './linked-total';
import type { DecisionInput } from './schemas';
import { checkMaySign, firstOfTwo, selectionToSign } from './second-signature';

export function checkDecisionComment({ outcome, comment }: DecisionInput): CheckResult {
  if (outcome === 'approved') return undefined;
  return requireComment(
    comment,
    outcome === 'rejected' ? msg('approval.commentToReject') : msg('approval.commentToReturn'),
  );
}

export const preApprove: Effect<CommentInput> = ({ purchase, actor }, { comment }) =>
  actionResult(
    { kind: 'pre_approved', comment, amount: toAmount(purchase.estimatedTotal) },
    {
      stage: 'offer',
      reachedOffer: true,
      preApproval: { by: actingName(actor), amount: purchase.estimatedTotal, isPreApproval: true },
    },
  );

export const reject: Effect<CommentInput> = ({ purchase }, { comment }) =>
  checkDecisionComment({ outcome: 'rejected', comment }) ??
  actionResult({ kind: 'rejected', comment, amount: toAmount(totalOf(purchase)) }, { status: 'rejected' });

export const sendBack: Effect<CommentInput> = ({ purchase }, { comment }) =>
  checkDecisionComment({ outcome: 'returned', comment }) ??
  actionResult(
    { kind: 'returned', comment, amount: toAmount(totalOf(purchase)) },
    {
      stage: 'request',
      status: 'draft',
      preApproval: null,
      reviews: [],
      selectedOfferId: null,
      firstSignatures: [],
      offers: purchase.offers.map(declined),
      invitations: closedInvitations(purchase),
    },
  );

export const maySignSelection: Guard = (context) => checkMaySign(context, selectionToSign(context.purchase));

export const selectionStillUsable: Guard = ({ purchase, data }) => checkUsable(selectedOffer(purchase), data);

export const finalApprove: Effect<CommentInput> = (context, { comment }) => {
  const { purchase, data } = context;
  const offer = selectedOffer(purchase);
  const signed = {
    comment,
    ...aboutAuthority(context, offer.amount),
    ...aboutOffer(offer, data),
    ...sealedReviews(purchase.reviews),
  };
  const firstSignature = firstOfTwo(context, selectionToSign(purchase));
  if (firstSignature) return actionResult({ kind: 'first_signed', ...signed }, { firstSignatures: [firstSignature] });

  const tolerancePercent = data.invoiceTolerancePercent;
  const countsWhenNeeded = usesLaterBudget(purchase, data);
  const laterBudget = countsWhenNeeded && { budgetDay: purchase.neededBy };
  return actionResult(
    { kind: 'approved', ...signed, tolerancePercent, ...laterBudget, ...(offer.lines && { lines: [...offer.lines] }) },
    {
      stage: 'delivery',
      status: 'approved',
      firstSignatures: [],
      approvedOn: data.today,
      approvedAt: data.now,
      countsWhenNeeded,
      tolerancePercent,
      financeId: data.newId(),
      offers: offersAfterChoosing(offer, purchase, data),
      approvalRates: ratesToKeep(purchase, data),
    },
  );
};
