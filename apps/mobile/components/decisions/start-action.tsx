import type { RequestDetail } from '@countersign/core';
import { useState } from 'react';
import { actionHas, ACTIONS, type ActionWith, type UiAction } from '@/components/actions/action-table';
import { ValiditySheet } from '@/components/offers/OfferMenu';
import { useAppNavigation } from '@/components/routes';
import { selectedOfferOf } from '@/queries/request-selectors';
import { DecisionSheet } from './DecisionSheet';

/** Opens the screen or the sheet that the action table names. The caller draws `actionSheet`. */
export function useStartAction(id: string) {
  const navigation = useAppNavigation();
  const [open, setOpen] = useState<ActionWith<'decision' | 'offerSheet'>>();
  const close = () => setOpen(undefined);

  function start(name: UiAction) {
    if (actionHas(name, 'screen')) navigation.navigate(ACTIONS[name].screen, { id });
    else if (actionHas(name, 'financeSheet'))
      navigation.navigate('Finance', { id, record: ACTIONS[name].financeSheet });
    else if (actionHas(name, 'decision') || actionHas(name, 'offerSheet')) setOpen(name);
  }

  function actionSheet(request: RequestDetail) {
    if (!open) return undefined;
    if (actionHas(open, 'decision')) return <DecisionSheet request={request} decision={open} onClose={close} />;
    const offer = selectedOfferOf(request);
    return offer && <ValiditySheet request={request} offer={offer} onClose={close} />;
  }

  return { start, actionSheet };
}
