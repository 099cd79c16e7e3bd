import { checkInvoice, TypedInvoice, type Day, type InvoiceInput } from '@countersign/core';
import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FileField } from '@/components/files/FileFields';
import { useUploads } from '@/components/files/uploads';
import { useCheckedForm, useSubmission } from '@/components/form/checked-form';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { TaxField } from '@/components/form/TaxField';
import { TextField } from '@/components/form/TextField';
import { chosenOffer } from '@/components/requests/facts';
import { permitFor } from '@/components/requests/permits';
import { Banner } from '@/components/ui/Banner';
import { Checkbox, Segmented } from '@/components/ui/Choices';
import { useApi } from '@/context/services';
import { dotted, fromTyped, showAmount } from '@/i18n/format';
import { useRequestWrite } from '@/queries/requests';
import type { Books } from './Entries';

const KINDS = ['invoice', 'credit'] as const;

interface InvoiceValues {
  kind: (typeof KINDS)[number];
  invoiceNumber: string;
  invoiceAmount: string;
  recoverableTax: string;
  dueDate: Day;
  sharedInvoice: boolean;
}

export function InvoiceSheet({ request, finance, onClose }: Books & { onClose: () => void }) {
  const { t } = useTranslation();
  const { currency } = finance;
  const uploads = useUploads({ request });
  const send = useRequestWrite(request, useApi().requests.recordInvoice);
  const form = useCheckedForm<InvoiceValues, InvoiceInput>({
    start: {
      kind: 'invoice',
      invoiceNumber: '',
      invoiceAmount: '',
      recoverableTax: '',
      dueDate: '',
      sharedInvoice: false,
    },
    read: (values) => ({
      ...values,
      credit: values.kind === 'credit',
      invoiceAmount: fromTyped(values.invoiceAmount),
      recoverableTax: fromTyped(values.recoverableTax) || null,
    }),
    schema: TypedInvoice,
    check: (input) => checkInvoice(input, currency),
  });
  const submission = useSubmission(form, async (input) => {
    await send({ ...input, fileIds: await uploads.sendAll() });
    onClose();
  });
  const { value: kind, onChange: setKind } = useController({ control: form.control, name: 'kind' }).field;

  return (
    <FormSheet
      title={t(`invoice.kinds.${kind}.title`)}
      text={dotted(chosenOffer(request)?.supplier.name, t('invoice.approved', { amount: showAmount(request.total) }))}
      mark={{ icon: 'receipt-text-outline', tone: 'blue' }}
      edited={form.formState.isDirty || uploads.items.length > 0}
      onClose={onClose}
      submit={{ label: t(`invoice.kinds.${kind}.save`), permit: permitFor(request, 'record_invoice'), submission }}
    >
      {finance.invoices.length > 0 && (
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
      <SharedInvoice form={form} />
      <TextField
        form={form}
        name="invoiceAmount"
        label={t(`invoice.kinds.${kind}.amount`)}
        hint={kind === 'credit' ? t('invoice.creditHint') : t('common.totalPayable')}
        unit={currency}
        inputMode="decimal"
      />
      <DateField form={form} name="dueDate" label={t(`invoice.kinds.${kind}.date`)} />
      <FileField label={t('invoice.file')} invitation={t('files.attachOne')} uploads={uploads} />
      <TaxField form={form} name="recoverableTax" currency={currency} />
    </FormSheet>
  );
}

/** Appears once the server has found the same invoice on another request. */
function SharedInvoice({ form: { control } }: { form: UseFormReturn<InvoiceValues> }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'sharedInvoice' });
  const [finding, setFinding] = useState<string>();
  if (error?.message && error.message !== finding) setFinding(error.message);
  if (!finding) return null;
  return (
    <View>
      <Banner urgent tone="amber" icon="content-copy">
        {finding}
      </Banner>
      <Checkbox label={t('invoice.shared')} on={value} onPress={() => onChange(!value)} />
    </View>
  );
}
