import { isWorthRetrying } from '@countersign/client';
import {
  amountToPay,
  amountToSettle,
  checkPayment,
  discountTakenBy,
  isRefundDue,
  onlyDirectDebitIsDue,
  settlesBalance,
  subtract,
  toDecimal,
  TypedPayment,
  type Day,
  type FinanceView,
  type Money,
  type PaymentInput,
} from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { DateField } from '@/components/form/DateField';
import { ConfirmEarlyDate, LateEntryHint, useEntryDays } from '@/components/form/EntryDate';
import { FieldError, FieldLabel } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Card';
import { Checkbox, Segmented } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Row';
import { Note } from '@/components/ui/Text';
import { useApi } from '@/context/services';
import { dotted, fromTyped, labelled, showAmount, showDay, showMoney, showShortDay, toTyped } from '@/i18n/format';
import { findExcess, selectedOfferOf } from '@/queries/request-selectors';
import { useRequestWrite } from '@/queries/requests';
import { balanceOf, invoicesToPay, showPayable } from './finance-labels';
import type { FinanceProps } from './InvoicesAndPayments';

const MORE_INVOICES = ['yes', 'no'] as const;

interface PaymentValues {
  amount: string;
  paidOn: Day;
  backdated: boolean;
  reference: string;
  invoiceIds: string[];
  moreInvoices: (typeof MORE_INVOICES)[number];
}

interface PartProps {
  form: UseFormReturn<PaymentValues>;
  finance: FinanceView;
}

const typed = (amount: Money) => (amount.minor === 0 ? '' : toTyped(toDecimal(amount)));

function typedAfterDiscount(invoiceIds: string[], paidOn: Day, finance: FinanceView): string {
  const { full, discount } = amountToPay(invoiceIds, paidOn, finance);
  return typed(subtract(full, discount));
}

export function PaymentSheet({ request, finance, onClose }: FinanceProps & { onClose: () => void }) {
  const days = useEntryDays(request);
  // Fixed on opening, so that what was typed as a payment can never be sent as a refund.
  const [kind] = useState<'payment' | 'refund'>(isRefundDue(finance) ? 'refund' : 'payment');
  const [settling, setSettling] = useState<PaymentInput>();
  const send = useRequestWrite(request, useApi().requests.recordPayment);
  const { currency } = finance;
  const [only, another] = invoicesToPay(finance);
  const invoiceIds = only && !another ? [only.id] : [];

  const form = useValidatedForm<PaymentValues, PaymentInput>({
    start: {
      amount: kind === 'refund' ? typed(amountToSettle(finance)) : typedAfterDiscount(invoiceIds, days.today, finance),
      paidOn: days.today,
      backdated: false,
      reference: '',
      invoiceIds,
      moreInvoices: 'yes',
    },
    read: (values) => ({
      ...values,
      refund: kind === 'refund',
      amount: fromTyped(values.amount),
      lastInvoice: settling !== undefined && values.moreInvoices === 'no',
    }),
    schema: TypedPayment,
    check: (input) => checkPayment(input, currency, days),
  });
  const submission = useSubmission(form, async (input, { repeated }) => {
    if (!settling && !repeated && settlesBalance(input, finance)) return setSettling(input);
    try {
      await send(input);
      onClose();
    } catch (failure) {
      if (!isWorthRetrying(failure)) setSettling(undefined);
      throw failure;
    }
  });
  const submit = { availability: availabilityOf(request, 'record_payment'), submission };
  const balance = balanceOf(finance);
  const { isDirty } = form.formState;

  if (settling) {
    const movesOn =
      request.stage === 'finance' && finance.status !== 'awaiting_invoice' && !findExcess(request, 'loss');
    const discount = discountTakenBy(settling, finance);
    return (
      <FormSheet
        title={t('payment.settleTitle')}
        text={movesOn ? t('payment.settleMoves') : t('payment.settleStays')}
        titleIcon={{ icon: 'check-all', tone: 'green' }}
        onClose={() => setSettling(undefined)}
        submit={{ ...submit, label: t(`payment.kinds.${kind}.confirm`) }}
      >
        <Panel>
          <Row
            title={selectedOfferOf(request)?.supplier.name ?? request.title}
            note={dotted(
              showDay(settling.paidOn),
              settling.reference,
              discount.minor > 0 && t('payment.afterDiscount', { amount: showMoney(discount) }),
            )}
            value={showAmount({ amount: settling.amount, currency })}
          />
        </Panel>
        {Number(finance.uninvoiced) > 0 && <MoreInvoices form={form} finance={finance} />}
      </FormSheet>
    );
  }
  return (
    <FormSheet
      title={onlyDirectDebitIsDue(finance) ? t('payment.recordDebit') : t(`payment.kinds.${kind}.title`)}
      text={dotted(labelled(balance.label, balance.value), showPayable(finance))}
      titleIcon={{ icon: 'bank-outline', tone: 'ink' }}
      edited={isDirty}
      onClose={onClose}
      submit={{ ...submit, label: t(`payment.kinds.${kind}.save`) }}
    >
      {kind === 'payment' && <PaidInvoices form={form} finance={finance} />}
      {kind === 'payment' && <DirectDebitNote form={form} finance={finance} />}
      <TextField form={form} name="amount" label={t('common.amount')} unit={currency} inputMode="decimal" />
      {kind === 'payment' && <Discount form={form} finance={finance} />}
      <DateField form={form} name="paidOn" label={t(`payment.kinds.${kind}.date`)} latest={days.today} />
      <LateEntryHint form={form} of="paidOn" />
      <ConfirmEarlyDate form={form} name="backdated" of="paidOn" days={days} />
      <TextField form={form} name="reference" label={t('payment.reference')} autoCorrect={false} />
    </FormSheet>
  );
}

