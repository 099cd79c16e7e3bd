import type { RequestDetail } from '@countersign/core';
import { useState } from 'react';
import { useAppNavigation } from '@/app/routes';
import { ValiditySheet } from '@/components/offers/OfferMenu';
import { chosenOffer } from '@/components/requests/facts';
import type { Step } from './action-looks';
import type { DecisionName } from './decisions';
import { DecisionSheet } from './DecisionSheet';

/** Where each of a request's buttons leads: to a screen, or to the decision sheet, which the caller draws. */
export function useSteps(id: string) {
  const navigation = useAppNavigation();
  const [decision, setDecision] = useState<DecisionName | 'extend_offer'>();

  function start(step: Step) {
    switch (step) {
      case 'edit':
        return navigation.navigate('EditRequest', { id });
      case 'add_offer':
        return navigation.navigate('OfferEditor', { id });
      case 'select_offer':
        return navigation.navigate('OfferComparison', { id });
      case 'place_order':
        return navigation.navigate('Order', { id });
      case 'record_delivery':
        return navigation.navigate('DeliveryEditor', { id });
      case 'record_invoice':
        return navigation.navigate('Finance', { id, record: 'invoice' });
      case 'record_payment':
        return navigation.navigate('Finance', { id, record: 'payment' });
      case 'evaluate':
        return navigation.navigate('EvaluationForm', { id });
      default:
        return setDecision(step);
    }
  }

  function decisionSheet(request: RequestDetail) {
    const close = () => setDecision(undefined);
    if (decision !== 'extend_offer')
      return decision && <DecisionSheet request={request} decision={decision} onClose={close} />;
    const offer = chosenOffer(request);
    return offer && <ValiditySheet request={request} offer={offer} onClose={close} />;
  }

  return { start, decisionSheet };
}
