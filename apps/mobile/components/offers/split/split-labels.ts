import type { PartPreview } from '@countersign/core';
import { t } from 'i18next';
import { showMoney } from '@/i18n/format';

export const showPartName = (index: number): string => (index === 0 ? t('split.stays') : t('split.newPart', { index }));

/** Who would supply a part and at what cost, or else its estimate. */
export function showPartCost({ cheapest, completeOffers, estimate }: PartPreview) {
  if (cheapest) return { note: cheapest.offer.supplier.name, value: showMoney(cheapest.amount) };
  return { note: completeOffers > 0 ? t('split.noRate') : t('split.noOffer'), value: showMoney(estimate) };
}
