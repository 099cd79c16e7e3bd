import { linkedTotal } from '../../approval/linked-total';
import type { ActionContext } from '../../model/action-context';
import type { Purchase } from '../../model/purchase';
import { toAmount, type Amount, type Money } from '../../money/money';
import { openReviews, priceUnderReview } from '../../reviews/current-reviews';
import { caseless } from '../../text-matching';
import { nextToSign } from '../next-to-sign';
import { isInScope, reachOf, scopeOf } from '../visibility';
import type { RequestDetail } from './schemas';

/** Null unless linked requests add something to `own`. */
export function linkedTotalView({ purchase, data }: ActionContext, own: Money): Amount | null {
  const { total } = linkedTotal(own, purchase, data);
  return total.minor > own.minor ? toAmount(total) : null;
}

export function linkedView(context: ActionContext): Pick<RequestDetail, 'linked' | 'linkedTotal'> {
  const { purchase, actor, data } = context;
  if (purchase.linked.length === 0) return { linked: [], linkedTotal: null };
  const scope = scopeOf(actor, data);
  const group = { requesterId: purchase.requesterId, departmentKey: caseless(purchase.department), routedTo: [] };
  const sees = ({ status }: Pick<Purchase, 'status'>) =>
    isInScope(scope, { ...group, reach: reachOf({ status, reachedOffer: true }) });
  // Otherwise the viewer sees this request only because it was routed to them, which covers its linked requests too.
  const visible = sees(purchase) ? purchase.linked.filter(sees) : purchase.linked;
  const underReview = openReviews(purchase, data).length > 0 ? priceUnderReview(purchase)?.amount : undefined;
  const toDecide = nextToSign(purchase)?.total ?? underReview;
  return {
    linked: visible.map(({ id, number, stage, status, total, orderEndedOn }) => ({
      id,
      number,
      stage,
      status,
      total: toAmount(total),
      orderEndedOn,
    })),
    linkedTotal: toDecide ? linkedTotalView(context, toDecide) : null,
  };
}
