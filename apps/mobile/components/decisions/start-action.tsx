import type { RequestDetail } from '@countersign/core';
import { useCallback, useState } from 'react';
import { actionEntry, actionHas, ACTIONS, type ActionWith, type UiAction } from '@/components/actions/action-table';
import { ValiditySheet } from '@/components/offers/OfferMenu';
import { SelectAndApproveSheet } from '@/components/offers/SelectAndApproveSheet';
import { ORDER_SHEETS } from '@/components/order/order-sheets';
import { CategorySheet } from '@/components/reviews/CategorySheet';
import { useAppNavigation } from '@/components/routes';
import { selectedOfferOf } from '@/queries/request-selectors';
import { DecisionSheet } from './DecisionSheet';

/** Opens the screen or the sheet that the action table names. The caller draws `actionSheet`. */
export function useStartAction(id: string) {
  const navigation = useAppNavigation();
  const [open, setOpen] = useState<ActionWith<'decision' | 'offerSheet' | 'orderSheet' | 'requestSheet'>>();
  const close = () => setOpen(undefined);

  const start = useCallback(
    (name: UiAction, request?: RequestDetail) => {
      const params = request && actionEntry(name).screenParams?.(request);
      if (actionHas(name, 'screen')) navigation.navigate(ACTIONS[name].screen, { ...params, id });
      else if (actionHas(name, 'financeSheet'))
        navigation.navigate('Finance', { id, record: ACTIONS[name].financeSheet });
      else if (
        actionHas(name, 'decision') ||
        actionHas(name, 'offerSheet') ||
        actionHas(name, 'orderSheet') ||
        actionHas(name, 'requestSheet')
      )
        setOpen(name);
    },
    [id, navigation],
  );

  function actionSheet(request: RequestDetail) {
    if (!open) return undefined;
    if (actionHas(open, 'decision')) return <DecisionSheet request={request} decision={open} onClose={close} />;
    if (actionHas(open, 'requestSheet')) return <CategorySheet request={request} onClose={close} />;
    if (actionHas(open, 'orderSheet')) {
      const OrderSheet = ORDER_SHEETS[ACTIONS[open].orderSheet];
      return request.order && <OrderSheet request={request} order={request.order} onClose={close} />;
    }
    if (ACTIONS[open].offerSheet === 'approval') return <SelectAndApproveSheet request={request} onClose={close} />;
    const offer = selectedOfferOf(request);
    return offer && <ValiditySheet request={request} offer={offer} onClose={close} />;
  }

  return { start, actionSheet };
}
