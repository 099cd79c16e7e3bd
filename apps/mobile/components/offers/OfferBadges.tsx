import type { OfferView } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { Badge, StatusBadge } from '@/components/ui/Badge';

/** Badges beside an offer's status: cheapest, expired, withdrawn or inactive supplier. */
export function OfferBadges({ offer }: { offer: OfferView }) {
  const { t } = useTranslation();
  return (
    <>
      {offer.cheapest && <StatusBadge status="cheapest" />}
      {offer.expired && <StatusBadge status="expired" />}
      {offer.withdrawn && <Badge tone="amber" icon="undo-variant" label={t('offer.withdrawn')} />}
      {!offer.supplier.active && <StatusBadge status="inactive" />}
    </>
  );
}
