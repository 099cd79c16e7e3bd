import { groupByBestPrice, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { ACTIONS } from '@/components/actions/action-table';
import { useAppNavigation } from '@/components/routes';
import { LinkButton } from '@/components/ui/Button';

/** Shown to a buyer when no one offer has the lowest price for every line. */
export function BestPriceLink({ request }: { request: RequestDetail }) {
  const navigation = useAppNavigation();
  const { id, lines, offers } = request;
  if (!availabilityOf(request, 'split').enabled || groupByBestPrice(lines, offers).length < 2) return null;
  return (
    <LinkButton
      icon={ACTIONS.split.icon}
      label={t('split.byBestPrice')}
      onPress={() => navigation.navigate('Split', { id, by: 'best-price' })}
    />
  );
}
