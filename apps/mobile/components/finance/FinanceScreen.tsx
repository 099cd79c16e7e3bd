import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { EXCESS_DECISIONS } from '@/components/detail/action-looks';
import { RequestActions } from '@/components/detail/RequestActions';
import { Signatures } from '@/components/detail/Signatures';
import { useSteps } from '@/components/detail/steps';
import { RequestScreen } from '@/components/requests/RequestScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { RefreshButton } from '@/components/ui/Header';
import { Body } from '@/components/ui/Screen';
import { Balance, Match } from './Balance';
import { Invoices, Payments } from './Entries';
import { Holds } from './Holds';
import { InvoiceSheet } from './InvoiceSheet';
import { PaymentSheet } from './PaymentSheet';

export function FinanceScreen({ route: { params }, navigation }: ScreenProps<'Finance'>) {
  const { t } = useTranslation();
  const { start, decisionSheet } = useSteps(params.id);
  const closeEntry = () => navigation.replaceParams({ id: params.id });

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
              <Holds {...books} onStart={start} />
              <Signatures request={request} />
              <Match {...books} />
              <Invoices {...books} />
              <Payments {...books} />
            </Body>
            <RequestActions
              request={request}
              only={[...EXCESS_DECISIONS, 'record_payment', 'evaluate', 'record_invoice', 'close_finance']}
              onStart={start}
            />
            {params.record === 'invoice' && <InvoiceSheet {...books} onClose={closeEntry} />}
            {params.record === 'payment' && <PaymentSheet {...books} onClose={closeEntry} />}
            {decisionSheet(request)}
          </>
        );
      }}
    </RequestScreen>
  );
}
