import { ApiError } from '@countersign/client';
import { checkInvoice, TypedInvoice, type InvoiceInput } from '@countersign/core';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { DateField } from '@/components/form/DateField';
import { ConfirmEarlyDate, LateEntryHint, useEntryDays } from '@/components/form/EntryDate';
import { FormSheet } from '@/components/form/FormSheet';
import { OptionList, PickerField } from '@/components/form/PickerField';
import { TaxField } from '@/components/form/TaxField';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { Segmented } from '@/components/ui/Choices';
import { dotted, fromTyped, showAmount, showDay } from '@/i18n/format';
import { useCodingChoices } from '@/queries/coding';
import { useRecordInvoice } from '@/queries/invoice-files';
import { findExcess, notVoided, selectedOfferOf } from '@/queries/request-selectors';
import { useRequestWrite } from '@/queries/requests';
import { CodedPicker } from './CodedPicker';
import { DueDateField, suggestedDueDate } from './DueDateField';
import { DuplicateQuestion, type Duplicate, type InvoiceValues } from './DuplicateQuestion';
import { useFillFromFile, useInvoiceFile } from './invoice-file';
import { InvoiceFileField } from './InvoiceFileField';
import type { FinanceProps } from './InvoicesAndPayments';
import { DiscountFields, InvoiceShortcuts } from './InvoiceTerms';

const KINDS = ['invoice', 'credit'] as const;

