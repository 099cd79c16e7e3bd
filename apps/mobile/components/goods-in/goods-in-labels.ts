import type { ExpectedDelivery } from '@countersign/core';
import { t } from 'i18next';
import { awaitedReplacements } from '@/components/delivery/ordered-lines';
import { showShortDay } from '@/i18n/format';
import { notVoided } from '@/queries/request-selectors';

/** When the goods are due, or else when the last of them came. Replacements have no due date. */
export function showTiming({ dueOn, deliveries, returns }: ExpectedDelivery): string {
  if (dueOn) return t('goodsIn.dueOn', { day: showShortDay(dueOn) });
  if (awaitedReplacements(returns).length > 0) return t('returns.awaited');
  const days = notVoided(deliveries).map(({ deliveredOn }) => deliveredOn);
  const last = days.sort().at(-1);
  return last ? t('goodsIn.lastDeliveryOn', { day: showShortDay(last) }) : t('delivery.nothing');
}
