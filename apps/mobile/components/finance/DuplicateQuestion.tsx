import type { Day } from '@countersign/core';
import { t } from 'i18next';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Checkbox } from '@/components/ui/Choices';

export interface InvoiceValues {
  kind: 'invoice' | 'credit';
  invoiceNumber: string;
  invoiceAmount: string;
  recoverableTax: string;
  issuedOn: Day;
  backdated: boolean;
  ledgerAccountId: string;
  dueDate: Day;
  creditsInvoiceId: string;
  differentInvoice: boolean;
  sharedInvoice: boolean;
  sharedTotal: string;
  alreadyPaid: boolean;
  /** Confirms the advance that the invoice's file states. */
  prepaid: boolean;
  directDebit: boolean;
  discountPercent: string;
  discountUntil: Day;
}

export interface Duplicate {
  number: string;
  /** The server's sentence, if the same invoice is on other requests only. On this one, the number's field shows it. */
  elsewhere?: string;
}

interface DuplicateQuestionProps {
  form: UseFormReturn<InvoiceValues>;
  duplicate: Duplicate;
  currency: string;
}

/** The answers that finance can give once the server has found an invoice that looks the same. */
export function DuplicateQuestion({ form, duplicate: { number, elsewhere }, currency }: DuplicateQuestionProps) {
  const { invoiceNumber, differentInvoice = false, sharedInvoice = false } = useWatch({ control: form.control });
  if (invoiceNumber !== number) return null;

  function answer(different: boolean, shared: boolean) {
    form.setValue('differentInvoice', different);
    form.setValue('sharedInvoice', shared);
    form.clearErrors('invoiceNumber');
  }
  return (
    <>
      <View>
        {elsewhere && (
          <Banner urgent tone="amber" icon="content-copy">
            {elsewhere}
          </Banner>
        )}
        <Checkbox
          label={t('invoice.different')}
          on={differentInvoice}
          onPress={() => answer(!differentInvoice, false)}
        />
        {elsewhere && (
          <Checkbox label={t('invoice.shared')} on={sharedInvoice} onPress={() => answer(false, !sharedInvoice)} />
        )}
      </View>
      {sharedInvoice && (
        <TextField
          form={form}
          name="sharedTotal"
          label={t('invoice.sharedTotal')}
          hint={t('invoice.sharedHint')}
          unit={currency}
          inputMode="decimal"
        />
      )}
    </>
  );
}
