import { isOpenOffer, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { Banner } from '@/components/ui/Banner';

/** Says why an offer with a low amount may be neither the cheapest nor selectable. */
export function IncompleteOffers({ request: { offers } }: { request: RequestDetail }) {
  if (!offers.some((offer) => offer.incomplete && isOpenOffer(offer))) return null;
  return (
    <Banner tone="amber" icon="circle-half-full">
      {t('comparison.incomplete')}
    </Banner>
  );
}
