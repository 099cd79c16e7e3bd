import { isApproved } from '../../model/purchase';
import type { NumberedRequest, TimelineEntry } from '../../model/timeline';
import { RENEWAL_ACTIONS } from '../../model/vocabulary';
import { actingName } from '../../people/deputies';
import { fellThrough, noticeDayOf, renewalPeople, renewalStatus } from '../../renewals/renewal-state';
import { buttons, type ViewContext } from './buttons';
import type { RequestDetail } from './schemas';

export interface RenewalContext {
  timeline: TimelineEntry[];
  /** Of the requests for the term before and the term after, those that the viewer may see. */
  visibleTermIds?: readonly string[];
}

export function renewalView(
  context: ViewContext,
  { timeline, visibleTermIds = [] }: RenewalContext,
): Pick<RequestDetail, 'renewal' | 'renewalOf'> {
  const { purchase, data } = context;
  const { renewsOn, noticeDays, renewalId } = purchase;
  const linkTo = (request?: NumberedRequest) =>
    request ? { ...request, visible: visibleTermIds.includes(request.id) } : null;
  const renewalOf = linkTo(timeline[0]?.renewalOf);
  if (renewsOn === null || fellThrough(purchase)) return { renewal: null, renewalOf };

  const noticeDueOn = noticeDayOf(renewsOn, noticeDays);
  return {
    renewalOf,
    renewal: {
      status: isApproved(purchase) ? renewalStatus(purchase, noticeDueOn, data.today) : 'awaiting_approval',
      renewsOn,
      noticeDueOn,
      people: renewalPeople(purchase.costCentre, data.requester, data).map(actingName),
      renewedAs: linkTo(timeline.findLast(({ renewedAs }) => renewedAs?.id === renewalId)?.renewedAs),
      actions: buttons(RENEWAL_ACTIONS, context),
    },
  };
}
