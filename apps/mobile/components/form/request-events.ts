import type { ExpectedDelivery, TimelineEntry, TimelineKind } from '@countersign/core';
import { t } from 'i18next';
import { isDetail, type ShownRequest } from '@/context/shown-request';

export type RequestEvent = Pick<TimelineEntry, 'kind' | 'actor' | 'amount'>;

/** Goods-in sees no timeline and no names, so its events are worked out from what differs. */
function goodsEvents(before: ExpectedDelivery, now: ExpectedDelivery): RequestEvent[] {
  const event = (kind: TimelineKind, id = '') => ({ kind, actor: { id, name: t('form.someoneElse') } });
  const wasVoided = new Map([...before.deliveries, ...before.returns].map(({ id, voided }) => [id, voided]));

  function about(entry: ExpectedDelivery['deliveries' | 'returns'][number], added: TimelineKind, voided: TimelineKind) {
    if (entry.voided) return wasVoided.get(entry.id) ? [] : [event(voided)];
    return wasVoided.has(entry.id) ? [] : [event(added, entry.recordedBy)];
  }

  const changed = now.lines.some(({ quantity }, index) => quantity !== before.lines[index]?.quantity);
  const ended = now.orderState === 'ended' && before.orderState !== 'ended';
  return [
    ...now.deliveries.flatMap((delivery) =>
      about(delivery, delivery.status === 'complete' ? 'delivered' : 'part_delivered', 'delivery_voided'),
    ),
    ...now.returns.flatMap((entry) => about(entry, 'goods_returned', 'return_voided')),
    ...(changed ? [event('order_changed')] : []),
    ...(ended ? [event('order_ended')] : []),
  ];
}

/** What happened between two versions of a request. */
export function eventsBetween(before: ShownRequest, now: ShownRequest): RequestEvent[] {
  if (isDetail(before)) return isDetail(now) ? now.timeline.slice(before.timeline.length) : [];
  return isDetail(now) ? [] : goodsEvents(before, now);
}
