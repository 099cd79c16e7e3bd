import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import type { Step } from '@/components/detail/action-looks';
import { DecisionSheet, type DecisionName } from '@/components/detail/DecisionSheet';
import { RequestActions } from '@/components/detail/RequestActions';
import { Signatures } from '@/components/detail/Signatures';
import { RequestScreen } from '@/components/requests/RequestScreen';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { RefreshButton } from '@/components/ui/Header';
import { Body } from '@/components/ui/Screen';
import { Balance, Match } from './Balance';
import { Invoices, Payments } from './Entries';
import { InvoiceSheet } from './InvoiceSheet';
import { PaymentSheet } from './PaymentSheet';

export function FinanceScreen({ route: { params }, navigation }: ScreenProps<'Finance'>) {
  const { t } = useTranslation();
  const [decision, setDecision] = useState<DecisionName>();
  const closeEntry = () => navigation.replaceParams({ id: params.id });

  function start(action: Step) {
    if (action === 'accept_overrun' || action === 'close_finance') setDecision(action);
    else if (action === 'evaluate') navigation.replace('EvaluationForm', { id: params.id });
    else navigation.setParams({ record: action === 'record_invoice' ? 'invoice' : 'payment' });
  }

  return (
    <RequestScreen id={params.id} title={t('stage.finance')} control={() => <RefreshButton />}>
      {(request) => {
        const { finance } = request;
        if (!finance)
          return <EmptyState icon="cash-multiple" title={t('detail.notStarted')} text={t('finance.notYet')} />;
        const books = { request, finance };
        return (
          <>
            <Body>
              <Balance finance={finance} />
              {finance.held && (
                <Banner tone="amber" icon="pause-circle-outline" lead={t('finance.held')}>
                  {t('finance.heldText')}
                </Banner>
              )}
              <Signatures request={request} />
              <Match {...books} />
              <Invoices {...books} />
              <Payments {...books} />
            </Body>
            <RequestActions
              request={request}
              only={['accept_overrun', 'record_payment', 'evaluate', 'record_invoice', 'close_finance']}
              onStart={start}
            />
            {params.record === 'invoice' && <InvoiceSheet {...books} onClose={closeEntry} />}
            {params.record === 'payment' && <PaymentSheet {...books} onClose={closeEntry} />}
            {decision && <DecisionSheet request={request} decision={decision} onClose={() => setDecision(undefined)} />}
          </>
        );
      }}
    </RequestScreen>
  );
}
