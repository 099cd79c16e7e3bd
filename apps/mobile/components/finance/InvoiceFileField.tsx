import { isWorthRetrying } from '@countersign/client';
import { orderNumbersOf, type AddedInvoice } from '@countersign/core';
import { t } from 'i18next';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { FileField } from '@/components/files/FileFields';
import { Banner } from '@/components/ui/Banner';
import { Checkbox } from '@/components/ui/Choices';
import { Spinner } from '@/components/ui/Progress';
import { Note } from '@/components/ui/Text';
import { showAmount } from '@/i18n/format';
import { messageOf } from '@/queries/failures';
import type { InvoiceValues } from './DuplicateQuestion';
import type { InvoiceFile } from './invoice-file';

interface FormProps {
  form: UseFormReturn<InvoiceValues>;
  currency: string;
}

/** The server takes this request for the invoice's order, whichever the invoice names. */
function otherOrderNamed({ read, order }: AddedInvoice): string[] {
  const named = orderNumbersOf(read);
  const [number] = named;
  return number && order && !named.includes(order.number) ? [t('invoiceReading.otherOrder', { number })] : [];
}

function Findings({ form: { control }, currency, invoice }: FormProps & { invoice: AddedInvoice }) {
  const { source, values } = invoice;
  const findings = [...otherOrderNamed(invoice), ...invoice.findings.map(({ message }) => message)];
  const mayBeFraud = invoice.findings.find(({ code }) => code === 'other_bank_account')?.message;
  const prepaid = useController({ control, name: 'prepaid' }).field;
  const shared = useController({ control, name: 'sharedInvoice' }).field;
  const show = (amount: string) => showAmount({ amount, currency });
  return (
    <View role="status" className="gap-2">
      {findings.length === 0 && (
        <Banner tone="green" icon="check-circle-outline">
          {t(source === 'e_invoice' ? 'invoiceReading.agrees' : 'invoiceReading.agreesAsRead')}
        </Banner>
      )}
      {findings.map((message) => (
        <Banner key={message} tone={message === mayBeFraud ? 'red' : 'amber'} icon="alert-outline">
          {message}
        </Banner>
      ))}
      {values.prepaid !== undefined && (
        <Checkbox
          label={t('invoiceReading.prepaid', { amount: show(values.prepaid) })}
          on={prepaid.value}
          onPress={() => prepaid.onChange(!prepaid.value)}
        />
      )}
      {values.sharedTotal !== undefined && (
        <Checkbox
          label={t('invoiceReading.share', { total: show(values.sharedTotal) })}
          on={shared.value}
          onPress={() => shared.onChange(!shared.value)}
        />
      )}
    </View>
  );
}

/** The invoice's files, and what reading the invoice found. */
export function InvoiceFileField({
  invoiceFile: { uploads, reading, file },
  ...props
}: FormProps & { invoiceFile: InvoiceFile }) {
  const { data: invoice, error, isFetching } = reading;
  const retry = { label: t('common.retry'), onPress: () => void reading.refetch() };
  return (
    <>
      <FileField label={t('invoice.file')} prompt={t('invoiceReading.attach')} uploads={uploads} />
      {isFetching && (
        <View className="flex-row items-center gap-2 px-1">
          <Spinner size={18} />
          <Note>{t('invoiceReading.reading')}</Note>
        </View>
      )}
      {error && !isFetching && (
        <Banner
          urgent
          tone={file ? 'red' : 'amber'}
          icon="alert-circle-outline"
          lead={t('invoiceReading.notRead')}
          action={isWorthRetrying(error) ? retry : undefined}
        >
          {messageOf(error)}
        </Banner>
      )}
      {invoice && <Findings {...props} invoice={invoice} />}
    </>
  );
}
