import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestActionBar } from '@/components/actions/RequestActionBar';
import { financeBarActions } from '@/components/actions/action-display';
import { Signatures } from '@/components/decisions/Signatures';
import { useStartAction } from '@/components/decisions/start-action';
import { RequestScreen } from '@/components/requests/RequestScreen';
import type { ScreenProps } from '@/components/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { RefreshButton } from '@/components/ui/Header';
import { Body } from '@/components/ui/Screen';
import { Balance } from './Balance';
import { CodingSheet } from './CodingSheet';
import { Disputes, HoldSheet, type HoldChange } from './Disputes';
import { InvoiceSheet } from './InvoiceSheet';
import { Invoices, Payments } from './InvoicesAndPayments';
import { PaymentHolds } from './PaymentHolds';
import { PaymentSheet } from './PaymentSheet';
import { ThreeWayMatch } from './ThreeWayMatch';

export function FinanceScreen({ route: { params }, navigation }: ScreenProps<'Finance'>) {
  const { t } = useTranslation();
  const { start, actionSheet } = useStartAction(params.id);
  const [holdChange, setHoldChange] = useState<HoldChange>();
  const [recodedId, setRecodedId] = useState<string>();
  const closeEntry = () => navigation.replaceParams({ id: params.id });

  return (
    <RequestScreen id={params.id} title={t('stage.finance')} control={() => <RefreshButton />}>
      {(request) => {
        const { finance } = request;
        if (!finance)
          return <EmptyState icon="cash-multiple" title={t('detail.notStarted')} text={t('finance.notYet')} />;
        const financeProps = { request, finance };
        const toSign = finance.excesses.find(({ waitsForApprover }) => waitsForApprover);
        const recoded = finance.invoices.find(({ id }) => id === recodedId);
        return (
          <>
            <Body>
              <Balance {...financeProps} />
              <Disputes {...financeProps} onChange={setHoldChange} />
              <PaymentHolds {...financeProps} onStart={start} />
              {toSign && <Signatures request={toSign} />}
              <ThreeWayMatch {...financeProps} />
              <Invoices
                {...financeProps}
                onHold={(invoiceId) => setHoldChange({ verb: 'hold', invoiceId })}
                onCorrectCoding={setRecodedId}
              />
              <Payments {...financeProps} />
            </Body>
            <RequestActionBar request={request} actions={financeBarActions(request)} onStart={start} />
            {params.record === 'invoice' && <InvoiceSheet {...financeProps} onClose={closeEntry} />}
            {params.record === 'payment' && <PaymentSheet {...financeProps} onClose={closeEntry} />}
            {holdChange && <HoldSheet {...financeProps} {...holdChange} onClose={() => setHoldChange(undefined)} />}
            {recoded && <CodingSheet {...financeProps} invoice={recoded} onClose={() => setRecodedId(undefined)} />}
            {actionSheet(request)}
          </>
        );
      }}
    </RequestScreen>
  );
}
