import type { OfferView } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { Badge, StatusBadge } from '@/components/ui/Badge';
import { hasMovedAway } from './offer-labels';

/** Badges beside an offer's status: cheapest, expired, incomplete, withdrawn or inactive supplier. */
export function OfferBadges({ offer }: { offer: OfferView }) {
  const { t } = useTranslation();
  return (
    <>
      {offer.cheapest && <StatusBadge status="cheapest" />}
      {offer.expired && <StatusBadge status="expired" />}
      {offer.incomplete && !hasMovedAway(offer) && (
        <Badge tone="amber" icon="circle-half-full" label={t('offer.incomplete')} />
      )}
      {offer.withdrawn && <Badge tone="amber" icon="undo-variant" label={t('offer.withdrawn')} />}
      {!offer.supplier.active && <StatusBadge status="inactive" />}
    </>
  );
}