export function InvoiceSheet({ request, finance, onClose }: FinanceProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { currency } = finance;
  const days = useEntryDays(request);
  const invoiceFile = useInvoiceFile(request);
  const { uploads, reading, file } = invoiceFile;
  const stated = reading.data?.values ?? {};
  const send = useRequestWrite(request, useRecordInvoice(file));
  const accounts = useCodingChoices().data?.ledgerAccounts ?? [];
  const [duplicate, setDuplicate] = useState<Duplicate>();
  const creditable = notVoided(finance.invoices)
    .filter(({ invoiceAmount, credited }) => Number(invoiceAmount) > Number(credited))
    .map(({ id, invoiceNumber, invoiceAmount, issuedOn }) => ({
      id,
      title: dotted(invoiceNumber, showAmount({ amount: invoiceAmount, currency })),
      note: showDay(issuedOn),
    }));
  const paymentDays = selectedOfferOf(request)?.supplier.paymentDays ?? null;
  const [only, another] = creditable;
  // Fixed on opening, so that someone else's change cannot turn a half-typed invoice into a credit note.
  const [firstKind] = useState<InvoiceValues['kind']>(findExcess(request, 'loss') ? 'credit' : 'invoice');

  const form = useValidatedForm<InvoiceValues, InvoiceInput>({
    start: {
      kind: firstKind,
      invoiceNumber: '',
      invoiceAmount: '',
      recoverableTax: '',
      issuedOn: days.today,
      backdated: false,
      dueDate: suggestedDueDate(days.today, paymentDays),
      creditsInvoiceId: only && !another ? only.id : '',
      differentInvoice: false,
      sharedInvoice: false,
      sharedTotal: '',
      alreadyPaid: false,
      prepaid: false,
      directDebit: false,
      discountPercent: '',
      discountUntil: '',
      ledgerAccountId: '',
    },
    read(values) {
      const credit = values.kind === 'credit';
      // An answer holds only for the number that was asked about.
      const asked = duplicate?.number === values.invoiceNumber;
      const sharedInvoice = (asked || stated.sharedInvoice === true) && values.sharedInvoice;
      const nothingToPay = credit || values.alreadyPaid;
      const discountPercent = nothingToPay ? null : fromTyped(values.discountPercent) || null;
      return {
        ...values,
        credit,
        invoiceAmount: fromTyped(values.invoiceAmount),
        recoverableTax: fromTyped(values.recoverableTax) || null,
        dueDate: nothingToPay ? values.issuedOn : values.dueDate,
        alreadyPaid: !credit && values.alreadyPaid,
        prepaid: values.prepaid && !nothingToPay ? (stated.prepaid ?? null) : null,
        directDebit: !credit && values.directDebit,
        discountPercent,
        discountUntil: discountPercent && values.discountUntil,
        creditsInvoiceId: credit ? values.creditsInvoiceId : null,
        ledgerAccountId: values.ledgerAccountId || null,
        differentInvoice: asked && values.differentInvoice,
        sharedInvoice,
        sharedTotal: sharedInvoice ? fromTyped(values.sharedTotal) : null,
      };
    },
    schema: TypedInvoice,
    check: (input) => checkInvoice(input, currency, days),
  });
  useFillFromFile(form, reading.data, paymentDays);
  const submission = useSubmission(form, async (input) => {
    const number = form.getValues('invoiceNumber');
    await send({ ...input, fileIds: await uploads.sendAll(file) }).catch((failure: unknown) => {
      if (failure instanceof ApiError && failure.code === 'duplicate_invoice' && duplicate?.number !== number) {
        const here = failure.errors.some(({ path }) => path === 'invoiceNumber');
        setDuplicate({ number, elsewhere: here ? undefined : failure.message });
        for (const answer of ['differentInvoice', 'sharedInvoice'] as const) form.setValue(answer, false);
      }
      throw failure;
    });
    onClose();
  });
  const { value: kind, onChange: setKind } = useController({ control: form.control, name: 'kind' }).field;
  const alreadyPaid = useWatch({ control: form.control, name: 'alreadyPaid' });
  const isToPay = kind === 'invoice' && !alreadyPaid;

  return (
    <FormSheet
      title={t(`invoice.kinds.${kind}.title`)}
      text={dotted(
        selectedOfferOf(request)?.supplier.name,
        t('invoice.approved', { amount: showAmount(request.total) }),
      )}
      titleIcon={{ icon: 'receipt-text-outline', tone: 'blue' }}
      edited={form.formState.isDirty || uploads.items.length > 0}
      onClose={onClose}
      submit={{
        label: t(`invoice.kinds.${kind}.save`),
        availability: availabilityOf(request, 'record_invoice'),
        submission,
      }}
    >
      <InvoiceFileField form={form} currency={currency} invoiceFile={invoiceFile} />
      {(creditable.length > 0 || kind === 'credit') && (
        <Segmented
          label={t('invoice.kind')}
          options={KINDS}
          nameOf={(option) => t(`invoice.kinds.${option}.name`)}
          value={kind}
          onChange={setKind}
        />
      )}
      <TextField
        form={form}
        name="invoiceNumber"
        label={t(`invoice.kinds.${kind}.number`)}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {duplicate && <DuplicateQuestion form={form} duplicate={duplicate} currency={currency} />}
      <TextField
        form={form}
        name="invoiceAmount"
        label={t(`invoice.kinds.${kind}.amount`)}
        hint={kind === 'credit' ? t('invoice.creditHint') : t('common.totalPayable')}
        unit={currency}
        inputMode="decimal"
      />
      {kind === 'credit' ? (
        <PickerField
          form={form}
          name="creditsInvoiceId"
          label={t('invoice.credits')}
          nameOf={(id) => creditable.find((option) => option.id === id)?.title ?? ''}
        >
          {(picking) => <OptionList {...picking} options={creditable} searchHint={t('invoice.kinds.invoice.number')} />}
        </PickerField>
      ) : (
        <InvoiceShortcuts form={form} request={request} finance={finance} />
      )}
      <DueDateField form={form} paymentDays={paymentDays} hidden={!isToPay} stated={stated.dueDate} />
      <DateField form={form} name="issuedOn" label={t(`invoice.kinds.${kind}.date`)} latest={days.today} />
      <LateEntryHint form={form} of="issuedOn" />
      <ConfirmEarlyDate form={form} name="backdated" of="issuedOn" days={days} />
      <TaxField form={form} name="recoverableTax" currency={currency} />
      {isToPay && <DiscountFields form={form} />}
      {accounts.some(({ active }) => active) && (
        <CodedPicker
          form={form}
          name="ledgerAccountId"
          label={t('coding.account')}
          prompt={t('invoice.coding.chooseAccount')}
          list={accounts}
          none={t('invoice.coding.automatic')}
        />
      )}
    </FormSheet>
  );
}