/** Asked only where there is a choice. Ticking an invoice fills in the amount. */
function PaidInvoices({ form, finance }: PartProps) {
  const {
    field: { value: ticked, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'invoiceIds' });
  const invoices = invoicesToPay(finance);
  if (invoices.length < 2 && invoices.every(({ id }) => ticked.join() === id)) return null;

  function toggle(toggled: string, isDebit: boolean) {
    // One payment is either a transfer or a direct debit.
    const alike = invoices.filter(({ directDebit }) => directDebit === isDebit);
    const ids = alike.map(({ id }) => id).filter((id) => ticked.includes(id) !== (id === toggled));
    onChange(ids);
    form.setValue('amount', typedAfterDiscount(ids, form.getValues('paidOn'), finance));
    form.clearErrors('amount');
  }
  return (
    <View role="group" aria-label={t('payment.invoices')}>
      <FieldLabel>{t('payment.invoices')}</FieldLabel>
      {invoices.map(({ id, invoiceNumber, outstanding, dueDate, directDebit }) => (
        <Checkbox
          key={id}
          label={dotted(
            invoiceNumber,
            showAmount({ amount: outstanding, currency: finance.currency }),
            t('timeline.dueOn', { day: showShortDay(dueDate) }),
          )}
          note={directDebit ? t('invoice.directDebit') : undefined}
          on={ticked.includes(id)}
          onPress={() => toggle(id, directDebit)}
        />
      ))}
      <FieldError message={error?.message} />
    </View>
  );
}

/** Ticking it takes the discount off the amount. It follows the payment's date. */
function Discount({ form, finance }: PartProps) {
  const [amount, invoiceIds, paidOn] = useWatch({ control: form.control, name: ['amount', 'invoiceIds', 'paidOn'] });
  const { full, discount } = amountToPay(invoiceIds, paidOn, finance);
  if (discount.minor === 0) {
    const until = finance.invoices.find((each) => each.discount && invoiceIds.includes(each.id))?.discountUntil;
    if (!until || paidOn <= until) return null;
    return <Note className="px-1">{t('payment.discountEnded', { day: showDay(until) })}</Note>;
  }

  const reduced = subtract(full, discount);
  const isTaken = Number(fromTyped(amount)) === Number(toDecimal(reduced));
  function toggle() {
    form.setValue('amount', typed(isTaken ? full : reduced), { shouldDirty: true });
    form.clearErrors('amount');
  }
  return <Checkbox label={t('payment.discountTaken', { amount: showMoney(discount) })} on={isTaken} onPress={toggle} />;
}

function DirectDebitNote({ form, finance }: PartProps) {
  const invoiceIds = useWatch({ control: form.control, name: 'invoiceIds' });
  const debits = finance.invoices.filter(({ id, directDebit }) => directDebit && invoiceIds.includes(id));
  if (debits.length === 0) return null;
  const isHeld = finance.supplierDispute !== null || debits.some(({ dispute }) => dispute);
  return isHeld ? (
    <Banner tone="amber" icon="pause-circle-outline">
      {t('dispute.paidAnyway')}
    </Banner>
  ) : (
    <Banner tone="blue" icon="bank-outline">
      {t('payment.directDebitHint')}
    </Banner>
  );
}

function MoreInvoices({ form, finance: { uninvoiced, currency } }: PartProps) {
  const { value, onChange } = useController({ control: form.control, name: 'moreInvoices' }).field;
  return (
    <View className="gap-1.5">
      <FieldLabel>{t('payment.moreInvoices')}</FieldLabel>
      <Segmented
        label={t('payment.moreInvoices')}
        options={MORE_INVOICES}
        nameOf={(option) => t(`payment.more.${option}.name`)}
        value={value}
        onChange={onChange}
      />
      <Note className="px-1">
        {t(`payment.more.${value}.effect`, { amount: showAmount({ amount: uninvoiced, currency }) })}
      </Note>
    </View>
  );
}
