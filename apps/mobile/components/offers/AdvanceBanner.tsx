import { advanceOf, type OfferView } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { showAmount, toTyped } from '@/i18n/format';

/** Whoever selects or approves an offer agrees to its advance too. */
export function AdvanceBanner({ offer }: { offer: OfferView }) {
  const { t } = useTranslation();
  const advance = advanceOf(offer);
  if (!advance) return null;
  return (
    <Banner tone="blue" icon="cash-multiple">
      {t('offer.advanceEffect', { percent: toTyped(offer.advancePercent), amount: showAmount(advance) })}
    </Banner>
  );
}
