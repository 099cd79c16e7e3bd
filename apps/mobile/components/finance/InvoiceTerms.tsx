import { money, readTypedNumber, restOfOrder, subtract, toDecimal } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { LinkButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { Note } from '@/components/ui/Text';
import { fromTyped, showMoney, toTyped } from '@/i18n/format';
import type { InvoiceValues } from './DuplicateQuestion';
import type { FinanceProps } from './InvoicesAndPayments';

interface FormProps {
  form: UseFormReturn<InvoiceValues>;
}

const EDITED = { shouldDirty: true };

/** "Same as the order", and the two ways in which an invoice is paid without a transfer. */
export function InvoiceShortcuts({ form, request, finance }: FormProps & FinanceProps) {
  const [typedAmount, alreadyPaid, directDebit] = useWatch({
    control: form.control,
    name: ['invoiceAmount', 'alreadyPaid', 'directDebit'],
  });
  const rest = restOfOrder(finance, request.order?.price.recoverableTax ?? null);
  const amount = money(readTypedNumber(fromTyped(typedAmount), '.') ?? '0', finance.currency);
  const aboveOrder = subtract(amount, rest.amount);
  const isSame = aboveOrder.minor === 0;

  function toggleSame() {
    form.setValue('invoiceAmount', isSame ? '' : toTyped(toDecimal(rest.amount)), EDITED);
    if (rest.tax) form.setValue('recoverableTax', isSame ? '' : toTyped(toDecimal(rest.tax)), EDITED);
    form.clearErrors(['invoiceAmount', 'recoverableTax']);
  }
  function choose(paid: boolean, debit: boolean) {
    form.setValue('alreadyPaid', paid, EDITED);
    form.setValue('directDebit', debit, EDITED);
  }
  return (
    <View className="-mt-1.5 gap-1">
      {rest.amount.minor > 0 && (
        <View className="-mb-1 flex-row">
          <Chip
            label={finance.status === 'awaiting_invoice' ? t('invoice.sameAsOrder') : t('invoice.restOfOrder')}
            on={isSame}
            onPress={toggleSame}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        <Chip label={t('invoice.alreadyPaid')} on={alreadyPaid} onPress={() => choose(!alreadyPaid, false)} />
        <Chip label={t('invoice.directDebit')} on={directDebit} onPress={() => choose(false, !directDebit)} />
      </View>
      {alreadyPaid && <Note className="px-1">{t('invoice.alreadyPaidHint')}</Note>}
      {directDebit && <Note className="px-1">{t('invoice.directDebitHint')}</Note>}
      {alreadyPaid && aboveOrder.minor > 0 && (
        <Banner tone="amber" icon="alert-outline">
          {t('invoice.paidAboveOrder', { amount: showMoney(aboveOrder) })}
        </Banner>
      )}
      {alreadyPaid && finance.supplierDispute && (
        <Banner tone="amber" icon="pause-circle-outline">
          {t('dispute.paidAnyway')}
        </Banner>
      )}
    </View>
  );
}

/** It shows as a link until that is pressed or the invoice has a discount. */
export function DiscountFields({ form }: FormProps) {
  const [percent, issuedOn] = useWatch({ control: form.control, name: ['discountPercent', 'issuedOn'] });
  const [everFilled, setEverFilled] = useState(false);
  const [wanted, setWanted] = useState(false);
  if (percent !== '' && !everFilled) setEverFilled(true);
  if (!everFilled && !wanted)
    return (
      <View className="-my-1.5 items-start px-1">
        <LinkButton icon="plus-circle-outline" label={t('invoice.addDiscount')} onPress={() => setWanted(true)} />
      </View>
    );
  return (
    <>
      <TextField
        form={form}
        name="discountPercent"
        label={t('invoice.discount')}
        unit="%"
        inputMode="decimal"
        autoFocus={wanted}
      />
      <DateField form={form} name="discountUntil" label={t('invoice.discountUntil')} earliest={issuedOn || undefined} />
    </>
  );
}
