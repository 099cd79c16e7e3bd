import {
  amountToSettle,
  checkPayment,
  isRefundDue,
  settlesBalance,
  toDecimal,
  TypedPayment,
  type PaymentInput,
} from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckedForm, useSubmission } from '@/components/form/checked-form';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { chosenOffer } from '@/components/requests/facts';
import { permitFor } from '@/components/requests/permits';
import { Panel } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useToday } from '@/context/account';
import { useApi } from '@/context/services';
import { dotted, fromTyped, showAmount, showDay, toTyped } from '@/i18n/format';
import { isWorthRetrying } from '@/queries/failures';
import { useRequestWrite } from '@/queries/requests';
import type { Books } from './Entries';
import { balanceOf } from './finance-words';

export function PaymentSheet({ request, finance, onClose }: Books & { onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  // Fixed on opening, so that what was typed as a payment can never be sent as a refund.
  const [kind] = useState<'payment' | 'refund'>(isRefundDue(finance) ? 'refund' : 'payment');
  const [settling, setSettling] = useState<PaymentInput>();
  const send = useRequestWrite(request, useApi().requests.recordPayment);
  const { currency } = finance;

  const form = useCheckedForm({
    start: { amount: toTyped(toDecimal(amountToSettle(finance))), paidOn: today, reference: '' },
    read: (values) => ({ ...values, refund: kind === 'refund', amount: fromTyped(values.amount) }),
    schema: TypedPayment,
    check: (input) => checkPayment(input, currency, today),
  });
  const submission = useSubmission(form, async (input, { repeated }) => {
    if (!settling && !repeated && settlesBalance(input.amount, finance)) return setSettling(input);
    try {
      await send(input);
      onClose();
    } catch (failure) {
      if (!isWorthRetrying(failure)) setSettling(undefined);
      throw failure;
    }
  });
  const submit = { permit: permitFor(request, 'record_payment'), submission };
  const balance = balanceOf(finance);
  const { isDirty } = form.formState;

  if (settling) {
    return (
      <FormSheet
        title={t('payment.settleTitle')}
        text={request.stage === 'finance' ? t('payment.settleMoves') : t('payment.settleStays')}
        mark={{ icon: 'check-all', tone: 'green' }}
        onClose={() => setSettling(undefined)}
        submit={{ ...submit, label: t(`payment.kinds.${kind}.confirm`) }}
      >
        <Panel>
          <Row
            title={chosenOffer(request)?.supplier.name ?? request.title}
            note={dotted(showDay(settling.paidOn), settling.reference)}
            value={showAmount({ amount: settling.amount, currency })}
          />
        </Panel>
      </FormSheet>
    );
  }
  return (
    <FormSheet
      title={t(`payment.kinds.${kind}.title`)}
      text={`${balance.label}: ${balance.value}`}
      mark={{ icon: 'bank-outline', tone: 'ink' }}
      edited={isDirty}
      onClose={onClose}
      submit={{ ...submit, label: t(`payment.kinds.${kind}.save`) }}
    >
      <TextField form={form} name="amount" label={t('common.amount')} unit={currency} inputMode="decimal" />
      <DateField form={form} name="paidOn" label={t(`payment.kinds.${kind}.date`)} latest={today} />
      <TextField form={form} name="reference" label={t('payment.reference')} autoCorrect={false} />
    </FormSheet>
  );
}
